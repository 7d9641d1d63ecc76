import { z } from 'zod';
import type { GameHeader, SummarizedGame } from '../baseball/game-header';
import { stateOf } from '../baseball/scoring/game';
import { summarize, type GameSummary } from '../baseball/stats/summary';
import type { Disk } from './disk';
import { keys } from './keys';
import { readJournal } from './log';
import { outlined, parseRow } from './rows';
import { noRowsIfCorrupt } from './sqlite-errors';

/** Whether a game's figures are cached. A live game's change with every tap, so they are not. */
export const isSettled = ({ status }: GameHeader) => status === 'final' || status === 'suspended';

const summaryOutline = outlined<GameSummary>(
  z.object({ players: z.object({ us: z.object(), them: z.object() }) }),
);

async function summarizeLog(book: Disk, { id }: GameHeader) {
  const journal = await readJournal(book, id);
  return journal && summarize(stateOf(journal));
}

/** From the cache, or failing that from the log. A game that has neither is left out. */
export async function readSummaries(book: Disk, headers: GameHeader[]): Promise<SummarizedGame[]> {
  if (headers.length === 0) return [];
  const cached = await book.get(headers.map(({ id }) => keys.summary(id))).catch(noRowsIfCorrupt);
  const games: SummarizedGame[] = [];
  for (const [index, header] of headers.entries()) {
    const summary = parseRow(summaryOutline, cached[index]) ?? (await summarizeLog(book, header));
    if (summary) games.push({ header, summary });
  }
  return games;
}
