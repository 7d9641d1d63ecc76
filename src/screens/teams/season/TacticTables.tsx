import { useState } from 'react';
import { percent } from '../../../baseball/format';
import { callsOf, successRate, tacticLines } from '../../../baseball/season/tactic-success';
import type { PlayerLine } from '../../../baseball/season/team-table';
import type { Attempts } from '../../../baseball/stats/record';
import { TACTIC_NAMES } from '../../../baseball/tactics/names';
import type { Tactic } from '../../../baseball/vocabulary';
import { tacticsCsv } from '../../../files/season/season-csv';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column, Columns } from '../../../ui/Columns';
import { DataTable } from '../../../ui/DataTable';
import { EmptyState } from '../../../ui/EmptyState';
import type { TableColumn } from '../../../ui/TableRow';
import { useStack } from '../../navigation/routes';
import { NO_CALLS } from '../words';
import { ExportButton } from './ExportButton';
import { PLAYER_COLUMN } from './table-columns';
import type { TeamSeason } from './team-season';

type TacticRow = Attempts & { tactic: Tactic | null };

const nameOf = (tactic: Tactic | null) => (tactic ? TACTIC_NAMES[tactic] : 'All tactics');

const CALL_COLUMNS: TableColumn<Attempts>[] = [
  { title: 'Calls', width: 58, text: (row) => row.attempts, sortKey: (row) => row.attempts },
  { title: 'Worked', width: 72, text: (row) => row.successes, sortKey: (row) => row.successes },
  {
    title: 'Rate',
    width: 56,
    isStrong: true,
    text: (row) => percent(successRate(row)),
    sortKey: successRate,
  },
];
const TACTIC_COLUMN: TableColumn<TacticRow> = {
  title: 'Tactic',
  text: ({ tactic }) => nameOf(tactic),
  sortKey: ({ tactic }) => nameOf(tactic),
};
const MOST_CALLED = { title: 'Calls', isDescending: true };

export function TacticTables({ season }: { season: TeamSeason }) {
  const stack = useStack();
  const [tactic, setTactic] = useState<Tactic | null>(null);
  const { table, period } = season;
  const called = tacticLines(table.total.record);
  const withCalls = (line: PlayerLine) => ({ ...line, ...callsOf(line.record, tactic) });

  if (called.length === 0)
    return <EmptyState icon="flag" title="No calls to add up" message={NO_CALLS} />;
  return (
    <Columns>
      <Column>
        <Card
          title="By tactic"
          note="Tap one to see its players."
          action={<ExportButton season={season} subject="tactics" csv={() => tacticsCsv(table)} />}
          isFlush
        >
          <DataTable<TacticRow>
            label="Tactics"
            columns={[TACTIC_COLUMN, ...CALL_COLUMNS]}
            rows={called}
            totals={{ tactic: null, ...callsOf(table.total.record, null) }}
            keyOf={(row) => nameOf(row.tactic)}
            initialSort={MOST_CALLED}
            onPressRow={(row) => setTactic(row.tactic)}
          />
        </Card>
      </Column>
      <Column>
        <Card
          title="By player"
          note={nameOf(tactic)}
          action={tactic && <Button label="Show all tactics" onPress={() => setTactic(null)} />}
          isFlush
        >
          <DataTable<PlayerLine & Attempts>
            isLong
            label="Calls by player"
            columns={[{ ...PLAYER_COLUMN, width: undefined }, ...CALL_COLUMNS]}
            rows={table.lines.map(withCalls).filter(({ attempts }) => attempts > 0)}
            totals={withCalls(table.total)}
            keyOf={({ playerId, name }) => playerId ?? name}
            initialSort={MOST_CALLED}
            onPressRow={({ playerId }) =>
              playerId && stack.navigate('Player', { playerId, period })
            }
          />
        </Card>
      </Column>
    </Columns>
  );
}
