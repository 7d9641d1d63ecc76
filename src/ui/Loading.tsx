import { ActivityIndicator } from 'react-native';
import { Box } from './Box';
import { useTheme, type Color } from './theme';

export function Loading({
  label = 'Loading',
  color = 'primary',
}: {
  label?: string;
  color?: Color;
}) {
  const { colors } = useTheme();
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" padding="xl">
      <ActivityIndicator aria-label={label} size="large" color={colors[color]} />
    </Box>
  );
}
