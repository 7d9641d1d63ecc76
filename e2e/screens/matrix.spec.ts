import { button } from '../support/controls';
import { expect, test } from '../support/test';
import { expectNoAxeFaults, expectNoLayoutFaults, setFontScale, WINDOWS } from './checks';
import { TOURS } from './tours';

/** The largest size that iOS offers outside its accessibility sizes is 1.353. */
const LARGE_FONT_SCALE = 1.375;
/** The largest accessibility size of iOS. */
const LARGEST_FONT_SCALE = 3.5;

const AXE_CASES = [
  { windowName: 'tablet', colorScheme: 'light' },
  { windowName: 'phone', colorScheme: 'dark' },
];

test('large text scales body text', async ({ page }) => {
  await setFontScale(page, LARGE_FONT_SCALE);
  await page.goto('/');
  const buttonText = button(page, 'Make your team').getByText('Make your team');
  await expect(buttonText).toHaveCSS('font-size', `${17 * LARGE_FONT_SCALE}px`);
});

for (const [area, runTour] of Object.entries(TOURS)) {
  for (const windowName of Object.keys(WINDOWS)) {
    test(`${area} has no layout fault on ${windowName}`, async ({ page }) => {
      await expectNoLayoutFaults(page, runTour, WINDOWS[windowName]);
    });

    test(`${area} has no layout fault on ${windowName} with large text`, async ({ page }) => {
      await setFontScale(page, LARGE_FONT_SCALE);
      await expectNoLayoutFaults(page, runTour, WINDOWS[windowName]);
    });
  }

  for (const windowName of ['tablet', 'phone']) {
    test(`${area} hides no text on ${windowName} with the largest text`, async ({ page }) => {
      await setFontScale(page, LARGEST_FONT_SCALE);
      await expectNoLayoutFaults(page, runTour, { ...WINDOWS[windowName], allowsSplitWords: true });
    });
  }

  for (const { windowName, colorScheme } of AXE_CASES) {
    test(`${area} has no serious axe violation on ${windowName} in ${colorScheme}`, async ({
      page,
    }) => {
      await expectNoAxeFaults(page, runTour, { ...WINDOWS[windowName], colorScheme });
    });
  }
}
