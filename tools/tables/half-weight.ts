import type { Attempts } from '../../src/baseball/stats/record';
import { sumOf } from './counting';

const HALF_WEIGHTS = [
  5, 10, 15, 20, 30, 40, 50, 60, 80, 100, 125, 150, 200, 250, 300, 400, 500, 700, 1000,
];

/** The log chance of a record, each try predicted from those before it. Their order is no matter. */
function logLikelihood({ successes, attempts }: Attempts, average: number, halfWeight: number) {
  let total = 0;
  for (let seen = 0; seen < attempts; seen++) {
    const alike =
      seen < successes
        ? seen + average * halfWeight
        : seen - successes + (1 - average) * halfWeight;
    total += Math.log(alike / (seen + halfWeight));
  }
  return total;
}

/** The k of n/(n+k) that best predicts these players' records. */
export function fitHalfWeight(records: readonly Attempts[]): number {
  const average = sumOf(records, (one) => one.successes) / sumOf(records, (one) => one.attempts);
  return HALF_WEIGHTS.map((halfWeight) => ({
    halfWeight,
    fit: sumOf(records, (record) => logLikelihood(record, average, halfWeight)),
  })).reduce((best, next) => (next.fit > best.fit ? next : best)).halfWeight;
}
