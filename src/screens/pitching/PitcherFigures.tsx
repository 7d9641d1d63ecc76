import type { Workloads } from '../../baseball/pitching/workloads';
import type { Side } from '../../baseball/vocabulary';
import type { History } from '../../state/history';
import { Box, Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/use-announcement';
import { PitchCountBoard } from './PitchCountBoard';
import { PitcherForm } from './PitcherForm';
import { PitcherLines } from './PitcherLines';
import { PitchesByInning } from './PitchesByInning';
import { useMound } from './use-mound';
import type { PitchWarning } from '../../baseball/pitching/warnings';

export const PITCHER_TITLES: Record<Side, string> = { us: 'Our pitcher', them: 'Their pitcher' };

const ALARMS = {
  near: { ground: 'accent', ink: 'onAccent' },
  stop: { ground: 'danger', ink: 'onDanger' },
} as const;

function Alarm({ level, text }: PitchWarning) {
  const { ground, ink } = ALARMS[level];
  useAnnouncement(text);
  return (
    <Row role="alert" paddingHorizontal="m" paddingVertical="s" backgroundColor={ground}>
      <Icon name="warning" color={ink} />
      <Text variant="strong" color={ink} flex={1}>
        {text}
      </Text>
    </Row>
  );
}

interface PitcherFiguresProps extends Pick<History, 'season'> {
  side: Side;
  workloads: Record<Side, Workloads>;
}

/** All that bears on whether a pitcher should stay in. */
export function PitcherFigures({ side, workloads, season }: PitcherFiguresProps) {
  const mound = useMound(side, workloads);
  const { outing, warning } = mound;
  const { outs, hits, earnedRuns, walks, strikeouts } = outing.line;
  return (
    <Box role="group" aria-label={PITCHER_TITLES[side]} flexGrow={1}>
      <PitchCountBoard title={PITCHER_TITLES[side]} mound={mound} />
      {warning && <Alarm {...warning} />}
      <Box flexGrow={1} paddingHorizontal="m" paddingVertical="s" gap="s">
        <PitcherForm side={side} outing={outing} />
        <PitchesByInning pitches={outing.pitchesByInning} />
      </Box>
      <Box>
        <PitcherLines
          {...{ outs, hits, earnedRuns, walks, strikeouts }}
          otherGames={season.get(mound.pitcher)?.pitching}
        />
      </Box>
    </Box>
  );
}
