import type { Tactic } from '../vocabulary';

export const TACTIC_NAMES: Record<Tactic, string> = {
  swingAway: 'Swing away',
  sacrificeBunt: 'Sacrifice bunt',
  safetyBunt: 'Safety bunt',
  squeeze: 'Squeeze',
  slash: 'Fake-bunt slash',
  hitAndRun: 'Hit-and-run',
  runAndHit: 'Run-and-hit',
  steal: 'Stolen base',
  delayedSteal: 'Delayed steal',
  doubleSteal: 'Double steal',
  productiveOut: 'Productive out',
  sacrificeFly: 'Sacrifice fly',
  pinchHitter: 'Pinch hitter',
};
