import { expect, test } from 'vitest';
import { loadGame } from '../scoring/game';
import { journalSchema } from '../scoring/journal';
import { sampleSeason } from './season';

const states = sampleSeason(new Date(2027, 4, 15)).games.map(
  (play) => loadGame(journalSchema.parse(play().journal)).state,
);

test('the sample has finished games, one in progress today and one to come', () => {
  expect(states.map(({ status }) => status)).toEqual([
    ...Array(6).fill('final'),
    'live',
    'scheduled',
  ]);
  expect(states[6].setup.date).toBe('2027-05-15');
  expect(states.flatMap(({ conflicts }) => conflicts)).toEqual([]);
});

test('it opens on a decision of ours, with answered calls behind it', () => {
  expect(states[6].battingSide).toBe('us');
  expect(states[6].runners).not.toEqual([]);
  const outcomes = states.flatMap(({ calls }) => calls.map(({ outcome }) => outcome));
  expect(outcomes).toEqual(expect.arrayContaining(['success', 'fail']));
});

test('in early January, all played games fall in the previous year', () => {
  const { games } = sampleSeason(new Date(2027, 0, 9));
  const getDate = (index) => loadGame(games[index]().journal).state.setup.date;
  expect([0, 6, 7].map(getDate)).toEqual(['2026-12-11', '2026-12-31', '2027-01-14']);
});
