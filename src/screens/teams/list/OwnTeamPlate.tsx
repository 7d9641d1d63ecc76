import { standingOf, winsAndLosses } from '../../../baseball/season/results';
import type { TeamGames } from '../../../baseball/season/team-games';
import type { Team } from '../../../baseball/team';
import { Badge } from '../../../ui/Badge';
import { Box, Row } from '../../../ui/Box';
import { Icon } from '../../../ui/Icon';
import { MAX_FONT_SCALE } from '../../../ui/layout';
import { Stat } from '../../../ui/Stat';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';
import { WrapItem } from '../../../ui/WrapItem';
import { useStack } from '../../navigation/routes';
import { Crest } from './Crest';
import { useRosterSize } from './use-roster-size';

export function OwnTeamPlate({ team, season: { games, name } }: { team: Team; season: TeamGames }) {
  const stack = useStack();
  const rosterSize = useRosterSize(team.id);
  const standing = standingOf(games);

  return (
    <Tappable
      label={team.name}
      onPress={() => stack.navigate('Team', { teamId: team.id })}
      flexDirection="row"
      alignItems="center"
      gap="l"
      padding="l"
      borderRadius="m"
      backgroundColor="board"
    >
      <Row flex={1} flexWrap="wrap" gap="l">
        <WrapItem basis={260} gap="l" flexDirection="row" alignItems="center">
          <Crest team={team} />
          <Box flex={1}>
            <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE} color="onBoard">
              {team.name}
            </Text>
            <Row flexWrap="wrap">
              <Text color="onBoardMuted">{rosterSize}</Text>
              {team.isSample && <Badge text="Sample" />}
            </Row>
          </Box>
        </WrapItem>
        {games.length > 0 && (
          <Row flexShrink={1} flexWrap="wrap" columnGap="xl">
            <Stat isOnBoard label={name} value={winsAndLosses(standing)} />
            <Stat isOnBoard label="Runs for" value={String(standing.runsFor)} />
            <Stat isOnBoard label="Against" value={String(standing.runsAgainst)} />
          </Row>
        )}
      </Row>
      <Icon name="forward" color="onBoardMuted" />
    </Tappable>
  );
}
