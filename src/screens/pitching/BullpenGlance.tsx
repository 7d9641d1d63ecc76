import { memo, useMemo, useState } from 'react';
import { shortDay } from '../../baseball/day';
import type { Workloads } from '../../baseball/pitching/workloads';
import { shortName } from '../../baseball/player-names';
import { whyIneligible } from '../../baseball/scoring/eligibility';
import type { GameState } from '../../baseball/scoring/state';
import type { PlayerId } from '../../baseball/vocabulary';
import { useOpenGame } from '../../state/game';
import type { History } from '../../state/history';
import { usePlayers } from '../../state/players';
import { Box, Row } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useLayout } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Bullpen } from './Bullpen';
import { PaneLink } from './PaneLink';
import { hasPitched, listArms } from './use-bullpen';
import { addOuting } from './use-game-bullpen';

/** The window height from which the pane has room for the full list. */
const FULL_LIST_MIN_HEIGHT = 1000;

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
      {!rested && !resting && (
        <Text variant="small">No one else available has pitched this season.</Text>
      )}
    </PaneLink>
  );
});

interface BullpenGlanceProps extends Pick<History, 'season'> {
  /** Our pitchers' workloads outside the open game. */
  workloads: Workloads;
}

/** Like `useGameBullpen`, but from data already loaded, so that a third out runs no query. */
function useRelievers({ setup, day, teams }: GameState, { season, workloads }: BullpenGlanceProps) {
  const roster = usePlayers(setup.ourTeamId);
  const limit = setup.rules.pitchLimit;
  const arms = useMemo(
    () => listArms({ roster, workloads, seasonRecords: season, limit, day }),
    [roster, workloads, season, limit, day],
  );
  return arms
    .filter(({ player }) => player.id !== teams.us.pitcher)
    .map((arm) => addOuting(arm, teams.us.outings, limit, day));
}

/** Our possible relievers: a two-line summary, or the full list in a tall window. */
export const BullpenGlance = memo(function BullpenGlance(props: BullpenGlanceProps) {
  const { height } = useLayout();
  const { state } = useOpenGame();
  const [isOpen, setOpen] = useState(false);
  const arms = useRelievers(state, props);
  const isOut = (player: PlayerId) =>
    whyIneligible(state, 'us', player, { as: 'pitcher' }) !== null;

  if (height >= FULL_LIST_MIN_HEIGHT) {
    return (
      <Box>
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
      ? `Not until ${shortDay(readiness.resting.restedFrom)}: ${shortName(player)}`
      : [],
  );

  return (
    <>
      <Glance rested={rested.join(', ')} resting={resting.join(' · ')} setOpen={setOpen} />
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
