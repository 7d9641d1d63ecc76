import type { Player } from '../baseball/player';
import { playersInJournal, type Journal } from '../baseball/scoring/journal';
import type { Team } from '../baseball/team';
import type { PlayerId, TeamId } from '../baseball/vocabulary';
import { byId, type DataSet } from './data-set';

export interface Rosters {
  teams: ReadonlyMap<TeamId, Team>;
  players: ReadonlyMap<PlayerId, Player>;
}

export const rostersOf = ({ teams, players }: Omit<DataSet, 'games'>): Rosters => ({
  teams: byId(teams),
  players: byId(players),
});

const setupsIn = (journal: Journal) =>
  journal
    .flatMap(({ add = [], replace = [] }) => [...add, ...replace])
    .flatMap((event) => (event.type === 'setup' ? event.setup : []));

/**
 * What is wrong with the teams and players that a journal names, or null. Earlier versions of an
 * event count too, since Undo can bring them back.
 */
export function brokenReference(journal: Journal, { teams, players }: Rosters): string | null {
  const teamIds = new Set<TeamId>();
  for (const { ourTeamId, opponentTeamId } of setupsIn(journal)) {
    const [ours, theirs] = [teams.get(ourTeamId), teams.get(opponentTeamId)];
    if (!ours || !theirs) return 'names a team that does not exist';
    if (ours === theirs) return 'has a team playing itself';
    if (ours.isSample !== theirs.isSample) return 'has a sample team playing a real one';
    teamIds.add(ourTeamId).add(opponentTeamId);
  }
  for (const id of playersInJournal(journal)) {
    const player = players.get(id);
    if (!player) return 'names a player who does not exist';
    if (!teamIds.has(player.teamId)) return 'names a player who is on neither team';
  }
  return null;
}
