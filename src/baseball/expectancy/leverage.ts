import { ENDINGS, type Weights } from './endings';
import { endingChances, type PlateModel } from './plate-model';
import { entry, FRESH_COUNT, type Count, type State } from './states';
import type { ValueInHalf } from './types';

/** How far the rest of this appearance is expected to move the value, in either direction. */
export function expectedSwing(
  model: PlateModel,
  weights: Weights,
  valueOf: ValueInHalf,
  state: State,
  count: Count,
): number {
  const chances = endingChances(model, state, count, weights);
  const { transitions } = entry(model.states, state);
  const now = valueOf(state, count, 0);
  let swing = 0;
  for (const ending of ENDINGS) {
    for (const { to, runs, chance } of transitions[ending]) {
      swing += chances[ending] * chance * Math.abs(valueOf(to, FRESH_COUNT, runs) - now);
    }
  }
  return swing;
}
