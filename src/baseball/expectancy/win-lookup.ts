import type { Situation } from '../vocabulary';
import { entry, FRESH_COUNT, HALF_OVER, rowOf, stateOf, type Count, type State } from './states';
import type { WinTable } from './tables';
import { beforeTheirHalf, winChance } from './win-chances';

/** A larger lead or deficit is looked up as this one. */
export const WIDEST_LEAD = 10;

function afterThisHalf(table: WinTable, { innings, inning, half, tiebreak }: Situation) {
  const byInningsLeft = table.afterHalf[half];
  const left = Math.min(Math.max(innings - inning, 0), byInningsLeft.length - 1);
  if (half === 'bottom' || !tiebreak) return entry(byInningsLeft, left);
  const theirStart = rowOf(stateOf(tiebreak.outs, tiebreak.bases), FRESH_COUNT);
  return beforeTheirHalf(
    entry(table.runChances.bottom, theirStart),
    entry(table.afterHalf.bottom, left),
  );
}

export function winsInHalf(table: WinTable, situation: Situation) {
  const afterHalf = afterThisHalf(table, situation);
  const rows = table.runChances[situation.half];
  const lead = Math.min(Math.max(situation.lead, -WIDEST_LEAD), WIDEST_LEAD);
  return (state: State, count: Count, runs: number) =>
    winChance(state === HALF_OVER ? [] : entry(rows, rowOf(state, count)), afterHalf, lead + runs);
}
