import { loadGame, type Game } from '../baseball/scoring/game';
import type { GameId } from '../baseball/vocabulary';
import { readJournal } from '../storage/log';
import type { Queue } from '../storage/queue';
import { createVariable, type Source, type Variable } from '../storage/source';
import type { Storage } from '../storage/storage';

export type OpenGame = Game & { id: GameId };

export type GameSlot =
  { status: 'loading' | 'missing' | 'damaged' } | { status: 'ready'; game: OpenGame };

const LOADING: GameSlot = { status: 'loading' };
const DAMAGED: GameSlot = { status: 'damaged' };
export const MISSING: GameSlot = { status: 'missing' };

/** The games that screens are showing. No other game's log is in memory. */
export interface OpenGames {
  /** Subscribing loads the game, and it is released when its last subscriber leaves. */
  watch(id: GameId): Source<GameSlot>;
  /** From memory if it is open, else from disk. Only for a task in the queue. */
  read(id: GameId): Promise<GameSlot>;
  /** Shows a game as it has just been saved. */
  show(id: GameId, slot: GameSlot): void;
  /** Closes every game while the data under them is replaced, then loads them again. */
  reloadAfter(replaceData: () => Promise<void>): Promise<void>;
}

export function createOpenGames(storage: Storage, queue: Queue, onRelease: () => void): OpenGames {
  const open = new Map<GameId, { slot: Variable<GameSlot>; subscribers: number }>();
  const slotOf = (id: GameId) => open.get(id)?.slot.get() ?? LOADING;
  const show = (id: GameId, slot: GameSlot) => open.get(id)?.slot.set(slot);

  async function read(id: GameId): Promise<GameSlot> {
    if (slotOf(id).status === 'ready') return slotOf(id);
    if (!storage.catalog.header(id)) return MISSING;
    const journal = await readJournal(storage.book, id);
    return journal ? { status: 'ready', game: { ...loadGame(journal), id } } : DAMAGED;
  }

  const load = async (id: GameId) => show(id, await read(id).catch(() => DAMAGED));

  function releaseIfUnused(id: GameId) {
    if (open.get(id)?.subscribers !== 0) return;
    open.delete(id);
    onRelease();
  }

  function subscribe(id: GameId, listener: () => void) {
    if (!open.has(id)) void queue(() => load(id));
    const held = open.get(id) ?? { slot: createVariable(LOADING), subscribers: 0 };
    open.set(id, held);
    held.subscribers += 1;
    const unsubscribe = held.slot.subscribe(listener);
    return () => {
      unsubscribe();
      held.subscribers -= 1;
      // Later, so that a screen which replaces another takes the game over without reloading it.
      if (held.subscribers === 0) void queue(() => releaseIfUnused(id));
    };
  }

  return {
    watch: (id) => ({ get: () => slotOf(id), subscribe: (listener) => subscribe(id, listener) }),
    read,
    show,
    async reloadAfter(replaceData) {
      for (const id of open.keys()) show(id, LOADING);
      try {
        await replaceData();
      } finally {
        for (const id of [...open.keys()]) await load(id);
      }
    },
  };
}
