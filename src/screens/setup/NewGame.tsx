import { useState } from 'react';
import { dayOf } from '../../baseball/day';
import { nextDraft } from '../../baseball/pregame/setup-draft';
import type { Setup } from '../../baseball/scoring/setup';
import type { Team } from '../../baseball/team';
import type { TeamId } from '../../baseball/vocabulary';
import { useDevice } from '../../device/context';
import { useCommands } from '../../state/commands';
import { useGameHeaders } from '../../state/game-headers';
import { useTeams } from '../../state/teams';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { useStack } from '../navigation/routes';
import { useReturn } from '../navigation/use-return';
import { SetupForm } from './SetupForm';
import { useIsAvailable, useLastSetup } from './use-last-setup';

const TITLE = 'New game';

/** The coach's team that played last. The sample team comes after every real one. */
function useUsualTeam(ownTeams: readonly Team[]): Team | undefined {
  const headers = useGameHeaders();
  const real = ownTeams.filter((team) => !team.isSample);
  const last = headers.find(({ ourTeamId }) => real.some(({ id }) => id === ourTeamId));
  return real.find(({ id }) => id === last?.ourTeamId) ?? real[0] ?? ownTeams[0];
}

export function NewGame() {
  const stack = useStack();
  const goBack = useReturn();
  const device = useDevice();
  const { createGame } = useCommands();
  const isAvailable = useIsAvailable();
  const ownTeams = useTeams().filter((team) => team.isOwn);
  const usualTeam = useUsualTeam(ownTeams);
  const [chosenId, setChosenId] = useState<TeamId>();
  const team = ownTeams.find(({ id }) => id === chosenId) ?? usualTeam;
  const last = useLastSetup((header) => header.ourTeamId === team?.id);

  if (!team) return <NoTeam />;
  if (last.isLoading) {
    return (
      <Screen title={TITLE}>
        <Loading />
      </Screen>
    );
  }

  async function schedule(setup: Setup) {
    if (!(await createGame(setup, 'scheduled')).ok) return;
    device.toast({ kind: 'done', title: 'Game saved' });
    goBack();
  }

  async function start(setup: Setup) {
    const created = await createGame(setup, 'live');
    if (created.ok) stack.replace('Live', { gameId: created.value });
  }

  return (
    <SetupForm
      key={team.id}
      title={TITLE}
      initial={nextDraft(team.id, dayOf(device.now()), last.setup, isAvailable)}
      ourTeamField={
        ownTeams.length > 1 && (
          <Select
            label="Our team"
            choices={ownTeams.map(({ id, name }) => ({ value: id, label: name }))}
            value={team.id}
            onChange={setChosenId}
          />
        )
      }
      playLabel="Start"
      onPlay={start}
      onSchedule={schedule}
    />
  );
}

function NoTeam() {
  const stack = useStack();
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="teams"
        title="First, your team"
        message="A lineup is picked from your roster. A name and a quick list of players will do."
      >
        <Button
          label="Make your team"
          kind="primary"
          onPress={() => stack.navigate('NewTeam', { isOwn: true })}
        />
      </EmptyState>
    </Screen>
  );
}
