import { STRIKES_FOR_OUT } from '../../bases/bases';
import { SIDES, type PlayerId } from '../../vocabulary';
import type { EventId, EventOf, LineupChange } from '../events';
import { changedLineup, findDhSlot, getNonBatter, isInGame, slotOf } from '../lineup';
import type { GameState, LogEntry, Runner, TeamState } from '../state';
import { transferCalls } from './apply-call';
import { battingLine, offence, outing, snapshot } from './lines';
import { refreshMatchup, setRunners } from './order';

export function takeTheField(state: GameState): void {
  state.status = 'live';
  for (const team of SIDES.map((side) => state.teams[side])) {
    for (const { player } of team.lineup) if (player) battingLine(team, player);
    outing(team, team.pitcher);
  }
}

function noteStint(team: TeamState, { slot, player, position }: LineupChange, at: EventId): void {
  if (!player) return;
  let stint = team.stints.findLast((candidate) => candidate.player === player);
  const carriesOn = isInGame(team, player) && (slot === null || slot === stint?.slot);
  if (!stint || !carriesOn) {
    stint = { player, slot, positions: [], enteredAt: at };
    team.stints.push(stint);
  }
  if (position && !stint.positions.includes(position)) stint.positions.push(position);
  if (slot !== null) battingLine(team, player);
}

/** A non-batting player who bats or runs for the DH keeps his position, which ends the DH. */
function resolvePosition(team: TeamState, change: LineupChange): LineupChange {
  const isPinchRole = change.position === 'PH' || change.position === 'PR';
  if (!isPinchRole || change.slot !== findDhSlot(team.lineup)) return change;
  const nonBatter = getNonBatter(team);
  return nonBatter?.player === change.player ? { ...change, position: nonBatter.position } : change;
}

/** Call after `team.lineup` and `team.pitcher` have been updated with `changes`. */
function updateNonBattingFielder(team: TeamState, changes: readonly LineupChange[]): void {
  const change = changes.findLast(({ slot, position }) => slot === null && position !== 'P');
  const { player = null, position = null } = change ?? team.nonBattingFielder ?? {};
  const onlyFields = player !== null && player !== team.pitcher && slotOf(team, player) === null;
  team.nonBattingFielder =
    onlyFields && findDhSlot(team.lineup) !== null ? { player, position } : null;
}

function applyRelief(state: GameState, reliever: PlayerId): void {
  const { balls, strikes } = state.situation;
  // Rule 9.16(h)(1): at 2–0, 2–1, 3–0, 3–1 and 3–2.
  if (balls >= 2 && balls > strikes) state.turn.walkChargedTo ??= state.pitcher;
  // Tiebreak runners are charged to the pitcher who starts the half.
  const hasHalfStarted = state.halves
    .at(-1)
    ?.entries.some(({ event }) => ['pitch', 'play', 'correction'].includes(event.type));
  if (hasHalfStarted) return;
  const runners = state.runners.map((runner) => ({ ...runner, pitcher: reliever }));
  setRunners(state, runners);
}

function replaceOnOffence(state: GameState, entry: LogEntry, changes: LineupChange[]): void {
  // A pinch runner matches by slot, because the player on base may be a courtesy runner.
  const findSubstitute = (runner: Runner) =>
    changes.find(
      ({ slot, position }, index) =>
        (slot !== null && entry.replaced[index] === runner.player) ||
        (position === 'PR' && slot === runner.slot),
    )?.player;
  if (entry.runners.some(findSubstitute)) {
    const runners = entry.runners.map((runner) => ({
      ...runner,
      player: findSubstitute(runner) ?? runner.player,
    }));
    setRunners(state, runners);
  }
  for (const runner of entry.runners) {
    const substitute = findSubstitute(runner);
    if (substitute) transferCalls(state, runner.player, substitute);
  }
  const batter = offence(state).lineup[entry.slot]?.player;
  if (batter === entry.batter) return;
  if (batter && entry.batter) transferCalls(state, entry.batter, batter);
  if (state.situation.strikes === STRIKES_FOR_OUT - 1) {
    state.turn.strikeoutChargedTo ??= entry.batter;
  }
}

export function applySubstitution(
  state: GameState,
  { id, side, changes }: EventOf<'substitution'>,
  entry: LogEntry,
): void {
  const team = state.teams[side];
  const lineup = snapshot(team.lineup);
  entry.replaced = changes.map(({ slot, position }) => {
    if (slot !== null) return lineup[slot]?.player ?? null;
    return position === 'P' ? team.pitcher : (team.nonBattingFielder?.player ?? null);
  });
  const resolvedChanges = changes.map((change) => resolvePosition(team, change));
  for (const change of resolvedChanges) noteStint(team, change, id);
  team.lineup = changedLineup(lineup, resolvedChanges);

  const reliever = changes.findLast(({ position }) => position === 'P')?.player;
  if (reliever && reliever !== team.pitcher) {
    if (side !== state.battingSide) applyRelief(state, reliever);
    team.pitcher = reliever;
    outing(team, reliever);
  }
  updateNonBattingFielder(team, changes);
  if (side === state.battingSide) replaceOnOffence(state, entry, changes);
  refreshMatchup(state);
}

export function applyStandIn(state: GameState, event: EventOf<'standIn'>, entry: LogEntry): void {
  const { player } = event;
  const team = offence(state);
  const ownSlot = team.lineup.findIndex((slot) => slot.player === player);
  const standIn = (runner: Runner) => {
    entry.replaced = [runner.player];
    const slot = event.role === 'tiebreak' && ownSlot >= 0 ? ownSlot : runner.slot;
    return { ...runner, player, slot };
  };
  const swapped = (runners: readonly Runner[]) =>
    runners.map((runner) => (runner.id === event.runner ? standIn(runner) : runner));

  const half = state.halves.at(-1);
  if (half && event.role === 'tiebreak') half.placed = swapped(snapshot(half.placed));
  setRunners(state, swapped(entry.runners));
  battingLine(team, player);
  const [replacedPlayer] = entry.replaced;
  if (replacedPlayer) transferCalls(state, replacedPlayer, player);
}
