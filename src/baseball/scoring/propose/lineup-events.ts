import { baseName } from '../../bases/names';
import type { Base, PlayerId, Side } from '../../vocabulary';
import { pitcherSlot, whyIneligible } from '../eligibility';
import type { EventBody, LineupChange } from '../events';
import type { LineupGesture } from '../gestures';
import { isInGame, slotOf } from '../lineup';
import { FULL_LINEUP } from '../rules';
import { placedOn, runnerOn } from '../runners';
import { hasRepeats } from '../setup';
import type { GameState, Runner } from '../state';

/** The events of a gesture, or the reason that it is refused. */
export type EventsOrRefusal = EventBody[] | string;

const barred = (reason: string | null) =>
  reason && `That player cannot come in: ${reason.toLowerCase()}.`;

function ruleProblem(state: GameState, side: Side, { slot, player, position }: LineupChange) {
  const { lineupSize, designatedHitter, reentry } = state.setup.rules;
  const team = state.teams[side];
  const joins = slot !== null && slot >= team.lineup.length;
  if (joins && lineupSize !== 'everyone' && slot >= FULL_LINEUP) {
    return 'These rules allow only nine batters.';
  }
  if (position === 'DH' && designatedHitter === 'none') return 'These rules have no DH.';
  if (!player) return null;
  if (slot === null) {
    if (isInGame(team, player)) return null;
    return barred(whyIneligible(state, side, player, { as: 'pitcher' }));
  }
  const held = slotOf(team, player);
  if (held === slot || (held !== null && reentry === 'free')) return null;
  return barred(whyIneligible(state, side, player, { as: 'batter', slot }));
}

function pitchingChange(state: GameState, side: Side, player: PlayerId): LineupChange[] {
  const team = state.teams[side];
  const ownSlot = slotOf(team, player);
  if (ownSlot === null) return [{ slot: pitcherSlot(state, side), player, position: 'P' }];
  const changes: LineupChange[] = [{ slot: ownSlot, player, position: 'P' }];
  const oldSlot = slotOf(team, team.pitcher);
  if (oldSlot !== null && team.lineup[oldSlot]?.position === 'P') {
    const position = team.lineup[ownSlot]?.position ?? null;
    changes.push({ slot: oldSlot, player: team.pitcher, position });
  }
  return changes;
}

function courtesyProblem(state: GameState, runner: Runner, player: PlayerId): string | null {
  const ineligible = whyIneligible(state, state.battingSide, player, { as: 'courtesyRunner' });
  const position = state.teams[state.battingSide].lineup[runner.slot]?.position;
  const mayHaveOne =
    state.setup.rules.reentry === 'free' || !position || position === 'P' || position === 'C';
  return (
    barred(ineligible) ?? (mayHaveOne ? null : 'A courtesy runner is for the pitcher or catcher.')
  );
}

export function lineupEvents(state: GameState, gesture: LineupGesture): EventsOrRefusal {
  const { battingSide } = state;
  const substitute = (side: Side, changes: LineupChange[]): EventsOrRefusal => {
    const problem = changes.map((change) => ruleProblem(state, side, change)).find(Boolean);
    if (changes.length === 0) return [];
    return problem && !gesture.anyway ? problem : [{ type: 'substitution', side, changes }];
  };

  if (gesture.type === 'substitute') return substitute(gesture.side, gesture.changes);
  const { player } = gesture;
  if (gesture.type === 'changePitcher') {
    const team = state.teams[gesture.side];
    if (team.pitcher === player && isInGame(team, player))
      return 'That player is already pitching.';
    return substitute(gesture.side, pitchingChange(state, gesture.side, player));
  }
  if (gesture.type === 'pinchHit') {
    return substitute(battingSide, [
      { slot: state.teams[battingSide].dueUp, player, position: 'PH' },
    ]);
  }
  const runner = runnerOn(state.runners, gesture.base);
  if (!runner) return `No one is on ${baseName(gesture.base)}.`;
  if (gesture.type === 'pinchRun') {
    return substitute(battingSide, [{ slot: runner.slot, player, position: 'PR' }]);
  }
  const problem = gesture.anyway ? null : courtesyProblem(state, runner, player);
  return problem ?? [{ type: 'standIn', role: 'courtesy', runner: runner.id, player }];
}

export function tiebreakEvents(
  state: GameState,
  chosen: readonly { base: Base; player: PlayerId }[],
): EventsOrRefusal {
  const standIns = chosen.map(({ base, player }) => ({ runner: placedOn(base), player }));
  const onBase = state.runners.map(
    ({ id, player }) => standIns.find(({ runner }) => runner === id)?.player ?? player,
  );
  if (hasRepeats([...onBase, state.batter])) return 'A player can be in only one place.';
  return standIns
    .filter(
      ({ runner, player }) => !state.runners.some((on) => on.id === runner && on.player === player),
    )
    .map((standIn) => ({ type: 'standIn', role: 'tiebreak', ...standIn }));
}
