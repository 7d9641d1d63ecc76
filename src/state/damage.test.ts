import { expect, it } from 'vitest';
import { league, recorded, shortWin } from '../storage/testing/data';
import { createTestDatabase } from '../storage/testing/database';
import { appWith, openApp, succeed } from './testing/app';

const twoGames = () => league(shortWin('sound'), recorded('hurt', 'f*80'));
const SECOND_PAGE = "WHERE key = 'a/log/hurt/0001/'";

async function appAfter(...damage: string[]) {
  const { database } = await appWith(twoGames());
  for (const statement of damage) database.sql(statement);
  return openApp(database);
}

async function expectOnlyHurtIsLost(app) {
  expect((await app.showGame('hurt')).get().status).toBe('damaged');
  expect((await app.showGame('sound')).get().status).toBe('ready');
  expect((await succeed(app.exportBackup())).damagedGames.map(({ id }) => id)).toEqual(['hurt']);

  const restored = await openApp();
  await succeed(restored.importBackup(app.temporaryFiles[0].text));
  expect([...restored.catalog.headers.get().keys()]).toEqual(['sound']);
}

it.each([
  ['is cut short', `UPDATE records SET json = substr(json, 1, 99) ${SECOND_PAGE}`],
  ['is gone', `DELETE FROM records ${SECOND_PAGE}`],
  ['has lost entries', `UPDATE records SET json = '[]' ${SECOND_PAGE}`],
  ['has a wrong value', `UPDATE records SET json = replace(json, 'foul', 'fowl') ${SECOND_PAGE}`],
])('loses no other game, and writes nothing over the log, when a page %s', async (_, damage) => {
  const app = await appAfter(damage);
  const rows = app.database.rows();
  await app.tap('hurt', 'ball');
  expect(app.toasts).toEqual(['This game is damaged.']);
  expect(app.database.rows()).toEqual(rows);
  await expectOnlyHurtIsLost(app);

  await succeed(app.salvageGame('hurt'));
  expect((await succeed(app.tap('hurt', 'ball'))).journal).toHaveLength(33);
});

it('loses no other game when the file itself is corrupt under one', async () => {
  const first = await appWith(league(shortWin('sound')));
  await first.addDataSet({ teams: [], players: [], games: [recorded('hurt', 'f*600')] });
  const file = Buffer.from(first.database.file());
  const [{ page_size: pageSize }] = first.database.sql('PRAGMA page_size');
  const page = Math.floor(file.indexOf('{"id":300,') / pageSize);
  file.fill(0xff, page * pageSize, (page + 1) * pageSize);

  await expectOnlyHurtIsLost(await openApp(createTestDatabase(new Uint8Array(file))));
});

it('still lists a damaged game after the caches are rebuilt', async () => {
  const app = await appAfter(
    `DELETE FROM records ${SECOND_PAGE}`,
    "DELETE FROM records WHERE key LIKE '%/cache/%'",
  );
  await expectOnlyHurtIsLost(app);
});

it('stands in for a damaged team, player or settings, and keeps their games', async () => {
  const app = await appAfter(
    "UPDATE records SET json = '\uFFFD' WHERE key IN ('a/team/their-team/', 'a/player/our-team/us1/')",
    "INSERT INTO records VALUES ('a/settings/', '{\"theme\":7}')",
  );
  const restored = await openApp();
  await succeed(restored.importBackup(await app.backupText()));
  expect(restored.catalog.teams.get().get('their-team').name).toBe('Unreadable team');
  expect(restored.catalog.players.get().get('us1').name).toBe('Unreadable player');
  expect(restored.catalog.settings.get().theme).toBe('system');
  expect(restored.catalog.headers.get().size).toBe(2);
});

it('opens a game at the second try when a read has failed', async () => {
  const app = await appAfter();
  app.database.failWhen(() => true);
  const screen = await app.showGame('sound');
  expect(screen.get().status).toBe('damaged');
  app.database.failWhen(() => false);
  await app.reloadGame('sound');
  expect(screen.get().status).toBe('ready');
});
