import { standingOf, winsAndLosses } from '../../../baseball/season/results';
import type { Team } from '../../../baseball/team';
import { useGameHeaders } from '../../../state/game-headers';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { useStack } from '../../navigation/routes';
import { dotted } from '../words';
import { Crest } from './Crest';
import { useRosterSize } from './use-roster-size';

export function OpponentRow({ team }: { team: Team }) {
  const stack = useStack();
  const finalGames = useGameHeaders().filter(
    ({ opponentTeamId, status }) => opponentTeamId === team.id && status === 'final',
  );
  const record = finalGames.length > 0 && `We are ${winsAndLosses(standingOf(finalGames))}`;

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
