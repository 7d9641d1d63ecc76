import { GAMECHANGER, PLAIN, SAME_AS_PLAIN } from '../src/files/roster/testing/samples';
import { button, sheet } from './support/controls';
import { pickFile } from './support/device';
import { createTeam, getRadio, getTextbox } from './support/teams';
import { expect, test } from './support/test';

const pickRosterFile = (page, content) =>
  pickFile(page, { name: 'roster.csv', content }, () => button(page, 'Pick a CSV file').click());
const getPreviewRows = (page) => page.getByRole('list', { name: 'Preview' }).getByRole('listitem');

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createTeam(page, { name: 'Millers', isOwn: false, players: ['Ren Abe'] });
  await button(page, 'Import roster').click();
});

test('importing the same players twice creates no duplicates', async ({ page }) => {
  await getTextbox(page, 'Players').fill(SAME_AS_PLAIN['a pasted web table']);
  await expect(getPreviewRows(page)).toHaveText([/^4Ren Abe.*Filled in/, /^0Tomás D'Arcy.*New/]);
  await button(page, 'Import 2 players').click();
  await expect(page.getByRole('heading', { name: '2 players' })).toBeVisible();

  await button(page, 'Import roster').click();
  await pickRosterFile(page, PLAIN);
  await expect(getPreviewRows(page)).toHaveText([/On the team/, /On the team/]);
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test("GameChanger's batting columns set the ratings", async ({ page }) => {
  await pickRosterFile(page, GAMECHANGER);
  await expect(getPreviewRows(page).first()).toContainText('Contact 5');
  await button(page, 'Import 2 players').click();
  await button(page, '#4 Ren Abe').click();

  await expect(getRadio(page, 'Contact', '5')).toBeChecked();
});

test('an unreadable row is skipped after a confirmation that gives the reason', async ({
  page,
}) => {
  await getTextbox(page, 'Players').fill('15 Kai Lund\n1000 Eli Roth');
  await button(page, 'Import 1 player').click();
  await expect(sheet(page)).toContainText('Row 2, “1000 Eli Roth”: “1000” is not a number');
  await button(page, 'Leave out').click();

  await expect(page.getByRole('heading', { name: '2 players' })).toBeVisible();
});

test('a file that is not UTF-8 is rejected', async ({ page }) => {
  await pickRosterFile(page, Buffer.from(PLAIN, 'latin1'));

  await expect(page.getByRole('alert')).toContainText('Save it as UTF-8');
  await expect(getPreviewRows(page)).toHaveCount(0);
});
