import initSqlite from '@sqlite.org/sqlite-wasm';

const FOLDER = 'scorebook';
const RETRY_MS = 25;

/** A file that another worker has open refuses a second writer. */
async function untilReleased(file: FileSystemFileHandle): Promise<void> {
  try {
    (await file.createSyncAccessHandle()).close();
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'NoModificationAllowedError'))
      throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    await untilReleased(file);
  }
}

async function untilAllReleased(folder: FileSystemDirectoryHandle): Promise<void> {
  const waits = [];
  for await (const entry of folder.values()) {
    waits.push(entry.kind === 'file' ? untilReleased(entry) : untilAllReleased(entry));
  }
  await Promise.all(waits);
}

/**
 * A closed page's worker can outlive it for a moment. If the pool then finds a file still held, it
 * tries to delete its whole folder, so it is started only once every file is free.
 */
export async function startPool() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  const [sqlite] = await Promise.all([initSqlite(), untilAllReleased(folder)]);
  return { pool: await sqlite.installOpfsSAHPoolVfs({ directory: FOLDER }), capi: sqlite.capi };
}
