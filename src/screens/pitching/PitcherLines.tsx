import { memo } from 'react';
import { decimal, eraLabel, inningsPitched } from '../../baseball/format';
import { earnedRunAverage } from '../../baseball/stats/rates';
import { sumRecords, type PitchingLine } from '../../baseball/stats/record';
import { useSettings } from '../../state/settings';
import { DataTable } from '../../ui/DataTable';
import type { TableColumn } from '../../ui/TableRow';

type NamedLine = PitchingLine & { name: string };

const COUNT_WIDTH = 36;

const columnsFor = (eraInnings: number): TableColumn<NamedLine>[] => [
  { title: 'Line', text: (line) => line.name, width: 74 },
  { title: 'IP', text: (line) => inningsPitched(line.outs), isStrong: true },
  { title: 'H', text: (line) => line.hits, width: COUNT_WIDTH },
  { title: 'ER', text: (line) => line.earnedRuns, width: COUNT_WIDTH },
  { title: 'BB', text: (line) => line.walks, width: COUNT_WIDTH },
  { title: 'K', text: (line) => line.strikeouts, width: COUNT_WIDTH },
  {
    title: eraLabel(eraInnings),
    text: (line) => decimal(earnedRunAverage(line, eraInnings), 2),
    width: 62,
    isStrong: true,
  },
];

/** The game's counts come one by one, so that a mere pitch renders nothing. */
type PitcherLinesProps = Pick<
  PitchingLine,
  'outs' | 'hits' | 'earnedRuns' | 'walks' | 'strikeouts'
> & {
  /** His season outside this game. */
  otherGames: PitchingLine | undefined;
};

export const PitcherLines = memo(function PitcherLines({ otherGames, ...game }: PitcherLinesProps) {
  const { eraInnings } = useSettings();
  const rows = [
    { name: 'Game', ...sumRecords([{ pitching: game }]).pitching },
    { name: 'Season', ...sumRecords([{ pitching: game }, { pitching: otherGames }]).pitching },
  ];
  return (
    <DataTable
      label="Pitching lines"
      columns={columnsFor(eraInnings)}
      rows={rows}
      keyOf={({ name }) => name}
    />
  );
});
