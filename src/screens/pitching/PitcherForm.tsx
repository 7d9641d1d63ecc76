import { ordinal, percent } from '../../baseball/format';
import { RECENT_PITCHES, strikeRates, timeThroughOrder } from '../../baseball/pitching/form';
import { otherSide, type Side } from '../../baseball/vocabulary';
import { useGameSelector } from '../../state/game';
import { Badge } from '../../ui/Badge';
import { Box, Row } from '../../ui/Box';
import { useLayout } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import type { Mound } from './use-mound';

const STAT_WIDTH = 104;

/** The signs of a tiring pitcher. */
export function PitcherForm({ side, outing }: { side: Side; outing: Mound['outing'] }) {
  const { game, recent, isFading } = strikeRates(outing);
  const battersInOrder = useGameSelector(
    ({ state }) => state.teams[otherSide(side)].lineup.filter(({ player }) => player).length,
  );
  const time = timeThroughOrder(outing.line.battersFaced, battersInOrder);
  const statWidth = STAT_WIDTH * useLayout().fontScale;
  return (
    <Row flexWrap="wrap">
      <Stat label="Strike rate" value={percent(game)} flexGrow={1} flexBasis={statWidth} />
      <Row flexGrow={1} flexBasis={statWidth} alignItems="flex-end" gap="none">
        <Stat label={`Last ${RECENT_PITCHES}`} value={percent(recent)} />
        {isFading && (
          <Box marginBottom="xs">
            <Badge text="Down" tone="warning" />
          </Box>
        )}
      </Row>
      <Stat
        label="Through order"
        value={`${ordinal(time)} time`}
        flexGrow={1}
        flexBasis={statWidth}
      />
    </Row>
  );
}
