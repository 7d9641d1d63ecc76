import type { AdviceShown } from '../../scoring/events';
import type { Gesture } from '../../scoring/gestures';
import type { PlayerId, Tactic } from '../../vocabulary';

/** Stealing is best, the run-and-hit is too close to it to matter, and the sacrifice is far behind. */
const SHOWN: AdviceShown = {
  basis: 'runs',
  tactics: {
    swingAway: { share: 24, gain: 0 },
    sacrificeBunt: { share: 7, gain: -0.19 },
    runAndHit: { share: 34, gain: 0.05 },
    steal: { share: 35, gain: 0.06 },
  },
  tooClose: ['runAndHit'],
  successChance: 0.8,
  re: 0.9,
  we: 0.51,
};

export const call = (tactic: Tactic, player: PlayerId, shown?: Partial<AdviceShown>): Gesture => ({
  type: 'call',
  tactic,
  player,
  shown: { ...SHOWN, ...shown },
});
