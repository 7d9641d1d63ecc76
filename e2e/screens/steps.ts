import { importBackup } from '../support/backup';
import { button, sheet } from '../support/controls';
import { resume } from '../support/live';
import { expect } from '../support/test';
import { createDataSet } from './fixture';

export const selectRadio = (page, name) =>
  page.getByRole('radio', { name, exact: true }).first().click();
export const closeSheet = (page) => button(sheet(page), 'Close').click();

export async function loadDataSet(page, liveGame) {
  await page.goto('/');
  await importBackup(page, createDataSet(liveGame));
  await expect(button(page, 'Resume scoring')).toBeVisible();
}

/** A compact layout has this one-line strip, which opens the coach's pane as a sheet. */
export const getAdviceStrip = (page) => button(page, /^(Best call|Too close)/);

export async function openLiveGame(page, liveGame) {
  await loadDataSet(page, liveGame);
  await resume(page);
  await expect(getAdviceStrip(page).or(button(page, 'Why: Swing away'))).toBeVisible();
}

/** Presses the first button named `buttonName`, inspects the sheet that opens, and closes it. */
export async function visitSheet(page, inspect, name, buttonName = name) {
  await button(page, buttonName).first().click();
  await expect(sheet(page)).toBeVisible();
  await inspect(name);
  await closeSheet(page);
}
