import { OUTS_PER_HALF } from '../../bases/bases';
import { otherSide, SIDES, type Side } from '../../vocabulary';
import type { EventOf } from '../events';
import { slotOf } from '../lineup';
import { correctedOnto, leadFirst } from '../runners';
import type { GameState, LogEntry, Runner } from '../state';
import { addOuts } from './apply-play';
import { refreshLead } from './innings';
import { addPitches, battingLine, countPitch, offence, onMound, outing } from './lines';
import { refreshMatchup, setRunners } from './order';

type CorrectionEvent = EventOf<'correction'>;

/** A longer count means pitches that were missed, and pitch limits must not be undercounted. */
function correctCount(state: GameState, correction: CorrectionEvent): void {
  const { situation } = state;
  const { balls = situation.balls, strikes = situation.strikes } = correction;
  const missed = balls + strikes - situation.balls - situation.strikes;
  for (let pitch = 0; pitch < missed; pitch++) {
    countPitch(state, pitch < balls - situation.balls ? 'ball' : 'strike');
  }
  Object.assign(situation, { balls, strikes });
}

/** A player who was on base already stays the same runner, charged to the same pitcher. */
function correctedRunners(
  state: GameState,
  { id, runners = [] }: CorrectionEvent,
  entry: LogEntry,
) {
  const team = offence(state);
  return runners
    .map(({ base, player }): Runner => {
      const known = entry.runners.find((runner) => runner.player === player);
      if (known) return { ...known, base };
      battingLine(team, player);
      const slot = slotOf(team, player) ?? entry.slot;
      return { id: correctedOnto(id, base), player, base, slot, pitcher: entry.pitcher };
    })
    .sort(leadFirst);
}

/**
 * Missed runs go to the side's latest half and, as earned, to the pitcher facing it. Runs that
 * never scored come off the latest halves and pitchers that have any.
 */
function correctScore(state: GameState, side: Side, runs: number): void {
  const halves = state.halves.filter((half) => half.side === side);
  const pitching = state.teams[otherSide(side)];
  for (; state.score[side] < runs; state.score[side] += 1) {
    const half = halves.at(-1);
    const { line } = outing(pitching, pitching.pitcher);
    if (half) half.runs += 1;
    line.runs += 1;
    line.earnedRuns += 1;
  }
  for (; state.score[side] > runs; state.score[side] -= 1) {
    const half = halves.findLast((candidate) => candidate.runs > 0);
    const line = pitching.outings.findLast((candidate) => candidate.line.runs > 0)?.line;
    if (half) half.runs -= 1;
    if (line) line.earnedRuns = Math.min(line.earnedRuns, (line.runs -= 1));
  }
  refreshLead(state);
}

export function applyCorrection(state: GameState, event: CorrectionEvent, entry: LogEntry): void {
  const { score, slot, pitches } = event;
  const outs = event.endHalf ? OUTS_PER_HALF : event.outs;
  correctCount(state, event);
  if (pitches !== undefined) {
    const pitcher = onMound(state);
    addPitches(state, pitcher, pitches - pitcher.line.pitches);
    pitcher.line.strikes = Math.min(pitcher.line.strikes, pitches);
  }
  if (event.runners) setRunners(state, correctedRunners(state, event, entry));
  for (const side of SIDES) correctScore(state, side, score?.[side] ?? state.score[side]);
  if (slot !== undefined) {
    offence(state).dueUp = slot;
    refreshMatchup(state);
  }
  if (outs !== undefined) addOuts(state, outs - state.situation.outs);
}
