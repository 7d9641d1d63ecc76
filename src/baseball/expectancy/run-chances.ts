import { OUTS_PER_HALF } from '../bases/bases';
import { ENDINGS, type Weights } from './endings';
import { endingChances, totalChance, type PlateModel, type Transition } from './plate-model';
import {
  BASES_BEST_FIRST,
  COUNTS,
  entry,
  FRESH_COUNT,
  HALF_OVER,
  rowOf,
  stateOf,
  upTo,
  type Count,
  type State,
} from './states';

/** A half-inning of more runs than this counts as one of this many. */
export const MOST_RUNS = 20;

/** By state and count: the chances of at least 1, at least 2 and so on more runs in the half. */
export type RunChances = readonly (readonly number[])[];

/** A play that scores no run always leads to an earlier state, so one pass solves the chain. */
const SOLVING_ORDER = upTo(OUTS_PER_HALF)
  .reverse()
  .flatMap((outs) => BASES_BEST_FIRST.map((bases) => stateOf(outs, bases)));

/** The chance of each way out of a state and count: a runner play, or else one of the endings. */
function exits(model: PlateModel, state: State, count: Count, weights: Weights) {
  const { exposure } = entry(model.counts, count);
  const batterFirst = 1 - exposure * totalChance(entry(model.states, state).runnerPlays);
  const chances = endingChances(model, state, count, weights);
  return { count, exposure, endings: ENDINGS.map((ending) => batterFirst * chances[ending]) };
}

/** Solves the chain for a team with these weights. `counts` must begin with 0–0. */
export function solveRunChances(
  model: PlateModel,
  weights: Weights,
  counts: readonly Count[] = COUNTS,
): number[][] {
  const rows = upTo(rowOf(HALF_OVER, FRESH_COUNT)).map((): number[] => []);
  const states = SOLVING_ORDER.map((state) => ({
    state,
    ...entry(model.states, state),
    byCount: counts.map((count) => exits(model, state, count, weights)),
  }));

  function chanceAfter(transitions: readonly Transition[], count: Count, wanted: number) {
    let total = 0;
    for (const { to, runs, chance } of transitions) {
      total +=
        runs >= wanted ? chance : chance * (rows[rowOf(to, count)]?.[wanted - runs - 1] ?? 0);
    }
    return total;
  }

  for (let wanted = 1; wanted <= MOST_RUNS; wanted++) {
    for (const { state, transitions, runnerPlays, byCount } of states) {
      const after = ENDINGS.map((ending) => chanceAfter(transitions[ending], FRESH_COUNT, wanted));
      for (const { count, exposure, endings } of byCount) {
        let total = exposure * chanceAfter(runnerPlays, count, wanted);
        for (let i = 0; i < endings.length; i++) total += (endings[i] ?? 0) * (after[i] ?? 0);
        entry(rows, rowOf(state, count)).push(total);
      }
    }
  }
  return rows;
}

/** The mean of a count is the sum of its "at least" chances. */
export const expectedRuns = (atLeast: readonly number[]) =>
  atLeast.reduce((total, chance) => total + chance, 0);
