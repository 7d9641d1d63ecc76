import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Box } from '../../ui/Box';
import { pageStyle } from '../../ui/Screen';

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** A plate on the scoreboard's green, for when there is no navigator to give it a header. */
export function FullPage({ children }: { children: ReactNode }) {
  return (
    <Box flex={1} backgroundColor="board">
      <SafeAreaView style={styles.fill}>
        <ScrollView tabIndex={0} contentContainerStyle={pageStyle}>
          <Box flexGrow={1} alignItems="center" justifyContent="center">
            <Box width="100%" maxWidth={600} padding="l" borderRadius="l" backgroundColor="surface">
              {children}
            </Box>
          </Box>
        </ScrollView>
      </SafeAreaView>
    </Box>
  );
}
