import type { RangeReader } from '../../device/device';
import { CHUNK_BYTES } from './buffered-reader';
import { checkImportSize, refuseImport, TRUNCATED } from './format';

const [QUOTE, BACKSLASH, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] =
  new TextEncoder().encode('"\\[]{}');

/** The depth of `games[n].journal`. No other array in a backup starts at this depth. */
const JOURNAL_DEPTH = 4;
const MAX_DEPTH = 32;

/** Byte offsets in the file. `end` is exclusive. */
export type Span = [start: number, end: number];

/** What the scan carries from one chunk to the next. */
interface ScanState {
  depth: number;
  isInString: boolean;
  isEscaped: boolean;
  /** Null outside a journal. */
  journalStart: number | null;
}

/** Returns the journals that end in `chunk`, whose first byte is at `offset` in the file. */
function scanChunk(chunk: Uint8Array, offset: number, state: ScanState) {
  let { depth, isInString, isEscaped, journalStart } = state;
  const spans: Span[] = [];
  const { length } = chunk;
  for (let index = 0; index < length; index++) {
    const byte = chunk[index];
    if (isInString) {
      if (isEscaped) isEscaped = false;
      else if (byte === BACKSLASH) isEscaped = true;
      else if (byte === QUOTE) isInString = false;
    } else if (byte === QUOTE) {
      isInString = true;
    } else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT) {
      depth += 1;
      if (depth > MAX_DEPTH) refuseImport('The file is nested too deeply to be a backup.');
      if (depth === JOURNAL_DEPTH && byte === OPEN_ARRAY) journalStart = offset + index;
    } else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) {
      if (depth === JOURNAL_DEPTH && journalStart !== null) {
        spans.push([journalStart, offset + index + 1]);
        journalStart = null;
      }
      depth -= 1;
    }
  }
  return { spans, state: { depth, isInString, isEscaped, journalStart } };
}

/** Locates every game's journal without parsing it, and enforces the size limits as it goes. */
export async function findJournalSpans(reader: RangeReader, chunkBytes = CHUNK_BYTES) {
  let state: ScanState = { depth: 0, isInString: false, isEscaped: false, journalStart: null };
  const spans: Span[] = [];
  let byteCount = 0;
  let totalJournalBytes = 0;

  let chunk = await reader.readRange(0, chunkBytes);
  while (chunk.length > 0) {
    const result = scanChunk(chunk, byteCount, state);
    state = result.state;
    byteCount += chunk.length;
    for (const [start, end] of result.spans) {
      spans.push([start, end]);
      totalJournalBytes += end - start;
      checkImportSize({ journalBytes: end - start, gameCount: spans.length });
    }
    const openJournalBytes = byteCount - (state.journalStart ?? byteCount);
    const outlineBytes = byteCount - totalJournalBytes - openJournalBytes;
    checkImportSize({ fileBytes: byteCount, outlineBytes, journalBytes: openJournalBytes });
    chunk = await reader.readRange(byteCount, byteCount + chunkBytes);
  }

  if (state.journalStart !== null) refuseImport(TRUNCATED);
  return { spans, byteCount };
}
