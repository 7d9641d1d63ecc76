import { useState } from 'react';
import type { Player } from '../../../baseball/player';
import { gameLog } from '../../../baseball/season/game-log';
import type { Period } from '../../../baseball/season/period';
import { sumRecords } from '../../../baseball/stats/record';
import type { Team } from '../../../baseball/team';
import { usePlayer } from '../../../state/players';
import { useSummaries } from '../../../state/summaries';
import { useTeamLookup } from '../../../state/teams';
import { Button } from '../../../ui/Button';
import { Column, Columns } from '../../../ui/Columns';
import { HeaderButton } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { LeaveGuard } from '../../navigation/LeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { Gone } from '../Gone';
import { FiguresPending } from '../season/FiguresPending';
import { usePeriod } from '../season/use-period';
import { ArchivedNotice } from './ArchivedNotice';
import { EstimateCard } from './EstimateCard';
import { PlayerBoard } from './PlayerBoard';
import { PlayerRecordView } from './PlayerRecordView';
import { PlayerSheet } from './PlayerSheet';
import { ScoutingCard } from './ScoutingCard';
import { TacticsCard } from './TacticsCard';
import { useScoutingForm } from './use-scouting-form';

function PlayerDetail({ player, team, period }: { player: Player; team: Team; period?: Period }) {
  const [isEditing, setEditing] = useState(false);
  const scoutingForm = useScoutingForm(player);
  const choice = usePeriod(team, period);
  const games = useSummaries({ teamId: team.id, playerId: player.id, range: choice.range });
  const log = gameLog(games.data ?? [], player.id);
  const total = sumRecords(log.map(({ record }) => record));

  return (
    <Screen
      title={player.name}
      subtitle={team.name}
      actions={<HeaderButton label="Edit player" icon="edit" onPress={() => setEditing(true)} />}
      footer={
        scoutingForm.isDirty && (
          <Button
            label="Save scouting"
            icon="check"
            kind="primary"
            onPress={scoutingForm.submitForm}
          />
        )
      }
    >
      {player.archived && <ArchivedNotice playerId={player.id} />}
      <PlayerBoard
        player={player}
        record={games.data && total}
        periodName={choice.seasons.length > 0 ? choice.name : 'No games played'}
      />
      <Columns>
        {!team.isOwn && (
          <Column>
            <ScoutingCard control={scoutingForm.control} />
          </Column>
        )}
        <Column weight={2}>
          <PlayerRecordView
            player={player}
            choice={choice}
            log={log}
            total={total}
            pending={!games.data && <FiguresPending hasFailed={games.hasFailed} />}
          />
        </Column>
        {team.isOwn && (
          <Column>
            {games.data && <TacticsCard record={total} />}
            <EstimateCard player={player} />
          </Column>
        )}
      </Columns>
      {isEditing && (
        <PlayerSheet teamId={team.id} player={player} onClose={() => setEditing(false)} />
      )}
      <LeaveGuard when={scoutingForm.isDirty} />
    </Screen>
  );
}

/** Our player's season or, for an opponent's, Scouting. */
export function PlayerScreen({ route: { params } }: ScreenProps<'Player'>) {
  const teams = useTeamLookup();
  const player = usePlayer(params.playerId);
  const team = player && teams.get(player.teamId);
  if (!player || !team) return <Gone what="Player" />;
  return <PlayerDetail key={player.id} player={player} team={team} period={params.period} />;
}
