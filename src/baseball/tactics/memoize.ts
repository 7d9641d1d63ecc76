import { FRESH_COUNT, HALF_OVER, rowOf, type Count, type State } from '../expectancy/states';

const ROW_COUNT = rowOf(HALF_OVER + 1, FRESH_COUNT);

type PositionFunction<Value> = (state: State, count: Count, runs: number) => Value;

/** Caches `compute` by its arguments. The 13 tactics share a few dozen positions. */
export function memoizeByPosition<Value>(
  compute: PositionFunction<Value>,
): PositionFunction<Value> {
  const cache = new Map<number, Value>();
  return (state, count, runs) => {
    const key = runs * ROW_COUNT + rowOf(state, count);
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(state, count, runs);
      cache.set(key, value);
    }
    return value;
  };
}
