import { basesOn, isBase, isOccupied, moveRunners, occupiedBases, OUT } from '../bases/bases';
import type { Base, BaseMask, Basis, Situation } from '../vocabulary';
import { countOf, stateOf } from './states';
import { STEALS, type Expectancy, type Steal } from './types';

export const STEAL_NAMES: Record<Steal, string> = {
  second: 'Steal of second',
  third: 'Steal of third',
  home: 'Steal of home',
  double: 'Double steal',
};

const STARTS_FROM = { second: 1, third: 2, home: 3 } as const;

/** Who runs, lead runner first. Nobody, where the bases do not allow this steal. */
export function stealers(bases: BaseMask, steal: Steal): Base[] {
  if (steal === 'double') {
    const runners = occupiedBases(bases);
    return runners.length >= 2 ? runners : [];
  }
  const from = STARTS_FROM[steal];
  const to = basesOn(from, 1);
  return isOccupied(bases, from) && !(isBase(to) && isOccupied(bases, to)) ? [from] : [];
}

export const stealsFrom = (bases: BaseMask): Steal[] =>
  STEALS.filter((steal) => stealers(bases, steal).length > 0);

export const leadSteal = (bases: BaseMask): Steal | null =>
  stealsFrom(bases).findLast((steal) => steal !== 'double') ?? null;

/** The bases once these runners have gone: all safe, or with the first of them thrown out. */
export function afterSteal(bases: BaseMask, going: readonly Base[]) {
  const destination = (from: Base) => (going.includes(from) ? basesOn(from, 1) : from);
  return {
    safe: moveRunners(bases, destination),
    caught: moveRunners(bases, (from) => (from === going[0] ? OUT : destination(from))),
  };
}

/** The three values of the break-even formula. A run stolen is counted in `safe`. */
export function stealValues(
  expectancy: Expectancy,
  situation: Situation,
  steal: Steal,
  basis: Basis,
) {
  const { outs, bases } = situation;
  const { valueOf } = expectancy.inHalf(situation, basis);
  const { safe, caught } = afterSteal(bases, stealers(bases, steal));
  const count = countOf(situation.balls, situation.strikes);
  return {
    now: valueOf(stateOf(outs, bases), count, 0),
    safe: valueOf(stateOf(outs, safe.bases), count, safe.runs),
    caught: valueOf(stateOf(outs + 1, caught.bases), count, 0),
  };
}

/** The success chance at which a steal neither gains nor loses. 1 where nothing is to be gained. */
export function breakEven(
  expectancy: Expectancy,
  situation: Situation,
  steal: Steal,
  basis: Basis,
): number {
  const { now, safe, caught } = stealValues(expectancy, situation, steal, basis);
  if (safe <= now) return 1;
  return now <= caught ? 0 : (now - caught) / (safe - caught);
}
