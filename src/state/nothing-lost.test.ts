import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { headerOf } from '../baseball/game-header';
import { appendEntry, canUndo, loadGame, undoLast, type Game } from '../baseball/scoring/game';
import type { Gesture } from '../baseball/scoring/gestures';
import { logOf } from '../baseball/scoring/log';
import { PITCH_PADS, RESULT_PAD_ROWS, RUNNER_PADS } from '../baseball/scoring/pads';
import { propose } from '../baseball/scoring/propose/propose';
import type { GameState } from '../baseball/scoring/state';
import { summarize } from '../baseball/stats/summary';
import { partOfGame, sumTotals, type TotalsPart } from '../baseball/stats/team-totals';
import { findTotals } from '../storage/game-queries';
import { league, recorded } from '../storage/testing/data';
import { appWith, NOW, openApp, succeed } from './testing/app';

const GAMES = 100;
const BURSTS_A_GAME = 5;
const GESTURES_A_BURST = 20;

const WRITE_FAILED = 'Not saved. Try again.';
const DISK_FULL = 'Not saved: the device is full. Free some space.';
const PADS = [...PITCH_PADS, ...PITCH_PADS, ...RESULT_PAD_ROWS.flat(), ...RUNNER_PADS];

const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed: 6, numRuns: 1 });
const below = (bound: number) => numbers.next().value % bound;

const randomDay = () => `202${below(3)}-0${1 + below(9)}-10`;

type Action = 'undo' | ((state: GameState) => Gesture);

/** The dice are thrown now, so that the app and the model each make the same gesture of them. */
function randomAction(): Action {
  const [kind, place, date] = [below(100), below(1000), randomDay()];
  const tap = { type: 'pad', pad: PADS[below(PADS.length)] } as const;
  if (kind < 15) return 'undo';
  return (state) => {
    const plays = logOf(state).slice(1);
    const event = plays[place % plays.length]?.event.id;
    if (kind < 20 && event) return { type: 'remove', events: [event] };
    if (kind < 25 && event) return { type: 'insert', before: event, gesture: tap };
    if (kind < 27) return { type: 'editSetup', setup: { ...state.setup, date } };
    if (state.status === 'scheduled') return { type: 'start' };
    if (state.status === 'suspended') return { type: 'resume' };
    if (state.status === 'final') return kind < 60 ? { type: 'playOn' } : tap;
    if (kind < 29) return { type: 'suspend' };
    return kind < 33 ? { type: 'end', reason: 'called' } : tap;
  };
}

/** The reference: a game in a variable, with no queue, pages or caches. Null is a refusal. */
function modelAfter(game: Game, action: Action): Game | null {
  if (action === 'undo') return canUndo(game) ? undoLast(game) : null;
  const proposal = propose(game, action(game.state));
  const createdAt = NOW.getTime() / 1000;
  return proposal.ok ? appendEntry(game, { ...proposal.entry, createdAt }) : null;
}

/** Fires a burst of gestures without waiting for any, at a disk that is sound, flaky or full. */
async function burst(app, id: string, model: Game): Promise<Game> {
  const disk = ['sound', 'flaky', 'full'][below(3)];
  if (disk === 'flaky') app.database.failWhen(() => below(15) === 0);
  if (disk === 'full') app.database.fillDisk();
  const actions = Array.from({ length: GESTURES_A_BURST }, randomAction);
  const toastsBefore = app.toasts.length;
  const outcomes = await Promise.all(
    actions.map((action) => (action === 'undo' ? app.undo(id) : app.applyGesture(id, action))),
  );
  app.database.failWhen(() => false);
  app.database.freeDisk();

  for (const [index, { ok, message }] of outcomes.entries()) {
    const next = modelAfter(model, actions[index]);
    if (ok) model = next;
    else if (next) expect(message).toBe({ flaky: WRITE_FAILED, full: DISK_FULL }[disk]);
  }
  expect(app.toasts.length - toastsBefore).toBe(outcomes.filter(({ ok }) => !ok).length);
  return model;
}

function expectSame(actual: unknown, expected: unknown) {
  if (!isDeepStrictEqual(actual, expected)) expect(actual).toEqual(expected);
}

const journalOnDisk = ({ database }, id: string) =>
  database
    .sql('SELECT json FROM records WHERE key GLOB ? ORDER BY key', `a/log/${id}/*`)
    .flatMap(({ json }) => JSON.parse(json));

it('keeps screen, disk and model equal through 10,000 gestures on a failing disk', async () => {
  const app = await appWith(league());
  const parts: TotalsPart[] = [];

  for (let number = 0; number < GAMES; number++) {
    const { id, journal } = recorded(`game-${number}`, '', { date: randomDay() });
    await succeed(app.addDataSet({ teams: [], players: [], games: [{ id, journal }] }));
    const screen = await app.showGame(id);
    let model = loadGame(journal);
    for (let done = 0; done < BURSTS_A_GAME; done++) {
      model = await burst(app, id, model);
      expectSame(screen.get().game.journal, model.journal);
      expectSame(journalOnDisk(app, id), model.journal);
      expectSame(app.catalog.header(id), headerOf(id, model));
    }
    await app.applyGesture(id, { type: 'end', reason: 'ended' });
    parts.push(partOfGame(summarize(screen.get().game.state), 'us'));

    const restarted = await openApp(app.database);
    expectSame((await restarted.showGame(id)).get().game.state, screen.get().game.state);
    expectSame(restarted.catalog.headers.get(), app.catalog.headers.get());
    expectSame(await findTotals(restarted.storage, { teamId: 'our-team' }), sumTotals(parts));
    screen.close();
  }

  const count = (message: string) => app.toasts.filter((toast) => toast === message).length;
  expect(count(WRITE_FAILED)).toBeGreaterThan(500);
  expect(count(DISK_FULL)).toBeGreaterThan(100);
  expect(app.toasts.length).toBeLessThan((GAMES * BURSTS_A_GAME * GESTURES_A_BURST) / 2);
});
