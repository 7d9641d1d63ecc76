import type { ReactNode } from 'react';
import { BLANK_PLAYER } from '../../baseball/player';
import type { PlayerId, Side } from '../../baseball/vocabulary';
import { useDevice } from '../../device/context';
import { numberIn } from '../../files/roster/cells';
import { nameKey } from '../../files/roster/names';
import { useCommands } from '../../state/commands';
import { usePlayers } from '../../state/players';
import { Box, Row } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { FormTextField } from '../../ui/TextField';
import { FormSheet } from '../teams/FormSheet';
import { usePlayerForm, type PlayerValues } from '../teams/player/player-form';
import { useSideTeamId } from './use-side-roster';

/** The name stored for a player of whom only the jersey number is known. */
const DEFAULT_NAME = 'Player';

interface NewPlayerSheetProps {
  title: string;
  side: Side;
  /** Rendered below the fields. When given, the keyboard does not open automatically over it. */
  children?: ReactNode;
  onSaved: (player: PlayerId) => unknown;
  onClose: () => void;
}

/** Adds a player to the side's roster. An existing player with that name and number is reused. */
export function NewPlayerSheet({ title, side, children, onSaved, onClose }: NewPlayerSheetProps) {
  const device = useDevice();
  const { savePlayers } = useCommands();
  const teamId = useSideTeamId(side);
  const roster = usePlayers(teamId);
  const { control, formState, getValues, setValue, handleSubmit } = usePlayerForm(BLANK_PLAYER);

  async function savePlayer({ name, number }: PlayerValues) {
    const existing = roster.find(
      (player) => player.number === number && nameKey(player.name) === nameKey(name),
    );
    const player = existing ?? { ...BLANK_PLAYER, id: device.newId(), teamId, name, number };
    const outcome = await savePlayers([{ ...player, archived: false }]);
    if (outcome.ok) await onSaved(player.id);
  }

  function submitForm() {
    const { name, number } = getValues();
    if (!name.trim() && number.trim()) {
      const match = roster.find((player) => !player.archived && player.number === numberIn(number));
      setValue('name', match?.name ?? DEFAULT_NAME);
    }
    return handleSubmit(savePlayer)();
  }

  return (
    <FormSheet title={title} isDirty={formState.isDirty} onSave={submitForm} onClose={onClose}>
      <Box gap="xs">
        <Row alignItems="flex-start" gap="m">
          <Box flex={2}>
            <FormTextField
              control={control}
              name="number"
              label="Number"
              inputMode="numeric"
              autoFocus={!children}
            />
          </Box>
          <Box flex={5}>
            <FormTextField
              control={control}
              name="name"
              label="Name"
              autoCapitalize="words"
              returnKeyType="done"
              onSubmitEditing={() => void submitForm()}
            />
          </Box>
        </Row>
        <Text variant="small">A number alone will do. Anyone new joins the roster.</Text>
      </Box>
      {children}
    </FormSheet>
  );
}
