import { FRESH_COUNT } from '../expectancy/states';
import type { Attempts } from '../stats/record';
import type { Tactic } from '../vocabulary';
import { blend } from './odds';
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
import { HALF_WEIGHT } from './priors';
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

/**
 * Blends a record into `prior` at n/(n+10). The record was made on tries whose prior is `usual`,
 * so on a harder or easier one it is scaled alike: nine steals of second in ten are not nine of home.
 */
function withRecord(prior: number, usual: number, calls: Attempts): number {
  const blended = blend(usual, calls, HALF_WEIGHT.calls);
  return prior <= usual
    ? (blended * prior) / usual
    : 1 - ((1 - blended) * (1 - prior)) / (1 - usual);
}

/** The prior success chance of the attempts that a record of `tactic` describes. */
function getUsualChance(spot: Spot, tactic: Tactic, plan: Plan): number {
  if (plan.usualChance !== undefined) return plan.usualChance;
  const firstPitchPlan =
    spot.count === FRESH_COUNT ? plan : PLANS[tactic]({ ...spot, count: FRESH_COUNT });
  return summarizePlan(firstPitchPlan).success.chance;
}

/** Values one available tactic. Gains are relative to `spot.baseline`, on `spot.basis`. */
export function evaluateTactic(spot: Spot, tactic: Tactic) {
  const plan = PLANS[tactic](spot);
  const prior = summarizePlan(plan);
  const calls = plan.battingRecord ? NO_CALLS : (plan.player.record.tactics[tactic] ?? NO_CALLS);
  const successChance =
    calls.attempts > 0
      ? withRecord(prior.success.chance, getUsualChance(spot, tactic, plan), calls)
      : prior.success.chance;

  const successGain = prior.success.value - spot.baseline;
  const failureGain = prior.failure.value - spot.baseline;
  const gain = successChance * successGain + (1 - successChance) * failureGain;
  return { plan, prior, calls, successChance, successGain, failureGain, gain };
}
export type Evaluation = ReturnType<typeof evaluateTactic>;
