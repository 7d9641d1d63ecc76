import { baseName } from '../../baseball/bases/names';
import { counted, halfInningName } from '../../baseball/format';
import type { HalfInningGroup } from '../../baseball/report/play-by-play';
import { useNameOf } from '../../state/players';
import { Box, Row } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { useTeamName } from '../live/team-names';

export function HalfInningHeader({ group }: { group: HalfInningGroup }) {
  const nameOf = useNameOf();
  const teamName = useTeamName(group.side);
  return (
    <Box
      marginTop="m"
      paddingHorizontal="m"
      paddingVertical="xs"
      borderTopLeftRadius="m"
      borderTopRightRadius="m"
      backgroundColor="board"
    >
      <Row gap="m">
        <Text role="heading" variant="heading" color="onBoard">
          {halfInningName(group)}
        </Text>
        <Text
          variant="smallStrong"
          color={group.side === 'us' ? 'accent' : 'onBoardMuted'}
          flex={1}
          numberOfLines={1}
        >
          {teamName}
        </Text>
        <Text variant="smallStrong" color={group.runs > 0 ? 'onBoard' : 'onBoardMuted'}>
          {counted(group.runs, 'run')}
        </Text>
      </Row>
      {group.tiebreakRunners.map(({ player, base }) => (
        <Text key={base} variant="small" color="onBoardMuted">
          {nameOf(player)} starts on {baseName(base)}
        </Text>
      ))}
    </Box>
  );
}
