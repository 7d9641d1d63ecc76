import type { Connection } from '../device/database';

type Migration = (connection: Connection) => Promise<unknown>;

/** Migration n takes a database from version n to n + 1. Append; never change a released one. */
export const MIGRATIONS: Migration[] = [
  (connection) =>
    connection.query('CREATE TABLE records (key TEXT PRIMARY KEY, json TEXT NOT NULL)'),
];

export class NewerDatabase extends Error {}

async function storedVersion(connection: Connection): Promise<number> {
  const [pragma] = await connection.query('PRAGMA user_version');
  const version = Number(pragma?.user_version);
  if (version > 0) return version;
  const tables = await connection.query('SELECT name FROM sqlite_master LIMIT 1');
  if (tables.length > 0) throw new Error('The database was not made by this app.');
  return 0;
}

/** Brings a database up to date in one transaction. Writes nothing to one it does not know. */
export async function migrate(connection: Connection, migrations = MIGRATIONS): Promise<void> {
  const version = await storedVersion(connection);
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new NewerDatabase(
      `The database is in format ${version}. This release reads up to format ${migrations.length}.`,
    );
  }
  await connection.query('BEGIN');
  try {
    for (const migration of migrations.slice(version)) await migration(connection);
    await connection.query(`PRAGMA user_version = ${migrations.length}`);
    await connection.query('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do it again.
    await connection.query('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
