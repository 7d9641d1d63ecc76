import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile } from '../device/device';
import { temporaryFile } from './temporary-files';

/** Android gives a content URI, which ends in `primary:roster.csv` or in a bare id, `msf:27`. */
const nameOf = (file: File) => (file.extension ? file.name.replace(/^.*:/, '') : 'the chosen file');

export async function pickFile(): Promise<PickedFile | null> {
  // Any type: providers label CSV and JSON in many ways, and a filter would grey out the right file.
  const picked = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (picked.canceled) return null;

  const file = picked.result;
  // iOS gives a copy that nothing would erase. Android gives the user's own file, which must stay.
  if (Platform.OS === 'ios') await file.move(temporaryFile(file.name), { overwrite: true });
  return { name: nameOf(file), size: file.size, bytes: () => file.bytes() };
}
