import { findDhSlot } from '../scoring/lineup';
import type { TeamState } from '../scoring/state';
import { isFieldPosition, type PlayerId } from '../vocabulary';
import { findPlayerIndex, getPitcher, type LineupDraft } from './lineup-draft';

const hasLostDh = (team: TeamState, draft: LineupDraft) =>
  findDhSlot(team.lineup) !== null && findDhSlot(draft.slots) === null;

/** Where a DH bats for any fielder, that fielder leaves the game when the DH takes the field. */
export function findDisplacedNonBatter(team: TeamState, draft: LineupDraft): PlayerId | null {
  const { player } = draft.nonBatter;
  if (draft.dhRule !== 'anyFielder' || !hasLostDh(team, draft) || player === null) return null;
  return findPlayerIndex(draft, player) < 0 ? player : null;
}

/**
 * Rule 5.11(a)(5): when the DH takes the field, the pitcher bats for the replaced fielder. Returns
 * that pitcher and slot index if `draft` has displaced a fielder this way, and otherwise null.
 */
export function findLostDhChange(team: TeamState, draft: LineupDraft) {
  const pitcher = getPitcher(draft);
  if (!hasLostDh(team, draft) || draft.dhRule === 'anyFielder') return null;
  if (pitcher === null || findPlayerIndex(draft, pitcher) >= 0) return null;
  const index = team.lineup.findIndex(
    ({ position }, slotIndex) =>
      isFieldPosition(position) && draft.slots[slotIndex]?.position === null,
  );
  return index < 0 ? null : { pitcher, index };
}
