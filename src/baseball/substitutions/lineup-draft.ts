import type { LineupChange } from '../scoring/events';
import { isInGame } from '../scoring/lineup';
import type { Slot, TeamState } from '../scoring/state';
import { FIELD_POSITIONS, type PlayerId, type Position } from '../vocabulary';

/** An in-game lineup under edit. Saving it records all of its differences as one substitution. */
export interface LineupDraft {
  slots: readonly Slot[];
  /** The pitcher while no slot has position P. Null if there is none. */
  nonBattingPitcher: PlayerId | null;
  /** By slot index, the field position last played from that slot. */
  lastFieldPositions: readonly (Position | null)[];
}

const EMPTY_SLOT: Slot = { player: null, position: null };

const isFieldPosition = (position: Position | null) =>
  FIELD_POSITIONS.some((fieldPosition) => fieldPosition === position);

const findPositionIndex = (slots: readonly Slot[], position: Position) =>
  slots.findIndex((slot) => slot.position === position);

export const findPlayerIndex = ({ slots }: LineupDraft, player: PlayerId) =>
  slots.findIndex((slot) => slot.player === player);

export const getPitcher = ({ slots, nonBattingPitcher }: LineupDraft) =>
  slots.find(({ position }) => position === 'P')?.player ?? nonBattingPitcher;

const getLastFieldPosition = ({ stints }: TeamState, index: number) =>
  stints
    .filter(({ slot }) => slot === index)
    .flatMap(({ positions }) => positions)
    .findLast(isFieldPosition) ?? null;

export function createLineupDraft(team: TeamState): LineupDraft {
  const hasNonBattingPitcher =
    isInGame(team, team.pitcher) && findPositionIndex(team.lineup, 'P') < 0;
  return {
    slots: team.lineup,
    nonBattingPitcher: hasNonBattingPitcher ? team.pitcher : null,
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
 * A `player` from another slot swaps slots and keeps his position, the pitcher stays at P, and any
 * other player inherits the slot's position. An `index` equal to the slot count appends a slot.
 */
export function setSlotPlayer(draft: LineupDraft, index: number, player: PlayerId): LineupDraft {
  const targetSlot = draft.slots[index] ?? EMPTY_SLOT;
  const sourceIndex = findPlayerIndex(draft, player);
  const sourceSlot = draft.slots[sourceIndex];
  if (sourceSlot)
    return replaceSlot(replaceSlot(draft, sourceIndex, targetSlot), index, sourceSlot);
  const position = player === getPitcher(draft) ? 'P' : getInheritedPosition(draft, index);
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
  const slots = draft.slots.map((slot, slotIndex) => {
    if (slotIndex === index) return { ...slot, position };
    return isExclusive && slot.position === position ? { ...slot, position: exchanged } : slot;
  });
  return { ...draft, slots };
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
  if (remainsDh) return { ...draft, nonBattingPitcher: player };
  if (playerIndex >= 0) return setSlotPosition(draft, playerIndex, 'P');
  const targetIndex = pitcherIndex >= 0 ? pitcherIndex : fallbackIndex;
  if (targetIndex === null) return { ...draft, nonBattingPitcher: player };
  return replaceSlot(draft, targetIndex, { player, position: 'P' });
}

/** The changes that turn the lineup of `team` into `draft`. */
export function getLineupChanges(team: TeamState, draft: LineupDraft): LineupChange[] {
  const slotChanges = draft.slots.flatMap(({ player, position }, slot) => {
    const current = team.lineup[slot];
    const isUnchanged = current?.player === player && current.position === position;
    return isUnchanged ? [] : { slot, player, position };
  });
  const { nonBattingPitcher } = draft;
  const hasNewNonBattingPitcher =
    findPositionIndex(draft.slots, 'P') < 0 &&
    nonBattingPitcher !== createLineupDraft(team).nonBattingPitcher;
  if (!hasNewNonBattingPitcher) return slotChanges;
  return [...slotChanges, { slot: null, player: nonBattingPitcher, position: 'P' }];
}

/**
 * Rule 5.11(a)(5): when the DH takes the field, the pitcher bats for the replaced fielder. Returns
 * that pitcher and slot index if `draft` has displaced a fielder this way, and otherwise null.
 */
export function findLostDhChange(team: TeamState, draft: LineupDraft) {
  const pitcher = getPitcher(draft);
  const hasLostDh =
    findPositionIndex(team.lineup, 'DH') >= 0 && findPositionIndex(draft.slots, 'DH') < 0;
  if (!hasLostDh || pitcher === null || findPlayerIndex(draft, pitcher) >= 0) return null;
  const index = team.lineup.findIndex(
    ({ position }, slotIndex) =>
      isFieldPosition(position) && draft.slots[slotIndex]?.position === null,
  );
  return index < 0 ? null : { pitcher, index };
}
