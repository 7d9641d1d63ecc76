import type { DataSet, RecordedGame } from '../data-set';
import { Refusal } from '../refusal';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { BACKUP_FORMAT, BACKUP_VERSION, limitPassed } from './format';

type Outline = Pick<DataSet, 'teams' | 'players'> & { settings?: Settings; exportedAt?: Date };

/** What a game adds to the outline: its id, and the span that stands for its journal. */
const MOST_OUTLINE_BYTES_A_GAME = 128;

const list = (lines: string[]) => `[\n${lines.join(',\n')}\n]`;
const toLine = (item: unknown) => JSON.stringify(item);
const byteLength = (text: string) => new TextEncoder().encode(text).length;

export const gameLine = ({ id, journal }: RecordedGame) => toLine({ id, journal });

function checkExportSize(opening: string, gameLines: string[]): void {
  const sizes = gameLines.map(byteLength);
  const outlineBytes = byteLength(opening) + (sizes.length + 1) * MOST_OUTLINE_BYTES_A_GAME;
  const limit = limitPassed({
    bytes: sizes.reduce((total, size) => total + size, outlineBytes),
    outlineBytes,
    journalBytes: sizes.reduce((most, size) => Math.max(most, size), 0),
    games: sizes.length,
  });
  if (limit) throw new Refusal('There is too much for one backup.', limit);
}

/** One JSON document, with a line for each team, player and game. */
export function assembleBackup(
  { teams, players, settings = DEFAULT_SETTINGS, exportedAt = new Date(0) }: Outline,
  gameLines: string[],
): string {
  const opening = [
    `{"format":${toLine(BACKUP_FORMAT)}`,
    `"version":${BACKUP_VERSION}`,
    `"exportedAt":${toLine(exportedAt)}`,
    `"settings":${toLine(settings)}`,
    `"teams":${list(teams.map(toLine))}`,
    `"players":${list(players.map(toLine))}`,
    '"games":',
  ].join(',\n');

  checkExportSize(opening, gameLines);
  return `${opening}${list(gameLines)}}\n`;
}

/** A backup file's text, from data that is all at hand. */
export const writeBackup = (data: DataSet & Outline) =>
  assembleBackup(data, data.games.map(gameLine));
