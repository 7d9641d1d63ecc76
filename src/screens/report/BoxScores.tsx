import { BATTING_COLUMNS, pitchingColumns } from '../../baseball/report/columns';
import type { Report } from '../../baseball/report/report';
import type { BoxNote } from '../../baseball/report/team-report';
import type { PlayerId } from '../../baseball/vocabulary';
import { useSettings } from '../../state/settings';
import { Box } from '../../ui/Box';
import { DataTable } from '../../ui/DataTable';
import { Text } from '../../ui/Text';
import { TeamCards } from './TeamCards';

function Notes({ notes }: { notes: BoxNote[] }) {
  if (notes.length === 0) return null;
  return (
    <Box gap="xxs" paddingHorizontal="l" paddingVertical="s" borderTopWidth={1} borderColor="line">
      {notes.map(({ label, text }) => (
        <Text key={label} variant="small">
          <Text variant="smallStrong">{label}:</Text> {text}
        </Text>
      ))}
    </Box>
  );
}

interface BoxScoresProps {
  report: Report;
  onOpenPlayer: (player: PlayerId) => void;
}

export function BoxScores({ report, onOpenPlayer }: BoxScoresProps) {
  const { eraInnings } = useSettings();
  const byPlayer = {
    keyOf: ({ player }: { player: PlayerId }) => player,
    onPressRow: ({ player }: { player: PlayerId }) => onOpenPlayer(player),
  };

  return (
    <>
      <TeamCards teams={report.teams} subject="batting">
        {(team, label) => (
          <>
            <DataTable
              {...byPlayer}
              label={label}
              columns={BATTING_COLUMNS}
              rows={team.batters}
              totals={team.battingTotals}
            />
            <Notes notes={team.battingNotes} />
          </>
        )}
      </TeamCards>
      <TeamCards teams={report.teams} subject="pitching">
        {(team, label) => (
          <>
            <DataTable
              {...byPlayer}
              label={label}
              columns={pitchingColumns(eraInnings)}
              rows={team.pitchers}
              totals={team.pitchers.length > 1 ? team.pitchingTotals : undefined}
            />
            <Notes notes={team.pitchingNotes} />
          </>
        )}
      </TeamCards>
    </>
  );
}
