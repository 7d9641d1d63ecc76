import { describe, expect, test } from 'vitest';
import { BASE_OUT_STATES, FIRST, SECOND, THIRD } from '../expectancy/testing/fixtures';
import {
  getAdvice,
  getSuccessChance,
  LEVELS,
  STRONG_HITTER,
  WEAK_HITTER,
} from './testing/scenario';

describe('availability', () => {
  const ANY_RUNNER = [1, 2, 3, 4, 5, 6, 7];
  const RUNNER_ON_THIRD = [4, 5, 6, 7];
  const OPEN_BASE_AHEAD = [1, 2, 3, 5];
  const TWO_RUNNERS = [3, 5, 6, 7];

  test.each([
    ['swingAway', [0, ...ANY_RUNNER], 2],
    ['sacrificeBunt', ANY_RUNNER, 1],
    ['safetyBunt', ANY_RUNNER, 1],
    ['squeeze', RUNNER_ON_THIRD, 1],
    ['slash', ANY_RUNNER, 1],
    ['hitAndRun', OPEN_BASE_AHEAD, 2],
    ['runAndHit', OPEN_BASE_AHEAD, 2],
    ['steal', ANY_RUNNER, 2],
    ['delayedSteal', ANY_RUNNER, 2],
    ['doubleSteal', TWO_RUNNERS, 2],
    ['productiveOut', ANY_RUNNER, 1],
    ['sacrificeFly', RUNNER_ON_THIRD, 1],
    ['pinchHitter', [0, ...ANY_RUNNER], 2],
  ])('%s needs a base mask in %j and at most %i outs', (tactic, baseMasks, maxOuts) => {
    const actual = BASE_OUT_STATES.filter(
      (state) => getAdvice({ ...state, bench: [{}] }).tactics[tactic].isAvailable,
    );
    const expected = BASE_OUT_STATES.filter(
      ({ outs, bases }) => outs <= maxOuts && baseMasks.includes(bases),
    );
    expect(actual).toEqual(expected);
  });

  test.each([
    ['pinchHitter', {}, 'Bench is empty'],
    ['squeeze', { bases: FIRST }, 'Needs a runner on third'],
    ['squeeze', { bases: THIRD, outs: 2 }, 'Not with two outs'],
  ])('%s in %j has share 0 and the reason "%s"', (tactic, scenario, reason) => {
    expect(getAdvice(scenario).tactics[tactic]).toMatchObject({ share: 0, reason });
  });
});

test.each([
  [{ inning: 6 }, 'runs'],
  [{ inning: 7, lead: 2 }, 'wins'],
  [{ inning: 7, lead: -3 }, 'runs'],
  [{ inning: 9, lead: -5 }, 'wins'],
  [{ inning: 9, lead: 3 }, 'runs'],
  [{ innings: 6, inning: 3 }, 'runs'],
  [{ innings: 6, inning: 4 }, 'wins'],
])('the basis in %j is %s', (scenario, expected) => {
  expect(getAdvice(scenario).basis).toBe(expected);
});

test.each([
  ['steal', 'runner-2'],
  ['delayedSteal', 'runner-2'],
  ['doubleSteal', 'runner-2'],
  ['runAndHit', 'runner-2'],
  ['hitAndRun', 'batter'],
  ['sacrificeBunt', 'batter'],
])('a %s call with runners on first and second names %s', (tactic, expected) => {
  expect(getAdvice({ bases: FIRST + SECOND }).tactics[tactic].playerId).toBe(expected);
});

test('the pinch hitter is the best hitter on the bench', () => {
  const { pinchHitter } = getAdvice({ bench: [WEAK_HITTER, STRONG_HITTER, {}] }).tactics;
  expect(pinchHitter.playerId).toBe('bench-1');
});

test('between equal bench hitters, the pinch hitter has the platoon advantage', () => {
  const scenario = { pitcher: { throws: 'L' }, bench: [{ bats: 'L' }, { bats: 'R' }] };
  expect(getAdvice(scenario).tactics.pinchHitter.playerId).toBe('bench-1');
});

test.each(LEVELS)('an average batter swinging away gains nothing at level %s', (level) => {
  expect(getAdvice({ level, bases: FIRST, strikes: 2 }).tactics.swingAway.gain).toBeCloseTo(0, 4);
});

test.each(LEVELS)('an average runner steals home one time in four at level %s', (level) => {
  expect(getSuccessChance('steal', { level, bases: THIRD })).toBeCloseTo(0.25, 9);
});

test('a steal at its break-even is too close to call', () => {
  expect(getAdvice({ bases: FIRST })).toMatchObject({ best: 'swingAway', tooClose: ['steal'] });
});

test('a clear best call has no close alternative', () => {
  expect(getAdvice({ bases: FIRST, runner: { speed: 5 } }).tooClose).toEqual([]);
});
