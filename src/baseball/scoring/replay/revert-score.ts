import { SIDES, type Side } from '../../vocabulary';
import type { GameState } from '../state';
import { correctScore } from './correct-score';

/** The score at the end of the last complete inning. */
export function getRevertedScore({ halves, situation }: GameState): Record<Side, number> {
  const score = { us: 0, them: 0 };
  for (const { inning, side, runs } of halves) {
    if (inning < situation.inning) score[side] += runs;
  }
  return score;
}

/** Cancels the runs of the incomplete inning. Its hits, outs and pitches still count. */
export function revertScore(state: GameState): void {
  const score = getRevertedScore(state);
  for (const side of SIDES) correctScore(state, side, score[side]);
}
