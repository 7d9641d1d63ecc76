import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { useLayout } from '../../ui/layout';
import { Loading } from '../../ui/Loading';
import { PaneContent } from './PaneContent';
import { useBriefing } from './use-briefing';

const LARGE_WINDOW = { width: 1200, height: 940 };

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

/** The live screen's right pane: the tactics while we bat, our pitcher while we field. */
export const CoachPane = memo(function CoachPane() {
  const briefing = useBriefing();
  const { width, height } = useLayout();
  const isLarge = width >= LARGE_WINDOW.width && height >= LARGE_WINDOW.height;
  return (
    <Card isFlush flex={1} role="region" aria-label="Coach's pane">
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {briefing ? <PaneContent briefing={briefing} isLarge={isLarge} /> : <Loading />}
      </ScrollView>
    </Card>
  );
});
