import { roundGain } from '../../../baseball/format';
import type { ExplainedOutcome, Explanation } from '../../../baseball/tactics/types';

/** Chances are displayed in steps of 0.1%. */
const CHANCE_STEP_COUNT = 1000;

/**
 * Rounds the running total instead of each chance, so that the displayed chances sum to 100% and
 * the successes, which come first, sum to the success chance. Drops outcomes that round to zero.
 */
export function roundChances(outcomes: readonly ExplainedOutcome[]): ExplainedOutcome[] {
  const rounded: ExplainedOutcome[] = [];
  let total = 0;
  for (const outcome of outcomes) {
    const stepsBefore = Math.round(total * CHANCE_STEP_COUNT);
    total += outcome.chance;
    const steps = Math.round(total * CHANCE_STEP_COUNT) - stepsBefore;
    if (steps > 0) rounded.push({ ...outcome, chance: steps / CHANCE_STEP_COUNT });
  }
  return rounded;
}

/** `gain − swingAwayGain`, from the two values as displayed, so that all three agree on screen. */
export function getMarginOverSwingAway({
  gain,
  swingAwayGain,
  basis,
}: Pick<Explanation, 'gain' | 'swingAwayGain' | 'basis'>): number {
  return roundGain(gain, basis) - roundGain(swingAwayGain, basis);
}
