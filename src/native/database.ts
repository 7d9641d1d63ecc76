import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import type { Connection, Database } from '../device/database';

// A commit is on the disk before it returns. On iOS only fullfsync flushes the drive's own cache.
const DURABLE = 'PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL; PRAGMA fullfsync=ON';

const connect = (sqlite: SQLiteDatabase): Connection => ({
  query: (sql, params = []) => sqlite.getAllAsync(sql, params),
  createPersister: (store, config, onIgnoredError) =>
    createExpoSqlitePersister(store, sqlite, config, undefined, onIgnoredError),
});

export function createDatabase(): Database {
  const allFolders = new Directory(Paths.document, 'databases');
  // A file has a folder to itself, so one move sets it aside together with its write-ahead log.
  const currentFolder = () => new Directory(allFolders, 'current');
  let sqlite: SQLiteDatabase | undefined;

  async function close() {
    await sqlite?.closeAsync();
    sqlite = undefined;
  }

  return {
    async open() {
      currentFolder().create({ intermediates: true, idempotent: true });
      sqlite ??= await openDatabaseAsync('scorebook.db', {}, currentFolder().uri);
      await sqlite.execAsync(DURABLE);
      return connect(sqlite);
    },
    async setAside() {
      // Not `rename`, which on Android 7 leaves a folder's files behind.
      await currentFolder().move(new Directory(allFolders, `set-aside-${randomUUID()}`));
      // After the move: closing an unmoved database deletes its write-ahead log, even a corrupt one.
      await close();
    },
    async erase() {
      await close();
      if (allFolders.exists) allFolders.delete();
    },
  };
}
