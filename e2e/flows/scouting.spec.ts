import { createShortSeason } from '../../src/baseball/season/testing/short-season';
import { importBackup } from '../support/backup';
import { button } from '../support/controls';
import { printedPage, toast } from '../support/device';
import { getRadio, getTextbox, openPlayer, openTeam, readColumns } from '../support/teams';
import { expect, test } from '../support/test';

const printScoutingSheet = (page) => printedPage(page, () => button(page, 'Share PDF').click());
const countPages = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

test.beforeEach(({ page }) => page.goto('/'));

test('the scouting sheet shows the results against an opponent', async ({ page }) => {
  await importBackup(page, createShortSeason());
  await openTeam(page, 'Millers', 'Scouting');

  for (const name of ['Our record 2–1', 'Bunts per game 0.3', 'Steal attempts per game 0.3']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  expect(await readColumns(page, 'Hitters', ['Hitter', 'AVG'])).toContain('#1 Ty Nash .500');
  expect(await readColumns(page, 'Pitchers', ['Pitcher', 'ERA'])).toContain('#11 Vic Shaw 9.00');
});

test('a saved estimate and note appear on the sheet, on screen and in print', async ({ page }) => {
  const note = 'Runs on <i>anything';
  await importBackup(page, createShortSeason());
  await openPlayer(page, 'Millers', 'Ty Nash');
  await getRadio(page, 'Speed', '5').click();
  await getTextbox(page, 'Notes').fill(note);
  await button(page, 'Save scouting').click();
  await expect(toast(page)).toHaveText('Scouting saved');
  await openTeam(page, 'Millers', 'Scouting');

  expect(await readColumns(page, 'Hitters', ['Hitter', 'C·P·S'])).toContain('#1 Ty Nash 3·3·5');
  await expect(page.getByText(note)).toBeVisible();
  const { sheet } = await printScoutingSheet(page);
  const printedRow = sheet.getByRole('row', { name: 'Ty Nash' });
  await expect(printedRow).toContainText('3·3·5');
  await expect(printedRow).toContainText(note);
});

test('the sheet prints on one page for 41 players with long notes', async ({ page }) => {
  const season = createShortSeason();
  const extraPlayers = Array.from({ length: 30 }, (_, index) => ({
    ...season.players.at(-1),
    id: `extra-${index}`,
    name: 'Bartholomew Featherstonehaugh-Cholmondeley',
    notes: 'Chases the high fastball. '.repeat(40),
  }));
  await importBackup(page, { ...season, players: [...season.players, ...extraPlayers] });
  await openTeam(page, 'Millers', 'Scouting');

  const { sheet } = await printScoutingSheet(page);
  await expect(sheet.getByText(/\d+ more in the app/)).toBeVisible();
  expect(countPages(await sheet.pdf({ format: 'A4' }))).toBe(1);
  expect(countPages(await sheet.pdf({ format: 'Letter' }))).toBe(1);
});
