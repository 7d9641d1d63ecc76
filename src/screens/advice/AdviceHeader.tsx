import { memo, type ReactNode } from 'react';
import { decimal, percent } from '../../baseball/format';
import { Box, Row } from '../../ui/Box';
import { Figures, Text } from '../../ui/Text';
import { TAP_SIZE } from '../../ui/theme';
import type { Advice } from '../../baseball/tactics/types';
import { useShownAdvice } from './advice-context';
import { GAIN_WIDTH, SHARE_WIDTH } from './row-styles';
import { STEAL_TARGETS } from './situation-names';
import { GAIN_TITLES, verdictOf } from './verdict';

/** A bare string from the advice: the text around it is not rendered again when it changes. */
function Shown({ text }: { text: (advice: Advice) => string }) {
  return text(useShownAdvice());
}

const breakEvenNote = ({ breakEven, basis }: Advice) =>
  breakEven ? `  ${STEAL_TARGETS[breakEven.steal]}, by ${basis}` : '  no runner';

interface ReadingProps {
  label: string; /** Set, so that no figure shifts when its neighbour changes. */
  width: number;
  children: ReactNode;
}

function Reading({ label, width, children }: ReadingProps) {
  return (
    <Box role="group" aria-label={label} flexGrow={1} minWidth={width}>
      {' '}
      <Text variant="label" letterSpacing={0} textTransform="none">
        {label}
      </Text>
      <Figures variant="heading">{children}</Figures>
    </Box>
  );
}

export interface AdviceHeaderProps {
  scoringLevel: string;
  /** A button at the verdict's right. */
  action?: ReactNode;
  isLarge?: boolean;
}

/** The verdict, the reference values, and the titles of the columns below. */
export const AdviceHeader = memo(function AdviceHeader({
  scoringLevel,
  action,
  isLarge,
}: AdviceHeaderProps) {
  return (
    <>
      <Row flexGrow={1} minHeight={50} paddingLeft="m" paddingRight="xs" backgroundColor="board">
        <Box role="group" aria-label="Verdict" flex={1}>
          <Text variant="label" color="onBoardMuted">
            <Shown text={(advice) => verdictOf(advice).kind} />
          </Text>
          <Text
            variant={isLarge ? 'title' : 'heading'}
            color="accent"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            <Shown text={(advice) => verdictOf(advice).calls} />
          </Text>
        </Box>
        {action}
      </Row>
      <Row flexGrow={1} flexWrap="wrap" alignContent="center" minHeight={47} paddingHorizontal="m">
        <Reading label="Run expectancy" width={92}>
          <Shown text={(advice) => decimal(advice.runExpectancy, 2)} />
        </Reading>
        <Reading label="Win expectancy" width={92}>
          <Shown text={(advice) => percent(advice.winExpectancy, 1)} />
        </Reading>
        <Reading label="Steal break-even" width={138}>
          <Shown text={(advice) => percent(advice.breakEven?.chance ?? null)} />
          <Text variant="small">
            <Shown text={breakEvenNote} />
          </Text>
        </Reading>
      </Row>
      <Row gap="none" paddingLeft="m" backgroundColor="sunken" minHeight={18}>
        <Text variant="label" letterSpacing={0} textTransform="none" flex={1}>
          {scoringLevel}
        </Text>
        <Text variant="label" letterSpacing={0} textAlign="right" minWidth={SHARE_WIDTH}>
          Share
        </Text>
        <Text variant="label" letterSpacing={0} textAlign="right" minWidth={GAIN_WIDTH}>
          <Shown text={(advice) => GAIN_TITLES[advice.basis]} />
        </Text>
        <Box width={TAP_SIZE} />
      </Row>
    </>
  );
});
