import { playerSchema } from '../../baseball/player';
import type { BattingHand, ThrowingHand } from '../../baseball/vocabulary';
import { quoted, Unreadable, type RosterEntry } from './roster';

export type Hands = Pick<RosterEntry, 'bats' | 'throws'>;
export const NO_HANDS: Hands = { bats: null, throws: null };

const HAND_WORDS: [BattingHand, RegExp][] = [
  ['L', /^(l|lh[bhp]?|left(y|[ -]?hand(ed)?)?|左(打ち?|投げ?)?)\.?$/],
  ['R', /^(r|rh[bhp]?|right(y|[ -]?hand(ed)?)?|右(打ち?|投げ?)?)\.?$/],
  ['S', /^(s|sh|sw|b|both|switch([ -]?hit(ter)?)?|両(打ち?)?)\.?$/],
];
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

export const handIn = (cell: string) =>
  HAND_WORDS.find(([, words]) => words.test(folded(cell)))?.[0];

export function readBats(cell: string): BattingHand | null {
  if (isBlank(cell)) return null;
  const hand = handIn(cell);
  if (!hand) throw new Unreadable(`${quoted(cell)} is not a batting side. Use L, R or S.`);
  return hand;
}

export function readThrows(cell: string): ThrowingHand | null {
  if (isBlank(cell)) return null;
  const hand = handIn(cell);
  if (!hand || hand === 'S') {
    throw new Unreadable(`${quoted(cell)} is not a throwing hand. Use L or R.`);
  }
  return hand;
}

/** "L/R", "L-R", "Left / Right" or "LR" as its two halves. */
export function splitHands(cell: string): [string, string] {
  if (isBlank(cell)) return ['', ''];
  const plain = cell.normalize('NFKC');
  const [first, second, ...rest] = plain.split(/^[a-z]{2}$/i.test(plain) ? '' : / ?[/\\|,\-–] ?| /);
  if (first === undefined || second === undefined || rest.length > 0) {
    throw new Unreadable(`${quoted(cell)} is not a pair of hands, such as L/R.`);
  }
  return [first, second];
}

export function readHands(cell: string): Hands {
  // Japanese rosters give the throwing hand first: 右投左打.
  const [bats, throws] = splitHands(cell.replace(/^(.)投げ? ?(.)打ち?$/, '$2/$1'));
  return { bats: readBats(bats), throws: readThrows(throws) };
}
