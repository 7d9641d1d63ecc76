// A subset of `npm run test:screens`.
import { expectNoAxeFaults, expectNoLayoutFaults, WINDOWS } from './screens/checks';
import { TOURS } from './screens/tours';
import { test } from './support/test';

test('setup has no serious axe violation on a tablet', async ({ page }) => {
  await expectNoAxeFaults(page, TOURS.setup, { ...WINDOWS.tablet, colorScheme: 'dark' });
});

for (const area of ['setup', 'scoring']) {
  test(`${area} has no layout fault on a phone`, async ({ page }) => {
    await expectNoLayoutFaults(page, TOURS[area], WINDOWS.phone);
  });
}
