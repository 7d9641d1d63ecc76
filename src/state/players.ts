import { useCallback, useMemo } from 'react';
import type { Player } from '../baseball/player';
import { byNumber, shortName } from '../baseball/player-names';
import { placeholderName } from '../baseball/scoring/placeholders';
import type { NameOf } from '../baseball/scoring/state';
import type { PlayerId, TeamId } from '../baseball/vocabulary';
import { useCatalog } from './context';
import { useSelection, useSource } from './subscriptions';

export const usePlayerLookup = () => useSource(useCatalog().players);

/** A team's players by number, the archived ones included. */
export function usePlayers(teamId: TeamId | null | undefined): readonly Player[] {
  const players = usePlayerLookup();
  return useMemo(
    () => [...players.values()].filter((player) => player.teamId === teamId).sort(byNumber),
    [players, teamId],
  );
}

export const usePlayer = (id: PlayerId | null | undefined) =>
  useSelection(useCatalog().players, (players) => (id ? players.get(id) : undefined));

/** Names any player of a game, a placeholder too. */
export function useNameOf(style: (player: Player) => string = shortName): NameOf {
  const players = usePlayerLookup();
  return useCallback(
    (id) => {
      const player = players.get(id);
      return player ? style(player) : (placeholderName(id) ?? 'Unknown player');
    },
    [players, style],
  );
}
