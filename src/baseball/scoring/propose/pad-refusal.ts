import { EMPTY, isOccupied, runnerCount } from '../../bases/bases';
import type { Situation } from '../../vocabulary';
import type { Pad } from '../pads';
import { EMPTY_SLOT_REASON, STATUS_REASONS } from '../replay/conflicts';
import { RUNNER_RESULTS } from '../results';
import type { GameState } from '../state';

const NEEDS_RUNNER = new Set<Pad>([
  ...RUNNER_RESULTS.filter((result) => result !== 'droppedFoul'),
  'fieldersChoice',
  'doublePlay',
  'sacrificeBunt',
  'sacrificeFly',
]);
const NEEDS_OUT_TO_SPARE = new Set<Pad>(['doublePlay', 'sacrificeBunt', 'sacrificeFly']);

/** Why the pad's play cannot happen with these bases and outs. Null if it can. */
export function baseOutRefusal({ bases, outs }: Pick<Situation, 'bases' | 'outs'>, pad: Pad) {
  if (NEEDS_RUNNER.has(pad) && bases === EMPTY) return 'No one is on base.';
  if (NEEDS_OUT_TO_SPARE.has(pad) && outs === 2) return 'There are already two outs.';
  if (pad === 'sacrificeFly' && !isOccupied(bases, 2) && !isOccupied(bases, 3)) {
    return 'A sacrifice fly needs a runner who can score.';
  }
  if (pad === 'triplePlay' && (outs > 0 || runnerCount(bases) < 2)) {
    return 'A triple play needs two runners and no outs.';
  }
  // Rule 5.05(a)(2).
  if (pad === 'droppedThird' && isOccupied(bases, 1) && outs < 2) {
    return 'With first base taken and fewer than two outs, the batter is out.';
  }
  return null;
}

/** Why the pad does not apply now, in plain words. Null if it does. */
export function padRefusal(state: GameState, pad: Pad): string | null {
  if (state.status !== 'live') return STATUS_REASONS[state.status];
  return state.batter ? baseOutRefusal(state.situation, pad) : EMPTY_SLOT_REASON;
}
