import { ordinal } from '../format';
import type { PlayerId, Side } from '../vocabulary';
import type { Game } from './game';
import { findDhSlot, isInGame, slotOf } from './lineup';
import { playersIn } from './mentions';
import { placeholderId, type PlaceholderRole } from './placeholders';
import type { GameState } from './state';

/** What a player would come in as. A pinch runner is a `batter`: he takes a slot. */
export type Role = { as: 'batter'; slot: number } | { as: 'pitcher' } | { as: 'courtesyRunner' };

/** The slot that a pitcher from the bench takes: the last one's, or his pinch hitter's. */
export function pitcherSlot(state: GameState, side: Side): number | null {
  const { stints, pitcher, lineup } = state.teams[side];
  const slot = stints.findLast(({ player }) => player === pitcher)?.slot ?? null;
  return slot === null || lineup[slot]?.position === 'DH' ? null : slot;
}

function reentryProblem(state: GameState, side: Side, player: PlayerId, slot: number | null) {
  const { reentry } = state.setup.rules;
  const [first, second] = state.teams[side].stints.filter((stint) => stint.player === player);
  if (!first || reentry === 'free' || isInGame(state.teams[side], player)) return null;
  if (reentry === 'none') return 'Has left the game';
  if (first.enteredAt !== null) return 'Only a starter may re-enter';
  if (second) return 'Has already re-entered';
  if (first.slot === null || first.slot === slot) return null;
  return `May re-enter only batting ${ordinal(first.slot + 1)}`;
}

function courtesyProblem(state: GameState, side: Side, player: PlayerId): string | null {
  const { courtesyRunners, reentry } = state.setup.rules;
  if (!courtesyRunners) return 'These rules have no courtesy runners';
  if (player === state.batter) return 'Is at bat';
  const hasPlayed = state.teams[side].stints.some((stint) => stint.player === player);
  return hasPlayed && reentry !== 'free' ? 'Has been in the game' : null;
}

/** Where a DH bats for any fielder, the two share one slot. `player` has no slot of his own. */
function findDhSlotProblem(state: GameState, side: Side, player: PlayerId, slot: number) {
  const { designatedHitter, reentry } = state.setup.rules;
  const dhSlot = findDhSlot(state.teams[side].lineup);
  if (designatedHitter !== 'anyFielder' || reentry === 'free' || dhSlot === null) return null;
  const firstStint = state.teams[side].stints.find((stint) => stint.player === player);
  return firstStint?.slot === null && slot !== dhSlot ? 'May bat only for the DH' : null;
}

/** Why the game's rules keep the player from that role, to show beside his name. Null if none. */
export function whyIneligible(
  state: GameState,
  side: Side,
  player: PlayerId,
  role: Role,
): string | null {
  const team = state.teams[side];
  if (role.as === 'pitcher') {
    if (team.pitcher === player && isInGame(team, player)) return 'Already pitching';
    return reentryProblem(state, side, player, pitcherSlot(state, side));
  }
  if (side === state.battingSide && state.runners.some((runner) => runner.player === player)) {
    return 'Is on base';
  }
  if (role.as === 'courtesyRunner') return courtesyProblem(state, side, player);
  const slot = slotOf(team, player);
  if (slot !== null) return `Already batting ${ordinal(slot + 1)}`;
  return (
    reentryProblem(state, side, player, role.slot) ??
    findDhSlotProblem(state, side, player, role.slot)
  );
}

/** Those of the roster who could hit for the side's next batter. */
export function benchOf(state: GameState, side: Side, roster: readonly PlayerId[]): PlayerId[] {
  const team = state.teams[side];
  const role: Role = { as: 'batter', slot: team.dueUp };
  return roster.filter(
    (player) => !isInGame(team, player) && !whyIneligible(state, side, player, role),
  );
}

/** Whether the team in the field still lists a pitcher who has been batted or run for. */
export function needsPitcher(state: GameState, side: Side): boolean {
  const team = state.teams[side];
  return side !== state.battingSide && !isInGame(team, team.pitcher);
}

/** A placeholder for an unknown substitute, numbered after those who came before him. */
export function nextPlaceholder({ events, state }: Game, role: PlaceholderRole): PlayerId {
  const { batting, outings } = state.teams.them;
  const taken = playersIn(events);
  let number = (role === 'pitcher' ? outings : Object.keys(batting)).length + 1;
  while (taken.includes(placeholderId(role, number))) number += 1;
  return placeholderId(role, number);
}
