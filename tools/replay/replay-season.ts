import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { readTable } from '../mlb/files';
import type { GameReport } from './replay-games';

/** Each process unzips the whole season, so more than this gain little and cost memory. */
const MOST_PROCESSES = 6;
const FEWEST_GAMES_EACH = 100;

export interface Share {
  dir: string;
  ids: string[];
}

const replayShare = (share: Share) =>
  new Promise<GameReport[]>((resolve, reject) => {
    const child = fork(join(__dirname, 'replay-process.ts'));
    child.once('message', (reports: GameReport[]) => {
      resolve(reports);
      child.disconnect();
    });
    child.once('exit', () => reject(new Error(`${share.dir} could not be replayed.`)));
    child.send(share);
  });

/** Scores every game of a season, on as many cores as there are. */
export async function replaySeason(dir: string): Promise<GameReport[]> {
  const ids = readTable<'GAME_ID'>(dir, 'games').map(({ GAME_ID }) => GAME_ID);
  const processes = Math.min(availableParallelism(), MOST_PROCESSES);
  const size = Math.max(FEWEST_GAMES_EACH, Math.ceil(ids.length / processes));
  const shares: Share[] = [];
  while (ids.length > 0) shares.push({ dir, ids: ids.splice(0, size) });
  return (await Promise.all(shares.map(replayShare))).flat();
}
