import { COUNTS, HALF_OVER, type Count, type State } from '../expectancy/states';

const STATE_STRIDE = COUNTS.length;
const RUNS_STRIDE = (HALF_OVER + 1) * STATE_STRIDE;

type PositionFunction<Value> = (state: State, count: Count, runs: number) => Value;

/** Caches `compute` by its arguments. The 13 tactics share a few dozen positions. */
export function memoizeByPosition<Value>(
  compute: PositionFunction<Value>,
): PositionFunction<Value> {
  const cache = new Map<number, Value>();
  return (state, count, runs) => {
    const key = runs * RUNS_STRIDE + state * STATE_STRIDE + count;
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(state, count, runs);
      cache.set(key, value);
    }
    return value;
  };
}

/** Caches `compute` by `count`. */
export function memoizeByCount<Value>(compute: (count: Count) => Value): (count: Count) => Value {
  const cache: Value[] = [];
  return (count) => (cache[count] ??= compute(count));
}
