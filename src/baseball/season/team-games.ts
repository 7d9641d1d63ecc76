import { sideOf, type GameHeader } from '../game-header';
import type { TeamId } from '../vocabulary';
import {
  isInRange,
  periodName,
  periodRange,
  seasonsOf,
  type DayRange,
  type Period,
  type Season,
} from './period';

export interface TeamGames {
  period: Period;
  /** The period's. */
  name: string;
  range: DayRange | undefined;
  /** Those in which the team has played, latest first. */
  seasons: Season[];
  /** The team's games of the period, finished or not. */
  games: GameHeader[];
}

/** Without a chosen period, the latest season in which the team has played. */
export function teamGames(
  headers: readonly GameHeader[],
  teamId: TeamId,
  firstMonth: number,
  chosen?: Period,
): TeamGames {
  const played = headers.filter((game) => game.status !== 'scheduled' && sideOf(game, teamId));
  const days = played.map(({ date }) => date);
  const seasons = seasonsOf(days, firstMonth);
  const [season] = seasons;
  const period = chosen ?? (season === undefined ? { kind: 'all' } : { kind: 'season', season });
  const range = periodRange(period, firstMonth);
  const games = range ? played.filter(({ date }) => isInRange(date, range)) : played;
  return { period, name: periodName(period, firstMonth), range, seasons, games };
}
