import type { Side } from '../../baseball/vocabulary';
import { useGameSelector } from '../../state/game';
import { useTeam } from '../../state/teams';

export function useTeamName(side: Side): string {
  const teamId = useGameSelector(({ state: { setup } }) =>
    side === 'us' ? setup.ourTeamId : setup.opponentTeamId,
  );
  return useTeam(teamId)?.name ?? 'Unknown team';
}
