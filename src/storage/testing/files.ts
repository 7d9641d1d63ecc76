import type { FileWriter, PickedFile, RangeReader } from '../../device/device';

/** An in-memory stand-in for the file picker's result. */
export function createPickedFile(content: string | Uint8Array): PickedFile & RangeReader {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name: 'backup.json',
    size: bytes.length,
    bytes: () => Promise.resolve(bytes),
    readRange: (start, end) => Promise.resolve(bytes.subarray(start, end)),
  };
}

/** An in-memory `FileWriter` that calls `onShare` with the finished file's text. */
export function createMemoryWriter(onShare: (text: string) => void): FileWriter {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  return {
    appendBytes(bytes) {
      chunks.push(bytes);
      return Promise.resolve();
    },
    async shareFile() {
      onShare(await new Blob(chunks).text());
      return 'saved';
    },
  };
}
