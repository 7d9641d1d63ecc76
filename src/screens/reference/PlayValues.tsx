import { gain } from '../../baseball/format';
import { explain } from '../../baseball/tactics/explain';
import { averageMatchup } from '../../baseball/tactics/matchup';
import { Box, Row } from '../../ui/Box';
import { useLayout } from '../../ui/layout';
import { Figures, Text } from '../../ui/Text';
import { FIRST_PITCH, type SectionProps } from './situation';

/** Excludes rare plays, but not the triple. */
const MIN_LISTED_CHANCE = 0.001;

const BAR_HEIGHT = 14;
const VALUE_WIDTH = 48;

/** A bar to the left of the axis for a negative `fraction`, and to the right for a positive one. */
function SignedBar({ fraction }: { fraction: number }) {
  const width = `${Math.abs(fraction) * 100}%` as const;
  return (
    <Row flex={1} gap="none" alignSelf="stretch">
      <Box flex={1} alignItems="flex-end">
        {fraction < 0 && <Box height={BAR_HEIGHT} width={width} backgroundColor="danger" />}
      </Box>
      <Box width={1} alignSelf="stretch" backgroundColor="outline" />
      <Box flex={1}>
        {fraction > 0 && <Box height={BAR_HEIGHT} width={width} backgroundColor="primary" />}
      </Box>
    </Row>
  );
}

/** The change in expected runs for each result of an average batter's appearance. */
export function PlayValues({ situation, expectancy }: Omit<SectionProps, 'onChange'>) {
  const { fontScale } = useLayout();
  const { outs, bases, balls, strikes } = situation;
  // The first inning keeps the basis at runs, whatever inning and lead are selected.
  const matchup = averageMatchup({ ...FIRST_PITCH, outs, bases, balls, strikes }, 'mlb');
  const outcomes = explain(matchup, expectancy, 'swingAway')?.outcomes ?? [];
  const sortedOutcomes = outcomes
    .filter(({ chance }) => chance >= MIN_LISTED_CHANCE)
    .sort((a, b) => b.value - a.value);
  const axisMax = Math.max(...sortedOutcomes.map(({ value }) => Math.abs(value)));

  return (
    <Box role="list" aria-label="Change in expected runs">
      {sortedOutcomes.map(({ label, value }) => (
        <Row key={label} accessible role="listitem" minHeight={28}>
          <Text variant="smallStrong" flex={0.7 * fontScale}>
            {label}
          </Text>
          <SignedBar fraction={value / axisMax} />
          <Figures
            variant="strong"
            color={value < 0 ? 'dangerInk' : 'primaryInk'}
            textAlign="right"
            minWidth={VALUE_WIDTH * fontScale}
          >
            {gain(value, 'runs')}
          </Figures>
        </Row>
      ))}
    </Box>
  );
}
