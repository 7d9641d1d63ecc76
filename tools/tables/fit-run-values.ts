import { byEnding, type ByEnding } from '../../src/baseball/expectancy/endings';
import type { PlateModel } from '../../src/baseball/expectancy/plate-model';
import {
  entry,
  FRESH_COUNT,
  HALF_OVER,
  rowOf,
  type State,
} from '../../src/baseball/expectancy/states';
import { buildTables } from '../../src/baseball/expectancy/tables';
import { groupBy, meanOf } from './counting';
import { isSwingingAway, type ObservedPlay } from './observed-plays';

/** Linear weights: the mean change in run expectancy for each ending, runs scored included. */
export function fitRunValues(model: PlateModel, plays: readonly ObservedPlay[]): ByEnding {
  const runTable = buildTables(model, 1).runs;
  const getRunExpectancy = (state: State) =>
    state === HALF_OVER ? 0 : entry(runTable, rowOf(state, FRESH_COUNT)).runs;
  const getRunValue = ({ from, to, runs }: ObservedPlay) =>
    runs + getRunExpectancy(to) - getRunExpectancy(from);
  const playsByEnding = groupBy(plays.filter(isSwingingAway), (play) => play.ending);
  return byEnding((ending) => meanOf(playsByEnding.get(ending) ?? [], getRunValue));
}
