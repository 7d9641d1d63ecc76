import { describe, expect, it } from 'vitest';
import { migrate, MIGRATIONS, NewerDatabase } from './migrations';
import { openStorage } from './storage';
import { createTestDatabase } from './testing/database';

const versionOf = (database) => database.sql('PRAGMA user_version')[0].user_version;
const addRow = (connection) => connection.query("INSERT INTO records VALUES ('new/', '1')");

describe('migrations', () => {
  it('runs only those that the database lacks', async () => {
    const database = createTestDatabase();
    await migrate(await database.open());
    await migrate(await database.open(), [...MIGRATIONS, addRow]);
    await migrate(await database.open(), [...MIGRATIONS, addRow]);
    expect(versionOf(database)).toBe(MIGRATIONS.length + 1);
    expect(database.rows()).toHaveLength(1);
  });

  it('leaves the database as it was when one fails', async () => {
    const database = createTestDatabase();
    await migrate(await database.open());
    const twice = migrate(await database.open(), [...MIGRATIONS, addRow, addRow]);
    await expect(twice).rejects.toThrow('UNIQUE');
    expect(versionOf(database)).toBe(MIGRATIONS.length);
    expect(database.rows()).toEqual([]);
  });
});

describe('a database that must not be touched', () => {
  async function ours(...statements: string[]) {
    const database = createTestDatabase();
    await openStorage(database);
    for (const statement of statements) database.sql(statement);
    return database;
  }

  it.each([
    ['from a newer release', () => ours('PRAGMA user_version = 99'), NewerDatabase],
    ['of another app', () => ours('PRAGMA user_version = 0'), 'not made by this app'],
    ['without its table', () => ours('DROP TABLE records'), 'no such table'],
    ['with a damaged shelf', () => ours("INSERT INTO records VALUES ('shelf/', '{')"), 'damaged'],
    [
      'that is not SQLite',
      () => createTestDatabase(new Uint8Array(8192).fill(7)),
      'not a database',
    ],
  ])('is refused without one write: one %s', async (_, make, error) => {
    const database = await make();
    const statements: string[] = [];
    database.failWhen((sql) => statements.push(sql) < 0);
    await expect(openStorage(database)).rejects.toThrow(error);
    expect(statements.filter((sql) => !/^SELECT|^PRAGMA user_version$/.test(sql))).toEqual([]);
  });
});
