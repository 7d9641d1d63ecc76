import { playerSchema } from '../../baseball/player';
import { isBlank, tidy } from './cells';
import { Unreadable } from './roster';

const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
/** Control characters, and other programs' encoding errors: U+FFFD, "Pe?a", "??" and "PeÃ±a". */
const CORRUPT_TEXT = /[\p{Cc}\uFFFD]|\?[\p{L}?]|[ÂÃ][\u00A1-\u00BF]|[a-z]Ã|â€/u;
const CAPTAIN_SUFFIX = / \((c|captain)\)$/i;
/** Kana, Chinese characters and Hangul. */
const FAMILY_NAME_FIRST = /^[\u3005\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF\uF900-\uFAFF]+$/;

export const isSuffix = (text: string) => SUFFIX.test(text);

export const joinName = (given: string, family: string) =>
  tidy(FAMILY_NAME_FIRST.test(given + family) ? `${family} ${given}` : `${given} ${family}`);

/** "Abe, Ren" is Ren Abe, but "Ken Reyes, Jr." is already the right way round. */
function givenNameFirst(name: string): string {
  const [family = '', given, ...rest] = name.split(',').map(tidy);
  if (given === undefined || isSuffix(given) || !rest.every(isSuffix)) return name;
  return [joinName(given, family), ...rest].join(' ');
}

export function readName(text: string): string {
  if (CORRUPT_TEXT.test(text)) {
    throw new Unreadable('The name has damaged characters. Retype it, or save the list as UTF-8.');
  }
  if (isBlank(text)) throw new Unreadable('It has no name.');
  const normalized = givenNameFirst(text.replace(/[‘’]/g, "'").replace(CAPTAIN_SUFFIX, ''));
  const name = playerSchema.shape.name.safeParse(normalized);
  if (!name.success) throw new Unreadable('The name is too long.');
  return name.data;
}

/** The same for two spellings that differ only in case, accents, spaces or punctuation. */
export const nameKey = (name: string) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|[\s.,'‘’\-–]/g, '');
