import { FRESH_COUNT } from '../expectancy/states';
import type { Attempts } from '../stats/record';
import type { Tactic } from '../vocabulary';
import { blendCalls } from './odds';
import { planSacrificeBunt, planSafetyBunt, planSqueeze } from './plays/bunts';
import { summarizePlan, type Plan } from './plays/plan';
import {
  planDelayedSteal,
  planDoubleSteal,
  planHitAndRun,
  planRunAndHit,
  planSteal,
} from './plays/running';
import {
  planPinchHitter,
  planProductiveOut,
  planSacrificeFly,
  planSlash,
  planSwingAway,
} from './plays/swings';
import type { Spot } from './spot';

const PLANS: Record<Tactic, (spot: Spot) => Plan> = {
  swingAway: planSwingAway,
  sacrificeBunt: planSacrificeBunt,
  safetyBunt: planSafetyBunt,
  squeeze: planSqueeze,
  slash: planSlash,
  hitAndRun: planHitAndRun,
  runAndHit: planRunAndHit,
  steal: planSteal,
  delayedSteal: planDelayedSteal,
  doubleSteal: planDoubleSteal,
  productiveOut: planProductiveOut,
  sacrificeFly: planSacrificeFly,
  pinchHitter: planPinchHitter,
};

const NO_CALLS: Attempts = { successes: 0, attempts: 0 };

/** The prior success chance of `tactic` at 0–0, which is what a record of its calls describes. */
function getFirstPitchChance(spot: Spot, tactic: Tactic): number {
  // Only the chances are read, so the positions at other counts are not valued.
  const valuer = { ...spot.valuer, getValueWithBatter: () => 0 };
  return summarizePlan(PLANS[tactic]({ ...spot, count: FRESH_COUNT, valuer })).success.chance;
}

/** Values one available tactic. Gains are relative to `spot.baseline`, on `spot.basis`. */
export function evaluateTactic(spot: Spot, tactic: Tactic) {
  const plan = PLANS[tactic](spot);
  const prior = summarizePlan(plan);
  const calls = plan.battingRecord ? NO_CALLS : (plan.player.record.tactics[tactic] ?? NO_CALLS);
  let successChance = prior.success.chance;
  if (calls.attempts > 0 && !plan.getPriorChance) {
    const usualChance =
      spot.count === FRESH_COUNT ? successChance : getFirstPitchChance(spot, tactic);
    successChance = blendCalls(successChance, usualChance, calls);
  }

  const successGain = prior.success.value - spot.baseline;
  const failureGain = prior.failure.value - spot.baseline;
  const gain = successChance * successGain + (1 - successChance) * failureGain;
  return { plan, prior, calls, successChance, successGain, failureGain, gain };
}
export type Evaluation = ReturnType<typeof evaluateTactic>;
