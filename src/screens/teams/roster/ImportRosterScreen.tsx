import { counted } from '../../../baseball/format';
import { useDevice } from '../../../device/context';
import { playersToSave } from '../../../files/roster/merge';
import { useCommands } from '../../../state/commands';
import { usePlayers } from '../../../state/players';
import { useTeam } from '../../../state/teams';
import { Card } from '../../../ui/Card';
import { Column, Columns } from '../../../ui/Columns';
import { Screen } from '../../../ui/Screen';
import { LeaveGuard } from '../../navigation/LeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useReturn } from '../../navigation/use-return';
import { Gone } from '../Gone';
import { RosterPreview } from './RosterPreview';
import { RosterSource } from './RosterSource';
import { SaveRosterButton } from './SaveRosterButton';
import { useRosterDraft } from './use-roster-draft';

export function ImportRosterScreen({ route }: ScreenProps<'ImportRoster'>) {
  const { teamId } = route.params;
  const device = useDevice();
  const goBack = useReturn();
  const { savePlayers } = useCommands();
  const team = useTeam(teamId);
  const draft = useRosterDraft(usePlayers(teamId));
  const count = draft.changes.filter(({ kind }) => kind !== 'unchanged').length;

  async function save() {
    const saved = await savePlayers(playersToSave(draft.changes, teamId, () => device.newId()));
    if (!saved.ok) return;
    device.toast({ kind: 'done', title: `${counted(count, 'player')} imported` });
    goBack();
  }

  if (!team) return <Gone what="Team" />;
  return (
    <Screen
      title="Import roster"
      subtitle={team.name}
      hasLongLists
      footer={
        <SaveRosterButton
          label={count > 0 ? `Import ${counted(count, 'player')}` : 'Nothing to import'}
          draft={draft}
          disabled={count === 0}
          onSave={save}
        />
      }
    >
      <Columns>
        <Column>
          <Card
            title="Paste a list or pick a file"
            note="Nobody is added twice, and what you have already set is kept."
          >
            <RosterSource draft={draft} />
          </Card>
        </Column>
        <Column>
          <RosterPreview draft={draft} />
        </Column>
      </Columns>
      <LeaveGuard when={count > 0 || draft.roster.skipped.length > 0} />
    </Screen>
  );
}
