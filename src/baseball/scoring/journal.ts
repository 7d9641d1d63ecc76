import { z } from 'zod';
import type { PlayerId } from '../vocabulary';
import { eventIdSchema, eventSchema, type GameEvent } from './events';
import { playersIn } from './mentions';
import { isPlaceholder } from './placeholders';
import { setupSchema, type Setup } from './setup';

export const SETUP_ID = 0;

/** A nine-inning game has some 330 of each. */
export const MOST_ENTRIES = 5000;
export const MOST_EVENTS = 5000;

const events = z.array(eventSchema).max(MOST_EVENTS).optional();

/** What one gesture did to the game's events. */
export const journalEntrySchema = z.object({
  add: events,
  /** The event that the added ones go in front of. Left out, they go last. */
  before: eventIdSchema.optional(),
  replace: events,
  remove: z.array(eventIdSchema).max(MOST_EVENTS).optional(),
  /** In seconds since 1970. Whoever stores the entry stamps it: the engine has no clock. */
  createdAt: z.int().min(0).optional(),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** All that is stored of a game. An entry's index is its `seq`, and the first adds the setup. */
export type Journal = readonly JournalEntry[];

const isSetup = (event: GameEvent) => event.type === 'setup';

function keepsItsSetup([first, ...rest]: Journal): boolean {
  const opening = first?.add?.[0];
  if (first?.add?.length !== 1 || opening?.type !== 'setup' || opening.id !== SETUP_ID)
    return false;
  return rest.every(
    ({ add = [], before, replace = [], remove = [] }) =>
      before !== SETUP_ID &&
      !remove.includes(SETUP_ID) &&
      !add.some(isSetup) &&
      replace.every((event) => isSetup(event) === (event.id === SETUP_ID)),
  );
}

function hasSoundIds(journal: Journal): boolean {
  const ids = journal.flatMap(({ add = [] }) => add.map(({ id }) => id));
  return ids.length <= MOST_EVENTS && new Set(ids).size === ids.length;
}

/** Whatever passes can be loaded. */
export const journalSchema = z
  .array(journalEntrySchema)
  .max(MOST_ENTRIES)
  .refine(keepsItsSetup, 'A game must begin with its setup, and have only one.')
  .refine(hasSoundIds, 'A game has repeated event ids, or too many events.');

/** The journal of a scheduled game, from a setup that `validateSetup` has passed. */
export const newJournal = (setup: Setup): JournalEntry[] => [
  { add: [{ id: SETUP_ID, frame: 0, type: 'setup', setup: setupSchema.parse(setup) }] },
];

/** The events as they stand after every entry, in the order of the game. */
export function eventsOf(journal: Journal): GameEvent[] {
  let list: GameEvent[] = [];
  for (const { add, before, replace, remove } of journal) {
    if (remove) {
      const removed = new Set(remove);
      list = list.filter(({ id }) => !removed.has(id));
    }
    for (const event of replace ?? []) {
      const index = list.findLastIndex(({ id }) => id === event.id);
      if (index >= 0) list[index] = event;
    }
    if (add) {
      const index = before === undefined ? -1 : list.findLastIndex(({ id }) => id === before);
      list.splice(index < 0 ? list.length : index, 0, ...add);
    }
  }
  return list;
}

/** The roster players whom any entry names, and so whom an undo could bring back. */
export function playersInJournal(journal: Journal): PlayerId[] {
  const everyVersion = journal.flatMap(({ add = [], replace = [] }) => [...add, ...replace]);
  return playersIn(everyVersion).filter((player) => !isPlaceholder(player));
}
