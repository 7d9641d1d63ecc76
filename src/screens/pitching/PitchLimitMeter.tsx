import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Workloads } from '../../baseball/pitching/workloads';
import { otherSide, type Side } from '../../baseball/vocabulary';
import { countNote } from '../../baseball/pitching/warnings';
import { useGameSelector } from '../../state/game';
import { lightTheme, useTheme } from '../../ui/theme';
import { MAX_LIVE_FONT_SCALE } from '../../ui/layout';
import { PitchScale, warningColor } from './PitchScale';
import { useMound } from './use-mound';
import { useGameWorkloads } from './use-workloads';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: lightTheme.spacing.s },
  scale: { flex: 1, minWidth: 32 },
  note: { ...lightTheme.textVariants.smallStrong, flexShrink: 1, fontVariant: ['tabular-nums'] },
});

function Line({ side, workloads }: { side: Side; workloads: Record<Side, Workloads> }) {
  const { colors } = useTheme();
  const mound = useMound(side, workloads);
  const note = mound.warning?.short ?? countNote(mound.allowance);
  if (!note) return null;
  return (
    <View role="group" aria-label="Pitch limit" style={styles.line}>
      <View style={styles.scale}>
        <PitchScale mound={mound} />
      </View>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
        style={[styles.note, { color: colors[warningColor(mound.warning, 'onBoardMuted')] }]}
      >
        {note}
      </Text>
    </View>
  );
}

/** One line for the scoreboard: how near the pitcher on the mound is to his limit. */
export const PitchLimitMeter = memo(function PitchLimitMeter() {
  const side = useGameSelector(({ state }) => otherSide(state.battingSide));
  const { data: workloads } = useGameWorkloads();
  return workloads && <Line side={side} workloads={workloads} />;
});
