import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { counted } from '../../baseball/format';
import { useDevice } from '../../device/context';
import type { Progress } from '../../state/backup';
import { Box, Row } from '../../ui/Box';
import { Meter } from '../../ui/Meter';
import { Figures, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

function formatProgress({ done, total }: Progress): string {
  if (total === 0) return 'Starting…';
  return done === total ? 'Finishing…' : `${done} of ${counted(total, 'game')}`;
}

/**
 * The progress of a job over every game. `progress.total` is zero until the games are counted.
 * Keeps the display on while mounted, because a locked device suspends the job.
 */
export function GameProgress({ label, progress }: { label: string; progress: Progress }) {
  const device = useDevice();
  const { colors } = useTheme();
  useEffect(() => device.keepAwake(), [device]);

  return (
    <Box gap="s">
      <Row>
        <Text variant="strong" flex={1}>
          {label}
        </Text>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </Row>
      <Meter label={label} fraction={progress.total === 0 ? 0 : progress.done / progress.total} />
      <Figures variant="small">{formatProgress(progress)}</Figures>
    </Box>
  );
}
