import { folded } from './cells';

/** Registration exports prefix the player's columns, to separate them from a parent's. */
const PLAYER_PREFIX = /^(player|athlete|student|participant|member|child)s?(?=..|#)/;

/** Patterns for each field, in priority order: beside "Jersey", a "#" column is a row index. */
const HEADING_PATTERNS = {
  number: [
    /^(jersey|uniform|uni|shirt|squad)(#|no|num|number)$|^背番号$|^dorsal$/,
    /^(jersey|uni)$/,
    /^(#|no|nr|num|number|番号|n[uú]mero)$/,
    /^(uniform|shirt)$/,
  ],
  name: [
    /^(full)?names?$|^(last(name)?\/?first|first(name)?\/?last)(name)?$/,
    /^(player|athlete|batter|hitter)s?$|^(名前|氏名|選手名?|nombre|jugador)$/,
    // Rosters that are grouped by position use the first group as the name heading.
    /^(pitchers|catchers|infielders|outfielders)$/,
  ],
  givenName: [/^(first|given|fore|f|vor)name$|^first$|^名$/],
  familyName: [/^(last|family|sur|l|nach)name$|^last$|^姓$|^apellidos?$/],
  bats: [/^(bats?|batting|hitting)(hand|side|l\/?r(\/?s)?|r\/?l(\/?s)?)$|^(b|bats?|打席?|batea)$/],
  throws: [
    /^(throws?|throwing|pitch|pitching)(hand|arm|side|l\/?r|r\/?l)$/,
    /^(t|thr|throws?|throwing|投|利き腕|lanza)$/,
  ],
  batsThrows: [/^(b|bats?)\/?(t|thw|throws?)$/],
  // "T/B" requires the slash, because "TB" is total bases.
  throwsBats: [/^t\/b$|^throws?\/?bats?$|^投[/・]?打$/],
  role: [/^(role|type)$/, /^(position|pos)s?$/],
  isNonPlayer: [/^(is)?nonplayer$/],
};

export type Field = keyof typeof HEADING_PATTERNS;
/** The column index of each field that a header has. */
export type Columns = Partial<Record<Field, number>>;

/** A heading without its case, spaces, punctuation and remarks in brackets. */
export const headingKey = (cell: string) => folded(cell).replace(/\([^()]*\)|[\s.,:*_'’&?-]/g, '');

/** True for every column of positions, such as "Pos" and "Secondary Position". */
export const isPositionHeading = (cell: string) =>
  /^(role|type)$|pos(ition)?s?\d?$/.test(headingKey(cell));

/** "Hits" and "Batting" are statistics, except directly before the throwing hand. */
function findImpliedBatsColumn(keys: readonly string[]): Columns {
  const bats = keys.findIndex(
    (key, index) =>
      /^(hits|batting)$/.test(key) && /^(throws|throwing)$/.test(keys[index + 1] ?? ''),
  );
  return bats < 0 ? {} : { bats };
}

export function findColumns(cells: readonly string[]): Columns {
  const keys = cells.map((cell) => headingKey(cell).replace(PLAYER_PREFIX, ''));
  const entries = Object.entries(HEADING_PATTERNS).flatMap(([field, patterns]) => {
    const columnIndex = patterns
      .map((pattern) => keys.findIndex((key) => pattern.test(key)))
      .find((index) => index >= 0);
    return columnIndex === undefined ? [] : [[field, columnIndex] as const];
  });
  return { ...findImpliedBatsColumn(keys), ...Object.fromEntries(entries) };
}

export const fieldCount = (columns: Columns) => Object.keys(columns).length;

export const hasNames = (columns: Columns) =>
  (columns.name ?? columns.givenName ?? columns.familyName) !== undefined;
