import { folded } from './cells';

/** Each field's headings, surest first: beside "Jersey", a "#" column only counts the rows. */
const HEADINGS = {
  number: [
    /^(player)?(jersey|uniform|uni|shirt|squad)(#|no|num|number)?$|^背番号$|^dorsal$/,
    /^(player)?(#|no|nr|num|number)$|^番号$|^n[uú]mero$/,
  ],
  name: [
    /^(players?|athlete|student)?(full)?names?$|^(last(name)?first|first(name)?last)(name)?$/,
    /^(player|athlete|batter)s?$|^(名前|氏名|選手名?)$|^(nombre|jugador)$/,
  ],
  givenName: [/^(player)?(first|given|fore|f)name$|^first$|^名$/],
  familyName: [/^(player)?(last|family|sur|l)name$|^last$|^姓$|^apellidos?$/],
  bats: [
    /^(bats?|batting|hitting)(hand|side|l\/?r(\/?s)?|r\/?l(\/?s)?)$|^(b|bats?|打|打席|batea)$/,
  ],
  throws: [/^(throws?|throwing|pitching)(hand|arm|l\/?r|r\/?l)$|^(t|throws?|投|利き腕|lanza)$/],
  batsThrows: [/^(b|bats?)\/?(t|thw|throws?)$|^投\/?打$/],
  // The slash is needed: "TB" is total bases.
  throwsBats: [/^t\/b$|^throws?\/?bats?$/],
};

export type Field = keyof typeof HEADINGS;
export type Columns = Partial<Record<Field, number>>;

/** A heading without its case, spaces, punctuation and remarks in brackets. */
export const headingKey = (cell: string) => folded(cell).replace(/\([^()]*\)|[\s.,:*_'’&-]/g, '');

/** Which column holds each field, if these cells are a header. */
export function findColumns(cells: readonly string[]): Columns {
  const keys = cells.map(headingKey);
  const found = Object.entries(HEADINGS).flatMap(([field, patterns]) => {
    const column = patterns
      .map((pattern) => keys.findIndex((key) => pattern.test(key)))
      .find((index) => index >= 0);
    return column === undefined ? [] : [[field, column] as const];
  });
  return Object.fromEntries(found);
}

export const fieldCount = (columns: Columns) => Object.keys(columns).length;

export const hasNames = (columns: Columns) =>
  (columns.name ?? columns.givenName ?? columns.familyName) !== undefined;
