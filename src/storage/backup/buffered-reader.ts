import type { RangeReader } from '../../device/device';

export const CHUNK_BYTES = 1_000_000;

/** Reads `file` at least `CHUNK_BYTES` at a time, so that small sequential reads need no I/O. */
export function createBufferedReader(file: RangeReader): RangeReader {
  let buffer: Uint8Array = new Uint8Array();
  let bufferStart = 0;
  return {
    async readRange(start, end) {
      if (start < bufferStart || end > bufferStart + buffer.length) {
        buffer = await file.readRange(start, Math.max(end, start + CHUNK_BYTES));
        bufferStart = start;
      }
      return buffer.subarray(start - bufferStart, end - bufferStart);
    },
  };
}
