import { ActivityIndicator } from 'react-native';
import { Box } from './Box';
import { useTheme } from './theme';

export function Loading({ label = 'Loading' }: { label?: string }) {
  const { colors } = useTheme();
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" padding="xl">
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
    </Box>
  );
}
