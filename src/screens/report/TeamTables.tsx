import type { ReactNode } from 'react';
import { BATTING_COLUMNS, pitchingColumns } from '../../baseball/report/columns';
import type { Report } from '../../baseball/report/report';
import type { BoxNote, TeamReport } from '../../baseball/report/team-report';
import { CREDIT_NOTE } from '../../baseball/report/words';
import { SIDES, type PlayerId } from '../../baseball/vocabulary';
import { useSettings } from '../../state/settings';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Column, Columns } from '../../ui/Columns';
import { DataTable } from '../../ui/DataTable';
import { Text } from '../../ui/Text';
import { WinCredits } from './WinCredits';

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

interface TeamTablesProps {
  report: Report;
  onOpenPlayer: (player: PlayerId) => void;
}

/** Batting, pitching and win probability added: ours beside theirs. */
export function TeamTables({ report, onOpenPlayer }: TeamTablesProps) {
  const { eraInnings } = useSettings();
  const credits = report.lineScore.flatMap((team) => team.credits);
  const largestCredit = Math.max(0, ...credits.map(({ total }) => Math.abs(total)));
  const byPlayer = {
    keyOf: ({ player }: { player: PlayerId }) => player,
    onPressRow: ({ player }: { player: PlayerId }) => onOpenPlayer(player),
  };
  const both = (
    subject: string,
    tableOf: (team: TeamReport, label: string) => ReactNode,
    note?: string,
  ) => (
    <Columns>
      {SIDES.map((side) => {
        const title = `${report.teams[side].name} ${subject}`;
        return (
          <Column key={side}>
            <Card isFlush flexGrow={1} title={title} note={note}>
              <Box>{tableOf(report.teams[side], title)}</Box>
            </Card>
          </Column>
        );
      })}
    </Columns>
  );

  return (
    <>
      {both('batting', (team, label) => (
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
      ))}
      {both('pitching', (team, label) => (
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
      ))}
      {largestCredit > 0 &&
        both(
          'win probability added',
          (team, label) => (
            <WinCredits
              label={label}
              credits={team.credits}
              largest={largestCredit}
              onOpenPlayer={onOpenPlayer}
            />
          ),
          CREDIT_NOTE,
        )}
    </>
  );
}
