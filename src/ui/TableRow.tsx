import type { ReactNode } from 'react';
import { Animated, View, type Role } from 'react-native';
import { Box } from './Box';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, useLayout } from './layout';
import type { SortKey } from './table-sort';
import { Tappable } from './Tappable';
import { Figures, Text } from './Text';
import { useTheme, type Color } from './theme';

const FIGURE_WIDTH = 44;
const ROW_HEIGHT = 36;

export interface TableColumn<Item> {
  title: string;
  text: (row: Item) => string | number;
  /** Its least width, in points. Spare room is shared out. */
  width?: number;
  /** Makes the column sortable. */
  sortKey?: (row: Item) => SortKey;
  isStrong?: boolean;
  /** Sets a row's name in from the others, as a box score does a substitute's. */
  isIndented?: (row: Item) => boolean;
}

export interface Sort {
  title: string;
  isDescending: boolean;
}

interface RowProps<Item> {
  columns: readonly TableColumn<Item>[];
  /** How far the table has scrolled sideways, which the first cell undoes. */
  scrolled: Animated.Value;
  nameWidth: number;
}

interface CellsProps<Item> extends RowProps<Item> {
  ground: Color;
  role: Role;
  children: (column: TableColumn<Item>, isName: boolean) => ReactNode;
}

function Cells<Item>({ columns, scrolled, nameWidth, ground, role, children }: CellsProps<Item>) {
  const { colors, spacing } = useTheme();
  const fontScale = Math.min(useLayout().fontScale, MAX_FONT_SCALE);
  const [name, ...figures] = columns;
  const cell = (width: number, flexGrow: number) =>
    ({ width: width * fontScale, flexGrow, justifyContent: 'center' }) as const;

  return (
    <Box
      role="row"
      flexDirection="row"
      minHeight={ROW_HEIGHT}
      paddingRight="l"
      backgroundColor={ground}
      borderTopWidth={1}
      borderColor="line"
    >
      {name && (
        <Animated.View
          role={role}
          style={{
            ...cell(nameWidth, Math.max(4, figures.length)),
            zIndex: 1,
            paddingLeft: spacing.l,
            backgroundColor: colors[ground],
            transform: [{ translateX: scrolled }],
          }}
        >
          {children(name, true)}
        </Animated.View>
      )}
      {figures.map((column) => (
        <View key={column.title} role={role} style={cell(column.width ?? FIGURE_WIDTH, 1)}>
          {children(column, false)}
        </View>
      ))}
    </Box>
  );
}

interface HeaderRowProps<Item> extends RowProps<Item> {
  sort: Sort | undefined;
  onSort: (sort: Sort) => void;
}

export function HeaderRow<Item>({ sort, onSort, ...row }: HeaderRowProps<Item>) {
  return (
    <Cells {...row} ground="sunken" role="columnheader">
      {({ title, sortKey }, isName) => {
        const active = sort?.title === title ? sort : undefined;
        const heading = (
          <Text
            variant="label"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            color={active ? 'ink' : 'muted'}
            textAlign={isName ? 'left' : 'right'}
          >
            {title}
          </Text>
        );
        if (!sortKey) return heading;
        return (
          <Tappable
            label={`Sort by ${title}`}
            onPress={() => onSort({ title, isDescending: active ? !active.isDescending : !isName })}
            flexDirection={isName ? 'row' : 'row-reverse'}
            alignItems="center"
            justifyContent="flex-start"
          >
            {heading}
            {active && <Icon name={active.isDescending ? 'down' : 'up'} size={14} />}
          </Tappable>
        );
      }}
    </Cells>
  );
}

interface TableRowProps<Item> extends RowProps<Item> {
  row: Item;
  isTotal?: boolean;
  onPress?: (row: Item) => void;
}

export function TableRow<Item>({ row, isTotal, onPress, ...shared }: TableRowProps<Item>) {
  return (
    <Cells {...shared} ground={isTotal ? 'ground' : 'surface'} role="cell">
      {(column, isName) => {
        const text = String(column.text(row));
        if (!isName) {
          const variant = isTotal || column.isStrong ? 'strong' : 'body';
          return (
            <Figures variant={variant} textAlign="right" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {text}
            </Figures>
          );
        }
        const name = (
          <Text
            variant="strong"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            color={onPress ? 'primaryInk' : 'ink'}
            paddingVertical="xs"
            paddingLeft={column.isIndented?.(row) ? 'l' : 'none'}
          >
            {text}
          </Text>
        );
        return onPress ? (
          <Tappable label={text} onPress={() => onPress(row)}>
            {name}
          </Tappable>
        ) : (
          name
        );
      }}
    </Cells>
  );
}
