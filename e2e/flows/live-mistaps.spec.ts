import { play } from '../../src/baseball/scoring/testing/play';
import { button, sheet } from '../support/controls';
import { openEditor, savePlay, selectRunnerOption } from '../support/editor';
import { expectBoard, expectPitchCount, lastPlay, tap } from '../support/live';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

const TAP_INTERVAL_MS = 150;

/** With the clock paused, consecutive taps fall within the double-tap timeout on any machine. */
async function openGameWithPausedClock(page, game) {
  await page.clock.install({ time: '2027-04-17T10:00' });
  await resumeGame(page, withItsTeams(game));
  await page.clock.pauseAt('2027-04-17T11:00');
}

/** Unlike `locator.click`, does not wait until `control` can receive the tap. */
async function tapCenterOf(page, control) {
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

test('a double tap on More does not select a play', async ({ page }) => {
  await openGameWithPausedClock(page, play());
  await button(page, 'More').click();
  await tapCenterOf(page, button(sheet(page), 'Automatic ball'));
  await page.clock.resume();

  await button(sheet(page), 'Automatic strike').click();
  await expectBoard(page, { strikes: 1, balls: 0 });
});

test('a double tap that closes a sheet does not press the pad under it', async ({ page }) => {
  await openGameWithPausedClock(page, play());
  await button(page, 'More').click();
  await button(sheet(page), 'Close').click();
  await tapCenterOf(page, button(page, 'Ball'));
  await page.clock.resume();

  await tap(page, 'Strike');
  await expectBoard(page, { strikes: 1, balls: 0 });
});

test('a double tap on a correction applies it once', async ({ page }) => {
  await openGameWithPausedClock(page, play('1B 1B'));
  await button(page, '#1 to 3rd').click();
  await expectBoard(page, { bases: ['1st', '3rd'] });
  await page.clock.runFor(TAP_INTERVAL_MS);
  await tapCenterOf(page, button(page, '#1 to 2nd'));
  await page.clock.resume();

  await tap(page, 'Ball');
  await expectPitchCount(page, 3);
  await expectBoard(page, { bases: ['1st', '3rd'] });
});

test('a tap outside the editor does not discard unsaved changes', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('1B 1B')));
  await openEditor(page);
  await selectRunnerOption(page, 'Runner from 1st', '3rd');
  await page.mouse.click(2, 2);

  await button(page, 'Keep editing').click();
  await savePlay(page);
  await expect(lastPlay(page)).toContainText('#1 Abe to 3rd');
});

test('a press that slides off its pad records nothing', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('b')));
  const homeRunPad = button(page, 'Home run');
  await homeRunPad.hover();
  await page.mouse.down();
  await expect(homeRunPad).toHaveCSS('background-color', 'rgb(255, 197, 61)');
  await page.mouse.move(0, 0);
  await page.mouse.up();
  await tap(page, 'Ball');
  await expectBoard(page, { balls: 2, runs: { Hawks: 0 } });
});
