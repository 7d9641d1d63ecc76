import { describe, expect, it } from 'vitest';
import { writeBackup } from '../../storage/backup/write';
import { league, manyGames, player, recorded, shortWin, team } from '../../storage/testing/data';
import { appWith, NOW, openApp, succeed } from '../testing/app';

const mine = () => league(recorded('mine', 'b s'));
const theirs = () => league(shortWin('theirs'), recorded('unfinished', '1B b'));
const gameIds = (app) => [...app.catalog.headers.get().keys()].sort();

describe('a backup', () => {
  it('restores everything, and records when it was made', async () => {
    const app = await appWith(theirs());
    await app.savePlayers([{ ...player('us1', 'our-team', '森 "]}\\'), notes: '[[[[\n{' }]);
    await app.updateSettings({ eraInnings: 7 });
    const restored = await openApp();
    await succeed(restored.importBackup(await app.backupText()));

    expect(app.catalog.settings.get().lastBackupAt).toBe(NOW.toISOString());
    for (const part of ['settings', 'teams', 'players', 'headers']) {
      expect(restored.catalog[part].get()).toEqual(app.catalog[part].get());
    }
    const [ours, copy] = [await app.showGame('theirs'), await restored.showGame('theirs')];
    expect(copy.get().game.journal).toEqual(ours.get().game.journal);
  });

  const reversed = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  it.each([
    ['with a byte order mark and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['indented', (text) => JSON.stringify(JSON.parse(text), null, 2)],
    ['on one line with its keys reversed', (text) => JSON.stringify(JSON.parse(text), reversed)],
  ])('gives the same data when saved %s', async (_, resave) => {
    const [clean, app] = [await openApp(), await openApp()];
    await succeed(clean.importBackup(writeBackup(theirs())));
    await succeed(app.importBackup(resave(writeBackup(theirs()))));
    expect(app.database.rows()).toEqual(clean.database.rows());
  });

  it('can hold more rows than one save of the persister', async () => {
    const players = Array.from({ length: 17_000 }, (_, index) => player(`p${index}`, 't'));
    const app = await openApp();
    await succeed(app.importBackup(writeBackup({ teams: [team('t', 'Big')], players, games: [] })));
    expect(app.catalog.players.get().size).toBe(players.length);
  });

  it('is not written past a limit at which it would not be read', () => {
    const games = Array.from({ length: 10_001 }, (_, index) => ({ id: `${index}`, journal: [] }));
    expect(() => writeBackup(league(...games))).toThrow('too much for one backup');
  });
});

describe('an import', () => {
  it('changes nothing until it is confirmed, and leaves nothing when cancelled', async () => {
    const app = await appWith(mine());
    const rows = app.database.rows();
    const { contents } = await succeed(app.pickBackup(writeBackup(theirs())));
    expect(contents).toEqual({ teams: 2, players: 22, games: 2 });
    expect(gameIds(await openApp(app.database))).toEqual(['mine']);
    await app.cancelImport();
    expect((await app.finishImport()).ok).toBe(false);
    expect(app.database.rows()).toEqual(rows);
  });

  it('takes in nothing from an earlier one that was cut off', async () => {
    const killed = await openApp();
    await succeed(killed.pickBackup(writeBackup(theirs())));
    const app = await openApp(killed.database);
    await succeed(app.importBackup(writeBackup(mine())));
    expect(gameIds(app)).toEqual(['mine']);
  });

  it('is whole or absent, whichever statement is the last that the disk takes', async () => {
    const text = writeBackup(theirs());
    for (let allowed = 0, isDone = false; !isDone; allowed++) {
      const app = await appWith(mine());
      let left = allowed;
      app.database.failWhen(() => left-- <= 0);
      isDone = (await app.importBackup(text)).ok;
      app.database.failWhen(() => false);
      const expected = isDone ? ['theirs', 'unfinished'] : ['mine'];
      expect([gameIds(app), gameIds(await openApp(app.database))]).toEqual([expected, expected]);
    }
  });

  it('says so when the disk is full, and leaves nothing behind', async () => {
    const app = await appWith(mine());
    const rows = app.database.rows();
    app.database.fillDisk();
    await app.importBackup(writeBackup(league(...manyGames(2))));
    expect(app.toasts).toEqual(['Not saved: the device is full. Free some space.']);
    expect(app.database.rows()).toEqual(rows);
  });

  it('refuses an oversized file by its size alone', async () => {
    const { detail } = await (await openApp()).pickBackup(writeBackup(mine()), 500_000_001);
    expect(detail).toBe('The file is too large. A backup can be 500 MB at most.');
  });

  it('can be taken back after a restart, and redone with what was scored since', async () => {
    const first = await appWith(mine());
    await succeed(first.importBackup(writeBackup(theirs())));
    await first.tap('unfinished', 'homeRun');

    const app = await openApp(first.database);
    const screen = await app.showGame('unfinished');
    await succeed(app.swapBack());
    expect([gameIds(app), screen.get().status]).toEqual([['mine'], 'missing']);
    await succeed(app.swapBack());
    expect(screen.get().game.state.score.us).toBe(2);
  });

  it('keeps only the data that the last import replaced', async () => {
    const app = await appWith(mine());
    for (const id of ['one', 'two', 'three']) {
      await succeed(app.importBackup(writeBackup(league(shortWin(id)))));
    }
    await app.importBackup('not a backup');
    expect(JSON.stringify(app.database.rows())).not.toMatch(/\/(mine|one)\//);
    await succeed(app.swapBack());
    expect(gameIds(app)).toEqual(['two']);
  });
});

it('erases the data, every copy of it and the temporary files, and then works on', async () => {
  const app = await appWith(mine());
  app.database.filesSetAside.push(app.database.file());
  await succeed(app.importBackup(await app.backupText()));
  const screen = await app.showGame('mine');

  await succeed(app.erase());
  expect(Buffer.from(app.database.file()).includes('Herons')).toBe(false);
  expect([app.database.filesSetAside, app.temporaryFiles, gameIds(app)]).toEqual([[], [], []]);
  expect(screen.get().status).toBe('missing');
  expect((await app.swapBack()).ok).toBe(false);

  await succeed(app.addDataSet(theirs()));
  expect(gameIds(await openApp(app.database))).toEqual(['theirs', 'unfinished']);
});

it('does not record a backup whose file could not be written', async () => {
  const app = await appWith(mine());
  app.device.createFileWriter = () => ({
    appendBytes: () => Promise.reject(new Error('No space left on device')),
    shareFile: () => Promise.resolve('saved'),
  });
  await app.exportBackup();
  expect(app.toasts).toEqual(['The backup was not made. Try again.']);
  expect(app.catalog.settings.get().lastBackupAt).toBeNull();
});

it('does not record a backup whose share sheet may have been cancelled', async () => {
  const app = await appWith(mine());
  app.device.createFileWriter = () => ({
    appendBytes: () => Promise.resolve(),
    shareFile: () => Promise.resolve('unknown'),
  });
  expect(await succeed(app.exportBackup())).toMatchObject({ isRecorded: false });
  expect(app.catalog.settings.get().lastBackupAt).toBeNull();
});
