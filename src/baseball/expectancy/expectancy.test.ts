import { describe, expect, test } from 'vitest';
import { recordedRunsPerNine } from './scoring-level';
import { BASE_OUT_STATES, createSituation, getExpectancy, SECOND } from './testing/fixtures';

// Rows are outs, and columns are base masks.
const OBSERVED_MLB_RUNS = [
  [0.501, 0.903, 1.138, 1.511, 1.355, 1.823, 2.039, 2.39],
  [0.267, 0.534, 0.7, 0.939, 0.984, 1.184, 1.422, 1.638],
  [0.101, 0.227, 0.331, 0.459, 0.379, 0.511, 0.587, 0.818],
];
const OBSERVED_COLLEGE_RUNS = [
  [0.726, 1.211, 1.484, 1.939, 1.784, 2.205, 2.435, 2.935],
  [0.38, 0.717, 0.88, 1.2, 1.168, 1.456, 1.674, 2.002],
  [0.138, 0.3, 0.402, 0.575, 0.458, 0.622, 0.717, 0.993],
];

function computeMeanAbsoluteError(expectancy, observedRuns) {
  const errors = BASE_OUT_STATES.map(({ outs, bases }) =>
    Math.abs(expectancy.runs(createSituation({ outs, bases })) - observedRuns[outs][bases]),
  );
  return errors.reduce((sum, error) => sum + error) / errors.length;
}

const getWinExpectancy = (overrides) => getExpectancy().wins(createSituation(overrides));
const getLeverage = (overrides) => getExpectancy().leverage(createSituation(overrides));

describe('run expectancy', () => {
  test('the bundled table is within .02 runs of observed MLB play', () => {
    expect(computeMeanAbsoluteError(getExpectancy(), OBSERVED_MLB_RUNS)).toBeLessThan(0.02);
  });

  test('the table at 6.53 runs per nine is within .05 runs of observed college play', () => {
    expect(computeMeanAbsoluteError(getExpectancy(6.53), OBSERVED_COLLEGE_RUNS)).toBeLessThan(0.05);
  });

  test.each([1, 3, 6.53, 25])('nine innings rescaled to %d score that many runs', (runsPerNine) => {
    expect(9 * getExpectancy(runsPerNine).runs(createSituation())).toBeCloseTo(runsPerNine, 1);
  });
});

describe('win expectancy', () => {
  test('the visitors start at 47%', () => {
    expect(getWinExpectancy({})).toBeCloseTo(0.47, 2);
  });

  test('a walk-off is a certain win', () => {
    expect(getWinExpectancy({ inning: 9, half: 'bottom', lead: 1 })).toBe(1);
  });

  test('the last out while trailing is a certain loss', () => {
    expect(getWinExpectancy({ inning: 9, half: 'bottom', lead: -1, outs: 3 })).toBe(0);
  });

  test("the third out is worth the complement of the opponent's first pitch", () => {
    const afterThirdOut = getWinExpectancy({ inning: 5, half: 'top', lead: 2, outs: 3 });
    const opponent = getWinExpectancy({ inning: 5, half: 'bottom', lead: -2 });
    expect(afterThirdOut + opponent).toBeCloseTo(1, 4);
  });

  test('it is higher at 3–0 than at 0–2', () => {
    expect(getWinExpectancy({ balls: 3 })).toBeGreaterThan(getWinExpectancy({ strikes: 2 }));
  });

  test('it is looked up by innings remaining', () => {
    expect(getWinExpectancy({ innings: 7, inning: 6, lead: 1 })).toBe(
      getWinExpectancy({ innings: 9, inning: 8, lead: 1 }),
    );
  });

  test('a lead is worth more with fewer innings remaining', () => {
    expect(getWinExpectancy({ inning: 8, lead: 1 })).toBeGreaterThan(
      getWinExpectancy({ inning: 2, lead: 1 }),
    );
  });

  test('a deficit beyond the table uses the nearest entry', () => {
    expect(getWinExpectancy({ lead: -14 })).toBe(getWinExpectancy({ lead: -10 }));
  });

  test("the home team's tiebreak runner lowers the visitors' chance", () => {
    const extraInning = { inning: 10, bases: SECOND };
    const tiebreak = { outs: 0, bases: SECOND };
    expect(getWinExpectancy({ ...extraInning, tiebreak })).toBeLessThan(
      getWinExpectancy(extraInning),
    );
  });
});

describe('leverage', () => {
  test('it exceeds 2 in a tied bottom of the ninth', () => {
    expect(getLeverage({ inning: 9, half: 'bottom' })).toBeGreaterThan(2);
  });

  test('it is below 0.1 with a late eight-run lead', () => {
    expect(getLeverage({ inning: 8, lead: 8 })).toBeLessThan(0.1);
  });
});

describe('the recorded scoring level', () => {
  test('it is runs per 27 outs', () => {
    expect(recordedRunsPerNine(60, 270)).toBe(6);
  });

  test('it is null below the minimum sample', () => {
    expect(recordedRunsPerNine(12, 54)).toBeNull();
  });
});
