import { compareText } from './collation';
import type { Player } from './player';

type Named = Pick<Player, 'name' | 'number'>;

const numbered = (number: number | null, name: string) =>
  number === null ? name : `#${number} ${name}`;

/** "#7 Haru Mori" */
export const fullName = ({ name, number }: Named) => numbered(number, name);

/** A first name and any initials after it, unless only an abbreviated surname would remain. */
const GIVEN_NAMES = /^\S+\s+(\S\.\s+)*(?=\S{3}|\S+\s)/;

/** Kana, Han or Hangul, in which the family name comes first. */
const EAST_ASIAN_SCRIPT = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** "#7 Mori", "#44 De La Cruz". A name without a number, or in an East Asian script, stays whole. */
export function shortName({ name, number }: Named): string {
  const staysWhole = number === null || EAST_ASIAN_SCRIPT.test(name);
  return numbered(number, staysWhole ? name : name.replace(GIVEN_NAMES, ''));
}

/** By number, then those without one by name. */
export const byNumber = (a: Named, b: Named) =>
  (a.number ?? Number.MAX_SAFE_INTEGER) - (b.number ?? Number.MAX_SAFE_INTEGER) ||
  compareText(a.name, b.name);
