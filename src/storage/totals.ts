import { z } from 'zod';
import { sideOf, type GameHeader, type SummarizedGame } from '../baseball/game-header';
import {
  partOfGame,
  sumTotals,
  type TeamTotals,
  type TotalsPart,
} from '../baseball/stats/team-totals';
import type { TeamId } from '../baseball/vocabulary';
import type { Change, Disk } from './disk';
import { keys } from './keys';
import { outlined, parseRow } from './rows';
import { noRowsIfCorrupt } from './sqlite-errors';
import { isSettled, readSummaries } from './summaries';

/** A team's settled games of one month. Seasons start on a month, so they are sums of these. */
interface TeamMonth {
  key: string;
  teamId: TeamId;
  headers: GameHeader[];
}

export function teamMonths(headers: Iterable<GameHeader>): TeamMonth[] {
  const months = new Map<string, TeamMonth>();
  for (const header of headers) {
    if (!isSettled(header)) continue;
    for (const teamId of [header.ourTeamId, header.opponentTeamId]) {
      const key = keys.monthTotals(teamId, header.date.slice(0, 'yyyy-mm'.length));
      const month = months.get(key) ?? { key, teamId, headers: [] };
      month.headers.push(header);
      months.set(key, month);
    }
  }
  return [...months.values()];
}

const partsOf = (games: SummarizedGame[], teamId: TeamId) =>
  games.map(({ header, summary }) => partOfGame(summary, sideOf(header, teamId) ?? 'us'));

const withoutZeros = (_key: string, value: unknown) => (value === 0 ? undefined : value);
const partOutline = outlined<TotalsPart>(
  z.object({ players: z.array(z.unknown()), against: z.object() }),
);

/** Stores a month's totals. `unsaved` are those of its games whose summaries are not yet on disk. */
export async function monthChange(
  book: Disk,
  { key, teamId, headers }: TeamMonth,
  unsaved: SummarizedGame[] = [],
): Promise<Change> {
  const fresh = unsaved.filter(({ header }) => headers.includes(header));
  const others = headers.filter((header) => !fresh.some((game) => game.header === header));
  const games = [...fresh, ...(await readSummaries(book, others))];
  const { players, against } = sumTotals(partsOf(games, teamId));
  const part: TotalsPart = { players: [...players], against };
  return { put: [[key, JSON.stringify(part, withoutZeros)]] };
}

/**
 * A team's totals over the wanted games, out of all that it has played. A month that is wanted
 * whole is one row; only the rest is read game by game.
 */
export async function readTotals(
  book: Disk,
  teamId: TeamId,
  played: GameHeader[],
  isWanted: (header: GameHeader) => boolean,
): Promise<TeamTotals> {
  const wholeMonths = teamMonths(played).filter(
    (month) => month.teamId === teamId && month.headers.every(isWanted),
  );
  const cached = await book.get(wholeMonths.map(({ key }) => key)).catch(noRowsIfCorrupt);

  const uncounted = new Set(played.filter(isWanted));
  const parts: TotalsPart[] = [];
  for (const [index, month] of wholeMonths.entries()) {
    const part = parseRow(partOutline, cached[index]);
    if (!part) continue;
    parts.push(part);
    for (const header of month.headers) uncounted.delete(header);
  }
  return sumTotals([...parts, ...partsOf(await readSummaries(book, [...uncounted]), teamId)]);
}
