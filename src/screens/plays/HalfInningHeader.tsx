import { counted, halfInningName } from '../../baseball/format';
import type { HalfInningGroup } from '../../baseball/report/play-by-play';
import { Row } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { useTeamName } from '../live/team-names';

export function HalfInningHeader({ group }: { group: HalfInningGroup }) {
  const teamName = useTeamName(group.side);
  return (
    <Row
      gap="m"
      marginTop="m"
      paddingHorizontal="m"
      paddingVertical="xs"
      borderTopLeftRadius="m"
      borderTopRightRadius="m"
      backgroundColor="board"
    >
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
  );
}
