import { Refusal } from '../refusal';

export const BACKUP_FORMAT = 'baseball-strategy-analytics-backup';
export const BACKUP_VERSION = 1;

const MEGABYTE = 1_000_000;

// Export and import share these limits, so whatever the app can export it can import.
const MAX_FILE_BYTES = 500 * MEGABYTE;
/** The outline is the whole file except the games' journals. */
const MAX_OUTLINE_BYTES = 25 * MEGABYTE;
const MAX_JOURNAL_BYTES = 5 * MEGABYTE;
const MAX_GAME_COUNT = 10_000;

const formatMegabytes = (bytes: number) => `${bytes / MEGABYTE} MB`;

interface BackupSize {
  fileBytes?: number;
  outlineBytes?: number;
  /** Of one game. */
  journalBytes?: number;
  gameCount?: number;
}

/** Returns the user-facing text of the first limit that `size` exceeds, or null. */
function findExceededLimit(size: BackupSize): string | null {
  const { fileBytes = 0, outlineBytes = 0, journalBytes = 0, gameCount = 0 } = size;
  if (fileBytes > MAX_FILE_BYTES) {
    return `A backup can be ${formatMegabytes(MAX_FILE_BYTES)} at most.`;
  }
  if (outlineBytes > MAX_OUTLINE_BYTES) {
    return `A backup's teams and players can take ${formatMegabytes(MAX_OUTLINE_BYTES)} at most.`;
  }
  if (journalBytes > MAX_JOURNAL_BYTES) {
    return `One game can take ${formatMegabytes(MAX_JOURNAL_BYTES)} at most.`;
  }
  return gameCount > MAX_GAME_COUNT ? `A backup can hold ${MAX_GAME_COUNT} games at most.` : null;
}

export const NOT_IMPORTED = 'That file was not imported. Nothing was changed.';
export const TRUNCATED = 'The file is cut short or damaged.';

export function refuseImport(cause: string): never {
  throw new Refusal(NOT_IMPORTED, cause);
}

export function checkImportSize(size: BackupSize): void {
  const limit = findExceededLimit(size);
  if (limit) refuseImport(`The file is too large. ${limit}`);
}

export function checkExportSize(size: BackupSize): void {
  const limit = findExceededLimit(size);
  if (limit) throw new Refusal('There is too much for one backup.', limit);
}
