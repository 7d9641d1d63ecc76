import { expect, test } from 'vitest';
import { allowanceOf } from './allowance';
import { PITCH_LIMIT_PRESETS } from './pitch-limit';
import { readinessOn } from './rest';
import { pitchWarning } from './warnings';

const { ages17to18, weekly500 } = PITCH_LIMIT_PRESETS;

function warningAt(pitches: number, workload = {}, limit = ages17to18.limit) {
  const before = readinessOn(limit, workload, '2027-04-17');
  return pitchWarning(allowanceOf(limit, before, pitches), before.resting);
}

test.each([0, 24, 31, 94])('says nothing at %i pitches', (pitches) => {
  expect(warningAt(pitches)).toBeNull();
});

test.each([
  [25, 'near', "5 pitches left before he needs 1 day's rest."],
  [44, 'near', "1 pitch left before he needs 2 days' rest."],
  [80, 'near', "One more pitch means 4 days' rest."],
  [95, 'near', '10 pitches left to the daily limit of 105.'],
  [105, 'stop', 'He has reached the daily limit of 105.'],
  [107, 'stop', '2 pitches over the daily limit of 105.'],
])('at %i pitches: %s, %s', (pitches, level, text) => {
  expect(warningAt(pitches)).toMatchObject({ level, text });
});

test('warns of the weekly limit', () => {
  const workload = { '2027-04-12': 230, '2027-04-15': 230 };
  expect(warningAt(33, workload, weekly500.limit)?.text).toBe(
    '7 pitches left to the seven-day limit of 500.',
  );
});

test('warns from the first pitch of a pitcher who should be resting', () => {
  expect(warningAt(0, { '2027-04-15': 70 })).toMatchObject({
    level: 'stop',
    text: 'Not rested until Apr 19. 70 pitches on Apr 15.',
  });
});
