/** The ways that an appearance can end, as the models see them. A walk includes a hit batter. */
export const ON_BASE_ENDINGS = ['walk', 'single', 'double', 'triple', 'homeRun', 'error'] as const;
export const ENDINGS = [...ON_BASE_ENDINGS, 'strikeout', 'groundOut', 'airOut'] as const;
export type Ending = (typeof ENDINGS)[number];

export type ByEnding<Value = number> = Record<Ending, Value>;

/** How much likelier than average each ending is. Only their proportions matter. */
export type Weights = ByEnding;

/** Spelled out, since building the object key by key is several times slower without a JIT. */
export const byEnding = <Value>(valueOf: (ending: Ending) => Value): ByEnding<Value> => ({
  walk: valueOf('walk'),
  single: valueOf('single'),
  double: valueOf('double'),
  triple: valueOf('triple'),
  homeRun: valueOf('homeRun'),
  error: valueOf('error'),
  strikeout: valueOf('strikeout'),
  groundOut: valueOf('groundOut'),
  airOut: valueOf('airOut'),
});

export const REACHES_BASE = byEnding((ending) => ON_BASE_ENDINGS.some((safe) => safe === ending));

export const AVERAGE_WEIGHTS: Weights = byEnding(() => 1);

/** Multiplies the odds of reaching base, and leaves the mix of ways to reach it alone. */
export const onBaseWeights = (odds: number): Weights =>
  byEnding((ending) => (REACHES_BASE[ending] ? odds : 1));

/** Element-wise product. Unrolled, since a loop over keys is several times slower without a JIT. */
export const applyWeights = (base: ByEnding, weights: Partial<Weights>): ByEnding => ({
  walk: base.walk * (weights.walk ?? 1),
  single: base.single * (weights.single ?? 1),
  double: base.double * (weights.double ?? 1),
  triple: base.triple * (weights.triple ?? 1),
  homeRun: base.homeRun * (weights.homeRun ?? 1),
  error: base.error * (weights.error ?? 1),
  strikeout: base.strikeout * (weights.strikeout ?? 1),
  groundOut: base.groundOut * (weights.groundOut ?? 1),
  airOut: base.airOut * (weights.airOut ?? 1),
});

/** Unrolled, like `applyWeights`. */
export const sumAllEndings = (amounts: ByEnding) =>
  amounts.walk +
  amounts.single +
  amounts.double +
  amounts.triple +
  amounts.homeRun +
  amounts.error +
  amounts.strikeout +
  amounts.groundOut +
  amounts.airOut;

/** The dot product of `a` and `b`. Unrolled, like `applyWeights`. */
export const sumProducts = (a: ByEnding, b: ByEnding) =>
  a.walk * b.walk +
  a.single * b.single +
  a.double * b.double +
  a.triple * b.triple +
  a.homeRun * b.homeRun +
  a.error * b.error +
  a.strikeout * b.strikeout +
  a.groundOut * b.groundOut +
  a.airOut * b.airOut;

export function totalOf(amounts: ByEnding, endings: readonly Ending[]): number {
  return endings.reduce((total, ending) => total + amounts[ending], 0);
}

export function asChances(amounts: ByEnding): ByEnding {
  const total = sumAllEndings(amounts);
  return byEnding((ending) => amounts[ending] / total);
}
