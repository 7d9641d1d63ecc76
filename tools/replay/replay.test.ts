import { spawnSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { RULING_COLUMNS } from '../mlb/columns';
import { LINE_COLUMNS } from './lines';
import { replayGames } from './replay-games';
import { GAME_ID, writeSeason, writeTable } from './testing/write-season';
import { validateSeason } from './validate-season';

const runReplay = (...args) =>
  spawnSync('npm', ['run', '-s', 'mlb:replay', '--', ...args], { encoding: 'utf8' });

const getReport = (lastPlay) => replayGames(writeSeason(lastPlay), [GAME_ID])[0];

test('--lines writes the box lines of a season that has no expected results', () => {
  const directory = writeSeason();
  const outputPath = join(directory, 'lines.csv');

  expect(runReplay(directory, '--lines', outputPath).status).toBe(0);
  const { data } = Papa.parse(readFileSync(outputPath, 'utf8'), { header: true });
  const pitcherLine = data.find(({ PLAYER_ID }) => PLAYER_ID === 'away1');
  expect(pitcherLine).toMatchObject({
    GAME_ID,
    TEAM_ID: 'AAA',
    P_OUT: '3',
    P_ER: '1',
    P_PITCH: '8',
  });
});

test('a difference from the expected lines exits 1 and names the column', () => {
  const directory = writeSeason();
  const line = { GAME_ID, TEAM_ID: 'HHH', PLAYER_ID: 'home4', B_HR: 2 };
  writeTable(directory, 'expected/lines', LINE_COLUMNS, [line]);
  writeTable(directory, 'expected/rulings', RULING_COLUMNS, []);

  const { status, stderr } = runReplay(directory);
  expect(status).toBe(1);
  expect(stderr).toContain(`${GAME_ID}: HHH home4 B_HR is 1, not 2`);
});

describe('tap counts', () => {
  test.each([
    ['plain pitches', {}, 20, 20],
    ['an automatic ball, which is under More', { PITCH_SEQ_TX: 'VX' }, 21, 20],
    ['an error entered in the editor', { ERR_CT: 1 }, 23, 20],
  ])('%s', (_name, lastPlay, taps, floor) => {
    expect(getReport(lastPlay).tally).toMatchObject({ taps, floor });
  });
});

test('a pitch after ball four uses a state correction', () => {
  expect(getReport({ PITCH_SEQ_TX: 'BBBBX' }).tally.corrections).toBe(1);
});

test('a play that the pads reject is reported with its game and EVENT_ID', () => {
  expect(getReport({ SF_FL: 'T' }).faults[0]).toContain(`${GAME_ID}: EVENT_ID 10`);
});

describe('season validation', () => {
  test('names a missing file', () => {
    const directory = writeSeason();
    rmSync(join(directory, 'subs.csv.gz'));
    expect(() => validateSeason(directory)).toThrow('subs.csv.gz does not exist');
  });

  test('names a file that is not gzip', () => {
    const directory = writeSeason();
    writeFileSync(join(directory, 'plays.csv.gz'), 'GAME_ID');
    expect(() => validateSeason(directory)).toThrow('plays.csv.gz is not a readable gzip file');
  });

  test('names a missing column', () => {
    const directory = writeSeason();
    writeTable(directory, 'subs', ['GAME_ID'], []);
    expect(() => validateSeason(directory)).toThrow('lacks required columns: EVENT_ID');
  });
});
