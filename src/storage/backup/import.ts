import { completeCaches, gameCacheRows } from '../cache-rebuild';
import type { Disk, Row } from '../disk';
import { logRows } from '../log';
import { inBatches, type OnProgress } from '../progress';
import { playerRow, settingsRow, teamRow } from '../rows';
import type { Backup } from './read';

/** Well under the 16,383 rows that SQLite's limit on variables allows the persister. */
const ROWS_A_COMMIT = 2000;

async function writeRows(book: Disk, rows: Row[]) {
  for (let start = 0; start < rows.length; start += ROWS_A_COMMIT) {
    await book.commit({ put: rows.slice(start, start + ROWS_A_COMMIT) });
  }
}

async function writeGames(book: Disk, gameReaders: Backup['gameReaders']) {
  const rows: Row[] = [];
  for (const readGame of gameReaders) {
    const { id, journal } = await readGame();
    rows.push(...logRows(id, journal), ...gameCacheRows(id, journal));
  }
  await writeRows(book, rows);
}

/** Writes a backup into an empty book that is not in use, over many commits. */
export async function fillBook(book: Disk, backup: Backup, onProgress?: OnProgress) {
  await inBatches(backup.gameReaders, (gameReaders) => writeGames(book, gameReaders), onProgress);
  await writeRows(book, [
    settingsRow({ ...backup.settings, lastBackupAt: backup.exportedAt }),
    ...[...backup.teams.values()].map(teamRow),
    ...[...backup.players.values()].map(playerRow),
  ]);
  await completeCaches(book);
}
