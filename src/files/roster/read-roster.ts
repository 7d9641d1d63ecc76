import type { PickedFile } from '../../device/device';
import { nameKey } from './names';
import { applySections } from './non-players';
import { parseListRows } from './quick-list';
import {
  Unreadable,
  type Roster,
  type RosterEntry,
  type SkippedRow,
  type SourceRow,
} from './roster';
import { findHeader, parseTableRows } from './table';

const MAX_BYTES = 1_000_000;
const MAX_LINES = 5000;
const MAX_LINE_LENGTH = 20_000;
const MAX_PLAYERS = 500;

const TOO_LARGE = 'That is too large for a roster. The limit is 1 MB and 5,000 rows.';
const NOT_UTF_8 =
  'That file is not UTF-8 text. Save it as UTF-8 (in Excel, choose “CSV UTF-8”) and pick it again.';
const CODE_FENCE = /^```\w*$/;
const SINGLE_QUOTED_CELL = /^"[^"]*(""[^"]*)*"$/;
/** Full-width ASCII and circled digits. */
const FULL_WIDTH_CHARACTER = /[\uFF01-\uFF5E\u2460-\u2473]/g;
/** JSON, RTF, XML, HTML or PDF. */
const UNSUPPORTED_FORMAT = /^\s*(\{\s*["\\]|\[\s*\{|<[?!]|<html|%PDF)/i;

const refused = (refusal: string): Roster => ({ entries: [], skipped: [], refusal });

/** Validates the size and format of `text`, and splits it into lines. */
function splitLines(text: string): string[] {
  if (text.length > MAX_BYTES) throw new Unreadable(TOO_LARGE);
  if (UNSUPPORTED_FORMAT.test(text)) {
    throw new Unreadable('That is not a roster list. Save it as CSV or plain text.');
  }
  const lines = text.split(/\r\n|[\r\n\u2028\u2029]/);
  if (lines.length > MAX_LINES) throw new Unreadable(TOO_LARGE);
  const longLineIndex = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) {
    throw new Unreadable(`Row ${longLineIndex + 1} is over 20,000 characters long.`);
  }
  return lines;
}

function normalizeLines(lines: readonly string[]): string[] {
  // A spreadsheet that holds CSV text in one column saves each row as one quoted cell.
  const isSingleColumn =
    lines.every((line) => line === '' || SINGLE_QUOTED_CELL.test(line)) &&
    lines.some((line) => /[,;]\S/.test(line));
  return lines
    .map((line) => (isSingleColumn ? line.slice(1, -1).replace(/""/g, '"') : line))
    .map((line) => line.replace(CODE_FENCE, ''))
    .map((line) => line.replace(FULL_WIDTH_CHARACTER, (character) => character.normalize('NFKC')));
}

function parseRows(text: string): SourceRow[] {
  const lines = normalizeLines(splitLines(text));
  const header = findHeader(lines);
  const rows = applySections(header ? parseTableRows(lines, header) : parseListRows(lines));
  if (rows.length > MAX_PLAYERS) {
    throw new Unreadable(`That lists ${rows.length} players. The limit is ${MAX_PLAYERS}.`);
  }
  return rows;
}

/** Two players may share a name, as long as their numbers tell them apart. */
const mayBeOnePlayer = (a: RosterEntry, b: RosterEntry) =>
  a.number === b.number || a.number === null || b.number === null;

function readRows(rows: readonly SourceRow[]): Roster {
  const read: { row: number; key: string; entry: RosterEntry }[] = [];
  const skipped: SkippedRow[] = [];
  for (const source of rows) {
    const { row, text } = source;
    try {
      const entry = source.read();
      const key = nameKey(entry.name);
      const twin = read.find((other) => other.key === key && mayBeOnePlayer(other.entry, entry));
      if (twin) throw new Unreadable(`That player is already in row ${twin.row}.`);
      read.push({ row, key, entry });
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      skipped.push({ row, text, reason: error.message });
    }
  }
  const entries = read.map(({ entry }) => entry);
  return { entries, skipped, refusal: entries.length > 0 ? null : 'No players were found.' };
}

/** Reads a table with a header row, or a list with one player on each line. */
export function readRoster(text: string): Roster {
  try {
    return readRows(parseRows(text));
  } catch (error) {
    if (error instanceof Unreadable) return refused(error.message);
    throw error;
  }
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

export async function readRosterFile(file: PickedFile): Promise<Roster> {
  if (file.size > MAX_BYTES) return refused(TOO_LARGE);
  const text = decodeUtf8(await file.bytes());
  // Latin letters in UTF-16 are valid UTF-8 too, with a NUL beside each.
  return text === null || text.includes('\0') ? refused(NOT_UTF_8) : readRoster(text);
}
