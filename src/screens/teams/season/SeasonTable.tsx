import { counted } from '../../../baseball/format';
import { standingOf, winsAndLosses } from '../../../baseball/season/results';
import {
  BATTING,
  BATTING_RATES,
  pitchingStatistics,
  statisticsOf,
  type Discipline,
} from '../../../baseball/season/statistics';
import { linesIn, type PlayerLine } from '../../../baseball/season/team-table';
import { seasonCsv } from '../../../files/season/season-csv';
import { useSettings } from '../../../state/settings';
import { Card } from '../../../ui/Card';
import { DataTable } from '../../../ui/DataTable';
import { EmptyState } from '../../../ui/EmptyState';
import { useLayout } from '../../../ui/layout';
import { useStack } from '../../navigation/routes';
import { Board } from '../Board';
import { DISCIPLINE_NAMES, dotted } from '../words';
import { ExportButton } from './ExportButton';
import { figureColumn, fitColumns, PLAYER_COLUMN } from './table-columns';
import type { TeamSeason } from './team-season';

const NARROW_NAME_WIDTH = 130;
/** The page padding on both sides, plus the table's right padding. */
const TABLE_MARGINS = 48;

interface SeasonTableProps {
  discipline: Discipline;
  season: TeamSeason;
}

function TeamBoard({ discipline, season: { team, games, table } }: SeasonTableProps) {
  const { era, whip, innings, runs, walks, strikeouts, strikeRate } = pitchingStatistics(
    useSettings().eraInnings,
  );
  const headlines =
    discipline === 'batting'
      ? [BATTING.runs, BATTING.homeRuns, BATTING.steals, ...BATTING_RATES]
      : [innings, era, whip, runs, walks, strikeouts, strikeRate];
  const figures = [
    { label: team.isOwn ? 'Record' : 'We are', value: winsAndLosses(standingOf(games)) },
    ...headlines.map(({ title, text }) => ({ label: title, value: text(table.total.record) })),
  ];
  return <Board figures={figures} />;
}

export function SeasonTable({ discipline, season }: SeasonTableProps) {
  const stack = useStack();
  const { isNarrow, width: windowWidth } = useLayout();
  const { team, table, games, period } = season;
  const statistics = statisticsOf(discipline, useSettings().eraInnings);
  const lines = linesIn(table, discipline);

  if (lines.length === 0) {
    const message =
      season.seasons.length > 0
        ? 'Choose another season or other dates.'
        : 'Score a game, and every player’s stats add up here.';
    return <EmptyState icon="table" title="No games to add up" message={message} />;
  }

  const statisticColumns = statistics.map((statistic) => ({
    ...figureColumn(statistic),
    sortKey: ({ record }: PlayerLine) => statistic.value(record),
    isStrong: statistic.places > 1,
  }));
  const nameColumn = isNarrow ? { ...PLAYER_COLUMN, width: NARROW_NAME_WIDTH } : PLAYER_COLUMN;
  const columns = fitColumns([nameColumn, ...statisticColumns], [...lines, table.total]);
  const tableWidth = columns.reduce((total, { width = 0 }) => total + width, 0);
  const unfinishedCount = games.filter(({ status }) => status !== 'final').length;
  const note = dotted(
    counted(games.length, 'game'),
    unfinishedCount > 0 && `${unfinishedCount} unfinished`,
    !isNarrow && 'Tap a heading to sort',
    tableWidth + TABLE_MARGINS > windowWidth && 'Swipe for more columns',
  );
  const title = DISCIPLINE_NAMES[discipline];
  const csv = () => seasonCsv([...lines, table.total], statistics);
  return (
    <>
      <TeamBoard discipline={discipline} season={season} />
      <Card
        title={team.isOwn ? title : `${title} against us`}
        note={note}
        action={<ExportButton season={season} subject={discipline} csv={csv} />}
        isFlush
      >
        <DataTable
          isLong
          label={title}
          columns={columns}
          rows={lines}
          totals={table.total}
          keyOf={({ playerId, name }) => playerId ?? name}
          initialSort={{ title: discipline === 'batting' ? 'PA' : 'IP', isDescending: true }}
          onPressRow={({ playerId }) => playerId && stack.navigate('Player', { playerId, period })}
        />
      </Card>
    </>
  );
}
