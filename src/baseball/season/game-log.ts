import { dayWithYear, shortDay, type Day } from '../day';
import type { SummarizedGame } from '../game-header';
import type { Rate } from '../stats/rates';
import { addRecord, emptyRecord, sumRecords, type PlayerRecord } from '../stats/record';
import { SIDES, type PlayerId } from '../vocabulary';
import type { Statistic } from './statistics';

/** A game, and what one player did in it. */
export interface LoggedGame extends SummarizedGame {
  record: PlayerRecord;
}

/** Those of the games that the player played in. */
export const gameLog = (games: readonly SummarizedGame[], player: PlayerId): LoggedGame[] =>
  games.flatMap((game) => {
    const lines = SIDES.flatMap((side) => game.summary.players[side][player] ?? []);
    return lines.length > 0 ? [{ ...game, record: sumRecords(lines) }] : [];
  });

/** Returns a formatter that includes the year only if `log` spans several calendar years. */
export function createDayFormatter(log: readonly LoggedGame[]): (day: Day) => string {
  const years = new Set(log.map(({ header }) => header.date.slice(0, 4)));
  return years.size > 1 ? dayWithYear : shortDay;
}

/** The size of the trend's moving window. A longer log gets a larger one, to keep the line legible. */
export function getWindowSize(gameCount: number): number {
  if (gameCount <= 50) return 5;
  return gameCount <= 200 ? 15 : 30;
}

/** For each game of `log`: the cumulative value, and the value over the last `windowSize` games. */
export function computeTrend(
  log: readonly LoggedGame[],
  { value }: Statistic,
  windowSize: number,
): { date: Day; toDate: Rate; recent: Rate }[] {
  const records = log.map(({ record }) => record);
  const total = emptyRecord();
  return log.map(({ header, record }, index) => ({
    date: header.date,
    toDate: value(addRecord(total, record)),
    recent: value(sumRecords(records.slice(Math.max(0, index + 1 - windowSize), index + 1))),
  }));
}
