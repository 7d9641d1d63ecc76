import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { readTable } from '../mlb/files';
import type { GameReport } from './replay-games';

/** Each worker decompresses the whole season, so more workers cost memory and gain little. */
const MAX_WORKER_COUNT = 6;
const MIN_BATCH_SIZE = 100;

/** Immer's development checks and a small young generation cost about 15% of the run time. */
const WORKER_OPTIONS = {
  env: { ...process.env, NODE_ENV: 'production' },
  execArgv: [...process.execArgv, '--max-semi-space-size=64'],
};

export interface Batch {
  directory: string;
  gameIds: string[];
}

const replayBatch = (batch: Batch) =>
  new Promise<GameReport[]>((resolve, reject) => {
    const worker = fork(join(__dirname, 'worker.ts'), WORKER_OPTIONS);
    worker.once('message', (reports: GameReport[]) => resolve(reports));
    worker.once('close', (exitCode, signal) => {
      reject(
        new Error(`A worker for ${batch.directory} exited with ${String(signal ?? exitCode)}.`),
      );
    });
    worker.send(batch);
  });

/** Scores the games in `directory` in parallel. Reports keep the order of the `games` table. */
export async function replaySeason(directory: string): Promise<GameReport[]> {
  const gameIds = readTable<'GAME_ID'>(directory, 'games').map(({ GAME_ID }) => GAME_ID);
  if (gameIds.length === 0) throw new Error(`The games table of ${directory} has no rows.`);
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(gameIds.length / workerCount));
  const batches: Batch[] = [];
  for (let start = 0; start < gameIds.length; start += batchSize) {
    batches.push({ directory, gameIds: gameIds.slice(start, start + batchSize) });
  }
  return (await Promise.all(batches.map(replayBatch))).flat();
}
