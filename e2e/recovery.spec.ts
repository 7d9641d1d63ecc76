import { league, recorded, shortWin } from '../src/storage/testing/data';
import { breakAdviceRendering } from './support/advice';
import { importBackup } from './support/backup';
import { button } from './support/controls';
import {
  corruptDatabaseHeader,
  corruptLiveGame,
  exposeDatabase,
  findInRawFiles,
  runSql,
} from './support/database';
import { toast } from './support/device';
import { expectBoard, pitcher, reloadAndResume, resume, tap } from './support/live';
import { expect, test } from './support/test';

const getHeading = (page, name) => page.getByRole('heading', { name });

test.beforeEach(async ({ context, page }) => {
  await exposeDatabase(context);
  await page.goto('/');
  await importBackup(page, league(shortWin('won'), recorded('live', 'f*40')));
});

test('a failed write shows a toast and applies nothing', async ({ page }) => {
  await resume(page);
  await runSql(page, 'PRAGMA query_only = ON');
  await tap(page, 'Home run');
  await expect(toast(page)).toHaveText('Not saved. Try again.');

  await runSql(page, 'PRAGMA query_only = OFF');
  await tap(page, 'Ball');
  await expectBoard(page, { balls: 1, strikes: 2, runs: { Herons: 0 } });
  await reloadAndResume(page);
  await expectBoard(page, { balls: 1, strikes: 2, runs: { Herons: 0 } });
});

test('a database from a newer release is refused and left intact', async ({ page }) => {
  const [{ user_version: version }] = await runSql(page, 'PRAGMA user_version');
  await runSql(page, 'PRAGMA user_version = 99');
  await page.reload();
  await expect(getHeading(page, 'Your data is from a newer release')).toBeVisible();

  await runSql(page, `PRAGMA user_version = ${version}`);
  await button(page, 'Try again').click();
  await resume(page);
  await expect(pitcher(page)).toContainText('40 pitches');
});

test('an unreadable database is kept when the app starts empty', async ({ page }) => {
  await corruptDatabaseHeader(page, 'Not a database');
  await page.goto('/');
  await expect(getHeading(page, 'Your data cannot be read')).toBeVisible();
  await button(page, 'Start empty').click();
  await button(page, 'Set aside and start empty').click();
  await expect(page.getByText('No games yet')).toBeVisible();

  const expectedTexts = ['Not a database', 'Herons'];
  expect(await findInRawFiles(page, expectedTexts)).toEqual(expectedTexts);
});

test('a damaged game does not affect another', async ({ page }) => {
  await corruptLiveGame(page);
  await button(page, /Millers.*Final/).click();
  await expect(getHeading(page, 'Herons beat Millers 2–0')).toBeVisible();
});

test('a damaged game can be truncated to its readable plays', async ({ page }) => {
  await corruptLiveGame(page);
  await button(page, 'Resume scoring').click();
  await expect(getHeading(page, 'This game cannot be read')).toBeVisible();
  await button(page, 'Keep what can be read').click();
  await button(page, 'Keep those plays').click();
  await expect(pitcher(page)).toContainText('30 pitches');
});

test('a screen that crashes leads back to the saved game', async ({ page, faults }) => {
  await resume(page);
  await expect(button(page, /Swing away/).first()).toBeVisible();
  const restoreRendering = await breakAdviceRendering(page);
  await tap(page, 'Single');
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();

  await restoreRendering();
  await button(page, 'Back to the game').click();
  await expectBoard(page, { bases: ['1st'] });
  for (const fault of faults.splice(0)) expect(fault).toContain('Injected render error');
});
