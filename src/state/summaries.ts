import {
  findSummaries,
  findTotals,
  type SummaryFilter,
  type TotalsFilter,
} from '../storage/game-queries';
import { useGameQuery } from './game-query';

/** The games that have begun, finished or not, oldest first. */
export const useSummaries = (filter: SummaryFilter) => useGameQuery(findSummaries, filter);

/** A team's totals over the same games, at the cost of a row a month. */
export const useTeamTotals = (filter: TotalsFilter) => useGameQuery(findTotals, filter);
