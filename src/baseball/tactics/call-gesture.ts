import type { AdviceShown } from '../scoring/events';
import type { Gesture } from '../scoring/gestures';
import type { Advice, AvailableTactic } from './types';

/** Calls a tactic, keeping what the advisor showed so that later games cannot rewrite it. */
export function callGesture(advice: Advice, called: AvailableTactic): Gesture {
  const available = Object.values(advice.tactics).filter((own) => own.isAvailable);
  const shown: AdviceShown = {
    basis: advice.basis,
    tactics: Object.fromEntries(
      available.map(({ tactic, share, gain }) => [tactic, { share, gain }]),
    ),
    tooClose: [...advice.tooClose],
    successChance: called.successChance,
    re: advice.runExpectancy,
    we: advice.winExpectancy,
  };
  return { type: 'call', tactic: called.tactic, player: called.playerId, shown };
}
