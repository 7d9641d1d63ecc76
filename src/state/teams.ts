import { useMemo } from 'react';
import { compareText } from '../baseball/collation';
import type { Team } from '../baseball/team';
import type { TeamId } from '../baseball/vocabulary';
import { useCatalog } from './context';
import { useSelection, useSource } from './subscriptions';

const ownFirstByName = (a: Team, b: Team) =>
  Number(b.isOwn) - Number(a.isOwn) || compareText(a.name, b.name);

export const useTeamLookup = () => useSource(useCatalog().teams);

export function useTeams(): readonly Team[] {
  const teams = useTeamLookup();
  return useMemo(() => [...teams.values()].sort(ownFirstByName), [teams]);
}

export const useTeam = (id: TeamId | null | undefined) =>
  useSelection(useCatalog().teams, (teams) => (id ? teams.get(id) : undefined));
