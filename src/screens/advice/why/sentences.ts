import { counted, percent } from '../../../baseball/format';
import type { Evidence, Explanation } from '../../../baseball/tactics/types';
import type { Basis } from '../../../baseball/vocabulary';
import { amountOf } from '../verdict';

export const EVIDENCE_NAMES: Record<Evidence, string> = {
  measured: 'Measured',
  proxy: 'Measured on similar plays',
  assumed: 'Assumed',
};

export const VALUE_MEANINGS: Record<Basis, string> = {
  runs: 'Every spot in an inning is worth some runs: what teams go on to score from there, on average. Each outcome leaves you better or worse off than now, by the runs shown.',
  wins: 'This late, one run can matter more than a big inning, so calls are judged by the chance of winning. Each outcome raises or lowers it by the points shown: 50% to 53% is +3.0.',
};

function againstAverage(gain: number, basis: Basis): string {
  const amount = amountOf(gain, basis);
  if (!amount) return 'This matchup is about average.';
  return `This matchup is worth ${amount} ${gain > 0 ? 'more' : 'less'} than an average one.`;
}

/** The call set beside letting the batter hit. */
export function comparison({ tactic, gain, swingAwayGain, basis }: Explanation): string {
  if (tactic === 'swingAway')
    return `Every other call has to beat this one. ${againstAverage(gain, basis)}`;
  const amount = amountOf(gain - swingAwayGain, basis);
  if (!amount) return 'On average it comes out the same as swinging away.';
  return `On average it ${gain > swingAwayGain ? 'gains' : 'costs'} ${amount}, against swinging away.`;
}

/** Null where there is no chance to beat. */
export function needSentence({ neededChance, successChance }: Explanation): string | null {
  if (neededChance === null) return null;
  if (neededChance > 1) return 'Even if it worked every time, swinging away would be worth more.';
  if (neededChance <= 0) return 'Even when it fails, it is worth as much as swinging away.';
  const [needed, expected] = [percent(neededChance, 1), percent(successChance, 1)];
  const joint = successChance >= neededChance ? 'and should work' : 'but should work only';
  return `To match swinging away it has to work ${needed} of the time, ${joint} ${expected} of the time.`;
}

export function recordSentence(explanation: Explanation, name: string): string {
  const { tactic, record, recordWeight, priorChance } = explanation;
  const isBatting = tactic === 'swingAway' || tactic === 'pinchHitter';
  const estimate = 'an estimate from the ratings, the league and the opponent';
  if (record.attempts === 0) {
    const missing = isBatting ? 'appearances' : 'tries at this';
    return `${name} has no ${missing} on record yet, so the chance is all ${estimate}.`;
  }
  const done = isBatting
    ? `has reached base in ${record.successes} of ${counted(record.attempts, 'appearance')}`
    : `has made it work in ${record.successes} of ${counted(record.attempts, 'try', 'tries')}`;
  return `${name} ${done}. That record makes up ${percent(recordWeight)} of the chance, and counts for more as it grows. The rest is ${estimate}: ${percent(priorChance, 1)}.`;
}
