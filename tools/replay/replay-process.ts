import { runCommand } from '../command';
import { replayGames } from './replay-games';
import type { Share } from './replay-season';

process.once('message', ({ dir, ids }: Share) => {
  runCommand(() => process.send?.(replayGames(dir, new Set(ids))));
});
