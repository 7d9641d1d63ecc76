import { sampleSeason } from '../../baseball/sample/season';
import { pause, type OnProgress } from '../../storage/progress';
import type { Scorebook } from '../scorebook';
import { addDataSet } from './data-sets';

export async function addSample(scorebook: Scorebook, onProgress: OnProgress) {
  const season = sampleSeason(scorebook.device.now());
  const games: ReturnType<(typeof season.games)[number]>[] = [];
  for (const play of season.games) {
    onProgress({ done: games.length, total: season.games.length });
    await pause();
    games.push(play());
  }
  await scorebook.queue(() => addDataSet(scorebook, { ...season, games }));
}
