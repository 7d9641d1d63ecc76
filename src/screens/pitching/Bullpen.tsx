import { memo } from 'react';
import { counted, decimal, eraLabel, inningsPitched } from '../../baseball/format';
import { recentWork, restStatus } from '../../baseball/pitching/warnings';
import { fullName } from '../../baseball/player-names';
import { earnedRunAverage } from '../../baseball/stats/rates';
import type { PlayerId } from '../../baseball/vocabulary';
import { useSettings } from '../../state/settings';
import { Badge } from '../../ui/Badge';
import { Box, Row } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { hasPitched, type Arm } from './use-bullpen';

function Status({ arm: { readiness }, isOut }: ArmRowProps) {
  const text = restStatus(readiness);
  if (isOut) return <Badge text="Out of the game" />;
  if (readiness.resting) return <Badge text={text} tone="bad" icon="warning" />;
  if (readiness.today > 0) return <Badge text={text} tone="warning" />;
  return <Badge text={text} tone="good" icon="check" />;
}

interface ArmRowProps {
  arm: Arm;
  /** He has left the game, and may not come back. */
  isOut: boolean;
}

const ArmRow = memo(function ArmRow({ arm, isOut }: ArmRowProps) {
  const { player, readiness, season } = arm;
  const { eraInnings } = useSettings();
  const era = decimal(earnedRunAverage(season, eraInnings), 2);
  const facts = [
    recentWork(readiness),
    `${inningsPitched(season.outs)} IP`,
    `${era} ${eraLabel(eraInnings)}`,
  ];
  return (
    <Box
      role="listitem"
      paddingHorizontal="l"
      paddingVertical="s"
      borderTopWidth={1}
      borderColor="line"
    >
      <Row flexWrap="wrap" justifyContent="space-between" rowGap="none">
        <Text variant="strong" flexShrink={1}>
          {fullName(player)}
        </Text>
        <Status arm={arm} isOut={isOut} />
      </Row>
      <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>
    </Box>
  );
});

interface BullpenProps {
  arms: readonly Arm[];
  isOut?: (player: PlayerId) => boolean;
}

/** Who is rested, and from which date the others are. Its rows run to the edges. */
export function Bullpen({ arms, isOut }: BullpenProps) {
  const pitchers = arms.filter(hasPitched);
  const others = arms.length - pitchers.length;
  return (
    <>
      {pitchers.length > 0 && (
        <Box role="list" aria-label="Bullpen">
          {pitchers.map((arm) => (
            <ArmRow key={arm.player.id} arm={arm} isOut={isOut?.(arm.player.id) ?? false} />
          ))}
        </Box>
      )}
      {others > 0 && (
        <Box paddingHorizontal="l" paddingVertical="m" borderTopWidth={1} borderColor="line">
          <Text variant="small">
            Rested, with no outing this season:{' '}
            {counted(others, pitchers.length > 0 ? 'other player' : 'player')}.
          </Text>
        </Box>
      )}
    </>
  );
}
