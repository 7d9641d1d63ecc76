import { useState } from 'react';
import type { EventId } from '../../baseball/scoring/events';
import type { FieldGesture } from '../../baseball/scoring/gestures';
import { useGameCommands } from '../../state/game';
import { Button } from '../../ui/Button';
import { CorrectionSheet } from '../game-control/CorrectionSheet';
import { SubstitutionSheet } from '../lineup/SubstitutionSheet';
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
  const [nestedSheet, setNestedSheet] = useState<'substitution' | 'correction' | null>(null);

  function insertGesture(gesture: FieldGesture) {
    return apply({ type: 'insert', before: beforeId, gesture });
  }

  const nestedSheetProps = { state, onSubmit: insertGesture, onClose };
  return (
    <PadPicker
      title="What was missed?"
      subtitle={description}
      pads={listAvailablePads(state)}
      refusal={() => null}
      onPick={(pad) => insertGesture({ type: 'pad', pad })}
      onClose={onClose}
      footer={
        <>
          <Button label="Substitution" icon="swap" onPress={() => setNestedSheet('substitution')} />
          <Button label="Correction" icon="sliders" onPress={() => setNestedSheet('correction')} />
          {nestedSheet === 'substitution' && <SubstitutionSheet {...nestedSheetProps} />}
          {nestedSheet === 'correction' && <CorrectionSheet {...nestedSheetProps} />}
        </>
      }
    />
  );
}
