import type { Half } from '../vocabulary';
import { onBaseWeights } from './endings';
import { orderRunChances, orderRuns, rankRows } from './order';
import type { PlateModel } from './plate-model';
import { expectedRuns, solveRunChances, type RunChances } from './run-chances';
import {
  ballsOf,
  basesOf,
  COUNTS,
  entry,
  FRESH_COUNT,
  FRESH_HALF,
  outsOf,
  rowOf,
  STATES,
  strikesOf,
} from './states';
import type { BaseOutCount } from './types';
import { solveAfterHalf, type AfterHalf } from './win-chances';

interface RunRow extends BaseOutCount {
  runs: number;
}

/** Win expectancy in two factors, which give it for any count, inning and lead. */
export interface WinTable {
  runChances: Record<Half, RunChances>;
  afterHalf: AfterHalf;
}

export interface Tables {
  runs: readonly RunRow[];
  wins: WinTable;
}

export const FRESH_ROW = rowOf(FRESH_HALF, FRESH_COUNT);

/** As many as Reference shows, so that a break-even can be redone by hand from the screen. */
const RUN_DECIMALS = 3;

export const halfOdds = (model: PlateModel, onBaseOdds: number, half: Half) =>
  half === 'bottom' ? onBaseOdds * model.homeEdge : onBaseOdds / model.homeEdge;

/** Solves the chain with everyone's odds of reaching base multiplied by `onBaseOdds`. */
export function buildTables(model: PlateModel, onBaseOdds: number): Tables {
  const solve = (half: Half) =>
    solveRunChances(model, onBaseWeights(halfOdds(model, onBaseOdds, half)));
  const [visitors, home] = [solve('top'), solve('bottom')];
  const ranking = rankRows();
  const runs = orderRuns(
    visitors.map((chances, row) => (expectedRuns(chances) + expectedRuns(entry(home, row))) / 2),
    ranking,
  );
  const [top, bottom] = [orderRunChances(visitors, ranking), orderRunChances(home, ranking)];
  return {
    runs: STATES.flatMap((state) =>
      COUNTS.map((count) => ({
        outs: outsOf(state),
        bases: basesOf(state),
        balls: ballsOf(count),
        strikes: strikesOf(count),
        runs: Number(entry(runs, rowOf(state, count)).toFixed(RUN_DECIMALS)),
      })),
    ),
    wins: {
      runChances: { top, bottom },
      afterHalf: solveAfterHalf({ top: entry(top, FRESH_ROW), bottom: entry(bottom, FRESH_ROW) }),
    },
  };
}

const SEARCH_TOLERANCE = 1e-4;
const MOST_SEARCH_STEPS = 20;

/** The odds of reaching base at which a fresh half-inning is worth `runs`. */
export function oddsForRuns(model: PlateModel, runs: number): number {
  // Log runs are nearly linear in log odds, so the secant method needs three or four steps.
  const probe = (logOdds: number) => {
    const rows = solveRunChances(model, onBaseWeights(Math.exp(logOdds)), [FRESH_COUNT]);
    return { logOdds, miss: Math.log(expectedRuns(entry(rows, FRESH_ROW)) / runs) };
  };
  let [before, last] = [probe(1), probe(0)];
  for (let step = 0; step < MOST_SEARCH_STEPS && Math.abs(last.miss) > SEARCH_TOLERANCE; step++) {
    const slope = (last.miss - before.miss) / (last.logOdds - before.logOdds);
    [before, last] = [last, probe(last.logOdds - last.miss / slope)];
  }
  return Math.exp(last.logOdds);
}
