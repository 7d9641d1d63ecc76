import { useState } from 'react';
import { LineChart, type LineChartProps } from 'react-native-chart-kit/v2';
import { Box } from './Box';
import { FONTS, useTheme } from './theme';

type ChartProps<Point extends Record<string, unknown>> = Omit<
  LineChartProps<Point>,
  'width' | 'theme' | 'accessibilityLabel'
> & {
  /** What a screen reader says. */
  label: string;
};

/** chart-kit's line chart in the app's colours and type, as wide as its place. */
export function Chart<Point extends Record<string, unknown>>({
  label,
  ...chart
}: ChartProps<Point>) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const theme = {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.line,
    axis: colors.outline,
    text: colors.ink,
    mutedText: colors.muted,
    series: [colors.primary, colors.outline],
    typography: { fontFamily: FONTS.strong, axisLabelSize: 13, legendLabelSize: 13 },
  };

  return (
    <Box height={chart.height} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <LineChart
          accessibilityLabel={label}
          width={width}
          theme={theme}
          showHorizontalGridLines
          {...chart}
        />
      )}
    </Box>
  );
}
