import type { ReactNode } from 'react';
import type { GameId } from '../../baseball/vocabulary';
import { GameContext, useGameLoader } from '../../state/game';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { useStack } from '../navigation/routes';
import { DamagedGame } from './DamagedGame';

interface GameGateProps {
  gameId: GameId;
  /** Of the screen that stands in until the game is ready. */
  title: string;
  children: ReactNode;
}

/** Loads a game for its children, which read it with the hooks of `state/game`. */
export function GameGate({ gameId, title, children }: GameGateProps) {
  const { status, game } = useGameLoader(gameId);
  if (status === 'ready')
    return (
      <GameContext key={gameId} value={game}>
        {children}
      </GameContext>
    );
  return (
    <Screen title={title}>
      {status === 'loading' && <Loading label="Opening the game" />}
      {status === 'missing' && <MissingGame />}
      {status === 'damaged' && <DamagedGame gameId={gameId} />}
    </Screen>
  );
}

function MissingGame() {
  const stack = useStack();
  return (
    <EmptyState
      icon="ball"
      title="This game is no longer here"
      message="It was deleted, or an import replaced it."
    >
      <Button label="Back to the list" kind="primary" onPress={() => stack.popToTop()} />
    </EmptyState>
  );
}
