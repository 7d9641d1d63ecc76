import { ImmediateGame } from '../../../state/DeferredGame';
import { Box, Row } from '../../../ui/Box';
import { useSizes } from '../live-layout';
import { Batter } from './Batter';
import { CountLamps } from './CountLamps';
import { Diamond } from './Diamond';
import { LineScore } from './LineScore';
import { Pitcher } from './Pitcher';
import { Runs, Teams } from './Score';

function FullBoard() {
  return (
    <>
      <LineScore />
      <Row gap="l">
        <Box flex={1} alignSelf="stretch" justifyContent="space-between">
          <Batter />
          <Pitcher />
        </Box>
        <Diamond />
        <CountLamps />
      </Row>
    </>
  );
}

function CompactBoard() {
  return (
    <>
      <Row>
        <Row flex={1} gap="xs">
          <Teams />
          <Runs />
        </Row>
        <Diamond />
        <CountLamps />
      </Row>
      <Row gap="m" alignItems="flex-start">
        <Box flex={1}>
          <Batter />
        </Box>
        <Box flex={1}>
          <Pitcher />
        </Box>
      </Row>
    </>
  );
}

export function Scoreboard() {
  const { isCompact, boardHeight } = useSizes();
  return (
    <Box
      role="region"
      aria-label="Scoreboard"
      height={boardHeight}
      flexGrow={1}
      justifyContent={isCompact ? 'space-evenly' : 'space-between'}
      paddingHorizontal="xs"
      paddingTop="xxs"
      paddingBottom="s"
    >
      <ImmediateGame>{isCompact ? <CompactBoard /> : <FullBoard />}</ImmediateGame>
    </Box>
  );
}
