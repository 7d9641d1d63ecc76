import type { Player } from '../../../baseball/player';
import { useDevice } from '../../../device/context';
import { useCommands } from '../../../state/commands';
import { usePlayerForm, type PlayerValues } from './player-form';

/** The state that `ScoutingCard` shares with the Save button in the screen's footer. */
export function useScoutingForm(player: Player) {
  const device = useDevice();
  const { savePlayers } = useCommands();
  const { control, formState, handleSubmit, getValues, reset } = usePlayerForm(player);

  async function saveValues(values: PlayerValues) {
    if (!(await savePlayers([{ ...player, ...values }])).ok) return;
    reset(getValues(), { keepDirtyValues: false });
    device.toast({ kind: 'done', title: 'Scouting saved' });
  }

  return { control, isDirty: formState.isDirty, submitForm: () => handleSubmit(saveValues)() };
}
