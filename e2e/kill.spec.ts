import { writeFile } from 'node:fs/promises';
import { chromium, expect, test } from '@playwright/test';
import { writeBackup } from '../src/storage/backup/write';
import { league, manyGames, recorded } from '../src/storage/testing/data';
import { getChromiumLaunchOptions } from '../tools/chromium';
import { exportBackup, importBackup } from './support/backup';
import { button } from './support/controls';
import { exposeDatabase, runSql } from './support/database';
import { pickFile } from './support/device';
import { pads, pitcher, resume } from './support/live';

/** By Playwright project: `npm test` runs `app`, and `npm run test:kill` runs `kill`. */
const COUNTS = {
  app: { tapKillCount: 2, importKillCount: 2, gameCount: 100 },
  kill: { tapKillCount: 50, importKillCount: 10, gameCount: 1000 },
};

/** Taps kept waiting in the commit queue, so that the kill always interrupts a write. */
const PENDING_TAP_COUNT = 8;

/** Launches a browser on this test's persistent profile, and checks the database's integrity. */
async function launchApp() {
  const context = await chromium.launchPersistentContext(test.info().outputPath('profile'), {
    ...getChromiumLaunchOptions(),
    baseURL: test.info().project.use.baseURL,
  });
  // A large import or export can exceed the action timeout. The test's timeout still applies.
  context.setDefaultTimeout(0);
  await exposeDatabase(context);
  const [page] = context.pages();
  await page.goto('/');
  await page.getByRole('tab', { name: 'Games' }).waitFor();
  expect(await runSql(page, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);

  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const browserPid = processInfo.find(({ type }) => type === 'browser').id;

  async function killBrowser() {
    const closed = context.waitForEvent('close');
    // Playwright makes the browser a process group leader. A negative pid signals the whole group.
    process.kill(-browserPid, 'SIGKILL');
    await closed;
  }
  return { page, killBrowser };
}

const getPitchCounter = (page) => pitcher(page).getByText(/^\d+ pitch(es)?$/);
const readPitchCount = async (page) => parseInt(await getPitchCounter(page).innerText());

/** Taps Ball and Foul in turn without stopping, and calls `onShown` with each pitch count shown. */
async function startTapping(page, onShown) {
  await page.exposeFunction('reportShown', onShown);
  const buttons = [
    await button(pads(page), 'Ball').elementHandle(),
    await button(pads(page), 'Foul').elementHandle(),
  ];
  await getPitchCounter(page).evaluate(
    (counter, { buttons, pendingTapCount }) => {
      let tapCount = parseInt(counter.textContent);
      function reportAndTap() {
        const shownCount = parseInt(counter.textContent);
        window.reportShown(shownCount);
        for (; tapCount < shownCount + pendingTapCount; tapCount++) buttons[tapCount % 2].click();
      }
      const changes = { subtree: true, childList: true, characterData: true };
      new MutationObserver(reportAndTap).observe(counter, changes);
      reportAndTap();
    },
    { buttons, pendingTapCount: PENDING_TAP_COUNT },
  );
}

/** Kills the browser once `minimumCount` pitches show, and returns the last count that showed. */
async function killWhileTapping({ page, killBrowser }, minimumCount) {
  let shownCount = 0;
  await new Promise<void>((resolve, reject) => {
    startTapping(page, (count) => {
      shownCount = count;
      if (count >= minimumCount) resolve();
    }).catch(reject);
  });
  await killBrowser();
  return shownCount;
}

test('every tap that was shown survives a kill during fast tapping', async () => {
  const { tapKillCount } = COUNTS[test.info().project.name];
  let app = await launchApp();
  await importBackup(app.page, league(recorded('game')));
  await resume(app.page);

  let savedCount = 0;
  for (let killIndex = 0; killIndex < tapKillCount; killIndex++) {
    const shownCount = await killWhileTapping(app, savedCount + 3 + (killIndex % 7));
    app = await launchApp();
    await resume(app.page);
    savedCount = await readPitchCount(app.page);
    expect(savedCount, `pitch count after kill ${killIndex}`).toBeGreaterThanOrEqual(shownCount);
  }
  await app.page.context().close();
});

/** Returns a backup's games in id order, as JSON that can be compared. */
function serializeGames(backupText) {
  const { games } = JSON.parse(backupText);
  return JSON.stringify(games.sort((a, b) => a.id.localeCompare(b.id)));
}

const readStoredGames = async (page) => serializeGames((await exportBackup(page)).text);

/** Picks by path, because Playwright is slow to send a large buffer to the page. */
async function startImport(page, backupText) {
  const path = test.info().outputPath('backup.json');
  await writeFile(path, backupText);
  await pickFile(page, path, () => button(page, 'Import a backup').click());
}

function waitForImportProgress(page, percent) {
  const hasReached = (minimum) =>
    Number(document.querySelector('[aria-label="Checking the backup"]')?.ariaValueNow) >= minimum;
  return page.waitForFunction(hasReached, percent);
}

test('an import is whole or absent after a kill', async () => {
  const { importKillCount, gameCount } = COUNTS[test.info().project.name];
  let app = await launchApp();
  await importBackup(app.page, league(recorded('existing', 'b s')));
  let storedGames = await readStoredGames(app.page);

  for (let killIndex = 0; killIndex < importKillCount; killIndex++) {
    const backupText = writeBackup(league(...manyGames(gameCount + killIndex)));
    const allowedResults = [storedGames];
    await startImport(app.page, backupText);
    // Kills alternate between staging the games and committing them, each later than the last.
    if (killIndex % 2 === 0) {
      await waitForImportProgress(app.page, 10 + (80 * killIndex) / importKillCount);
    } else {
      await button(app.page, 'Replace').click();
      await app.page.waitForTimeout((killIndex - 1) * 20);
      allowedResults.push(serializeGames(backupText));
    }
    await app.killBrowser();

    app = await launchApp();
    storedGames = await readStoredGames(app.page);
    // Not `toContain`, which would print tens of megabytes on a failure.
    expect(allowedResults.includes(storedGames), `games after kill ${killIndex}`).toBe(true);
  }
  await app.page.context().close();
});
