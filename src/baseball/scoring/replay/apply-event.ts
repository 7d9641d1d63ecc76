import { OUTS_PER_HALF } from '../../bases/bases';
import type { GameEvent } from '../events';
import { sceneOf } from '../log';
import { isBatterResult } from '../results';
import type { Conflict, GameState, HalfInning, LogEntry } from '../state';
import { applyCall, closeCalls, settleCalls } from './apply-call';
import { applyCorrection } from './apply-correction';
import { applyStandIn, applySubstitution, takeTheField } from './apply-lineup';
import { addOuts, applyPitch, applyPlay, judgeEarnedRuns } from './apply-play';
import { conflictOf, isPartOfAHalf, unfinishedHalf } from './conflicts';
import { currentFrame, endGame, moveOn, playOn } from './innings';
import { snapshot } from './lines';
import { openEntry } from './open-entry';
import { nextBatter } from './order';
import { revertScore } from './revert-score';

/** Closes halves that an edit has left short, so that later plays stay with their own team. */
function catchUp(state: GameState, event: GameEvent): Conflict | null {
  const isBehind = () => state.status === 'live' && currentFrame(state) < event.frame;
  if (!isPartOfAHalf(event) || !isBehind()) return null;
  const conflict = unfinishedHalf(state, event);
  closeCalls(state);
  while (isBehind()) {
    state.situation.outs = OUTS_PER_HALF;
    moveOn(state);
  }
  return conflict;
}

function apply(state: GameState, entry: LogEntry, half: HalfInning): void {
  const { event } = entry;
  switch (event.type) {
    case 'pitch':
      return applyPitch(state, event.call);
    case 'play':
      if (entry.batter) applyPlay(state, event, entry, half, entry.batter);
      return;
    case 'emptySlot':
      addOuts(state, 1);
      return nextBatter(state);
    case 'substitution':
      return applySubstitution(state, event, entry);
    case 'standIn':
      return applyStandIn(state, event, entry);
    case 'correction':
      return applyCorrection(state, event, entry);
    case 'call':
      return applyCall(state, event, entry);
    case 'start':
      return takeTheField(state);
    case 'end':
      if (event.reason === 'reverted') revertScore(state);
      return endGame(state, event.reason, event.reason === 'forfeit' ? event.winner : undefined);
    case 'suspend':
      state.status = 'suspended';
      return;
    case 'resume':
      state.status = 'live';
      state.day = event.date ?? state.day;
      return;
    case 'decisions':
      state.decisions = { win: event.win, loss: event.loss, save: event.save };
  }
}

/** What comes of an event once it is in the log, which may be a new half. */
function followUp(state: GameState, entry: LogEntry, half: HalfInning): void {
  const { event, before, after } = entry;
  if (isPartOfAHalf(event) || event.type === 'substitution') half.begun = true;
  if (event.type === 'pitch' || event.type === 'play') state.offer = null;
  if (event.type === 'play') {
    judgeEarnedRuns(state, half);
    settleCalls(state, entry);
  }
  if (event.type === 'playOn') playOn(state);
  const changesOutsOrLead = after.outs !== before.outs || after.lead !== before.lead;
  if (changesOutsOrLead && event.type !== 'end') moveOn(state);
  if (after.outs >= OUTS_PER_HALF || state.status === 'final') closeCalls(state);
}

/** The batter of a play that does not fit has still had his turn, so later ones keep theirs. */
function skipTurn(state: GameState, event: GameEvent): void {
  const side = state.halves[event.frame]?.side;
  if (event.type !== 'play' || !isBatterResult(event.result) || state.status !== 'live') return;
  if (side === state.battingSide) return nextBatter(state);
  const team = side && state.teams[side];
  if (team) team.dueUp = (team.dueUp + 1) % team.lineup.length;
}

/** Applies one event, in place. One that does not fit is logged with its conflict. */
export function applyEvent(state: GameState, event: GameEvent): void {
  const gap = catchUp(state, event);
  const half = state.halves.at(-1);
  if (!half) return;
  const entry = openEntry(state, event);
  const conflict = conflictOf(state, sceneOf(entry), event);
  entry.applied = conflict === null;
  entry.conflict = gap ?? conflict;
  if (entry.conflict) state.conflicts.push(entry.conflict);
  half.entries.push(entry);
  if (!entry.applied) return skipTurn(state, event);

  apply(state, entry, half);
  entry.after = { ...snapshot(state.situation) };
  entry.score = { ...snapshot(state.score) };
  followUp(state, entry, half);
}
