import type { EventId, GameEvent } from '../scoring/events';
import { logOf } from '../scoring/log';
import { halfInningOf } from '../scoring/replay/innings';
import { isBatterResult } from '../scoring/results';
import type { Conflict, GameState, LogEntry, Repair, Runner } from '../scoring/state';
import type { Half, Side } from '../vocabulary';

/** The consecutive log entries of one plate appearance, complete or not. */
export interface AppearanceGroup {
  /** Frame and index within it. Unlike an event id, it is stable when the entries are edited. */
  key: string;
  inning: number;
  half: Half;
  entries: [LogEntry, ...LogEntry[]];
  /** The entry that ended the plate appearance. Null if it is in progress or was cut short. */
  result: LogEntry | null;
}

export interface HalfInningGroup {
  frame: number;
  inning: number;
  half: Half;
  side: Side;
  runs: number;
  tiebreakRunners: readonly Runner[];
  appearances: AppearanceGroup[];
}

const endsAppearance = (event: GameEvent) =>
  event.type === 'emptySlot' || (event.type === 'play' && isBatterResult(event.result));

function createHalfInningGroup({ setup, halves }: GameState, frame: number): HalfInningGroup {
  const { inning, half } = halfInningOf(frame);
  const side = (half === 'bottom') === setup.isHome ? 'us' : 'them';
  const runs = halves[frame]?.runs ?? 0;
  const tiebreakRunners = halves[frame]?.placed ?? [];
  return { frame, inning, half, side, runs, tiebreakRunners, appearances: [] };
}

function addEntry({ frame, inning, half, appearances }: HalfInningGroup, entry: LogEntry): void {
  const result = endsAppearance(entry.event) ? entry : null;
  const lastAppearance = appearances.at(-1);
  if (lastAppearance && !lastAppearance.result) {
    lastAppearance.entries.push(entry);
    lastAppearance.result = result;
  } else {
    const key = `${frame}:${appearances.length}`;
    appearances.push({ key, inning, half, entries: [entry], result });
  }
}

/**
 * Groups the log by the frame in which each event was recorded, not the one in which replay met it,
 * so that an unapplied event stays under its own half-inning.
 */
export function buildPlayByPlay(state: GameState): HalfInningGroup[] {
  const groups: HalfInningGroup[] = [];
  for (const entry of logOf(state)) {
    if (entry.event.type === 'start') continue;
    let group = groups.at(-1);
    if (!group || entry.event.frame > group.frame) {
      group = createHalfInningGroup(state, entry.event.frame);
      groups.push(group);
    }
    addEntry(group, entry);
  }
  return groups;
}

const APPEARANCE_EVENT_TYPES: readonly GameEvent['type'][] = ['pitch', 'play', 'call', 'emptySlot'];

/** The entries that are removed with the plate appearance. Substitutions and corrections stay. */
const listOwnEntries = ({ entries }: AppearanceGroup) =>
  entries.filter(({ event }) => APPEARANCE_EVENT_TYPES.includes(event.type));

export const listAppearanceEventIds = (appearance: AppearanceGroup): EventId[] =>
  listOwnEntries(appearance).map(({ event }) => event.id);

/**
 * The first conflict of a plate appearance. If none of its events applies, a `remove` repair covers
 * all of them, which would otherwise take one tap for each pitch.
 */
export function findConflict(appearance: AppearanceGroup): Conflict | null {
  const conflict = appearance.entries.find((entry) => entry.conflict)?.conflict;
  if (!conflict) return null;
  const events = listAppearanceEventIds(appearance);
  const isPartlyApplied = listOwnEntries(appearance).some(({ applied }) => applied);
  if (isPartlyApplied || !events.includes(conflict.eventId)) return conflict;

  const extendRemoval = (repair: Repair): Repair =>
    repair.gesture.type === 'remove' && repair.gesture.events.length < events.length
      ? { ...repair, gesture: { type: 'remove', events } }
      : repair;
  return {
    ...conflict,
    repair: extendRemoval(conflict.repair),
    otherRepair: conflict.otherRepair && extendRemoval(conflict.otherRepair),
  };
}

export const listConflictingAppearances = (groups: readonly HalfInningGroup[]) =>
  groups.flatMap(({ appearances }) => appearances).filter(findConflict);

/** Counts plate appearances, as the play-by-play shows them. `state.conflicts` counts each pitch. */
export function countConflictingPlays(state: GameState): number {
  if (state.conflicts.length === 0) return 0;
  return listConflictingAppearances(buildPlayByPlay(state)).length;
}
