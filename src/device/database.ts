import type { Store } from 'tinybase';
import type { DpcTabular } from 'tinybase/persisters';

/** An open SQLite database. */
export interface Connection {
  createPersister(
    store: Store,
    config: DpcTabular,
    onIgnoredError: (error: unknown) => void,
  ): { save(): Promise<unknown>; destroy(): Promise<unknown> };
  /** Runs one statement, a read or a migration. Rejects with SQLite's own message. */
  query(sql: string, params?: (string | number)[]): Promise<Record<string, unknown>[]>;
}

/** The app's one SQLite file. */
export interface Database {
  /** May be called again, whether or not it has failed before. */
  open(): Promise<Connection>;
  /** Closes the file and keeps it under another name, so that the next `open` starts empty. */
  setAside(): Promise<void>;
  /** Closes and deletes the file, its write-ahead log, and every file that `setAside` has kept. */
  erase(): Promise<void>;
}
