import { compareText } from '../baseball/collation';

export type SortKey = number | string | null;

/** A sorted copy. Rows without a value stay last in either direction. */
export function sortRows<Item>(
  rows: readonly Item[],
  keyOf: (row: Item) => SortKey,
  isDescending: boolean,
): Item[] {
  const direction = isDescending ? -1 : 1;
  return [...rows].sort((first, second) => {
    const a = keyOf(first);
    const b = keyOf(second);
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    const isNumeric = typeof a === 'number' && typeof b === 'number';
    return direction * (isNumeric ? a - b : compareText(String(a), String(b)));
  });
}
