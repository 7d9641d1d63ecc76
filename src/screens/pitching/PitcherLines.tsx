import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { decimal, eraLabel, inningsPitched } from '../../baseball/format';
import { earnedRunAverage } from '../../baseball/stats/rates';
import { sumRecords, type PitchingLine } from '../../baseball/stats/record';
import { useSettings } from '../../state/settings';
import { lightTheme, useTheme } from '../../ui/theme';
import { MAX_LIVE_FONT_SCALE } from '../../ui/layout';

const { spacing, textVariants } = lightTheme;

// One Text per cell, without DataTable's scrolling and sorting: this mounts on every third out.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.m, paddingVertical: spacing.xs },
  text: { ...textVariants.strong, fontVariant: ['tabular-nums'] },
  title: textVariants.smallStrong,
  name: { flex: 2 },
  count: { flex: 1.2, textAlign: 'right' },
  rate: { flex: 1.9, textAlign: 'right' },
});

const { name, count, rate } = styles;
const COLUMN_STYLES = [name, rate, count, count, count, count, rate];

function LineRow({ cells, isHeader }: { cells: readonly (string | number)[]; isHeader?: boolean }) {
  const { colors } = useTheme();
  const textStyle = isHeader
    ? [styles.title, { color: colors.muted }]
    : [styles.text, { color: colors.ink }];
  return (
    <View role="row" style={[styles.row, isHeader && { backgroundColor: colors.sunken }]}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
          adjustsFontSizeToFit
          style={[textStyle, COLUMN_STYLES[index]]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** The game's counts are separate props, so that a pitch that changes none causes no render. */
type PitcherLinesProps = Pick<
  PitchingLine,
  'outs' | 'hits' | 'earnedRuns' | 'walks' | 'strikeouts'
> & {
  /** His season outside this game. */
  otherGames: PitchingLine | undefined;
};

export const PitcherLines = memo(function PitcherLines({ otherGames, ...game }: PitcherLinesProps) {
  const { eraInnings } = useSettings();
  const gameLine = sumRecords([{ pitching: game }]).pitching;
  const seasonLine = sumRecords([{ pitching: game }, { pitching: otherGames }]).pitching;
  const formatLine = (line: PitchingLine) => [
    inningsPitched(line.outs),
    line.hits,
    line.earnedRuns,
    line.walks,
    line.strikeouts,
    decimal(earnedRunAverage(line, eraInnings), 2),
  ];
  return (
    <View role="table" aria-label="Pitching lines">
      <LineRow isHeader cells={['Line', 'IP', 'H', 'ER', 'BB', 'K', eraLabel(eraInnings)]} />
      <LineRow cells={['Game', ...formatLine(gameLine)]} />
      <LineRow cells={['Season', ...formatLine(seasonLine)]} />
    </View>
  );
});
