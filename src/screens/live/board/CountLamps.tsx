import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BALLS_FOR_WALK, OUTS_PER_HALF, STRIKES_FOR_OUT } from '../../../baseball/bases/bases';
import { counted } from '../../../baseball/format';
import { useGameSelector } from '../../../state/game';
import { Box, Row } from '../../../ui/Box';
import { lightTheme, useTheme, type Color } from '../../../ui/theme';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';

const COUNTS = {
  balls: { letter: 'B', noun: 'ball', lamps: BALLS_FOR_WALK - 1, color: 'ballLamp' },
  strikes: { letter: 'S', noun: 'strike', lamps: STRIKES_FOR_OUT - 1, color: 'accent' },
  outs: { letter: 'O', noun: 'out', lamps: OUTS_PER_HALF - 1, color: 'outLamp' },
} as const;

const styles = StyleSheet.create({
  lamp: { borderRadius: lightTheme.borderRadii.round, borderWidth: 2 },
});

/**
 * Filled with `light`, or hollow if that is null, so that it reads without colour. A plain `View`,
 * because `Box` would rebuild its style sheet on each change.
 */
const Lamp = memo(function Lamp({ light }: { light: Color | null }) {
  const { lamp: size } = useSizes();
  const { colors } = useTheme();
  const borderColor = colors[light ?? 'boardLine'];
  const backgroundColor = colors[light ?? 'clear'];
  return (
    <View style={[styles.lamp, { width: size, height: size, borderColor, backgroundColor }]} />
  );
});

const Letter = memo(function Letter({ text }: { text: string }) {
  const { lamp, name } = useSizes();
  return (
    <FittedText variant={name} color="onBoard" width={lamp * 0.7}>
      {text}
    </FittedText>
  );
});

function LampRow({ count }: { count: keyof typeof COUNTS }) {
  const { letter, noun, lamps, color } = COUNTS[count];
  const lit = useGameSelector(({ state }) => state.situation[count]);
  return (
    <Row accessible role="img" aria-label={counted(lit, noun)} gap="xs">
      <Letter text={letter} />
      {Array.from({ length: lamps }, (_, index) => (
        <Lamp key={index} light={index < lit ? color : null} />
      ))}
    </Row>
  );
}

export function CountLamps() {
  const { isCompact } = useSizes();
  return (
    <Box role="group" aria-label="Count" gap={isCompact ? 'xs' : 'm'}>
      <LampRow count="balls" />
      <LampRow count="strikes" />
      <LampRow count="outs" />
    </Box>
  );
}
