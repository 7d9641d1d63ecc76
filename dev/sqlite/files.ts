import type { Database, SAHPoolUtil, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

// The pool cannot rename a file. Files are numbered instead: the highest is the one in use, and
// the others have been set aside.
const fileName = (generation: number) => `/scorebook-${generation}.db`;
const generationOf = (name: string) => Number(/^\/scorebook-(\d+)\.db/.exec(name)?.[1] ?? 0);
const newestGeneration = (pool: SAHPoolUtil) =>
  Math.max(1, ...pool.getFileNames().map(generationOf));

/** A database, its log, and what VACUUM needs. */
const FILES_PER_DATABASE = 4;

// The pool has no shared memory, so WAL needs the exclusive lock. Without WAL, a browser killed
// during a large write corrupts the file.
const DURABLE = 'PRAGMA locking_mode=EXCLUSIVE; PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL';

export function openNewestFile(pool: SAHPoolUtil, capi: Sqlite3Static['capi']): Database {
  const database = new pool.OpfsSAHPoolDb(fileName(newestGeneration(pool)));
  // By default `close` deletes the write-ahead log, even a corrupt one that is to be set aside.
  capi.sqlite3_db_config(database, capi.SQLITE_DBCONFIG_NO_CKPT_ON_CLOSE, 1, 0);
  try {
    return database.exec(DURABLE);
  } catch (error) {
    database.close();
    throw error;
  }
}

export async function startNewFile(pool: SAHPoolUtil) {
  await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
  new pool.OpfsSAHPoolDb(fileName(newestGeneration(pool) + 1)).close();
}
