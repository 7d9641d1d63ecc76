import type { SummarizedGame } from '../game-header';
import { isPlaceholder } from '../scoring/placeholders';
import { SIDES, type PlayerId } from '../vocabulary';
import { addWorkloads, type Workload } from './rest';

export type Workloads = ReadonlyMap<PlayerId, Workload>;

/** Of both teams' pitchers. An unnamed pitcher is a different person in every game. */
export function workloadsOf(games: readonly SummarizedGame[]): Workloads {
  const workloads = new Map<PlayerId, Workload>();
  for (const { header, summary } of games) {
    const players = SIDES.flatMap((side) => Object.entries(summary.players[side]));
    for (const [player, { pitching, pitchesByDay }] of players) {
      if (!pitching?.pitches || isPlaceholder(player)) continue;
      const thrown = pitchesByDay ?? { [header.date]: pitching.pitches };
      workloads.set(player, addWorkloads([workloads.get(player) ?? {}, thrown]));
    }
  }
  return workloads;
}
