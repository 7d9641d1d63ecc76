import { isForced, withRunner } from '../../bases/bases';
import { afterSteal } from '../../expectancy/break-even';
import { entry, HALF_OVER, stateOf, type Count } from '../../expectancy/states';
import type { Base } from '../../vocabulary';
import type { Outcome } from '../outcomes';
import type { Spot } from '../spot';

/**
 * A throw on the first runner of `going`, who is safe with probability `chance`. `safe` and
 * `caught` are the bases after each result.
 */
export const createThrow = ({ situation }: Spot, going: readonly Base[], chance: number) => ({
  going,
  chance,
  ...afterSteal(situation.bases, going),
});
export type Throw = ReturnType<typeof createThrow>;

/** The outcomes of a throw after which the batter is still at the plate at `count`. */
export function getThrowOutcomes(
  { situation: { outs }, valuer }: Spot,
  { going, chance, safe, caught }: Throw,
  count: Count,
): Outcome[] {
  return [
    {
      kind: safe.runs > 0 ? 'stolenRun' : going.length > 1 ? 'allStolen' : 'stolen',
      chance,
      value: valuer.getValueWithBatter(stateOf(outs, safe.bases), count, safe.runs),
    },
    {
      kind: 'caught',
      chance: 1 - chance,
      value: valuer.getValueWithBatter(stateOf(outs + 1, caught.bases), count, 0),
    },
  ];
}

export function getStrikeThreeOutcomes(
  { situation: { outs }, valuer }: Spot,
  { chance, safe, caught }: Throw,
): Outcome[] {
  const safeState = stateOf(outs + 1, safe.bases);
  const value = valuer.getValueAfterBatter(safeState, 0);
  if (safeState === HALF_OVER) return [{ kind: 'strikeout', chance: 1, value }];
  return [
    { kind: 'strikeoutStolen', chance, value },
    {
      kind: 'strikeoutCaught',
      chance: 1 - chance,
      value: valuer.getValueAfterBatter(stateOf(outs + 2, caught.bases), 0),
    },
  ];
}

/** Ball four awards a base only to a forced runner. The catcher throws on any other runner. */
export function getBallFourOutcomes(
  { situation: { outs, bases }, state, valuer }: Spot,
  { going, chance, safe, caught }: Throw,
): Outcome[] {
  if (isForced(bases, entry(going, 0))) return valuer.getEndingOutcomes(state, 0).walk;
  return [
    {
      kind: 'walkStolen',
      chance,
      value: valuer.getValueAfterBatter(stateOf(outs, withRunner(safe.bases, 1)), 0),
    },
    {
      kind: 'walkCaught',
      chance: 1 - chance,
      value: valuer.getValueAfterBatter(stateOf(outs + 1, withRunner(caught.bases, 1)), 0),
    },
  ];
}
