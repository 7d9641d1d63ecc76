import { isBlank, tidy } from './cells';
import { fieldCount, findColumns, hasNames, type Columns } from './headings';
import { isNameCell, readListLine } from './list-line';
import { isSectionHeading, isTotalsLabel, rejectRow } from './non-players';
import { normalizeDetails } from './player-text';
import { Unreadable, type SourceRow } from './roster';

const MAX_LINE_LENGTH = 1000;

/** The timestamp and sender of a copied message: "[1/9/27, 10:15] Pat: ", "1/9/27, 10:15 - Pat: ". */
const CHAT_PREFIX = /^(\[[^\]]*\d:\d\d[^\]]*\]|[\d/.]+,? \d+:\d\d[^-]* -) [^:]+: /;
const EMOJI = /[\u2600-\u27BF\u2B50\u{1F000}-\u{1FAFF}]|\uFE0F|\u200D(?![\p{L}\p{M}])|\u20E3/gu;
const MARKDOWN_EMPHASIS = /\*{1,2}([^*\s][^*]*)\*{1,2}/g;
const BULLET = /^[-–—*•·・>]\s+|^[•・]|^[-*](?=[\p{L}#])/u;
/** "1. ", "1) ", or "1 " directly before the uniform number. */
const LIST_INDEX = /^(\d+)(?:[.)](?!\d)\s*|[\s,;]+(?=#?\d))/;
const TITLE_PREFIX = /^[^:,]*\b(roster|line-?up|players)\b[^:,]*: (?=.*,)/i;
/** A line that starts with a uniform number is never a title. */
const TITLE =
  /^(?!#?\d{1,3}\.? ).*\b(roster|line-?up|batting order)\b|名簿|メンバー|:$|^# \D|^sep=/i;
const TEAM_NAME_KEYWORD = /\b(\d\d?U|U-?\d\d?|20\d\d|varsity|JV|baseball|team)\b/i;

/** Formats of several players on one line. A less specific `pattern` requires more parts. */
const INLINE_LIST_FORMATS = [
  { minPartCount: 2, pattern: /^#?\d+ \D|\D #?\d+$/ }, // 4 Ren, 15 Kai
  { minPartCount: 3, pattern: /\S \S/ }, // Ren Abe, Kai Lund, Bo Park
  { minPartCount: 5, pattern: /^[^\d/]{2,}$/ }, // Ren, Kai, Bo, Eli, Max
];
const INLINE_LIST_SEPARATOR = /,? (?:and|&) |[,;、]/;

type Line = Pick<SourceRow, 'row' | 'text'>;

const removeChatFormatting = (line: string) =>
  line
    .trim()
    .replace(CHAT_PREFIX, '')
    .replace(TITLE_PREFIX, '')
    .replace(EMOJI, '')
    .replace(MARKDOWN_EMPHASIS, '$1')
    .trim()
    .replace(BULLET, '');

/** Returns the columns of a space-separated header such as "No. Player B/T", or null. */
function findSpacedHeader(text: string): Columns | null {
  const columns = findColumns(text.split(' '));
  const isPossibleName = /^\S+ [BT]$|\d/.test(text);
  return hasNames(columns) && fieldCount(columns) > 1 && !isPossibleName ? columns : null;
}

/** True for a blank line, a title, a totals line and a header. */
function isIgnoredLine(line: Line): boolean {
  const text = tidy(line.text.replace(/[";|]/g, ' '));
  if (isSectionHeading(text)) return false;
  const isHeader = fieldCount(findColumns([text])) > 0 || findSpacedHeader(text) !== null;
  return isBlank(text) || TITLE.test(text) || isTotalsLabel(text) || isHeader;
}

/** Throws if a line is too long, or is a header with the hands in an order that a list cannot have. */
function validateLine({ row, text }: Line) {
  if (text.length > MAX_LINE_LENGTH) {
    throw new Unreadable(`Row ${row} is over 1,000 characters long, and there is no header.`);
  }
  const { bats = -1, throws = Infinity, throwsBats } = findSpacedHeader(tidy(text)) ?? {};
  // Cells under 投打 label each hand, so their order is never ambiguous.
  if (throws < bats || (throwsBats !== undefined && !text.includes('投打'))) {
    throw new Unreadable(
      `Row ${row} puts throws before bats. Separate the columns with commas or tabs.`,
    );
  }
}

/** Finds a first line without a number that precedes two or more lines that all have one. */
function findTeamNameLine([first, ...rest]: readonly Line[]): Line | null {
  const hasNumber = ({ text }: Line) => /\b\d{1,3}\b/.test(text);
  if (!first || hasNumber(first) || rest.length < 2 || !rest.every(hasNumber)) return null;
  const isBeforeBlankLine = rest.every(({ row }) => row > first.row + 1);
  return isBeforeBlankLine || TEAM_NAME_KEYWORD.test(first.text) ? first : null;
}

/** Removes the prefixes "1.", "2.", "3." of a numbered list, which are not uniform numbers. */
function removeListIndexes(lines: readonly Line[]): readonly Line[] {
  const isNumberedList = lines
    .filter(({ text }) => /^\d/.test(text))
    .every(({ text }, index) => Number(LIST_INDEX.exec(text)?.[1]) === index + 1);
  if (!isNumberedList) return lines;
  return lines.map(({ row, text }) => ({ row, text: text.replace(LIST_INDEX, '') }));
}

function splitInlineList(line: Line): Line[] {
  if (!INLINE_LIST_SEPARATOR.test(line.text) || /["\t]/.test(line.text)) return [line];
  const parts = normalizeDetails(line.text)
    .replace(/(\p{L}{3})\.$/u, '$1')
    .split(INLINE_LIST_SEPARATOR)
    .map(tidy)
    .filter(Boolean);
  const isInlineList = INLINE_LIST_FORMATS.some(
    ({ minPartCount, pattern }) =>
      parts.length >= minPartCount && parts.every((part) => pattern.test(part) && isNameCell(part)),
  );
  return isInlineList ? parts.map((text) => ({ row: line.row, text })) : [line];
}

/** Parses a list that has no header row. */
export function parseListRows(textLines: readonly string[]): SourceRow[] {
  const allLines = textLines.map((text, index) => ({ row: index + 1, text }));
  allLines.forEach(validateLine);
  const lines = allLines
    .map(({ row, text }) => ({ row, text: removeChatFormatting(text) }))
    .filter((line) => !isIgnoredLine(line));
  const teamNameLine = findTeamNameLine(lines);

  return removeListIndexes(lines)
    .flatMap(splitInlineList)
    .map(({ row, text }) => {
      const sourceRow = { row, text: tidy(text), read: () => readListLine(text) };
      return row === teamNameLine?.row
        ? rejectRow(sourceRow, 'It looks like a title. If it is a player, move it down the list.')
        : sourceRow;
    });
}
