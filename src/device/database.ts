import type { Store } from 'tinybase';
import type { DpcTabular, Persister } from 'tinybase/persisters';

/** An open SQLite database. */
export interface Connection {
  createPersister(
    store: Store,
    config: DpcTabular,
    onIgnoredError: (error: unknown) => void,
  ): Pick<Persister, 'load' | 'save' | 'destroy'>;
  /** For what a persister cannot say: pragmas, VACUUM. Resolves to the statement's rows. */
  query(sql: string, params?: (string | number)[]): Promise<Record<string, unknown>[]>;
}

/** The app's one SQLite file. */
export interface Database {
  open(): Promise<Connection>;
  /** Closes the file and keeps it under another name, so that the next `open` starts empty. */
  setAside(): Promise<void>;
  /** Deletes every file that `setAside` has kept. */
  eraseSetAside(): Promise<void>;
}
