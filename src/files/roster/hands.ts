import type { BattingHand, ThrowingHand } from '../../baseball/vocabulary';
import { folded, isBlank } from './cells';
import { quoted, Unreadable, type RosterEntry } from './roster';

export type Hands = Pick<RosterEntry, 'bats' | 'throws'>;

const HAND_PATTERNS: [BattingHand, RegExp][] = [
  ['L', /^(l|lh[bhp]?|left(y|[ -]?hand(ed)?)?|左(打ち?|投げ?)?)\.?$/],
  ['R', /^(r|rh[bhp]?|right(y|[ -]?hand(ed)?)?|右(打ち?|投げ?)?)\.?$/],
  ['S', /^(s|sh|sw|b|both|switch([ -]?hit(ter)?)?|両(打ち?)?)\.?$/],
];
/** The Japanese notation 右投左打. Captures the throwing hand, then the batting hand. */
export const JAPANESE_HANDS = /([右左両])投げ?[ /・]?([右左両])打ち?/;
const PITCHER_POSITION = /\b[LR]HP\b/gi;
const UNSEPARATED_PAIR = /^[a-z右左両]{2}$/i;
const PAIR_SEPARATOR = / ?[/\\|,・\-–] ?| /;

export const findHand = (cell: string) =>
  HAND_PATTERNS.find(([, pattern]) => pattern.test(folded(cell)))?.[0];

/** The hand of the position "LHP" or "RHP" in `text`. Null if `text` has neither or both. */
export function findPitchingHand(text: string): ThrowingHand | null {
  const [hand = null, ...otherHands] = (text.match(PITCHER_POSITION) ?? []).map(readThrows);
  return otherHands.every((otherHand) => otherHand === hand) ? hand : null;
}

export function readBats(cell: string): BattingHand | null {
  if (isBlank(cell)) return null;
  const hand = findHand(cell);
  if (!hand) throw new Unreadable(`${quoted(cell)} is not a batting side. Use L, R or S.`);
  return hand;
}

export function readThrows(cell: string): ThrowingHand | null {
  if (isBlank(cell)) return null;
  const hand = findHand(cell);
  if (!hand || hand === 'S') {
    throw new Unreadable(`${quoted(cell)} is not a throwing hand. Use L or R.`);
  }
  return hand;
}

/** Parses "L/R", "L-R", "Left / Right" or "LR". 右投左打 labels each hand, so it ignores `order`. */
export function readHandPair(cell: string, order: 'batsFirst' | 'throwsFirst'): Hands {
  if (isBlank(cell)) return { bats: null, throws: null };
  const [, labelledThrows, labelledBats] = JAPANESE_HANDS.exec(cell) ?? [];
  if (labelledThrows && labelledBats) {
    return { bats: readBats(labelledBats), throws: readThrows(labelledThrows) };
  }
  const [first, second, ...rest] = cell.split(UNSEPARATED_PAIR.test(cell) ? '' : PAIR_SEPARATOR);
  if (first === undefined || second === undefined || rest.length > 0) {
    throw new Unreadable(`${quoted(cell)} is not a pair of hands, such as L/R.`);
  }
  const [bats, throws] = order === 'batsFirst' ? [first, second] : [second, first];
  return { bats: readBats(bats), throws: readThrows(throws) };
}
