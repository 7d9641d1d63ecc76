import { standingOf, winsAndLosses } from '../../../baseball/season/results';
import type { TeamGames } from '../../../baseball/season/team-games';
import type { Team } from '../../../baseball/team';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { useStack } from '../../navigation/routes';
import { dotted } from '../words';
import { Crest } from './Crest';
import { useRosterSize } from './use-roster-size';

export function OpponentRow({ team, season: { games, name } }: { team: Team; season: TeamGames }) {
  const stack = useStack();
  const hasMet = games.some(({ status }) => status === 'final');
  const record = hasMet && `We are ${winsAndLosses(standingOf(games))} in ${name}`;

  return (
    <ListRow
      title={team.name}
      detail={dotted(useRosterSize(team.id), record)}
      leading={<Crest team={team} />}
      trailing={
        <>
          {team.isSample && <Badge text="Sample" />}
          <Icon name="forward" color="muted" />
        </>
      }
      onPress={() => stack.navigate('Team', { teamId: team.id })}
      flexGrow={1}
      paddingVertical="m"
      borderWidth={1}
      borderRadius="m"
    />
  );
}
