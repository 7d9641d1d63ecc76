import { MORE_PADS, PAD_NAMES } from '../../src/baseball/scoring/pads';
import { button, sheet } from './controls';
import { expect } from './test';

const UNDER_MORE = MORE_PADS.map((pad) => PAD_NAMES[pad]);

const group = (page, name) => page.getByRole('group', { name, exact: true });

export const scoreboard = (page) => page.getByRole('region', { name: 'Scoreboard' });
export const pads = (page) => group(page, 'Pads');
export const batter = (page) => group(scoreboard(page), 'Batter');
export const pitcher = (page) => group(scoreboard(page), 'Pitcher');
export const lastPlay = (page) => page.getByRole('status', { name: 'Last play' });
export const corrections = (page) => group(page, 'Corrections').getByRole('button');
export const undoButton = (page) => button(page, /^Undo/);

/** In the editor, the controls for 'Batter' or for 'Runner from 1st'. */
export const editorRow = (page, who) => group(sheet(page), who);

/** The runner on '1st', '2nd' or '3rd'. */
export const runnerOn = (page, base) => button(scoreboard(page), new RegExp(` on ${base}$`));

/**
 * Taps pads by their full names, those under More too: `tap(page, 'Ball', 'Single', 'Balk')`.
 * Like a coach, it does not wait for one to be saved before the next.
 */
export async function tap(page, ...names) {
  for (const name of names) {
    const isUnderMore = UNDER_MORE.includes(name);
    await button(pads(page), isUnderMore ? 'More' : name).click();
    if (isUnderMore) await button(sheet(page), name).click();
  }
}

/** Answers the question on a settled call with 'Succeeded' or 'Failed'. */
export const answerCall = (page, answer) => button(page, new RegExp(`^${answer}`)).click();

export async function fromGameMenu(page, item) {
  await button(page, 'Game menu').click();
  await button(sheet(page), item).click();
}

/**
 * Waits for the scoreboard to show whichever of these are given:
 * `{ inning: 'Top 1st', balls, strikes, outs, bases: ['1st'], runs: { Hawks: 2 } }`.
 */
export async function expectBoard(page, { inning, bases, runs = {}, ...count }) {
  const board = scoreboard(page);
  const shows = (name) => expect(board.getByRole('img', { name })).toBeVisible();
  if (inning) await expect(board.getByRole('heading')).toHaveText(inning);
  for (const [plural, lit] of Object.entries(count)) await shows(`${lit} ${plural.slice(0, -1)}`);
  for (const [team, scored] of Object.entries(runs)) await shows(`${team}: ${scored} run`);
  for (const base of bases ? ['1st', '2nd', '3rd'] : []) {
    await expect(runnerOn(page, base)).toHaveCount(Number(bases.includes(base)));
  }
}

/** Waits until the scoreboard shows `pitchCount` for the current pitcher. */
export const expectPitchCount = (page, pitchCount) =>
  expect(pitcher(page).getByText(new RegExp(`^${pitchCount} (pitch|pitches|P)$`))).toBeVisible();

/** Waits for the parts under `DeferredGame`, which render after the scoreboard's frame. */
export const waitForDeferredRender = (page) =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 50 }));
  });

/** From the Games list, opens the one game in progress. */
export async function resume(page) {
  await button(page, 'Resume scoring').click();
  await expect(scoreboard(page)).toBeVisible();
}

export async function reloadAndResume(page) {
  await page.reload();
  await resume(page);
}
