import { baseName } from '../../bases/names';
import {
  isFieldPosition,
  type Base,
  type PlayerId,
  type Position,
  type Side,
} from '../../vocabulary';
import { pitcherSlot, whyIneligible, type Role } from '../eligibility';
import type { EventBody, LineupChange } from '../events';
import type { LineupGesture } from '../gestures';
import { findDhSlot, getLastFieldPosition, isInGame, slotOf } from '../lineup';
import { FULL_LINEUP } from '../rules';
import { placedOn, runnerOn } from '../runners';
import { hasRepeats } from '../setup';
import type { GameState, Runner, TeamState } from '../state';

/** The events of a gesture, or the reason that it is refused. */
export type EventsOrRefusal = EventBody[] | string;

const barred = (reason: string | null) =>
  reason && `That player cannot come in: ${reason.charAt(0).toLowerCase()}${reason.slice(1)}.`;

function ruleProblem(state: GameState, side: Side, { slot, player, position }: LineupChange) {
  const { lineupSize, designatedHitter, reentry } = state.setup.rules;
  const team = state.teams[side];
  const joins = slot !== null && slot >= team.lineup.length;
  if (joins && lineupSize !== 'everyone' && slot >= FULL_LINEUP) {
    return 'These rules allow only nine batters.';
  }
  if (position === 'DH' && designatedHitter === 'none') return 'These rules have no DH.';
  if (!player) return null;
  if (slot === null) {
    if (isInGame(team, player)) return null;
    const dhSlot = findDhSlot(team.lineup);
    const role: Role =
      position === 'P' || dhSlot === null ? { as: 'pitcher' } : { as: 'batter', slot: dhSlot };
    return barred(whyIneligible(state, side, player, role));
  }
  const held = slotOf(team, player);
  if (held === slot || (held !== null && reentry === 'free')) return null;
  return barred(whyIneligible(state, side, player, { as: 'batter', slot }));
}

/** The position that the old pitcher takes over from `fielder`, who comes in to pitch. */
function getVacatedPosition(team: TeamState, fielder: PlayerId): Position | null {
  const slot = slotOf(team, fielder);
  const position = slot === null ? null : (team.lineup[slot]?.position ?? null);
  // A DH who pitches displaces the fielder for whom he batted.
  if (slot === null || position === 'DH') return team.nonBattingFielder?.position ?? null;
  return position === 'PH' || position === 'PR' ? null : position;
}

function getPitchingChanges(state: GameState, side: Side, player: PlayerId): LineupChange[] {
  const team = state.teams[side];
  const slot = slotOf(team, player);
  const isFromBench = slot === null && team.nonBattingFielder?.player !== player;
  if (isFromBench) return [{ slot: pitcherSlot(state, side), player, position: 'P' }];

  const changes: LineupChange[] = [{ slot, player, position: 'P' }];
  const oldSlot = slotOf(team, team.pitcher);
  const dhSlot = findDhSlot(team.lineup);
  const keepsDh =
    state.setup.rules.designatedHitter === 'anyFielder' && dhSlot !== null && dhSlot !== slot;
  const oldPitcherFields =
    oldSlot === null
      ? keepsDh && isInGame(team, team.pitcher)
      : team.lineup[oldSlot]?.position === 'P';
  if (oldPitcherFields) {
    changes.push({
      slot: oldSlot,
      player: team.pitcher,
      position: getVacatedPosition(team, player),
    });
  }
  return changes;
}

/** The field position that `player` resumes by re-entering in `slot`. Null if there is none. */
function getReentryPosition(team: TeamState, slot: number, player: PlayerId): Position | null {
  if (!team.stints.some((stint) => stint.player === player && stint.slot === slot)) return null;
  const slotPosition = team.lineup[slot]?.position ?? null;
  const position = isFieldPosition(slotPosition) ? slotPosition : getLastFieldPosition(team, slot);
  const isTaken = team.lineup.some((other, index) => index !== slot && other.position === position);
  return position === 'P' || isTaken ? null : position;
}

function courtesyProblem(state: GameState, runner: Runner, player: PlayerId): string | null {
  const ineligible = whyIneligible(state, state.battingSide, player, { as: 'courtesyRunner' });
  const position = state.teams[state.battingSide].lineup[runner.slot]?.position;
  const mayHaveOne =
    state.setup.rules.reentry === 'free' || !position || position === 'P' || position === 'C';
  return (
    barred(ineligible) ?? (mayHaveOne ? null : 'A courtesy runner is for the pitcher or catcher.')
  );
}

export function lineupEvents(state: GameState, gesture: LineupGesture): EventsOrRefusal {
  const { battingSide } = state;
  const substitute = (side: Side, changes: LineupChange[]): EventsOrRefusal => {
    const problem = changes.map((change) => ruleProblem(state, side, change)).find(Boolean);
    if (changes.length === 0) return [];
    return problem && !gesture.anyway ? problem : [{ type: 'substitution', side, changes }];
  };

  if (gesture.type === 'substitute') return substitute(gesture.side, gesture.changes);
  const { player } = gesture;
  if (gesture.type === 'changePitcher') {
    const team = state.teams[gesture.side];
    if (team.pitcher === player && isInGame(team, player))
      return 'That player is already pitching.';
    return substitute(gesture.side, getPitchingChanges(state, gesture.side, player));
  }
  const battingTeam = state.teams[battingSide];
  if (gesture.type === 'pinchHit') {
    const slot = battingTeam.dueUp;
    const position = getReentryPosition(battingTeam, slot, player) ?? 'PH';
    return substitute(battingSide, [{ slot, player, position }]);
  }
  const runner = runnerOn(state.runners, gesture.base);
  if (!runner) return `No one is on ${baseName(gesture.base)}.`;
  if (gesture.type === 'pinchRun') {
    const { slot } = runner;
    // Only position PR replaces a stand-in runner, who does not hold the slot.
    const isStandIn = battingTeam.lineup[slot]?.player !== runner.player;
    const position = isStandIn ? null : getReentryPosition(battingTeam, slot, player);
    return substitute(battingSide, [{ slot, player, position: position ?? 'PR' }]);
  }
  const problem = gesture.anyway ? null : courtesyProblem(state, runner, player);
  return problem ?? [{ type: 'standIn', role: 'courtesy', runner: runner.id, player }];
}

export function tiebreakEvents(
  state: GameState,
  chosen: readonly { base: Base; player: PlayerId }[],
): EventsOrRefusal {
  const standIns = chosen.map(({ base, player }) => ({ runner: placedOn(base), player }));
  const onBase = state.runners.map(
    ({ id, player }) => standIns.find(({ runner }) => runner === id)?.player ?? player,
  );
  if (hasRepeats([...onBase, state.batter])) return 'A player can be in only one place.';
  return standIns
    .filter(
      ({ runner, player }) => !state.runners.some((on) => on.id === runner && on.player === player),
    )
    .map((standIn) => ({ type: 'standIn', role: 'tiebreak', ...standIn }));
}
