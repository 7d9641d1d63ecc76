import { otherSide, type Side } from '../../vocabulary';
import type { GameState, HalfInning, Run, TeamState } from '../state';
import { refreshLead } from './innings';
import { battingLine, outing } from './lines';

type RunCharge = Pick<Run, 'pitcher' | 'earned'>;

/** Adds `delta` runs to the score, to `half` and to the line of the charged pitcher. */
export function countRun(state: GameState, half: HalfInning, charge: RunCharge, delta: 1 | -1) {
  const { line } = outing(state.teams[otherSide(half.side)], charge.pitcher);
  line.runs += delta;
  if (charge.earned) line.earnedRuns += delta;
  half.runs += delta;
  state.score[half.side] += delta;
  refreshLead(state);
}

/** Clears the last run that a play of `half` scored, with its credit to the runner and batter. */
function cancelLastRun(team: TeamState, half: HalfInning): RunCharge | undefined {
  const entry = half.entries.findLast(({ moves }) => moves.some(({ run }) => run));
  const move = entry?.moves.findLast(({ run }) => run);
  const run = move?.run;
  if (!entry || !run) return undefined;
  move.run = null;
  battingLine(team, move.player).runs -= 1;
  if (run.rbi && entry.appearance) {
    entry.appearance.rbi -= 1;
    battingLine(team, entry.appearance.batter).rbi -= 1;
  }
  return run;
}

function addRun(state: GameState, side: Side): void {
  const half = state.halves.findLast((candidate) => candidate.side === side);
  if (!half) return;
  const { pitcher } = state.teams[otherSide(side)];
  half.correctedRunPitchers.push(pitcher);
  countRun(state, half, { pitcher, earned: true }, 1);
}

function removeRun(state: GameState, side: Side): void {
  const half = state.halves.findLast((candidate) => candidate.side === side && candidate.runs > 0);
  if (!half) return;
  const pitcher = half.correctedRunPitchers.pop();
  const charge = pitcher ? { pitcher, earned: true } : cancelLastRun(state.teams[side], half);
  if (charge) countRun(state, half, charge, -1);
}

/**
 * Sets the score of `side` to `runs`. An added run goes to that side's latest half, as earned
 * against the opposing pitcher. The latest runs are removed first.
 */
export function correctScore(state: GameState, side: Side, runs: number): void {
  const difference = runs - state.score[side];
  for (let count = 0; count < Math.abs(difference); count++) {
    if (difference > 0) addRun(state, side);
    else removeRun(state, side);
  }
}
