import type { Player } from '../../../baseball/player';
import { useDevice } from '../../../device/context';
import { useCommands } from '../../../state/commands';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { LeaveGuard } from '../../navigation/LeaveGuard';
import { usePlayerForm, type PlayerValues } from './player-form';
import { ScoutingFields } from './ScoutingFields';

export function ScoutingCard({ player }: { player: Player }) {
  const device = useDevice();
  const { savePlayers } = useCommands();
  const { control, formState, handleSubmit, getValues, reset } = usePlayerForm(player);

  async function save(values: PlayerValues) {
    if (!(await savePlayers([{ ...player, ...values }])).ok) return;
    reset(getValues(), { keepDirtyValues: false });
    device.toast({ kind: 'done', title: 'Scouting saved' });
  }

  return (
    <Card
      title="Scouting"
      note={formState.isDirty ? 'Not saved yet.' : 'What you have seen of this player.'}
    >
      <ScoutingFields control={control} />
      <Button
        label="Save scouting"
        icon="check"
        kind="primary"
        disabled={!formState.isDirty}
        onPress={() => handleSubmit(save)()}
      />
      <LeaveGuard when={formState.isDirty} />
    </Card>
  );
}
