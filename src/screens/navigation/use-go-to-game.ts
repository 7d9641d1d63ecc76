import type { GameHeader } from '../../state/game-headers';
import { useStack } from './routes';

const SCREENS = {
  scheduled: 'GameSetup',
  live: 'Live',
  suspended: 'Live',
  final: 'Report',
} as const;

/** Opens a game where it stands. A live screen that is already open is reused. */
export function useGoToGame() {
  const stack = useStack();
  return ({ id, status }: GameHeader) =>
    stack.navigate(SCREENS[status], { gameId: id }, { pop: SCREENS[status] === 'Live' });
}
