import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { getExpectancy } from '../../src/baseball/expectancy/testing/fixtures';
import { TACTICS } from '../../src/baseball/vocabulary';
import { answer } from './answer';
import { readQuestion } from './question';

const getAnswer = (input) => answer(readQuestion(JSON.stringify(input)), getExpectancy());

test('an empty object describes the first pitch of a game', () => {
  expect(getAnswer({})).toMatchObject({
    re: expect.closeTo(0.5, 1),
    we: expect.closeTo(0.47, 2),
    breakEven: null,
    basis: 'runs',
  });
});

test('all 13 tactics are present', () => {
  expect(Object.keys(getAnswer({}).tactics)).toEqual(TACTICS);
});

test('an unavailable tactic has share 0 and score null', () => {
  expect(getAnswer({}).tactics.steal).toMatchObject({ share: 0, score: null });
});

test.each(['steal', 'sacrificeBunt'])('a recorded success raises the score of %s', (tactic) => {
  const before = getAnswer({ bases: 1 });
  const after = getAnswer({ bases: 1, record: { [tactic]: [1, 1] } });
  expect(after.tactics[tactic].score).toBeGreaterThan(before.tactics[tactic].score);
});

test.each([
  [{ outs: 3 }, 'outs'],
  [{ level: 'pro' }, 'level'],
  [{ runsPerNine: 0 }, 'runsPerNine'],
  [{ batter: { power: 6 } }, 'batter.power'],
  [{ record: { steal: [2, 1] } }, 'record.steal'],
  [{ strike: 1 }, 'strike'],
])('the error for %j names %s', (input, field) => {
  expect(() => getAnswer(input)).toThrow(field);
});

test('the command reports an invalid line at its index, continues and exits 1', () => {
  const { stdout, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'tools/advise/main.ts'],
    {
      input: 'not json\r\n\r\n{"runsPerNine":9}\r\n',
      encoding: 'utf8',
    },
  );
  const outputs = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(outputs).toMatchObject([{ error: expect.stringContaining('Line 1') }, { re: 1 }]);
  expect(status).toBe(1);
});
