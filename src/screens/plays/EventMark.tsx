import { resultMark } from '../../baseball/report/scorecard-marks';
import type { GameEvent } from '../../baseball/scoring/events';
import { isBatterResult, type PitchCall } from '../../baseball/scoring/results';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { lookOf } from '../live/pads/pad-looks';

export const MARK_WIDTH = 44;
const MARK_HEIGHT = 32;

const PITCH_MARKS: Record<PitchCall, string> = {
  ball: 'B',
  autoBall: 'B',
  strike: 'S',
  autoStrike: 'S',
  foul: 'F',
};

const EVENT_ICONS: Partial<Record<GameEvent['type'], IconName>> = {
  play: 'run',
  substitution: 'swap',
  standIn: 'swap',
  correction: 'sliders',
  call: 'call',
  emptySlot: 'close',
  decisions: 'trophy',
};

function getNotation(event: GameEvent) {
  if (event.type === 'pitch') return { text: PITCH_MARKS[event.call], ...lookOf(event.call) };
  if (event.type !== 'play' || !isBatterResult(event.result)) return null;
  return { text: resultMark(event.result, event.fielder), ...lookOf(event.result) };
}

/** Decorative: the scorecard notation of a pitch or result in its pad's colours, or an icon. */
export function EventMark({ event }: { event: GameEvent }) {
  const notation = getNotation(event);
  if (!notation) {
    return (
      <Box width={MARK_WIDTH} alignItems="center">
        <Icon name={EVENT_ICONS[event.type] ?? 'flag'} color="muted" size={18} />
      </Box>
    );
  }
  return (
    <Box
      aria-hidden
      width={MARK_WIDTH}
      height={MARK_HEIGHT}
      alignItems="center"
      justifyContent="center"
      borderRadius="s"
      borderWidth={1}
      borderColor={notation.border}
      backgroundColor={notation.ground}
    >
      <Text variant="tight" color={notation.ink} allowFontScaling={false}>
        {notation.text}
      </Text>
    </Box>
  );
}
