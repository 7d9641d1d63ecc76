import type { ReactNode } from 'react';
import { View } from 'react-native';
import { counted, halfInningName } from '../../../baseball/format';
import type { GameState } from '../../../baseball/scoring/state';
import type { Side } from '../../../baseball/vocabulary';
import { useGameSelector } from '../../../state/game';
import { Row } from '../../../ui/Box';
import { Icon } from '../../../ui/Icon';
import { FittedText } from '../FittedText';
import { GameText } from '../GameText';
import { useSizes } from '../live-layout';
import { useTeamName } from '../team-names';
import { ColumnHeading, ScoreCell, ScoreColumn } from './ScoreColumn';

const HEADING_HEIGHT = 27;

const inkOf = (side: Side) => (side === 'us' ? 'accent' : 'onBoard');

const inningWords = ({ status, situation }: GameState) =>
  status === 'final' ? 'Final' : halfInningName(situation);

function Inning() {
  const { isCompact } = useSizes();
  const words = useGameSelector(({ state }) => inningWords(state));
  const half = useGameSelector(({ state }) => state.status !== 'final' && state.situation.half);
  return (
    <Row gap="xxs" height={HEADING_HEIGHT}>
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
    <ScoreCell>
      <FittedText variant={name} color={inkOf(side)}>
        {useTeamName(side)}
      </FittedText>
    </ScoreCell>
  );
}

export function Teams() {
  return (
    <ScoreColumn flex={1} heading={<Inning />}>
      {(side) => <TeamName side={side} />}
    </ScoreColumn>
  );
}

/** Reads out `children` as the team's name and runs. */
function RunsLabel({ side, children }: { side: Side; children: ReactNode }) {
  const teamName = useTeamName(side);
  const runs = useGameSelector(({ state }) => state.score[side]);
  return (
    <View accessible role="img" aria-label={`${teamName}: ${counted(runs, 'run')}`}>
      {children}
    </View>
  );
}

function TeamRuns({ side }: { side: Side }) {
  const { score } = useSizes();
  return (
    <RunsLabel side={side}>
      <ScoreCell alignItems="center" borderRadius="s" backgroundColor={inkOf(side)}>
        <FittedText variant={score} color="onAccent" allowFontScaling={false} adjustsFontSizeToFit>
          <GameText format={({ state }) => state.score[side]} />
        </FittedText>
      </ScoreCell>
    </RunsLabel>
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
