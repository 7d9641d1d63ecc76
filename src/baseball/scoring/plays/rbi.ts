import { LOADED, type Origin } from '../../bases/bases';
import type { Move, Play } from '../events';
import { isAward, isBatterResult, type Result } from '../results';
import type { Scene } from './scene';

const BATS_IN_NOTHING: readonly Result[] = ['strikeout', 'doublePlay', 'triplePlay'];

/** Rule 9.04: whether the batter is credited with the run that `move` scores. */
export function isBattedIn(scene: Scene, play: Play, move: Move, from: Origin): boolean {
  const { result } = play;
  if (!isBatterResult(result) || BATS_IN_NOTHING.includes(result)) return false;
  if (isAward(result)) return from === 3 && scene.situation.bases === LOADED;
  if (move.cause !== 'play' || move.misplay) return false;
  // 9.04(a)(3): where an out was missed, only the run that would have scored anyway counts.
  const missedOut = result === 'error' || play.moves.some(({ misplay }) => misplay === 'missedOut');
  return !missedOut || (from === 3 && scene.situation.outs < 2);
}
