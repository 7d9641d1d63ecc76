import type { GameEvent } from '../events';
import type { Game } from '../game';
import type { FieldGesture } from '../gestures';
import type { JournalEntry } from '../journal';
import { conflictOf } from '../replay/conflicts';
import { currentFrame } from '../replay/innings';
import type { GameState } from '../state';
import { lineupEvents, tiebreakEvents, type EventsOrRefusal } from './lineup-events';
import { padEvents } from './pad-events';
import { padRefusal } from './pad-refusal';

/** A journal entry, or the user-facing reason why the gesture is rejected. */
export type EntryOrRefusal = JournalEntry | string;

export function getFieldEvents(state: GameState, gesture: FieldGesture): EventsOrRefusal {
  switch (gesture.type) {
    case 'pad':
      return padRefusal(state, gesture.pad) ?? padEvents(state, gesture.pad);
    case 'play':
      return [{ ...gesture.play, type: 'play' }];
    case 'chooseTiebreakRunners':
      return tiebreakEvents(state, gesture.runners);
    case 'emptySlotOut':
      return [{ type: 'emptySlot' }];
    case 'correct': {
      const isEmpty = Object.values<unknown>(gesture.correction).every(
        (value) => value === undefined,
      );
      return isEmpty ? [] : [{ ...gesture.correction, type: 'correction' }];
    }
    case 'end':
    case 'suspend':
    case 'resume':
    case 'playOn':
      return [gesture];
    default:
      return lineupEvents(state, gesture);
  }
}

/** Assigns ids and a frame to `bodies`. Rejects them if any conflicts with `state`. */
export function proposeAddition(
  game: Game,
  bodies: EventsOrRefusal,
  otherFields: JournalEntry = {},
  state = game.state,
): EntryOrRefusal {
  if (typeof bodies === 'string') return bodies;
  if (bodies.length === 0) return 'Nothing has changed.';
  const frame = currentFrame(state);
  const add = bodies.map((body, index): GameEvent => ({ ...body, id: game.nextId + index, frame }));
  const conflict = add.map((event) => conflictOf(state, state, event)).find(Boolean);
  return conflict?.reason ?? { add, ...otherFields };
}
