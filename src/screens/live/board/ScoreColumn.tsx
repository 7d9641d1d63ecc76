import type { ReactNode } from 'react';
import type { Side } from '../../../baseball/vocabulary';
import { useGameSelector } from '../../../state/game';
import { Box, type BoxProps } from '../../../ui/Box';
import { ShortText } from '../FittedText';
import { useSizes } from '../live-layout';

type ScoreColumnProps = Omit<BoxProps, 'children'> & {
  heading: ReactNode;
  /** Renders the `ScoreCell` of `side`. */
  children: (side: Side) => ReactNode;
};

/** A column of the scoreboard: its heading, the visitors' cell, and the home team's. */
export function ScoreColumn({ heading, children, ...props }: ScoreColumnProps) {
  const isHome = useGameSelector(({ state }) => state.setup.isHome);
  return (
    <Box gap="xxs" alignSelf="flex-end" {...props}>
      {heading}
      {children(isHome ? 'them' : 'us')}
      {children(isHome ? 'us' : 'them')}
    </Box>
  );
}

export function ScoreCell(props: BoxProps) {
  return <Box height={useSizes().scoreRow} justifyContent="center" {...props} />;
}

export function ColumnHeading({ text }: { text: string | number }) {
  return (
    <ShortText variant="label" color="onBoardMuted" textAlign="center">
      {text}
    </ShortText>
  );
}
