import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadGame } from '../../src/baseball/scoring/game';
import { scoredGameArbitrary } from '../../src/baseball/scoring/testing/arbitrary-game';
import { play } from '../../src/baseball/scoring/testing/play';
import { appendEntryInPlace } from './append-in-place';

test('appendEntryInPlace gives the same state as appendEntry', () => {
  const withoutRemovals = scoredGameArbitrary.filter(
    ({ journal }) => !journal.some(({ remove }) => remove),
  );
  for (const { journal, state } of fc.sample(withoutRemovals, { seed: 1, numRuns: 30 })) {
    const game = journal.slice(1).reduce(appendEntryInPlace, loadGame(journal.slice(0, 1)));
    expect(game.state).toEqual(state);
  }
});

test('appendEntryInPlace rejects a removal', () => {
  expect(() => appendEntryInPlace(play('b'), { remove: [2] })).toThrow('entry must append');
});
