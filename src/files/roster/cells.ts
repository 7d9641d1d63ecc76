import { playerSchema } from '../../baseball/player';
import { quoted, Unreadable } from './roster';

const NOTHING = /^([\s\-–—?.,:/_=*]*|#?n\/a|tb[ad]|none|unknown)$/;
/** What people and spreadsheets put around a number: #7, No. 7, '07, ="07". */
const AROUND_A_NUMBER = /^(#|no\.?|'|=") ?|"$/g;
const DECIMAL = /^\d+([.,]\d*)?(e\+?\d+)?$/;

/** Text as it looks: accents composed, invisible marks gone, one space between words. */
export const tidy = (text: string) =>
  text
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();

/** For matching keywords: lower case, with full-width letters and digits made plain. */
export const folded = (text: string) => text.normalize('NFKC').toLowerCase();

export const isBlank = (cell: string) => NOTHING.test(folded(cell));

/** NaN for what is not a number. */
export function numberIn(cell: string): number {
  const digits = folded(cell).replace(AROUND_A_NUMBER, '');
  return DECIMAL.test(digits) ? Number(digits.replace(/,(?!\d{3}$)/, '.')) : NaN;
}

export function readNumber(cell: string): number | null {
  if (isBlank(cell) || cell === '#') return null;
  const number = playerSchema.shape.number.safeParse(numberIn(cell));
  if (!number.success) throw new Unreadable(`${quoted(cell)} is not a number from 0 to 999.`);
  return number.data;
}
