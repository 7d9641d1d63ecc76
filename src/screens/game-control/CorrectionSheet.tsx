import { useState } from 'react';
import {
  buildCorrection,
  createCorrectionDraft,
} from '../../baseball/corrections/correction-draft';
import { halfInningName } from '../../baseball/format';
import type { Correction } from '../../baseball/scoring/events';
import { useDevice } from '../../device/context';
import { useOpenGame } from '../../state/game';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { useLayout } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { useRecordGesture } from '../lineup/use-record-gesture';
import { ConfirmDiscard } from '../navigation/LeaveGuard';
import { CountFields, PlayerFields, TotalFields } from './CorrectionFields';

export function CorrectionSheet({ onClose }: { onClose: () => void }) {
  const device = useDevice();
  const { isNarrow } = useLayout();
  const game = useOpenGame();
  const [draft, setDraft] = useState(() => createCorrectionDraft(game.state));
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const recordGesture = useRecordGesture(() => {
    device.toast({ kind: 'done', title: 'Correction saved' });
    onClose();
  });
  const saveCorrection = (correction: Correction) => recordGesture({ type: 'correct', correction });
  const changes = buildCorrection(game, draft);
  const hasChanges = Object.keys(changes).length > 0;
  const columnFlex = isNarrow ? undefined : 1;

  return (
    <Sheet
      title="Correct the state"
      subtitle={`${halfInningName(game.state.situation)} · Set things as they stand now.`}
      size="large"
      onClose={hasChanges ? () => setConfirmingDiscard(true) : onClose}
      footer={
        <>
          <Button
            label="End the half"
            kind="caution"
            onPress={() => saveCorrection({ ...changes, endHalf: true })}
          />
          <Box flexGrow={1} />
          <Button
            label="Save"
            icon="check"
            kind="primary"
            disabled={!hasChanges}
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
    </Sheet>
  );
}
