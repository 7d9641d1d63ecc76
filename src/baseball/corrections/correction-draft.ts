import { outingOf } from '../pitching/outings';
import type { Correction } from '../scoring/events';
import { appendEntry, type Game } from '../scoring/game';
import { propose } from '../scoring/propose/propose';
import type { GameState } from '../scoring/state';
import { BASES, otherSide, SIDES, type Side } from '../vocabulary';
import { getBaseRunners, getPlayerOnBase, type BaseRunner } from './base-runners';

/** The values of the correction form. */
export interface CorrectionDraft {
  balls: number;
  strikes: number;
  outs: number;
  slot: number;
  runners: BaseRunner[];
  score: Record<Side, number>;
  /** Null until the scorer sets it. See `getPitchCount`. */
  pitches: number | null;
}

export function createCorrectionDraft(state: GameState, initial: Correction = {}): CorrectionDraft {
  return {
    balls: initial.balls ?? state.situation.balls,
    strikes: initial.strikes ?? state.situation.strikes,
    outs: initial.outs ?? state.situation.outs,
    slot: initial.slot ?? state.teams[state.battingSide].dueUp,
    runners: initial.runners ?? getBaseRunners(state),
    score: { ...state.score, ...initial.score },
    pitches: initial.pitches ?? null,
  };
}

/** The current pitcher's pitch count, including the pitches that the count in `draft` implies. */
export function getPitchCount(game: Game, { balls, strikes, slot }: CorrectionDraft): number {
  const proposal = propose(game, { type: 'correct', correction: { balls, strikes, slot } });
  const { state } = proposal.ok ? appendEntry(game, proposal.entry) : game;
  return outingOf(state, otherSide(state.battingSide), state.pitcher).line.pitches;
}

/** Contains only the changed fields, so that the others still follow an edit of an earlier play. */
export function buildCorrection(game: Game, draft: CorrectionDraft): Correction {
  const initial = createCorrectionDraft(game.state);
  const correction: Correction = {};
  for (const field of ['balls', 'strikes', 'outs', 'slot'] as const) {
    if (draft[field] !== initial[field]) correction[field] = draft[field];
  }
  for (const side of SIDES) {
    if (draft.score[side] !== initial.score[side]) {
      correction.score = { ...correction.score, [side]: draft.score[side] };
    }
  }
  const hasRunnerChange = BASES.some(
    (base) => getPlayerOnBase(draft.runners, base) !== getPlayerOnBase(initial.runners, base),
  );
  if (hasRunnerChange) correction.runners = draft.runners;
  if (draft.pitches !== null && draft.pitches !== getPitchCount(game, draft)) {
    correction.pitches = draft.pitches;
  }
  return correction;
}

export function isBatterOnBase({ teams, battingSide }: GameState, draft: CorrectionDraft) {
  const batter = teams[battingSide].lineup[draft.slot]?.player;
  return draft.runners.some(({ player }) => player === batter);
}

/** If `runners` include the batter, his appearance is over and the next slot is up at 0–0. */
export function setDraftRunners(state: GameState, draft: CorrectionDraft, runners: BaseRunner[]) {
  const updated = { ...draft, runners };
  if (!isBatterOnBase(state, updated)) return updated;
  const slotCount = state.teams[state.battingSide].lineup.length;
  return { ...updated, balls: 0, strikes: 0, slot: (draft.slot + 1) % slotCount };
}
