import { HOME, LOADED, PLATE, type Origin } from '../../bases/bases';
import type { Move, Play } from '../events';
import { hitBases, isAward, isBatterResult, type Result } from '../results';
import { hasError, isAidedByError, originOf, type Scene } from './scene';

const BATS_IN_NOTHING: readonly Result[] = ['strikeout', 'doublePlay', 'triplePlay'];

/** Rule 9.04: whether the batter is credited with the run that `move` scores. */
export function isBattedIn(scene: Scene, play: Play, move: Move, from: Origin): boolean {
  const { result } = play;
  if (!isBatterResult(result) || BATS_IN_NOTHING.includes(result)) return false;
  if (isAward(result)) return from === 3 && scene.situation.bases === LOADED;
  if (move.cause !== 'play' || move.misplay) return false;
  if (result === 'homeRun' || !hasError(play)) return true;
  // Rule 9.04(a)(3): with an error, only a run that would have scored anyway counts.
  if (hitBases(result) === 0) return from === 3 && scene.situation.outs < 2;
  const extraBaseCount = HOME - from - hitBases(result);
  if (extraBaseCount <= 0) return true;
  const trailsError = play.moves.some(
    (other) => isAidedByError(other) && (originOf(scene, other.runner) ?? PLATE) > from,
  );
  const ranOnContact = scene.situation.outs === 2;
  return !trailsError && (extraBaseCount === 1 || ranOnContact);
}
