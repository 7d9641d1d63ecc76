import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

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
export const systemChromium = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
