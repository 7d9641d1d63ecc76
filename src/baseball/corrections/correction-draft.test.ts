import { expect, test } from 'vitest';
import { play } from '../scoring/testing/play';
import { setBaseRunner } from './base-runners';
import {
  buildCorrection,
  createCorrectionDraft,
  getPitchCount,
  setDraftRunners,
} from './correction-draft';

// us1 is on second, us2 is on first, and us3 is up at 1–0 after 9 pitches.
const game = play('BB BB b');
const draft = createCorrectionDraft(game.state);

test('a correction contains only the changed fields', () => {
  const edited = { ...draft, outs: 2, score: { us: 3, them: 0 } };
  expect(buildCorrection(game, edited)).toStrictEqual({ outs: 2, score: { us: 3 } });
});

test('a draft prefilled from a correction rebuilds it', () => {
  const correction = { strikes: 2, runners: [], score: { us: 1 }, slot: 4, pitches: 30 };
  expect(buildCorrection(game, createCorrectionDraft(game.state, correction))).toEqual(correction);
});

test('a longer count raises the pitch count', () => {
  expect(getPitchCount(game, { ...draft, balls: 3, strikes: 1 })).toBe(12);
});

test('the scorer can keep the pitch count despite a longer count', () => {
  expect(buildCorrection(game, { ...draft, balls: 3, pitches: 9 })).toEqual({
    balls: 3,
    pitches: 9,
  });
});

test('putting the batter on base brings up the next batter at 0–0', () => {
  const runners = setBaseRunner(draft.runners, 3, 'us3');
  expect(setDraftRunners(game.state, draft, runners)).toMatchObject({ slot: 3, balls: 0 });
});

test('a runner moved to an empty base leaves his old one', () => {
  expect(setBaseRunner(draft.runners, 3, 'us1')).toEqual([
    { base: 1, player: 'us2' },
    { base: 3, player: 'us1' },
  ]);
});

test('a runner moved to an occupied base swaps with its runner', () => {
  expect(setBaseRunner(draft.runners, 1, 'us1')).toEqual([
    { base: 1, player: 'us1' },
    { base: 2, player: 'us2' },
  ]);
});
