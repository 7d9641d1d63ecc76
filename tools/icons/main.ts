import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../chromium';
import { runCommand } from '../command';
import { DRAWINGS, SIDE } from './drawing';

runCommand(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    await page.goto(`data:image/svg+xml,${encodeURIComponent(drawing)}`);
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
