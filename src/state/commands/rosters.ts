import { counted } from '../../baseball/format';
import { sideOf } from '../../baseball/game-header';
import { playerSchema, type Player } from '../../baseball/player';
import { teamSchema, type Team } from '../../baseball/team';
import type { PlayerId, TeamId } from '../../baseball/vocabulary';
import type { Catalog } from '../../storage/catalog';
import { byId } from '../../storage/data-set';
import type { Change } from '../../storage/disk';
import { keys } from '../../storage/keys';
import type { Rosters } from '../../storage/references';
import { Refusal } from '../../storage/refusal';
import { playerRow, teamRow } from '../../storage/rows';
import type { Storage } from '../../storage/storage';
import type { Scorebook } from '../scorebook';
import { valid } from './outcome';

const including = <Item extends { id: string }>(all: ReadonlyMap<string, Item>, items: Item[]) =>
  items.length === 0 ? all : byId([...all.values(), ...items]);

/** The change that saves these teams and players, and the rosters as they will then stand. */
export function withRosters(
  catalog: Catalog,
  saved: { teams?: readonly Team[]; players?: readonly Player[] },
): { change: Change; rosters: Rosters } {
  const teams = (saved.teams ?? []).map((team) => valid(teamSchema, team));
  const players = (saved.players ?? []).map((player) => valid(playerSchema, player));
  const rosters = {
    teams: including(catalog.teams.get(), teams),
    players: including(catalog.players.get(), players),
  };
  for (const { id, teamId } of players) {
    if (!rosters.teams.has(teamId)) throw new Refusal('That team has been deleted.');
    const before = catalog.players.get().get(id);
    if (before && before.teamId !== teamId) throw new Refusal('A player cannot change teams.');
  }
  return { change: { put: [...teams.map(teamRow), ...players.map(playerRow)] }, rosters };
}

export const teamRemoval = (id: TeamId): Change => ({ drop: [keys.team(id), keys.roster(id)] });

/** Searches the logs' text, so that a damaged game and an edit that can be undone count too. */
const isInAnyLog = ({ book }: Storage, id: string) => book.contains(keys.logs, JSON.stringify(id));

export async function saveTeam(
  { storage }: Scorebook,
  team: Team,
  players: readonly Player[] = [],
) {
  await storage.book.commit(withRosters(storage.catalog, { teams: [team], players }).change);
}

export async function deleteTeam({ storage }: Scorebook, id: TeamId) {
  const games = [...storage.catalog.headers.get().values()].filter((game) => sideOf(game, id));
  if (games.length > 0) {
    throw new Refusal(
      `This team is used in ${counted(games.length, 'game')}, so it cannot be deleted.`,
    );
  }
  if (await isInAnyLog(storage, id)) {
    throw new Refusal('A game was first set up with this team, so it cannot be deleted.');
  }
  await storage.book.commit(teamRemoval(id));
}

export async function savePlayers({ storage }: Scorebook, players: readonly Player[]) {
  await storage.book.commit(withRosters(storage.catalog, { players }).change);
}

function existingPlayer({ storage }: Scorebook, id: PlayerId): Player {
  const player = storage.catalog.players.get().get(id);
  if (!player) throw new Refusal('That player has been deleted.');
  return player;
}

/** A player whom any game names is archived instead, and keeps his history. */
export async function deletePlayer(scorebook: Scorebook, id: PlayerId) {
  const player = existingPlayer(scorebook, id);
  if (await isInAnyLog(scorebook.storage, id)) {
    await savePlayers(scorebook, [{ ...player, archived: true }]);
    return 'archived';
  }
  await scorebook.storage.book.commit({ drop: [keys.player(player.teamId, id)] });
  return 'deleted';
}

export async function restorePlayer(scorebook: Scorebook, id: PlayerId) {
  await savePlayers(scorebook, [{ ...existingPlayer(scorebook, id), archived: false }]);
}
