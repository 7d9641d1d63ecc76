import { freeze, produce } from 'immer';
import type { EventId, GameEvent } from './events';
import { eventsOf, type Journal, type JournalEntry } from './journal';
import { applyEvent } from './replay/apply-event';
import { openingState } from './replay/opening';
import type { Setup } from './setup';
import type { GameState } from './state';

/** The state after the first `count` events, kept so that an edit replays only what follows it. */
interface Checkpoint {
  count: number;
  state: GameState;
  earlier: Checkpoint | null;
}

const EVENTS_PER_CHECKPOINT = 16;

/** An immutable value. Parts of `state` that a gesture leaves alone keep their identity. */
export interface Game {
  journal: Journal;
  /** What the journal comes to, in the order of the game. */
  events: readonly GameEvent[];
  state: GameState;
  /** An id that no entry has used. */
  nextId: EventId;
  checkpoint: Checkpoint;
}

const applyEvents = (state: GameState, events: readonly GameEvent[]) =>
  produce(state, (draft) => {
    for (const event of events) applyEvent(draft, event);
  });

/** Carries on from the state after `done` events, leaving checkpoints on the way. */
function replay(events: readonly GameEvent[], checkpoint: Checkpoint, done = checkpoint) {
  let { count, state } = done;
  while (count < events.length) {
    const due = checkpoint.count + EVENTS_PER_CHECKPOINT;
    const next = Math.min(due, events.length);
    state = applyEvents(state, events.slice(count, next));
    count = next;
    if (count === due) checkpoint = { count, state, earlier: checkpoint };
  }
  return { events, state, checkpoint };
}

function setupIn([first]: readonly GameEvent[]): Setup {
  if (first?.type !== 'setup') throw new Error('A game must begin with its setup.');
  return first.setup;
}

function opening(events: readonly GameEvent[]): Checkpoint {
  return { count: 1, state: freeze(openingState(setupIn(events)), true), earlier: null };
}

/** The latest checkpoint that rests on no more than the first `count` events. */
function checkpointWithin(game: Game, count: number): Checkpoint | null {
  let checkpoint: Checkpoint | null = game.checkpoint;
  while (checkpoint && checkpoint.count > count) checkpoint = checkpoint.earlier;
  return checkpoint;
}

const idAfter = (nextId: EventId, { add = [] }: JournalEntry) =>
  add.reduce((next, { id }) => Math.max(next, id + 1), nextId);

function rebuild(journal: Journal, old?: Game): Game {
  const events = eventsOf(journal);
  const changed = events.findIndex((event, index) => event !== old?.events[index]);
  const kept = old && checkpointWithin(old, changed < 0 ? events.length : changed);
  return {
    journal,
    nextId: journal.reduce(idAfter, 0),
    ...replay(events, kept ?? opening(events)),
  };
}

/** Never throws on a journal that `journalSchema` accepts. */
export const loadGame = (journal: Journal): Game => rebuild(journal);

/** The state alone, several times faster than `loadGame`, for work over many games. */
export function stateOf(journal: Journal): GameState {
  const events = eventsOf(journal);
  const state = openingState(setupIn(events));
  for (const event of events.slice(1)) applyEvent(state, event);
  return state;
}

export function appendEntry(game: Game, entry: JournalEntry): Game {
  const journal = game.journal.concat(entry);
  if (entry.before !== undefined || entry.replace || entry.remove) return rebuild(journal, game);
  const done = { ...game.checkpoint, count: game.events.length, state: game.state };
  const events = game.events.concat(entry.add ?? []);
  return { journal, nextId: idAfter(game.nextId, entry), ...replay(events, game.checkpoint, done) };
}

/** The setup is never undone. */
export const canUndo = (game: Game) => game.journal.length > 1;

export const undoLast = (game: Game): Game =>
  canUndo(game) ? rebuild(game.journal.slice(0, -1), game) : game;

/** How the game stood just before an event: the state that a gesture inserted there meets. */
export function stateBefore(game: Game, id: EventId): GameState {
  const index = game.events.findLastIndex((event) => event.id === id);
  if (index < 0) return game.state;
  const { count, state } = checkpointWithin(game, index) ?? opening(game.events);
  return count === index ? state : applyEvents(state, game.events.slice(count, index));
}
