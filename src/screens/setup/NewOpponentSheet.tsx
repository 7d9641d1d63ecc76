import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { teamSchema, type Team } from '../../baseball/team';
import type { TeamId } from '../../baseball/vocabulary';
import { useDevice } from '../../device/context';
import { useCommands } from '../../state/commands';
import { FormTextField } from '../../ui/TextField';
import { FormSheet } from '../teams/FormSheet';

interface NewOpponentSheetProps {
  rivals: readonly Team[];
  isSample: boolean;
  onChoose: (teamId: TeamId) => void;
  onClose: () => void;
}

const nameSchema = teamSchema.pick({ name: true });

export function NewOpponentSheet({ rivals, isSample, onChoose, onClose }: NewOpponentSheetProps) {
  const device = useDevice();
  const { saveTeam } = useCommands();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: '' },
  });

  // A second team of the same name would split our record against them in two.
  const save = handleSubmit(async ({ name }) => {
    const known = rivals.find((team) => team.name.toLowerCase() === name.toLowerCase());
    const createdAt = device.now().toISOString();
    const team = known ?? { id: device.newId(), name, isOwn: false, isSample, createdAt };
    if (!(await saveTeam(team)).ok) return;
    onChoose(team.id);
    onClose();
  });

  return (
    <FormSheet title="New opponent" isDirty={formState.isDirty} onSave={save} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        hint="Their players can wait: you can score against an unknown lineup."
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
    </FormSheet>
  );
}
