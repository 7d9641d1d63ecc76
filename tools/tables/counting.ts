import { byEnding, type ByEnding } from '../../src/baseball/expectancy/endings';
import type { Appearance } from './observed-plays';

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number | boolean) =>
  items.reduce((total, item) => total + Number(amountOf(item)), 0);

/** The mean of an amount, or the share of items that pass a test. */
export const meanOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number | boolean) =>
  sumOf(items, amountOf) / items.length;

export function countEndings(appearances: readonly Appearance[]): ByEnding {
  const counts = byEnding(() => 0);
  for (const { ending } of appearances) counts[ending]++;
  return counts;
}
