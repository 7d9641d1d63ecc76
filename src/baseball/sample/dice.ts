import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Dice {
  happens(chance: number): boolean;
  /** One of the values, each as likely as its weight. */
  pick<Value>(weighted: readonly (readonly [Value, number])[]): Value;
}

/** Seeded, so that everyone who opens the sample sees the same season. */
export function createDice(seed: number): Dice {
  const generator = mersenne(seed);
  return {
    happens: (chance) => uniformFloat64(generator) < chance,
    pick(weighted) {
      let left = uniformFloat64(generator) * weighted.reduce((sum, [, weight]) => sum + weight, 0);
      const picked = weighted.find(([, weight]) => (left -= weight) < 0);
      if (!picked) throw new Error('There is nothing to pick from.');
      return picked[0];
    },
  };
}
