import type { EventId } from './events';
import type { Scene } from './plays/scene';
import type { GameState, LogEntry } from './state';

/** Every event after the setup, applied or not, in the order of the game. */
export const logOf = (state: GameState): LogEntry[] => state.halves.flatMap((half) => half.entries);

/** Searches from the end, where the event wanted nearly always is. */
export function entryOf(state: GameState, id: EventId | null): LogEntry | null {
  for (let frame = state.halves.length - 1; frame >= 0; frame--) {
    const entry = state.halves[frame]?.entries.findLast(({ event }) => event.id === id);
    if (entry) return entry;
  }
  return null;
}

/** How things stood when the event came. */
export const sceneOf = ({ before, runners, batter }: LogEntry): Scene => ({
  situation: before,
  runners,
  batter,
});
