import { activeCall } from '../calls';
import type { EventBody, GameEvent } from '../events';
import type { Game } from '../game';
import type { Gesture, Proposal } from '../gestures';
import { journalEntrySchema, MOST_ENTRIES, MOST_EVENTS, SETUP_ID } from '../journal';
import { entryOf, logOf } from '../log';
import { playersIn, renamePlayers } from '../mentions';
import { isPlaceholder } from '../placeholders';
import { validateSetup } from '../setup';
import {
  MISSING_EVENT_REASON,
  proposeChange,
  proposeInsertion,
  proposeJoin,
  proposeMoveToNextHalf,
  proposeRemoval,
  proposeReplacement,
} from './edits';
import { getFieldEvents, proposeAddition, type EntryOrRefusal } from './field-events';

type GestureOf<Type> = Extract<Gesture, { type: Type }>;

function called(game: Game, { tactic, player, shown }: GestureOf<'call'>): EntryOrRefusal {
  const call: EventBody = { type: 'call', tactic, player, shown, outcome: 'pending' };
  const standing = activeCall(game.state);
  const latest = game.events.findLast(({ type }) => ['call', 'pitch', 'play'].includes(type));
  const hasComeIn = standing?.tactic === 'pinchHitter' && standing.player === game.state.batter;
  if (standing && standing.id === latest?.id && !hasComeIn) {
    const remove = [standing.id];
    return standing.tactic === tactic ? { remove } : proposeAddition(game, [call], { remove });
  }
  // A sign that has stood for a pitch or two is taken off in the same way.
  if (standing?.tactic === tactic && !hasComeIn) return { remove: [standing.id] };
  return proposeAddition(game, [call]);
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

/** Removes an ending that reverted the score, which restores the runs that it cancelled. */
function proposePlayOn(game: Game): EntryOrRefusal {
  const reversion = logOf(game.state).find(
    ({ applied, event }) => applied && event.type === 'end' && event.reason === 'reverted',
  );
  return reversion ? { remove: [reversion.event.id] } : proposeAddition(game, [{ type: 'playOn' }]);
}

function entryFor(game: Game, gesture: Gesture): EntryOrRefusal {
  switch (gesture.type) {
    case 'start':
      return validateSetup(game.state.setup)[0]?.message ?? proposeAddition(game, [gesture]);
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
      return call?.type === 'call'
        ? { replace: [{ ...call, outcome: gesture.outcome }] }
        : MISSING_EVENT_REASON;
    }
    case 'decide':
      return proposeAddition(game, [{ ...gesture.decisions, type: 'decisions' }]);
    case 'playOn':
      return proposePlayOn(game);
    case 'change':
      return proposeChange(game, gesture.event);
    case 'remove':
      return proposeRemoval(game, gesture.events);
    case 'moveToNextHalf':
      return proposeMoveToNextHalf(game, gesture.from);
    case 'joinPlays':
      return proposeJoin(game, gesture.event);
    case 'insert':
      return proposeInsertion(game, gesture.before, gesture.gesture);
    case 'replace':
      return proposeReplacement(game, gesture.event, gesture.gesture);
    default:
      return proposeAddition(game, getFieldEvents(game.state, gesture));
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
