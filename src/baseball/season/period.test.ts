import { expect, test } from 'vitest';
import { isInRange, seasonName, seasonOf, seasonRange, seasonsOf } from './period';

test.each([
  ['2027-01-01', 1, 2027, '2027', '2027-01-01', '2027-12-31'],
  ['2027-12-31', 1, 2027, '2027', '2027-01-01', '2027-12-31'],
  ['2028-03-31', 4, 2027, '2027–28', '2027-04-01', '2028-03-31'],
  ['2028-04-01', 4, 2028, '2028–29', '2028-04-01', '2029-03-31'],
  ['2028-02-29', 3, 2027, '2027–28', '2027-03-01', '2028-02-29'],
])('%s, with seasons from month %i, is in %i', (day, firstMonth, season, name, from, to) => {
  expect(seasonOf(day, firstMonth)).toBe(season);
  expect(seasonName(season, firstMonth)).toBe(name);
  expect(seasonRange(season, firstMonth)).toEqual({ from, to });
  expect(isInRange(day, { from, to })).toBe(true);
  expect(isInRange(day, seasonRange(season + 1, firstMonth))).toBe(false);
});

test('lists each season once, latest first', () => {
  expect(seasonsOf(['2025-05-01', '2027-05-01', '2025-06-01'], 1)).toEqual([2027, 2025]);
});
