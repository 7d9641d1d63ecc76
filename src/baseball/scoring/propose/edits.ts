import type { EventId, GameEvent } from '../events';
import { stateBefore, type Game } from '../game';
import type { FieldGesture } from '../gestures';
import { entryOf, sceneOf } from '../log';
import { conflictOf } from '../replay/conflicts';
import { currentFrame } from '../replay/innings';
import { getFieldEvents, proposeAddition, type EntryOrRefusal } from './field-events';
import { joinedPlay } from './join-plays';

export const MISSING_EVENT_REASON = 'That play is no longer in the game.';

export function proposeChange(game: Game, event: GameEvent): EntryOrRefusal {
  const original = entryOf(game.state, event.id);
  if (!original || event.type === 'setup') return MISSING_EVENT_REASON;
  const conflict = conflictOf(stateBefore(game, event.id), sceneOf(original), event);
  return conflict?.reason ?? { replace: [event] };
}

export function proposeRemoval(game: Game, ids: EventId[]): EntryOrRefusal {
  const types = ids.map((id) => entryOf(game.state, id)?.event.type);
  if (ids.length === 0 || types.includes(undefined)) return MISSING_EVENT_REASON;
  return types.includes('start') ? 'The start of the game cannot be removed.' : { remove: ids };
}

export function proposeInsertion(game: Game, before: EventId, gesture: FieldGesture) {
  if (!entryOf(game.state, before)) return MISSING_EVENT_REASON;
  const state = stateBefore(game, before);
  return proposeAddition(game, getFieldEvents(state, gesture), { before }, state);
}

/** The last event of `gesture` reuses `id`, so later plays still resolve the runner it created. */
export function proposeReplacement(game: Game, id: EventId, gesture: FieldGesture): EntryOrRefusal {
  const original = entryOf(game.state, id);
  if (!original) return MISSING_EVENT_REASON;
  const state = stateBefore(game, id);
  // `state` is in another half-inning, so the replacement would go to the wrong team.
  if (original.conflict && original.event.frame !== currentFrame(state)) {
    return original.conflict.reason;
  }
  const addition = proposeAddition(game, getFieldEvents(state, gesture), {}, state);
  if (typeof addition === 'string') return addition;
  const { add = [] } = addition;
  const replace = add.slice(-1).map((event) => ({ ...event, id }));
  return add.length > 1 ? { add: add.slice(0, -1), before: id, replace } : { replace };
}

export function proposeMoveToNextHalf(game: Game, from: EventId): EntryOrRefusal {
  const index = game.events.findIndex(({ id }) => id === from);
  const oldFrame = game.events[index]?.frame;
  const frame = currentFrame(stateBefore(game, from));
  if (oldFrame === undefined || frame <= oldFrame) return 'That play is in its half already.';
  const remainingEvents = game.events.slice(index).filter((event) => event.frame === oldFrame);
  return { replace: remainingEvents.map((event) => ({ ...event, frame })) };
}

export function proposeJoin(game: Game, id: EventId): EntryOrRefusal {
  const joined = joinedPlay(game, id);
  return joined ? { replace: [joined], remove: [id] } : 'No batted ball comes just before.';
}
