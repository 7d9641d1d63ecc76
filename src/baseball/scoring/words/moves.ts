import { HOME, OUT } from '../../bases/bases';
import { baseName } from '../../bases/names';
import type { Cause } from '../results';
import type { AppliedMove } from '../state';

type Step = Pick<AppliedMove, 'from' | 'to' | 'cause' | 'misplay'>;

const CAUSE_PHRASES: Partial<Record<Cause, string>> = {
  wildPitch: 'on a wild pitch',
  passedBall: 'on a passed ball',
  balk: 'on a balk',
  indifference: 'unchallenged',
  error: 'on an error',
  throw: 'on the throw',
};

/** "to 2nd", "scores", "out", "stays on 1st" */
export function destinationPhrase({ from, to }: Pick<Step, 'from' | 'to'>): string {
  if (to === OUT) return 'out';
  if (to === HOME) return 'scores';
  return `${to === from ? 'stays on' : 'to'} ${baseName(to)}`;
}

/** What a runner did, to follow his name. A cause that the sentence has `given` is not repeated. */
export function movePhrase(move: Step, given: Cause): string {
  const { from, to, cause, misplay } = move;
  const where = destinationPhrase(move);
  const onError = misplay ? ' on an error' : '';
  const next = baseName(from + 1);
  if (cause === 'steal') {
    return to === from + 1 ? `steals ${next}` : `steals ${next}, then ${where}${onError}`;
  }
  if (cause === 'caughtStealing') {
    return `caught stealing ${next}${to === OUT ? '' : `, but ${where}${onError}`}`;
  }
  if (cause === 'pickoff' && to === OUT) return `picked off ${baseName(from)}`;
  if (misplay === 'missedOut' && to !== OUT) return `safe at ${baseName(to)} on an error`;
  const reasons = [cause !== given && CAUSE_PHRASES[cause], misplay && CAUSE_PHRASES.error];
  return [where, [...new Set(reasons)].filter(Boolean).join(' and ')].join(' ').trim();
}
