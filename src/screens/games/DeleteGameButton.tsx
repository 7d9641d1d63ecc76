import { longDay } from '../../baseball/day';
import type { GameId } from '../../baseball/vocabulary';
import { useDevice } from '../../device/context';
import { useCommands } from '../../state/commands';
import { useGameHeader } from '../../state/game-headers';
import { useTeam } from '../../state/teams';
import type { ButtonProps } from '../../ui/Button';
import { ConfirmButton } from '../../ui/Confirm';

type DeleteGameButtonProps = Pick<ButtonProps, 'kind' | 'text'> & {
  gameId: GameId;
  onDeleted?: () => void;
};

export function DeleteGameButton({ gameId, onDeleted, ...look }: DeleteGameButtonProps) {
  const device = useDevice();
  const { deleteGame } = useCommands();
  const game = useGameHeader(gameId);
  const opponent = useTeam(game?.opponentTeamId);
  if (!game) return null;

  async function remove() {
    if (!(await deleteGame(gameId)).ok) return;
    device.toast({ kind: 'done', title: 'Game deleted' });
    onDeleted?.();
  }

  return (
    <ConfirmButton
      label="Delete game"
      icon="delete"
      {...look}
      question={{
        title: 'Delete this game?',
        message: `The game against ${opponent?.name ?? 'this opponent'} on ${longDay(game.date)} goes, with all its plays and their share of the statistics. This cannot be undone.`,
        action: 'Delete',
      }}
      onConfirm={remove}
    />
  );
}
