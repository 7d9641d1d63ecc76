import { Circle, Line, Text } from 'react-native-svg';
import { FONTS, useTheme } from '../../ui/theme';

const RULE_INSET = 16;
const RADIUS = { plain: 5, ranked: 10 };
const RANK_SIZE = 13;

interface ChartMarkProps {
  x: number;
  y: number;
  chartHeight: number;
  endsInning: boolean;
  /** Its place among the key plays, or 0. */
  rank: number;
  isChosen: boolean;
}

/** What is drawn at one point: the rule that closes an inning, a key play's number, the choice. */
export function ChartMark({ x, y, chartHeight, endsInning, rank, isChosen }: ChartMarkProps) {
  const { colors } = useTheme();
  return (
    <>
      {endsInning && (
        <Line
          x1={x}
          x2={x}
          y1={RULE_INSET}
          y2={chartHeight - RULE_INSET}
          stroke={colors.ink}
          strokeOpacity={0.15}
        />
      )}
      {(rank > 0 || isChosen) && (
        <Circle
          cx={x}
          cy={y}
          r={rank > 0 ? RADIUS.ranked : RADIUS.plain}
          fill={colors.accent}
          stroke={isChosen ? colors.ink : colors.surface}
          strokeWidth={2}
        />
      )}
      {rank > 0 && (
        <Text
          transform={`translate(${x} ${y + RANK_SIZE / 3})`}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={RANK_SIZE}
          fill={colors.onAccent}
        >
          {rank}
        </Text>
      )}
    </>
  );
}
