import { readNumber, tidy } from './cells';
import { JAPANESE_HANDS, readHandPair } from './hands';
import { readName } from './names';
import { Unreadable, type RosterEntry } from './roster';

export const SINGLE_HAND_MESSAGE =
  'Give both hands, bats then throws, such as L/R. Or add a header row.';

const HAND = '(?:[LRSB右左両]|left|right|switch|both)';
const LABELLED_HANDS = new RegExp(
  `\\b(?:bats:?|B:) (${HAND})[,;/ ]+(?:throws:?|T:) (${HAND})\\b`,
  'i',
);
const LABELLED_HANDS_REVERSED = new RegExp(`\\bthrows:? (${HAND})[,;/ ]+bats:? (${HAND})\\b`, 'i');
const HAND_PAIR_PATTERNS = [
  new RegExp(`(?:^| )(?:B/T:? )?(${HAND} ?[/-] ?${HAND})(?=$| )`, 'i'), // L/R
  new RegExp(` (${HAND} ${HAND})$`, 'i'), // Left Right
  /(?:^| )([LR]{2})$/, // LR
  // An invalid pair such as X/R also matches, so that it is reported and not kept in the name.
  /(?:^| )(?!P\/C|C\/P)([A-Z?]\/[A-Z?])(?=$| )/,
];
const TRAILING_SINGLE_HAND = /\S \S+ [LRS]$|[ (](lefty|righty|([Bb]ats|[Tt]hrows):? \w+)\)?$/;

/** In priority order: with a "#" or "No." prefix, before the name, after the name. */
const NUMBER_PATTERNS = [
  /(?:#|\bno\.|\bno |背番号) ?(\d+)\b/i,
  /^(-?\d+(?:\.\d+)?)(?:[.):番-]|(?= |$|[^ -~]|[A-Z][a-z]))/,
  /(?:^| )(\d+)番?$/,
];
const NUMBER_IN_NAME = /(^| )\d\S* |#\d|^\d+$/;
/** Ends with "!" or "?", or has seven words or more. */
const SENTENCE = /[!?。]$|(\S+ ){6}/;

const POSITION = [
  '[123]B|SS|[LCRIO]F|INF|[MC]IF|DH|EH|[LRlr](?:HP|hp)|[SR]P|UT(?:IL|L)?|[PC]',
  '[Pp]itcher|[Cc]atcher|[Ss]hortstop|[Uu]tility|(?:[Ii]n|[Oo]ut)field(?:er)?',
  '(?:[Ff]irst|[Ss]econd|[Tt]hird|1st|2nd|3rd) [Bb]ase|(?:[Ll]eft|[Cc]enter|[Rr]ight) [Ff]ield',
  '(?:投|捕|[内外]野|[一二三]塁|遊撃|[左右]翼|中堅)手',
].join('|');
export const POSITION_LIST = `(?:${POSITION})(?:(?:[/-]|, )(?:${POSITION}))*`;
/** After a one-word name, "P", "C" and "Pitcher" are a family name or its initial: "Sam C". */
const TRAILING_POSITIONS = new RegExp(
  `^(?!(?:\\d+ )?\\S+ (?:[PC]|Pitcher)$)(.+?) ${POSITION_LIST}$`,
);
/** "P" and "C" need punctuation after them, because they can be an initial: "C Smith". */
const LEADING_POSITIONS = new RegExp(`^(?![PC] [^-–])${POSITION_LIST}(?::| [-–])? `);

const DETAIL = `(?:#?\\d+|${HAND}(?: ?[/-] ?${HAND})?|${POSITION_LIST})`;
const DETAILS_IN_PARENTHESES = new RegExp(`\\( ?(${DETAIL}(?:[, ]+${DETAIL}){0,3}) ?\\)`, 'gi');
const TEXT_AFTER_HANDS = new RegExp(`^(#?\\d+ [^\\d,;|]+? ${HAND}/${HAND}) [^/]*$`);
const EMAIL_OR_PHONE = /<?[\w.+-]{1,64}@[\w-]+\.[\w.]+>?|\(?\b\d{3}\)?[ .-]\d{3,4}[ .-]\d{4}\b/g;
const JAPANESE_SCHOOL_YEAR = /\(?\b[1-6]年生?\)?/;

/**
 * Rewrites a line's details in one notation: "(7, bats left, throws right)" becomes "7 left/right".
 * Removes contact details, and whatever follows a complete number, name and pair of hands.
 */
export const normalizeDetails = (line: string) =>
  line
    .replace(EMAIL_OR_PHONE, '')
    .replace(JAPANESE_SCHOOL_YEAR, '')
    .replace(LABELLED_HANDS, '$1/$2')
    .replace(LABELLED_HANDS_REVERSED, '$2/$1')
    .replace(JAPANESE_HANDS, ' $2/$1 ')
    .replace(DETAILS_IN_PARENTHESES, (_, details: string) => ` ${details.replace(/,/g, ' ')} `)
    .replace(TEXT_AFTER_HANDS, '$1');

const trimPunctuation = (text: string) =>
  tidy(text)
    .replace(/^[-–—:,] |( [-–—]|[:,])$/g, '')
    .trim();

type Extraction = [value: string, remainder: string];

/** Returns the capture of the first of `patterns` that matches, and `text` without the match. */
function extractMatch(text: string, patterns: readonly RegExp[]): Extraction {
  const pattern = patterns.find((candidate) => candidate.test(text));
  if (!pattern) return ['', text];
  return [pattern.exec(text)?.[1] ?? '', trimPunctuation(text.replace(pattern, ' '))];
}

const removePositions = (text: string) =>
  trimPunctuation(text.replace(LEADING_POSITIONS, '').replace(TRAILING_POSITIONS, '$1'));

export const extractNumber = (text: string) => extractMatch(text, NUMBER_PATTERNS);

export function isHandPair(text: string): boolean {
  const [, remainder] = extractMatch(text, HAND_PAIR_PATTERNS);
  return remainder === '';
}

/** Parses free text such as "4 Ren Abe", "Ren Abe #4 L/R" or "Abe, Ren SS". */
export function readPlayerText(text: string): RosterEntry {
  const [hands, textWithoutHands] = extractMatch(text, HAND_PAIR_PATTERNS);
  // Positions can precede or follow the number, so they are removed twice.
  const [number, textWithoutNumber] = extractNumber(removePositions(textWithoutHands));
  const name = removePositions(textWithoutNumber);
  if (NUMBER_IN_NAME.test(name)) {
    throw new Unreadable('It has a number inside the name. Put one player on each line.');
  }
  if (SENTENCE.test(name)) throw new Unreadable('It reads like a message, not a name.');
  if (!hands && !name.includes(',') && TRAILING_SINGLE_HAND.test(name)) {
    throw new Unreadable(SINGLE_HAND_MESSAGE);
  }
  return {
    name: readName(name),
    number: readNumber(number),
    ...readHandPair(hands, 'batsFirst'),
    batting: null,
  };
}
