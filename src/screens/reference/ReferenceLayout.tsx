import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Box } from '../../ui/Box';
import { useLayout } from '../../ui/layout';
import { lightTheme } from '../../ui/theme';

const SIDE_WIDTH = 332;
const PAGE_WIDTH = 1240;

const { spacing } = lightTheme;
const styles = StyleSheet.create({
  side: { padding: spacing.l, paddingRight: 0, gap: spacing.m },
  main: { padding: spacing.l, gap: spacing.m },
});

/** On a wide window the controls stay in reach beside the values. Elsewhere they lead the page. */
export function ReferenceLayout({
  controls,
  children,
}: {
  controls: ReactNode;
  children: ReactNode;
}) {
  const { isWide } = useLayout();
  return (
    <Box flex={1} flexDirection="row" width="100%" maxWidth={PAGE_WIDTH} alignSelf="center">
      {isWide && !!controls && (
        <Box width={SIDE_WIDTH}>
          <ScrollView contentContainerStyle={styles.side}>{controls}</ScrollView>
        </Box>
      )}
      <Box flex={1}>
        <ScrollView contentContainerStyle={styles.main}>
          {!isWide && controls}
          {children}
        </ScrollView>
      </Box>
    </Box>
  );
}
