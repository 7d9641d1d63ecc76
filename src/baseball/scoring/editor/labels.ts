import type { Destination } from '../../bases/bases';
import type { Cause, Misplay } from '../results';

export const DESTINATION_LABELS: Record<Destination, string> = {
  0: 'Out',
  1: '1st',
  2: '2nd',
  3: '3rd',
  4: 'Home',
};

export const CAUSE_LABELS: Record<Cause, string> = {
  play: 'On the play',
  steal: 'Steal',
  caughtStealing: 'Caught stealing',
  pickoff: 'Pickoff',
  wildPitch: 'Wild pitch',
  passedBall: 'Passed ball',
  balk: 'Balk',
  indifference: 'Indifference',
  error: 'On an error',
  throw: 'On the throw',
};

export const MISPLAY_LABELS: Record<Misplay, string> = {
  extraBase: 'Extra base on error',
  missedOut: 'Safe on error',
};
