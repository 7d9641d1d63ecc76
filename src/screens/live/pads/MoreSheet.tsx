import { MORE_PADS } from '../../../baseball/scoring/pads';
import { padRefusal } from '../../../baseball/scoring/propose/pad-refusal';
import { useGameCommands, useOpenGame } from '../../../state/game';
import { PadPicker } from './PadPicker';

export function MoreSheet({ onClose }: { onClose: () => void }) {
  const { state } = useOpenGame();
  const { apply } = useGameCommands();
  return (
    <PadPicker
      title="More plays"
      subtitle="For any other play, tap the nearest result and edit it."
      pads={MORE_PADS}
      refusal={(pad) => padRefusal(state, pad)}
      onPick={(pad) => apply({ type: 'pad', pad })}
      onClose={onClose}
    />
  );
}
