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

/** Reads one of a season's gzipped Chadwick tables, such as `plays` or `expected/lines`. */
export function readTable<Column extends string>(
  dir: string,
  table: string,
  onlyGames?: ReadonlySet<string>,
): Record<Column, string>[] {
  const file = join(dir, `${table}.csv.gz`);
  if (!existsSync(file)) {
    throw new Error(
      `${file} is missing. Set MLB_DIR to the folder that holds the play-by-play seasons (see docs/mlb-data.md).`,
    );
  }
  const whole = gunzipSync(readFileSync(file)).toString();
  const text = onlyGames ? rowsOfGames(whole, onlyGames) : whole;
  return Papa.parse<Record<Column, string>>(text, { header: true, skipEmptyLines: true }).data;
}
