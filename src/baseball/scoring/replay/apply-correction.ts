import { OUTS_PER_HALF } from '../../bases/bases';
import { SIDES } from '../../vocabulary';
import type { EventOf } from '../events';
import { slotOf } from '../lineup';
import { correctedOnto, leadFirst } from '../runners';
import type { GameState, LogEntry, Runner } from '../state';
import { addOuts } from './apply-play';
import { correctScore } from './correct-score';
import { addPitches, battingLine, countPitch, defence, offence, onMound } from './lines';
import { clearCount, refreshMatchup, setRunners } from './order';

type CorrectionEvent = EventOf<'correction'>;

/** Counts the pitches that a higher count implies, so that pitch limits are not undercounted. */
function correctCount(state: GameState, correction: CorrectionEvent): void {
  const { situation } = state;
  const { dueUp } = offence(state);
  const { balls = situation.balls, strikes = situation.strikes, slot = dueUp } = correction;
  const isLowerCount = balls < situation.balls || strikes < situation.strikes;
  // Another batter with a lower count is a new plate appearance, so all its pitches are missing.
  if (slot !== dueUp && isLowerCount) clearCount(state);

  const missedBallCount = balls - situation.balls;
  const missedPitchCount = missedBallCount + strikes - situation.strikes;
  for (let index = 0; index < missedPitchCount; index++) {
    countPitch(state, index < missedBallCount ? 'ball' : 'strike');
  }
  Object.assign(situation, { balls, strikes });
}

/** Adds outs to the current pitcher, or removes them from the latest pitchers who have any. */
function correctOuts(state: GameState, outs: number): void {
  const { situation } = state;
  if (outs > situation.outs) addOuts(state, outs - situation.outs);
  while (situation.outs > outs) {
    const latestOuting = defence(state).outings.findLast(({ line }) => line.outs > 0);
    if (latestOuting) latestOuting.line.outs -= 1;
    situation.outs -= 1;
  }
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

export function applyCorrection(state: GameState, event: CorrectionEvent, entry: LogEntry): void {
  const { score, slot, pitches, endHalf, runLimit } = event;
  const outs = endHalf && !runLimit ? OUTS_PER_HALF : event.outs;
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
  if (outs !== undefined) correctOuts(state, outs);
  if (endHalf) state.situation.outs = OUTS_PER_HALF;
}
