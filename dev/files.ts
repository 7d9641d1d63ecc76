import type { FileWriter, PickedFile, RangeReader, TextFile } from '../src/device/device';
import { FILE_TYPES } from '../src/device/file-types';

function downloadParts({ name, type }: Omit<TextFile, 'text'>, parts: BlobPart[]): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: FILE_TYPES[type].mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

export const download = (file: TextFile) => downloadParts(file, [file.text]);

export function createFileWriter(file: Omit<TextFile, 'text'>): FileWriter {
  // The browser stores a Blob outside the page's heap, as a device stores a temporary file.
  const chunks: Blob[] = [];
  return {
    appendBytes(bytes) {
      chunks.push(new Blob([bytes]));
      return Promise.resolve();
    },
    shareFile: () => downloadParts(file, chunks).then(() => 'saved'),
  };
}

const toPickedFile = (file: File): PickedFile & RangeReader => ({
  name: file.name,
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
  readRange: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
});

export function pickFile(): Promise<(PickedFile & RangeReader) | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be collected while its dialog is open, and then never answers.
  document.body.append(input);

  return new Promise((resolve) => {
    const answer = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toPickedFile(file) : null);
    };
    input.addEventListener('change', answer);
    input.addEventListener('cancel', answer);
    input.click();
  });
}
