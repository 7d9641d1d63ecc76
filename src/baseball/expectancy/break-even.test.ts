import { expect, test } from 'vitest';
import { breakEven, leadSteal } from './break-even';
import { createSituation, FIRST, getExpectancy, SECOND, THIRD } from './testing/fixtures';

const getRuns = (overrides) => getExpectancy().runs(createSituation(overrides));
const getBreakEven = (overrides, steal, basis = 'runs') =>
  breakEven(getExpectancy(), createSituation(overrides), steal, basis);

test('the break-even is (now − caught) / (safe − caught)', () => {
  const now = getRuns({ bases: FIRST });
  const safe = getRuns({ bases: SECOND });
  const caught = getRuns({ outs: 1 });
  expect(getBreakEven({ bases: FIRST }, 'second')).toBeCloseTo((now - caught) / (safe - caught), 9);
});

test('a steal of home counts its run', () => {
  const expected = getRuns({ outs: 2, bases: THIRD }) / (1 + getRuns({ outs: 2 }));
  expect(getBreakEven({ outs: 2, bases: THIRD }, 'home')).toBeCloseTo(expected, 9);
});

test.each([null, 3, 6.53, 9])(
  'the break-even for third is lowest with one out and highest with two, at runsPerNine %s',
  (runsPerNine) => {
    const [noOuts, oneOut, twoOuts] = [0, 1, 2].map((outs) =>
      breakEven(
        getExpectancy(runsPerNine),
        createSituation({ outs, bases: SECOND }),
        'third',
        'runs',
      ),
    );
    expect(oneOut).toBeLessThan(noOuts);
    expect(noOuts).toBeLessThan(twoOuts);
  },
);

test('by wins, a tied bottom of the ninth lowers the break-even for second below 65%', () => {
  expect(getBreakEven({ inning: 9, half: 'bottom', bases: FIRST }, 'second', 'wins')).toBeLessThan(
    0.65,
  );
});

test('by wins, a three-run deficit in the ninth raises the break-even for second above 85%', () => {
  const situation = { inning: 9, half: 'bottom', bases: FIRST, lead: -3 };
  expect(getBreakEven(situation, 'second', 'wins')).toBeGreaterThan(0.85);
});

test.each([
  [0, null],
  [FIRST, 'second'],
  [FIRST + SECOND, 'third'],
  [FIRST + THIRD, 'home'],
])("with base mask %i the lead runner's steal is %s", (bases, expected) => {
  expect(leadSteal(bases)).toBe(expected);
});
