import { expect, test } from 'vitest';
import { idSchema } from '../baseball/ids';
import { randomId } from './random-id';

test('every byte gives a valid id, and no two symbols differ only by case', () => {
  const ids = Array.from({ length: 256 }, (_, byte) =>
    randomId((count) => new Uint8Array(count).fill(byte)),
  );

  for (const id of ids) expect(idSchema.parse(id)).toHaveLength(12);
  expect(new Set(ids.map((id) => id.toLowerCase())).size).toBe(32);
});
