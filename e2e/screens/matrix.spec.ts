import { test } from '../support/test';
import { expectNoAxeFaults, expectNoLayoutFaults, WINDOWS } from './checks';
import { TOURS } from './tours';

const LAYOUT_CASES = [
  ...Object.keys(WINDOWS).map((windowName) => ({ windowName, fontScale: 1.3 })),
  { windowName: 'phone', fontScale: 1 },
];

const AXE_CASES = [
  { windowName: 'tablet', colorScheme: 'light' },
  { windowName: 'phone', colorScheme: 'dark' },
];

for (const [area, runTour] of Object.entries(TOURS)) {
  for (const { windowName, fontScale } of LAYOUT_CASES) {
    test(`${area} has no layout fault on ${windowName} at font scale ${fontScale}`, async ({
      page,
    }) => {
      await expectNoLayoutFaults(page, runTour, { ...WINDOWS[windowName], fontScale });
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
