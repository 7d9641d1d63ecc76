import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { BALLS_FOR_WALK, OUTS_PER_HALF, STRIKES_FOR_OUT } from '../../../baseball/bases/bases';
import { counted } from '../../../baseball/format';
import { useGameSelector } from '../../../state/game';
import { Box } from '../../../ui/Box';
import { lightTheme } from '../../../ui/theme';
import { ShortText } from '../FittedText';
import { useSizes } from '../live-layout';

const COUNTS = {
  balls: { letter: 'B', noun: 'ball', lampCount: BALLS_FOR_WALK - 1 },
  strikes: { letter: 'S', noun: 'strike', lampCount: STRIKES_FOR_OUT - 1 },
  outs: { letter: 'O', noun: 'out', lampCount: OUTS_PER_HALF - 1 },
} as const;

// The scoreboard has the same colours in both themes.
const { colors, spacing, borderRadii } = lightTheme;

/** A lit lamp is filled and an unlit one hollow, so that the count reads without colour. */
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  lamp: { borderRadius: borderRadii.round, borderWidth: 2, borderColor: colors.boardLine },
  balls: { borderColor: colors.ballLamp, backgroundColor: colors.ballLamp },
  strikes: { borderColor: colors.accent, backgroundColor: colors.accent },
  outs: { borderColor: colors.outLamp, backgroundColor: colors.outLamp },
});

const Lamp = memo(function Lamp({ litStyle }: { litStyle: ViewStyle | null }) {
  const { lamp: size } = useSizes();
  return <View style={[styles.lamp, litStyle, { width: size, height: size }]} />;
});

const Letter = memo(function Letter({ text }: { text: string }) {
  const { lamp, name } = useSizes();
  return (
    <ShortText variant={name} color="onBoard" width={lamp * 0.7}>
      {text}
    </ShortText>
  );
});

function LampRow({ count }: { count: keyof typeof COUNTS }) {
  const { letter, noun, lampCount } = COUNTS[count];
  const litCount = useGameSelector(({ state }) => state.situation[count]);
  return (
    <View accessible role="img" aria-label={counted(litCount, noun)} style={styles.row}>
      <Letter text={letter} />
      {Array.from({ length: lampCount }, (_, index) => (
        <Lamp key={index} litStyle={index < litCount ? styles[count] : null} />
      ))}
    </View>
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
