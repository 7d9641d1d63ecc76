import type { NameOf } from '../../../baseball/scoring/state';
import type { Matchup } from '../../../baseball/tactics/types';
import { Box, Row } from '../../../ui/Box';
import { Text } from '../../../ui/Text';
import { listMatchupFacts } from './matchup-facts';

const TITLE_WIDTH = 76;

interface MatchupFactsProps {
  matchup: Matchup;
  scoringLevel: string;
  nameOf: NameOf;
}

/** The inputs of the advice, so that the coach can spot a wrong rating. */
export function MatchupFacts({ matchup, scoringLevel, nameOf }: MatchupFactsProps) {
  return (
    <Box role="list" aria-label="Matchup" gap="s">
      {listMatchupFacts(matchup, scoringLevel, nameOf).map(({ title, name, detail }) => (
        <Row key={title} accessible role="listitem" alignItems="baseline">
          <Text variant="label" minWidth={TITLE_WIDTH}>
            {title}
          </Text>
          <Text variant="small" flex={1}>
            {!!name && <Text variant="smallStrong">{name}. </Text>}
            {detail}
          </Text>
        </Row>
      ))}
    </Box>
  );
}
