import { breakEven, stealValues } from '../../baseball/expectancy/break-even';
import type { Steal } from '../../baseball/expectancy/types';
import { decimal, percent } from '../../baseball/format';
import type { Basis } from '../../baseball/vocabulary';
import { Box, Row } from '../../ui/Box';
import { Figures, Text } from '../../ui/Text';
import { WrapItem } from '../../ui/WrapItem';
import type { SectionProps } from './situation';

const VALUE_TEXTS: Record<Basis, (value: number) => string> = {
  runs: (value) => decimal(value, 3),
  wins: (value) => percent(value, 2),
};

type StealFormulaProps = Omit<SectionProps, 'onChange'> & { steal: Steal; basis: Basis };

/** One break-even with its working, so that it can be redone by hand. */
export function StealFormula({ expectancy, situation, steal, basis }: StealFormulaProps) {
  const { now, safe, caught } = stealValues(expectancy, situation, steal, basis);
  const text = VALUE_TEXTS[basis];
  const values = { Now: now, 'If safe': safe, 'If caught': caught };

  return (
    <WrapItem
      role="group"
      aria-label={`By ${basis}`}
      basis={250}
      gap="xs"
      padding="m"
      borderRadius="m"
      backgroundColor="ground"
    >
      <Text variant="label">By {basis}</Text>
      {Object.entries(values).map(([name, value]) => (
        <Row key={name} justifyContent="space-between">
          <Text color="muted">{name}</Text>
          <Figures variant="strong">{text(value)}</Figures>
        </Row>
      ))}
      {safe > now ? (
        <Row
          flexWrap="wrap"
          justifyContent="space-between"
          paddingTop="s"
          borderTopWidth={1}
          borderColor="line"
        >
          <Box accessible alignItems="center" gap="xxs">
            <Figures variant="smallStrong">{`${text(now)} − ${text(caught)}`}</Figures>
            <Box
              role="img"
              aria-label="divided by"
              alignSelf="stretch"
              height={2}
              backgroundColor="ink"
            />
            <Figures variant="smallStrong">{`${text(safe)} − ${text(caught)}`}</Figures>
          </Box>
          <Figures variant="title" color="primaryInk">
            = {percent(breakEven(expectancy, situation, steal, basis), 1)}
          </Figures>
        </Row>
      ) : (
        <Text variant="smallStrong">The base gains nothing here, so no risk is worth taking.</Text>
      )}
    </WrapItem>
  );
}
