import { maskOf } from '../../bases/bases';
import type { GameState, Runner, Slot, Turn } from '../state';
import { defence, offence, snapshot } from './lines';

export const newTurn = (): Turn => ({ pitches: 0, walkChargedTo: null, strikeoutChargedTo: null });

/** The first slot with a batter in it, going round the order from `from`. */
function filledSlot(lineup: readonly Slot[], from: number): number {
  const steps = lineup.findIndex((_, step) => lineup[(from + step) % lineup.length]?.player);
  return (from + Math.max(0, steps)) % lineup.length;
}

/** Brings batter, on-deck hitter and pitcher into line with the two teams. */
export function refreshMatchup(state: GameState): void {
  const team = offence(state);
  const lineup = snapshot(team.lineup);
  if (!state.setup.rules.emptySlotIsOut) team.dueUp = filledSlot(lineup, team.dueUp);
  state.batter = lineup[team.dueUp]?.player ?? null;
  state.onDeck = lineup[filledSlot(lineup, team.dueUp + 1)]?.player ?? null;
  state.pitcher = defence(state).pitcher;
}

export function clearCount(state: GameState): void {
  state.situation.balls = 0;
  state.situation.strikes = 0;
  state.turn = newTurn();
}

export function nextBatter(state: GameState): void {
  const team = offence(state);
  team.dueUp = (team.dueUp + 1) % team.lineup.length;
  clearCount(state);
  refreshMatchup(state);
}

export function setRunners(state: GameState, runners: readonly Runner[]): void {
  // Staying empty is no change, and should not repaint the diamond.
  if (runners.length === 0 && state.runners.length === 0) return;
  state.runners = runners;
  state.situation.bases = maskOf(runners.map(({ base }) => base));
}
