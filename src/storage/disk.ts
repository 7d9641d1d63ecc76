import { createStore } from 'tinybase/store';
import type { DpcTabularCondition } from 'tinybase/persisters';
import type { Connection } from '../device/database';

export type Row = [key: string, json: string];

/** One atomic write. Every row under a dropped prefix goes, except those that are put. */
export interface Change {
  put?: Row[];
  drop?: string[];
}

export const combine = (changes: Change[]): Change => ({
  put: changes.flatMap((change) => change.put ?? []),
  drop: changes.flatMap((change) => change.drop ?? []),
});

/** The one SQL table, as keys and JSON. Every method rejects when SQLite fails. */
export interface Disk {
  /** The rows under a prefix, in key order. */
  list(prefix: string): Promise<Row[]>;
  listKeys(prefix: string): Promise<string[]>;
  /** The JSON of each key, in the order asked. */
  get(keys: string[]): Promise<(string | undefined)[]>;
  /** Whether any row under the prefix holds the text. */
  contains(prefix: string, text: string): Promise<boolean>;
  commit(change: Change): Promise<void>;
}

const SAFE_PREFIX = /^([A-Za-z0-9-]+\/)+$/;

/** A tilde sorts after every character that a key may hold. */
const under = (prefix: string) => `key >= ${prefix} AND key < ${prefix} || '~'`;

/** A save deletes the rows in its scope that it does not write. The scope is raw SQL. */
function scopeOf(prefixes: string[]): DpcTabularCondition {
  if (prefixes.length === 0) return '$tableName.key IN ()';
  const unsafe = prefixes.find((prefix) => !SAFE_PREFIX.test(prefix));
  if (unsafe !== undefined) throw new Error(`"${unsafe}" is not a storage key.`);
  const values = prefixes.map((prefix) => `('${prefix}')`).join();
  return `$tableName.key IN (SELECT key FROM (VALUES ${values}) CROSS JOIN $tableName ON ${under('column1')})`;
}

/** A persister resolves even when SQL fails, and tells only `onIgnoredError`. */
async function save(connection: Connection, { put = [], drop = [] }: Change): Promise<void> {
  const store = createStore();
  for (const [key, json] of put) store.setCell('records', key, 'json', json);
  const records = { tableName: 'records', rowIdColumnName: 'key', condition: scopeOf(drop) };
  const errors: unknown[] = [];
  const persister = connection.createPersister(
    store,
    { mode: 'tabular', tables: { save: { records } } },
    (error) => errors.push(error),
  );
  await persister.save();
  await persister.destroy();
  if (errors.length > 0) throw errors[0];
}

export function createDisk(connection: Connection): Disk {
  const select = (columns: string, condition: string, ...params: string[]) =>
    connection.query(`SELECT ${columns} FROM records WHERE ${condition}`, params);
  const toRow = ({ key, json }: Record<string, unknown>): Row => [String(key), String(json)];

  return {
    async list(prefix) {
      // One JSON value crosses the driver much faster than thousands of result rows.
      const rowsAsJson =
        'json_group_array(json_array(key, CAST(json AS TEXT)) ORDER BY key) AS rows';
      const [result] = await select(rowsAsJson, under('?'), prefix, prefix);
      const rows = JSON.parse(String(result?.rows)) as [string, string | null][];
      return rows.map(([key, json]) => toRow({ key, json }));
    },
    async listKeys(prefix) {
      return (await select('key', under('?'), prefix, prefix)).map(({ key }) => String(key));
    },
    async get(keys) {
      const isWanted = 'key IN (SELECT value FROM json_each(?))';
      const found = new Map((await select('key, json', isWanted, JSON.stringify(keys))).map(toRow));
      return keys.map((key) => found.get(key));
    },
    async contains(prefix, text) {
      const holdsText = `${under('?')} AND instr(json, ?) LIMIT 1`;
      return (await select('key', holdsText, prefix, prefix, text)).length > 0;
    },
    commit: (change) => save(connection, change),
  };
}

/** The part of a disk under `root`, as a disk of its own. */
export function within(disk: Disk, root: string): Disk {
  const outer = (key: string) => root + key;
  const inner = (key: string) => key.slice(root.length);
  return {
    list: async (prefix) =>
      (await disk.list(outer(prefix))).map(([key, json]) => [inner(key), json]),
    listKeys: async (prefix) => (await disk.listKeys(outer(prefix))).map(inner),
    get: (keys) => disk.get(keys.map(outer)),
    contains: (prefix, text) => disk.contains(outer(prefix), text),
    commit: ({ put = [], drop = [] }) =>
      disk.commit({ put: put.map(([key, json]) => [outer(key), json]), drop: drop.map(outer) }),
  };
}
