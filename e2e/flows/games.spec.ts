import { play } from '../../src/baseball/scoring/testing/play';
import { importBackup, openTab } from '../support/backup';
import { button, choose, sheet } from '../support/controls';
import { setUpGame, startGame } from '../support/games';
import { batter, expectBoard, resume } from '../support/live';
import { withItsTeams } from '../support/scored-game';
import { TEN_PLAYERS } from '../support/teams';
import { expect, test } from '../support/test';

const BATTER_NAMES = ['Abe', 'Lund', 'Park', 'Roth', 'Ito', 'Hale', 'Cole', 'Diaz', 'Frey'];

/** Imports a 1–0 win of one inning on April 17, in which Quinn threw 47 pitches. */
const importFinalGame = (page) =>
  importBackup(page, withItsTeams(play('HR K*3 f*40 K*3', { rules: { innings: 1 } })));

const setUpNextGame = (page) =>
  setUpGame(page, { opponent: 'Millers', date: '2027-04-18', isHome: false });

async function createOwnTeam(page) {
  await button(page, 'Make your team').click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Hawks');
  await page.getByRole('textbox', { name: 'Players' }).fill(TEN_PLAYERS.join('\n'));
  await button(page, 'Save team').click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('a lineup of eight batters cannot start', async ({ page }) => {
  await createOwnTeam(page);
  await setUpGame(page, {
    newOpponent: 'Millers',
    us: { batters: BATTER_NAMES.slice(0, 8), pitcher: 'Quinn' },
  });
  await button(page, 'Start').click();
  await expect(page.getByRole('alert').first()).toHaveText(
    'Our lineup needs 9 different batters. It has 8.',
  );
});

test('leaving an unsaved setup asks for confirmation', async ({ page }) => {
  await importFinalGame(page);
  await setUpNextGame(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2027-04-18');
});

test('setup warns when the starting pitcher needs rest', async ({ page }) => {
  await importFinalGame(page);
  await setUpNextGame(page);
  await expect(page.getByRole('alert')).toContainText('Quinn: Needs rest until Apr 20');
});

test('a scheduled game starts with the previous lineup and rules', async ({ page }) => {
  await importFinalGame(page);
  await setUpNextGame(page);
  await button(page, 'Save as scheduled').click();
  await button(page, /^at Millers, Sun, Apr 18, 2027, Scheduled/).click();
  await expect(page.getByRole('group', { name: 'Innings' })).toContainText('1');
  await choose(page, 'Our starting pitcher', 'Mori');
  await button(page, 'Start').click();
  await expect(batter(page)).toContainText('#1 Abe');
});

test('a game is deleted after confirmation', async ({ page }) => {
  await importFinalGame(page);
  await button(page, 'Delete game').click();
  await expect(sheet(page)).toContainText('Apr 17, 2027');
  await button(sheet(page), 'Delete').click();
  await expect(page.getByText('No games yet')).toBeVisible();
});

test('the sample season includes a game in progress', async ({ page }) => {
  await button(page, 'Try a sample season').click();
  await resume(page);
  await expectBoard(page, { bases: ['1st', '3rd'] });
});

test('removing the sample season keeps real data', async ({ page }) => {
  await button(page, 'Try a sample season').click();
  await expect(button(page, 'Resume scoring')).toBeVisible();
  await createOwnTeam(page);
  await startGame(page, { newOpponent: 'Owls', us: { batters: BATTER_NAMES, pitcher: 'Quinn' } });
  await button(page, 'Back').click();

  await button(page, 'Remove the sample season').click();
  await button(sheet(page), 'Remove').click();
  await expect(button(page, /^(vs|at) /)).toHaveText([/vs Owls/]);
  await openTab(page, 'Teams');
  await expect(button(page, 'Hawks')).toBeVisible();
  await expect(page.getByText('Harbor Herons')).toHaveCount(0);
});
