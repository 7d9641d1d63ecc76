import {
  MORE_PADS,
  PITCH_PADS,
  RESULT_PAD_ROWS,
  RUNNER_PADS,
  type Pad,
} from '../../baseball/scoring/pads';
import { padRefusal } from '../../baseball/scoring/propose/pad-refusal';
import type { GameState } from '../../baseball/scoring/state';

const ALL_PADS: readonly Pad[] = [
  ...PITCH_PADS,
  ...RESULT_PAD_ROWS.flat(),
  ...RUNNER_PADS,
  ...MORE_PADS,
];

/** The pads that apply in `state`, in the order of the live screen. */
export const listAvailablePads = (state: GameState) =>
  ALL_PADS.filter((pad) => padRefusal(state, pad) === null);
