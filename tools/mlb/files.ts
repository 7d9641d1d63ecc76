import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

export const SEASONS = [2021, 2022, 2023, 2024] as const;

/** The folder of one season under `MLB_DIR`. */
export function seasonDir(season: number): string {
  return resolve(process.env.MLB_DIR ?? '../shared/mlb', String(season));
}

/** Reads one of a season's gzipped Chadwick tables, such as `plays` or `expected/lines`. */
export function readTable<Column extends string>(
  dir: string,
  table: string,
): Record<Column, string>[] {
  const file = join(dir, `${table}.csv.gz`);
  if (!existsSync(file)) {
    throw new Error(
      `${file} is missing. Set MLB_DIR to the folder that holds the play-by-play seasons (see docs/mlb-data.md).`,
    );
  }
  const text = gunzipSync(readFileSync(file)).toString();
  return Papa.parse<Record<Column, string>>(text, { header: true, skipEmptyLines: true }).data;
}
