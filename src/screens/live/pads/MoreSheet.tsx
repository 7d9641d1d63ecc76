import { MORE_PADS, type Pad } from '../../../baseball/scoring/pads';
import { getDroppedThirdCorrection } from '../../../baseball/scoring/propose/alternatives';
import { padRefusal } from '../../../baseball/scoring/propose/pad-refusal';
import { useGameCommands, useOpenGame } from '../../../state/game';
import { useOpenSheet } from '../live-sheet';
import { PadPicker } from './PadPicker';

export function MoreSheet({ onClose }: { onClose: () => void }) {
  const game = useOpenGame();
  const { apply } = useGameCommands();
  const openSheet = useOpenSheet();

  function pickPad(pad: Pad) {
    const correction = pad === 'droppedThird' ? getDroppedThirdCorrection(game) : null;
    if (correction) openSheet({ name: 'droppedThird', correction });
    else void apply({ type: 'pad', pad });
  }

  return (
    <PadPicker
      title="More plays"
      subtitle="For any other play, tap the nearest result and edit it."
      pads={MORE_PADS}
      refusal={(pad) => padRefusal(game.state, pad)}
      onPick={pickPad}
      onClose={onClose}
    />
  );
}
