import { expect, type BrowserContext, type Page } from '@playwright/test';

/** Exposes the page's SQLite worker to `runSql`. Call it before the app loads. */
export async function exposeDatabase(context: BrowserContext) {
  await context.addInitScript({ path: require.resolve('comlink') });
  await context.addInitScript(`
    window.Worker = class extends Worker {
      constructor(...args) {
        super(...args);
        window.sqlite = Comlink.wrap(this);
      }
    };
  `);
}

/** Runs `sql` on the app's own connection, bypassing its storage layer. */
export const runSql = (page: Page, sql: string) =>
  page.evaluate(`sqlite.query(${JSON.stringify(sql)})`);

/** Drops every later message to the SQLite worker, so that the app's next command never ends. */
export const stallDatabase = (page: Page) =>
  page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });

/** Truncates the JSON of the live game's second log page, which starts at its 31st pitch. */
export async function corruptLiveGame(page: Page) {
  await runSql(page, `UPDATE records SET json = '[{"add":' WHERE key LIKE '%/log/live/0001/'`);
  await page.reload();
}

/** Navigates to an empty page of the same origin, which stops the SQLite worker. */
async function closeApp(page: Page) {
  await page.route('/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route('/favicon.ico', (route) => route.fulfill());
  await page.goto('/closed');
}

/** Returns a handle to every file in the origin's private file system. */
function listFiles(page: Page) {
  return page.evaluateHandle(async () => {
    const entries: FileSystemHandle[] = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (!(entry instanceof FileSystemDirectoryHandle)) continue;
      for await (const child of entry.values()) entries.push(child);
    }
    return entries.filter((entry) => entry instanceof FileSystemFileHandle);
  });
}

/** Closes the app, and returns those of `texts` that occur in its files, free pages and WAL too. */
export async function findInRawFiles(page: Page, texts: string[]) {
  await closeApp(page);
  const files = await listFiles(page);
  const contents = await files.evaluate((handles) =>
    Promise.all(handles.map(async (handle) => (await handle.getFile()).text())),
  );
  return texts.filter((text) => contents.some((content) => content.includes(text)));
}

/** Closes the app, and overwrites the start of its database's header with `text`. */
export async function corruptDatabaseHeader(page: Page, text: string) {
  await closeApp(page);
  const files = await listFiles(page);
  const overwriteHeader = () =>
    files.evaluate(async (handles, data) => {
      for (const handle of handles) {
        const bytes = await (await handle.getFile()).arrayBuffer();
        const position = new TextDecoder('latin1').decode(bytes).indexOf('SQLite format 3');
        if (position < 0) continue;
        const writer = await handle.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position, data });
        await writer.close();
      }
    }, text);
  // Retried, because the worker may hold its file locks for a moment after the page closes.
  await expect(overwriteHeader).toPass();
}
