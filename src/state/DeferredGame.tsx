import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { createVariable } from '../storage/source';
import { GameContext, useHeldGame, type HeldGame } from './game';

const IDLE_TIMEOUT_MS = 30;

const ImmediateGameContext = createContext<HeldGame | null>(null);

/**
 * Passes each change of the open game to `children` after the next paint, so that rendering them
 * does not delay the frame that acknowledges a tap. `useDeferredValue` would re-render all of
 * `children`, whereas this keeps their selectors.
 */
export function DeferredGame({ children }: { children: ReactNode }) {
  const game = useHeldGame();
  const deferredGame = useMemo(() => ({ ...createVariable(game.get()), id: game.id }), [game]);

  useEffect(() => {
    const publishGame = () => deferredGame.set(game.get());
    publishGame();
    const publishWhenIdle = () => requestIdleCallback(publishGame, { timeout: IDLE_TIMEOUT_MS });
    return game.subscribe(() => requestAnimationFrame(publishWhenIdle));
  }, [game, deferredGame]);

  return (
    <ImmediateGameContext value={game}>
      <GameContext value={deferredGame}>{children}</GameContext>
    </ImmediateGameContext>
  );
}

/** Inside a `DeferredGame`, passes each change to `children` without the delay. */
export function ImmediateGame({ children }: { children: ReactNode }) {
  return <GameContext value={use(ImmediateGameContext)}>{children}</GameContext>;
}
