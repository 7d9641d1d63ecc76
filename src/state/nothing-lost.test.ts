import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { headerOf } from '../baseball/game-header';
import { appendEntry, canUndo, loadGame, type Game } from '../baseball/scoring/game';
import type { Gesture } from '../baseball/scoring/gestures';
import { logOf } from '../baseball/scoring/log';
import { PITCH_PADS, RESULT_PAD_ROWS, RUNNER_PADS } from '../baseball/scoring/pads';
import { propose } from '../baseball/scoring/propose/propose';
import type { GameState } from '../baseball/scoring/state';
import { summarize } from '../baseball/stats/summary';
import { partOfGame, sumTotals } from '../baseball/stats/team-totals';
import { findTotals } from '../storage/game-queries';
import { league, recorded } from '../storage/testing/data';
import { appWith, NOW, openApp, succeed } from './testing/app';

const DATABASE_COUNT = 10;
const GAMES_PER_DATABASE = 10;
const BURSTS_PER_GAME = 5;
const ACTIONS_PER_BURST = 20;
const ACTION_COUNT = DATABASE_COUNT * GAMES_PER_DATABASE * BURSTS_PER_GAME * ACTIONS_PER_BURST;

const FAILURE_MESSAGES = {
  flaky: 'Not saved. Try again.',
  full: 'Not saved: the device is full. Free some space.',
};
const PADS = [...PITCH_PADS, ...PITCH_PADS, ...RESULT_PAD_ROWS.flat(), ...RUNNER_PADS];

const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed: 6, numRuns: 1 });
const drawInteger = (upperBound: number) => numbers.next().value % upperBound;
const drawDay = () => `202${drawInteger(2)}-0${1 + drawInteger(3)}-10`;

type Action = 'undo' | ((state: GameState) => Gesture);

/** Draws its random values up front, so that the app and the model get the same gesture. */
function drawAction(): Action {
  const [percentile, playIndex, date] = [drawInteger(100), drawInteger(1000), drawDay()];
  const tap = { type: 'pad', pad: PADS[drawInteger(PADS.length)] } as const;
  if (percentile < 15) return 'undo';
  return (state) => {
    const plays = logOf(state).slice(1);
    const event = plays[playIndex % plays.length]?.event.id;
    if (percentile < 20 && event) return { type: 'remove', events: [event] };
    if (percentile < 25 && event) return { type: 'insert', before: event, gesture: tap };
    if (percentile < 27) return { type: 'editSetup', setup: { ...state.setup, date } };
    if (state.status === 'scheduled') return { type: 'start' };
    if (state.status === 'suspended') return { type: 'resume' };
    if (state.status === 'final') return percentile < 60 ? { type: 'playOn' } : tap;
    if (percentile < 29) return { type: 'suspend' };
    return percentile < 33 ? { type: 'end', reason: 'called' } : tap;
  };
}

/** The reference model is a stack of games: a gesture pushes and an undo pops. Null is a refusal. */
function applyToModel(model: Game[], action: Action): Game[] | null {
  const game = model.at(-1);
  if (action === 'undo') return canUndo(game) ? model.slice(0, -1) : null;
  const proposal = propose(game, action(game.state));
  const createdAt = NOW.getTime() / 1000;
  return proposal.ok ? [...model, appendEntry(game, { ...proposal.entry, createdAt })] : null;
}

/** Sends `ACTIONS_PER_BURST` actions without awaiting any, to a healthy, flaky or full disk. */
async function runBurst(app, id: string, model: Game[]): Promise<Game[]> {
  const diskMode = ['healthy', 'flaky', 'full'][drawInteger(3)];
  if (diskMode === 'flaky') app.database.failWhen(() => drawInteger(15) === 0);
  if (diskMode === 'full') app.database.fillDisk();
  const actions = Array.from({ length: ACTIONS_PER_BURST }, drawAction);
  const initialToastCount = app.toasts.length;
  const outcomes = await Promise.all(
    actions.map((action) => (action === 'undo' ? app.undo(id) : app.applyGesture(id, action))),
  );
  app.database.failWhen(() => false);
  app.database.freeDisk();

  for (const [index, { ok, message }] of outcomes.entries()) {
    const nextModel = applyToModel(model, actions[index]);
    if (ok) model = nextModel;
    else if (nextModel) expect(message).toBe(FAILURE_MESSAGES[diskMode]);
  }
  expect(app.toasts.length - initialToastCount).toBe(outcomes.filter(({ ok }) => !ok).length);
  return model;
}

/** `toEqual` is slow on a whole game, so it runs only to report a difference. */
function expectEqual(actual: unknown, expected: unknown) {
  if (!isDeepStrictEqual(actual, expected)) expect(actual).toEqual(expected);
}

const readStoredJournal = ({ database }, id: string) =>
  database
    .sql('SELECT json FROM records WHERE key GLOB ? ORDER BY key', `a/log/${id}/*`)
    .flatMap(({ json }) => JSON.parse(json));

/** Compares the screen's game, the disk and the model after each burst. Returns the model's game. */
async function playRandomGame(app, id: string): Promise<Game> {
  const { journal } = recorded(id, '', { date: drawDay() });
  await succeed(app.addDataSet({ teams: [], players: [], games: [{ id, journal }] }));
  const screen = await app.showGame(id);
  let model = journal.map((_, index) => loadGame(journal.slice(0, index + 1)));
  for (let burstIndex = 0; burstIndex < BURSTS_PER_GAME; burstIndex++) {
    model = await runBurst(app, id, model);
    expectEqual(screen.get().game.journal, model.at(-1).journal);
    expectEqual(readStoredJournal(app, id), model.at(-1).journal);
    expectEqual(app.catalog.header(id), headerOf(id, model.at(-1)));
  }
  expectEqual(screen.get().game.state, model.at(-1).state);
  screen.close();
  return model.at(-1);
}

async function expectGamesAfterRestart(database, expectedGames: Map<string, Game>) {
  const app = await openApp(database);
  for (const [id, expectedGame] of expectedGames) {
    expectEqual((await app.showGame(id)).get().game.state, expectedGame.state);
    expectEqual(app.catalog.header(id), headerOf(id, expectedGame));
  }
  const parts = [...expectedGames.values()].map(({ state }) => partOfGame(summarize(state), 'us'));
  expectEqual(await findTotals(app.storage, { teamId: 'our-team' }), sumTotals(parts));
}

it('keeps screen, disk and model equal through 10,000 actions on a failing disk', async () => {
  const toasts: string[] = [];
  for (let databaseIndex = 0; databaseIndex < DATABASE_COUNT; databaseIndex++) {
    const app = await appWith(league());
    const expectedGames = new Map<string, Game>();
    for (let gameIndex = 0; gameIndex < GAMES_PER_DATABASE; gameIndex++) {
      const id = `game-${gameIndex}`;
      expectedGames.set(id, await playRandomGame(app, id));
    }
    await expectGamesAfterRestart(app.database, expectedGames);
    toasts.push(...app.toasts);
  }

  const countToasts = (message: string) => toasts.filter((toast) => toast === message).length;
  expect(countToasts(FAILURE_MESSAGES.flaky)).toBeGreaterThan(500);
  expect(countToasts(FAILURE_MESSAGES.full)).toBeGreaterThan(100);
  expect(toasts.length).toBeLessThan(ACTION_COUNT / 2);
});
