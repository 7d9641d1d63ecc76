import type { GameEvent } from './events';
import type { Gesture, Proposal } from './gestures';
import type { Journal, JournalEntry } from './journal';
import type { GameState } from './state';

// The signatures of game.ts and propose.ts, until those exist.
export interface Game {
  journal: Journal;
  state: GameState;
  events: readonly GameEvent[];
}
function unbuilt(): never {
  throw new Error('Scoring is not built yet.');
}
export const loadGame: (journal: Journal) => Game = unbuilt;
export const appendEntry: (game: Game, entry: JournalEntry) => Game = unbuilt;
export const undoLast: (game: Game) => Game = unbuilt;
export const canUndo: (game: Game) => boolean = unbuilt;
export const propose: (game: Game, gesture: Gesture) => Proposal = unbuilt;
