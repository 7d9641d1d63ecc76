import type { ReactNode } from 'react';
import { breakEven, leadSteal } from '../../baseball/expectancy/break-even';
import { decimal, percent } from '../../baseball/format';
import { BasesGlyph } from '../../ui/Bases';
import { Box, Row } from '../../ui/Box';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { WrapItem } from '../../ui/WrapItem';
import { baseOutName, countName } from '../advice/situation-names';
import { gameSpotName, type SectionProps } from './situation';

/** Two values that wrap together, so that the four form one row or a 2×2 grid. */
function StatPair({ values }: { values: Record<string, string> }) {
  return (
    <WrapItem basis={280} alignItems="flex-end" flexDirection="row" gap="s">
      {Object.entries(values).map(([label, value]) => (
        <Stat key={label} isOnBoard label={label} value={value} flex={1} />
      ))}
    </WrapItem>
  );
}

type ReadoutProps = Omit<SectionProps, 'onChange'> & { showsValues: boolean; action?: ReactNode };

/** The selected situation in words and, with `showsValues`, its reference values. */
export function Readout({ situation, expectancy, showsValues, action }: ReadoutProps) {
  const steal = leadSteal(situation.bases);
  const stealBreakEven = steal && breakEven(expectancy, situation, steal, 'runs');
  return (
    <Box backgroundColor="board" borderRadius="m" paddingHorizontal="l" paddingVertical="m" gap="s">
      <Row flexWrap="wrap" columnGap="m">
        <WrapItem basis={200} flexGrow={100} flexDirection="row" alignItems="center" gap="m">
          <BasesGlyph bases={situation.bases} color="accent" />
          <Row flex={1} flexWrap="wrap" alignItems="baseline" columnGap="m" rowGap="none">
            <Text variant="strong" color="onBoard" flexShrink={1}>
              {baseOutName(situation)}
            </Text>
            <Text variant="small" color="onBoardMuted" flexShrink={1}>
              {`${countName(situation)} · ${gameSpotName(situation)}`}
            </Text>
          </Row>
        </WrapItem>
        {action}
      </Row>
      {showsValues && (
        <Row flexWrap="wrap">
          <StatPair
            values={{
              'Run expectancy': decimal(expectancy.runs(situation), 3),
              'Chance to score': percent(expectancy.scoringChance(situation), 1),
            }}
          />
          <StatPair
            values={{
              'Win expectancy': percent(expectancy.wins(situation), 1),
              'Steal break-even': percent(stealBreakEven, 1),
            }}
          />
        </Row>
      )}
    </Box>
  );
}
