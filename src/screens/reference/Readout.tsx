import type { ReactNode } from 'react';
import { breakEven, leadSteal } from '../../baseball/expectancy/break-even';
import { decimal, percent } from '../../baseball/format';
import { BasesGlyph } from '../../ui/Bases';
import { Box, Row } from '../../ui/Box';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { baseOutCountName } from '../advice/situation-names';
import { gameSpotName, type SectionProps } from './situation';

type ReadoutProps = Omit<SectionProps, 'onChange'> & { action?: ReactNode };

/** The situation in words, and its headline values. */
export function Readout({ situation, expectancy, action }: ReadoutProps) {
  const steal = leadSteal(situation.bases);
  const figures = {
    'Run expectancy': decimal(expectancy.runs(situation), 3),
    'Chance to score': percent(expectancy.scoringChance(situation), 1),
    'Win expectancy': percent(expectancy.wins(situation), 1),
    'Steal break-even': percent(steal && breakEven(expectancy, situation, steal, 'runs'), 1),
  };
  return (
    <Box backgroundColor="board" borderRadius="m" paddingHorizontal="l" paddingVertical="m" gap="s">
      <Row gap="m">
        <BasesGlyph bases={situation.bases} color="accent" />
        <Row flex={1} flexWrap="wrap" columnGap="m" rowGap="none">
          <Text variant="strong" color="onBoard" flexShrink={1}>
            {baseOutCountName(situation)}
          </Text>
          <Text color="onBoardMuted" flexShrink={1}>
            {gameSpotName(situation)}
          </Text>
        </Row>
        {action}
      </Row>
      <Row flexWrap="wrap">
        {Object.entries(figures).map(([label, value]) => (
          <Stat key={label} isOnBoard label={label} value={value} flexGrow={1} flexBasis={140} />
        ))}
      </Row>
    </Box>
  );
}
