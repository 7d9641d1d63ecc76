import type { Database, SqlValue } from '@sqlite.org/sqlite-wasm';
import { createCustomSqlitePersister, type Persists } from 'tinybase/persisters';
import type { Connection } from '../../src/device/database';

// eslint-disable-next-line @typescript-eslint/no-unsafe-enum-assignment -- an ambient const enum
const STORE_ONLY: Persists.StoreOnly = 1;

// Nothing loads automatically, so a persister has no changes to listen for and nothing to release.
const nothing = () => undefined;

/** A `Connection` over SQLite's WebAssembly build, in the browser's worker or in Node. */
export function connect(database: Database): Connection {
  const query = (sql: string, params: SqlValue[] = []) =>
    new Promise<Record<string, SqlValue>[]>((resolve) =>
      resolve(database.selectObjects(sql, params.length > 0 ? params : undefined)),
    );

  return {
    query,
    createPersister: (store, config, onIgnoredError) =>
      createCustomSqlitePersister(
        store,
        config,
        query,
        nothing,
        nothing,
        undefined,
        onIgnoredError,
        nothing,
        STORE_ONLY,
        database,
      ),
  };
}
