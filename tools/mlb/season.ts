import type { Base } from '../../src/baseball/vocabulary';
import { readTable } from './files';

export const CLUBS = ['AWAY', 'HOME'] as const;
export type Club = (typeof CLUBS)[number];

type ClubColumn =
  | 'TEAM_ID'
  | 'START_PIT_ID'
  | 'LINE_TX'
  | `${'HITS' | 'ERR' | 'LOB'}_CT`
  | `LINEUP${number}_${'BAT_ID' | 'FLD_CD'}`;
export type GameRow = Record<
  'GAME_ID' | 'GAME_DT' | 'SCHED_INN_CT' | `${Club}_${ClubColumn}`,
  string
>;

export type PlayRow = Record<
  | 'GAME_ID'
  | 'EVENT_ID'
  | 'INN_CT'
  | 'BAT_HOME_ID'
  | 'OUTS_CT'
  | 'START_BASES_CD'
  | 'BAT_LINEUP_ID'
  | 'PITCH_SEQ_TX'
  | 'EVENT_TX'
  | 'EVENT_CD'
  | 'BATTEDBALL_CD'
  | 'ERR_CT'
  | 'EVENT_OUTS_CT'
  | 'BAT_DEST_ID'
  | `${'BAT_EVENT' | 'SH' | 'SF' | 'WP' | 'PB' | 'BAT_SAFE_ERR'}_FL`
  | `BASE${Base}_RUN_ID`
  | `RUN${Base}_${'DEST_ID' | 'SB_FL' | 'CS_FL' | 'PK_FL'}`,
  string
>;

export type SubRow = Record<
  | 'GAME_ID'
  | 'EVENT_ID'
  | 'SUB_ID'
  | 'SUB_HOME_ID'
  | 'SUB_LINEUP_ID'
  | 'SUB_FLD_CD'
  | 'PITCH_SEQ_TX',
  string
>;

export type RulingRow = Record<'GAME_ID' | 'EVENT_ID' | 'RBI_CT' | 'UNEARNED_TX', string>;

/** One game of the play-by-play. */
export interface RecordedGame {
  id: string;
  row: GameRow;
  plays: PlayRow[];
  subs: SubRow[];
}

export const clubOf = (homeFlag: string): Club => (homeFlag === '1' ? 'HOME' : 'AWAY');

/** A man who plays for two teams is two players to the app, so his id carries the team's. */
export const playerId = (game: RecordedGame, club: Club, retrosheetId = '') =>
  `${game.row[`${club}_TEAM_ID`]}-${retrosheetId}`;

export function splitPlayerId(id: string) {
  const hyphen = id.indexOf('-');
  return { team: id.slice(0, hyphen), retrosheetId: id.slice(hyphen + 1) };
}

/** A table's rows by game. */
export function readByGame<Column extends string>(
  dir: string,
  table: string,
  only?: ReadonlySet<string>,
) {
  const games = new Map<string, Record<Column | 'GAME_ID', string>[]>();
  for (const row of readTable<Column | 'GAME_ID'>(dir, table, only)) {
    const rows = games.get(row.GAME_ID);
    if (rows) rows.push(row);
    else games.set(row.GAME_ID, [row]);
  }
  return games;
}

/** A season's games by date: all of them, or the first `limit` that are `wanted`. */
export function readSeason(
  dir: string,
  wanted: (row: GameRow) => boolean = () => true,
  limit = Infinity,
): RecordedGame[] {
  const rows = readTable<keyof GameRow>(dir, 'games')
    .filter(wanted)
    .sort((a, b) => Number(a.GAME_DT) - Number(b.GAME_DT))
    .slice(0, limit);
  const ids = new Set(rows.map((row) => row.GAME_ID));
  const plays = readByGame<keyof PlayRow>(dir, 'plays', ids);
  const subs = readByGame<keyof SubRow>(dir, 'subs', ids);
  return rows.map((row) => {
    const id = row.GAME_ID;
    return { id, row, plays: plays.get(id) ?? [], subs: subs.get(id) ?? [] };
  });
}

export const readRulings = (dir: string) => readByGame<keyof RulingRow>(dir, 'expected/rulings');
