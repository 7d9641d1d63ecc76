import { FlatList } from 'react-native';
import { teamGames } from '../../../baseball/season/team-games';
import type { Team } from '../../../baseball/team';
import { useGameHeaders } from '../../../state/game-headers';
import { useSettings } from '../../../state/settings';
import { useTeams } from '../../../state/teams';
import { Box, Row } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useLayout } from '../../../ui/layout';
import { pageStyle, Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useStack } from '../../navigation/routes';
import { OpponentRow } from './OpponentRow';
import { OwnTeamPlate } from './OwnTeamPlate';

function AddTeamButton({ isOwn, isMain }: { isOwn: boolean; isMain?: boolean }) {
  const stack = useStack();
  return (
    <Button
      label={isOwn ? 'Add our team' : 'Add opponent'}
      icon="add"
      kind={isMain ? 'primary' : 'secondary'}
      onPress={() => stack.navigate('NewTeam', { isOwn, opensTeam: true })}
    />
  );
}

function SectionHeading({ isOwn, isEmpty }: { isOwn: boolean; isEmpty: boolean }) {
  const hint = isOwn
    ? 'A game needs a team of your own.'
    : 'Add the teams you play, to scout them before the game.';
  return (
    <Row flexWrap="wrap">
      <Box flex={1} minWidth={140}>
        <Text role="heading" variant="heading">
          {isOwn ? 'Our teams' : 'Opponents'}
        </Text>
        {isEmpty && <Text variant="small">{hint}</Text>}
      </Box>
      <AddTeamButton isOwn={isOwn} />
    </Row>
  );
}

export function TeamsScreen() {
  const teams = useTeams();
  const headers = useGameHeaders();
  const { seasonFirstMonth } = useSettings();
  const latestSeason = ({ id }: Team) => teamGames(headers, id, seasonFirstMonth);
  const own = teams.filter((team) => team.isOwn);
  const opponents = teams.filter((team) => !team.isOwn);
  const columns = useLayout().isWide ? 2 : 1;

  if (teams.length === 0) {
    return (
      <Screen title="Teams">
        <EmptyState
          icon="teams"
          title="No teams yet"
          message="Start with your own. Type the roster as one list, paste it, or pick a CSV file."
        >
          <AddTeamButton isOwn isMain />
          <AddTeamButton isOwn={false} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title="Teams" scrolls={false}>
      <FlatList
        key={columns}
        data={opponents}
        numColumns={columns}
        contentContainerStyle={pageStyle}
        ListHeaderComponent={
          <Box gap="xl" marginBottom="m">
            <Box gap="m">
              <SectionHeading isOwn isEmpty={own.length === 0} />
              {own.map((team) => (
                <OwnTeamPlate key={team.id} team={team} season={latestSeason(team)} />
              ))}
            </Box>
            <SectionHeading isOwn={false} isEmpty={opponents.length === 0} />
          </Box>
        }
        renderItem={({ item, index }) => (
          <Box
            width={`${100 / columns}%`}
            paddingBottom="s"
            paddingLeft={index % columns > 0 ? 's' : 'none'}
          >
            <OpponentRow team={item} />
          </Box>
        )}
      />
    </Screen>
  );
}
