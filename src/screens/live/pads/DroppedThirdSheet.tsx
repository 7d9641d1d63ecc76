import type { Gesture } from '../../../baseball/scoring/gestures';
import type { DroppedThirdCorrection } from '../../../baseball/scoring/propose/alternatives';
import { useGameCommands, useGameSelector } from '../../../state/game';
import { useNameOf } from '../../../state/players';
import { ChoiceSheet, type Choice } from '../../../ui/ChoiceSheet';

interface DroppedThirdSheetProps {
  correction: DroppedThirdCorrection;
  onClose: () => void;
}

/** Directly after a strikeout, the pad can refer to that batter or to the next one. */
export function DroppedThirdSheet({ correction, onClose }: DroppedThirdSheetProps) {
  const { apply } = useGameCommands();
  const getName = useNameOf();
  const currentBatter = useGameSelector(({ state }) => state.batter);
  const choices: Choice<Gesture>[] = [
    { label: getName(correction.batter), detail: 'Just struck out', value: correction.gesture },
  ];
  if (currentBatter) {
    const value: Gesture = { type: 'pad', pad: 'droppedThird' };
    choices.push({ label: getName(currentBatter), detail: 'The next batter', value });
  }
  return (
    <ChoiceSheet
      title="Who reached first?"
      subtitle="Dropped third strike"
      choices={choices}
      onChoose={apply}
      onClose={onClose}
    />
  );
}
