import { useGameHeaders } from '../../state/game-headers';
import { HeaderButton } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useStack } from '../navigation/routes';
import { GameList } from './GameList';
import { Welcome } from './Welcome';

export function GamesScreen() {
  const stack = useStack();
  const games = useGameHeaders();

  if (games.length === 0) {
    return (
      <Screen title="Games">
        <Welcome />
      </Screen>
    );
  }
  return (
    <Screen
      title="Games"
      scrolls={false}
      actions={
        <HeaderButton
          label="New game"
          icon="add"
          kind="accent"
          onPress={() => stack.navigate('GameSetup', {})}
        />
      }
    >
      <GameList games={games} />
    </Screen>
  );
}
