import { useState } from 'react';
import { average, decimal } from '../../../baseball/format';
import {
  computeTrend,
  createDayFormatter,
  getWindowSize,
  type LoggedGame,
} from '../../../baseball/season/game-log';
import {
  BATTING,
  BATTING_RATES,
  pitchingStatistics,
  type Discipline,
} from '../../../baseball/season/statistics';
import type { Rate } from '../../../baseball/stats/rates';
import { useSettings } from '../../../state/settings';
import { Card } from '../../../ui/Card';
import { Chart } from '../../../ui/Chart';
import { Segmented } from '../../../ui/Segmented';
import { useTheme } from '../../../ui/theme';
import { dotted } from '../words';

const CHART_HEIGHT = 230;
/** Above this point count, the dots would overlap on a phone. */
const MAX_DOT_COUNT = 25;

interface TrendCardProps {
  discipline: Discipline;
  /** Oldest first. */
  log: readonly LoggedGame[];
}

export function TrendCard({ discipline, log }: TrendCardProps) {
  const { colors } = useTheme();
  const { era, whip } = pitchingStatistics(useSettings().eraInnings);
  const [selectedTitle, setSelectedTitle] = useState<string>();
  const [tappedIndex, setTappedIndex] = useState(Infinity);

  const isBatting = discipline === 'batting';
  const statistics = isBatting ? BATTING_RATES : [era, whip];
  const statistic =
    statistics.find(({ title }) => title === selectedTitle) ?? (isBatting ? BATTING.average : era);
  const formatValue = (value: Rate) =>
    isBatting ? average(value) : decimal(value, statistic.places);
  const formatDay = createDayFormatter(log);
  const windowSize = getWindowSize(log.length);

  // The x value is the game's index, so that the two games of a doubleheader stay separate.
  const points = computeTrend(log, statistic, windowSize).map((point, index) => ({
    ...point,
    index,
  }));
  const selected = points[tappedIndex] ?? points.at(-1);
  if (!selected) return null;

  // Up to `windowSize` games, the two series are identical.
  const hasRecentSeries = points.length > windowSize;
  const summary = dotted(
    `${formatValue(selected.toDate)} through ${formatDay(selected.date)}`,
    selected.index >= windowSize && `${formatValue(selected.recent)} in the last ${windowSize}`,
  );
  const cumulativeSeries = {
    yKey: 'toDate',
    label: 'So far',
    color: colors.primary,
    strokeWidth: 3,
    dot: points.length <= MAX_DOT_COUNT,
  } as const;
  const recentSeries = {
    yKey: 'recent',
    label: `Last ${windowSize} games`,
    color: colors.outline,
    strokeWidth: 1.5,
    strokeDasharray: [4, 3],
    dot: false,
  } as const;

  return (
    <Card
      title="Trend"
      note={summary}
      action={
        <Segmented
          label="Trend of"
          fitsContent
          options={statistics.map(({ title }) => ({ value: title, label: title }))}
          value={statistic.title}
          onChange={setSelectedTitle}
        />
      }
    >
      <Chart
        label={`${statistic.title} by game: ${summary}`}
        height={CHART_HEIGHT}
        data={points}
        xKey="index"
        series={hasRecentSeries ? [recentSeries, cumulativeSeries] : [cumulativeSeries]}
        legend={hasRecentSeries && { position: 'bottom' }}
        selectedIndex={selected.index}
        activeDot={{ radius: 5, fill: colors.accent, stroke: colors.ink, strokeWidth: 2 }}
        crosshair={{ color: colors.outline }}
        tooltip={false}
        interaction={{ mode: 'tap', onSelect: ({ index }) => setTappedIndex(index) }}
        labelMinGap={24}
        formatXLabel={(index) => {
          const point = points[Number(index)];
          return point ? formatDay(point.date) : '';
        }}
        formatYLabel={formatValue}
      />
    </Card>
  );
}
