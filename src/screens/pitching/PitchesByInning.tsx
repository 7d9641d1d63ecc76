import { memo } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { ordinal } from '../../baseball/format';
import { pitchCount } from '../../baseball/pitching/warnings';
import { useGameSelector } from '../../state/game';
import { Box, Row } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { lightTheme, useTheme } from '../../ui/theme';

/** The pitch count of a full-height bar, unless an inning exceeds it. */
const DEFAULT_AXIS_MAX = 30;

const { spacing, textVariants } = lightTheme;
const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'flex-end', minWidth: 20, minHeight: 72 },
  count: { ...textVariants.tight, textAlign: 'center' },
  bar: { marginTop: spacing.xxs, marginHorizontal: spacing.xs },
  inning: { ...textVariants.caption, textAlign: 'center', borderTopWidth: 1 },
});

interface InningBarProps {
  inning: number;
  pitches: number;
  axisMax: number;
  isCurrent: boolean;
}

const InningBar = memo(function InningBar({ inning, pitches, axisMax, isCurrent }: InningBarProps) {
  const { colors } = useTheme();
  const barColor = isCurrent ? colors.primary : colors.primaryBar;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${ordinal(inning)} inning: ${pitchCount(pitches)}`}
      style={styles.column}
    >
      {pitches > 0 && (
        <>
          <View style={{ flexGrow: axisMax - pitches }} />
          <NativeText allowFontScaling={false} style={[styles.count, { color: colors.ink }]}>
            {pitches}
          </NativeText>
          <View style={[styles.bar, { flexGrow: pitches, backgroundColor: barColor }]} />
        </>
      )}
      <NativeText
        allowFontScaling={false}
        style={[styles.inning, { color: colors.muted, borderColor: colors.outline }]}
      >
        {inning}
      </NativeText>
    </View>
  );
});

export function PitchesByInning({ pitches }: { pitches: readonly number[] }) {
  const currentInning = useGameSelector(({ state }) => state.situation.inning);
  const scheduledInnings = useGameSelector(({ state }) => state.setup.rules.innings);
  const counts = Array.from(
    { length: Math.max(scheduledInnings, currentInning) },
    (_, index) => pitches[index] ?? 0,
  );
  const axisMax = Math.max(DEFAULT_AXIS_MAX, ...counts);
  return (
    <Box flexGrow={1} gap="xxs">
      <Text variant="label">Pitches by inning</Text>
      <Row
        role="list"
        aria-label="Pitches by inning"
        flexGrow={1}
        flexWrap="wrap"
        alignItems="stretch"
        alignContent="stretch"
        gap="none"
      >
        {counts.map((count, index) => (
          <InningBar
            key={index}
            inning={index + 1}
            pitches={count}
            axisMax={axisMax}
            isCurrent={index + 1 === currentInning}
          />
        ))}
      </Row>
    </Box>
  );
}
