import type { GestureResponderEvent } from 'react-native';
import { scoutingSheet, type ScoutedPlayer } from '../../../baseball/season/scouting';
import {
  HITTER_KEY,
  hitterColumns,
  PITCHER_KEY,
  pitcherColumns,
  type ScoutingColumn,
} from '../../../baseball/season/scouting-columns';
import { fileName } from '../../../files/file-name';
import { scoutingPage } from '../../../files/season/scouting-page';
import { usePlayers } from '../../../state/players';
import { useSettings } from '../../../state/settings';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column, Columns } from '../../../ui/Columns';
import { DataTable } from '../../../ui/DataTable';
import { useStack } from '../../navigation/routes';
import { useShare } from '../../sharing/use-share';
import { Board } from '../Board';
import { fitColumns } from '../season/table-columns';
import type { TeamSeason } from '../season/team-season';
import { MeetingsCard } from './MeetingsCard';
import { NotesCard } from './NotesCard';

interface ScoutedTableProps {
  title: string;
  note: string;
  whenEmpty: string;
  columns: ScoutingColumn[];
  rows: ScoutedPlayer[];
  onOpen: (row: ScoutedPlayer) => void;
}

function ScoutedTable({ title, note, whenEmpty, columns, rows, onOpen }: ScoutedTableProps) {
  return (
    <Card title={title} note={rows.length > 0 ? note : whenEmpty} isFlush>
      {rows.length > 0 && (
        <DataTable
          isLong
          label={title}
          columns={fitColumns(columns, rows)}
          rows={rows}
          keyOf={({ player }) => player.id}
          onPressRow={onOpen}
        />
      )}
    </Card>
  );
}

/** An opponent's scouting sheet. */
export function ScoutingView({
  season: { team, table, games, period, name },
}: {
  season: TeamSeason;
}) {
  const stack = useStack();
  const { sharePdf } = useShare();
  const { eraInnings } = useSettings();
  const roster = usePlayers(team.id);
  const sheet = scoutingSheet(roster, table, games);
  const open = ({ player }: ScoutedPlayer) =>
    stack.navigate('Player', { playerId: player.id, period });

  function share(event: GestureResponderEvent) {
    const html = scoutingPage({ teamName: team.name, periodName: name, sheet, games, eraInnings });
    return sharePdf({ name: fileName([team.name, name, 'scouting'], 'pdf'), html }, event);
  }

  return (
    <>
      <Board
        figures={sheet.figures}
        action={<Button label="Share PDF" icon="print" kind="accent" onPress={share} />}
      />
      <Columns>
        <Column weight={7}>
          <ScoutedTable
            title="Hitters"
            note={HITTER_KEY}
            whenEmpty="Add their players under Roster."
            columns={hitterColumns()}
            rows={sheet.hitters}
            onOpen={open}
          />
          <ScoutedTable
            title="Pitchers"
            note={PITCHER_KEY}
            whenEmpty="Players are listed here once they pitch against you, or you rate their pitching."
            columns={pitcherColumns(eraInnings)}
            rows={sheet.pitchers}
            onOpen={open}
          />
        </Column>
        <Column weight={3}>
          <NotesCard roster={roster} />
          {games.length > 0 && <MeetingsCard games={games} />}
        </Column>
      </Columns>
    </>
  );
}
