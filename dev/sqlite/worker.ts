import type { Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { DpcTabular } from 'tinybase/persisters';
import { createStore, type Content } from 'tinybase/store';
import type { Connection } from '../../src/device/database';
import { connect } from './connect';
import { openNewestFile, startNewFile } from './files';
import { startPool } from './pool';

const sqlite = startPool();
let database: Database | undefined;

function connection(): Connection {
  if (!database) throw new Error('The database is not open.');
  return connect(database);
}

function close() {
  database?.close();
  database = undefined;
}

async function save(config: DpcTabular, content: Content) {
  const store = createStore().setContent(content);
  const failures: unknown[] = [];
  const persister = connection().createPersister(store, config, (error) => failures.push(error));
  await persister.save();
  await persister.destroy();
  if (failures.length > 0) throw failures[0];
}

const sqliteWorker = {
  async open() {
    const { pool, capi } = await sqlite;
    database ??= openNewestFile(pool, capi);
  },
  query: (...statement: Parameters<Connection['query']>) => connection().query(...statement),
  save,
  async setAside() {
    close();
    await startNewFile((await sqlite).pool);
  },
  async erase() {
    close();
    await (await sqlite).pool.wipeFiles();
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
