import { expect, test } from 'vitest';
import { carryOn, play } from '../scoring/testing/play';
import { resultMark } from './scorecard-marks';
import { reportOf } from './testing/report-of';

const cardOf = (game) => reportOf(game).teams.us.scorecard;
const tripsOf = (game) => cardOf(game).columns.flatMap(({ trips }) => trips);

test('a box follows its runner round the bases, saying what moved him', () => {
  expect(tripsOf(play('b s 1B SB WP 2B'))).toMatchObject([
    {
      result: '1B',
      count: { balls: 1, strikes: 1 },
      reached: 4,
      marks: { 2: 'SB', 3: 'WP', 4: '2' },
    },
    { result: '2B', reached: 2, rbi: 1, out: null },
  ]);
});

test('outs are numbered, the lead runner’s first', () => {
  expect(tripsOf(play('BB CS 1B DP'))).toMatchObject([
    { reached: 1, out: 1, marks: { 2: 'CS' } },
    { reached: 1, out: 2 },
    { reached: 0, out: 3, result: 'DP' },
  ]);
});

test('a caught ball is an out before the runner who is doubled off', () => {
  expect(tripsOf(play('1B LO(1-X B-X)')).map(({ out }) => out)).toEqual([2, 1]);
});

test('batting around takes another column, and the next inning its own', () => {
  const { columns } = cardOf(play('HR*8 K*3 K*3 K'));
  expect(columns.slice(0, 3).map(({ inning, trips }) => [inning, trips.length])).toEqual([
    [1, 9],
    [1, 2],
    [2, 1],
  ]);
  expect(columns).toHaveLength(10);
});

test('a tiebreak runner starts on his base, in his own row, with no turn at bat', () => {
  const rules = { innings: 1, tiebreak: { fromInning: 2, bases: 2, outs: 0 } };
  const [placed] = cardOf(play('K*6 2B', { rules })).columns[1].trips;
  expect(placed).toMatchObject({ slot: 2, result: 'TB', count: null, start: 2, reached: 4 });
});

test('a runner put on by a correction gets a box', () => {
  const correction = { runners: [{ base: 3, player: 'us9' }] };
  const [missed] = tripsOf(carryOn(play(), { type: 'correct', correction }, '1B'));
  expect(missed).toMatchObject({ slot: 8, result: '?', start: 3, reached: 4 });
});

test('substitutes are listed in their slot, and marked where they came in', () => {
  const game = carryOn(
    play('K*6 1B'),
    { type: 'pinchRun', base: 1, player: 'legs' },
    { type: 'pinchHit', player: 'bat' },
    { type: 'changePitcher', side: 'them', player: 'arm' },
    'K K',
  );
  expect(cardOf(game).slots[4]).toMatchObject([
    { name: 'us5', enteredInning: null },
    { name: 'bat', enteredInning: 2 },
  ]);
  expect(tripsOf(game).slice(3)).toMatchObject([
    { relievedAt: 1, isNewBatter: false, isNewPitcher: false },
    { isNewBatter: true, isNewPitcher: true },
    { isNewBatter: false, isNewPitcher: false },
  ]);
});

test('a fielder is written by his number', () => {
  expect([
    resultMark('flyOut', 'CF'),
    resultMark('error', 'SS'),
    resultMark('single', 'LF'),
  ]).toEqual(['F8', 'E6', '1B']);
});

test('a batter put out stretching a double is drawn to second base', () => {
  expect(tripsOf(play('2B(B-X)'))).toMatchObject([{ result: '2B', reached: 2, out: 1 }]);
});

test('a run is marked earned or unearned', () => {
  expect(tripsOf(play('E HR')).map(({ run }) => run.earned)).toEqual([false, true]);
});

test('a run removed by a score correction is not marked', () => {
  const game = carryOn(play('HR'), { type: 'correct', correction: { score: { us: 0 } } });
  expect(tripsOf(game)).toMatchObject([{ run: null }]);
});

test('an inning totals its hits and errors, and its runners left once it is over', () => {
  expect(cardOf(play('E(B-1) 1B(1-2 B-1) K*6 BB')).inningTotals).toEqual([
    { inning: 1, hits: 1, errors: 1, leftOnBase: 2 },
    { inning: 2, hits: 0, errors: 0, leftOnBase: null },
  ]);
});

test('a reliever is listed with the inning and slot of his first batter', () => {
  const game = carryOn(play('K*7'), { type: 'changePitcher', side: 'them', player: 'them10' }, 'K');
  expect(cardOf(game).pitchers).toMatchObject([
    { name: 'themP', inning: 1, slot: 0 },
    { name: 'them10', inning: 2, slot: 4 },
  ]);
});

test('a starter who re-enters has totals on his first line only', () => {
  const game = carryOn(
    play(),
    { type: 'pinchHit', player: 'us10' },
    '1B',
    { type: 'pinchRun', base: 1, player: 'us1', anyway: true },
    'HR',
  );
  expect(cardOf(game).slots[0]).toMatchObject([
    { name: 'us1', line: { hits: 0, runs: 1 } },
    { name: 'us10', line: { hits: 1, runs: 0 } },
    { name: 'us1', line: null },
  ]);
});
