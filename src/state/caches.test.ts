import { describe, expect, it } from 'vitest';
import { testSetup } from '../baseball/scoring/testing/play';
import { findSummaries, findTotals } from '../storage/game-queries';
import { league, recorded, shortWin } from '../storage/testing/data';
import { appWith, openApp, succeed } from './testing/app';

const season = () =>
  league(
    shortWin('april-1', '2027-04-01'),
    shortWin('april-20', '2027-04-20'),
    shortWin('may', '2027-05-02'),
    recorded('live', '1B SB', { date: '2027-05-09' }),
  );

async function steals(app, filter = {}) {
  const { players } = await findTotals(app.storage, { teamId: 'our-team', ...filter });
  return players.get('us1')?.batting.steals ?? 0;
}

const APRIL = { range: { from: '2027-04-01', to: '2027-04-30' } };

describe('totals', () => {
  it.each([
    ['every game, the live one too', {}, 4],
    ['a whole month', APRIL, 2],
    ['parts of months', { range: { from: '2027-04-20', to: '2027-05-02' } }, 2],
    ['all but a finished game', { exceptGameId: 'april-1' }, 3],
    ['all but the live game', { exceptGameId: 'live' }, 3],
  ])('count %s', async (_, filter, expected) => {
    expect(await steals(await appWith(season()), filter)).toBe(expected);
  });

  it('count what a team has allowed', async () => {
    const { against } = await findTotals((await appWith(season())).storage, {
      teamId: 'their-team',
    });
    expect(against.batting).toMatchObject({ steals: 4, homeRuns: 3 });
  });

  it('need no summary or log for a whole month', async () => {
    const app = await appWith(season());
    app.database.sql("DELETE FROM records WHERE key LIKE '%/summary/%' OR key LIKE '%/log/%'");
    expect(await steals(app, APRIL)).toBe(2);
  });

  it('follow a game that moves to another month, comes back, and is deleted', async () => {
    const app = await appWith(season());
    const setup = testSetup({ date: '2027-06-01', rules: { innings: 1 } });
    await succeed(app.applyGesture('april-1', { type: 'editSetup', setup }));
    expect([await steals(app, APRIL), await steals(app)]).toEqual([1, 4]);
    await app.undo('april-1');
    expect([await steals(app, APRIL), await steals(app)]).toEqual([2, 4]);
    await app.deleteGame('april-20');
    expect([await steals(app, APRIL), await steals(app)]).toEqual([1, 3]);
  });
});

describe('summaries', () => {
  const idsOf = async (app, filter) =>
    (await findSummaries(app.storage, filter)).map(({ header }) => header.id);

  it('come oldest first, without scheduled games or those that a player sat out', async () => {
    const app = await appWith(season());
    await app.createGame(testSetup(), 'scheduled');
    expect(await idsOf(app, { playerId: 'us1' })).toEqual(['april-1', 'april-20', 'may', 'live']);
    expect(await idsOf(app, { playerId: 'usBench' })).toEqual([]);
  });

  it('find an old game that was resumed lately', async () => {
    const app = await appWith(season());
    await succeed(app.applyGesture('live', { type: 'suspend' }));
    await succeed(app.applyGesture('live', { type: 'resume', date: '2027-07-01' }));
    expect(await idsOf(app, { playedSince: '2027-06-25' })).toEqual(['live']);
  });
});

describe('the caches', () => {
  it.each([
    ['another release wrote them', "UPDATE records SET json = '0' WHERE key LIKE '%/cache/%'"],
    ['they are gone', "DELETE FROM records WHERE key LIKE '%/cache/%'"],
    ['a header is damaged', "UPDATE records SET json = '{' WHERE key LIKE '%/header/may/'"],
  ])('are rebuilt at start-up when %s', async (_, damage) => {
    const { database } = await appWith(season());
    const parsed = () => database.rows().map(({ key, json }) => [key, JSON.parse(json)]);
    const before = parsed();
    database.sql(damage);
    expect((await openApp(database)).catalog.headers.get().size).toBe(4);
    expect(parsed()).toEqual(before);
  });

  it('give way to the logs where a summary or a total is damaged', async () => {
    const app = await appWith(season());
    app.database.sql("UPDATE records SET json = '[1' WHERE key GLOB 'a/cache/[st]*'");
    expect(await steals(app)).toBe(4);
  });
});

describe('the recorded scoring level', () => {
  const slugfests = () => league(...['a', 'b', 'c'].map((id) => recorded(id, 'HR*12 K*54')));

  it('waits for the game to be closed, so no tap rescales the tables', async () => {
    const app = await appWith(slugfests());
    expect(app.tables.recorded.get()).toBe(6);
    const screen = await app.showGame('a');
    await app.undo('a');
    expect(app.tables.recorded.get()).toBe(6);
    screen.close();
    await app.queue(() => undefined);
    expect(app.tables.recorded.get()).toBeNull();
  });

  it('counts sample games only while there is no real one', async () => {
    const sample = slugfests();
    const teams = sample.teams.map((team) => ({ ...team, isSample: true }));
    const app = await appWith({ ...sample, teams });
    expect(app.tables.recorded.get()).toBe(6);

    const real = JSON.stringify(league(shortWin('real'))).replace(
      /"(us\w|them\w|\w+-team)/g,
      '"x$1',
    );
    await succeed(app.addDataSet(JSON.parse(real)));
    expect(app.tables.recorded.get()).toBeNull();
  });
});

it('starts up with the same few reads, however many games are stored', async () => {
  async function listStartupStatements(data) {
    const { database } = await appWith(data);
    const statements: string[] = [];
    database.failWhen((sql) => {
      statements.push(sql);
      return false;
    });
    await openApp(database);
    return statements;
  }
  const expectedStatements = await listStartupStatements(league());
  expect(await listStartupStatements(season())).toEqual(expectedStatements);
});
