import type { EventId } from '../../baseball/scoring/events';
import { useGameCommands } from '../../state/game';
import { PadPicker } from '../live/pads/PadPicker';
import { listAvailablePads } from './available-pads';
import { useStateBefore } from './use-state-before';

interface InsertSheetProps {
  beforeId: EventId;
  onClose: () => void;
}

export function InsertSheet({ beforeId, onClose }: InsertSheetProps) {
  const { apply } = useGameCommands();
  const { state, description } = useStateBefore(beforeId);

  return (
    <PadPicker
      title="What was missed?"
      subtitle={description}
      pads={listAvailablePads(state)}
      refusal={() => null}
      onPick={(pad) => apply({ type: 'insert', before: beforeId, gesture: { type: 'pad', pad } })}
      onClose={onClose}
    />
  );
}
