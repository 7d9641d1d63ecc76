import initSqlite, { type Database as Sqlite } from '@sqlite.org/sqlite-wasm';
import { connect } from '../../../dev/sqlite/connect';
import type { Database } from '../../device/database';

const { oo1, capi, wasm, config } = await initSqlite();
// It also logs each error that it throws, and these tests provoke thousands.
config.warn = () => undefined;

function fromBytes(bytes: Uint8Array): Sqlite {
  const sqlite = new oo1.DB(':memory:');
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const copy = wasm.allocFromTypedArray(bytes);
  sqlite.checkRc(capi.sqlite3_deserialize(sqlite, 'main', copy, bytes.length, bytes.length, flags));
  return sqlite;
}

/** Real SQLite in memory, which a test can make fail, fill up, or look into. */
export function createTestDatabase(bytes?: Uint8Array) {
  let sqlite = bytes ? fromBytes(bytes) : new oo1.DB(':memory:');
  let shouldFail: (sql: string) => boolean = () => false;
  const setAside: Uint8Array[] = [];
  const file = () => capi.sqlite3_js_db_export(sqlite);
  const sql = (text: string, ...params: string[]) =>
    sqlite.selectObjects(text, params.length > 0 ? params : undefined);

  function selectObjects(text: string, params: string[] = []) {
    if (shouldFail(text) && text !== 'ROLLBACK') throw new Error('disk I/O error');
    return sql(text, ...params);
  }

  function startNewFile() {
    sqlite.close();
    sqlite = new oo1.DB(':memory:');
    return Promise.resolve();
  }

  const database: Database = {
    open: () => Promise.resolve(connect({ selectObjects } as Sqlite)),
    setAside() {
      setAside.push(file());
      return startNewFile();
    },
    erase() {
      setAside.length = 0;
      return startNewFile();
    },
  };

  return {
    ...database,
    file,
    sql,
    filesSetAside: setAside,
    rows: () => sql('SELECT key, json FROM records ORDER BY key'),
    /** Asked before each of the app's statements. */
    failWhen(rule: (sql: string) => boolean) {
      shouldFail = rule;
    },
    /** The file cannot grow, so SQLite itself reports a full disk. */
    fillDisk: () => sql('PRAGMA max_page_count = 1'),
    freeDisk: () => sql('PRAGMA max_page_count = 1000000'),
  };
}

export type TestDatabase = ReturnType<typeof createTestDatabase>;
