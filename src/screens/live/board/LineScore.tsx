import { memo } from 'react';
import type { GameState } from '../../../baseball/scoring/state';
import type { Side } from '../../../baseball/vocabulary';
import { useGameSelector } from '../../../state/game';
import { Row } from '../../../ui/Box';
import { ShortText } from '../FittedText';
import { GameText } from '../GameText';
import { useSizes } from '../live-layout';
import { Runs, Teams } from './Score';
import { ColumnHeading, ScoreCell, ScoreColumn } from './ScoreColumn';

/** In a longer game the first innings slide off the board, as they do at a ballpark. */
const MOST_INNINGS_SHOWN = 9;
const PLATE_SHAPE = 0.94;

function halfOf({ halves, setup }: GameState, inning: number, side: Side) {
  const batsLast = (side === 'us') === setup.isHome;
  return halves[2 * (inning - 1) + Number(batsLast)];
}

/** Null for a half-inning that has not been played. */
function getInningRuns(state: GameState, inning: number, side: Side) {
  const half = halfOf(state, inning, side);
  return half && (half.begun || state.status === 'live') ? half.runs : null;
}

function InningPlate({ inning, side }: { inning: number; side: Side }) {
  const { name } = useSizes();
  const isBatting = useGameSelector(
    ({ state }) => state.status === 'live' && halfOf(state, inning, side) === state.halves.at(-1),
  );
  return (
    <ScoreCell
      alignItems="center"
      borderRadius="s"
      borderWidth={1.5}
      borderColor={isBatting ? 'accent' : 'boardRaised'}
      backgroundColor="boardRaised"
    >
      <ShortText variant={name} color="onBoard">
        <GameText format={({ state }) => getInningRuns(state, inning, side)} />
      </ShortText>
    </ScoreCell>
  );
}

const InningColumn = memo(function InningColumn({ inning }: { inning: number }) {
  const { scoreRow } = useSizes();
  return (
    <ScoreColumn width={scoreRow * PLATE_SHAPE} heading={<ColumnHeading text={inning} />}>
      {(side) => <InningPlate inning={inning} side={side} />}
    </ScoreColumn>
  );
});

function Total({ side, count }: { side: Side; count: 'hits' | 'errors' }) {
  const { name } = useSizes();
  return (
    <ScoreCell>
      <ShortText variant={name} color="onBoardMuted" textAlign="center">
        <GameText format={({ state }) => state.teams[side][count]} />
      </ShortText>
    </ScoreCell>
  );
}

function Innings() {
  const last = useGameSelector(({ state }) =>
    Math.max(state.setup.rules.innings, state.situation.inning),
  );
  const shown = Math.min(last, MOST_INNINGS_SHOWN);
  return Array.from({ length: shown }, (_, index) => last - shown + 1 + index).map((inning) => (
    <InningColumn key={inning} inning={inning} />
  ));
}

export function LineScore() {
  const width = useSizes().scoreRow * PLATE_SHAPE;
  return (
    <Row gap="xxs">
      <Teams />
      <Row
        role="group"
        aria-label="Runs by inning"
        alignSelf="flex-end"
        gap="xxs"
        marginHorizontal="s"
      >
        <Innings />
      </Row>
      <Runs />
      <ScoreColumn width={width} heading={<ColumnHeading text="H" />}>
        {(side) => <Total side={side} count="hits" />}
      </ScoreColumn>
      <ScoreColumn width={width} heading={<ColumnHeading text="E" />}>
        {(side) => <Total side={side} count="errors" />}
      </ScoreColumn>
    </Row>
  );
}
