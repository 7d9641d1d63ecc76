import { useState } from 'react';
import { teamTable } from '../../../baseball/season/team-table';
import type { Team } from '../../../baseball/team';
import { usePlayerLookup } from '../../../state/players';
import { useTeamTotals } from '../../../state/summaries';
import { useTeam } from '../../../state/teams';
import { HeaderButton } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { Segmented } from '../../../ui/Segmented';
import type { ScreenProps } from '../../navigation/routes';
import { Gone } from '../Gone';
import { ScoutingView } from '../scouting/ScoutingView';
import { FiguresPending } from '../season/FiguresPending';
import { PeriodBar } from '../season/PeriodBar';
import { SeasonTable } from '../season/SeasonTable';
import { TacticTables } from '../season/TacticTables';
import type { TeamSeason } from '../season/team-season';
import { usePeriod } from '../season/use-period';
import { dotted, kindOfTeam } from '../words';
import { EditTeamSheet } from './EditTeamSheet';
import { RosterView } from './RosterView';

const VIEWS = [
  { value: 'roster', label: 'Roster' },
  { value: 'scouting', label: 'Scouting' },
  { value: 'batting', label: 'Batting' },
  { value: 'pitching', label: 'Pitching' },
  { value: 'tactics', label: 'Tactics' },
] as const;
type View = (typeof VIEWS)[number]['value'];

/** Only our own calls are recorded, and only opponents are scouted. */
const viewsOf = ({ isOwn }: Team) =>
  VIEWS.filter(({ value }) => value !== (isOwn ? 'scouting' : 'tactics'));

function SeasonView({ view, season }: { view: Exclude<View, 'roster'>; season: TeamSeason }) {
  if (view === 'scouting') return <ScoutingView season={season} />;
  if (view === 'tactics') return <TacticTables season={season} />;
  return <SeasonTable key={view} discipline={view} season={season} />;
}

function TeamDetail({ team }: { team: Team }) {
  const [view, setView] = useState<View>('roster');
  const [isEditing, setEditing] = useState(false);
  const choice = usePeriod(team);
  const players = usePlayerLookup();
  const totals = useTeamTotals({ teamId: team.id, range: choice.range });
  const table = totals.data && teamTable(totals.data.players, players, choice.games.length);

  return (
    <Screen
      title={team.name}
      hasLongLists
      subtitle={dotted(kindOfTeam(team), team.isSample && 'Sample')}
      actions={<HeaderButton label="Edit team" icon="edit" onPress={() => setEditing(true)} />}
    >
      <PeriodBar choice={choice}>
        <Segmented label="View" options={viewsOf(team)} value={view} onChange={setView} />
      </PeriodBar>
      {view === 'roster' && <RosterView team={team} table={table} period={choice.period} />}
      {view !== 'roster' && !table && <FiguresPending hasFailed={totals.hasFailed} />}
      {view !== 'roster' && table && <SeasonView view={view} season={{ ...choice, team, table }} />}
      {isEditing && <EditTeamSheet team={team} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function TeamScreen({ route }: ScreenProps<'Team'>) {
  const team = useTeam(route.params.teamId);
  return team ? <TeamDetail key={team.id + kindOfTeam(team)} team={team} /> : <Gone what="Team" />;
}
