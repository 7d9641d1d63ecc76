import { expect, type Page } from '@playwright/test';
import { writeBackup } from '../../src/storage/backup/write';
import { button } from './controls';
import { pickFile, sharedFile, toast } from './device';

type Backup = Parameters<typeof writeBackup>[0] | string;

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** In Settings, hands a file to Import. */
export function pickBackup(page: Page, backup: Backup) {
  const content = typeof backup === 'string' ? backup : writeBackup(backup);
  const tap = () => button(page, 'Import a backup').click();
  return pickFile(page, { name: 'backup.json', content }, tap);
}

/** Imports through Settings, and ends on the Games tab. */
export async function importBackup(page: Page, backup: Backup) {
  await openTab(page, 'Settings');
  await pickBackup(page, backup);
  await button(page, 'Replace').click({ timeout: 0 });
  await expect(toast(page)).toHaveText('Backup imported');
  await openTab(page, 'Games');
}

/** Exports through Settings, and stays there. */
export async function exportBackup(page: Page) {
  await openTab(page, 'Settings');
  return sharedFile(page, () => button(page, 'Export a backup').click());
}
