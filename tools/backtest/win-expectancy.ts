import { EMPTY } from '../../src/baseball/bases/bases';
import { entry, FRESH_COUNT } from '../../src/baseball/expectancy/states';
import { buildTables, type WinTable } from '../../src/baseball/expectancy/tables';
import { winsInHalf } from '../../src/baseball/expectancy/win-lookup';
import { groupBy } from '../tables/counting';
import { fitPlateModel } from '../tables/fit-plate-model';
import type { ObservedPlay } from '../tables/observed-plays';
import { computeCalibrationError, computeMeanLogLoss, type Forecast } from './metrics';

export interface WinMetrics {
  sampleSize: number;
  logLoss: number;
  calibrationError: number;
}

/** An inning whose first play has a runner on base is played under the tiebreak rule. */
function forecastInning(table: WinTable, inningPlays: readonly ObservedPlay[]): Forecast[] {
  const { outs, bases } = entry(inningPlays, 0).situation;
  const tiebreak = bases === EMPTY ? undefined : { outs, bases };
  return inningPlays
    .filter((play) => play.ending !== null)
    .map(({ situation, from, didBattingTeamWin }) => ({
      probability: winsInHalf(table, { ...situation, tiebreak })(from, FRESH_COUNT, 0),
      outcome: didBattingTeamWin,
    }));
}

/** Scores the batting team's win expectancy at every appearance of `testPlays`. */
export function backtestWinExpectancy(
  trainingPlays: readonly ObservedPlay[],
  testPlays: readonly ObservedPlay[],
): WinMetrics {
  const table = buildTables(fitPlateModel(trainingPlays), 1).wins;
  const innings = groupBy(testPlays, (play) => `${play.game} ${play.situation.inning}`);
  const forecasts = [...innings.values()].flatMap((plays) => forecastInning(table, plays));
  return {
    sampleSize: forecasts.length,
    logLoss: computeMeanLogLoss(forecasts),
    calibrationError: computeCalibrationError(forecasts),
  };
}
