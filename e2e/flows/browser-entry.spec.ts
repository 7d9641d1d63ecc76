import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';

const BLANK = '<link rel="icon" href="data:,">';
const HELD_FOR_MS = 1000;

const openSettings = (page: Page) => page.getByLabel('Settings', { exact: true }).click();
const ourLevel = (page: Page) => page.getByRole('radio', { name: 'Our level' });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openSettings(page);
  await ourLevel(page).click();
  await expect(ourLevel(page)).toBeChecked();
});

test('a second tab waits, and carries on when the first closes', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('heading', { name: /open in another tab/ })).toBeVisible();

  await page.close();

  await openSettings(second);
  await expect(ourLevel(second)).toBeChecked();
});

/** Runs in a worker, as a closed page's would: it keeps every file in a folder open. */
async function holdFiles(folder: FileSystemDirectoryHandle): Promise<unknown[]> {
  const held = [];
  for await (const entry of folder.values()) {
    held.push(await (entry.kind === 'file' ? entry.createSyncAccessHandle() : holdFiles(entry)));
  }
  return held;
}

test('files that an old worker still holds are waited for, and kept', async ({ page, context }) => {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: BLANK }));
  await Promise.all([page.workers()[0].waitForEvent('close'), page.goto('/blank')]);
  await page.evaluate(
    (script) =>
      new Promise((resolve) => {
        const worker = new Worker(URL.createObjectURL(new Blob([script])));
        Object.assign(window, { worker });
        worker.onmessage = () => resolve(null);
      }),
    `navigator.storage.getDirectory().then(${holdFiles}).then((held) => postMessage((self.held = held).length))`,
  );

  const next = await context.newPage();
  await Promise.all([next.waitForEvent('worker'), next.goto('/')]);
  await next.waitForTimeout(HELD_FOR_MS);
  await page.close();

  await openSettings(next);
  await expect(ourLevel(next)).toBeChecked();
});
