import { counted, decimal, gain, percent, roundGain } from '../format';
import type { CallOutcome } from '../scoring/events';
import type { TacticCall } from '../scoring/state';
import { TACTIC_NAMES } from '../tactics/names';
import { TACTICS, VALUE_BASES, type Basis, type Tactic } from '../vocabulary';

interface ShownOption {
  tactic: Tactic;
  share: number;
  gain: number;
}

/** A call, judged only by what the advisor showed when it was made. */
export interface CallReview extends TacticCall {
  /** Every tactic that was available, the best first. */
  options: ShownOption[];
  /** The best of the other options. */
  rival: ShownOption | null;
  /** What the call was expected to gain over its rival, on the advice's basis. Negative is a cost. */
  edge: number;
  /** The best call, or one too close to it to matter. */
  isGood: boolean;
}

export function reviewCall(call: TacticCall): CallReview {
  const { basis, tactics, tooClose = [] } = call.shown;
  const options = TACTICS.flatMap((tactic) => {
    const shown = tactics[tactic];
    return shown ? { tactic, ...shown } : [];
  }).sort((a, b) => b.gain - a.gain);

  const called = tactics[call.tactic];
  const rival = options.find(({ tactic }) => tactic !== call.tactic) ?? null;
  // From the gains as displayed, so that the margin equals their displayed difference.
  const edge = called && rival ? roundGain(called.gain, basis) - roundGain(rival.gain, basis) : 0;
  return { ...call, options, rival, edge, isGood: edge >= 0 || tooClose.includes(call.tactic) };
}

export const OUTCOME_NAMES: Record<CallOutcome, string> = {
  success: 'Succeeded',
  fail: 'Failed',
  pending: 'Pending',
};

export const UNIT_NAMES: Record<Basis, string> = { runs: 'runs', wins: 'win points' };

const VERDICTS: Record<'good' | 'costly', Record<CallOutcome, string>> = {
  good: {
    success: 'Good call, and it worked',
    fail: 'Good call, did not work',
    pending: 'Good call, outcome pending',
  },
  costly: {
    success: 'Costly call, but it worked',
    fail: 'Costly call, did not work',
    pending: 'Costly call, outcome pending',
  },
};

/** The decision first, then the luck. */
export const verdictOf = ({ isGood, outcome }: CallReview) =>
  VERDICTS[isGood ? 'good' : 'costly'][outcome];

/** "−0.19 runs against the best option, Swing away" */
export function comparisonOf({ edge, rival, isGood, shown: { basis } }: CallReview): string {
  if (!rival) return 'The only option';
  const standing = edge >= 0 ? 'the next best' : 'the best option';
  const margin = `${gain(edge, basis)} ${UNIT_NAMES[basis]}`;
  const allowance = edge < 0 && isGood ? ': too close to matter' : '';
  return `${margin} against ${standing}, ${TACTIC_NAMES[rival.tactic]}${allowance}`;
}

/** "72% to succeed · Run expectancy 1.23" */
export function outlookOf({ shown: { re, successChance } }: CallReview): string {
  const chance = successChance === null ? '' : `${percent(successChance)} to succeed · `;
  return `${chance}Run expectancy ${decimal(re, 2)}`;
}

const LEADING_OPTIONS = 3;

/** The top of what the advisor showed, and the call itself wherever it stood. */
export const leadingOptions = ({ options, tactic }: CallReview) =>
  options.filter((option, rank) => rank < LEADING_OPTIONS || option.tactic === tactic);

function expectedCosts(reviews: readonly CallReview[]): string[] {
  return VALUE_BASES.flatMap((basis) => {
    const costly = reviews.filter(({ isGood, shown }) => !isGood && shown.basis === basis);
    const cost = costly.reduce((sum, { edge }) => sum + edge, 0);
    return costly.length > 0 ? `${gain(cost, basis)} ${UNIT_NAMES[basis]}` : [];
  });
}

/** "3 calls: 2 good, 1 costly (−0.19 runs). 1 succeeded, 1 failed, 1 pending." */
export function callsSummary(reviews: readonly CallReview[]): string {
  const tally = (kinds: Record<string, (review: CallReview) => boolean>) =>
    Object.entries(kinds)
      .filter(([, isKind]) => reviews.some(isKind))
      .map(([name, isKind]) => `${reviews.filter(isKind).length} ${name}`)
      .join(', ');

  const decisions = tally({
    good: ({ isGood }) => isGood,
    [`costly (${expectedCosts(reviews).join(' and ')})`]: ({ isGood }) => !isGood,
  });
  const luck = tally({
    succeeded: ({ outcome }) => outcome === 'success',
    failed: ({ outcome }) => outcome === 'fail',
    pending: ({ outcome }) => outcome === 'pending',
  });
  return `${counted(reviews.length, 'call')}: ${decisions}. ${luck}.`;
}
