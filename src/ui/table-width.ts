import type { TableColumn } from './TableRow';
import { lightTheme } from './theme';

const DEFAULT_WIDTH = 140;
/** Leaves room for two figures beside the pinned column on a phone. */
const MAX_FITTED_WIDTH = 170;
/** An upper estimate for the `strong` text variant. */
const CHARACTER_WIDTH = 9.5;

/** Returns the width of the name `column`, widened so that no word in `rows` is split. */
export function getNameColumnWidth<Item>(
  column: TableColumn<Item> | undefined,
  rows: readonly Item[],
): number {
  if (!column) return 0;
  const rowWidths = rows.map((row) => {
    const words = String(column.text(row)).split(/[ -]/);
    const maxWordLength = Math.max(...words.map((word) => word.length));
    const padding = lightTheme.spacing.l * (column.isIndented?.(row) ? 2 : 1);
    return Math.min(MAX_FITTED_WIDTH, padding + maxWordLength * CHARACTER_WIDTH);
  });
  return Math.max(column.width ?? DEFAULT_WIDTH, ...rowWidths);
}
