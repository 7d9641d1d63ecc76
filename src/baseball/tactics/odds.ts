import type { Attempts } from '../stats/record';
import { HALF_WEIGHT } from './priors';

export const oddsOf = (chance: number) => chance / (1 - chance);

export const oddsRatio = (chance: number, against: number) => oddsOf(chance) / oddsOf(against);

/** The chance whose odds are `factor` times those of `chance`. */
export const withOdds = (chance: number, factor: number) =>
  (chance * factor) / (chance * factor + 1 - chance);

/** n/(n+k): the say that a record has against a prior worth `halfWeight` attempts. */
export const recordWeight = (attempts: number, halfWeight: number) =>
  attempts / (attempts + halfWeight);

/** The recorded rate and the prior, mixed by `recordWeight`. */
export const blend = (prior: number, { successes, attempts }: Attempts, halfWeight: number) =>
  (successes + prior * halfWeight) / (attempts + halfWeight);

/**
 * Blends `calls` into `prior` at n/(n+10). The calls were made on attempts whose prior is `usual`,
 * so the result is scaled for a harder or easier attempt, such as a steal of home.
 */
export function blendCalls(prior: number, usual: number, calls: Attempts): number {
  const blended = blend(usual, calls, HALF_WEIGHT.calls);
  return prior <= usual
    ? (blended * prior) / usual
    : 1 - ((1 - blended) * (1 - prior)) / (1 - usual);
}
