import { useGameSelector } from '../../state/game';
import { Box } from '../../ui/Box';
import { LastPlay } from './last-play/LastPlay';
import { Pads } from './pads/Pads';
import { Stoppage } from './Stoppage';

interface ScorerProps {
  isNarrow?: boolean;
  padsPerRow?: number;
}

/** The scorer's half of the screen: the last play, and under it the pads while the ball is live. */
export function Scorer({ isNarrow = false, padsPerRow = 6 }: ScorerProps) {
  const status = useGameSelector(({ state }) => state.status);
  return (
    <Box flex={1} padding="s" paddingTop="xs" gap="s">
      <LastPlay isNarrow={isNarrow} />
      {status === 'live' ? <Pads perRow={padsPerRow} /> : <Stoppage status={status} />}
    </Box>
  );
}
