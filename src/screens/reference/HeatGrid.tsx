import type { ReactNode } from 'react';
import type { Situation } from '../../baseball/vocabulary';
import { Box, Row } from '../../ui/Box';
import { MAX_FONT_SCALE, useLayout } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Figures, Text } from '../../ui/Text';
import type { SituationProps } from './situation';

const COOLEST = { ground: 'heat1', ink: 'ink' } as const;
const SHADES = [
  COOLEST,
  { ground: 'heat2', ink: 'ink' },
  { ground: 'heat3', ink: 'ink' },
  { ground: 'heat4', ink: 'ink' },
  { ground: 'heat5', ink: 'onPrimary' },
  { ground: 'heat6', ink: 'onPrimary' },
] as const;
const CHOSEN = { ground: 'accent', ink: 'onAccent' } as const;

/** A row or a column, and the part of the situation that it stands for. */
export interface Axis {
  title: string;
  part: Partial<Situation>;
  picture?: ReactNode;
}

interface Reading {
  value: string;
  note: string;
  /** Any scale: the grid's own least and greatest set the shades. */
  heat: number;
}

interface CellProps extends Reading {
  name: string;
  isChosen: boolean;
  isStacked: boolean;
  onPress: () => void;
}

function Cell({ name, value, note, heat, isChosen, isStacked, onPress }: CellProps) {
  const shade = SHADES[Math.round(heat * (SHADES.length - 1))] ?? COOLEST;
  const { ground, ink } = isChosen ? CHOSEN : shade;
  return (
    <Tappable
      label={`${name}: ${value}, ${note}${isChosen ? ', chosen' : ''}`}
      onPress={onPress}
      flex={1}
      flexDirection={isStacked ? 'column' : 'row'}
      flexWrap={isStacked ? 'nowrap' : 'wrap'}
      alignItems="center"
      alignContent="center"
      columnGap="s"
      borderRadius="s"
      borderWidth={2}
      borderColor={isChosen ? 'ink' : ground}
      backgroundColor={ground}
    >
      <Figures
        variant="heading"
        color={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value}
      </Figures>
      <Figures
        variant="small"
        color={ink}
        textAlign="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {note}
      </Figures>
    </Tappable>
  );
}

const isPartOf = (situation: Situation, part: Partial<Situation>) =>
  (Object.keys(part) as (keyof Situation)[]).every((field) => situation[field] === part[field]);

interface HeatGridProps<RowAxis> extends SituationProps {
  label: string;
  rows: readonly RowAxis[];
  columns: readonly Axis[];
  /** Puts each cell's note under its value, as a narrow window always does. */
  isStacked?: boolean;
  read: (situation: Situation, row: RowAxis) => Reading;
}

/** The situation varied two ways. A tap on a cell makes that cell the situation. */
export function HeatGrid<RowAxis extends Axis>({
  label,
  rows,
  columns,
  isStacked = false,
  read,
  situation,
  onChange,
}: HeatGridProps<RowAxis>) {
  const { isNarrow, fontScale } = useLayout();
  const titleWidth = isNarrow ? 78 : 130 * Math.min(fontScale, MAX_FONT_SCALE);
  const grid = rows.map((row) => ({
    row,
    cells: columns.map((column) => {
      const part = { ...row.part, ...column.part };
      return {
        part,
        name: `${row.title}, ${column.title}`,
        ...read({ ...situation, ...part }, row),
      };
    }),
  }));
  const heats = grid.flatMap(({ cells }) => cells.map(({ heat }) => heat));
  const least = Math.min(...heats);
  const spread = Math.max(...heats) - least || 1;

  return (
    <Box role="group" aria-label={label} gap="xxs">
      <Row aria-hidden gap="xxs" paddingBottom="xxs">
        <Box width={titleWidth} />
        {columns.map(({ title }) => (
          <Text
            key={title}
            variant="label"
            textAlign="center"
            flex={1}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ))}
      </Row>
      {grid.map(({ row, cells }) => (
        <Row key={row.title} gap="xxs" alignItems="stretch">
          <Box
            aria-hidden
            width={titleWidth}
            flexDirection={isNarrow ? 'column' : 'row'}
            alignItems={isNarrow ? 'flex-start' : 'center'}
            alignSelf="center"
            paddingVertical="xxs"
            columnGap="s"
          >
            {row.picture}
            <Text variant="smallStrong" flexShrink={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {row.title}
            </Text>
          </Box>
          {cells.map(({ part, heat, ...cell }) => (
            <Cell
              key={cell.name}
              {...cell}
              heat={(heat - least) / spread}
              isChosen={isPartOf(situation, part)}
              isStacked={isStacked || isNarrow}
              onPress={() => onChange(part)}
            />
          ))}
        </Row>
      ))}
    </Box>
  );
}
