import type { Pad } from '../../../baseball/scoring/pads';

/** Captions for the pads whose effect on the count or the batter is not evident from the name. */
export const PAD_HINTS: Partial<Record<Pad, string>> = {
  wildPitch: 'Tap pitch first',
  passedBall: 'Tap pitch first',
  intentionalWalk: 'No pitches thrown',
  droppedThird: 'Strikeout, batter safe',
  foulBunt: 'An out with two strikes',
  droppedFoul: 'Error, batter stays up',
  interference: 'Batter takes first',
  batterInterference: 'Batter is out',
  triplePlay: 'Ends the half',
  balk: 'Every runner moves up',
  indifference: 'Moves up, no steal',
  autoBall: 'No pitch thrown',
  autoStrike: 'No pitch thrown',
};
