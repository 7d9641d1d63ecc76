import { useMemo } from 'react';
import { Line } from 'react-native-svg';
import { percent } from '../../baseball/format';
import type { Moment } from '../../baseball/report/moments';
import { EVEN_CHANCE, inningSpans } from '../../baseball/report/win-flow';
import { Chart } from '../../ui/Chart';
import { useLayout } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { ChartMark } from './ChartMark';

const HEIGHTS = { small: 220, large: 280 };
/** The rule that closes an inning stops this far from the chart's edges. */
const RULE_INSET = 16;
/** Past this many innings, only every second or third has its number. */
const MOST_LABELS = { small: 9, large: 18 };

/**
 * The chart fills its area from zero and puts its grid on whole numbers, so it is given the chance
 * in quarters either side of even.
 */
const QUARTERS = 4;
const toEdge = (chance: number) => (chance - EVEN_CHANCE) * QUARTERS;
const edgeLabel = (edge: number) => percent(edge / QUARTERS + EVEN_CHANCE);

interface WinChartProps {
  flow: Moment[];
  keyPlays: Moment[];
  chosen: number;
  onChoose: (index: number) => void;
}

export function WinChart({ flow, keyPlays, chosen, onChoose }: WinChartProps) {
  const { colors } = useTheme();
  const { isNarrow, isShort } = useLayout();
  const size = isNarrow || isShort ? 'small' : 'large';
  const data = useMemo(
    () => flow.map(({ index, chance }) => ({ index, edge: toEdge(chance) })),
    [flow],
  );

  const rankOf = (point: number) => keyPlays.findIndex(({ index }) => index === point) + 1;
  const spans = inningSpans(flow);
  const labelEvery = Math.ceil(spans.length / MOST_LABELS[size]);
  const inningLabel = (index: number) => {
    const span = spans.find(({ from, to }) => index === Math.round((from + to) / 2));
    return span && (span.inning - 1) % labelEvery === 0 ? String(span.inning) : '';
  };

  return (
    <Chart
      label="Win expectancy chart"
      height={HEIGHTS[size]}
      data={data}
      xKey="index"
      series={[
        {
          yKey: 'edge',
          strokeWidth: 2.5,
          area: true,
          areaFill: { fromOpacity: 0, toOpacity: 0 },
          threshold: {
            y: 0,
            aboveColor: colors.primary,
            belowColor: colors.danger,
            areaOpacity: 0.2,
          },
        },
      ]}
      yDomain={[toEdge(0), toEdge(1)]}
      formatYLabel={edgeLabel}
      formatXLabel={(_, index) => inningLabel(index)}
      labelStrategy="show"

      referenceLines={[{ y: 0, color: colors.outline }]}
      decimation={false}
      legend={false}
      tooltip={false}
      selectedIndex={chosen}
      crosshair={{ color: colors.ink, strokeWidth: 1.5 }}
      interaction={{
        mode: 'tap',
        deselectOnOutsidePress: false,
        onSelect: ({ index }) => onChoose(index),
      }}
      renderDot={({ x, y, dataIndex }) => (
        <>
          {spans.some(({ to }) => to === dataIndex) && (
            <Line
              x1={x}
              x2={x}
              y1={RULE_INSET}
              y2={HEIGHTS[size] - RULE_INSET}
              stroke={colors.ink}
              strokeOpacity={0.15}
            />
          )}
          {rankOf(dataIndex) > 0 && <ChartMark x={x} y={y} rank={rankOf(dataIndex)} />}
        </>
      )}
      renderActiveDot={({ x, y, dataIndex }) => (
        <ChartMark isChosen x={x} y={y} rank={rankOf(dataIndex)} />
      )}
    />
  );
}
