import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const DISABLED_FEATURES = [
  // These load two hidden pages for each browser context, at over a second of CPU time per test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Our `--disable-features` replaces Playwright's, so this list repeats the ones that matter here.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = PROGRAMS.flatMap((program) => folders.map((folder) => join(folder, program)));
  const path = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!path) {
    throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.');
  }
  return path;
}

/** Playwright's launch options for the system's own Chromium. */
export const getChromiumLaunchOptions = (...extraArguments: string[]) => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join()}`,
    ...extraArguments,
  ],
});
