import { counted, inningsPitched } from '../../../baseball/format';
import type { GameState } from '../../../baseball/scoring/state';
import { otherSide } from '../../../baseball/vocabulary';
import { useGameSelector } from '../../../state/game';
import { Box } from '../../../ui/Box';
import { PitchLimitMeter } from '../../pitching/PitchLimitMeter';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';
import { PlayerPlate } from './PlayerPlate';

const METER_HEIGHT = 19;

const lineOf = ({ teams, battingSide, pitcher }: GameState) =>
  teams[otherSide(battingSide)].outings.find((outing) => outing.pitcher === pitcher)?.line;

function caption(state: GameState, isBrief: boolean): string {
  const { outs = 0, runs = 0, strikeouts = 0, walks = 0 } = lineOf(state) ?? {};
  const rest = isBrief ? '' : `, ${runs} R, ${strikeouts} K, ${walks} BB`;
  return `Pitching · ${inningsPitched(outs)} IP${rest}`;
}

function PitchCount() {
  const { isCompact, name } = useSizes();
  const pitches = useGameSelector(({ state }) => lineOf(state)?.pitches ?? 0);
  return (
    <FittedText variant={name} color="onBoard" flexGrow={1} flexShrink={0} textAlign="right">
      {isCompact ? `${pitches} P` : counted(pitches, 'pitch', 'pitches')}
    </FittedText>
  );
}

export function Pitcher() {
  const { isCompact } = useSizes();
  const pitcher = useGameSelector(({ state }) => state.pitcher);
  const words = useGameSelector(({ state }) => caption(state, isCompact));
  return (
    <PlayerPlate role="Pitcher" playerId={pitcher} caption={words} figure={<PitchCount />}>
      <Box height={METER_HEIGHT}>
        <PitchLimitMeter />
      </Box>
    </PlayerPlate>
  );
}
