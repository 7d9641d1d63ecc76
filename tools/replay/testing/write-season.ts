import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { onTestFinished } from 'vitest';
import {
  CLUBS,
  GAME_COLUMNS,
  GAME_RESULT_COLUMNS,
  PLAY_COLUMNS,
  SUB_COLUMNS,
} from '../../mlb/columns';

export const GAME_ID = 'HHH201505010';

type Row = Record<string, string | number>;

/** Writes `rows` as a gzipped CSV. An omitted flag column is `F`, and any other is `0`. */
export function writeTable(
  directory: string,
  table: string,
  columns: readonly string[],
  rows: Row[],
) {
  const data = rows.map((row) =>
    columns.map((column) => row[column] ?? (column.endsWith('_FL') ? 'F' : 0)),
  );
  const path = join(directory, `${table}.csv.gz`);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, gzipSync(Papa.unparse([[...columns], ...data])));
}

function createGameRow(): Row {
  const row: Row = {
    GAME_ID,
    GAME_DT: 20150501,
    SCHED_INN_CT: 1,
    HOME_LINE_TX: '01',
    AWAY_LINE_TX: '00',
    HOME_HITS_CT: 1,
  };
  for (const club of CLUBS) {
    const prefix = club.toLowerCase();
    row[`${club}_TEAM_ID`] = club.charAt(0).repeat(3);
    row[`${club}_START_PIT_ID`] = `${prefix}1`;
    for (let number = 1; number <= 9; number++) {
      row[`${club}_LINEUP${number}_BAT_ID`] = `${prefix}${number}`;
      row[`${club}_LINEUP${number}_FLD_CD`] = number;
    }
  }
  return row;
}

const GROUND_OUT = { EVENT_CD: 2, EVENT_TX: '63/G', EVENT_OUTS_CT: 1 };
const HOME_RUN = { EVENT_CD: 23, EVENT_TX: 'HR/F7', BAT_DEST_ID: 4 };

function createPlayRows(lastPlay: Row): Row[] {
  const results = [...Array.from({ length: 9 }, () => GROUND_OUT), { ...HOME_RUN, ...lastPlay }];
  return results.map((result, index) => {
    const inningIndex = Math.floor(index / 6);
    return {
      GAME_ID,
      EVENT_ID: index + 1,
      INN_CT: inningIndex + 1,
      BAT_HOME_ID: Math.floor(index / 3) % 2,
      OUTS_CT: index % 3,
      BAT_LINEUP_ID: 3 * inningIndex + (index % 3) + 1,
      BAT_EVENT_FL: 'T',
      PITCH_SEQ_TX: 'BX',
      ...result,
    };
  });
}

/**
 * Writes a temporary season with one fictional game: nine ground outs, then a walk-off home run in
 * an extra inning without a tiebreak runner. `lastPlay` overrides columns of the last row.
 */
export function writeSeason(lastPlay: Row = {}): string {
  const directory = mkdtempSync(join(tmpdir(), 'season-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeTable(directory, 'games', [...GAME_COLUMNS, ...GAME_RESULT_COLUMNS], [createGameRow()]);
  writeTable(directory, 'plays', PLAY_COLUMNS, createPlayRows(lastPlay));
  writeTable(directory, 'subs', SUB_COLUMNS, []);
  return directory;
}
