import { oldestFirst, type GameHeader } from '../../baseball/game-header';
import { readJournal } from '../log';
import { inBatches, type OnProgress } from '../progress';
import { brokenReference, rostersOf } from '../references';
import type { Storage } from '../storage';
import { assembleBackup, gameLine } from './write';

/** The book as a backup file's text. A damaged game is left out, as an import would refuse it. */
export async function exportBook(
  { book, catalog }: Storage,
  exportedAt: Date,
  onProgress?: OnProgress,
) {
  const teams = [...catalog.teams.get().values()];
  const players = [...catalog.players.get().values()].filter(({ teamId }) =>
    catalog.teams.get().has(teamId),
  );
  const rosters = rostersOf({ teams, players });
  const lines: string[] = [];
  const leftOut: GameHeader[] = [];

  async function addGames(headers: GameHeader[]) {
    const journals = await Promise.all(headers.map(({ id }) => readJournal(book, id)));
    for (const [index, header] of headers.entries()) {
      const journal = journals[index];
      if (!journal || brokenReference(journal, rosters)) leftOut.push(header);
      else lines.push(gameLine({ id: header.id, journal }));
    }
  }
  await inBatches([...catalog.headers.get().values()].sort(oldestFirst), addGames, onProgress);

  const settings = catalog.settings.get();
  return { text: assembleBackup({ exportedAt, settings, teams, players }, lines), leftOut };
}
