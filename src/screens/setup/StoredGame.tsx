import { draftOf } from '../../baseball/pregame/setup-draft';
import type { Setup } from '../../baseball/scoring/setup';
import { useDevice } from '../../device/context';
import { useGameCommands, useOpenGame } from '../../state/game';
import { DeleteGameButton } from '../games/DeleteGameButton';
import { useStack } from '../navigation/routes';
import { useReturn } from '../navigation/use-return';
import { SetupForm } from './SetupForm';
import { useLayout } from '../../ui/layout';

/** A scheduled game, to change or start; or a started one, to correct. */
export function StoredGame() {
  const stack = useStack();
  const goBack = useReturn();
  const device = useDevice();
  const { id, state } = useOpenGame();
  const { apply } = useGameCommands();
  const { isNarrow } = useLayout();
  const initial = draftOf(state.setup);

  async function save(setup: Setup) {
    if (!(await apply({ type: 'editSetup', setup })).ok) return;
    device.toast({ kind: 'done', title: 'Setup saved' });
    goBack();
  }

  async function start(setup: Setup) {
    if (!(await apply({ type: 'editSetup', setup })).ok) return;
    if ((await apply({ type: 'start' })).ok) stack.replace('Live', { gameId: id });
  }

  return state.status === 'scheduled' ? (
    <SetupForm
      title="Game setup"
      subtitle="Scheduled"
      actions={
        <DeleteGameButton
          gameId={id}
          kind="board"
          text={isNarrow ? null : undefined}
          onDeleted={goBack}
        />
      }
      gameId={id}
      initial={initial}
      playLabel="Start"
      onPlay={start}
      onSchedule={save}
    />
  ) : (
    <SetupForm
      title="Correct the setup"
      subtitle="Every play is kept, and scored again from it"
      gameId={id}
      initial={initial}
      playLabel="Save"
      onPlay={save}
    />
  );
}
