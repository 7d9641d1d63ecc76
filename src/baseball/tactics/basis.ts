import type { Basis, Situation } from '../vocabulary';

const LATE_INNING = 7;
const LATE_INNINGS_LEFT = 2;
const CLOSE_RUNS = 2;

export const isLateAndClose = ({ innings, inning, lead }: Situation) =>
  inning >= Math.min(LATE_INNING, innings - LATE_INNINGS_LEFT) && Math.abs(lead) <= CLOSE_RUNS;

/** Runs stop being worth the same when it is late and close, or the last chance to catch up. */
export function basisOf(situation: Situation): Basis {
  const isLastChance = situation.inning >= situation.innings && situation.lead < 0;
  return isLateAndClose(situation) || isLastChance ? 'wins' : 'runs';
}
