import { play } from '../../src/baseball/scoring/testing/play';
import { button, choose, sheet, stepTo } from '../support/controls';
import { expectBoard, fromGameMenu, pitcher, runnerOn } from '../support/live';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

async function openSetupAfter(page, script) {
  await resumeGame(page, withItsTeams(play(script)));
  await fromGameMenu(page, 'Edit setup');
}

const saveSetup = (page) => button(page, 'Save').click();

test('a corrected date appears in the report', async ({ page }) => {
  await openSetupAfter(page, '1B');
  await page.getByLabel('Date', { exact: true }).fill('2027-05-02');
  await saveSetup(page);
  await fromGameMenu(page, 'Box score');
  await expect(page.getByText(/Millers.*May 2, 2027/)).toBeVisible();
});

test('correcting away to home gives the top half to the opponent', async ({ page }) => {
  await openSetupAfter(page, 'HR');
  await page.getByRole('radio', { name: 'Home' }).click();
  await saveSetup(page);
  await expectBoard(page, { inning: 'Top 1st', runs: { Millers: 1, Hawks: 0 } });
});

test('reducing the innings to those played ends the game', async ({ page }) => {
  await openSetupAfter(page, 'HR K*42');
  await stepTo(page, 'Innings', 7);
  await saveSetup(page);
  await expect(page.getByRole('heading', { name: 'Hawks win 1–0' })).toBeVisible();
});

test('corrected rules apply to the plays already scored', async ({ page }) => {
  await openSetupAfter(page, 'HR*10 K*30');
  await choose(page, 'Rule set', 'US high school');
  await saveSetup(page);
  await expect(button(page, 'End by run rule')).toBeVisible();
});

test('a corrected starting batter takes over the plays of the slot', async ({ page }) => {
  await openSetupAfter(page, '1B');
  await button(page, 'Batting 1st: #1 Abe').click();
  await button(sheet(page), '#11 Mori').click();
  await saveSetup(page);
  await expect(runnerOn(page, '1st')).toHaveAccessibleName(/Mori/);
});

test('a corrected starting pitcher takes over the pitch count', async ({ page }) => {
  await openSetupAfter(page, 'K*4');
  await choose(page, 'Our starting pitcher', 'Okafor');
  await saveSetup(page);
  await expect(pitcher(page)).toContainText(/Okafor.*3 pitches/);
});
