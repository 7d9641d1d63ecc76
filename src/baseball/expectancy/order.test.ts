import { describe, expect, test } from 'vitest';
import { forceAdvance } from '../bases/bases';
import {
  BALL_STRIKE_COUNTS,
  BASE_OUT_STATES,
  createSituation,
  FIRST,
  getExpectancy,
  SECOND,
  THIRD,
} from './testing/fixtures';

const FLOAT_TOLERANCE = 1e-12;

const POSITIONS = BASE_OUT_STATES.flatMap((state) =>
  BALL_STRIKE_COUNTS.map((count) => ({ ...state, ...count, runs: 0 })),
);

const SCOREBOARDS = [1, 8, 9].flatMap((inning) =>
  ['top', 'bottom'].flatMap((half) =>
    [-10, -4, -3, -2, -1, 0, 1, 2, 9].map((lead) => ({ inning, half, lead })),
  ),
);

/** The positions one step better for the batting team, with any run scored in `runs`. */
function listImprovements(position) {
  const { outs, bases, balls, strikes } = position;
  const changes = [{ runs: 1 }];
  changes.push(balls < 3 ? { balls: balls + 1 } : { ...forceAdvance(bases), balls: 0, strikes: 0 });
  if (strikes > 0) changes.push({ strikes: strikes - 1 });
  if (outs > 0) changes.push({ outs: outs - 1 });
  for (const base of [FIRST, SECOND, THIRD]) {
    if (!(bases & base)) changes.push({ bases: bases + base });
  }
  if (bases & FIRST && !(bases & SECOND)) changes.push({ bases: bases - FIRST + SECOND });
  if (bases & SECOND && !(bases & THIRD)) changes.push({ bases: bases - SECOND + THIRD });
  if (bases & THIRD) changes.push({ bases: bases - THIRD, runs: 1 });
  return changes.map((change) => ({ ...position, ...change }));
}

const COMPARISONS = POSITIONS.map((position) => ({
  position,
  improvements: listImprovements(position),
}));

function findViolations(getValue) {
  return COMPARISONS.flatMap(({ position, improvements }) => {
    const value = getValue(position);
    return improvements
      .filter((improved) => getValue(improved) < value - FLOAT_TOLERANCE)
      .map((improved) => ({ position, improved }));
  });
}

describe.each([null, 1, 6.53, 25])('with runsPerNine %s', (runsPerNine) => {
  const expectancy = getExpectancy(runsPerNine);

  test('run expectancy has no order violation', () => {
    expect(findViolations((position) => position.runs + expectancy.runs(position))).toEqual([]);
  });

  test('win expectancy has no order violation', () => {
    for (const { inning, half, lead } of SCOREBOARDS) {
      const violations = findViolations(({ outs, bases, balls, strikes, runs }) =>
        expectancy.wins(
          createSituation({ inning, half, outs, bases, balls, strikes, lead: lead + runs }),
        ),
      );
      expect(violations, `${half} of inning ${inning}, lead ${lead}`).toEqual([]);
    }
  });
});
