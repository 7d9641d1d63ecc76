import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

export const SEASONS = [2021, 2022, 2023, 2024] as const;

/** The folder of one season under `MLB_DIR`. */
export function seasonDir(season: number): string {
  return resolve(process.env.MLB_DIR ?? '../shared/mlb', String(season));
}

const GAME_ID = /\b\w{3}\d{9}\b/;

/** Drops other games' rows before parsing, which is most of the time that a read takes. */
function rowsOfGames(text: string, games: ReadonlySet<string>): string {
  const isKept = (row: string) => {
    const id = GAME_ID.exec(row)?.[0];
    return id === undefined || games.has(id);
  };
  return text.split('\n').filter(isKept).join('\n');
}

const getTablePath = (directory: string, table: string) => join(directory, `${table}.csv.gz`);

function readGzipText(path: string): string {
  if (!existsSync(path)) {
    throw new Error(
      `${path} does not exist. Check the season directory, or set MLB_DIR to the directory that contains the seasons (see docs/mlb-data.md).`,
    );
  }
  try {
    return gunzipSync(readFileSync(path)).toString();
  } catch (cause) {
    throw new Error(`${path} is not a readable gzip file: ${String(cause)}`, { cause });
  }
}

/** Throws if `table` cannot be read, or if its header lacks any of `requiredColumns`. */
export function validateColumns(
  directory: string,
  table: string,
  requiredColumns: readonly string[],
): void {
  const path = getTablePath(directory, table);
  const [headerLine = ''] = readGzipText(path).split(/\r?\n/, 1);
  const [header = []] = Papa.parse<string[]>(headerLine).data;
  const missingColumns = requiredColumns.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`${path} lacks required columns: ${missingColumns.join(', ')}.`);
  }
}

/** Reads one of a season's gzipped Chadwick tables, such as `plays` or `expected/lines`. */
export function readTable<Column extends string>(
  dir: string,
  table: string,
  onlyGames?: ReadonlySet<string>,
): Record<Column, string>[] {
  const whole = readGzipText(getTablePath(dir, table));
  const text = onlyGames ? rowsOfGames(whole, onlyGames) : whole;
  return Papa.parse<Record<Column, string>>(text, { header: true, skipEmptyLines: true }).data;
}
