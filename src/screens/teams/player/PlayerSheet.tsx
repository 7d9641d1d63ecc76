import { BLANK_PLAYER, type Player } from '../../../baseball/player';
import type { TeamId } from '../../../baseball/vocabulary';
import { useDevice } from '../../../device/context';
import { useCommands } from '../../../state/commands';
import { Box, Row } from '../../../ui/Box';
import { ConfirmButton } from '../../../ui/Confirm';
import { FormTextField } from '../../../ui/TextField';
import { useStack } from '../../navigation/routes';
import { FormSheet } from '../FormSheet';
import { usePlayerForm, type PlayerValues } from './player-form';
import { NotesField, ScoutingFields } from './ScoutingFields';

function DeletePlayerButton({ player, onDone }: { player: Player; onDone: () => void }) {
  const device = useDevice();
  const stack = useStack();
  const { deletePlayer } = useCommands();

  async function remove() {
    const removed = await deletePlayer(player.id);
    if (!removed.ok) return;
    device.toast({ kind: 'done', title: `Player ${removed.value}` });
    onDone();
    stack.goBack();
  }

  const question = {
    title: `Delete ${player.name}?`,
    message:
      'A player who appears in a game is archived instead, keeps their history and can be restored. Anyone else is deleted for good.',
    action: 'Delete',
  };
  return (
    <ConfirmButton label="Delete player" icon="delete" question={question} onConfirm={remove} />
  );
}

interface PlayerSheetProps {
  teamId: TeamId;
  /** Leave it out to add one. */
  player?: Player;
  onClose: () => void;
}

export function PlayerSheet({ teamId, player, onClose }: PlayerSheetProps) {
  const device = useDevice();
  const { savePlayers } = useCommands();
  const { control, formState, handleSubmit } = usePlayerForm(player ?? BLANK_PLAYER);

  async function save(values: PlayerValues) {
    const before = player ?? { ...BLANK_PLAYER, id: device.newId(), teamId };
    if (!(await savePlayers([{ ...before, ...values }])).ok) return;
    device.toast({ kind: 'done', title: 'Player saved' });
    onClose();
  }

  return (
    <FormSheet
      title={player ? 'Edit player' : 'Add player'}
      isDirty={formState.isDirty}
      removal={player && <DeletePlayerButton player={player} onDone={onClose} />}
      onSave={handleSubmit(save)}
      onClose={onClose}
    >
      <Row alignItems="flex-start" gap="m">
        <Box flex={5}>
          <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
        </Box>
        <Box flex={2}>
          <FormTextField control={control} name="number" label="Number" inputMode="numeric" />
        </Box>
      </Row>
      <ScoutingFields control={control} />
      <NotesField control={control} lineCount={3} />
    </FormSheet>
  );
}
