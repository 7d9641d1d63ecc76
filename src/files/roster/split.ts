import Papa from 'papaparse';
import { tidy } from './cells';

/** A comma comes last, as it is the one that also turns up inside names. */
export const SEPARATORS = ['\t', ';', '|', ','];

export const UNCLOSED_QUOTE = 'It has a stray quotation mark.';

/** Null if a quotation mark is out of place. */
function parse(text: string, separator: string): string[][] | null {
  // A quoted cell is only seen as one when no space comes before it.
  const closedUp = text.replace(new RegExp(`([${separator}]) +"`, 'g'), '$1"');
  const { data, errors } = Papa.parse<string[]>(closedUp, { delimiter: separator, newline: '\n' });
  return errors.length > 0 ? null : data.map((cells) => cells.map(tidy));
}

export function splitLine(line: string, separator: string): string[] | null {
  const rows = parse(line, separator);
  return rows && (rows[0] ?? []);
}

/** Rows of cells. A line with a stray quotation mark is null, and does not swallow the rest. */
export const splitRows = (lines: readonly string[], separator: string): (string[] | null)[] =>
  parse(lines.join('\n'), separator) ?? lines.map((line) => splitLine(line, separator));
