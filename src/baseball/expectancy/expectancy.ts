import type { Basis, Situation } from '../vocabulary';
import plateModel from './data/plate-model.json';
import runTable from './data/run-expectancy.json';
import winTable from './data/win-expectancy.json';
import { onBaseWeights } from './endings';
import { expectedSwing } from './leverage';
import { NINE_INNINGS, withinScoringRange } from './scoring-level';
import { countOf, entry, HALF_OVER, rowOf, stateOf } from './states';
import { buildTables, FRESH_ROW, halfOdds, oddsForRuns, type Tables } from './tables';
import type { BaseOutCount, Expectancy, ValueInHalf } from './types';
import { winsInHalf } from './win-lookup';

const valueAt = (valueOf: ValueInHalf, { outs, bases, balls, strikes }: BaseOutCount) =>
  valueOf(stateOf(outs, bases), countOf(balls, strikes), 0);

function lookUpIn(tables: Tables, onBaseOdds: number): Omit<Expectancy, 'isRescaled'> {
  const runs: ValueInHalf = (state, count, scored) =>
    scored + (state === HALF_OVER ? 0 : entry(tables.runs, rowOf(state, count)).runs);

  const scoringChance: ValueInHalf = (state, count) => {
    const { top, bottom } = tables.wins.runChances;
    const row = rowOf(state, count);
    return ((top[row]?.[0] ?? 0) + (bottom[row]?.[0] ?? 0)) / 2;
  };

  const inHalf = (situation: Situation, basis: Basis) =>
    basis === 'runs'
      ? { valueOf: runs, weights: onBaseWeights(onBaseOdds) }
      : {
          valueOf: winsInHalf(tables.wins, situation),
          weights: onBaseWeights(halfOdds(plateModel, onBaseOdds, situation.half)),
        };

  return {
    runsPerNine: NINE_INNINGS * entry(tables.runs, FRESH_ROW).runs,
    model: plateModel,
    inHalf,
    runs: (state) => valueAt(runs, state),
    scoringChance: (state) => valueAt(scoringChance, state),
    wins: (situation) => valueAt(winsInHalf(tables.wins, situation), situation),
    leverage(situation) {
      const state = stateOf(situation.outs, situation.bases);
      if (state === HALF_OVER) return 0;
      const { valueOf, weights } = inHalf(situation, 'wins');
      const count = countOf(situation.balls, situation.strikes);
      return expectedSwing(plateModel, weights, valueOf, state, count) / winTable.averageSwing;
    },
  };
}

/**
 * The bundled MLB tables, or with a number the same chain solved again at that scoring level.
 * Solving takes about 100 ms without a JIT: cache the result, and never call this on a tap.
 */
export function createExpectancy(runsPerNine: number | null): Expectancy {
  if (runsPerNine === null) {
    return { ...lookUpIn({ runs: runTable, wins: winTable }, 1), isRescaled: false };
  }
  const level = withinScoringRange(runsPerNine);
  const odds = oddsForRuns(plateModel, level / NINE_INNINGS);
  return { ...lookUpIn(buildTables(plateModel, odds), odds), runsPerNine: level, isRescaled: true };
}
