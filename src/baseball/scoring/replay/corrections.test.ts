import { describe, expect, test } from 'vitest';
import { lineScore } from '../../stats/box-score';
import { changePitcher, correctState } from '../testing/gestures';
import { carryOn, play } from '../testing/play';
import { getBattingLine, getPitchingLine, getRunners } from '../testing/queries';

const correctGame = (script, correction) => carryOn(play(script), correctState(correction));

describe('the count', () => {
  test('is set', () => {
    const { situation } = correctGame('b', { balls: 3, strikes: 1 }).state;
    expect(situation).toMatchObject({ balls: 3, strikes: 1 });
  });

  test.each([
    ['a higher count adds the missed pitches', 'b', { balls: 3, strikes: 1 }, 4],
    ['a ball changed to a strike adds no pitch', 'b b', { balls: 1, strikes: 1 }, 2],
    ['a lower count removes no pitch', 'b b', { balls: 1 }, 2],
    ['a lower count on another batter adds its pitches', 'b b b', { slot: 1, balls: 1 }, 4],
    ['an explicit pitch count takes precedence', 'b', { balls: 3, pitches: 40 }, 40],
  ])('%s', (_name, script, correction, expected) => {
    expect(getPitchingLine(correctGame(script, correction), 'themP').pitches).toBe(expected);
  });
});

test('added outs are credited to the pitcher', () => {
  expect(getPitchingLine(correctGame('', { outs: 2 }), 'themP').outs).toBe(2);
});

describe('a run limit', () => {
  const game = correctGame('K HR*5', { endHalf: true, runLimit: true });

  test('ends the half', () => {
    expect(game.state.situation).toMatchObject({ half: 'bottom', outs: 0 });
  });

  test('credits the pitcher with only the outs that he made', () => {
    expect(getPitchingLine(game, 'themP').outs).toBe(1);
  });
});

test('a removed out is taken from the last pitcher who recorded one', () => {
  const game = carryOn(play('K K'), changePitcher('themRelief'), correctState({ outs: 1 }));
  expect(getPitchingLine(game, 'themP').outs).toBe(1);
});

test('ending the half brings the other team to bat', () => {
  const { situation } = correctGame('1B', { endHalf: true }).state;
  expect(situation).toMatchObject({ half: 'bottom', outs: 0, bases: 0 });
});

describe('the runners', () => {
  const runners = [{ base: 3, player: 'us9' }];

  test('replace all current runners', () => {
    expect(getRunners(correctGame('1B', { runners }))).toEqual({ 3: 'us9' });
  });

  test('score earned runs', () => {
    const game = carryOn(correctGame('', { runners }), '1B');
    expect(getPitchingLine(game, 'themP').earnedRuns).toBe(1);
  });

  test('score earned runs from a corrected base', () => {
    const game = carryOn(correctGame('1B', { runners: [{ base: 3, player: 'us1' }] }), 'SF K K');
    expect(getPitchingLine(game, 'themP').earnedRuns).toBe(1);
  });

  test('stay charged to the pitcher who is then relieved', () => {
    const game = carryOn(correctGame('', { runners }), changePitcher('themRelief'), '1B');
    expect(getPitchingLine(game, 'themP').runs).toBe(1);
  });

  test('cannot share a base', () => {
    const duplicates = [...runners, { base: 3, player: 'us8' }];
    expect(() => correctGame('', { runners: duplicates })).toThrow('Two runners are on one base.');
  });
});

describe('the score', () => {
  test('added runs go to the latest half of that team', () => {
    const { state } = correctGame('K*3', { score: { us: 2 } });
    expect(lineScore(state, 'us').innings[0]).toBe(2);
  });

  test('removed runs are taken from the pitcher', () => {
    const game = correctGame('HR HR', { score: { us: 1 } });
    expect(getPitchingLine(game, 'themP')).toMatchObject({ runs: 1, earnedRuns: 1 });
  });

  test('a removed run cannot become earned later', () => {
    const game = carryOn(correctGame('HR 3B PB', { score: { us: 1 } }), '1B');
    expect(getPitchingLine(game, 'themP')).toMatchObject({ runs: 1, earnedRuns: 1 });
  });

  test('a home lead in the last inning ends the game', () => {
    const game = carryOn(
      play('K*3', { rules: { innings: 1 } }),
      correctState({ score: { them: 1 } }),
    );
    expect(game.state.ending).toEqual({ reason: 'walkOff', winner: 'them' });
  });
});

describe('batting out of order', () => {
  const game = carryOn(correctGame('', { slot: 4 }), '1B');

  test('credits the player who batted', () => {
    expect(getBattingLine(game, 'us5').hits).toBe(1);
  });

  test('continues the order from that player (rule 6.03(b)(7))', () => {
    expect(game.state.batter).toBe('us6');
  });

  test('passes the count to the proper batter (rule 6.03(b)(2))', () => {
    expect(correctGame('b s', { slot: 4 }).state.situation).toMatchObject({ balls: 1, strikes: 1 });
  });
});

test('a reset count clears the pending strikeout of a replaced batter', () => {
  const game = carryOn(
    play('s s'),
    { type: 'pinchHit', player: 'usSub' },
    correctState({ slot: 1, strikes: 0 }),
    'K',
  );
  expect(getBattingLine(game, 'us2').strikeouts).toBe(1);
});
