import { fullName } from '../../../baseball/player-names';
import type { Statistic } from '../../../baseball/season/statistics';
import type { PlayerLine } from '../../../baseball/season/team-table';
import type { PlayerRecord } from '../../../baseball/stats/record';
import type { TableColumn } from '../../../ui/TableRow';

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

/** Gives each column of figures just the width that its longest needs, so that most fit in view. */
export const fitted = <Item>(columns: readonly TableColumn<Item>[], rows: readonly Item[]) =>
  columns.map((column, index) => {
    if (index === 0) return column;
    const longest = Math.max(0, ...rows.map((row) => String(column.text(row)).length));
    const width = Math.max(longest * DIGIT_WIDTH, column.title.length * TITLE_LETTER_WIDTH);
    return { ...column, width: width + GUTTER };
  });
