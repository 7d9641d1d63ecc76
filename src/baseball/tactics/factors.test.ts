import { describe, expect, test } from 'vitest';
import { FIRST, THIRD } from '../expectancy/testing/fixtures';
import { TACTICS } from '../vocabulary';
import { getGain, getSuccessChance, STRONG_HITTER, WEAK_HITTER } from './testing/scenario';

const ALL_AVAILABLE = { bases: FIRST + THIRD, bench: [{}] };
const RUNNING_TACTICS = ['hitAndRun', 'runAndHit', 'steal', 'delayedSteal', 'doubleSteal'];
const BATTER_TACTICS = TACTICS.filter((tactic) => tactic !== 'pinchHitter');
const BUNTS = ['sacrificeBunt', 'safetyBunt', 'squeeze'];

const GOOD_BATTING = { atBats: 90, hits: 38, doubles: 9, homeRuns: 5, walks: 12, strikeouts: 10 };
const POOR_BATTING = { atBats: 98, hits: 12, doubles: 1, walks: 4, strikeouts: 40 };
const GOOD_PITCHING = { battersFaced: 100, hits: 12, walks: 4, strikeouts: 38 };
const POOR_PITCHING = { battersFaced: 100, hits: 33, homeRuns: 6, walks: 15, strikeouts: 8 };

/** The change in `getMetric` when the scenario goes from `before` to `after`. */
const getChange = (getMetric, tactic, before, after) =>
  getMetric(tactic, { ...ALL_AVAILABLE, ...after }) -
  getMetric(tactic, { ...ALL_AVAILABLE, ...before });

describe.each([
  ['batter power', BATTER_TACTICS, { batter: { power: 2 } }, { batter: { power: 4 } }],
  [
    'a better batting record',
    BATTER_TACTICS,
    { batter: { batting: POOR_BATTING } },
    { batter: { batting: GOOD_BATTING } },
  ],
  ['runner speed', TACTICS, { runner: { speed: 2 } }, { runner: { speed: 4 } }],
  ['a better hitter on deck', TACTICS, { onDeck: WEAK_HITTER }, { onDeck: STRONG_HITTER }],
  ['lower pitcher stuff', TACTICS, { pitcher: { stuff: 5 } }, { pitcher: { stuff: 1 } }],
  ['lower pitcher control', TACTICS, { pitcher: { control: 5 } }, { pitcher: { control: 1 } }],
  [
    'a worse pitching record',
    TACTICS,
    { pitcher: { pitching: GOOD_PITCHING } },
    { pitcher: { pitching: POOR_PITCHING } },
  ],
  [
    'the platoon advantage',
    BATTER_TACTICS,
    { pitcher: { throws: 'R' }, batter: { bats: 'R' } },
    { pitcher: { throws: 'R' }, batter: { bats: 'L' } },
  ],
])('%s', (_factor, tactics, before, after) => {
  test.each(tactics)('raises the gain of %s', (tactic) => {
    expect(getChange(getGain, tactic, before, after)).toBeGreaterThan(0);
  });
});

describe.each([
  [
    'batter contact',
    [...BUNTS, 'swingAway', 'slash', 'productiveOut', 'sacrificeFly'],
    { batter: { contact: 2 } },
    { batter: { contact: 4 } },
  ],
  ['batter speed', BUNTS, { batter: { speed: 2 } }, { batter: { speed: 4 } }],
  [
    'runner speed',
    [...RUNNING_TACTICS, ...BUNTS, 'sacrificeFly'],
    { runner: { speed: 2 } },
    { runner: { speed: 4 } },
  ],
  [
    'a higher rate of steals allowed',
    RUNNING_TACTICS,
    { stealsAllowed: { successes: 8, attempts: 20 } },
    { stealsAllowed: { successes: 19, attempts: 20 } },
  ],
  [
    'a better box-score steal rate',
    RUNNING_TACTICS,
    { runner: { batting: { steals: 4, caughtStealing: 6 } } },
    { runner: { batting: { steals: 10 } } },
  ],
  [
    'a right-handed pitcher',
    ['hitAndRun', 'runAndHit', 'steal', 'delayedSteal'],
    { pitcher: { throws: 'L' } },
    { pitcher: { throws: 'R' } },
  ],
  ['the high-school level', TACTICS, { level: 'mlb' }, { level: 'hs' }],
])('%s', (_factor, tactics, before, after) => {
  test.each(tactics)('raises the success chance of %s', (tactic) => {
    expect(getChange(getSuccessChance, tactic, before, after)).toBeGreaterThan(0);
  });
});

test('batter contact raises the success chance of hitAndRun with a lone runner on first', () => {
  const before = { bases: FIRST, batter: { contact: 2 } };
  const after = { bases: FIRST, batter: { contact: 4 } };
  expect(getChange(getSuccessChance, 'hitAndRun', before, after)).toBeGreaterThan(0);
});

test.each(TACTICS)('the count changes the gain of %s', (tactic) => {
  const hitters = { batter: STRONG_HITTER, bench: [STRONG_HITTER] };
  const change = getChange(getGain, tactic, { ...hitters, balls: 3 }, { ...hitters, strikes: 2 });
  expect(Math.abs(change)).toBeGreaterThan(0.0001);
});
