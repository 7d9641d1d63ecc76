import { createContext, use } from 'react';
import type { Game } from '../../baseball/scoring/game';
import type { FieldGesture } from '../../baseball/scoring/gestures';
import type { GameState } from '../../baseball/scoring/state';
import { useOpenGame } from '../../state/game';

/** The props of a sheet that builds a gesture for any point of the open game. */
export interface GestureSheetProps {
  /** The state that the gesture applies to: the current one, or that before an earlier event. */
  state: GameState;
  /** Saves the gesture. The sheet closes if the result is `ok`. */
  onSubmit: (gesture: FieldGesture) => Promise<{ ok: boolean }>;
  onClose: () => void;
}

export const EditedStateContext = createContext<GameState | null>(null);

/** The open game, with the `state` of the enclosing sheet. */
export function useEditedGame(): Game {
  const game = useOpenGame();
  const state = use(EditedStateContext);
  if (!state) throw new Error('useEditedGame requires an EditedStateContext provider.');
  return { ...game, state };
}
