import { counted, inningsPitched } from '../../../baseball/format';
import { outingOf } from '../../../baseball/pitching/outings';
import type { GameState } from '../../../baseball/scoring/state';
import { otherSide } from '../../../baseball/vocabulary';
import { Box } from '../../../ui/Box';
import { PitchLimitMeter } from '../../pitching/PitchLimitMeter';
import { ShortText } from '../FittedText';
import { GameText } from '../GameText';
import { useSizes } from '../live-layout';
import { PlayerPlate } from './PlayerPlate';

const METER_HEIGHT = 19;

const getPitchingLine = (state: GameState) =>
  outingOf(state, otherSide(state.battingSide), state.pitcher).line;

function formatPitchingLine(state: GameState, isBrief: boolean): string {
  const { outs, runs, strikeouts, walks } = getPitchingLine(state);
  const details = isBrief ? '' : `, ${runs} R, ${strikeouts} K, ${walks} BB`;
  return `Pitching · ${inningsPitched(outs)} IP${details}`;
}

function formatPitchCount(state: GameState, isBrief: boolean): string {
  const pitchCount = getPitchingLine(state).pitches;
  return isBrief ? `${pitchCount} P` : counted(pitchCount, 'pitch', 'pitches');
}

function PitchCount() {
  const { isCompact, name } = useSizes();
  return (
    <ShortText variant={name} color="onBoard" flexGrow={1} flexShrink={0} textAlign="right">
      <GameText format={({ state }) => formatPitchCount(state, isCompact)} />
    </ShortText>
  );
}

export function Pitcher() {
  const { isCompact } = useSizes();
  const caption = <GameText format={({ state }) => formatPitchingLine(state, isCompact)} />;
  return (
    <PlayerPlate role="pitcher" caption={caption} figure={<PitchCount />}>
      <Box height={METER_HEIGHT}>
        <PitchLimitMeter />
      </Box>
    </PlayerPlate>
  );
}
