import type { Situation } from '../../vocabulary';
import { createExpectancy } from '../expectancy';
import type { Expectancy } from '../types';

export const FIRST = 1;
export const SECOND = 2;
export const THIRD = 4;

export const BASE_OUT_STATES = [0, 1, 2].flatMap((outs) =>
  [0, 1, 2, 3, 4, 5, 6, 7].map((bases) => ({ outs, bases })),
);

export const BALL_STRIKE_COUNTS = [0, 1, 2, 3].flatMap((balls) =>
  [0, 1, 2].map((strikes) => ({ balls, strikes })),
);

/** Defaults to the first pitch of a nine-inning game. */
export const createSituation = (overrides: Partial<Situation> = {}): Situation => ({
  innings: 9,
  inning: 1,
  half: 'top',
  outs: 0,
  bases: 0,
  balls: 0,
  strikes: 0,
  lead: 0,
  ...overrides,
});

const cache = new Map<number | null, Expectancy>();

/** Memoized `createExpectancy`. */
export function getExpectancy(runsPerNine: number | null = null): Expectancy {
  const expectancy = cache.get(runsPerNine) ?? createExpectancy(runsPerNine);
  cache.set(runsPerNine, expectancy);
  return expectancy;
}
