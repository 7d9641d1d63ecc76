import { expect, it } from 'vitest';
import { createDisk, type Row } from './disk';
import { migrate } from './migrations';
import { createTestDatabase } from './testing/database';

async function diskWith(keys: string[]) {
  const connection = await createTestDatabase().open();
  await migrate(connection);
  const disk = createDisk(connection);
  await disk.commit({ put: keys.map((key): Row => [key, '1']) });
  return disk;
}

it('drops a prefix but not its neighbours, and keeps what the same commit puts', async () => {
  const disk = await diskWith(['log/a/0/', 'log/a/1/', 'log/a-b/0/', 'log/ab/0/', 'log/A/0/']);
  await disk.commit({ drop: ['log/a/'], put: [['log/a/0/', '2']] });
  expect(await disk.list('log/')).toEqual([
    ['log/A/0/', '1'],
    ['log/a-b/0/', '1'],
    ['log/a/0/', '2'],
    ['log/ab/0/', '1'],
  ]);
});

it('deletes nothing when a commit is empty', async () => {
  const disk = await diskWith(['a/']);
  await disk.commit({});
  expect(await disk.get(['b/', 'a/'])).toEqual([undefined, '1']);
});

it('drops more prefixes than SQLite allows terms in an expression', async () => {
  const keys = Array.from({ length: 1500 }, (_, index) => `log/${index}/`);
  const disk = await diskWith(keys);
  await disk.commit({ drop: keys.slice(1) });
  expect(await disk.listKeys('log/')).toEqual(['log/0/']);
});

it.each(['', "a/') OR 1 --/", 'a'])('keeps the prefix %j out of SQL', async (prefix) => {
  const disk = await diskWith(['a/']);
  await expect(disk.commit({ drop: [prefix] })).rejects.toThrow('not a storage key');
  expect(await disk.listKeys('a/')).toEqual(['a/']);
});
