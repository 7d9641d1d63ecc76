import type { PlateModel } from '../../src/baseball/expectancy/plate-model';
import { fitBunts } from './fit-bunts';
import { fitConditions, fitLeague } from './fit-league';
import { isBeforeLastInning } from './fit-plate-model';
import { fitHeadStarts, fitHitAndRun } from './fit-runner-going';
import { fitRunValues } from './fit-run-values';
import { fitSteals } from './fit-steals';
import type { ObservedPlay } from './observed-plays';

export const tacticFiles = (model: PlateModel, plays: readonly ObservedPlay[]) => ({
  'src/baseball/tactics/data/measured.json': {
    league: fitLeague(plays),
    runValues: fitRunValues(model, plays.filter(isBeforeLastInning)),
    ...fitConditions(plays),
    steals: fitSteals(plays),
    bunts: fitBunts(plays),
    hitAndRun: fitHitAndRun(model, plays),
  },
  'src/baseball/tactics/data/runner-going.json': fitHeadStarts(
    model,
    plays.filter(isBeforeLastInning),
  ),
});
