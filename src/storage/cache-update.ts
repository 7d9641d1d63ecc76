import { headerOf, type GameHeader, type SummarizedGame } from '../baseball/game-header';
import type { Game } from '../baseball/scoring/game';
import { summarize } from '../baseball/stats/summary';
import type { GameId } from '../baseball/vocabulary';
import { combine, type Change } from './disk';
import { keys } from './keys';
import { headerRow, summaryRow } from './rows';
import type { Storage } from './storage';
import { isSettled } from './summaries';
import { monthChange, teamMonths } from './totals';

/** A game as it is about to stand. Null deletes it. */
export interface GameUpdate {
  id: GameId;
  game: Game | null;
}

interface Revision {
  id: GameId;
  before: GameHeader | undefined;
  after: GameHeader | undefined;
  settled: SummarizedGame | undefined;
}

function revise({ id, game }: GameUpdate, before: GameHeader | undefined): Revision {
  if (!game) return { id, before, after: undefined, settled: undefined };
  const header = headerOf(id, game);
  const settled = isSettled(header) ? { header, summary: summarize(game.state) } : undefined;
  return { id, before, after: header, settled };
}

function headerChange({ id, before, after }: Revision): Change {
  if (!after) return { drop: [keys.header(id)] };
  return JSON.stringify(before) === JSON.stringify(after) ? {} : { put: [headerRow(after)] };
}

function summaryChange({ id, before, settled }: Revision): Change {
  if (settled) return { put: [summaryRow(settled)] };
  return before && isSettled(before) ? { drop: [keys.summary(id)] } : {};
}

async function totalsChange({ book, catalog }: Storage, revisions: Revision[]): Promise<Change> {
  const versions = revisions.flatMap(({ before, after }) => [before ?? [], after ?? []].flat());
  const staleKeys = teamMonths(versions).map(({ key }) => key);
  if (staleKeys.length === 0) return {};

  const headers = new Map(catalog.headers.get());
  for (const { id, after } of revisions) {
    if (after) headers.set(id, after);
    else headers.delete(id);
  }
  const unsaved = revisions.flatMap(({ settled }) => settled ?? []);
  const changes: Change[] = [{ drop: staleKeys }];
  for (const month of teamMonths(headers.values())) {
    if (staleKeys.includes(month.key)) changes.push(await monthChange(book, month, unsaved));
  }
  return combine(changes);
}

/** What keeps the caches true when these games change. For an ordinary pitch, that is nothing. */
export async function cacheChange(storage: Storage, updates: GameUpdate[]): Promise<Change> {
  const revisions = updates.map((update) => revise(update, storage.catalog.header(update.id)));
  return combine([
    ...revisions.map(headerChange),
    ...revisions.map(summaryChange),
    await totalsChange(storage, revisions),
  ]);
}
