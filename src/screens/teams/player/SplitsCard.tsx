import type { Player } from '../../../baseball/player';
import type { LoggedGame } from '../../../baseball/season/game-log';
import { battingSplits, pitchingSplits, type Split } from '../../../baseball/season/splits';
import { BATTING, BATTING_RATES, type Discipline } from '../../../baseball/season/statistics';
import { usePlayerLookup } from '../../../state/players';
import { Card } from '../../../ui/Card';
import { DataTable } from '../../../ui/DataTable';
import { figureColumn, fitColumns } from '../season/table-columns';

const { plateAppearances, hits, homeRuns, walks, strikeouts } = BATTING;
const COLUMNS = [
  { title: 'Split', text: ({ name }: Split) => name },
  ...[plateAppearances, ...BATTING_RATES, hits, homeRuns, walks, strikeouts].map(figureColumn),
];

const KINDS = {
  batting: { splitsOf: battingSplits, note: 'By the pitcher’s hand.' },
  pitching: { splitsOf: pitchingSplits, note: 'What batters did, by the side they hit from.' },
};

interface SplitsCardProps {
  discipline: Discipline;
  player: Player;
  log: readonly LoggedGame[];
}

export function SplitsCard({ discipline, player, log }: SplitsCardProps) {
  const { splitsOf, note } = KINDS[discipline];
  const summaries = log.map(({ summary }) => summary);
  const splits = splitsOf(summaries, player, usePlayerLookup());
  return (
    <Card title="Splits" note={note} isFlush>
      <DataTable
        label="Splits"
        columns={fitColumns(COLUMNS, splits)}
        rows={splits}
        keyOf={({ name }) => name}
      />
    </Card>
  );
}
