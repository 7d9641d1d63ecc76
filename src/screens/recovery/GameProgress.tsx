import { counted } from '../../baseball/format';
import type { Progress } from '../../state/backup';
import { Box } from '../../ui/Box';
import { Meter } from '../../ui/Meter';
import { Figures, Text } from '../../ui/Text';

/** How far a job on every game has come. Until they are counted, the total is zero. */
export function GameProgress({ label, progress }: { label: string; progress: Progress }) {
  const { done, total } = progress;
  return (
    <Box gap="s">
      <Text variant="strong">{label}</Text>
      <Meter label={label} fraction={total === 0 ? 0 : done / total} />
      <Figures variant="small">
        {total === 0 ? 'Starting…' : `${done} of ${counted(total, 'game')}`}
      </Figures>
    </Box>
  );
}
