import { useState } from 'react';
import type { Gesture } from '../../../baseball/scoring/gestures';
import { alternatives } from '../../../baseball/scoring/propose/alternatives';
import { useGameCommands, useOpenGame } from '../../../state/game';
import { Row } from '../../../ui/Box';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';
import { useTagOf } from '../runner-names';
import { Chip } from './Chip';

/** The combined label length above which the chips need a third line. */
const TWO_LINE_CHARACTER_LIMITS = { narrow: 60, wide: 110 };

/** One chip for each of the next likeliest outcomes of the last play. */
export function Corrections({ isNarrow }: { isNarrow: boolean }) {
  const { apply } = useGameCommands();
  const { detail } = useSizes();
  const outcomes = alternatives(useOpenGame(), useTagOf());
  const [pressCount, setPressCount] = useState(0);
  const characterCount = outcomes.reduce((sum, { label }) => sum + label.length, 0);
  const isDense = characterCount > TWO_LINE_CHARACTER_LIMITS[isNarrow ? 'narrow' : 'wide'];

  function applyCorrection(gesture: Gesture) {
    setPressCount(pressCount + 1);
    void apply(gesture);
  }

  return (
    <Row role="group" aria-label="Corrections" flex={1} gap="xs">
      {outcomes.length > 0 && !isNarrow && (
        <FittedText variant={detail} color="muted" paddingHorizontal="xs" flexShrink={0}>
          Or:
        </FittedText>
      )}
      {outcomes.map(({ label, gesture }) => (
        <Chip
          key={label}
          label={label}
          onPress={() => applyCorrection(gesture)}
          flexGrow={1}
          flexShrink={1}
          isDense={isDense}
          borderRadius={isDense ? 'l' : 'round'}
        />
      ))}
      {/* A correction reorders the chips, so a second tap would revert it. */}
      {pressCount > 0 && <DoubleTapGuard key={pressCount} />}
    </Row>
  );
}
