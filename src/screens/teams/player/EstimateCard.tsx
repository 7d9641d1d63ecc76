import type { Player } from '../../../baseball/player';
import { Box, Row } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { Meter } from '../../../ui/Meter';
import { Figures, Text } from '../../../ui/Text';
import { RATING_NAMES, RATINGS_NOTE } from '../words';

const TOP_RATING = 5;

export function EstimateCard({ player: { ratings, notes } }: { player: Player }) {
  return (
    <Card title="Your estimate" note={RATINGS_NOTE}>
      {RATING_NAMES.map(([rating, name]) => (
        <Box key={rating} gap="xxs">
          <Row justifyContent="space-between">
            <Text variant="strong">{name}</Text>
            <Figures variant="heading">{ratings[rating]}</Figures>
          </Row>
          <Meter
            label={`${name} ${ratings[rating]} of ${TOP_RATING}`}
            fraction={ratings[rating] / TOP_RATING}
          />
        </Box>
      ))}
      {notes.trim() !== '' && (
        <Box gap="xxs" marginTop="xs">
          <Text variant="label">Notes</Text>
          <Text>{notes.trim()}</Text>
        </Box>
      )}
    </Card>
  );
}
