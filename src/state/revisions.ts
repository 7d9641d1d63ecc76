import type { GameId } from '../baseball/vocabulary';
import { createVariable, type Source } from '../storage/source';

/** Counts the changes to games, so that figures read from them know when to be read again. */
export interface Revisions {
  /** A number that grows with every change, other than to the game given. */
  watch(exceptGameId?: GameId): Source<number>;
  /** Without an id, any game may have changed. */
  note(id?: GameId): void;
}

export function createRevisions(): Revisions {
  const total = createVariable(0);
  const byGame = new Map<GameId | undefined, number>();
  const countOf = (id: GameId | undefined) => byGame.get(id) ?? 0;
  return {
    watch: (exceptGameId) => ({
      get: () => total.get() - countOf(exceptGameId),
      subscribe: total.subscribe,
    }),
    note(id) {
      if (id !== undefined) byGame.set(id, countOf(id) + 1);
      total.set(total.get() + 1);
    },
  };
}
