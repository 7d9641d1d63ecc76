import { totalChance, type Transition } from '../../src/baseball/expectancy/plate-model';
import { entry } from '../../src/baseball/expectancy/states';
import { groupBy } from './counting';
import type { ObservedPlay } from './observed-plays';

/** Freak plays are left out: they would triple the size of the model and move no value. */
const RAREST_SHARE = 0.002;

/**
 * Where these plays led, likeliest first, with chances that sum to `total`. Each of `prior`'s
 * chances counts as that many plays more.
 */
export function fitTransitions(
  plays: readonly ObservedPlay[],
  { prior = [], total = 1 }: { prior?: readonly Transition[]; total?: number } = {},
): Transition[] {
  const seen = [...prior, ...plays.map(({ to, runs }) => ({ to, runs, chance: 1 }))];
  const rarest = RAREST_SHARE * totalChance(seen);
  const kept = [...groupBy(seen, ({ to, runs }) => `${to} ${runs}`).values()]
    .map((alike) => ({ ...entry(alike, 0), chance: totalChance(alike) }))
    .filter(({ chance }) => chance >= rarest);
  const scale = total / totalChance(kept);
  return kept
    .map((transition) => ({ ...transition, chance: transition.chance * scale }))
    .sort((a, b) => b.chance - a.chance || a.to - b.to || a.runs - b.runs);
}
