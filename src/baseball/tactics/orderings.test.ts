import { describe, expect, test } from 'vitest';
import { LOADED } from '../bases/bases';
import { BASE_OUT_STATES, FIRST, SECOND, THIRD } from '../expectancy/testing/fixtures';
import {
  BOTTOM_OF_NINTH,
  getAdvantage,
  getAdvice,
  LEVELS,
  STRONG_HITTER,
  WEAK_HITTER,
} from './testing/scenario';

const BUNTS = ['sacrificeBunt', 'safetyBunt', 'squeeze'];
const FAST = { speed: 5 };
const SLOW = { speed: 1 };

describe.each(LEVELS)('at level %s', (level) => {
  test.each([
    ['sacrificeBunt', { bases: FIRST }],
    ['sacrificeBunt', { bases: FIRST, outs: 1 }],
    ['sacrificeBunt', { bases: FIRST, strikes: 2 }],
    ['sacrificeBunt', { bases: FIRST, ...BOTTOM_OF_NINTH, lead: -2 }],
    ['steal', { bases: FIRST, runner: SLOW }],
    ['steal', { bases: FIRST, runner: SLOW, outs: 1 }],
    ['steal', { bases: FIRST, runner: SLOW, outs: 2 }],
    ['steal', { bases: FIRST, runner: SLOW, outs: 2, strikes: 2 }],
    ['steal', { bases: FIRST, runner: SLOW, ...BOTTOM_OF_NINTH }],
    ['delayedSteal', { bases: FIRST, runner: SLOW, outs: 2, strikes: 1 }],
    ['delayedSteal', { bases: FIRST, runner: SLOW, ...BOTTOM_OF_NINTH }],
    ['steal', { bases: SECOND, runner: FAST, balls: 3 }],
    ['steal', { bases: SECOND, outs: 1, ...BOTTOM_OF_NINTH }],
    ['steal', { bases: SECOND, outs: 2 }],
    ['steal', { bases: THIRD }],
    ['steal', { bases: THIRD, outs: 1 }],
    ['steal', { bases: THIRD, outs: 2 }],
    ['doubleSteal', { bases: LOADED, runner: FAST, outs: 2 }],
    ['squeeze', { bases: LOADED, batter: WEAK_HITTER }],
    ['doubleSteal', { bases: FIRST + THIRD, outs: 2, ...BOTTOM_OF_NINTH, batter: WEAK_HITTER }],
    ['doubleSteal', { bases: FIRST + THIRD, outs: 2, runner: SLOW, runsPerNine: 3 }],
    ['runAndHit', { bases: SECOND, outs: 2, balls: 3, strikes: 2 }],
    ['hitAndRun', { bases: SECOND, outs: 2, balls: 3, ...BOTTOM_OF_NINTH, batter: STRONG_HITTER }],
    ['hitAndRun', { bases: FIRST + THIRD, outs: 1, balls: 3, ...BOTTOM_OF_NINTH, lead: -1 }],
    ['safetyBunt', { bases: FIRST, balls: 3, strikes: 1, batter: WEAK_HITTER }],
    ['productiveOut', { bases: SECOND }],
    ['productiveOut', { bases: THIRD, outs: 1, strikes: 2 }],
    ['productiveOut', { bases: LOADED, strikes: 1, ...BOTTOM_OF_NINTH }],
    ['sacrificeFly', { bases: THIRD }],
    ['sacrificeFly', { bases: THIRD, outs: 1 }],
    ['pinchHitter', { batter: STRONG_HITTER, bench: [WEAK_HITTER] }],
    ['pinchHitter', { batter: {}, bench: [{}] }],
  ])('swinging away beats %s in %j', (tactic, scenario) => {
    expect(getAdvantage(tactic, { level, ...scenario })).toBeLessThan(0);
  });

  test.each([
    ['steal', { bases: FIRST, runner: FAST }],
    ['steal', { bases: FIRST, runner: FAST, outs: 1 }],
    ['steal', { bases: FIRST, runner: FAST, outs: 2 }],
    ['pinchHitter', { batter: WEAK_HITTER, bench: [STRONG_HITTER] }],
    ['sacrificeBunt', { bases: SECOND, ...BOTTOM_OF_NINTH, batter: WEAK_HITTER }],
    ['runAndHit', { bases: FIRST, outs: 2, balls: 3, strikes: 2 }],
  ])('%s is the best call in %j', (tactic, scenario) => {
    expect(getAdvice({ level, ...scenario }).best).toBe(tactic);
  });

  test.each([
    ['sacrificeBunt', FIRST, { batter: WEAK_HITTER }, { batter: STRONG_HITTER }],
    ['sacrificeBunt', SECOND, BOTTOM_OF_NINTH, { inning: 1 }],
    ['sacrificeBunt', FIRST, { strikes: 0 }, { strikes: 2 }],
    ['sacrificeBunt', FIRST, { balls: 0 }, { balls: 3, strikes: 1 }],
    ['sacrificeBunt', SECOND, { outs: 0 }, { outs: 1 }],
    ['sacrificeBunt', FIRST, { runsPerNine: 3 }, { runsPerNine: 9 }],
    ['safetyBunt', FIRST, { batter: FAST }, { batter: SLOW }],
    ['squeeze', THIRD, { outs: 1 }, { outs: 1, bases: LOADED }],
    ['squeeze', THIRD, { strikes: 0 }, { strikes: 2 }],
    ['slash', FIRST, { batter: { power: 1 } }, { batter: { power: 5 } }],
    ['slash', FIRST, { batter: { contact: 5 } }, { batter: { contact: 1 } }],
    ['slash', FIRST, { strikes: 0 }, { strikes: 2 }],
    ['hitAndRun', FIRST, { batter: { contact: 5 } }, { batter: { contact: 1 } }],
    ['hitAndRun', FIRST, { balls: 2, strikes: 1 }, { strikes: 2 }],
    ['hitAndRun', FIRST, { balls: 2, strikes: 1 }, { balls: 3 }],
    ['runAndHit', FIRST, { runner: FAST }, { runner: SLOW }],
    ['steal', FIRST, { balls: 0 }, { balls: 3 }],
    ['steal', FIRST, { batter: { power: 1 } }, { batter: { power: 5 } }],
    ['steal', FIRST, { runsPerNine: 3 }, { runsPerNine: 9 }],
    ['steal', FIRST, BOTTOM_OF_NINTH, { inning: 7, half: 'bottom' }],
    ['productiveOut', SECOND, { batter: WEAK_HITTER }, { batter: STRONG_HITTER }],
    ['sacrificeFly', THIRD, BOTTOM_OF_NINTH, { inning: 1 }],
  ])('%s with base mask %i compares better in %j than in %j', (tactic, bases, better, worse) => {
    const getRelativeScore = (scenario) => {
      const { tactics } = getAdvice({ level, bases, ...scenario });
      return tactics[tactic].score - tactics.swingAway.score;
    };
    expect(getRelativeScore(better)).toBeGreaterThan(getRelativeScore(worse));
  });

  const listBestCalls = (scenario) => [
    ...new Set(BASE_OUT_STATES.map((state) => getAdvice({ level, ...state, ...scenario }).best)),
  ];

  test.each([
    { strikes: 2, batter: WEAK_HITTER },
    { batter: STRONG_HITTER },
    { ...BOTTOM_OF_NINTH, lead: -3 },
  ])('no bunt is the best call in any base-out state in %j', (scenario) => {
    expect(listBestCalls(scenario).filter((tactic) => BUNTS.includes(tactic))).toEqual([]);
  });

  test.each([
    { ...BOTTOM_OF_NINTH, runner: SLOW },
    { ...BOTTOM_OF_NINTH, batter: STRONG_HITTER },
    { strikes: 2, batter: WEAK_HITTER },
  ])(
    'no slash, delayed steal or productive out is the best call in any state in %j',
    (scenario) => {
      const assumedTactics = ['slash', 'delayedSteal', 'productiveOut'];
      expect(listBestCalls(scenario).filter((tactic) => assumedTactics.includes(tactic))).toEqual(
        [],
      );
    },
  );

  test.each([{ balls: 3 }, { runner: SLOW }, { ...BOTTOM_OF_NINTH, lead: -6 }])(
    'swinging away is the best call in every base-out state in %j',
    (scenario) => {
      expect(listBestCalls(scenario)).toEqual(['swingAway']);
    },
  );
});

test.each([
  [-2, SLOW],
  [-2, FAST],
  [-3, SLOW],
  [-3, FAST],
])('with lead %i in the bottom of the ninth, runner %j does not steal', (lead, runner) => {
  expect(getAdvantage('steal', { ...BOTTOM_OF_NINTH, bases: FIRST, lead, runner })).toBeLessThan(0);
});

test.each(['top', 'bottom'])('the %s of the seventh of seven equals the ninth of nine', (half) => {
  const scenario = { half, bases: FIRST + THIRD, lead: -1 };
  expect(getAdvice({ ...scenario, innings: 7, inning: 7 })).toEqual(
    getAdvice({ ...scenario, innings: 9, inning: 9 }),
  );
});
