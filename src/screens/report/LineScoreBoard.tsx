import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { lineScoreColumns } from '../../baseball/report/columns';
import type { Report } from '../../baseball/report/report';
import { Box, Row, type BoxProps } from '../../ui/Box';
import { useLayout } from '../../ui/layout';
import { Text } from '../../ui/Text';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

const INNINGS_ON_A_PHONE = 9;

/** Least widths, with which that many fit an upright phone, and shares of the spare room. */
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

export function LineScoreBoard({ report: { teams, lineScore } }: { report: Report }) {
  const { isNarrow, fontScale } = useLayout();
  const kindAt = (index: number): PlateKind => {
    if (index === 0) return 'name';
    return index <= teams.us.innings.length ? 'inning' : 'total';
  };
  const columns = lineScoreColumns(teams.us).map((column, at) => ({ ...column, kind: kindAt(at) }));
  // Where the innings must scroll, the totals come first and stay in view.
  if (isNarrow && teams.us.innings.length * fontScale > INNINGS_ON_A_PHONE) {
    columns.sort((a, b) => Number(a.kind === 'inning') - Number(b.kind === 'inning'));
  }

  return (
    <ScrollView horizontal tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
      <Box role="table" aria-label="Line score" flexGrow={1} gap="xxs">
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
    </ScrollView>
  );
}
