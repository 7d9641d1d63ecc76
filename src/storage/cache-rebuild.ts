import { gameHeaderSchema, headerOf } from '../baseball/game-header';
import { stateOf } from '../baseball/scoring/game';
import type { Journal } from '../baseball/scoring/journal';
import { summarize } from '../baseball/stats/summary';
import type { GameId } from '../baseball/vocabulary';
import { combine, type Change, type Disk, type Row } from './disk';
import { idsIn, keys } from './keys';
import { readJournal, salvageJournal } from './log';
import { inBatches, type OnProgress } from './progress';
import { headerRow, parseRow, row, summaryRow } from './rows';
import { isSettled } from './summaries';
import { monthChange, teamMonths } from './totals';

/** Raise this whenever the same journal would give another header, summary or total. */
const CACHE_VERSION = 1;

/** A game's header, and its summary if it is settled. */
export function gameCacheRows(id: GameId, journal: Journal): Row[] {
  const state = stateOf(journal);
  const header = headerOf(id, { journal, state });
  return isSettled(header)
    ? [headerRow(header), summaryRow({ header, summary: summarize(state) })]
    : [headerRow(header)];
}

/** Adds the totals once every game's own rows are written. The version goes last. */
export async function completeCaches(book: Disk): Promise<void> {
  const rows = await book.list(keys.headers);
  const headers = rows.flatMap(([, json]) => parseRow(gameHeaderSchema, json) ?? []);
  await inBatches(teamMonths(headers), async (months) => {
    await book.commit(combine(await Promise.all(months.map((month) => monthChange(book, month)))));
  });
  await book.commit({ put: [row(keys.cacheVersion, CACHE_VERSION)] });
}

/** A damaged game stays in the list, under its old header or under what can still be read. */
async function damagedGameChange(book: Disk, id: GameId): Promise<Change> {
  const [json] = await book.get([keys.header(id)]);
  if (parseRow(gameHeaderSchema, json)) return {};
  const journal = await salvageJournal(book, id);
  return journal
    ? { put: [headerRow(headerOf(id, { journal, state: stateOf(journal) }))] }
    : { drop: [keys.header(id)] };
}

async function rebuiltGameChange(book: Disk, id: GameId): Promise<Change> {
  const journal = await readJournal(book, id);
  return journal ? { put: gameCacheRows(id, journal) } : damagedGameChange(book, id);
}

/** If this is cut short the version is missing, so the next start does it again. */
export async function rebuildCaches(book: Disk, onProgress?: OnProgress): Promise<void> {
  await book.commit({ drop: [keys.cacheVersion, keys.summaries, keys.totals] });
  const pageKeys = await book.listKeys(keys.logs);
  const gameIds = new Set(pageKeys.flatMap((key) => idsIn(key, keys.logs).slice(0, 1)));
  const rebuild = async (ids: GameId[]) =>
    book.commit(combine(await Promise.all(ids.map((id) => rebuiltGameChange(book, id)))));
  await inBatches([...gameIds], rebuild, onProgress);
  await completeCaches(book);
}

/** Rebuilds the caches if another release wrote them. */
export async function refreshCaches(book: Disk, onProgress?: OnProgress): Promise<void> {
  const [version] = await book.get([keys.cacheVersion]);
  if (version !== String(CACHE_VERSION)) await rebuildCaches(book, onProgress);
}
