import { useState } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { Box } from './Box';
import { LongList } from './LongList';
import { sortRows } from './table-sort';
import { getNameColumnWidth } from './table-width';
import { HeaderRow, TableRow, type Sort, type TableColumn } from './TableRow';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

interface DataTableProps<Item> {
  label: string;
  /** The first names its row, and stays in view while the rest scroll sideways. */
  columns: readonly TableColumn<Item>[];
  rows: readonly Item[];
  keyOf: (row: Item) => string;
  /** A last row in bold, which sorting leaves in place. */
  totals?: Item;
  initialSort?: Sort;
  /** Virtualises the rows. The screen must set `hasLongLists`. */
  isLong?: boolean;
  onPressRow?: (row: Item) => void;
}

export function DataTable<Item>({
  label,
  columns,
  rows,
  keyOf,
  totals,
  initialSort,
  isLong,
  onPressRow,
}: DataTableProps<Item>) {
  const [sort, setSort] = useState(initialSort);
  const [scrolled] = useState(() => new Animated.Value(0));
  const sortKey = columns.find((column) => column.title === sort?.title)?.sortKey;
  const sorted = sort && sortKey ? sortRows(rows, sortKey, sort.isDescending) : rows;
  const shared = { columns, scrolled, nameWidth: getNameColumnWidth(columns[0], rows) };
  const renderRow = (row: Item) => (
    <TableRow key={keyOf(row)} {...shared} row={row} onPress={onPressRow} />
  );

  return (
    <Animated.ScrollView
      horizontal
      tabIndex={0}
      bounces={false}
      scrollEventThrottle={1}
      contentContainerStyle={styles.content}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
        useNativeDriver: Platform.OS !== 'web',
      })}
    >
      <Box role="table" aria-label={label} flexGrow={1}>
        <HeaderRow {...shared} sort={sort} onSort={setSort} />
        {isLong ? (
          <LongList
            role="rowgroup"
            data={sorted}
            keyExtractor={keyOf}
            renderItem={({ item }) => renderRow(item)}
          />
        ) : (
          sorted.map(renderRow)
        )}
        {totals && <TableRow {...shared} row={totals} isTotal />}
      </Box>
    </Animated.ScrollView>
  );
}
