import { fullName } from '../../../baseball/player-names';
import type { Statistic } from '../../../baseball/season/statistics';
import type { PlayerLine } from '../../../baseball/season/team-table';
import type { PlayerRecord } from '../../../baseball/stats/record';
import type { TableColumn } from '../../../ui/TableRow';
import { TAP_SIZE } from '../../../ui/theme';

const MIN_COLUMN_WIDTH = 30;
const DIGIT_WIDTH = 9.5;
const TITLE_LETTER_WIDTH = 8.5;
/** The gap before a column, which also holds its sorting arrow. */
const GUTTER = 14;

export const PLAYER_COLUMN: TableColumn<PlayerLine> = {
  title: 'Player',
  text: fullName,
  sortKey: ({ name }) => name,
  width: 170,
};

export const figureColumn = ({ title, text }: Statistic) => ({
  title,
  text: ({ record }: { record: PlayerRecord }) => text(record),
});

/** Sets the width of every column but the first from its longest text in `rows`. */
export const fitColumns = <Item>(columns: readonly TableColumn<Item>[], rows: readonly Item[]) =>
  columns.map((column, index) => {
    if (index === 0) return column;
    const maxLength = Math.max(0, ...rows.map((row) => String(column.text(row)).length));
    const textWidth = Math.max(maxLength * DIGIT_WIDTH, column.title.length * TITLE_LETTER_WIDTH);
    // The heading of a sortable column is a tap target.
    const minWidth = column.sortKey ? TAP_SIZE : MIN_COLUMN_WIDTH;
    return { ...column, width: Math.max(minWidth, textWidth + GUTTER) };
  });
