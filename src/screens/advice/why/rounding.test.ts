import { expect, test } from 'vitest';
import { getMarginOverSwingAway, roundChances } from './rounding';

const getRoundedChances = (chances) =>
  roundChances(chances.map((chance) => ({ chance }))).map(({ chance }) => chance);

test('three equal chances are displayed with a total of 100%', () => {
  expect(getRoundedChances([1 / 3, 1 / 3, 1 / 3])).toEqual([0.333, 0.334, 0.333]);
});

test('an outcome that rounds to 0.0% is dropped', () => {
  expect(getRoundedChances([0.7, 0.0002, 0.2998])).toEqual([0.7, 0.3]);
});

test('the margin between gains displayed as +0.10 and −0.03 is 0.13', () => {
  const gains = { gain: 0.104, swingAwayGain: -0.034, basis: 'runs' };
  expect(getMarginOverSwingAway(gains)).toBeCloseTo(0.13, 9);
});
