import { expect, test } from 'vitest';
import { readRoster } from './read-roster';

test.each([
  ['4 Ren Abe LHP', 'L'],
  ['4 Ren Abe lhp', 'L'],
  ['RHP Ren Abe #4', 'R'],
  ['4 Ren Abe (RHP)', 'R'],
  ['4 Ren Abe 1B/LHP', 'L'],
  ['4, Ren Abe, LHP', 'L'],
  ['4\tRen Abe\tSS/RHP', 'R'],
  ['No,Name,Pos\n4,Ren Abe,LHP', 'L'],
  ['No,Name,Throws,Role,Primary Position\n4,Ren Abe,,Player,RHP/OF', 'R'],
])('the position sets the throwing hand in %j', (text, expectedThrows) => {
  expect(readRoster(text).entries).toMatchObject([
    { name: 'Ren Abe', number: 4, bats: null, throws: expectedThrows },
  ]);
});

test.each([
  '4 Ren Abe LHP S/R',
  '4,Ren Abe,LHP,S/R',
  '4,Ren Abe,LHP,S,R',
  'Name,Pos,B/T\nRen Abe,LHP,S/R',
])('a stated throwing hand takes precedence over the position in %j', (text) => {
  expect(readRoster(text).entries).toMatchObject([{ name: 'Ren Abe', bats: 'S', throws: 'R' }]);
});

test.each(['4,Ren Abe,LHB,RHP', '4,Ren Abe,RHP,LHB', '4,Ren Abe,L,RHP'])(
  'a single hand beside the position is the batting side in %j',
  (text) => {
    expect(readRoster(text).entries).toMatchObject([{ bats: 'L', throws: 'R' }]);
  },
);

test.each([
  '4 Ren Abe P',
  '4 Ren Abe LHP/RHP',
  '4 Ren Abe (hits LHP)',
  'Name,Weak against\nRen Abe,LHP',
])('the throwing hand stays unset in %j', (text) => {
  expect(readRoster(text).entries).toMatchObject([{ throws: null }]);
});
