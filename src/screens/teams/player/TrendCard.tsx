import { useState } from 'react';
import { shortDay } from '../../../baseball/day';
import { average, decimal } from '../../../baseball/format';
import { RECENT_GAMES, trendOf, type LoggedGame } from '../../../baseball/season/game-log';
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

const HEIGHT = 220;
const RECENT = `Last ${RECENT_GAMES} games`;

export function TrendCard({
  discipline,
  log,
}: {
  discipline: Discipline;
  log: readonly LoggedGame[];
}) {
  const { era, whip } = pitchingStatistics(useSettings().eraInnings);
  const isBatting = discipline === 'batting';
  const offered = isBatting ? BATTING_RATES : [era, whip];
  const [chosen, choose] = useState<string>();
  const statistic =
    offered.find(({ title }) => title === chosen) ?? (isBatting ? BATTING.average : era);
  const format = (value: Rate = null) =>
    isBatting ? average(value) : decimal(value, statistic.places);

  const points = trendOf(log, statistic).map((point, index) => ({
    ...point,
    game: `Game ${index + 1}`,
  }));
  const latest = points.at(-1);
  const note = `${format(latest?.toDate)} so far · ${format(latest?.recent)} lately`;

  return (
    <Card
      title="Trend"
      note={note}
      action={
        <Segmented
          label="Trend of"
          options={offered.map(({ title }) => ({ value: title, label: title }))}
          value={statistic.title}
          onChange={choose}
        />
      }
    >
      <Chart
        label={`${statistic.title} by game: ${note}`}
        height={HEIGHT}
        data={points}
        xKey="game"
        series={[
          { yKey: 'toDate', label: 'So far', strokeWidth: 3.5 },
          { yKey: 'recent', label: RECENT, strokeWidth: 1.5, strokeDasharray: [4, 4] },
        ]}
        showDots={false}
        legend
        formatXLabel={(game) => {
          const point = points.find((candidate) => candidate.game === game);
          return point ? shortDay(point.date) : '';
        }}
        formatYLabel={format}
      />
    </Card>
  );
}
