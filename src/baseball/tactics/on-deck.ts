import { byEnding, ENDINGS, sumProducts, type ByEnding, type Weights } from '../expectancy/endings';
import { endingChances, type PlateModel, type StateModel } from '../expectancy/plate-model';
import { entry, FRESH_COUNT, HALF_OVER, type State } from '../expectancy/states';
import type { ValueInHalf } from '../expectancy/types';
import { memoizeByPosition } from './memoize';

/** A state and run count that an appearance can lead to, with its probability given each ending. */
interface AppearanceResult {
  to: State;
  runs: number;
  chances: ByEnding;
}

function groupTransitions({ transitions }: StateModel): AppearanceResult[] {
  const results = new Map<string, AppearanceResult>();
  for (const ending of ENDINGS) {
    for (const { to, runs, chance } of transitions[ending]) {
      const key = `${to} ${runs}`;
      const result = results.get(key) ?? { to, runs, chances: byEnding(() => 0) };
      result.chances[ending] += chance;
      results.set(key, result);
    }
  }
  return [...results.values()];
}

const resultsByState = new WeakMap<StateModel, AppearanceResult[]>();

function getAppearanceResults(stateModel: StateModel): AppearanceResult[] {
  const results = resultsByState.get(stateModel) ?? groupTransitions(stateModel);
  resultsByState.set(stateModel, results);
  return results;
}

/** Adjusts `getTableValue` for a next batter with the weights `onDeck` instead of `average`. */
export function createOnDeckValuer(
  model: PlateModel,
  getTableValue: ValueInHalf,
  { onDeck, average }: { onDeck: Weights; average: Weights },
): ValueInHalf {
  if (onDeck === average) return getTableValue;

  const getChanceDeltas = memoizeByPosition((state) => {
    const onDeckChances = endingChances(model, state, FRESH_COUNT, onDeck);
    const averageChances = endingChances(model, state, FRESH_COUNT, average);
    const deltas = byEnding((ending) => onDeckChances[ending] - averageChances[ending]);
    return getAppearanceResults(entry(model.states, state)).map(({ to, runs, chances }) => ({
      to,
      runs,
      delta: sumProducts(deltas, chances),
    }));
  });

  return memoizeByPosition((state, count, runs) => {
    const tableValue = getTableValue(state, count, runs);
    if (state === HALF_OVER) return tableValue;
    return getChanceDeltas(state, count, 0).reduce(
      (value, result) => value + result.delta * getTableValue(result.to, count, runs + result.runs),
      tableValue,
    );
  });
}
