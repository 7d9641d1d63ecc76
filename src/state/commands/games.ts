import { loadGame } from '../../baseball/scoring/game';
import { newJournal } from '../../baseball/scoring/journal';
import { validateSetup, type Setup } from '../../baseball/scoring/setup';
import type { GameId } from '../../baseball/vocabulary';
import { keys } from '../../storage/keys';
import { logRows, salvageJournal } from '../../storage/log';
import { Refusal } from '../../storage/refusal';
import type { Scorebook } from '../scorebook';
import { commitGames } from './commit-games';
import { addDataSet, removeGames } from './data-sets';
import { entryFor, readyGame, stamped } from './scoring';

export async function createGame(
  scorebook: Scorebook,
  setup: Setup,
  status: 'scheduled' | 'live',
): Promise<GameId> {
  const [error] = validateSetup(setup);
  if (error && status === 'live') throw new Refusal(error.message);
  const now = scorebook.device.now();
  const journal = newJournal(setup).map((entry) => stamped(entry, now));
  if (status === 'live') journal.push(entryFor(loadGame(journal), { type: 'start' }, now));

  const id = scorebook.device.newId();
  await addDataSet(scorebook, { teams: [], players: [], games: [{ id, journal }] });
  return id;
}

export const deleteGame = (scorebook: Scorebook, id: GameId) => removeGames(scorebook, [id]);

/** Tries again to read a game that could not be read. */
export async function reloadGame(scorebook: Scorebook, id: GameId) {
  scorebook.games.show(id, { status: 'ready', game: await readyGame(scorebook, id) });
}

/** Cuts a damaged game's log off where the damage begins. */
export async function salvageGame(scorebook: Scorebook, id: GameId) {
  const journal = await salvageJournal(scorebook.storage.book, id);
  if (!journal) throw new Refusal('No part of this game can be read.');
  const log = { drop: [keys.log(id)], put: logRows(id, journal) };
  await commitGames(scorebook, [{ id, game: loadGame(journal) }], [log]);
}
