import { HOME, isBase, OUT, PLATE, type Destination, type Origin } from '../../bases/bases';
import { BASES } from '../../vocabulary';
import type { Move, Play } from '../events';
import type { Result } from '../results';
import { BATTER } from '../runners';
import type { AppliedMove, Runner } from '../state';
import { isBattedIn } from './rbi';
import { canWalkOff, endsHalf, moveOf, type Scene } from './scene';

/** A runner, or the batter, on his way through a play. */
interface Trip extends Omit<Runner, 'base'> {
  from: Origin;
  to: Destination;
  move: Move | undefined;
}

/** Results on which a runner is put out by the batter's action, and not by his own running. */
export const FORCING_RESULTS: readonly Result[] = ['fieldersChoice', 'doublePlay'];

/** Rule 5.08(a) allows no run after the third out, and 7.01(e)(3) none after the winning one. */
function runsAllowed(scene: Scene, play: Play): number {
  if (endsHalf(scene, play) && !play.runsBeforeOut) return 0;
  const stopsAtWinner = canWalkOff(scene.situation) && play.result !== 'homeRun';
  return stopsAtWinner ? Math.max(1, 1 - scene.situation.lead) : Infinity;
}

/** Leaves on base those who crossed the plate too late, each runner on a base of his own. */
function strand(trips: Trip[], runs: number): void {
  const scorers = trips.filter(({ to }) => to === HOME).slice(0, runs);
  const stranded = trips.filter((trip) => trip.to !== OUT && !scorers.includes(trip));
  let ahead: number = HOME;
  stranded.forEach((trip, index) => {
    ahead = Math.max(stranded.length - index, Math.min(trip.to, ahead - 1));
    trip.to = BASES[ahead - 1] ?? trip.to;
  });
}

/**
 * Rule 9.16(g): a pitcher answers for as many runners as he put on. When one of his is forced out,
 * the charge passes to the next runner, whose own passes on in turn.
 */
function passOnCharges(trips: Trip[]): void {
  const charges = trips.map(({ pitcher }) => pitcher);
  trips
    .filter(({ to }) => to !== OUT)
    .forEach((trip, index) => (trip.pitcher = charges[index] ?? trip.pitcher));
}

/** What a play that fits does: the moves as they count, and who is left on base. */
export function playOut(scene: Scene, play: Play, batter: Omit<Runner, 'base'>) {
  const trips = scene.runners.map(({ id, player, slot, pitcher, base }): Trip => {
    const move = moveOf(play, id);
    return { id, player, slot, pitcher, from: base, to: move?.to ?? base, move };
  });
  const batterMove = moveOf(play, BATTER);
  if (batterMove) trips.push({ ...batter, from: PLATE, to: batterMove.to, move: batterMove });
  strand(trips, runsAllowed(scene, play));
  if (FORCING_RESULTS.includes(play.result)) passOnCharges(trips);

  const moves: AppliedMove[] = [];
  const runners: Runner[] = [];
  for (const { id, player, slot, pitcher, from, to, move } of trips) {
    if (isBase(to)) runners.push({ id, player, base: to, slot, pitcher });
    if (!move) continue;
    const run =
      to === HOME
        ? {
            pitcher: move.chargedTo ?? pitcher,
            rbi: batterMove !== undefined && (move.rbi ?? isBattedIn(scene, play, move, from)),
            earned: true,
          }
        : null;
    const { cause, misplay = null } = move;
    moves.push({ runner: id, player, from, to, cause, misplay, run });
  }
  return { moves, runners };
}
