import { describe, expect, test } from 'vitest';
import { average, decimal, inningsPitched } from '../format';
import { battingAverage, earnedRunAverage } from '../stats/rates';
import { changePitcher } from './testing/gestures';
import { carryOn, play } from './testing/play';
import { getBattingLine, getPitchingLine } from './testing/queries';

describe('a caught stealing for the third out', () => {
  const game = play('GO GO 1B b s CS GO*3');

  test('the same batter leads off the next inning at 0–0', () => {
    expect(game.state.batter).toBe('us4');
    expect(game.state.situation).toMatchObject({ inning: 2, balls: 0, strikes: 0 });
  });

  test('the batter has no plate appearance', () => {
    expect(getBattingLine(game, 'us4').plateAppearances).toBe(0);
  });

  test('the pitches count', () => {
    expect(getPitchingLine(game, 'themP').pitches).toBe(5);
  });
});

test('single, pinch runner, pickoff and home run score one run', () => {
  const game = carryOn(play('1B'), { type: 'pinchRun', base: 1, player: 'usSub' }, 'PO HR');
  expect(game.state.score.us).toBe(1);
});

describe('a tiebreak runner who is doubled home', () => {
  const game = play('K*6 2B', {
    rules: { innings: 1, tiebreak: { fromInning: 2, bases: 2, outs: 0 } },
  });

  test('gains a run and no second plate appearance', () => {
    expect(getBattingLine(game, 'us3')).toMatchObject({ runs: 1, plateAppearances: 1 });
  });

  test('is unearned', () => {
    expect(getPitchingLine(game, 'themP')).toMatchObject({ runs: 1, earnedRuns: 0 });
  });
});

describe('a strikeout after a pitching change at 2–2', () => {
  const game = carryOn(play('1B b b s s'), changePitcher('themRelief'), 's');

  test('is credited to the reliever', () => {
    expect(getPitchingLine(game, 'themRelief')).toMatchObject({
      strikeouts: 1,
      outs: 1,
      pitches: 1,
    });
  });

  test('leaves the pitches and line of the starter unchanged', () => {
    expect(getPitchingLine(game, 'themP')).toMatchObject({ strikeouts: 0, hits: 1, pitches: 5 });
  });
});

test('two outs and five earned runs are 0.2 IP and a 67.50 ERA', () => {
  const line = getPitchingLine(play('K K HR*5'), 'themP');
  expect(inningsPitched(line.outs)).toBe('0.2');
  expect(decimal(earnedRunAverage(line, 9), 2)).toBe('67.50');
});

test('catcher’s interference is a plate appearance with no at-bat and no average', () => {
  const line = getBattingLine(play('CI'), 'us1');
  expect(line).toMatchObject({ plateAppearances: 1, atBats: 0 });
  expect(average(battingAverage(line))).toBe('—');
});

test('a bases-loaded walk-off single in a tie is one run, one RBI and no out', () => {
  const game = play('K*3 BB*3 1B', { rules: { innings: 1 } });
  expect(game.state.score).toEqual({ us: 0, them: 1 });
  expect(getBattingLine(game, 'them4').rbi).toBe(1);
  expect(getPitchingLine(game, 'usP').outs).toBe(0);
});
