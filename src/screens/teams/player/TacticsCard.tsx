import { percent } from '../../../baseball/format';
import {
  successRate,
  successText,
  tacticLines,
  type TacticLine,
} from '../../../baseball/season/tactic-success';
import type { PlayerRecord } from '../../../baseball/stats/record';
import { TACTIC_NAMES } from '../../../baseball/tactics/names';
import { Card } from '../../../ui/Card';
import { DataTable } from '../../../ui/DataTable';
import type { TableColumn } from '../../../ui/TableRow';
import { NO_CALLS } from '../words';

const COLUMNS: TableColumn<TacticLine>[] = [
  { title: 'Tactic', text: ({ tactic }) => TACTIC_NAMES[tactic] },
  { title: 'Worked', width: 64, text: successText },
  { title: 'Rate', width: 56, isStrong: true, text: (line) => percent(successRate(line)) },
];

export function TacticsCard({ record }: { record: PlayerRecord }) {
  const lines = tacticLines(record);
  return (
    <Card title="Tactic success" note={lines.length === 0 ? NO_CALLS : undefined} isFlush>
      {lines.length > 0 && (
        <DataTable
          label="Tactic success"
          columns={COLUMNS}
          rows={lines}
          keyOf={({ tactic }) => tactic}
        />
      )}
    </Card>
  );
}
