// Writes the pictures in docs/images from the sample season.
import { coachPane, expectShares, openWhy } from '../support/advice';
import { openTab } from '../support/backup';
import { button, sheet } from '../support/controls';
import { toast } from '../support/device';
import { openEditor } from '../support/editor';
import { resume, tap } from '../support/live';
import { correctState } from '../support/lineup';
import { getPlayList, openPlays } from '../support/plays';
import { openTeam } from '../support/teams';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 1180, height: 820 } });

async function saveScreenshot(page, expectedElement) {
  await expect(expectedElement).toBeVisible();
  await expect(toast(page)).toHaveCount(0);
  await page.evaluate(() => document.activeElement.blur());
  await page.screenshot({ path: `docs/images/${test.info().title}.png` });
}

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-05-15T14:00:00');
  await page.goto('/');
  await button(page, 'Try a sample season').click();
  await expect(button(page, 'Resume scoring')).toBeVisible();
});

test('setup', async ({ page }) => {
  await button(page, /Scheduled$/).click();
  await saveScreenshot(page, button(page, 'Start'));
});

test('live', async ({ page }) => {
  await resume(page);
  await expectShares(page);
  await saveScreenshot(page, coachPane(page));
});

test('editor', async ({ page }) => {
  await resume(page);
  await tap(page, 'Single');
  await openEditor(page);
  await saveScreenshot(page, sheet(page));
});

test('plays', async ({ page }) => {
  await resume(page);
  await openPlays(page);
  await saveScreenshot(page, getPlayList(page));
});

test('why', async ({ page }) => {
  await resume(page);
  await saveScreenshot(page, await openWhy(page, 'Stolen base'));
});

test('pitcher', async ({ page }) => {
  await resume(page);
  await correctState(page, { outs: 2 });
  await tap(page, 'Strikeout', 'Ball', 'Strike');
  await saveScreenshot(page, page.getByText('This batter: Ball · Strike'));
});

test('report', async ({ page }) => {
  await button(page, /Final W/)
    .first()
    .click();
  await saveScreenshot(page, button(page, 'Share'));
});

test('season', async ({ page }) => {
  await openTeam(page, 'Harbor Herons', 'Batting');
  await saveScreenshot(page, page.getByRole('table'));
});

test('reference', async ({ page }) => {
  await openTab(page, 'Reference');
  await page.getByRole('checkbox', { name: 'Runner on first' }).click();
  await saveScreenshot(page, page.getByRole('group', { name: /^Steal break-even \d/ }));
});
