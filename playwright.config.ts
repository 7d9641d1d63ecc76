import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './tools/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const baseURL = `http://localhost:${port}`;

// In a page that lives for seconds, V8's optimizing compilers cost more CPU time than they save.
const SHORT_TEST_OPTIONS = {
  timeout: 180_000,
  use: {
    launchOptions: getChromiumLaunchOptions('--js-flags=--no-opt --no-maglev --liftoff-only'),
  },
};

export default defineConfig({
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    viewport: { width: 1024, height: 768 },
    locale: 'en-US',
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'e2e', testMatch: '**/e2e/*.spec.ts', ...SHORT_TEST_OPTIONS },
    { name: 'flows', testDir: 'e2e/flows', ...SHORT_TEST_OPTIONS },
    { name: 'screens', testDir: 'e2e/screens', timeout: 300_000 },
    { name: 'mlb', testDir: 'e2e/mlb', timeout: 900_000 },
    { name: 'docs', testDir: 'e2e/docs', timeout: 180_000 },
    { name: 'kill', testDir: 'e2e', testMatch: 'kill.spec.ts', timeout: 1_800_000 },
  ],
  webServer: {
    command: `npx vite build --logLevel warn && npx vite preview --port ${port} --strictPort`,
    url: baseURL,
    timeout: 180_000,
  },
});
