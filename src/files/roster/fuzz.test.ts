import fc from 'fast-check';
import { expect, test } from 'vitest';
import { playerSchema } from '../../baseball/player';
import { mergeRoster, playersToSave } from './merge';
import { readRosterFile } from './read-roster';
import { GAMECHANGER, PLAIN, SAME_AS_PLAIN } from './testing/samples';

const SAMPLES = [PLAIN, GAMECHANGER, ...Object.values(SAME_AS_PLAIN)];
const INSERTS = [
  ...'",;|\t\n\r #/()-\0\u200B\uFFFD森',
  ...['NaN', '-1', '1e999', '1.5', 'null', '__proto__', 'Name', '['.repeat(300), 'x'.repeat(90)],
];

const mutation = fc.record({
  kind: fc.constantFrom('cut short', 'remove', 'repeat', 'insert', 'insert', 'flip'),
  at: fc.nat(9999),
  length: fc.integer({ min: 1, max: 40 }),
  insert: fc.constantFrom(...INSERTS),
});

function applyMutation(bytes, { kind, at, length, insert }) {
  const index = at % (bytes.length + 1);
  const [before, after] = [bytes.subarray(0, index), bytes.subarray(index)];
  const rest = {
    'cut short': [],
    remove: [after.subarray(length)],
    repeat: [after.subarray(0, length), after],
    insert: [Buffer.from(insert), after],
    flip: [Buffer.from([after[0] ^ length]), after.subarray(1)],
  }[kind];
  return Buffer.concat([before, ...rest]);
}

test('10,000 damaged files are each read as valid players or refused with a cause', async () => {
  const damaged = fc
    .tuple(fc.constantFrom(...SAMPLES), fc.array(mutation, { minLength: 1, maxLength: 4 }))
    .map(([sample, mutations]) => mutations.reduce(applyMutation, Buffer.from(sample)));
  let acceptedCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.noBias(damaged), async (bytes) => {
      const file = { name: 'roster.csv', size: bytes.length, bytes: async () => bytes };
      const { entries, refusal } = await readRosterFile(file);
      expect(Boolean(refusal)).toBe(entries.length === 0);

      const players = playersToSave(mergeRoster(entries, [], 'hs'), 'team', () => 'id');
      for (const player of players) {
        expect(playerSchema.parse(player).name).toBe(player.name);
        expect(player.name).not.toMatch(/[\p{Cc}\uFFFD]/u);
      }
      expect(playersToSave(mergeRoster(entries, players, 'hs'), 'team', () => 'id')).toEqual([]);
      if (!refusal) acceptedCount += 1;
    }),
    { seed: 7, numRuns: 10_000 },
  );
  expect(acceptedCount).toBeGreaterThan(5000);
});
