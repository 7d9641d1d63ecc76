import { test as base, expect, type BrowserContext } from '@playwright/test';

export { expect };

/** Collects every request that leaves the app's origin, uncaught error and console error. */
export function watchForFaults(context: BrowserContext, baseURL: string): string[] {
  const faults: string[] = [];
  const appOrigin = new URL(baseURL).origin;

  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== appOrigin) faults.push(`Request to ${url.href}`);
  });
  context.on('weberror', (failure) => faults.push(`Page error: ${failure.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error') faults.push(`Console error: ${message.text()}`);
  });
  return faults;
}

/**
 * Every browser test fails if it has seen a fault. One that provokes a fault on purpose takes it
 * out of the list and checks it: `expect(faults.splice(0)).toEqual([...])`.
 */
export const test = base.extend<{ faults: string[] }>({
  faults: [
    async ({ context, baseURL }, runTest) => {
      const faults = watchForFaults(context, String(baseURL));
      await runTest(faults);
      expect(faults, 'requests to other origins, page errors and console errors').toEqual([]);
    },
    { auto: true },
  ],
});
