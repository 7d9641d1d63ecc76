import { HOME, OUT, OUTS_PER_HALF } from '../../bases/bases';
import { baseName } from '../../bases/names';
import type { Play } from '../events';
import { hitBases, isBatterResult, isSacrifice, type Result } from '../results';
import { BATTER } from '../runners';
import { hasRepeats } from '../setup';
import { endsHalf, moveOf, originOf, outsOn, type Scene } from './scene';

const OUTS_BEFORE_FIRST: readonly Result[] = [
  'groundOut',
  'flyOut',
  'lineOut',
  'batterInterference',
];

function castProblem(scene: Scene, play: Play): string | null {
  if (hasRepeats(play.moves.map(({ runner }) => runner))) return 'A runner moves twice.';
  if (isBatterResult(play.result) !== Boolean(moveOf(play, BATTER))) {
    return 'The result does not agree with what the batter did.';
  }
  for (const { runner, to, cause } of play.moves) {
    const from = originOf(scene, runner);
    if (from === null) return 'A runner in this play is not on base.';
    if (to !== OUT && (to < from || (to === from && cause === 'steal'))) {
      return `A runner is sent to ${baseName(to)}, but is already on ${baseName(from)}.`;
    }
  }
  return null;
}

function trafficProblem(scene: Scene, play: Play): string | null {
  if (scene.situation.outs + outsOn(play.moves) > OUTS_PER_HALF) {
    return 'That makes more than three outs.';
  }
  // After the third out it does not matter where anyone stands.
  if (endsHalf(scene, play)) return null;
  const places = scene.runners.map(({ id, base }) => moveOf(play, id)?.to ?? base);
  let ahead: number = HOME;
  for (const place of [...places, moveOf(play, BATTER)?.to ?? OUT]) {
    if (place === OUT) continue;
    if (place > ahead) return `A runner passes the one on ${baseName(ahead)}.`;
    if (place === ahead && place !== HOME) return `Two runners end on ${baseName(place)}.`;
    ahead = place;
  }
  return null;
}

/** Whether the moves bear out the name of the result. */
export function resultProblem(scene: Scene, play: Play): string | null {
  const { result, moves } = play;
  const batterTo = moveOf(play, BATTER)?.to ?? OUT;
  if (batterTo < hitBases(result) && (batterTo !== OUT || result === 'homeRun')) {
    return `On that hit the batter reaches ${baseName(hitBases(result))}.`;
  }
  if (result === 'doublePlay' && outsOn(moves) !== 2) return 'A double play has two outs.';
  if (result === 'triplePlay' && outsOn(moves) !== 3) return 'A triple play has three outs.';
  if (isSacrifice(result) && (scene.situation.outs >= 2 || scene.runners.length === 0)) {
    return 'A sacrifice needs a runner and fewer than two outs.';
  }
  if (result === 'sacrificeFly' && !moves.some(({ to }) => to === HOME)) {
    return 'A run scores on a sacrifice fly.';
  }
  return moves.length === 0 && !play.errors ? 'No runner moves.' : null;
}

/** Rule 5.08(a)(1): whether the third out is the batter's, before he reaches first base. */
export function isThirdOutBeforeFirst(scene: Scene, play: Play): boolean {
  const isBatterOut = moveOf(play, BATTER)?.to === OUT;
  return scene.situation.outs === 2 && isBatterOut && OUTS_BEFORE_FIRST.includes(play.result);
}

function findTimingProblem(scene: Scene, play: Play): string | null {
  return play.runsBeforeOut && isThirdOutBeforeFirst(scene, play)
    ? 'No run counts when the batter makes the third out before first base.'
    : null;
}

/** Why the play cannot have happened here, in plain words. Null if it can. */
export const playProblem = (scene: Scene, play: Play) =>
  castProblem(scene, play) ??
  trafficProblem(scene, play) ??
  resultProblem(scene, play) ??
  findTimingProblem(scene, play);
