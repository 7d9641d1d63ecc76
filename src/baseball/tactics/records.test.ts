import { describe, expect, test } from 'vitest';
import { FIRST, SECOND, THIRD } from '../expectancy/testing/fixtures';
import {
  getAdvantage,
  getExplanation,
  getGain,
  getSuccessChance,
  LEVELS,
  STRONG_HITTER,
  WEAK_HITTER,
} from './testing/scenario';

const createCallRecord = (tactic, successes, attempts) => ({
  tactics: { [tactic]: { successes, attempts } },
});

describe('a record of calls', () => {
  test.each([
    ['sacrificeBunt', 'batter', FIRST],
    ['safetyBunt', 'batter', FIRST],
    ['squeeze', 'batter', THIRD],
    ['slash', 'batter', FIRST],
    ['hitAndRun', 'batter', FIRST],
    ['runAndHit', 'runner', FIRST],
    ['steal', 'runner', FIRST],
    ['delayedSteal', 'runner', FIRST],
    ['doubleSteal', 'runner', FIRST + SECOND],
    ['productiveOut', 'batter', SECOND],
    ['sacrificeFly', 'batter', THIRD],
  ])("%s weights the %s's record by n/(n+10)", (tactic, role, bases) => {
    const prior = getSuccessChance(tactic, { bases });
    const actual = getSuccessChance(tactic, { bases, [role]: createCallRecord(tactic, 4, 5) });
    expect(actual).toBeCloseTo((5 / 15) * (4 / 5) + (10 / 15) * prior, 9);
  });

  test('a recorded sacrifice raises its gain with runners on first and third', () => {
    const scenario = { bases: FIRST + THIRD, outs: 1, balls: 2, strikes: 1 };
    const batter = createCallRecord('sacrificeBunt', 1, 1);
    expect(getGain('sacrificeBunt', { ...scenario, batter })).toBeGreaterThan(
      getGain('sacrificeBunt', scenario),
    );
  });

  test("a steal record does not change the batter's chance of a single at a full count", () => {
    const getSingleChance = (runner) =>
      getExplanation('steal', { bases: FIRST, balls: 3, strikes: 2, runner }).outcomes.find(
        ({ label }) => label === 'Single',
      ).chance;
    expect(getSingleChance(createCallRecord('steal', 20, 20))).toBeCloseTo(getSingleChance({}), 9);
  });

  test('swinging away ignores its own calls', () => {
    const batter = createCallRecord('swingAway', 5, 5);
    expect(getGain('swingAway', { batter })).toBe(getGain('swingAway', {}));
  });

  test('a called steal that is also in the box score counts once', () => {
    const calls = createCallRecord('steal', 9, 10);
    const runner = { ...calls, batting: { steals: 9, caughtStealing: 1 } };
    expect(getSuccessChance('steal', { bases: FIRST, runner })).toBe(
      getSuccessChance('steal', { bases: FIRST, runner: calls }),
    );
  });

  test('a perfect steal record does not make a steal of home likely', () => {
    const runner = createCallRecord('steal', 30, 30);
    expect(getSuccessChance('steal', { bases: THIRD, runner })).toBeLessThan(0.35);
  });
});

describe('ratings give way to the record', () => {
  test('a runner rated 1 with 38 steals in 40 calls should steal', () => {
    const runner = { speed: 1, ...createCallRecord('steal', 38, 40) };
    expect(getAdvantage('steal', { bases: FIRST, runner })).toBeGreaterThan(0);
  });

  test('a runner rated 5 with 15 steals in 40 calls should not steal', () => {
    const runner = { speed: 5, ...createCallRecord('steal', 15, 40) };
    expect(getAdvantage('steal', { bases: FIRST, runner })).toBeLessThan(0);
  });

  test.each(LEVELS)('one single raises the chance of reaching base at level %s', (level) => {
    const batter = { batting: { atBats: 1, hits: 1 } };
    expect(getSuccessChance('swingAway', { level, batter })).toBeGreaterThan(
      getSuccessChance('swingAway', { level }),
    );
  });

  test.each([
    [{ atBats: 1, hits: 1 }, { balls: 3 }],
    [{ walks: 1 }, { strikes: 2 }],
  ])('the batting line %j raises the chance of reaching base at %j', (batting, count) => {
    expect(getSuccessChance('swingAway', { ...count, batter: { batting } })).toBeGreaterThan(
      getSuccessChance('swingAway', count),
    );
  });

  test('2,000 appearances remove over 80% of the effect of batting ratings', () => {
    const getRatingEffect = (batting) =>
      getGain('swingAway', { batter: { ...STRONG_HITTER, batting } }) -
      getGain('swingAway', { batter: { ...WEAK_HITTER, batting } });
    const batting = {
      atBats: 1820,
      hits: 450,
      doubles: 90,
      homeRuns: 60,
      walks: 180,
      strikeouts: 450,
    };
    expect(Math.abs(getRatingEffect(batting))).toBeLessThan(0.2 * getRatingEffect({}));
  });
});

describe('the explanation', () => {
  test('it separates the record from the prior', () => {
    const runner = createCallRecord('steal', 9, 10);
    expect(getExplanation('steal', { bases: FIRST, runner })).toMatchObject({
      record: { successes: 9, attempts: 10 },
      recordWeight: 0.5,
      priorChance: getSuccessChance('steal', { bases: FIRST }),
    });
  });

  test.each([
    ['steal', FIRST, 'measured'],
    ['steal', THIRD, 'assumed'],
    ['delayedSteal', FIRST, 'assumed'],
    ['slash', FIRST, 'assumed'],
    ['hitAndRun', FIRST, 'proxy'],
  ])('it labels %s with base mask %i as %s', (tactic, bases, expected) => {
    expect(getExplanation(tactic, { bases }).evidence).toBe(expected);
  });
});
