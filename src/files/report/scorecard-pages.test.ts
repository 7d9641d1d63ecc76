import { expect, test } from 'vitest';
import { paginateColumns } from './scorecard-pages';

const paginateInnings = (innings) =>
  paginateColumns(innings.map((inning) => ({ inning, trips: [] }))).map((page) =>
    page.map(({ inning }) => inning),
  );

test('eleven columns fit one page', () => {
  expect(paginateInnings([1, 1, 2, 3, 4, 5, 6, 7, 8, 9, 9])).toHaveLength(1);
});

test('the columns of one inning stay on the same page', () => {
  expect(paginateInnings([1, 2, 3, 4, 5, 6, 6, 7, 8, 9, 10, 11])).toEqual([
    [1, 2, 3, 4, 5, 6, 6],
    [7, 8, 9, 10, 11],
  ]);
});

test('an inning wider than a page continues on the next', () => {
  expect(paginateInnings(Array(13).fill(1)).map((page) => page.length)).toEqual([11, 2]);
});
