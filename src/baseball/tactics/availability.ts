import { EMPTY, isOccupied, OUTS_PER_HALF, runnerCount } from '../bases/bases';
import { stealsFrom } from '../expectancy/break-even';
import type { Tactic } from '../vocabulary';
import type { Matchup } from './types';

interface Need {
  reason: string;
  isMet(matchup: Matchup): boolean;
}

const RUNNER: Need = {
  reason: 'Needs a runner',
  isMet: ({ situation }) => situation.bases !== EMPTY,
};
const TWO_RUNNERS: Need = {
  reason: 'Needs two runners',
  isMet: ({ situation }) => runnerCount(situation.bases) >= 2,
};
const RUNNER_ON_THIRD: Need = {
  reason: 'Needs a runner on third',
  isMet: ({ situation }) => isOccupied(situation.bases, 3),
};
/** Home counts as an open base for the steal and the delayed steal only. */
const OPEN_BASE: Need = {
  reason: 'Needs an open base ahead',
  isMet: ({ situation }) =>
    stealsFrom(situation.bases).some((to) => to === 'second' || to === 'third'),
};
const OUT_TO_SPARE: Need = {
  reason: 'Not with two outs',
  isMet: ({ situation }) => situation.outs < OUTS_PER_HALF - 1,
};
const BENCH: Need = { reason: 'Bench is empty', isMet: ({ bench }) => bench.length > 0 };

const NEEDS: Record<Tactic, readonly Need[]> = {
  swingAway: [],
  sacrificeBunt: [RUNNER, OUT_TO_SPARE],
  safetyBunt: [RUNNER, OUT_TO_SPARE],
  squeeze: [RUNNER_ON_THIRD, OUT_TO_SPARE],
  slash: [RUNNER, OUT_TO_SPARE],
  hitAndRun: [RUNNER, OPEN_BASE],
  runAndHit: [RUNNER, OPEN_BASE],
  steal: [RUNNER],
  delayedSteal: [RUNNER],
  doubleSteal: [TWO_RUNNERS],
  productiveOut: [RUNNER, OUT_TO_SPARE],
  sacrificeFly: [RUNNER_ON_THIRD, OUT_TO_SPARE],
  pinchHitter: [BENCH],
};

export const whyUnavailable = (tactic: Tactic, matchup: Matchup): string | null =>
  NEEDS[tactic].find((need) => !need.isMet(matchup))?.reason ?? null;
