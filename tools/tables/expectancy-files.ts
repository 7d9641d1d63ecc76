import { AVERAGE_WEIGHTS } from '../../src/baseball/expectancy/endings';
import { expectedSwing } from '../../src/baseball/expectancy/leverage';
import type { PlateModel } from '../../src/baseball/expectancy/plate-model';
import { entry, FRESH_COUNT } from '../../src/baseball/expectancy/states';
import { buildTables, type WinTable } from '../../src/baseball/expectancy/tables';
import { winsInHalf } from '../../src/baseball/expectancy/win-lookup';
import { groupBy, sumOf } from './counting';
import type { ObservedPlay } from './observed-plays';

/** How far the average appearance is expected to move the game: a leverage of 1. */
function averageSwing(model: PlateModel, table: WinTable, plays: readonly ObservedPlay[]): number {
  const appearances = plays.filter((play) => play.ending !== null);
  const bySituation = groupBy(appearances, (play) => Object.values(play.situation).join());
  const total = sumOf([...bySituation.values()], (alike) => {
    const { situation, from } = entry(alike, 0);
    const wins = winsInHalf(table, situation);
    return alike.length * expectedSwing(model, AVERAGE_WEIGHTS, wins, from, FRESH_COUNT);
  });
  return total / appearances.length;
}

export function expectancyFiles(model: PlateModel, plays: readonly ObservedPlay[]) {
  const { runs, wins } = buildTables(model, 1);
  return {
    'src/baseball/expectancy/data/plate-model.json': model,
    'src/baseball/expectancy/data/run-expectancy.json': runs,
    'src/baseball/expectancy/data/win-expectancy.json': {
      averageSwing: averageSwing(model, wins, plays),
      ...wins,
    },
  };
}
