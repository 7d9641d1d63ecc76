import { oldestFirst, type GameHeader } from '../../baseball/game-header';
import type { FileWriter } from '../../device/device';
import { readJournal } from '../log';
import { inBatches, type OnProgress } from '../progress';
import { brokenReference, rostersOf } from '../references';
import type { Storage } from '../storage';
import { createBackupEncoder } from './write';

/**
 * Writes the book to `writer` as a backup, holding one batch of games in memory at a time. Returns
 * the damaged games, which are omitted because an import would refuse them.
 */
export async function exportBook(
  { book, catalog }: Storage,
  writer: FileWriter,
  exportedAt: Date,
  onProgress?: OnProgress,
): Promise<GameHeader[]> {
  const teams = [...catalog.teams.get().values()];
  const players = [...catalog.players.get().values()].filter(({ teamId }) =>
    catalog.teams.get().has(teamId),
  );
  const rosters = rostersOf({ teams, players });
  const settings = catalog.settings.get();
  const encoder = createBackupEncoder({ exportedAt, settings, teams, players });
  const damagedGames: GameHeader[] = [];

  async function writeGames(headers: GameHeader[]) {
    const journals = await Promise.all(headers.map(({ id }) => readJournal(book, id)));
    for (const [index, header] of headers.entries()) {
      const journal = journals[index];
      if (!journal || brokenReference(journal, rosters)) damagedGames.push(header);
      else await writer.appendBytes(encoder.encodeGame({ id: header.id, journal }));
    }
  }

  await writer.appendBytes(encoder.header);
  await inBatches([...catalog.headers.get().values()].sort(oldestFirst), writeGames, onProgress);
  await writer.appendBytes(encoder.footer);
  return damagedGames;
}
