import { activeCall } from '../calls';
import type { EventBody, EventId, GameEvent } from '../events';
import { appendEntry, stateBefore, type Game } from '../game';
import type { FieldGesture, Gesture, Proposal } from '../gestures';
import { journalEntrySchema, MOST_ENTRIES, MOST_EVENTS, SETUP_ID } from '../journal';
import type { JournalEntry } from '../journal';
import { entryOf } from '../log';
import { playersIn, renamePlayers } from '../mentions';
import { isPlaceholder } from '../placeholders';
import { conflictOf } from '../replay/conflicts';
import { currentFrame } from '../replay/innings';
import { validateSetup } from '../setup';
import type { GameState } from '../state';
import { joinedPlay } from './join-plays';
import { lineupEvents, tiebreakEvents, type EventsOrRefusal } from './lineup-events';
import { padEvents } from './pad-events';
import { padRefusal } from './pad-refusal';

type GestureOf<Type> = Extract<Gesture, { type: Type }>;
type EntryOrRefusal = JournalEntry | string;

const GONE = 'That play is no longer in the game.';

function fieldEvents(state: GameState, gesture: FieldGesture): EventsOrRefusal {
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
      const statesNothing = Object.values(gesture.correction).every((value) => value === undefined);
      return statesNothing ? [] : [{ ...gesture.correction, type: 'correction' }];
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

/** Gives new events their ids and half, unless they do not fit `state`. */
function added(game: Game, bodies: EventsOrRefusal, rest: JournalEntry = {}, state = game.state) {
  if (typeof bodies === 'string') return bodies;
  if (bodies.length === 0) return 'Nothing has changed.';
  const frame = currentFrame(state);
  const add = bodies.map((body, index): GameEvent => ({ ...body, id: game.nextId + index, frame }));
  const conflict = add.map((event) => conflictOf(state, state, event)).find(Boolean);
  return conflict?.reason ?? { add, ...rest };
}

function called(game: Game, { tactic, player, shown }: GestureOf<'call'>): EntryOrRefusal {
  const call: EventBody = { type: 'call', tactic, player, shown, outcome: 'pending' };
  const standing = activeCall(game.state);
  const latest = game.events.findLast(({ type }) => ['call', 'pitch', 'play'].includes(type));
  const hasComeIn = standing?.tactic === 'pinchHitter' && standing.player === game.state.batter;
  if (standing && standing.id === latest?.id && !hasComeIn) {
    const remove = [standing.id];
    return standing.tactic === tactic ? { remove } : added(game, [call], { remove });
  }
  // A sign that has stood for a pitch or two is taken off in the same way.
  if (standing?.tactic === tactic && !hasComeIn) return { remove: [standing.id] };
  return added(game, [call]);
}

function identified(game: Game, { placeholder, player }: GestureOf<'identify'>): EntryOrRefusal {
  const naming = game.events.filter((event) => playersIn([event]).includes(placeholder));
  if (!isPlaceholder(placeholder) || naming.length === 0) return 'That player is already named.';
  // One man can be both an unknown batter and an unknown pitcher, but not two batters.
  const bats = (id: string) =>
    game.state.teams.them.stints.some((stint) => stint.player === id && stint.slot !== null);
  if (bats(placeholder) && bats(player)) return 'That player is already in the batting order.';
  const rename = (id: string) => (id === placeholder ? player : id);
  return { replace: naming.map((event) => renamePlayers(event, rename)) };
}

function changed(game: Game, { event }: GestureOf<'change'>): EntryOrRefusal {
  if (!entryOf(game.state, event.id) || event.type === 'setup') return GONE;
  const entry = journalEntrySchema.safeParse({ replace: [event] }).data;
  const outcome = entry && entryOf(appendEntry(game, entry).state, event.id);
  return outcome?.conflict && !outcome.applied ? outcome.conflict.reason : { replace: [event] };
}

function movedOn(game: Game, from: EventId): EntryOrRefusal {
  const index = game.events.findIndex(({ id }) => id === from);
  const oldFrame = game.events[index]?.frame;
  const frame = currentFrame(stateBefore(game, from));
  if (oldFrame === undefined || frame <= oldFrame) return 'That play is in its half already.';
  const rest = game.events.slice(index).filter((event) => event.frame === oldFrame);
  return { replace: rest.map((event) => ({ ...event, frame })) };
}

function entryFor(game: Game, gesture: Gesture): EntryOrRefusal {
  switch (gesture.type) {
    case 'start':
      return validateSetup(game.state.setup)[0]?.message ?? added(game, [gesture]);
    case 'editSetup': {
      const setup: GameEvent = { id: SETUP_ID, frame: 0, type: 'setup', setup: gesture.setup };
      return validateSetup(gesture.setup)[0]?.message ?? { replace: [setup] };
    }
    case 'identify':
      return identified(game, gesture);
    case 'call':
      return called(game, gesture);
    case 'answer': {
      const call = entryOf(game.state, gesture.call)?.event;
      return call?.type === 'call' ? { replace: [{ ...call, outcome: gesture.outcome }] } : GONE;
    }
    case 'decide':
      return added(game, [{ ...gesture.decisions, type: 'decisions' }]);
    case 'change':
      return changed(game, gesture);
    case 'remove': {
      const remove = gesture.events;
      return remove.length > 0 && remove.every((id) => entryOf(game.state, id)) ? { remove } : GONE;
    }
    case 'moveToNextHalf':
      return movedOn(game, gesture.from);
    case 'joinPlays': {
      const joined = joinedPlay(game, gesture.event);
      return joined
        ? { replace: [joined], remove: [gesture.event] }
        : 'No batted ball comes just before.';
    }
    case 'insert': {
      const { before } = gesture;
      if (!entryOf(game.state, before)) return GONE;
      const state = stateBefore(game, before);
      return added(game, fieldEvents(state, gesture.gesture), { before }, state);
    }
    default:
      return added(game, fieldEvents(game.state, gesture));
  }
}

/**
 * The journal entry that a gesture comes to, with every default resolved, or why there is none.
 * An entry is checked against the stored format, so that whatever is saved can be read again.
 */
export function propose(game: Game, gesture: Gesture): Proposal {
  const proposed = entryFor(game, gesture);
  if (typeof proposed === 'string') return { ok: false, reason: proposed };
  const eventCount = game.nextId + (proposed.add?.length ?? 0);
  if (game.journal.length >= MOST_ENTRIES || eventCount > MOST_EVENTS) {
    return { ok: false, reason: `A game holds at most ${MOST_ENTRIES} entries.` };
  }
  const entry = journalEntrySchema.safeParse(proposed).data;
  return entry ? { ok: true, entry } : { ok: false, reason: 'A value is out of range.' };
}
