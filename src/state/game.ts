import { createContext, use, useMemo } from 'react';
import type { Gesture } from '../baseball/scoring/gestures';
import type { GameId } from '../baseball/vocabulary';
import { createVariable, type Source } from '../storage/source';
import { useCommands } from './commands';
import type { GestureInput } from './commands/scoring';
import { useScorebook } from './context';
import { MISSING, type GameSlot, type OpenGame } from './open-games';
import { useSelection, useSource, useWhileFocused } from './subscriptions';

export type { OpenGame };

function useSlot(id: GameId | undefined): Source<GameSlot> {
  const { games } = useScorebook();
  return useMemo(() => (id === undefined ? createVariable(MISSING) : games.watch(id)), [games, id]);
}

/** Loads a game, and holds it for as long as the caller is mounted. */
export const useGame = (id: GameId | undefined) => useSource(useWhileFocused(useSlot(id)));

export type HeldGame = Source<OpenGame> & { id: GameId };

/** Keeps the last game once it is deleted, for the moment until its readers unmount. */
function holdGame(id: GameId, { get, subscribe }: Source<GameSlot>): HeldGame {
  let last: OpenGame | undefined;
  function latest() {
    const slot = get();
    if (slot.status === 'ready') last = slot.game;
    if (!last) throw new Error('The game has not been loaded.');
    return last;
  }
  return { id, subscribe, get: latest };
}

export const GameContext = createContext<HeldGame | null>(null);

/** For whoever provides `GameContext`, once the status is ready. A tap does not render it again. */
export function useGameLoader(id: GameId) {
  const slot = useSlot(id);
  const { get, subscribe } = useWhileFocused(slot);
  const game = useMemo(() => holdGame(id, { get, subscribe }), [id, get, subscribe]);
  return { status: useSelection(slot, ({ status }) => status), game };
}

export function useHeldGame(): HeldGame {
  const game = use(GameContext);
  if (!game) throw new Error('This hook needs a GameGate above it.');
  return game;
}

export const useGameId = () => useHeldGame().id;

/** Renders again only when the part changes. `select` must not build a new object. */
export const useGameSelector = <Part>(select: (game: OpenGame) => Part) =>
  useSelection(useHeldGame(), select);

export const useOpenGame = () => useSource(useHeldGame());

export function useGameCommands() {
  const id = useGameId();
  const { prepareGesture, applyGesture, undo } = useCommands();
  return useMemo(
    () => ({
      prepare: (gesture: Gesture) => prepareGesture(id, gesture),
      apply: (gesture: GestureInput) => applyGesture(id, gesture),
      undo: () => undo(id),
    }),
    [id, prepareGesture, applyGesture, undo],
  );
}
