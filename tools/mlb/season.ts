import type {
  CLUBS,
  GAME_COLUMNS,
  GAME_RESULT_COLUMNS,
  PLAY_COLUMNS,
  RULING_COLUMNS,
  SUB_COLUMNS,
} from './columns';
import { readTable } from './files';

export type Club = (typeof CLUBS)[number];

type Row<Columns extends readonly string[]> = Record<Columns[number], string>;
type GameRow = Row<typeof GAME_COLUMNS> & Row<typeof GAME_RESULT_COLUMNS>;
export type PlayRow = Row<typeof PLAY_COLUMNS>;
export type SubRow = Row<typeof SUB_COLUMNS>;
export type RulingRow = Row<typeof RULING_COLUMNS>;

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
