import { Circle, G, Text } from 'react-native-svg';
import { FONTS, useTheme } from '../../ui/theme';

const RADIUS = { plain: 5, ranked: 10 };
const RANK_SIZE = 13;

interface ChartMarkProps {
  x: number;
  y: number;
  /** Its place among the key plays, or 0. */
  rank: number;
  isChosen?: boolean;
}

/** A key play's number on the chart, or the dot on the chosen play. */
export function ChartMark({ x, y, rank, isChosen }: ChartMarkProps) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle
        r={rank > 0 ? RADIUS.ranked : RADIUS.plain}
        fill={colors.accent}
        stroke={isChosen ? colors.ink : colors.surface}
        strokeWidth={2}
      />
      {rank > 0 && (
        <Text
          dy={RANK_SIZE / 3}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={RANK_SIZE}
          fill={colors.onAccent}
        >
          {rank}
        </Text>
      )}
    </G>
  );
}
