import { memo, type ReactNode } from 'react';
import { decimal, percent } from '../../baseball/format';
import type { Basis } from '../../baseball/vocabulary';
import { Box, Row } from '../../ui/Box';
import { MAX_FONT_SCALE } from '../../ui/layout';
import { Figures, Text } from '../../ui/Text';
import type { ShownAdvice } from './advice-context';
import { AdviceText } from './AdviceText';
import { STEAL_TARGETS } from './situation-names';

/** The text after the lead runner's break-even: " 2nd", or " home · 83% 2nd". */
function formatBreakEvenNote({ breakEven, trailingBreakEven }: ShownAdvice): string {
  if (!breakEven) return ' no runner';
  const target = ` ${STEAL_TARGETS[breakEven.steal]}`;
  if (!trailingBreakEven) return target;
  return `${target} · ${percent(trailingBreakEven.chance)} ${STEAL_TARGETS[trailingBreakEven.steal]}`;
}

interface ReadingProps {
  label: string;
  isLarge?: boolean;
  children: ReactNode;
}

function Reading({ label, isLarge, children }: ReadingProps) {
  return (
    <Box role="group" aria-label={label} flexShrink={1}>
      <Text
        variant="label"
        letterSpacing={0}
        textTransform="none"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
      <Figures variant={isLarge ? 'title' : 'heading'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {children}
      </Figures>
    </Box>
  );
}

interface ReferenceValuesProps {
  basis: Basis;
  isLarge?: boolean;
}

/** Run expectancy, win expectancy and steal break-evens, lead runner first, for average players. */
export const ReferenceValues = memo(function ReferenceValues({
  basis,
  isLarge,
}: ReferenceValuesProps) {
  return (
    <Row flexGrow={2} justifyContent="space-between" paddingTop="xxs" paddingHorizontal="m">
      <Reading label="Run expectancy" isLarge={isLarge}>
        <AdviceText format={(advice) => decimal(advice.runExpectancy, 2)} />
      </Reading>
      <Reading label="Win expectancy" isLarge={isLarge}>
        <AdviceText format={(advice) => percent(advice.winExpectancy, 1)} />
      </Reading>
      <Reading label={`Steal break-even (${basis})`} isLarge={isLarge}>
        <AdviceText format={({ breakEven }) => percent(breakEven?.chance ?? null)} />
        <Text
          variant={isLarge ? 'small' : 'caption'}
          color="muted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          <AdviceText format={formatBreakEvenNote} />
        </Text>
      </Reading>
    </Row>
  );
});
