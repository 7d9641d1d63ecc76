import { occupiedBases, OUTS_PER_HALF } from '../../bases/bases';
import { otherSide, type Half, type Side } from '../../vocabulary';
import { canWalkOff } from '../plays/scene';
import { MOST_INNINGS } from '../rules';
import { placedOn } from '../runners';
import type { Ending, GameState, Runner, TeamState } from '../state';
import { offence, snapshot } from './lines';
import { clearCount, refreshMatchup, setRunners } from './order';

export const currentFrame = (state: GameState) => state.halves.length - 1;

export const halfInningOf = (frame: number): { inning: number; half: Half } => ({
  inning: Math.floor(frame / 2) + 1,
  half: frame % 2 === 0 ? 'top' : 'bottom',
});

export function refreshLead({ score, situation, battingSide }: GameState): void {
  situation.lead = score[battingSide] - score[otherSide(battingSide)];
}

/** The batters before the one due up, the latest of them on the lowest base. */
function tiebreakRunners({ lineup, dueUp }: TeamState, bases: number, pitcher: string): Runner[] {
  const previous = lineup.slice(1).flatMap((_, back) => {
    const slot = (dueUp + lineup.length - 1 - back) % lineup.length;
    const player = lineup[slot]?.player;
    return player ? { player, slot } : [];
  });
  return occupiedBases(bases).flatMap((base, index, all) => {
    const batter = previous[all.length - 1 - index];
    return batter ? { id: placedOn(base), ...batter, base, pitcher } : [];
  });
}

export function openHalf(state: GameState): void {
  const { inning, half } = halfInningOf(state.halves.length);
  const { isHome, rules } = snapshot(state.setup);
  const side = (half === 'bottom') === isHome ? 'us' : 'them';
  const tiebreak = rules.tiebreak && inning >= rules.tiebreak.fromInning ? rules.tiebreak : null;

  offence(state).leftOnBase += state.runners.length;
  state.battingSide = side;
  Object.assign(state.situation, { inning, half, outs: tiebreak?.outs ?? 0 });
  if (tiebreak) state.situation.tiebreak = { outs: tiebreak.outs, bases: tiebreak.bases };
  refreshLead(state);
  clearCount(state);
  refreshMatchup(state);
  const placed = tiebreak ? tiebreakRunners(offence(state), tiebreak.bases, state.pitcher) : [];
  setRunners(state, placed);
  state.halves.push({
    inning,
    half,
    side,
    runs: 0,
    correctedRunPitchers: [],
    begun: false,
    placed,
    entries: [],
  });
}

function leader({ score }: GameState): Side | null {
  if (score.us === score.them) return null;
  return score.us > score.them ? 'us' : 'them';
}

export function endGame(state: GameState, reason: Ending['reason'], winner = leader(state)): void {
  state.status = 'final';
  state.ending = { reason, winner };
  state.offer = null;
}

/** Whether `margin` decides the game as of `fromInning`, the trailing team having had its turn. */
function isDecided({ situation }: GameState, margin: number, fromInning: number): boolean {
  const { inning, half, outs, lead } = situation;
  if (inning < fromInning) return false;
  return (outs >= OUTS_PER_HALF && -lead >= margin) || (half === 'bottom' && lead >= margin);
}

function endingOnOffer(state: GameState): GameState['offer'] {
  const { runRules, ties } = snapshot(state.setup).rules;
  if (runRules.some(({ lead, afterInning }) => isDecided(state, lead, afterInning))) {
    return 'runRule';
  }
  const isComplete = canWalkOff(state.situation) && state.situation.outs >= OUTS_PER_HALF;
  return ties && isComplete ? 'tie' : null;
}

/** After outs or runs: ends the game or the half if it is over (rules 5.09(e) and 7.01). */
export function moveOn(state: GameState): void {
  const { innings, outs, lead } = state.situation;
  if (isDecided(state, 1, innings)) return endGame(state, lead > 0 ? 'walkOff' : 'regulation');
  state.offer = endingOnOffer(state);
  if (outs < OUTS_PER_HALF) return;
  if (state.halves.length < 2 * MOST_INNINGS) openHalf(state);
  else endGame(state, 'called');
}

/** Reopens a final game. One that was decided gets another inning before it can end again. */
export function playOn(state: GameState): void {
  const { situation } = state;
  if (state.status === 'final') {
    if (isDecided(state, 1, situation.innings)) situation.innings = situation.inning + 1;
    state.status = 'live';
    state.ending = null;
    moveOn(state);
  }
  state.offer = null;
}
