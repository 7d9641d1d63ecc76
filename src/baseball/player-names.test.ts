import { expect, test } from 'vitest';
import { shortName } from './player-names';

test.each([
  ['Haru Mori', '#7 Mori'],
  ['Bryan De La Cruz', '#7 De La Cruz'],
  ['J. D. Martinez', '#7 Martinez'],
  ['Michael A. Taylor', '#7 Taylor'],
  ['Haru M.', '#7 Haru M.'],
  ['佐々木 麟太郎', '#7 佐々木 麟太郎'],
])('shortName of %s is %s', (name, expected) => {
  expect(shortName({ name, number: 7 })).toBe(expected);
});
