import type { GameEvent } from '../events';
import type { GameState, LogEntry } from '../state';
import { offence, snapshot } from './lines';

/** The log entry of an event that meets `state`, before it has done anything. */
export function openEntry(state: GameState, event: GameEvent): LogEntry {
  const before = { ...snapshot(state.situation) };
  return {
    event,
    battingSide: state.battingSide,
    slot: offence(state).dueUp,
    batter: state.batter,
    pitcher: state.pitcher,
    runners: snapshot(state.runners),
    before,
    after: before,
    score: { ...snapshot(state.score) },
    moves: [],
    appearance: null,
    replaced: [],
    applied: false,
    conflict: null,
  };
}
