import { unknownLineup } from '../../src/baseball/scoring/placeholders';
import { play, testLineup } from '../../src/baseball/scoring/testing/play';
import { button, sheet } from '../support/controls';
import { endGame, fillNewPlayer, getPlayerTile, openSubstitutions } from '../support/lineup';
import { batter, pitcher, tap } from '../support/live';
import { exportReport } from '../support/report';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  const lineups = { us: testLineup('us'), them: unknownLineup() };
  await resumeGame(page, withItsTeams(play('HR K K', { lineups, isHome: true })));
});

test('an unknown reliever is named after he comes in', async ({ page }) => {
  await tap(page, 'Strikeout');
  await openSubstitutions(page, 'Their pitcher');
  await button(page, 'Unknown player').click();
  await button(pitcher(page), 'Name Pitcher 2').click();
  await fillNewPlayer(page, { number: 55, name: 'Lee Webb' });
  await expect(pitcher(page)).toContainText('#55 Webb');
});

test('a jersey number alone matches the roster player who wears it', async ({ page }) => {
  await button(batter(page), 'Name Batter 4').click();
  await fillNewPlayer(page, { number: 31 });
  await expect(batter(page)).toContainText('#31 Kerr');
});

test('a batter matched from the report keeps his results', async ({ page }) => {
  await endGame(page);
  await button(page, 'Name opponents').click();
  await button(sheet(page), 'Name Batter 1').click();
  await getPlayerTile(page, 'Cruz').click();
  await button(page, 'Done').click();
  const { batting } = await exportReport(page);
  expect(batting.find(({ player }) => player.endsWith('Cruz')).line.homeRuns).toBe(1);
});
