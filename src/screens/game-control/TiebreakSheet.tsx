import { useState } from 'react';
import { getBaseRunners, getPlayerOnBase } from '../../baseball/corrections/base-runners';
import { halfInningName } from '../../baseball/format';
import { BASES } from '../../baseball/vocabulary';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { EditedStateSheet } from '../lineup/EditedStateSheet';
import { useRecordGesture } from '../lineup/use-record-gesture';
import { useTeamName } from '../live/team-names';
import type { GestureSheetProps } from '../lineup/edited-game';
import { RunnerSelect } from './RunnerSelect';

export function TiebreakSheet({ state, onSubmit, onClose }: GestureSheetProps) {
  const teamName = useTeamName(state.battingSide);
  const recordGesture = useRecordGesture(onSubmit, onClose);
  const [runners, setRunners] = useState(() => getBaseRunners(state));
  const occupiedBases = BASES.filter((base) => getPlayerOnBase(state.runners, base));
  const hasChanges = runners.some(
    ({ base, player }) => player !== getPlayerOnBase(state.runners, base),
  );

  async function saveRunners() {
    if (hasChanges) await recordGesture({ type: 'chooseTiebreakRunners', runners });
    else onClose();
  }

  return (
    <EditedStateSheet
      state={state}
      title="Tiebreak runners"
      subtitle={`${halfInningName(state.situation)} · ${teamName}`}
      size="small"
      footer={<Button label="Save" icon="check" kind="primary" onPress={saveRunners} />}
      onClose={onClose}
    >
      {occupiedBases.map((base) => (
        <RunnerSelect key={base} base={base} runners={runners} isTiebreak onChange={setRunners} />
      ))}
      <Text variant="small">The lineup stays as it is. For a pinch runner, use Substitution.</Text>
    </EditedStateSheet>
  );
}
