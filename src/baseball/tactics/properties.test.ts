import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TACTICS } from '../vocabulary';
import {
  getAdvice,
  getExplanation,
  getSuccessChance,
  LEVELS,
  listAvailableTactics,
} from './testing/scenario';

const TOLERANCE = 1e-12;

const rating = fc.integer({ min: 1, max: 5 });
const attempts = fc
  .tuple(fc.nat(40), fc.nat(40))
  .map(([successes, failures]) => ({ successes, attempts: successes + failures }));
const batting = fc
  .record({
    singles: fc.nat(60),
    homeRuns: fc.nat(20),
    walks: fc.nat(40),
    strikeouts: fc.nat(80),
    steals: fc.nat(30),
    caughtStealing: fc.nat(30),
  })
  .map(({ singles, ...line }) => ({
    ...line,
    hits: singles + line.homeRuns,
    atBats: singles + line.homeRuns + 2 * line.strikeouts,
  }));
const player = fc.record({
  contact: rating,
  power: rating,
  speed: rating,
  bats: fc.constantFrom(null, 'L', 'R', 'S'),
  batting: fc.option(batting, { nil: undefined }),
  tactics: fc.dictionary(fc.constantFrom(...TACTICS), attempts),
});
const scenarios = fc.record({
  innings: fc.integer({ min: 1, max: 12 }),
  inning: fc.integer({ min: 1, max: 15 }),
  half: fc.constantFrom('top', 'bottom'),
  outs: fc.nat(2),
  bases: fc.nat(7),
  balls: fc.nat(3),
  strikes: fc.nat(2),
  lead: fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -30, max: 30 })),
  level: fc.constantFrom(...LEVELS),
  runsPerNine: fc.constantFrom(null, 1, 6.53, 25),
  batter: player,
  onDeck: player,
  runner: player,
  bench: fc.array(player, { maxLength: 2 }),
  pitcher: fc.record({ stuff: rating, control: rating, throws: fc.constantFrom(null, 'L', 'R') }),
  stealsAllowed: attempts,
});

function assertForAllScenarios(assertion) {
  fc.assert(fc.property(scenarios, assertion), { seed: 2024, numRuns: 50 });
}

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

const listExplanations = (scenario) =>
  listAvailableTactics(scenario).map(({ tactic }) => getExplanation(tactic, scenario));

function addSuccessToEveryTactic(profile) {
  const entries = TACTICS.map((tactic) => {
    const calls = profile.tactics[tactic] ?? { successes: 0, attempts: 0 };
    return [tactic, { successes: calls.successes + 1, attempts: calls.attempts + 1 }];
  });
  return { ...profile, tactics: Object.fromEntries(entries) };
}

test('the shares total 100', () => {
  assertForAllScenarios((scenario) => {
    expect(sumValues(listAvailableTactics(scenario).map(({ share }) => share))).toBe(100);
  });
});

test('the best call has the largest share', () => {
  assertForAllScenarios((scenario) => {
    const { best, tactics } = getAdvice(scenario);
    expect(tactics[best].share).toBe(Math.max(...Object.values(tactics).map(({ share }) => share)));
  });
});

test('every number is finite', () => {
  assertForAllScenarios((scenario) => {
    const { runExpectancy, winExpectancy, breakEven } = getAdvice(scenario);
    const numbers = [
      runExpectancy,
      winExpectancy,
      breakEven?.chance ?? 0,
      ...listAvailableTactics(scenario).flatMap(({ score, gain, successChance }) => [
        score,
        gain,
        successChance,
      ]),
    ];
    expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
  });
});

test("each tactic's outcome chances are a probability distribution", () => {
  assertForAllScenarios((scenario) => {
    for (const { outcomes } of listExplanations(scenario)) {
      const chances = outcomes.map(({ chance }) => chance);
      expect(Math.min(...chances)).toBeGreaterThan(0);
      expect(sumValues(chances)).toBeCloseTo(1, 9);
    }
  });
});

test("each tactic's gain is the expected value of its outcomes", () => {
  assertForAllScenarios((scenario) => {
    for (const { outcomes, gain } of listExplanations(scenario)) {
      expect(sumValues(outcomes.map(({ chance, value }) => chance * value))).toBeCloseTo(gain, 9);
    }
  });
});

test('one more recorded success never lowers a success chance', () => {
  assertForAllScenarios((scenario) => {
    const after = getAdvice({
      ...scenario,
      batter: addSuccessToEveryTactic(scenario.batter),
      runner: addSuccessToEveryTactic(scenario.runner),
    });
    for (const { tactic, successChance } of listAvailableTactics(scenario)) {
      expect(after.tactics[tactic].successChance, tactic).toBeGreaterThanOrEqual(successChance);
    }
  });
});

test('one more recorded success never lowers a gain', () => {
  assertForAllScenarios((scenario) => {
    const after = getAdvice({
      ...scenario,
      batter: addSuccessToEveryTactic(scenario.batter),
      runner: addSuccessToEveryTactic(scenario.runner),
    });
    for (const { tactic, gain } of listAvailableTactics(scenario)) {
      expect(after.tactics[tactic].gain, tactic).toBeGreaterThanOrEqual(gain - TOLERANCE);
    }
  });
});

test('one more single raises the chance of reaching base', () => {
  assertForAllScenarios((scenario) => {
    const { batting = { atBats: 0, hits: 0 } } = scenario.batter;
    const batter = {
      ...scenario.batter,
      batting: { ...batting, atBats: batting.atBats + 1, hits: batting.hits + 1 },
    };
    expect(getSuccessChance('swingAway', { ...scenario, batter })).toBeGreaterThan(
      getSuccessChance('swingAway', scenario),
    );
  });
});
