import { describe, expect, it, vi } from 'vitest';
import { play, testSetup } from '../../baseball/scoring/testing/play';
import { league, player, recorded } from '../../storage/testing/data';
import { appWith, openApp, succeed } from '../testing/app';

it('creates a game as scheduled or as started', async () => {
  const app = await appWith(league());
  for (const status of ['scheduled', 'live'] as const) {
    const id = await succeed(app.createGame(testSetup(), status));
    expect(app.catalog.header(id)).toMatchObject({ status, inning: 1, half: 'top' });
  }
});

it('keeps the order of taps that are faster than the disk', async () => {
  const app = await appWith(league(recorded('g')));
  const pads = ['ball', 'single', 'steal', 'strike', 'homeRun', 'foul', 'groundOut'] as const;
  const taps = Array.from({ length: 10 }, () => pads).flat();
  await Promise.all(taps.map((pad) => app.tap('g', pad)));
  const screen = await (await openApp(app.database)).showGame('g');
  expect(screen.get().game.events).toEqual(play(taps.join(' ')).events);
});

it('shows a tap only once its commit has ended', async () => {
  const app = await appWith(league(recorded('g')));
  const screen = await app.showGame('g');
  const ballsShown = new Set<number>();
  app.database.failWhen(() => !ballsShown.add(screen.get().game.state.situation.balls));
  await app.tap('g', 'ball');
  expect([...ballsShown]).toEqual([0]);
  expect(screen.get().game.state.situation.balls).toBe(1);
});

it.each(['BEGIN', 'INSERT', 'DELETE', 'END'])('applies nothing when %s fails', async (word) => {
  const app = await appWith(league(recorded('g')));
  const screen = await app.showGame('g');
  const [shown, rows] = [screen.get(), app.database.rows()];
  app.database.failWhen((sql) => sql.startsWith(word));
  await app.tap('g', 'homeRun');
  expect(app.toasts).toEqual(['Not saved. Try again.']);
  expect(screen.get()).toBe(shown);
  expect(app.catalog.header('g').score.us).toBe(0);
  expect(app.database.rows()).toEqual(rows);
});

it('writes one small row for a pitch, however long the game, and wakes no list', async () => {
  const app = await appWith(league(recorded('g', 'f*100')));
  await app.showGame('g');
  const listener = vi.fn();
  app.catalog.headers.subscribe(listener);
  const before = new Set(app.database.rows().map(({ json }) => json));
  const statements: string[] = [];
  app.database.failWhen((sql) => statements.push(sql) < 0);

  await app.tap('g', 'ball');
  const written = app.database.rows().filter(({ json }) => !before.has(json));
  expect(written.map(({ key }) => key)).toEqual(['a/log/g/0003/']);
  expect(statements.map((sql) => /^\w+/.exec(sql)[0]).join()).toBe(
    'BEGIN,SELECT,INSERT,DELETE,END',
  );
  expect(listener).not.toHaveBeenCalled();
});

it('undoes after a restart, back across pages, and never the setup', async () => {
  const app = await openApp((await appWith(league(recorded('g', 'f*40')))).database);
  for (let undone = 0; undone < 41; undone++) await succeed(app.undo('g'));
  await app.undo('g');
  expect(app.toasts).toEqual(['There is nothing to undo.']);
  expect((await app.showGame('g')).get().game.journal).toHaveLength(1);
  expect(app.catalog.header('g').status).toBe('scheduled');
});

it('refuses a substitution by a player who is not stored', async () => {
  const app = await appWith(league(recorded('g')));
  await app.applyGesture('g', { type: 'pinchHit', player: 'late' });
  expect(app.toasts).toEqual(['Not saved: the game names a player who does not exist.']);
});

it('accepts a substitution by a player who was saved during the game', async () => {
  const app = await appWith(league(recorded('g')));
  await succeed(app.savePlayers([player('late', 'our-team')]));
  const game = await succeed(app.applyGesture('g', { type: 'pinchHit', player: 'late' }));
  expect(game.state.batter).toBe('late');
});

it('hands a game from screen to screen, and releases it after the last', async () => {
  const app = await appWith(league(recorded('g')));
  const first = await app.showGame('g');
  const slot = first.get();
  first.close();
  const second = await app.showGame('g');
  expect(second.get()).toBe(slot);
  second.close();
  await app.queue(() => undefined);
  expect(second.get()).toEqual({ status: 'loading' });
});

describe('a prepared gesture', () => {
  const BALL = { type: 'pad', pad: 'ball' } as const;

  async function prepareBall() {
    const app = await appWith(league(recorded('g')));
    const screen = await app.showGame('g');
    const rowsBefore = app.database.rows();
    await app.prepareGesture('g', BALL);
    return { app, rowsBefore, getShownEvents: () => screen.get().game.events };
  }

  it('is neither saved nor shown until it is applied', async () => {
    const { app, rowsBefore, getShownEvents } = await prepareBall();
    expect(app.database.rows()).toEqual(rowsBefore);
    expect(getShownEvents()).toEqual(play('').events);
  });

  it('is saved when it is applied', async () => {
    const { app } = await prepareBall();
    await app.applyGesture('g', BALL);
    const reopened = await (await openApp(app.database)).showGame('g');
    expect(reopened.get().game.events).toEqual(play('b').events);
  });

  it('does not replace another gesture', async () => {
    const { app, getShownEvents } = await prepareBall();
    await app.tap('g', 'strike');
    expect(getShownEvents()).toEqual(play('s').events);
  });

  it('is computed again if the game has changed since', async () => {
    const { app, getShownEvents } = await prepareBall();
    await app.tap('g', 'single');
    await app.applyGesture('g', BALL);
    expect(getShownEvents()).toEqual(play('1B b').events);
  });

  it('shows no toast if it would be refused', async () => {
    const { app } = await prepareBall();
    await app.prepareGesture('g', { type: 'pad', pad: 'steal' });
    expect(app.toasts).toEqual([]);
  });
});
