import { Directory, File, Paths } from 'expo-file-system';

const OUR_FOLDER = 'handed-over';
/** Where expo-print writes a PDF before it is moved. */
const PRINT_FOLDER = 'Print';

/** A place in the cache. Android's share sheet can hand over files only from the app's folders. */
export function temporaryFile(name: string): File {
  const folder = new Directory(Paths.cache, OUR_FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export function eraseTemporaryFiles(): Promise<void> {
  return new Promise((resolve) => {
    for (const name of [OUR_FOLDER, PRINT_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
    resolve();
  });
}
