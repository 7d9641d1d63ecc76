import { expect, test } from 'vitest';
import { sharesOf } from './shares';

test('a score difference of 0.15 gives shares in the ratio e to 1', () => {
  expect(sharesOf([0.15, 0])).toEqual([73, 27]);
});

test('the largest remainder gets the leftover point', () => {
  const scores = [50.3, 30.3, 19.4].map((percentage) => 0.15 * Math.log(percentage));
  expect(sharesOf(scores)).toEqual([50, 30, 20]);
});

test('equal remainders are resolved in input order', () => {
  expect(sharesOf([0, 0, 0])).toEqual([34, 33, 33]);
});

test('extreme scores do not overflow', () => {
  expect(sharesOf([1000, -1000])).toEqual([100, 0]);
});
