import { counted, percent } from '../../../baseball/format';
import type { Evidence, Explanation } from '../../../baseball/tactics/types';
import type { Basis } from '../../../baseball/vocabulary';
import { amountOf } from '../verdict';
import { getMarginOverSwingAway } from './rounding';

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

/** Compares the tactic's gain with that of swinging away. */
export function describeMargin(explanation: Explanation): string {
  const { tactic, gain, basis } = explanation;
  if (tactic === 'swingAway') {
    return `Every other call has to beat this one. ${againstAverage(gain, basis)}`;
  }
  const margin = getMarginOverSwingAway(explanation);
  const amount = amountOf(margin, basis);
  if (!amount) return 'On average it comes out the same as swinging away.';
  return `On average it is ${margin > 0 ? 'better' : 'worse'} than swinging away by ${amount}.`;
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

/** States how much of the success chance is the record of the player `name`. */
export function describeRecord(explanation: Explanation, name: string): string {
  const { tactic, record, recordWeight, priorChance, successChance } = explanation;
  const usesBattingRecord = tactic === 'swingAway' || tactic === 'pinchHitter';
  if (record.attempts === 0) {
    const missing = usesBattingRecord ? 'no appearances' : 'no result for this call';
    return `${name} has ${missing} on record yet, so the chance is all an estimate from the players, the league and the opponent.`;
  }
  const summary = usesBattingRecord
    ? `has reached base in ${record.successes} of ${counted(record.attempts, 'appearance')}, which is judged against the league's average`
    : `has made it work in ${record.successes} of ${counted(record.attempts, 'try', 'tries')}`;
  return `${name} ${summary}. That record makes up ${percent(recordWeight)} of the chance, and counts for more as it grows. Without it the estimate is ${percent(priorChance, 1)}; with it, ${percent(successChance, 1)}.`;
}
