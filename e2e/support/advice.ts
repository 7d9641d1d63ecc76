import { TACTIC_NAMES } from '../../src/baseball/tactics/names';
import { button, sheet } from './controls';
import { expect } from './test';

const NAMES = Object.values(TACTIC_NAMES);

const list = (page) => page.getByRole('group', { name: 'Tactics' });

export const coachPane = (page) => page.getByRole('region', { name: "Coach's pane" });

/** A tactic's row, by its name: 'Stolen base'. */
export const tactic = (page, name) => button(list(page), new RegExp(`^${name}`));

/** The 13 shares as shown: `{ 'Swing away': 12, … }`. */
export async function readShares(page) {
  const rows = await list(page).locator('button').allInnerTexts();
  const shareOf = (name) => rows.find((text) => text.startsWith(name))?.match(/(\d+)%/)[1];
  return Object.fromEntries(NAMES.map((name) => [name, Number(shareOf(name))]));
}

export const totalOf = (shares) => Object.values(shares).reduce((sum, share) => sum + share);

/** Waits for 13 shares that total 100. */
export const expectShares = (page) =>
  expect.poll(async () => totalOf(await readShares(page))).toBe(100);

export async function callTactic(page, name) {
  await tactic(page, name).click();
  await expect(tactic(page, name)).toContainText('Called');
}

export async function openWhy(page, name) {
  await button(list(page), `Why: ${name}`).click();
  return sheet(page);
}

/** Opens a tactic's "why", reads its expected success in percent, and closes it. */
export async function readSuccessChance(page, name) {
  const why = await openWhy(page, name);
  const text = await why.getByRole('group', { name: /^Success expected/ }).innerText();
  await button(why, 'Close').click();
  return Number(text.match(/[\d.]+/)[0]);
}

/** The verdict plate. Its accessible name is 'Best call: Stolen base #1 Abe to 2nd'. */
export const getVerdict = (page) =>
  page.getByRole('group', { name: /^(Best call|Too close to matter): / });

/** One of the kit's `Stat`s, or a reference value of the panel, by the start of its label. */
export const getStat = (scope, label) =>
  scope.getByRole('group', { name: new RegExp(`^${label}`) });

/** The first number after `label` in that stat. */
export async function readStatValue(scope, label) {
  const text = await getStat(scope, label).innerText();
  return Number(text.slice(label.length).match(/[\d.]+/)[0]);
}

/** Makes the next render of the advice throw. Returns a function that restores it. */
export async function breakAdviceRendering(page) {
  // Rendering the advice calls Math.exp. Saving a tap does not.
  const originalExp = await page.evaluateHandle(() => Math.exp);
  await page.evaluate(() => {
    Math.exp = () => {
      throw new Error('Injected render error');
    };
  });
  return () =>
    originalExp.evaluate((exp) => {
      Math.exp = exp;
    });
}
