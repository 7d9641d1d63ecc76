import { describe, expect, test } from 'vitest';
import { carryOn, play } from '../testing/play';
import { getPitchingLine, getRunners } from '../testing/queries';
import { getDroppedThirdCorrection } from './alternatives';

describe('a dropped third strike entered after strike three', () => {
  const applyCorrection = (game) => carryOn(game, getDroppedThirdCorrection(game).gesture);

  test('puts the batter who struck out on first', () => {
    expect(getRunners(applyCorrection(play('s s s')))).toEqual({ 1: 'us1' });
  });

  test('adds no pitch and no strikeout', () => {
    const line = getPitchingLine(applyCorrection(play('s s s')), 'themP');
    expect(line).toMatchObject({ pitches: 3, strikeouts: 1, outs: 0 });
  });

  test('reopens the half-inning that the strikeout ended', () => {
    expect(applyCorrection(play('K*3')).state.situation).toMatchObject({ half: 'top', outs: 2 });
  });

  test.each([
    ['first base was occupied with no outs', '1B K'],
    ['the next batter has seen a pitch', 'K b'],
    ['strike three was a foul bunt', 's s foulBunt'],
    ['the batter is already safe', 'droppedThird'],
  ])('is unavailable when %s', (_, script) => {
    expect(getDroppedThirdCorrection(play(script))).toBeNull();
  });
});
