import type { GameId } from '../../baseball/vocabulary';
import { useCommands } from '../../state/commands';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { useStack } from '../navigation/routes';
import { RecoveryActions } from './RecoveryActions';

const SALVAGE = {
  title: 'Keep what can be read?',
  message:
    'The plays before the damage are kept, and you can score on from there. The plays after it are deleted for good.',
  action: 'Keep those plays',
};

const DELETE = {
  title: 'Delete this game?',
  message: 'It also leaves every statistic. This cannot be undone.',
  action: 'Delete',
};

export function DamagedGame({ gameId }: { gameId: GameId }) {
  const { reloadGame, salvageGame, deleteGame } = useCommands();
  const stack = useStack();

  async function deleteAndLeave() {
    if ((await deleteGame(gameId)).ok) stack.popToTop();
  }

  return (
    <EmptyState
      icon="warning"
      title="This game cannot be read"
      message="Part of its record is damaged. Your other games are not affected. Importing an earlier backup in Settings brings it back, and returns all your data to that day."
    >
      <RecoveryActions>
        <Button label="Try again" kind="primary" onPress={() => reloadGame(gameId)} />
        <ConfirmButton
          label="Keep what can be read"
          kind="secondary"
          question={SALVAGE}
          onConfirm={() => salvageGame(gameId)}
        />
        <ConfirmButton label="Delete game" question={DELETE} onConfirm={deleteAndLeave} />
      </RecoveryActions>
    </EmptyState>
  );
}
