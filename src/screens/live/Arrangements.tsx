import type { ComponentType, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, type BoxProps } from '../../ui/Box';
import { CoachPane } from '../advice/CoachPane';
import { CoachStrip } from '../advice/CoachStrip';
import { Scoreboard } from './board/Scoreboard';
import { TOP_BAR_HEIGHT, useSizes, type Arrangement } from './live-layout';
import { Scorer } from './Scorer';
import { TopBar } from './TopBar';

const WALL_LINE = 3;

/** Keeps its children inside the safe area, and lets the scoreboard's green run out to the edges. */
function Ballpark({ wall, children }: { wall?: BoxProps; children: ReactNode }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { boardHeight } = useSizes();
  return (
    <Box flex={1} backgroundColor="ground">
      <Box
        position="absolute"
        width="100%"
        height={top + TOP_BAR_HEIGHT + boardHeight + WALL_LINE}
        backgroundColor="board"
        borderColor="accent"
        borderBottomWidth={WALL_LINE}
        {...wall}
      />
      <Box position="absolute" top={top} bottom={bottom} left={left} right={right}>
        {children}
      </Box>
    </Box>
  );
}

function Board(props: BoxProps) {
  return (
    <Box paddingHorizontal="s" style={{ marginBottom: WALL_LINE }} {...props}>
      <TopBar />
      <Scoreboard />
    </Box>
  );
}

/** The pane takes the whole height, which its thirteen tactics need. */
function Landscape() {
  return (
    <Ballpark>
      <Box flex={1} flexDirection="row">
        <Box flex={1}>
          <Board />
          <Scorer />
        </Box>
        <Box width="37%" padding="s" paddingLeft="none" paddingTop="xs">
          <CoachPane />
        </Box>
      </Box>
    </Ballpark>
  );
}

function Portrait() {
  return (
    <Ballpark>
      <Board />
      <Box flex={1} flexDirection="row">
        <Scorer isNarrow padsPerRow={3} />
        <Box width="47%" padding="s" paddingLeft="none">
          <CoachPane />
        </Box>
      </Box>
    </Ballpark>
  );
}

function Column() {
  return (
    <Ballpark>
      <Board />
      <Box padding="s" paddingBottom="none">
        <CoachStrip />
      </Box>
      <Scorer isNarrow />
    </Ballpark>
  );
}

function Sideways() {
  return (
    <Ballpark wall={{ width: '50%', height: '100%', borderBottomWidth: 0 }}>
      <Box flex={1} flexDirection="row">
        <Box width="50%" backgroundColor="board" borderColor="accent" borderRightWidth={WALL_LINE}>
          <Board flex={1} />
          <Box padding="s">
            <CoachStrip />
          </Box>
        </Box>
        <Scorer isNarrow />
      </Box>
    </Ballpark>
  );
}

export const ARRANGEMENTS: Record<Arrangement, ComponentType> = {
  landscape: Landscape,
  portrait: Portrait,
  column: Column,
  sideways: Sideways,
};
