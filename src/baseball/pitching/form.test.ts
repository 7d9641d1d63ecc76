import { expect, test } from 'vitest';
import { strikeRates, timeThroughOrder } from './form';

test('has no recent rate before the fifteenth pitch', () => {
  expect(strikeRates({ sequence: '' })).toEqual({ game: null, recent: null, isFading: false });
  expect(strikeRates({ sequence: 'SSSB' })).toEqual({ game: 0.75, recent: null, isFading: false });
});

test('sees a pitcher lose the zone', () => {
  const sequence = 'S'.repeat(15) + 'BBS'.repeat(5);
  expect(strikeRates({ sequence })).toEqual({ game: 20 / 30, recent: 5 / 15, isFading: true });
  expect(strikeRates({ sequence: 'BSS'.repeat(10) }).isFading).toBe(false);
});

test.each([
  [0, 9, 1],
  [8, 9, 1],
  [9, 9, 2],
  [18, 9, 3],
  [18, 12, 2],
])('after %i batters of an order of %i comes time %i', (faced, size, time) => {
  expect(timeThroughOrder(faced, size)).toBe(time);
});
