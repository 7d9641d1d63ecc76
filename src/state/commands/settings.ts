import { settingsRow } from '../../storage/rows';
import { settingsSchema, type Settings } from '../../storage/settings';
import type { Scorebook } from '../scorebook';
import { valid } from './outcome';

export async function updateSettings({ storage }: Scorebook, changes: Partial<Settings>) {
  const settings = valid(settingsSchema, { ...storage.catalog.settings.get(), ...changes });
  await storage.book.commit({ put: [settingsRow(settings)] });
}
