import {
  BALLS_FOR_WALK,
  BASE_MASKS,
  OUTS_PER_HALF,
  runnerCount,
  STRIKES_FOR_OUT,
} from '../bases/bases';
import type { BaseMask } from '../vocabulary';

/** One of the 24 base-out states by its number, or `HALF_OVER`. */
export type State = number;
export const FRESH_HALF: State = 0;
export const HALF_OVER: State = OUTS_PER_HALF * BASE_MASKS.length;

export const stateOf = (outs: number, bases: BaseMask): State =>
  outs >= OUTS_PER_HALF ? HALF_OVER : outs * BASE_MASKS.length + bases;
export const outsOf = (state: State) => Math.floor(state / BASE_MASKS.length);
export const basesOf = (state: State): BaseMask => state % BASE_MASKS.length;

/** One of the 12 counts by its number. */
export type Count = number;
export const FRESH_COUNT: Count = 0;

export const countOf = (balls: number, strikes: number): Count => balls * STRIKES_FOR_OUT + strikes;
export const ballsOf = (count: Count) => Math.floor(count / STRIKES_FOR_OUT);
export const strikesOf = (count: Count) => count % STRIKES_FOR_OUT;

/** Null on ball four. */
export const afterBall = (count: Count): Count | null =>
  ballsOf(count) + 1 < BALLS_FOR_WALK ? count + STRIKES_FOR_OUT : null;

/** Null on strike three. */
export const afterStrike = (count: Count): Count | null =>
  strikesOf(count) + 1 < STRIKES_FOR_OUT ? count + 1 : null;

/** 0, 1, 2 and so on, `length` of them. */
export const upTo = (length: number) => Array.from({ length }, (_, index) => index);

export const STATES: readonly State[] = upTo(HALF_OVER);
export const COUNTS: readonly Count[] = upTo(BALLS_FOR_WALK * STRIKES_FOR_OUT);

/** The row of a table that has one for each state and count. */
export const rowOf = (state: State, count: Count) => state * COUNTS.length + count;

/** An added runner or a base gained always leads to an earlier entry. */
export const BASES_BEST_FIRST: readonly BaseMask[] = [...BASE_MASKS].sort(
  (a, b) => runnerCount(b) - runnerCount(a) || b - a,
);

/** Reads a table that is complete by construction. */
export function entry<Value>(table: ArrayLike<Value>, index: number): Value {
  const value = table[index];
  if (value === undefined) throw new RangeError(`The table has no entry ${index}.`);
  return value;
}
