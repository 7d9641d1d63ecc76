import { OUT, PLATE } from '../../bases/bases';
import type { Play, RunnerId } from '../events';
import { hasError, isAidedByError } from '../plays/scene';
import { hitBases, isAward } from '../results';
import type { AppliedMove, LogEntry } from '../state';

/** Returns the bases that `move` owes to a hit worth `hitValue`, on a play that has an error. */
function getAdvanceOnHit(entry: LogEntry, move: AppliedMove, hitValue: number): number {
  const actualAdvance = move.to - move.from;
  if (move.from === PLATE) return hitValue;
  if (move.misplay) return actualAdvance - 1;
  const trailsError = entry.moves.some((other) => other.from > move.from && isAidedByError(other));
  return Math.min(actualAdvance, trailsError ? hitValue : hitValue + 1);
}

/** Returns the number of bases that `move` would have gained without errors and passed balls. */
function getMoveAdvance(entry: LogEntry, play: Play, move: AppliedMove | undefined): number {
  if (!move || move.to === OUT || move.to === move.from || move.cause === 'passedBall') return 0;
  const { result } = play;
  const actualAdvance = move.to - move.from;
  if (!hasError(play)) return actualAdvance;

  if (move.cause === 'pickoff') return 0;
  if (move.cause === 'error') return Math.min(actualAdvance, hitBases(result));
  if (move.cause !== 'play' && move.cause !== 'throw') return 1;
  if (hitBases(result) > 0) return getAdvanceOnHit(entry, move, hitBases(result));
  if (result === 'error') return 1;
  if (isAward(result)) return 0;
  if (move.misplay === 'extraBase') return Math.min(1, actualAdvance - 1);
  return result === 'flyOut' || result === 'lineOut' ? 0 : 1;
}

/**
 * Returns the number of bases that `runner` gains on `play` from his reconstructed `base`, before
 * any force. Rule 9.16 leaves this to the scorer, so these estimates follow official rulings.
 */
export function getErrorlessAdvance(
  entry: LogEntry,
  play: Play,
  runner: RunnerId,
  base: number,
): number {
  const { result } = play;
  const ownMove = entry.moves.find((move) => move.runner === runner);
  const isOnActualBase =
    base === PLATE || entry.runners.some((actual) => actual.id === runner && actual.base === base);
  if (isOnActualBase) return getMoveAdvance(entry, play, ownMove);

  // An earlier misplay advanced `runner`, so use the move of the actual runner on `base`, if any.
  const occupantMove = entry.moves.find(({ from }) => from === base);
  const occupantAdvance = getMoveAdvance(entry, play, occupantMove);
  if (hitBases(result) > 0) {
    const scoresFromSecond = base === 2 && entry.before.outs === 2;
    return scoresFromSecond ? 2 : Math.max(hitBases(result), occupantAdvance);
  }
  if (result === 'wildPitch' || result === 'balk') return 1;
  if (result === 'sacrificeFly' && base === 3) return 1;
  if (result === 'steal') return base === 3 ? 0 : getMoveAdvance(entry, play, ownMove);
  return occupantAdvance;
}
