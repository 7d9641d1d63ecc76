import type { GameHeader } from '../../state/game-headers';
import { useStack } from '../navigation/routes';

/** Opens a started game where it stands: its report once it is over. */
export function useGoToGame() {
  const stack = useStack();
  return ({ id, status }: GameHeader) =>
    stack.navigate(status === 'final' ? 'Report' : 'Live', { gameId: id });
}
