import { createShortSeason } from '../../src/baseball/season/testing/short-season';
import { importBackup } from '../support/backup';
import { button, choose, sheet } from '../support/controls';
import { sharedFile, toast } from '../support/device';
import { getRadio, openPlayer, openTeam, readColumns, readTable } from '../support/teams';
import { expect, test } from '../support/test';

const exportCsv = (page) => sharedFile(page, () => button(page, 'Export CSV').click());

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await importBackup(page, createShortSeason());
});

test('a column heading sorts the rows in both directions, above the totals', async ({ page }) => {
  const readStrikeouts = async () => (await readColumns(page, 'Batting', ['K'])).join(' ');
  await openTeam(page, 'Hawks', 'Batting');

  await button(page, 'Sort by K').click();
  expect(await readStrikeouts()).toBe('2 1 1 1 0 0 0 0 0 5');
  await button(page, 'Sort by K').click();
  expect(await readStrikeouts()).toBe('0 0 0 0 0 1 1 1 2 5');
});

test('the totals cover the selected season or date range', async ({ page }) => {
  const readTotals = async () => (await readTable(page, 'Batting')).at(-1);
  await openTeam(page, 'Hawks', 'Batting');
  expect(await readTotals()).toMatchObject({ Player: 'Team', G: '2', AB: '7', AVG: '.286' });

  await choose(page, 'Period', 'All seasons');
  await expect.poll(readTotals).toMatchObject({ G: '3', AB: '11', AVG: '.273' });

  await choose(page, 'Period', 'Date range');
  await page.getByLabel('To', { exact: true }).fill('2027-04-17');
  await expect.poll(readTotals).toMatchObject({ G: '2', AB: '9', AVG: '.333' });
});

test('each season table exports as CSV', async ({ page }) => {
  await openTeam(page, 'Hawks', 'Batting');
  const batting = await exportCsv(page);
  expect(batting.name).toMatch(/^Hawks.2027.batting\.csv$/);
  expect(batting.text).toMatch(/^\uFEFFNumber,Player,G,PA,AB,AVG,OBP,SLG,OPS,/);
  expect(batting.text).toContain(`\r\n3,"'=1+1",2,2,2,0,`);
  expect(batting.text).toContain('\r\n4,山田 太郎,');
  expect(batting.text).toContain('\r\n,Team,2,8,7,0.286,0.375,0.429,0.804,');

  await getRadio(page, 'View', 'Pitching').click();
  expect((await exportCsv(page)).text).toContain('\r\n10,Sam Quinn,2,1,9,2,');

  await getRadio(page, 'View', 'Tactics').click();
  expect((await exportCsv(page)).text).toContain('\r\n1,Ren Abe,Stolen base,2,1,0.5\r\n');
});

test('selecting a tactic lists the players it was called for', async ({ page }) => {
  await openTeam(page, 'Hawks', 'Tactics');
  await button(page, 'Stolen base').click();

  await expect(button(page, 'Show all tactics')).toBeVisible();
  expect(await readColumns(page, 'Calls by player', ['Player', 'Calls', 'Rate'])).toEqual([
    '#1 Ren Abe 2 50%',
    'Team 2 50%',
  ]);
});

test("player detail shows the player's record for the period", async ({ page }) => {
  await openPlayer(page, 'Hawks', 'Ren Abe');
  await choose(page, 'Period', 'All seasons');
  await getRadio(page, 'Trend of', 'OPS').click();

  await expect(page.getByRole('group', { name: 'SLG 2.500' })).toBeVisible();
  await expect(page.getByLabel(/^OPS by game: 3.500 through May 1, 2027/)).toBeVisible();
  expect(await readColumns(page, 'Tactic success', ['Tactic', 'Worked'])).toEqual([
    'Stolen base 1/2',
  ]);
  expect(await readColumns(page, 'Splits', ['Split', 'PA', 'SLG'])).toEqual([
    'Against lefties 1 1.000',
    'Against righties 1 4.000',
    'Hand not known 1 —',
    'Runners in scoring position 0 —',
  ]);
  expect(await readColumns(page, 'Game log', ['Game', 'H', 'BB'])).toEqual([
    'May 1, 2027 at Millers 0 1',
    'Apr 17, 2027 at Millers 1 0',
    'May 2, 2026 at Millers 1 0',
  ]);
});

test('a deleted player with games is archived and can be restored', async ({ page }) => {
  await openPlayer(page, 'Hawks', 'Ren Abe');
  await button(page, 'Edit player').click();
  await button(page, 'Delete player').click();
  await button(page, 'Delete').click();
  await expect(toast(page)).toHaveText('Player archived');
  await expect(page.getByRole('heading', { name: '10 players' })).toBeVisible();

  await button(page, '#1 Ren Abe').click();
  await expect(page.getByRole('group', { name: 'AVG 1.000' })).toBeVisible();
  await button(page, 'Restore player').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: '11 players' })).toBeVisible();
});

test('a team with games cannot be deleted', async ({ page }) => {
  await openTeam(page, 'Millers');
  await button(page, 'Edit team').click();
  await button(page, 'Delete team').click();

  await expect(sheet(page).getByRole('alert')).toContainText('used in 3 games');
});
