import { play } from '../../src/baseball/scoring/testing/play';
import { button } from '../support/controls';
import { tap } from '../support/live';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

/** Runs in the page. Headless Chromium refuses wake locks, so this stub counts those held. */
function stubWakeLock() {
  window.wakeLockCount = 0;
  navigator.wakeLock.request = async () => {
    window.wakeLockCount++;
    return { release: async () => window.wakeLockCount-- };
  };
}

const expectWakeLockCount = (page, expectedCount) =>
  expect.poll(() => page.evaluate(() => window.wakeLockCount)).toBe(expectedCount);

test.beforeEach(async ({ page }) => {
  await page.addInitScript(stubWakeLock);
  const gameWithOneOutLeft = play('HR K*53');
  await resumeGame(page, withItsTeams(gameWithOneOutLeft));
});

test('the display stays awake until the live screen is left', async ({ page }) => {
  await expectWakeLockCount(page, 1);
  await button(page, /^Back/).click();
  await expectWakeLockCount(page, 0);
});

test('the display stays awake until the game is final', async ({ page }) => {
  await expectWakeLockCount(page, 1);
  await tap(page, 'Strikeout');
  await expectWakeLockCount(page, 0);
});
