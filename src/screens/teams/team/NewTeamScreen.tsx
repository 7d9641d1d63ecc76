import { useDevice } from '../../../device/context';
import { playersToSave } from '../../../files/roster/merge';
import { useCommands } from '../../../state/commands';
import { Card } from '../../../ui/Card';
import { Column, Columns } from '../../../ui/Columns';
import { Screen } from '../../../ui/Screen';
import { LeaveGuard } from '../../navigation/LeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useReturn, useReturnToTab } from '../../navigation/use-return';
import { RosterPreview } from '../roster/RosterPreview';
import { RosterSource } from '../roster/RosterSource';
import { SaveRosterButton } from '../roster/SaveRosterButton';
import { useRosterDraft } from '../roster/use-roster-draft';
import { TeamFields, useTeamForm, type TeamValues } from './TeamFields';

export function NewTeamScreen({ route }: ScreenProps<'NewTeam'>) {
  const device = useDevice();
  const goBack = useReturn();
  const returnToTab = useReturnToTab();
  const { saveTeam } = useCommands();
  const { control, formState, handleSubmit } = useTeamForm({ name: '', isOwn: route.params.isOwn });
  const draft = useRosterDraft([]);

  async function save(values: TeamValues) {
    const id = device.newId();
    const team = { ...values, id, isSample: false, createdAt: device.now().toISOString() };
    const saved = await saveTeam(
      team,
      playersToSave(draft.changes, id, () => device.newId()),
    );
    if (!saved.ok) return;
    device.toast({ kind: 'done', title: 'Team saved' });
    if (route.params.opensTeam) returnToTab('Team', { teamId: id });
    else goBack();
  }

  return (
    <Screen
      title="New team"
      hasLongLists
      footer={<SaveRosterButton label="Save team" draft={draft} onSave={handleSubmit(save)} />}
    >
      <Columns>
        <Column>
          <Card>
            <TeamFields control={control} />
            <RosterSource draft={draft} />
          </Card>
        </Column>
        <Column>
          <RosterPreview draft={draft} />
        </Column>
      </Columns>
      <LeaveGuard when={formState.isDirty || !draft.isEmpty} />
    </Screen>
  );
}
