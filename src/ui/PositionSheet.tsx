import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIELD_POSITIONS, type FieldPosition, type Position } from '../baseball/vocabulary';
import { Box } from './Box';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useTheme } from './theme';

const FIELD = { width: 320, height: 270 };
const SPOT_SIZE = 48;

const SPOTS: Record<FieldPosition, [x: number, y: number]> = {
  P: [160, 178],
  C: [160, 240],
  '1B': [244, 164],
  '2B': [202, 114],
  SS: [118, 114],
  '3B': [76, 164],
  LF: [62, 68],
  CF: [160, 38],
  RF: [258, 68],
};

const LOOKS = {
  chosen: { ground: 'accent', ink: 'onAccent', borderStyle: 'solid' },
  open: { ground: 'onBoard', ink: 'board', borderStyle: 'solid' },
  taken: { ground: 'board', ink: 'onBoardMuted', borderStyle: 'dashed' },
} as const;

interface PositionSheetProps {
  title: string;
  value: Position | null;
  /** Positions that someone has. They can still be chosen. */
  taken: readonly (Position | null)[];
  hasDesignatedHitter: boolean;
  onChoose: (position: Position | null) => void;
  onClose: () => void;
}

/** The field, with a spot to tap at each position. */
export function PositionSheet({
  value,
  taken,
  hasDesignatedHitter,
  onChoose,
  ...sheet
}: PositionSheetProps) {
  const { colors } = useTheme();

  function choose(position: Position | null) {
    sheet.onClose();
    onChoose(position);
  }

  function lookOf(position: Position) {
    if (position === value) return LOOKS.chosen;
    return taken.includes(position) ? LOOKS.taken : LOOKS.open;
  }

  return (
    <Sheet
      {...sheet}
      subtitle="A dashed position is taken: choosing it trades the two."
      size="small"
      footer={
        <>
          {hasDesignatedHitter && <Button label="DH" onPress={() => choose('DH')} />}
          <Button label="Extra hitter" onPress={() => choose('EH')} />
          <Button label="No position" onPress={() => choose(null)} />
        </>
      }
    >
      <Box alignItems="center" paddingVertical="s" borderRadius="m" backgroundColor="board">
        <Box {...FIELD}>
          <Svg {...FIELD} aria-hidden style={StyleSheet.absoluteFill}>
            <Path d="M160 250L8 98Q56 6 160 6T312 98Z" fill={colors.boardRaised} />
            <Path
              d="M160 250L88 178L160 106L232 178Z"
              fill="none"
              stroke={colors.boardLine}
              strokeWidth={2}
            />
          </Svg>
          {FIELD_POSITIONS.map((position) => {
            const [x, y] = SPOTS[position];
            const { ground, ink, borderStyle } = lookOf(position);
            return (
              <Tappable
                key={position}
                label={position}
                onPress={() => choose(position)}
                position="absolute"
                left={x - SPOT_SIZE / 2}
                top={y - SPOT_SIZE / 2}
                width={SPOT_SIZE}
                height={SPOT_SIZE}
                alignItems="center"
                borderRadius="round"
                borderWidth={1}
                borderStyle={borderStyle}
                borderColor="onBoardMuted"
                backgroundColor={ground}
              >
                <Text variant="heading" color={ink} allowFontScaling={false}>
                  {position}
                </Text>
              </Tappable>
            );
          })}
        </Box>
      </Box>
    </Sheet>
  );
}
