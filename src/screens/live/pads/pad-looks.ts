import type { Pad } from '../../../baseball/scoring/pads';
import { hitBases, isAward, isBatterResult, RESULTS } from '../../../baseball/scoring/results';
import type { Color } from '../../../ui/theme';

export interface PadLook {
  ground: Color;
  border: Color;
  ink: Color;
}

export const PAD_LOOKS = {
  ball: { ground: 'primary', border: 'primary', ink: 'onPrimary' },
  strike: { ground: 'danger', border: 'danger', ink: 'onDanger' },
  foul: { ground: 'neutral', border: 'neutral', ink: 'onNeutral' },
  safe: { ground: 'primarySoft', border: 'primaryBar', ink: 'primaryInk' },
  out: { ground: 'dangerSoft', border: 'dangerLine', ink: 'dangerInk' },
  plain: { ground: 'surface', border: 'outline', ink: 'ink' },
  pressed: { ground: 'accent', border: 'accent', ink: 'onAccent' },
  /** A play that cannot happen now. It keeps its position, and stays readable. */
  idle: { ground: 'ground', border: 'line', ink: 'muted' },
} as const satisfies Record<string, PadLook>;

/** Green where the batter reaches base, red where an out is made, and plain for the runners. */
export function lookOf(pad: Pad): PadLook {
  if (pad === 'ball' || pad === 'strike' || pad === 'foul') return PAD_LOOKS[pad];
  if (pad === 'foulBunt') return PAD_LOOKS.out;
  if (pad === 'droppedThird' || pad === 'error') return PAD_LOOKS.safe;
  const result = RESULTS.find((candidate) => candidate === pad);
  if (!result || !isBatterResult(result)) return PAD_LOOKS.plain;
  return hitBases(result) > 0 || isAward(result) ? PAD_LOOKS.safe : PAD_LOOKS.out;
}
