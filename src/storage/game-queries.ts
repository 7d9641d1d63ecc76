import type { Day } from '../baseball/day';
import { oldestFirst, sideOf, type GameHeader, type SummarizedGame } from '../baseball/game-header';
import { isInRange, type DayRange } from '../baseball/season/period';
import type { TeamTotals } from '../baseball/stats/team-totals';
import { SIDES, type GameId, type PlayerId, type TeamId } from '../baseball/vocabulary';
import type { Storage } from './storage';
import { readSummaries } from './summaries';
import { readTotals } from './totals';

interface Period {
  range?: DayRange;
  /** Only games with play on or after this day, however long ago they began. */
  playedSince?: Day;
  exceptGameId?: GameId;
}

export interface SummaryFilter extends Period {
  teamId?: TeamId;
  /** Only the games that he took part in. */
  playerId?: PlayerId;
}

export interface TotalsFilter extends Period {
  teamId: TeamId;
}

const isIn =
  ({ range, playedSince = '', exceptGameId }: Period) =>
  ({ id, date, lastDay }: GameHeader) =>
    id !== exceptGameId && lastDay >= playedSince && (!range || isInRange(date, range));

/** Every game that has begun, finished or not. */
function playedBy({ catalog }: Storage, teamId: TeamId | undefined): GameHeader[] {
  return [...catalog.headers.get().values()].filter(
    (header) => header.status !== 'scheduled' && (teamId === undefined || sideOf(header, teamId)),
  );
}

/** Oldest first. */
export async function findSummaries(
  storage: Storage,
  { teamId, playerId, ...period }: SummaryFilter,
): Promise<SummarizedGame[]> {
  const player = playerId === undefined ? undefined : storage.catalog.players.get().get(playerId);
  const headers = playedBy(storage, teamId ?? player?.teamId).filter(isIn(period));
  const games = await readSummaries(storage.book, headers.sort(oldestFirst));
  if (playerId === undefined) return games;
  return games.filter(({ summary }) =>
    SIDES.some((side) => Object.hasOwn(summary.players[side], playerId)),
  );
}

export const findTotals = (storage: Storage, filter: TotalsFilter): Promise<TeamTotals> =>
  readTotals(storage.book, filter.teamId, playedBy(storage, filter.teamId), isIn(filter));
