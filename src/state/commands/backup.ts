import { dayOf } from '../../baseball/day';
import type { GameHeader } from '../../baseball/game-header';
import type { Anchor } from '../../device/device';
import { exportBook } from '../../storage/backup/export';
import { checkImportSize } from '../../storage/backup/format';
import { fillBook } from '../../storage/backup/import';
import { readBackup } from '../../storage/backup/read';
import type { OnProgress } from '../../storage/progress';
import type { Scorebook } from '../scorebook';
import { updateSettings } from './settings';

export interface Contents {
  teams: number;
  players: number;
  games: number;
}

/** A backup that has been checked and written aside, and now waits for the coach's word. */
export interface PreparedImport {
  fileName: string;
  exportedAt: string;
  contents: Contents;
}

const NOT_COUNTED = { done: 0, total: 0 };

export interface ExportedBackup {
  exportedAt: string;
  /** False if the share sheet may have been cancelled. `lastBackupAt` is then unchanged. */
  isRecorded: boolean;
  /** The games that the file omits. */
  damagedGames: GameHeader[];
}

/** The queue does not wait for the share sheet. */
export async function exportBackup(
  scorebook: Scorebook,
  onProgress?: OnProgress,
  anchor?: Anchor,
): Promise<ExportedBackup> {
  const { device, storage, queue } = scorebook;
  const now = device.now();
  const name = `scorebook-backup-${dayOf(now)}.json`;
  const writer = device.createFileWriter({ name, type: 'backup' });
  const damagedGames = await queue(() => exportBook(storage, writer, now, onProgress));
  const exportedAt = now.toISOString();
  const isRecorded = (await writer.shareFile(anchor)) === 'saved';
  if (isRecorded) await queue(() => updateSettings(scorebook, { lastBackupAt: exportedAt }));
  return { exportedAt, isRecorded, damagedGames };
}

/**
 * Asks for a file and checks all of it, changing nothing that the app shows. `finishImport` or
 * `cancelImport` comes next. Null when no file is picked.
 */
export async function prepareImport(
  { device, storage, queue }: Scorebook,
  onProgress?: OnProgress,
): Promise<PreparedImport | null> {
  const file = await device.pickFile();
  if (!file) return null;
  checkImportSize({ fileBytes: file.size });
  onProgress?.(NOT_COUNTED);
  const backup = await readBackup(file);
  await queue(() => storage.stageBook((book) => fillBook(book, backup, onProgress)));
  const { exportedAt, teams, players, gameReaders } = backup;
  const contents = { teams: teams.size, players: players.size, games: gameReaders.length };
  return { fileName: file.name, exportedAt, contents };
}

export const cancelImport = ({ storage }: Scorebook) => storage.discardStagedBook();

async function replaceData({ games, revisions, tables }: Scorebook, replace: () => Promise<void>) {
  try {
    await games.reloadAfter(replace);
  } finally {
    revisions.note();
    tables.measureRecorded();
  }
}

export const finishImport = (scorebook: Scorebook) =>
  replaceData(scorebook, () => scorebook.storage.adoptStagedBook(scorebook.device.now()));

/** Takes the last import back. The imported data is kept in turn, so this can be undone too. */
export const swapBack = (scorebook: Scorebook) =>
  replaceData(scorebook, () => scorebook.storage.swapBack(scorebook.device.now()));

export async function erase(scorebook: Scorebook) {
  await replaceData(scorebook, () => scorebook.storage.erase());
  await scorebook.device.eraseTemporaryFiles();
}
