import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** The taps that make the app share, print or ask for a file. */
type Gesture = () => Promise<unknown>;

/** The toast on screen, if there is one. */
export const toast = (page: Page) => page.locator('#toasts > *');

/** The file that a gesture hands to the share sheet. A byte order mark stays in `text`. */
export async function sharedFile(page: Page, gesture: Gesture) {
  const [download] = await Promise.all([page.waitForEvent('download'), gesture()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, text: await readFile(path, 'utf8') };
}

/** Answers the picker that a gesture opens, with the file at a path or with one made up here. */
export async function pickFile(
  page: Page,
  file: string | { name: string; content: string | Uint8Array },
  gesture: Gesture,
) {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), gesture()]);
  await picker.setFiles(
    typeof file === 'string'
      ? file
      : {
          name: file.name,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(file.content),
        },
  );
}

/** The document that a gesture prints, opened in a tab of its own to read or to make a PDF of. */
export async function printedPage(page: Page, gesture: Gesture) {
  await Promise.all([page.waitForEvent('frameattached'), gesture()]);
  const { name, html } = await page
    .locator('#printed-page')
    .evaluate((frame: HTMLIFrameElement) => ({ name: frame.title, html: frame.srcdoc }));

  const sheet = await page.context().newPage();
  await sheet.emulateMedia({ media: 'print' });
  await sheet.setContent(html);
  await page.bringToFront();
  const pdf = (path?: string) => sheet.pdf({ path, preferCSSPageSize: true });
  return { name, html, sheet, pdf };
}
