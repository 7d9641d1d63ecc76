import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  GAME_COLUMNS,
  GAME_RESULT_COLUMNS,
  PLAY_COLUMNS,
  RULING_COLUMNS,
  SUB_COLUMNS,
} from '../mlb/columns';
import { validateColumns } from '../mlb/files';
import { LINE_COLUMNS } from './lines';

export const hasExpectedResults = (directory: string) => existsSync(join(directory, 'expected'));

/** Throws if `directory` lacks a file or a column that the replay reads. */
export function validateSeason(directory: string): void {
  validateColumns(directory, 'games', GAME_COLUMNS);
  validateColumns(directory, 'plays', PLAY_COLUMNS);
  validateColumns(directory, 'subs', SUB_COLUMNS);
  if (!hasExpectedResults(directory)) return;
  validateColumns(directory, 'games', GAME_RESULT_COLUMNS);
  validateColumns(directory, 'expected/lines', LINE_COLUMNS);
  validateColumns(directory, 'expected/rulings', RULING_COLUMNS);
}
