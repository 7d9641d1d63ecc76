import { useMemo } from 'react';
import { oldestFirst, type GameHeader } from '../baseball/game-header';
import type { GameId } from '../baseball/vocabulary';
import { useCatalog } from './context';
import { useSelection, useSource, useWhileFocused } from './subscriptions';

export type { GameHeader };

/** Every game, the latest first. */
export function useGameHeaders(): readonly GameHeader[] {
  const headers = useSource(useWhileFocused(useCatalog().headers));
  return useMemo(() => [...headers.values()].sort((a, b) => oldestFirst(b, a)), [headers]);
}

export const useGameHeader = (id: GameId) =>
  useSelection(useWhileFocused(useCatalog().headers), (headers) => headers.get(id));
