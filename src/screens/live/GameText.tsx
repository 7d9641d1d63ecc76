import { useGameSelector, type OpenGame } from '../../state/game';

/**
 * A bare string for use inside a `Text`, which then does not re-render when the string changes.
 * `format` runs on every tap, so it must be cheap.
 */
export function GameText({ format }: { format: (game: OpenGame) => string | number | null }) {
  return useGameSelector(format);
}
