import { handIn, isBlank, NO_HANDS, numberIn, readBats, readHands, readNumber } from './cells';
import { readThrows, tidy, type Hands } from './cells';
import { isSuffix, readName } from './names';
import { Unreadable, type RosterEntry } from './roster';
import { SEPARATORS, splitLine, UNCLOSED_QUOTE } from './split';

const HAND = '(?:[LRSB]|left|right|switch|both)';
const PAIRS_OF_HANDS = [
  new RegExp(`(?:^|[ (])(?:B/T:? )?(${HAND} ?[/-] ?${HAND})(?=$|[ ),])`, 'i'),
  new RegExp(` (${HAND} ${HAND})$`, 'i'),
  // Any other two letters are taken too, so that a slip is named and not left in the name.
  /(?:^|[ (])(?!P\/C|C\/P)([A-Z?]\/[A-Z?])(?=$|[ ),])/,
];
/** Surest first: marked as a number, then before the name, then after it. */
const NUMBERS = [
  /(?:#|\bno\.? ) ?(\d+)\b/i,
  /\((\d+)\)/,
  /^(-?\d+(?:\.\d+)?)(?:[.):]|(?= |$|[^ -~]|[A-Z][a-z]))/,
  /(?:^| )(\d+)$/,
];
const POSITION = '(?:[123]B|SS|[LCRIO]F|INF|[MC]IF|DH|EH|[LR]HP|[SR]P|UT(?:IL|L)?|[PC])';
const POSITIONS = `${POSITION}(?:[/-]${POSITION})*`;
/** After a single word, a lone P or C is an initial: "Sam C". */
const TRAILING_POSITIONS = new RegExp(`^(?!\\S+ [PC]$)(.+?) \\(?${POSITIONS}\\)?$`);
const OTHER_DETAILS = [
  new RegExp(`^${POSITIONS}$`),
  /^(pitcher|catcher|shortstop|(in|out)field(er)?|utility|(first|second|third) base)$/i,
  /^((left|center|right) field|fr\.|so\.|freshman|sophomore|senior)$/i,
  /^[\d\s'"’”()+./-]+$|@/,
];

const trimmed = (text: string) =>
  tidy(text.replace(/\(\s*\)/g, ' '))
    .replace(/^[-–—:,] |( [-–—]|[:,])$/g, '')
    .trim();

/** The first capture of the first pattern that matches, and the text without that match. */
function take(text: string, patterns: readonly RegExp[]): [taken: string, rest: string] {
  const pattern = patterns.find((candidate) => candidate.test(text));
  if (!pattern) return ['', text];
  const keepBracket = (match: string) => (/^\([^)]*$/.test(match) ? '(' : ' ');
  return [pattern.exec(text)?.[1] ?? '', trimmed(text.replace(pattern, keepBracket))];
}

/** "7 Haru Mori", "Haru Mori #7 L/R", "Mori, Haru (SS)" */
function readWords(text: string): RosterEntry {
  const [hands, withoutHands] = take(text, PAIRS_OF_HANDS);
  const withoutPosition = (words: string) => trimmed(words.replace(TRAILING_POSITIONS, '$1'));
  const [number, rest] = take(
    /\D \d+ \S+$/.test(withoutHands) ? withoutPosition(withoutHands) : withoutHands,
    NUMBERS,
  );
  const name = withoutPosition(rest);
  if (/(^| )\d\S* |#\d|^\d+$/.test(name)) {
    throw new Unreadable('It has a number inside the name. Put one player on each line.');
  }
  return { name: readName(name), number: readNumber(number), ...readHands(hands), batting: null };
}

function readLoneHands([bats, throws, ...rest]: readonly string[]): Hands {
  if (bats === undefined) return NO_HANDS;
  if (throws === undefined || rest.length > 0) {
    throw new Unreadable('Give both hands, bats then throws, such as L/R. Or add a header row.');
  }
  return { bats: readBats(bats), throws: readThrows(throws) };
}

const isNumber = (cell: string) => !Number.isNaN(numberIn(cell));
const isPair = (cell: string) => take(cell, PAIRS_OF_HANDS)[1] === '';
const isOtherDetail = (cell: string) => OTHER_DETAILS.some((pattern) => pattern.test(cell));
const isWords = (cell: string) =>
  !isNumber(cell) && !handIn(cell) && !isPair(cell) && !isOtherDetail(cell);

/** One line of a list without a header. Its cells, if it has any, are told apart by their look. */
export function readTypedLine(line: string): RosterEntry {
  const separator = SEPARATORS.find((mark) => line.includes(mark));
  const split = splitLine(line, separator ?? ',') ?? (separator ? null : [tidy(line)]);
  if (!split) throw new Unreadable(UNCLOSED_QUOTE);

  const cells = split.filter((cell) => !isBlank(cell));
  const words = cells.filter(isWords);
  const [number = '', ...otherNumbers] = cells.filter(isNumber);
  if (words.filter((cell) => !isSuffix(cell)).length > 2 || otherNumbers.length > 0) {
    throw new Unreadable('It is not clear which cell is which. Add a header row: Number, Name…');
  }
  // People put a space after the comma of "Mori, Haru". Spreadsheets put none between columns.
  const isFamilyFirst = words.length === cells.length && separator === ',' && line.includes(', ');
  const entry = readWords(
    [words.join(isFamilyFirst ? ', ' : ' '), ...cells.filter(isPair)].join(' '),
  );
  const hands = readLoneHands(cells.filter(handIn));
  return {
    ...entry,
    number: readNumber(number) ?? entry.number,
    bats: hands.bats ?? entry.bats,
    throws: hands.throws ?? entry.throws,
  };
}
