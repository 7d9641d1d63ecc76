import { league, recorded, shortWin, team } from '../src/storage/testing/data';
import { exportBackup, importBackup, openTab, pickBackup } from './support/backup';
import { button, choose, sheet } from './support/controls';
import { findInRawFiles, stallDatabase } from './support/database';
import { toast } from './support/device';
import { expect, test } from './support/test';

const SEASON = league(shortWin('won'), recorded('live', '1B b'));
const SEASON_CONTENTS = '2 games, 2 teams and 22 players';
const FOXES = { teams: [team('foxes', 'Foxes')], players: [], games: [] };
const FOXES_CONTENTS = '0 games, 1 team and 0 players';

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
const getGroup = (scope, name) => scope.getByRole('group', { name, exact: true });
const getRunsField = (page) => page.getByLabel('Runs per nine innings');
const expectContents = (page, contents) =>
  expect(page.getByText(contents, { exact: true })).toBeVisible();

async function reloadSettings(page) {
  await page.reload();
  await openTab(page, 'Settings');
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Settings');
});

test('each setting is saved as it is changed', async ({ page }) => {
  const choices = ['College', 'Custom', '7 innings', 'Dark', 'A4'];
  for (const choice of choices) await getRadio(page, choice).click();
  await choose(page, 'A season starts in', 'April');
  await getRunsField(page).fill('7,5');
  await expect(page.getByText('7.5 runs per 9')).toBeVisible();

  await reloadSettings(page);
  for (const choice of choices) await expect(getRadio(page, choice)).toBeChecked();
  await expect(button(page, 'A season starts in: April')).toBeVisible();
  await expect(getRunsField(page)).toHaveValue('7.5');
});

test('a scoring level out of range shows an error and is not saved', async ({ page }) => {
  await getRadio(page, 'Custom').click();
  await getRunsField(page).clear();
  await getRunsField(page).pressSequentially('99');
  await expect(page.getByRole('alert').filter({ hasText: 'Type a number from' })).toBeVisible();
  await expect(page.getByText('6.0 runs per 9')).toBeVisible();
});

test('the time of the last backup is shown, also after a restart', async ({ page }) => {
  await page.clock.setFixedTime('2027-04-17T16:05:00');
  await expect(getGroup(page, 'Last backup Never')).toBeVisible();
  expect((await exportBackup(page)).name).toBe('scorebook-backup-2027-04-17.json');
  await expect(getGroup(page, 'Last backup Apr 17, 2027 at 4:05 PM')).toBeVisible();
  await reloadSettings(page);
  await expect(getGroup(page, 'Last backup Apr 17, 2027 at 4:05 PM')).toBeVisible();
});

test('an exported backup restores the games', async ({ page }) => {
  await importBackup(page, SEASON);
  const { text } = await exportBackup(page);
  await importBackup(page, FOXES);
  await expect(page.getByText('No games yet')).toBeVisible();
  await importBackup(page, text);
  await expect(button(page, /Millers.*Final W 2–0/)).toBeVisible();
});

test('an import says what it replaces, and changes nothing if cancelled', async ({ page }) => {
  await importBackup(page, SEASON);
  await openTab(page, 'Settings');
  await pickBackup(page, FOXES);
  await expect(getGroup(sheet(page), 'This replaces')).toContainText(SEASON_CONTENTS);
  await expect(getGroup(sheet(page), 'With')).toContainText(FOXES_CONTENTS);
  await button(page, 'Cancel').click();

  await reloadSettings(page);
  await expectContents(page, SEASON_CONTENTS);
});

test('the last import can be reverted and redone', async ({ page }) => {
  await importBackup(page, SEASON);
  await importBackup(page, FOXES);
  await openTab(page, 'Settings');
  await button(page, 'Take back the import').click();
  await button(page, 'Take it back').click();
  await expectContents(page, SEASON_CONTENTS);
  await button(page, 'Redo the import').click();
  await button(page, 'Redo it').click();
  await expectContents(page, FOXES_CONTENTS);
});

test('erasing removes the current and the replaced data from every file', async ({ page }) => {
  const teamNames = ['Herons', 'Foxes'];
  await importBackup(page, SEASON);
  await importBackup(page, FOXES);
  expect(await findInRawFiles(page, teamNames)).toEqual(teamNames);

  await page.goto('/');
  await openTab(page, 'Settings');
  await button(page, 'Erase all data').click();
  await button(page, 'Erase everything').click();
  await expect(toast(page)).toHaveText('All data erased');
  await expectContents(page, '0 games, 0 teams and 0 players');
  await expect(button(page, 'Take back the import')).toBeHidden();
  expect(await findInRawFiles(page, teamNames)).toEqual([]);
});

test('a button shows a spinner while its work is slow', async ({ page }) => {
  await openTab(page, 'Settings');
  await stallDatabase(page);
  await button(page, 'Erase all data').click();
  await button(page, 'Erase everything').click();
  await expect(button(page, 'Erase all data').getByLabel('Working')).toBeVisible();
});
