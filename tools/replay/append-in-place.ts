import type { GameEvent } from '../../src/baseball/scoring/events';
import type { Game } from '../../src/baseball/scoring/game';
import type { JournalEntry } from '../../src/baseball/scoring/journal';
import { applyEvent } from '../../src/baseball/scoring/replay/apply-event';
import type { GameState } from '../../src/baseball/scoring/state';

/** Returns a deep copy that shares `setup` and the completed halves with the argument. */
function copyState({ setup, halves, ...otherFields }: GameState): GameState {
  return {
    ...structuredClone(otherFields),
    setup,
    halves: [...halves.slice(0, -1), ...structuredClone(halves.slice(-1))],
  };
}

/** Mutates and returns `state`, or a copy of it if it is frozen. */
function applyEventsInPlace(state: GameState, events: readonly GameEvent[]): GameState {
  const mutableState = Object.isFrozen(state) ? copyState(state) : state;
  for (const event of events) applyEvent(mutableState, event);
  return mutableState;
}

/**
 * Gives the same state as `appendEntry`, but mutates `game`, because an Immer draft for each tap is
 * most of the cost of a season. The checkpoint stays one event behind, so `entry` can append events
 * or replace the last one. A score correction is unsupported: it can modify a completed half.
 */
export function appendEntryInPlace(game: Game, entry: JournalEntry): Game {
  const { add = [], replace = [], before, remove } = entry;
  const lastId = game.events.at(-1)?.id;
  if (before !== undefined || remove || replace.some(({ id }) => id !== lastId)) {
    throw new Error('entry must append events or replace the last event.');
  }
  const isReplacement = replace.length > 0;
  const newEvents = replace.concat(add);
  const events = (isReplacement ? game.events.slice(0, -1) : game.events).concat(newEvents);
  const baseState = isReplacement ? copyState(game.checkpoint.state) : game.state;
  const checkpointEvents = events.slice(game.checkpoint.count, -1);
  return {
    journal: game.journal.concat(entry),
    events,
    state: applyEventsInPlace(baseState, newEvents),
    nextId: game.nextId + add.length,
    checkpoint: {
      count: events.length - 1,
      state: applyEventsInPlace(game.checkpoint.state, checkpointEvents),
      earlier: null,
    },
  };
}
