import AxeBuilder from '@axe-core/playwright';
import { sheet } from '../support/controls';
import { expect } from '../support/test';
import { NAME_WORDS } from './fixture';
import { findControlFaults, findTextFaults } from './layout-faults';

const MIN_TARGET_SIZE = 44;
const STANDARD_FONT_SIZE = 16;

/** `keyboardHeight` approximates the iOS keyboard with its suggestion bar. */
export const WINDOWS = {
  largeTablet: { viewport: { width: 1366, height: 1024 }, keyboardHeight: 500 },
  tablet: { viewport: { width: 1024, height: 768 }, keyboardHeight: 410 },
  portraitTablet: { viewport: { width: 820, height: 1180 }, keyboardHeight: 340 },
  splitView: { viewport: { width: 507, height: 768 }, keyboardHeight: 410 },
  phone: { viewport: { width: 390, height: 844 }, keyboardHeight: 340 },
  landscapePhone: { viewport: { width: 844, height: 390 }, keyboardHeight: 210 },
};

/** Runs in the page. Resolves once no node has been added or removed for `frameCount` frames. */
async function waitForStableDom(frameCount) {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { childList: true, subtree: true });
  await document.fonts.ready;
  for (; stableFrameCount < frameCount; stableFrameCount++) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

async function waitForLayout(page) {
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
  await page.evaluate(waitForStableDom, 3);
}

/** Returns the top sheet, or the screen if no sheet is open. */
const getTopLayer = async (page) =>
  (await sheet(page).count()) > 0 ? sheet(page) : page.locator('#root');

async function findLayoutFaults(page, allowsSplitWords) {
  await waitForLayout(page);
  const layer = await getTopLayer(page);
  return [
    ...(await layer.evaluate(findTextFaults, { nameWords: NAME_WORDS, allowsSplitWords })),
    ...(await layer.evaluate(findControlFaults, MIN_TARGET_SIZE)),
  ];
}

/** Runs in the page. Scrolls to `field`, as a device does on focus, and measures its visible part. */
function measureVisibleHeight(field) {
  field.scrollIntoView({ block: 'nearest' });
  return new Promise((resolve) => {
    const observer = new IntersectionObserver(([entry]) => {
      observer.disconnect();
      resolve(Math.ceil(entry.intersectionRect.height));
    });
    observer.observe(field);
  });
}

/** Shrinks the window by `keyboardHeight`, and finds the text fields that are hidden on focus. */
async function findKeyboardFaults(page, keyboardHeight) {
  const fields = (await getTopLayer(page)).getByRole('textbox');
  if ((await fields.count()) === 0) return [];

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - keyboardHeight });
  await waitForLayout(page);
  const faults = [];
  for (const field of await fields.all()) {
    await field.focus();
    const visibleHeight = await field.evaluate(measureVisibleHeight);
    if (visibleHeight >= MIN_TARGET_SIZE) continue;
    faults.push(
      `Keyboard leaves ${visibleHeight} pt of "${await field.getAttribute('aria-label')}"`,
    );
  }
  await page.setViewportSize({ width, height });
  return faults;
}

/** Returns axe's serious and critical violations. */
async function findAxeFaults(page) {
  await waitForLayout(page);
  // Legacy mode skips the blank page that axe opens to merge the results of several frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  if ((await sheet(page).count()) > 0) axe.include('[role=dialog]');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Sets the browser's font size, which stands in for the system's text size. */
export async function setFontScale(page, fontScale) {
  const devTools = await page.context().newCDPSession(page);
  const standard = Math.round(STANDARD_FONT_SIZE * fontScale);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard } });
}

export async function expectNoLayoutFaults(
  page,
  runTour,
  { viewport, keyboardHeight, allowsSplitWords = false },
) {
  await page.setViewportSize(viewport);
  await runTour(page, async (name) => {
    expect.soft(await findLayoutFaults(page, allowsSplitWords), name).toEqual([]);
    expect.soft(await findKeyboardFaults(page, keyboardHeight), name).toEqual([]);
  });
}

export async function expectNoAxeFaults(page, runTour, { viewport, colorScheme }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await runTour(page, async (name) => expect.soft(await findAxeFaults(page), name).toEqual([]));
}
