import { useState } from 'react';
import type { PlayerId } from '../../baseball/vocabulary';
import { useGame } from '../../state/game';
import { useGameHeaders, type GameHeader } from '../../state/game-headers';
import { usePlayerLookup } from '../../state/players';

/** The setup of the latest matching game that was played, or failing that scheduled. */
export function useLastSetup(matches: (header: GameHeader) => boolean) {
  // As they stood on opening, so that the game being set up never becomes its own last game.
  const [headers] = useState(useGameHeaders());
  const candidates = headers.filter(matches);
  const last = candidates.find(({ status }) => status !== 'scheduled') ?? candidates[0];
  const slot = useGame(last?.id);
  return {
    isLoading: slot.status === 'loading',
    setup: slot.status === 'ready' ? slot.game.state.setup : undefined,
  };
}

/** Whether a player of an earlier lineup is still on the roster. */
export function useIsAvailable() {
  const players = usePlayerLookup();
  return (id: PlayerId) => players.get(id)?.archived === false;
}
