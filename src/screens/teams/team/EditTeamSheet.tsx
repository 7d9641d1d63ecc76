import { useState } from 'react';
import { counted } from '../../../baseball/format';
import { sideOf } from '../../../baseball/game-header';
import type { Team } from '../../../baseball/team';
import { useDevice } from '../../../device/context';
import { useCommands } from '../../../state/commands';
import { useGameHeaders } from '../../../state/game-headers';
import { Button } from '../../../ui/Button';
import { ConfirmButton } from '../../../ui/Confirm';
import { Notice } from '../../../ui/Notice';
import { useStack } from '../../navigation/routes';
import { FormSheet } from '../FormSheet';
import { TeamFields, useTeamForm, type TeamValues } from './TeamFields';

const DELETE = { label: 'Delete team', icon: 'delete', kind: 'caution' } as const;

function DeleteTeamButton({ team }: { team: Team }) {
  const device = useDevice();
  const stack = useStack();
  const { deleteTeam } = useCommands();

  async function remove() {
    if (!(await deleteTeam(team.id)).ok) return;
    device.toast({ kind: 'done', title: 'Team deleted' });
    stack.goBack();
  }

  const question = {
    title: `Delete ${team.name}?`,
    message: 'Its players and their notes are deleted with it. This cannot be undone.',
    action: 'Delete',
  };
  return <ConfirmButton {...DELETE} question={question} onConfirm={remove} />;
}

export function EditTeamSheet({ team, onClose }: { team: Team; onClose: () => void }) {
  const device = useDevice();
  const { saveTeam } = useCommands();
  const { control, formState, handleSubmit } = useTeamForm({ name: team.name, isOwn: team.isOwn });
  const [isRefused, setRefused] = useState(false);
  const gameCount = useGameHeaders().filter((game) => sideOf(game, team.id)).length;

  async function save(values: TeamValues) {
    if (!(await saveTeam({ ...team, ...values })).ok) return;
    device.toast({ kind: 'done', title: 'Team saved' });
    onClose();
  }

  return (
    <FormSheet
      title="Edit team"
      isDirty={formState.isDirty}
      removal={
        gameCount > 0 ? (
          <Button {...DELETE} onPress={() => setRefused(true)} />
        ) : (
          <DeleteTeamButton team={team} />
        )
      }
      onSave={handleSubmit(save)}
      onClose={onClose}
    >
      <TeamFields control={control} isKindFixed={gameCount > 0} />
      {isRefused && (
        <Notice
          tone="bad"
          text={`This team is used in ${counted(gameCount, 'game')}, so it cannot be deleted. Delete its games first.`}
        />
      )}
    </FormSheet>
  );
}
