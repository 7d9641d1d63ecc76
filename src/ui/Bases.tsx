import { StyleSheet } from 'react-native';
import { Box } from './Box';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TAP_SIZE, type Color } from './theme';

/** Each base's bit in the mask, and its place on a grid one base wide. */
const BAGS = [
  { bit: 1, name: 'first', mark: '1', left: 2, top: 0.7 },
  { bit: 2, name: 'second', mark: '2', left: 1, top: 0 },
  { bit: 4, name: 'third', mark: '3', left: 0, top: 0.7 },
] as const;

const styles = StyleSheet.create({ bag: { transform: [{ rotate: '45deg' }] } });

function Bag({ size, fill, border }: { size: number; fill: Color; border: Color }) {
  return (
    <Box
      position="absolute"
      width={size}
      height={size}
      borderWidth={1.5}
      borderColor={border}
      backgroundColor={fill}
      style={styles.bag}
    />
  );
}

interface BasesGlyphProps {
  bases: number;
  /** One base's side, in points. */
  size?: number;
  color?: Color;
}

/** The three bases as a broadcast draws them. Decoration: say the state in words beside it. */
export function BasesGlyph({ bases, size = 10, color = 'ink' }: BasesGlyphProps) {
  return (
    <Box aria-hidden width={size * 3.2} height={size * 2.3}>
      {BAGS.map(({ bit, left, top }) => (
        <Box
          key={bit}
          position="absolute"
          left={size * (0.2 + left * 0.9)}
          top={size * (0.2 + top * 1.3)}
        >
          <Bag size={size} fill={bases & bit ? color : 'clear'} border={color} />
        </Box>
      ))}
    </Box>
  );
}

interface BasesPickerProps {
  bases: number;
  onChange: (bases: number) => void;
}

/** Tap a base to put a runner on it, or take him off. */
export function BasesPicker({ bases, onChange }: BasesPickerProps) {
  return (
    <Box role="group" aria-label="Runners" width={TAP_SIZE * 3} height={TAP_SIZE * 1.7} margin="xs">
      {BAGS.map(({ bit, name, mark, left, top }) => {
        const isOccupied = (bases & bit) !== 0;
        return (
          <Tappable
            key={bit}
            role="checkbox"
            label={`Runner on ${name}`}
            aria-checked={isOccupied}
            onPress={() => onChange(bases ^ bit)}
            position="absolute"
            left={TAP_SIZE * left}
            top={TAP_SIZE * top}
            alignItems="center"
          >
            <Bag
              size={38}
              fill={isOccupied ? 'accent' : 'surface'}
              border={isOccupied ? 'ink' : 'outline'}
            />
            <Text
              variant={isOccupied ? 'heading' : 'small'}
              color={isOccupied ? 'onAccent' : 'muted'}
              allowFontScaling={false}
            >
              {mark}
            </Text>
          </Tappable>
        );
      })}
    </Box>
  );
}
