import { PLATE } from '../../src/baseball/bases/bases';
import { baseName } from '../../src/baseball/bases/names';
import { button, sheet } from './controls';
import { editorRow } from './live';
import { expect } from './test';

const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });

/** Returns the label of the editor row for `origin`: 'Batter' or 'Runner from 1st'. */
export const getRowLabel = (origin) =>
  origin === PLATE ? 'Batter' : `Runner from ${baseName(origin)}`;

export const getCheckbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });

export const getTimingSwitch = (page) =>
  sheet(page).getByRole('switch', { name: 'Run scored before the third out' });

/** Returns the RBI, Earned and Charged to controls for the run scored by `playerName`. */
export const getRunRulings = (page, playerName) =>
  sheet(page).getByRole('group', { name: `Run by ${playerName}`, exact: true });

export const openEditor = (page) => button(page, 'Edit last play').click();

/** Selects a destination ('2nd', 'Out') or a cause ('Steal') in the row labelled `rowLabel`. */
export const selectRunnerOption = (page, rowLabel, option) =>
  getRadio(editorRow(page, rowLabel), option).click();

export const toggleMisplay = (page, rowLabel, misplay) =>
  getCheckbox(editorRow(page, rowLabel), misplay).click();

export const selectErrorCount = (page, errorCount) =>
  getRadio(sheet(page).getByRole('radiogroup', { name: 'Errors' }), String(errorCount)).click();

export const selectFielder = (page, position) =>
  getRadio(sheet(page).getByRole('radiogroup', { name: 'Fielder' }), position).click();

export async function changeResult(page, resultName) {
  await button(sheet(page), 'Change result').click();
  await button(sheet(page), resultName).click();
}

/** Saves the play, and waits until the editor closes. */
export async function savePlay(page) {
  await button(page, 'Save play').click();
  await expect(button(page, 'Save play')).toBeHidden();
}
