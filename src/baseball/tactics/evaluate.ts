import { FRESH_COUNT } from '../expectancy/states';
import type { Attempts } from '../stats/record';
import type { Tactic } from '../vocabulary';
import { blend } from './odds';
import { expectedValue } from './outcomes';
import { sacrificeBunt, safetyBunt, squeeze } from './plays/bunts';
import { successChanceOf, type Plan } from './plays/plan';
import { delayedSteal, doubleSteal, hitAndRun, runAndHit, steal } from './plays/running';
import { pinchHitter, productiveOut, sacrificeFly, slash, swingAway } from './plays/swings';
import { HALF_WEIGHT } from './priors';
import type { Spot } from './spot';

const PLANS: Record<Tactic, (spot: Spot) => Plan> = {
  swingAway,
  sacrificeBunt,
  safetyBunt,
  squeeze,
  slash,
  hitAndRun,
  runAndHit,
  steal,
  delayedSteal,
  doubleSteal,
  productiveOut,
  sacrificeFly,
  pinchHitter,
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

/** Values one available tactic. Values are changes from now, on the spot's basis. */
export function evaluate(spot: Spot, tactic: Tactic) {
  const plan = PLANS[tactic](spot);
  const plannedChance = successChanceOf(plan);
  const valueWhen = (isSuccess: boolean, chance: number) =>
    expectedValue(plan.outcomes.filter(({ kind }) => plan.successes.includes(kind) === isSuccess)) /
      chance -
    spot.baseline;
  const success = valueWhen(true, plannedChance);
  const failure = valueWhen(false, 1 - plannedChance);

  const calls = (!plan.battingRecord && plan.player.record.tactics[tactic]) || NO_CALLS;
  const usualChance = () =>
    plan.usualChance ??
    (spot.count === FRESH_COUNT
      ? plannedChance
      : successChanceOf(PLANS[tactic]({ ...spot, count: FRESH_COUNT })));
  const successChance =
    calls.attempts > 0 ? withRecord(plannedChance, usualChance(), calls) : plannedChance;

  const gain = successChance * success + (1 - successChance) * failure;
  return { plan, calls, plannedChance, successChance, success, failure, gain };
}
export type Evaluation = ReturnType<typeof evaluate>;
