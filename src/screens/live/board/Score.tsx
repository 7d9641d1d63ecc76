import type { ReactNode } from 'react';
import { counted, halfInningName } from '../../../baseball/format';
import type { GameState } from '../../../baseball/scoring/state';
import type { Side } from '../../../baseball/vocabulary';
import { useGameSelector } from '../../../state/game';
import { Box, Row, type BoxProps } from '../../../ui/Box';
import { Icon } from '../../../ui/Icon';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';
import { useTeamName } from '../team-names';

const HEADING_HEIGHT = 27;

const inkOf = (side: Side) => (side === 'us' ? 'accent' : 'onBoard');

type ScoreColumnProps = Omit<BoxProps, 'children'> & {
  heading: ReactNode;
  children: (side: Side) => ReactNode;
};

/** A column of the scoreboard: its heading, the visitors' cell, and the home team's. */
export function ScoreColumn({ heading, children, ...props }: ScoreColumnProps) {
  const { scoreRow } = useSizes();
  const isHome = useGameSelector(({ state }) => state.setup.isHome);
  const sides: Side[] = isHome ? ['them', 'us'] : ['us', 'them'];
  return (
    <Box gap="xxs" {...props}>
      <Box height={HEADING_HEIGHT} justifyContent="flex-end">
        {heading}
      </Box>
      {sides.map((side) => (
        <Box key={side} height={scoreRow} justifyContent="center">
          {children(side)}
        </Box>
      ))}
    </Box>
  );
}

export function ColumnHeading({ text }: { text: string | number }) {
  return (
    <FittedText variant="label" color="onBoardMuted" textAlign="center">
      {text}
    </FittedText>
  );
}

const inningWords = ({ status, situation }: GameState) =>
  status === 'final' ? 'Final' : halfInningName(situation);

function Inning() {
  const { isCompact } = useSizes();
  const words = useGameSelector(({ state }) => inningWords(state));
  const half = useGameSelector(({ state }) => state.status !== 'final' && state.situation.half);
  return (
    <Row gap="xxs">
      {half && <Icon name={half === 'top' ? 'up' : 'down'} color="accent" />}
      <FittedText
        role="heading"
        variant={isCompact ? 'tight' : 'heading'}
        color="onBoard"
        flexShrink={1}
      >
        {words}
      </FittedText>
    </Row>
  );
}

function TeamName({ side }: { side: Side }) {
  const { name } = useSizes();
  return (
    <FittedText variant={name} color={inkOf(side)}>
      {useTeamName(side)}
    </FittedText>
  );
}

export function Teams() {
  return (
    <ScoreColumn flex={1} heading={<Inning />}>
      {(side) => <TeamName side={side} />}
    </ScoreColumn>
  );
}

function TeamRuns({ side }: { side: Side }) {
  const { score } = useSizes();
  const runs = useGameSelector(({ state }) => state.score[side]);
  return (
    <Box
      accessible
      role="img"
      aria-label={`${useTeamName(side)}: ${counted(runs, 'run')}`}
      flex={1}
      alignItems="center"
      justifyContent="center"
      borderRadius="s"
      backgroundColor={inkOf(side)}
    >
      <FittedText variant={score} color="onAccent" allowFontScaling={false} adjustsFontSizeToFit>
        {runs}
      </FittedText>
    </Box>
  );
}

export function Runs() {
  const { scoreRow, isCompact } = useSizes();
  return (
    <ScoreColumn minWidth={scoreRow * (isCompact ? 1 : 1.4)} heading={<ColumnHeading text="R" />}>
      {(side) => <TeamRuns side={side} />}
    </ScoreColumn>
  );
}
