import Papa from 'papaparse';
import { tidy } from './cells';

/** A comma comes last, as it is the one that also turns up inside names. */
export const SEPARATORS = ['\t', ';', '|', ','];

export const STRAY_QUOTE_MESSAGE = 'It has a stray quotation mark.';

/** Returns null if `text` has a malformed quoted cell. */
function parseCells(text: string, separator: string): string[][] | null {
  // Papa Parse treats a quotation mark as an opening quote only directly after the separator.
  const normalized = text.replace(new RegExp(`([${separator}]) +"`, 'g'), '$1"');
  const { data, errors } = Papa.parse<string[]>(`${normalized}\n`, {
    delimiter: separator,
    newline: '\n',
  });
  return errors.length > 0 ? null : data.map((cells) => cells.map(tidy));
}

export function splitLine(line: string, separator: string): string[] | null {
  const rows = parseCells(line, separator);
  return rows && (rows[0] ?? []);
}

/** Rows of cells. A line with a stray quotation mark is null, and does not swallow the rest. */
export const splitRows = (lines: readonly string[], separator: string): (string[] | null)[] =>
  parseCells(lines.join('\n'), separator) ?? lines.map((line) => splitLine(line, separator));
