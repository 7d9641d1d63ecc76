import { test } from '../support/test';
import { expectNoAxeFaults, expectNoLayoutFaults, WINDOWS } from './checks';
import { TOURS } from './tours';

const AXE_CASES = [
  { windowName: 'tablet', colorScheme: 'light' },
  { windowName: 'phone', colorScheme: 'dark' },
];

for (const [area, runTour] of Object.entries(TOURS)) {
  for (const windowName of Object.keys(WINDOWS)) {
    test(`${area} has no layout fault on ${windowName}`, async ({ page }) => {
      await expectNoLayoutFaults(page, runTour, WINDOWS[windowName]);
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
