import type { Play } from '../events';
import { isBatterResult, isWalk } from '../results';

/** The pitch that a play counts, if it has one of its own. */
export function pitchOf({ result, noPitch }: Pick<Play, 'result' | 'noPitch'>) {
  if (noPitch) return null;
  if (isWalk(result) || result === 'hitByPitch') return 'ball';
  return isBatterResult(result) || result === 'droppedFoul' ? 'strike' : null;
}
