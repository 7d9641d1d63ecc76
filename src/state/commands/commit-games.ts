import type { Journal } from '../../baseball/scoring/journal';
import { cacheChange, type GameUpdate } from '../../storage/cache-update';
import { combine, type Change } from '../../storage/disk';
import { brokenReference, type Rosters } from '../../storage/references';
import { Refusal } from '../../storage/refusal';
import { MISSING } from '../open-games';
import type { Scorebook } from '../scorebook';

/** Writes the changes and the caches that follow from them as one commit, then shows the games. */
export async function commitGames(
  { storage, games, revisions }: Scorebook,
  updates: GameUpdate[],
  changes: Change[],
): Promise<void> {
  await storage.book.commit(combine([...changes, await cacheChange(storage, updates)]));
  for (const { id, game } of updates) {
    games.show(id, game ? { status: 'ready', game: { ...game, id } } : MISSING);
    revisions.note(id);
  }
}

export function checkReferences(journal: Journal, rosters: Rosters): void {
  const fault = brokenReference(journal, rosters);
  if (fault) throw new Refusal(`Not saved: the game ${fault}.`);
}
