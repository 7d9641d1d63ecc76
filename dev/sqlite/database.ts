import { wrap } from 'comlink';
import type { Connection, Database } from '../../src/device/database';
import type { SqliteWorker } from './worker';

/** Real SQLite in a worker, on a file in the origin's private file system. */
export function createDatabase(): Database {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' }),
  );

  const connection: Connection = {
    query: (sql, params) => worker.query(sql, params),
    // The SQLite persister runs beside SQLite, so a commit's five statements cost one round trip.
    createPersister: (store, config, onIgnoredError) => ({
      save: () => worker.save(config, store.getContent()).catch(onIgnoredError),
      destroy: () => Promise.resolve(),
    }),
  };

  return {
    async open() {
      await worker.open();
      return connection;
    },
    setAside: () => worker.setAside(),
    erase: () => worker.erase(),
  };
}
