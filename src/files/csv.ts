import Papa from 'papaparse';
import { decimal } from '../baseball/format';
import type { Rate } from '../baseball/stats/rates';

/** A string stays text and a number stays a number. Null is an empty cell. */
export type CsvCell = string | number | null;
export type CsvRow = readonly CsvCell[];

/** Without it, Excel reads UTF-8 in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const MONTH = String.raw`(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)`;

/** Text that a spreadsheet would turn into something else. A day, `2027-04-17`, is meant as a date. */
const NOT_READ_AS_TEXT = {
  formula: String.raw`[\t\r]|\s*[=+\-@＝＋－＠]`,
  numberOrDate: String.raw`(?!\d{4}-\d\d-\d\d$)[\s$(.]*\d[\d\s.,:/%)-]*(e[+-]?\d+|[ap]m)?$`,
  namedDate: String.raw`${MONTH}[\s/-]*\d[\d\s,/-]*$|\d+[\s/-]*${MONTH}[\d\s,/-]*$`,
  truth: '(true|false)$',
};
const NEEDS_APOSTROPHE = new RegExp(`^(${Object.values(NOT_READ_AS_TEXT).join('|')})`, 'i');

/** Rows as a file that Excel opens cleanly. They may differ in length, and an empty one is a gap. */
export function toCsv(rows: readonly CsvRow[]): string {
  const text = Papa.unparse([...rows], { escapeFormulae: NEEDS_APOSTROPHE, newline: '\r\n' });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** A rate as a number of so many places, or an empty cell where it has no value. */
export const rounded = (value: Rate, places: number): CsvCell =>
  value === null ? null : Number(decimal(value, places));
