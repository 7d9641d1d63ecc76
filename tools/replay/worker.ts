import { runCommand } from '../command';
import { replayGames } from './replay-games';
import type { Batch } from './replay-season';

process.once('message', ({ directory, gameIds }: Batch) => {
  runCommand(() => process.send?.(replayGames(directory, gameIds)));
});
