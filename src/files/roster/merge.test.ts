import { expect, test } from 'vitest';
import { AVERAGE_RATINGS } from '../../baseball/player';
import { mergeRoster, playersToSave } from './merge';
import { readRoster } from './read-roster';
import { GAMECHANGER, PLAIN } from './testing/samples';

const merge = (text, players = []) => mergeRoster(readRoster(text).entries, players, 'hs');
function teamOf(text) {
  let count = 0;
  return playersToSave(merge(text), 'team', () => `p${++count}`);
}

test('importing twice changes nothing', () => {
  const changes = merge(PLAIN, teamOf(PLAIN));
  expect(changes.map(({ kind }) => kind)).toEqual(['unchanged', 'unchanged']);
  expect(playersToSave(changes, 'team', () => 'new')).toEqual([]);
});

test('knows a player under another spelling, and fills only what is blank', () => {
  const changes = merge(PLAIN, teamOf('22 TOMAS DARCY'));
  expect(changes).toMatchObject([
    { kind: 'added', player: { name: 'Ren Abe' } },
    { kind: 'updated', player: { id: 'p1', name: 'TOMAS DARCY', number: 22, bats: 'S' } },
  ]);
});

test("keeps the coach's ratings, notes and archiving", () => {
  const ratings = { ...AVERAGE_RATINGS, speed: 1 };
  const player = { ...teamOf(PLAIN)[0], ratings, notes: 'Sore knee', archived: true };
  expect(merge(GAMECHANGER, [player])[0]).toEqual({ kind: 'unchanged', player });
});

test('suggests ratings from the batting columns', () => {
  const [{ player }] = merge(GAMECHANGER);
  expect(player.ratings).toMatchObject({ contact: 5, speed: 4 });
});

test('keeps the default ratings for a sample of two at-bats', () => {
  const [, { player }] = merge(GAMECHANGER);
  expect(player.ratings).toEqual(AVERAGE_RATINGS);
});

test('tells namesakes apart by number', () => {
  expect(merge('4 Sam Lee L/L\n9 Sam Lee R/R', teamOf('9 Sam Lee'))).toMatchObject([
    { kind: 'added', player: { number: 4, bats: 'L' } },
    { kind: 'updated', player: { id: 'p1', number: 9, bats: 'R' } },
  ]);
});
