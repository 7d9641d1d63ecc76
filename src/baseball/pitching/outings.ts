import type { GameState, Outing } from '../scoring/state';
import { emptyPitching } from '../stats/record';
import type { PlayerId, Side } from '../vocabulary';

const NO_OUTING: Omit<Outing, 'pitcher'> = {
  line: emptyPitching(),
  pitchesByInning: [],
  pitchesByDay: {},
  sequence: '',
};

/** A pitcher's game so far, which is empty until he has taken the mound. */
export const outingOf = ({ teams }: GameState, side: Side, pitcher: PlayerId) =>
  teams[side].outings.find((outing) => outing.pitcher === pitcher) ?? NO_OUTING;
