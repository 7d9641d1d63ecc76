import { expect, test } from 'vitest';
import { allowanceOf } from './allowance';
import { PITCH_LIMIT_PRESETS } from './pitch-limit';

const smart = PITCH_LIMIT_PRESETS.ages17to18.limit;
const fresh = { today: 0, week: 0 };

test('counts down to the next threshold and to the limit', () => {
  expect(allowanceOf(smart, fresh, 38)).toEqual({
    today: 38,
    week: 38,
    restDays: 1,
    threshold: { most: 45, left: 7 },
    cap: { rule: 'daily', most: 105, left: 67 },
  });
});

test('a threshold holds until it is passed', () => {
  expect(allowanceOf(smart, fresh, 30)).toMatchObject({ restDays: 0, threshold: { left: 0 } });
  expect(allowanceOf(smart, fresh, 81)).toMatchObject({ restDays: 4, threshold: null });
});

test('the first game of a doubleheader counts in the second', () => {
  expect(allowanceOf(smart, { today: 28, week: 28 }, 4)).toMatchObject({
    restDays: 1,
    cap: { left: 73 },
  });
});

test('the nearer limit binds, and hides a threshold that lies beyond it', () => {
  const both = { ...smart, weekly: 120 };
  expect(allowanceOf(both, fresh, 10).cap?.rule).toBe('daily');
  expect(allowanceOf(both, { today: 0, week: 100 }, 10)).toMatchObject({
    threshold: null,
    cap: { rule: 'weekly', most: 120, left: 10 },
  });
});

test('without a limit there is nothing to count down to', () => {
  expect(allowanceOf(PITCH_LIMIT_PRESETS.none.limit, fresh, 150)).toMatchObject({
    restDays: 0,
    threshold: null,
    cap: null,
  });
});
