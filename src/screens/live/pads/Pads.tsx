import { useMemo } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import {
  PAD_NAMES,
  padLabel,
  PITCH_PADS,
  RESULT_PAD_ROWS,
  RUNNER_PADS,
  type Pad,
} from '../../../baseball/scoring/pads';
import { padRefusal } from '../../../baseball/scoring/propose/pad-refusal';
import { useGameCommands, useGameSelector } from '../../../state/game';
import { Box } from '../../../ui/Box';
import { PRESSED_OPACITY } from '../../../ui/Tappable';
import { TAP_SIZE, useTheme } from '../../../ui/theme';
import { useSizes } from '../live-layout';
import { useOpenSheet } from '../live-sheet';
import { PAD_HINTS } from './pad-hints';
import { lookOf, PAD_LOOKS } from './pad-looks';
import { PadText, usePadFaceStyle } from './PadFace';
import { usePressHighlight } from './use-press-highlight';

const MORE = 'more';
const GRID = [...RESULT_PAD_ROWS.flat(), MORE, ...RUNNER_PADS] as const;

/** The pitch pads take four taps in five, so they get as much spare height as this many rows. */
const PITCH_ROW_SHARE = 3;

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  pad: { flex: 1, minWidth: TAP_SIZE, minHeight: TAP_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
});

/**
 * Never disabled, because a tap can arrive before the previous one is painted: the queue validates
 * it, and shows a toast if it does not apply. A press changes the colours, which is visible in
 * sunlight and cheaper to paint than the opacity of `Tappable`.
 */
function ScoringPad({ pad, isPitch = false }: { pad: Pad; isPitch?: boolean }) {
  const { prepare, apply } = useGameCommands();
  const gesture = useMemo(() => ({ type: 'pad', pad }) as const, [pad]);
  const { isCompact, pitchPad, padCode, padWords } = useSizes();
  const isApplicable = useGameSelector(({ state }) => padRefusal(state, pad) === null);
  const { isHighlighted, startHighlight, scheduleHighlightEnd } = usePressHighlight();
  const defaultLook = isApplicable ? lookOf(pad) : PAD_LOOKS.idle;
  const look = isHighlighted ? PAD_LOOKS.pressed : defaultLook;
  const faceStyle = usePadFaceStyle(look);
  const text = padLabel(pad);
  const isCode = text !== PAD_NAMES[pad];
  const caption = isCode ? PAD_NAMES[pad] : PAD_HINTS[pad];
  const resultVariant = isCode ? padCode : padWords;
  return (
    <Pressable
      role="button"
      aria-label={PAD_NAMES[pad]}
      onPressIn={() => {
        startHighlight();
        void prepare(gesture);
      }}
      onPressOut={scheduleHighlightEnd}
      onPress={() => void apply(gesture)}
      style={[faceStyle, styles.pad]}
    >
      <PadText
        look={look}
        text={text}
        variant={isPitch ? pitchPad : resultVariant}
        lineCount={isCompact && text.includes(' ') ? 2 : 1}
        caption={isCompact ? null : caption}
      />
    </Pressable>
  );
}

function MorePad() {
  const openSheet = useOpenSheet();
  const { padWords } = useSizes();
  const faceStyle = usePadFaceStyle(PAD_LOOKS.plain);
  return (
    <Pressable
      role="button"
      aria-label="More"
      onPress={() => openSheet({ name: 'more' })}
      style={({ pressed }) => [faceStyle, styles.pad, pressed && styles.pressed]}
    >
      <PadText look={PAD_LOOKS.plain} text="More…" variant={padWords} lineCount={1} />
    </Pressable>
  );
}

/** The results scroll only in a window too low for them, and the pitch pads never do. */
export function Pads({ perRow }: { perRow: number }) {
  const { gap } = useSizes();
  const { spacing } = useTheme();
  const rows = Array.from({ length: GRID.length / perRow }, (_, row) =>
    GRID.slice(row * perRow, (row + 1) * perRow),
  );
  return (
    <Box role="group" aria-label="Pads" flex={1} gap="s">
      <Box flexGrow={PITCH_ROW_SHARE} flexBasis={TAP_SIZE} flexDirection="row" gap={gap}>
        {PITCH_PADS.map((pad) => (
          <ScoringPad key={pad} pad={pad} isPitch />
        ))}
      </Box>
      <Box
        flexGrow={rows.length}
        flexShrink={1}
        flexBasis={rows.length * (TAP_SIZE + spacing[gap])}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.fill}>
          <Box flexGrow={1} gap={gap}>
            {rows.map((row) => (
              <Box key={row[0]} flex={1} minHeight={TAP_SIZE} flexDirection="row" gap={gap}>
                {row.map((pad) =>
                  pad === MORE ? <MorePad key={pad} /> : <ScoringPad key={pad} pad={pad} />,
                )}
              </Box>
            ))}
          </Box>
        </ScrollView>
      </Box>
    </Box>
  );
}
