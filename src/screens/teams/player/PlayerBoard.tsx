import { NO_VALUE } from '../../../baseball/format';
import type { Player } from '../../../baseball/player';
import { BATTING, BATTING_RATES, pitchingStatistics } from '../../../baseball/season/statistics';
import type { PlayerRecord } from '../../../baseball/stats/record';
import { useSettings } from '../../../state/settings';
import { Box, Row } from '../../../ui/Box';
import { Jersey } from '../../../ui/Jersey';
import { useLayout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Board } from '../Board';
import { handsText } from '../words';

/** Always eight, so that the board keeps its shape. */
function headlinesOf(record: PlayerRecord | undefined, eraInnings: number) {
  const { innings, era, pitches, whip, wins, losses, walks, strikeouts } =
    pitchingStatistics(eraInnings);
  const pitching = [innings, era, whip, pitches];
  if (!record?.pitching.games) {
    return [...BATTING_RATES, BATTING.hits, BATTING.homeRuns, BATTING.rbi, BATTING.steals];
  }
  return record.batting.games > 0
    ? [...BATTING_RATES, ...pitching]
    : [...pitching, wins, losses, walks, strikeouts];
}

interface PlayerBoardProps {
  player: Player;
  /** Undefined while it loads. */
  record: PlayerRecord | undefined;
  periodName: string;
}

export function PlayerBoard({ player, record, periodName }: PlayerBoardProps) {
  const { isWide } = useLayout();
  const figures = headlinesOf(record, useSettings().eraInnings).map(({ title, text }) => ({
    label: title,
    value: record ? text(record) : NO_VALUE,
  }));
  const subject = (
    <Row width={isWide ? 290 : '100%'} gap="m">
      <Jersey number={player.number} isLarge />
      <Box flex={1}>
        <Text variant="heading" color="accent">
          {periodName}
        </Text>
        <Text variant="small" color="onBoardMuted">
          {handsText(player) || 'Bats/throws not set'}
        </Text>
      </Box>
    </Row>
  );
  return <Board subject={subject} figures={figures} />;
}
