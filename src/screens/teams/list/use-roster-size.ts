import { counted } from '../../../baseball/format';
import type { TeamId } from '../../../baseball/vocabulary';
import { usePlayers } from '../../../state/players';

/** "14 players", not counting the archived. */
export function useRosterSize(teamId: TeamId): string {
  const size = usePlayers(teamId).filter((player) => !player.archived).length;
  return size > 0 ? counted(size, 'player') : 'No players yet';
}
