import { memo, useState } from 'react';
import { shortDay } from '../../baseball/day';
import { shortName } from '../../baseball/player-names';
import { whyIneligible } from '../../baseball/scoring/eligibility';
import type { PlayerId } from '../../baseball/vocabulary';
import { useOpenGame } from '../../state/game';
import { Box, Row } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Bullpen } from './Bullpen';
import { PaneLink } from './PaneLink';
import { hasPitched } from './use-bullpen';
import { useGameBullpen } from './use-game-bullpen';

interface GlanceProps {
  rested: string;
  resting: string;
  setOpen: (isOpen: boolean) => void;
}

const Glance = memo(function Glance({ rested, resting, setOpen }: GlanceProps) {
  return (
    <PaneLink title="Bullpen" onPress={() => setOpen(true)}>
      {!!rested && (
        <Row gap="xs">
          <Icon name="check" color="primaryInk" size={16} />
          <Text variant="smallStrong" color="primaryInk" flex={1} numberOfLines={resting ? 1 : 2}>
            Rested: {rested}
          </Text>
        </Row>
      )}
      {!!resting && (
        <Row gap="xs">
          <Icon name="warning" color="dangerInk" size={16} />
          <Text variant="smallStrong" color="dangerInk" flex={1} numberOfLines={rested ? 1 : 2}>
            {resting}
          </Text>
        </Row>
      )}
      {!rested && !resting && <Text variant="small">Nobody left has pitched this season.</Text>}
    </PaneLink>
  );
});

/** Who could relieve our pitcher: in two lines, or whole where there is room. */
export const BullpenGlance = memo(function BullpenGlance({ isWhole }: { isWhole?: boolean }) {
  const { state } = useOpenGame();
  const [isOpen, setOpen] = useState(false);
  const arms = useGameBullpen('us').filter(({ player }) => player.id !== state.teams.us.pitcher);
  const isOut = (player: PlayerId) =>
    whyIneligible(state, 'us', player, { as: 'pitcher' }) !== null;

  if (isWhole) {
    return (
      <Box flexGrow={1}>
        <Box paddingHorizontal="m" paddingVertical="s" backgroundColor="sunken">
          <Text role="heading" variant="label">
            Bullpen
          </Text>
        </Box>
        <Bullpen arms={arms} isOut={isOut} />
      </Box>
    );
  }

  const pitchers = arms.filter((arm) => hasPitched(arm) && !isOut(arm.player.id));
  const rested = pitchers.flatMap(({ player, readiness }) =>
    readiness.resting ? [] : shortName(player),
  );
  const resting = pitchers.flatMap(({ player, readiness }) =>
    readiness.resting
      ? `${shortName(player)} not until ${shortDay(readiness.resting.restedFrom)}`
      : [],
  );

  return (
    <>
      <Glance rested={rested.join(', ')} resting={resting.join(', ')} setOpen={setOpen} />
      {isOpen && (
        <Sheet
          title="Bullpen"
          subtitle="Innings and ERA are this season's"
          onClose={() => setOpen(false)}
        >
          <Card isFlush borderTopWidth={0}>
            <Bullpen arms={arms} isOut={isOut} />
          </Card>
        </Sheet>
      )}
    </>
  );
});
