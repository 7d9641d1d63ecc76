import { castDraft, current, isDraft } from 'immer';
import { emptyBatting, emptyPitching, type BattingLine } from '../../stats/record';
import { otherSide, type PlayerId } from '../../vocabulary';
import type { GameState, Outing, TeamState } from '../state';

/** A part of the state as plain data, which is much quicker to read than an immer draft. */
export const snapshot = <Part>(part: Part): Part =>
  isDraft(part) ? current<Part>(castDraft(part)) : part;

export const offence = (state: GameState) => state.teams[state.battingSide];
export const defence = (state: GameState) => state.teams[otherSide(state.battingSide)];

/** The player's batting line, opened if this is his first part in the game. */
export function battingLine({ batting }: TeamState, player: PlayerId): BattingLine {
  const line = Object.hasOwn(batting, player) ? batting[player] : undefined;
  return line ?? (batting[player] = { ...emptyBatting(), games: 1 });
}

/** The pitcher's outing, opened if this is his first part in the game. */
export function outing({ outings }: TeamState, pitcher: PlayerId): Outing {
  const known = outings.findLast((candidate) => candidate.pitcher === pitcher);
  if (known) return known;
  const line = { ...emptyPitching(), games: 1 };
  const opened = { pitcher, line, pitchesByInning: [], pitchesByDay: {}, sequence: '' };
  outings.push(opened);
  return opened;
}

export const onMound = (state: GameState) => outing(defence(state), state.pitcher);

/** Adds pitches to the current inning. A negative `count` takes them from the latest innings. */
export function addPitches(state: GameState, pitcher: Outing, count: number): void {
  const { line, pitchesByInning, pitchesByDay } = pitcher;
  const { inning } = state.situation;
  line.pitches += count;
  pitchesByDay[state.day] = Math.max(0, (pitchesByDay[state.day] ?? 0) + count);
  while (pitchesByInning.length < inning) pitchesByInning.push(0);
  for (let index = inning - 1, left = count; index >= 0 && left !== 0; index--) {
    const total = (pitchesByInning[index] ?? 0) + left;
    pitchesByInning[index] = Math.max(0, total);
    left = Math.min(0, total);
  }
}

export function countPitch(state: GameState, kind: 'ball' | 'strike'): void {
  const pitcher = onMound(state);
  addPitches(state, pitcher, 1);
  state.turn.pitches += 1;
  pitcher.sequence += kind === 'ball' ? 'B' : 'S';
  if (kind === 'strike') pitcher.line.strikes += 1;
}
