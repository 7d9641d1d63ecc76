import { idSchema } from '../../baseball/ids';
import { loadGame } from '../../baseball/scoring/game';
import { journalSchema } from '../../baseball/scoring/journal';
import type { GameId } from '../../baseball/vocabulary';
import type { DataSet } from '../../storage/data-set';
import type { Change } from '../../storage/disk';
import { keys } from '../../storage/keys';
import { logRows } from '../../storage/log';
import type { Scorebook } from '../scorebook';
import { checkReferences, commitGames } from './commit-games';
import { valid } from './outcome';
import { teamRemoval, withRosters } from './rosters';

/** In one commit. Whatever has the id of something stored replaces it. */
export async function addDataSet(scorebook: Scorebook, { games, ...saved }: DataSet) {
  const { change, rosters } = withRosters(scorebook.storage.catalog, saved);
  const updates = games.map(({ id, journal }) => {
    checkReferences(journal, rosters);
    return { id: valid(idSchema, id), game: loadGame(valid(journalSchema, journal)) };
  });
  const logs = updates.map(({ id, game }) => ({
    drop: [keys.log(id)],
    put: logRows(id, game.journal),
  }));
  await commitGames(scorebook, updates, [change, ...logs]);
  scorebook.tables.measureRecorded();
}

export async function removeGames(scorebook: Scorebook, ids: GameId[], also: Change[] = []) {
  const updates = ids.map((id) => ({ id, game: null }));
  await commitGames(scorebook, updates, [{ drop: ids.map(keys.log) }, ...also]);
  scorebook.tables.measureRecorded();
}

/** Sample teams play only each other, so no real game is touched. */
export async function removeSample(scorebook: Scorebook) {
  const { teams, headers } = scorebook.storage.catalog;
  const teamIds = [...teams.get().values()].filter((team) => team.isSample).map(({ id }) => id);
  const games = [...headers.get().values()].filter(({ ourTeamId }) => teamIds.includes(ourTeamId));
  const gameIds = games.map(({ id }) => id);
  await removeGames(scorebook, gameIds, teamIds.map(teamRemoval));
}
