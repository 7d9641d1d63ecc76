import type { ScreenProps } from '../navigation/routes';
import { GameGate } from '../recovery/GameGate';
import { NewGame } from './NewGame';
import { StoredGame } from './StoredGame';

export function GameSetupScreen({ route }: ScreenProps<'GameSetup'>) {
  const { gameId } = route.params;
  if (gameId === undefined) return <NewGame />;
  return (
    <GameGate gameId={gameId} title="Game setup">
      <StoredGame />
    </GameGate>
  );
}
