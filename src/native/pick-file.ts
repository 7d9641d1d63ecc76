import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile, RangeReader } from '../device/device';
import { temporaryFile } from './temporary-files';

/** Android gives a content URI, which ends in `primary:roster.csv` or in a bare id, `msf:27`. */
const nameOf = (file: File) => (file.extension ? file.name.replace(/^.*:/, '') : 'the chosen file');

/** A content provider may stream through a pipe, which cannot seek, so Android reads a copy. */
async function getSeekableFile(file: File): Promise<File> {
  if (Platform.OS !== 'android') return file;
  const copy = temporaryFile('picked-file');
  await file.copy(copy, { overwrite: true });
  return copy;
}

function createRangeReader(file: File): RangeReader {
  let seekableFile: Promise<File> | undefined;
  return {
    async readRange(start, end) {
      seekableFile ??= getSeekableFile(file);
      const handle = (await seekableFile).open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return await handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}

export async function pickFile(): Promise<(PickedFile & RangeReader) | null> {
  // Any type: providers label CSV and JSON in many ways, and a filter would grey out the right file.
  const picked = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (picked.canceled) return null;

  const file = picked.result;
  // iOS gives a copy that nothing would erase. Android gives the user's own file, which must stay.
  if (Platform.OS === 'ios') await file.move(temporaryFile(file.name), { overwrite: true });
  // A content provider reports an unknown size as 0, which would pass every size limit.
  const size = file.size || (await getSeekableFile(file)).size;
  return {
    name: nameOf(file),
    size,
    bytes: () => file.bytes(),
    ...createRangeReader(file),
  };
}
