import { isFieldPosition, type PlayerId } from '../vocabulary';
import type { LineupChange } from './events';
import { hasRepeats } from './setup';
import type { Slot, TeamState } from './state';

/** His place in the batting order, or null. */
export function slotOf({ lineup }: TeamState, player: PlayerId): number | null {
  const slot = lineup.findIndex((candidate) => candidate.player === player);
  return slot < 0 ? null : slot;
}

/** The index of the DH's slot, or null. */
export function findDhSlot(lineup: readonly Slot[]): number | null {
  const slot = lineup.findIndex(({ position }) => position === 'DH');
  return slot < 0 ? null : slot;
}

/** The field position that was last played from `slot`, or null. */
export const getLastFieldPosition = ({ stints }: TeamState, slot: number) =>
  stints
    .filter((stint) => stint.slot === slot)
    .flatMap(({ positions }) => positions)
    .findLast(isFieldPosition) ?? null;

/** A pitcher who has been batted for is out of the game, though no one has yet relieved him. */
export function isInGame(team: TeamState, player: PlayerId): boolean {
  if (slotOf(team, player) !== null || team.nonBattingFielder?.player === player) return true;
  const latest = team.stints.findLast((stint) => stint.player === player);
  if (!latest) return false;
  // Rule 5.11(b): a pitcher who was replaced as the DH continues to pitch.
  if (latest.slot !== null) {
    return team.pitcher === player && team.lineup[latest.slot]?.position === 'DH';
  }
  return team.pitcher === player;
}

/** The pitcher or fielder who is in the game without a batting slot, or null. */
export function getNonBatter(team: TeamState): Slot | null {
  const { pitcher, nonBattingFielder } = team;
  const hasNonBattingPitcher = slotOf(team, pitcher) === null && isInGame(team, pitcher);
  return hasNonBattingPitcher ? { player: pitcher, position: 'P' } : nonBattingFielder;
}

/** The lineup after the changes. Naming a pitcher takes the position from the old one. */
export function changedLineup(lineup: readonly Slot[], changes: readonly LineupChange[]): Slot[] {
  const namesPitcher = changes.some(({ position }) => position === 'P');
  const changed = lineup.map(({ player, position }) => ({
    player,
    position: namesPitcher && position === 'P' ? null : position,
  }));
  for (const { slot, player, position } of changes) {
    if (slot === null) continue;
    // Rule 5.11(a): whoever bats or runs for the DH becomes the DH.
    const staysDh = lineup[slot]?.position === 'DH' && (position === 'PH' || position === 'PR');
    changed[Math.min(slot, changed.length)] = { player, position: staysDh ? 'DH' : position };
  }
  return changed;
}

/** Why no lineup could result from the changes, whatever the rules. Null if one can. */
export function lineupProblem(lineup: readonly Slot[], changes: readonly LineupChange[]) {
  const players = changedLineup(lineup, changes).flatMap(({ player }) => player ?? []);
  if (players.length === 0) return 'That leaves no one to bat.';
  if (hasRepeats(players)) return 'That puts a player in the batting order twice.';
  const pitchers = changes.filter(({ position }) => position === 'P').map(({ player }) => player);
  return new Set(pitchers).size > 1 ? 'That names two pitchers.' : null;
}
