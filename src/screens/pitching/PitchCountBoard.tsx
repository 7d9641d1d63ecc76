import { memo } from 'react';
import { shortDay } from '../../baseball/day';
import { counted } from '../../baseball/format';
import { nextOutingDay } from '../../baseball/pitching/rest';
import { fullName } from '../../baseball/player-names';
import type { PlayerId } from '../../baseball/vocabulary';
import { useNameOf, usePlayer } from '../../state/players';
import { Box, Row } from '../../ui/Box';
import { Stat } from '../../ui/Stat';
import { Figures, Text } from '../../ui/Text';
import { WrapItem } from '../../ui/WrapItem';
import { PitchScale } from './PitchScale';
import type { Mound } from './use-mound';

const Who = memo(function Who({ title, pitcher }: { title: string; pitcher: PlayerId }) {
  const throws = usePlayer(pitcher)?.throws;
  const name = useNameOf(fullName)(pitcher);
  return (
    <WrapItem basis={160}>
      <Text variant="label" color="onBoardMuted">
        {title}
      </Text>
      <Text role="heading" variant="heading" color="onBoard" numberOfLines={2}>
        {throws ? `${name} (${throws})` : name}
      </Text>
    </WrapItem>
  );
});

function listLimitFigures({ allowance, limit, workload, day }: Mound) {
  const { today, week, threshold, cap, restDays } = allowance;
  const hasRestRule = limit.restThresholds.length > 0 || limit.daysInARow !== null;
  return [
    threshold && {
      label: `${threshold.most}-pitch mark`,
      value: `${threshold.left} left`,
      note: `then ${counted(restDays + 1, 'day')} off`,
    },
    cap && {
      label: cap.rule === 'daily' ? 'Daily limit' : '7-day limit',
      value: cap.left < 0 ? `${-cap.left} over` : `${cap.left} left`,
      note: `${cap.rule === 'daily' ? today : week} of ${cap.most}`,
    },
    hasRestRule && {
      label: 'Can pitch again',
      value: shortDay(nextOutingDay(limit, { ...workload, [day]: today }, day)),
      note: 'if he stops now',
    },
  ].filter((figure) => !!figure);
}

/** The pitcher, his pitches today, and what the league's rule leaves him. */
export function PitchCountBoard({ title, mound }: { title: string; mound: Mound }) {
  const { today } = mound.allowance;
  const earlier = mound.before.today;
  return (
    <Box backgroundColor="board" paddingHorizontal="m" paddingVertical="s" gap="xs">
      <Row flexWrap="wrap" rowGap="none">
        <Who title={title} pitcher={mound.pitcher} />
        <Row accessible role="group" aria-label={`Pitches today ${today}`}>
          <Text variant="label" color="onBoardMuted" textAlign="right">
            {earlier > 0 ? `Today, with ${earlier}\nin another game` : 'Pitches\ntoday'}
          </Text>
          <Figures variant="display" color="accent">
            {today}
          </Figures>
        </Row>
      </Row>
      <PitchScale mound={mound} />
      <Row flexWrap="wrap" paddingTop="xs">
        {listLimitFigures(mound).map((figure) => (
          <Stat key={figure.label} isOnBoard flexGrow={1} flexBasis={104} {...figure} />
        ))}
      </Row>
    </Box>
  );
}
