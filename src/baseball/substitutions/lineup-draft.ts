import type { LineupChange } from '../scoring/events';
import { findDhSlot, getLastFieldPosition, isInGame } from '../scoring/lineup';
import type { Rules } from '../scoring/rules';
import type { Slot, TeamState } from '../scoring/state';
import { isFieldPosition, type FieldPosition, type PlayerId, type Position } from '../vocabulary';

type DhRule = Rules['designatedHitter'];

/** An in-game lineup under edit. Saving it records all of its differences as one substitution. */
export interface LineupDraft {
  slots: readonly Slot[];
  /** The player for whom the DH bats. At P, he is the pitcher only while no slot is at P. */
  nonBatter: Slot;
  dhRule: DhRule;
  /** By slot index, the field position last played from that slot. */
  lastFieldPositions: readonly (Position | null)[];
}

const EMPTY_SLOT: Slot = { player: null, position: null };

const findPositionIndex = (slots: readonly Slot[], position: Position) =>
  slots.findIndex((slot) => slot.position === position);

export const findPlayerIndex = ({ slots }: LineupDraft, player: PlayerId) =>
  slots.findIndex((slot) => slot.player === player);

export const getPitcher = ({ slots, nonBatter }: LineupDraft) =>
  [...slots, nonBatter].find(({ position }) => position === 'P')?.player ?? null;

/** Whether `draft.nonBatter` can play a position other than P. */
export function canNonBatterField(draft: LineupDraft): boolean {
  const { slots, nonBatter, dhRule } = draft;
  const isAlsoBatter = nonBatter.player !== null && findPlayerIndex(draft, nonBatter.player) >= 0;
  return dhRule === 'anyFielder' && findDhSlot(slots) !== null && !isAlsoBatter;
}

export function createLineupDraft(team: TeamState, dhRule: DhRule = 'pitcher'): LineupDraft {
  const isPitcherOutsideOrder =
    isInGame(team, team.pitcher) && findPositionIndex(team.lineup, 'P') < 0;
  return {
    slots: team.lineup,
    nonBatter: isPitcherOutsideOrder
      ? { player: team.pitcher, position: 'P' }
      : (team.nonBattingFielder ?? EMPTY_SLOT),
    dhRule,
    lastFieldPositions: team.lineup.map((_, index) => getLastFieldPosition(team, index)),
  };
}

function replaceSlot(draft: LineupDraft, index: number, slot: Slot): LineupDraft {
  const slots = [...draft.slots];
  slots[index] = slot;
  return { ...draft, slots };
}

export const vacateSlot = (draft: LineupDraft, index: number) =>
  replaceSlot(draft, index, EMPTY_SLOT);

export const removeSlot = (draft: LineupDraft, index: number): LineupDraft => ({
  ...draft,
  slots: draft.slots.filter((_, slotIndex) => slotIndex !== index),
});

/** The replacement of a PH or PR takes the field position that the slot left unfilled. */
function getInheritedPosition({ slots, lastFieldPositions }: LineupDraft, index: number) {
  const position = slots[index]?.position ?? null;
  if (position !== 'PH' && position !== 'PR') return position;
  const lastPosition = lastFieldPositions[index];
  return lastPosition && findPositionIndex(slots, lastPosition) < 0 ? lastPosition : null;
}

/**
 * A `player` from another slot swaps slots. He and `draft.nonBatter` keep their positions, and any
 * other player inherits the slot's position. An `index` equal to the slot count appends a slot.
 */
export function setSlotPlayer(draft: LineupDraft, index: number, player: PlayerId): LineupDraft {
  const targetSlot = draft.slots[index] ?? EMPTY_SLOT;
  const sourceIndex = findPlayerIndex(draft, player);
  const sourceSlot = draft.slots[sourceIndex];
  if (sourceSlot)
    return replaceSlot(replaceSlot(draft, sourceIndex, targetSlot), index, sourceSlot);
  const { nonBatter } = draft;
  const isNonBattingFielder = player === nonBatter.player && nonBatter.position !== 'P';
  const keepsPosition = isNonBattingFielder || player === getPitcher(draft);
  const position = keepsPosition ? nonBatter.position : getInheritedPosition(draft, index);
  return replaceSlot(draft, index, { player, position });
}

