import { journalEntrySchema, journalSchema, type Journal } from '../baseball/scoring/journal';
import type { GameId } from '../baseball/vocabulary';
import type { Change, Disk, Row } from './disk';
import { noRowsIfCorrupt } from './sqlite-errors';
import { keys } from './keys';
import { parseJson, row } from './rows';

/** A journal is stored in pages, so that a tap writes no more in the 15th inning than in the 1st. */
const PAGE_SIZE = 32;

const pageRow = (id: GameId, journal: Journal, page: number) =>
  row(keys.logPage(id, page), journal.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE));

export const logRows = (id: GameId, journal: Journal): Row[] =>
  Array.from({ length: Math.ceil(journal.length / PAGE_SIZE) }, (_, page) =>
    pageRow(id, journal, page),
  );

/** Stores a journal whose last entry, `seq`, has just been appended or undone. */
export function lastPageChange(id: GameId, journal: Journal, seq: number): Change {
  const page = Math.floor(seq / PAGE_SIZE);
  return journal.length > page * PAGE_SIZE
    ? { put: [pageRow(id, journal, page)] }
    : { drop: [keys.logPage(id, page)] };
}

/** The entries, not yet checked, up to the first page that is missing or is not a list. */
async function readPages(book: Disk, id: GameId) {
  const entries: unknown[] = [];
  for (const [key, json] of await book.list(keys.log(id)).catch(noRowsIfCorrupt)) {
    const page = parseJson(json);
    const isNext = key === keys.logPage(id, entries.length / PAGE_SIZE);
    if (!isNext || !Array.isArray(page)) return { entries, isWhole: false };
    entries.push(...(page as unknown[]));
  }
  return { entries, isWhole: true };
}

/** Null when the log is damaged. */
export async function readJournal(book: Disk, id: GameId): Promise<Journal | null> {
  const { entries, isWhole } = await readPages(book, id);
  return isWhole ? (journalSchema.safeParse(entries).data ?? null) : null;
}

/** A damaged log's entries up to the damage. Null when even its setup is lost. */
export async function salvageJournal(book: Disk, id: GameId): Promise<Journal | null> {
  const { entries } = await readPages(book, id);
  const damage = entries.findIndex((entry) => !journalEntrySchema.safeParse(entry).success);
  return journalSchema.safeParse(damage < 0 ? entries : entries.slice(0, damage)).data ?? null;
}
