import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Box } from '../../ui/Box';
import { useTheme, type Color } from '../../ui/theme';
import type { Mound } from './use-mound';

const styles = StyleSheet.create({
  track: { height: 10, overflow: 'hidden' },
  fill: { flex: 1 },
});

/** On the scoreboard's green. */
export const warningColor = (warning: Mound['warning'], otherwise: Color): Color =>
  warning ? ({ near: 'accent', stop: 'outLamp' } as const)[warning.level] : otherwise;

const Notches = memo(function Notches({ at, end }: { at: readonly number[]; end: number }) {
  return at.map((pitches, index) => (
    <Box
      key={index}
      position="absolute"
      left={`${(100 * pitches) / end}%`}
      width={3}
      height="100%"
      backgroundColor="board"
    />
  ));
});

/** Today's pitches against today's most, notched at each rest threshold. Words beside it say the same. */
export function PitchScale({ mound: { limit, allowance, warning } }: { mound: Mound }) {
  const { colors } = useTheme();
  const { today, cap } = allowance;
  if (!cap && limit.restThresholds.length === 0) return null;
  const end = cap ? today + cap.left : Math.max(...limit.restThresholds);
  const fill = {
    backgroundColor: colors[warningColor(warning, 'ballLamp')],
    width: `${today < end ? (100 * today) / end : 100}%`,
  } as const;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.boardLine }]}>
      <View style={[styles.fill, fill]} />
      {end > 0 && <Notches at={limit.restThresholds} end={end} />}
    </View>
  );
}
