import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { lineScoreColumns, type ReportColumn } from '../../baseball/report/columns';
import type { Report } from '../../baseball/report/report';
import type { TeamReport } from '../../baseball/report/team-report';
import { Box, Row, type BoxProps } from '../../ui/Box';
import { useLayout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { lightTheme } from '../../ui/theme';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

/** The horizontal padding of the page and the board, both sides together. */
const TOTAL_PADDING = 56;
const PLATE_GAP = lightTheme.spacing.xxs;
const TOTAL_COLUMN_COUNT = 4;
const MIN_INNINGS_PER_TABLE = 3;

/** Minimum widths, at which nine innings fit a 390-point window, and flex-grow factors. */
const PLATES = {
  name: { width: 56, grow: 5 },
  inning: { width: 17, grow: 1 },
  total: { width: 24, grow: 1 },
};
type PlateKind = keyof typeof PLATES;

function Plate({ kind, ...box }: BoxProps & { kind: PlateKind; children: ReactNode }) {
  const { fontScale } = useLayout();
  return (
    <Box
      width={PLATES[kind].width * fontScale}
      flexGrow={PLATES[kind].grow}
      alignItems={kind === 'name' ? 'stretch' : 'center'}
      borderRadius="s"
      {...box}
    />
  );
}

type Column = ReportColumn<TeamReport> & { kind: PlateKind };

function getInningsPerTable(windowWidth: number, fontScale: number): number {
  const getWidth = (kind: PlateKind) => PLATES[kind].width * fontScale + PLATE_GAP;
  const fixedWidth = TOTAL_PADDING + getWidth('name') + TOTAL_COLUMN_COUNT * getWidth('total');
  const fittingCount = Math.floor((windowWidth - fixedWidth) / getWidth('inning'));
  return Math.max(MIN_INNINGS_PER_TABLE, fittingCount);
}

/** The columns of each table. Every table has the team names, and the last has the totals. */
function splitColumns(team: TeamReport, maxInningsPerTable: number): Column[][] {
  const inningCount = team.innings.length;
  const columns = lineScoreColumns(team).map((column, index): Column => {
    if (index === 0) return { ...column, kind: 'name' };
    return { ...column, kind: index <= inningCount ? 'inning' : 'total' };
  });
  const getColumns = (kind: PlateKind) => columns.filter((column) => column.kind === kind);

  const tables: Column[][] = [];
  for (let start = 0; start < inningCount; start += maxInningsPerTable) {
    const innings = getColumns('inning').slice(start, start + maxInningsPerTable);
    tables.push([...getColumns('name'), ...innings]);
  }
  tables.at(-1)?.push(...getColumns('total'));
  return tables;
}

interface LineScoreTableProps {
  label: string;
  columns: Column[];
  lineScore: TeamReport[];
}

function LineScoreTable({ label, columns, lineScore }: LineScoreTableProps) {
  const { isNarrow } = useLayout();
  return (
    <Box role="table" aria-label={label} gap="xxs">
      <Row role="row" gap="xxs">
        {columns.map(({ title, kind }) => (
          <Plate key={title} role="columnheader" kind={kind}>
            <Text variant="label" color="onBoardMuted" letterSpacing={0}>
              {title}
            </Text>
          </Plate>
        ))}
      </Row>
      {lineScore.map((team) => (
        <Row key={team.side} role="row" gap="xxs" alignItems="stretch">
          {columns.map(({ title, kind, text, isStrong }) => {
            const isLit = team.side === 'us' && (isStrong || kind === 'name');
            const isDim = kind === 'inning' && !Number(text(team));
            return (
              <Plate
                key={title}
                role="cell"
                kind={kind}
                paddingVertical="xs"
                backgroundColor={kind === 'inning' ? 'boardRaised' : 'clear'}
              >
                <Text
                  variant={isNarrow ? 'smallStrong' : 'heading'}
                  color={isLit ? 'accent' : isDim ? 'onBoardMuted' : 'onBoard'}
                  numberOfLines={1}
                >
                  {text(team)}
                </Text>
              </Plate>
            );
          })}
        </Row>
      ))}
    </Box>
  );
}

/** Innings that do not fit the window continue in another table below. */
export function LineScoreBoard({ report: { teams, lineScore } }: { report: Report }) {
  const { width, fontScale } = useLayout();
  const tables = splitColumns(teams.us, getInningsPerTable(width, fontScale));
  return (
    <ScrollView horizontal tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
      <Box flexGrow={1} gap="m">
        {tables.map((columns, index) => (
          <LineScoreTable
            key={index}
            label={index === 0 ? 'Line score' : 'Line score, continued'}
            columns={columns}
            lineScore={lineScore}
          />
        ))}
      </Box>
    </ScrollView>
  );
}
