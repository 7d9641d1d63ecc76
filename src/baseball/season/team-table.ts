import type { Player } from '../player';
import { byNumber } from '../player-names';
import { sumRecords, type PlayerRecord } from '../stats/record';
import type { PlayerId } from '../vocabulary';
import type { Discipline } from './statistics';

export interface PlayerLine extends Pick<Player, 'name' | 'number'> {
  /** Null for a line that pools several players. */
  playerId: PlayerId | null;
  record: PlayerRecord;
}

export interface TeamTable {
  lines: PlayerLine[];
  total: PlayerLine;
}

function pooled(name: string, records: readonly PlayerRecord[], games: number): PlayerLine {
  const record = sumRecords(records);
  record.batting.games = games;
  record.pitching.games = games;
  return { playerId: null, name, number: null, record };
}

/**
 * A line for everyone who played in the team's `games`. Those who were never named share one line,
 * because "Batter 3" is a different person in every game.
 */
export function teamTable(
  records: ReadonlyMap<PlayerId, PlayerRecord>,
  players: ReadonlyMap<PlayerId, Player>,
  games: number,
): TeamTable {
  const lines: PlayerLine[] = [];
  const unnamed: PlayerRecord[] = [];
  for (const [playerId, record] of records) {
    const player = players.get(playerId);
    if (player) lines.push({ playerId, name: player.name, number: player.number, record });
    else unnamed.push(record);
  }
  lines.sort(byNumber);
  if (unnamed.length > 0) lines.push(pooled('Unnamed players', unnamed, 0));
  return { lines, total: pooled('Team', [...records.values()], games) };
}

export const linesIn = ({ lines }: TeamTable, discipline: Discipline) =>
  lines.filter(({ record }) => Object.values(record[discipline]).some((count) => count > 0));
