// Each driver has its own error class, but all of them pass on SQLite's own words.
const says = (error: unknown, words: string) =>
  error instanceof Error && error.message.includes(words);

export const isDiskFull = (error: unknown) => says(error, 'database or disk is full');

/** For a read that can do without its rows, so that a corrupt part of the file spoils no more. */
export function noRowsIfCorrupt(error: unknown): never[] {
  if (says(error, 'database disk image is malformed')) return [];
  throw error;
}
