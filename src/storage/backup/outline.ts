import { pause } from '../progress';
import { checkImportSize, refuseImport } from './format';

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  new TextEncoder().encode('"\\[]{}');

/** In the backup, in its games, in a game. Nothing else in a backup is a list this deep. */
const JOURNAL_DEPTH = 4;
const MOST_DEPTH = 32;
const BYTES_BETWEEN_PAUSES = 4_000_000;

export const CUT_SHORT = 'The file is cut short or damaged.';

export function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuseImport('The file is not UTF-8 text, so it is damaged or is not a backup.');
  }
}

function endOfString(bytes: Uint8Array, start: number): number {
  let at = start + 1;
  while (at < bytes.length && bytes[at] !== QUOTE) at += bytes[at] === BACKSLASH ? 2 : 1;
  return at;
}

export type Span = [start: number, end: number];

/** The next journal at or after `from`, where `depth` brackets are open. */
function nextJournal(bytes: Uint8Array, from: number, depth: number): Span | null {
  let start: number | null = null;
  for (let at = from; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      at = endOfString(bytes, at);
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      depth += 1;
      if (depth > MOST_DEPTH) refuseImport('The file is nested too deeply to be a backup.');
      if (depth === JOURNAL_DEPTH && byte === OPEN_LIST) start = at;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      if (depth === JOURNAL_DEPTH && start !== null) return [start, at + 1];
      depth -= 1;
    }
  }
  if (start !== null) refuseImport(CUT_SHORT);
  return null;
}

/**
 * The backup's JSON with each journal replaced by its span of bytes. Journals are nearly all of a
 * backup, and parsing them one at a time keeps memory low and the progress bar moving.
 */
export async function outlineOf(bytes: Uint8Array): Promise<string> {
  const parts: string[] = [];
  let outlineBytes = 0;
  let from = 0;
  let pausedAt = 0;
  for (;;) {
    const span = nextJournal(bytes, from, from === 0 ? 0 : JOURNAL_DEPTH - 1);
    const between = bytes.subarray(from, span?.[0]);
    outlineBytes += between.length;
    checkImportSize({ outlineBytes, games: parts.length });
    if (!span) return parts.join('') + decode(between);

    parts.push(decode(between) + JSON.stringify(span));
    from = span[1];
    if (from - pausedAt > BYTES_BETWEEN_PAUSES) {
      pausedAt = from;
      await pause();
    }
  }
}
