import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './tools/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const baseURL = `http://localhost:${port}`;

// A page of the `app` project lives for seconds, in which optimizing costs more CPU than it saves.
const NO_OPTIMIZING_COMPILERS = '--js-flags=--no-opt --no-maglev --liftoff-only';

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: { width: 1024, height: 768 },
    locale: 'en-US',
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'app',
      use: { launchOptions: getChromiumLaunchOptions(NO_OPTIMIZING_COMPILERS) },
      testDir: 'e2e',
      testIgnore: '**/e2e/{mlb,screens,docs}/**',
      timeout: 90_000,
    },
    { name: 'mlb', testDir: 'e2e/mlb', timeout: 900_000 },
    { name: 'screens', testDir: 'e2e/screens', timeout: 180_000 },
    { name: 'docs', testDir: 'e2e/docs', timeout: 180_000 },
    { name: 'kill', testDir: 'e2e', testMatch: 'kill.spec.ts', timeout: 1_800_000 },
  ],
  webServer: {
    command: `npx vite build --logLevel warn && npx vite preview --port ${port} --strictPort`,
    url: baseURL,
    timeout: 180_000,
  },
});
