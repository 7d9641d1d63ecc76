import type { PickedFile, TextFile } from '../src/device/device';
import { FILE_TYPES } from '../src/device/file-types';

export function download({ name, type, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[type].mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

const picked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
});

export function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be collected while its dialog is open, and then never answers.
  document.body.append(input);

  return new Promise((resolve) => {
    const answer = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? picked(file) : null);
    };
    input.addEventListener('change', answer);
    input.addEventListener('cancel', answer);
    input.click();
  });
}
