import { expect, test } from 'vitest';
import { sortRows } from './table-sort';

const itself = (value) => value;

test('a row without a value is last in both directions', () => {
  expect(sortRows([0.25, null, 1, 0], itself, true)).toEqual([1, 0.25, 0, null]);
  expect(sortRows([0.25, null, 1, 0], itself, false)).toEqual([0, 0.25, 1, null]);
});

test('names sort as a reader expects, whatever their accents', () => {
  expect(sortRows(['Zito', 'Ávila', 'de León'], itself, false)).toEqual([
    'Ávila',
    'de León',
    'Zito',
  ]);
});