/**
 * The previous holder of `position` takes the slot's old position in exchange. He gets null instead
 * of DH, PH or PR, which a fielder cannot take over (rule 5.11(a)).
 */
export function setSlotPosition(
  draft: LineupDraft,
  index: number,
  position: Position | null,
): LineupDraft {
  const oldPosition = draft.slots[index]?.position ?? null;
  const exchanged = isFieldPosition(oldPosition) || oldPosition === 'EH' ? oldPosition : null;
  const isExclusive = isFieldPosition(position) || position === 'DH';
  const exchangePosition = (slot: Slot): Slot =>
    isExclusive && slot.position === position ? { ...slot, position: exchanged } : slot;
  const slots = draft.slots.map((slot, slotIndex) =>
    slotIndex === index ? { ...slot, position } : exchangePosition(slot),
  );
  const edited = { ...draft, slots };
  return canNonBatterField(edited)
    ? { ...edited, nonBatter: exchangePosition(draft.nonBatter) }
    : edited;
}

export const setNonBatterPlayer = (draft: LineupDraft, player: PlayerId): LineupDraft => ({
  ...draft,
  nonBatter: { ...draft.nonBatter, player },
});

/** The previous holder of `position` takes the old position of `draft.nonBatter` in exchange. */
export function setNonBatterPosition(draft: LineupDraft, position: FieldPosition): LineupDraft {
  const { nonBatter } = draft;
  const slots = draft.slots.map((slot) =>
    slot.position === position ? { ...slot, position: nonBatter.position } : slot,
  );
  return { ...draft, slots, nonBatter: { ...nonBatter, position } };
}

/**
 * A fielder exchanges positions with the pitcher, and the DH pitches while remaining the DH. A
 * `player` from the bench takes the slot at P, or else `fallbackIndex` (null: he does not bat).
 */
export function setPitcher(
  draft: LineupDraft,
  player: PlayerId,
  fallbackIndex: number | null,
): LineupDraft {
  const playerIndex = findPlayerIndex(draft, player);
  const pitcherIndex = findPositionIndex(draft.slots, 'P');
  const remainsDh = draft.slots[playerIndex]?.position === 'DH' && pitcherIndex < 0;
  if (remainsDh) return { ...draft, nonBatter: { player, position: 'P' } };
  if (playerIndex >= 0) return setSlotPosition(draft, playerIndex, 'P');
  if (player === draft.nonBatter.player && canNonBatterField(draft)) {
    return setNonBatterPosition(draft, 'P');
  }
  const targetIndex = pitcherIndex >= 0 ? pitcherIndex : fallbackIndex;
  if (targetIndex === null) return { ...draft, nonBatter: { player, position: 'P' } };
  return replaceSlot(draft, targetIndex, { player, position: 'P' });
}

function hasNonBatterChange(team: TeamState, draft: LineupDraft): boolean {
  const { player, position } = draft.nonBatter;
  const saved = createLineupDraft(team).nonBatter;
  if (player === null || (player === saved.player && position === saved.position)) return false;
  return position === 'P' ? findPositionIndex(draft.slots, 'P') < 0 : canNonBatterField(draft);
}

/** The changes that turn the lineup of `team` into `draft`. */
export function getLineupChanges(team: TeamState, draft: LineupDraft): LineupChange[] {
  const slotChanges = draft.slots.flatMap(({ player, position }, slot) => {
    const current = team.lineup[slot];
    const isUnchanged = current?.player === player && current.position === position;
    return isUnchanged ? [] : { slot, player, position };
  });
  return hasNonBatterChange(team, draft)
    ? [...slotChanges, { slot: null, ...draft.nonBatter }]
    : slotChanges;
}
