import { statisticsOf, type Discipline } from '../../../baseball/season/statistics';
import type { PlayerRecord } from '../../../baseball/stats/record';
import { useSettings } from '../../../state/settings';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { useLayout } from '../../../ui/layout';
import { Figures, Text } from '../../../ui/Text';

/** Every count of the period. The rates are on the board above. */
export function TotalsCard({
  discipline,
  record,
}: {
  discipline: Discipline;
  record: PlayerRecord;
}) {
  const { isNarrow } = useLayout();
  const counts = statisticsOf(discipline, useSettings().eraInnings).filter(
    ({ places }) => places === 0,
  );
  return (
    <Card title="Totals">
      <Box flexDirection="row" flexWrap="wrap" rowGap="m">
        {counts.map(({ title, text }) => (
          <Box key={title} accessible minWidth={isNarrow ? '25%' : '12.5%'} paddingRight="s">
            <Text variant="label">{title}</Text>
            <Figures variant="heading">{text(record)}</Figures>
          </Box>
        ))}
      </Box>
    </Card>
  );
}
