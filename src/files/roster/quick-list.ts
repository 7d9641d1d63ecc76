import { isBlank, tidy } from './cells';
import { fieldCount, findColumns, hasNames } from './headings';
import type { SourceRow } from './roster';
import { readTypedLine } from './typed-line';

const BULLET = /^[-–—*•·・]\s+|^[•・]/;
const LIST_NUMBER = /^(\d+)[.)]\s/;
const TITLE = /\b(roster|line-?up|batting order)\b|:$|^# \D|^sep=/i;
const FULL_WIDTH = /[０-９＃，；／（）]/g;

interface Line {
  row: number;
  text: string;
}

/** A title, or a header with only spaces between its words: "No. Player B/T". */
function isHeading(text: string): boolean {
  const words = tidy(text.replace(/[";|]/g, ' '));
  const columns = findColumns(words.split(' '));
  return (
    isBlank(words) ||
    TITLE.test(words) ||
    hasNames(findColumns([words])) ||
    (hasNames(columns) && fieldCount(columns) > 1 && !/^\S+ [BT]$|\d/.test(words))
  );
}

/** Lines that run "1.", "2.", "3." are a numbered list, and those are not uniform numbers. */
function withoutListNumbers(lines: Line[]): Line[] {
  const isNumberedList = lines.every(
    ({ text }, index) => Number(LIST_NUMBER.exec(text)?.[1]) === index + 1,
  );
  if (!isNumberedList) return lines;
  return lines.map(({ row, text }) => ({ row, text: text.replace(LIST_NUMBER, '') }));
}

/** A team may be typed on one line: "7 Haru, 12 Chidi" or "Haru Mori, Chidi Okafor, José Peña". */
function splitRunOn({ row, text }: Line): Line[] {
  const parts = text
    .split(/[,;、]/)
    .map(tidy)
    .filter(Boolean);
  const allMatch = (pattern: RegExp) => parts.every((part) => pattern.test(part));
  const isRunOn =
    !/["\t]/.test(text) &&
    ((parts.length > 1 && allMatch(/^#?\d+ \D|\D #?\d+$/)) ||
      (parts.length > 2 && allMatch(/^\D+ \D+$/)) ||
      (parts.length > 4 && allMatch(/^[^\d/]{2,}$/)));
  return isRunOn ? parts.map((part) => ({ row, text: part })) : [{ row, text }];
}

/** The players of a list that has no header row. */
export function listRows(lines: readonly string[]): SourceRow[] {
  const typed = lines
    .map((line, index) => ({
      row: index + 1,
      text: line
        .trim()
        .replace(BULLET, '')
        .replace(FULL_WIDTH, (character) => character.normalize('NFKC')),
    }))
    .filter(({ text }) => !isHeading(text));
  return withoutListNumbers(typed)
    .flatMap(splitRunOn)
    .map(({ row, text }) => ({ row, text: tidy(text), read: () => readTypedLine(text) }));
}
