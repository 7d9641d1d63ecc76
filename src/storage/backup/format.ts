import { Refusal } from '../refusal';

export const BACKUP_FORMAT = 'baseball-strategy-analytics-backup';
export const BACKUP_VERSION = 1;

const MEGABYTE = 1_000_000;

// Export and import share these limits, so whatever the app can export it can import.
const MOST_BYTES = 250 * MEGABYTE;
/** All but the games' journals. */
const MOST_OUTLINE_BYTES = 25 * MEGABYTE;
const MOST_JOURNAL_BYTES = 5 * MEGABYTE;
const MOST_GAMES = 10_000;

const megabytes = (bytes: number) => `${bytes / MEGABYTE} MB`;

interface Size {
  bytes?: number;
  outlineBytes?: number;
  journalBytes?: number;
  games?: number;
}

/** The limit that a backup of this size passes, in words, or null. */
export function limitPassed(size: Size): string | null {
  const { bytes = 0, outlineBytes = 0, journalBytes = 0, games = 0 } = size;
  if (bytes > MOST_BYTES) return `A backup can be ${megabytes(MOST_BYTES)} at most.`;
  if (outlineBytes > MOST_OUTLINE_BYTES) {
    return `A backup's teams and players can take ${megabytes(MOST_OUTLINE_BYTES)} at most.`;
  }
  if (journalBytes > MOST_JOURNAL_BYTES) {
    return `One game can take ${megabytes(MOST_JOURNAL_BYTES)} at most.`;
  }
  return games > MOST_GAMES ? `A backup can hold ${MOST_GAMES} games at most.` : null;
}

export const NOT_IMPORTED = 'That file was not imported. Nothing was changed.';

export function refuseImport(cause: string): never {
  throw new Refusal(NOT_IMPORTED, cause);
}

export function checkImportSize(size: Size): void {
  const limit = limitPassed(size);
  if (limit) refuseImport(`The file is too large. ${limit}`);
}
