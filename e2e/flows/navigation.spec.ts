import { play } from '../../src/baseball/scoring/testing/play';
import { openTab } from '../support/backup';
import { button } from '../support/controls';
import { endGame } from '../support/lineup';
import { expectBoard, fromGameMenu, tap } from '../support/live';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => resumeGame(page, withItsTeams(play('HR b'))));

test('Back from the box score returns to the live game', async ({ page }) => {
  await fromGameMenu(page, 'Box score');
  await button(page, 'Back').click();
  await tap(page, 'Ball');
  await expectBoard(page, { balls: 2 });
});

test('the box score leads to the live screen that is already open', async ({ page }) => {
  await fromGameMenu(page, 'Box score');
  await button(page, 'Go to the game').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Resume scoring')).toBeVisible();
});

test('a report that was closed stays closed after a change of tab', async ({ page }) => {
  await endGame(page);
  await button(page, 'Back').click();
  await openTab(page, 'Teams');
  await openTab(page, 'Games');
  await expect(button(page, /Millers.*Final/)).toBeVisible();
});
