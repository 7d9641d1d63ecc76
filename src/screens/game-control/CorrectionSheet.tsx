import { useState } from 'react';
import {
  buildCorrection,
  createCorrectionDraft,
  isBatterOnBase,
} from '../../baseball/corrections/correction-draft';
import { halfInningName } from '../../baseball/format';
import type { Correction } from '../../baseball/scoring/events';
import { useDevice } from '../../device/context';
import { useOpenGame } from '../../state/game';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { useLayout } from '../../ui/layout';
import { EditedStateSheet } from '../lineup/EditedStateSheet';
import { useRecordGesture } from '../lineup/use-record-gesture';
import { ConfirmDiscard } from '../navigation/LeaveGuard';
import type { GestureSheetProps } from '../lineup/edited-game';
import { CountFields, PlayerFields, TotalFields } from './CorrectionFields';

interface CorrectionSheetProps extends GestureSheetProps {
  /** An existing correction, whose values prefill the form. */
  initial?: Correction;
}

export function CorrectionSheet({ state, initial, onSubmit, onClose }: CorrectionSheetProps) {
  const device = useDevice();
  const { isNarrow } = useLayout();
  const game = { ...useOpenGame(), state };
  const [draft, setDraft] = useState(() => createCorrectionDraft(state, initial));
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const recordGesture = useRecordGesture(onSubmit, () => {
    device.toast({ kind: 'done', title: 'Correction saved' });
    onClose();
  });
  const saveCorrection = (correction: Correction) => recordGesture({ type: 'correct', correction });
  const changes = buildCorrection(game, draft);
  const hasChanges = Object.keys(changes).length > 0;
  const hasPlayerChanges = changes.runners !== undefined || changes.slot !== undefined;
  const isInvalid = hasPlayerChanges && isBatterOnBase(state, draft);
  const columnFlex = isNarrow ? undefined : 1;

  return (
    <EditedStateSheet
      state={state}
      title="Correct the scoreboard"
      subtitle={`${halfInningName(state.situation)} · Set things as they stand now.`}
      size="large"
      onClose={hasChanges ? () => setConfirmingDiscard(true) : onClose}
      footer={
        <>
          <Button
            label="End the half"
            kind="caution"
            onPress={() => saveCorrection({ ...changes, endHalf: true })}
          />
          <Button
            label="Run limit"
            accessibilityHint="Ends the half without crediting the pitcher with more outs"
            kind="caution"
            onPress={() => saveCorrection({ ...changes, endHalf: true, runLimit: true })}
          />
          <Box flexGrow={1} />
          <Button
            label="Save"
            kind="primary"
            disabled={!hasChanges || isInvalid}
            onPress={() => saveCorrection(changes)}
          />
        </>
      }
    >
      <Box flexDirection={isNarrow ? 'column' : 'row'} gap={isNarrow ? 'l' : 'xl'}>
        <Box flex={columnFlex} gap="s">
          <CountFields draft={draft} onChange={setDraft} />
          <TotalFields draft={draft} onChange={setDraft} />
        </Box>
        <Box flex={columnFlex} gap="m">
          <PlayerFields draft={draft} onChange={setDraft} />
        </Box>
      </Box>
      {isConfirmingDiscard && (
        <ConfirmDiscard onConfirm={onClose} onCancel={() => setConfirmingDiscard(false)} />
      )}
    </EditedStateSheet>
  );
}
