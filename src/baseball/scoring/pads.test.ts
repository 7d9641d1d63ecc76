import { describe, expect, test } from 'vitest';
import { BASE_MASKS, occupiedBases } from '../bases/bases';
import { MORE_PADS, PAD_NAMES, PITCH_PADS, RESULT_PAD_ROWS, RUNNER_PADS } from './pads';
import { alternatives } from './propose/alternatives';
import { padRefusal } from './propose/pad-refusal';
import { propose } from './propose/propose';
import { correctState } from './testing/gestures';
import { carryOn, play } from './testing/play';
import { getBattingLine, getPitchingLine, getRunners } from './testing/queries';

const SCREEN_PADS = [...PITCH_PADS, ...RESULT_PAD_ROWS.flat(), ...RUNNER_PADS, ...MORE_PADS];

const getAlternatives = (game) => alternatives(game, (player) => player);

function chooseAlternative(game, label) {
  const offered = getAlternatives(game);
  expect(offered.map((alternative) => alternative.label)).toContain(label);
  return carryOn(game, offered.find((alternative) => alternative.label === label).gesture);
}

test('every pad is on screen exactly once', () => {
  expect([...SCREEN_PADS].sort()).toEqual(Object.keys(PAD_NAMES).sort());
});

test.each([
  ['a foul with two strikes', 's s f f', { balls: 0, strikes: 2 }],
  ['an automatic ball and strike', 'autoBall autoStrike', { balls: 1, strikes: 1 }],
  ['a foul bunt with no strikes', 'foulBunt', { balls: 0, strikes: 1 }],
  ['a dropped foul', 'droppedFoul', { balls: 0, strikes: 1 }],
  ['a steal in mid-count', '1B b s SB', { balls: 1, strikes: 1 }],
  ['ball four', 's b b b b', { balls: 0, strikes: 0 }],
])('count after %s', (_name, script, expected) => {
  expect(play(script).state.situation).toMatchObject(expected);
});

test.each([
  ['a ball in play', 'b GO', 2],
  ['the BB pad at 1–1', 'b s BB', 5],
  ['the K pad at 1–1', 'b s K', 4],
  ['an intentional walk', 'IBB', 0],
  ['a walk on an automatic ball', 'b b b autoBall', 3],
  ['a strikeout on an automatic strike', 's s autoStrike', 2],
  ['a wild pitch, a balk and a pickoff', '1B b WP BK PO', 2],
  ['a dropped foul', 'droppedFoul', 1],
])('pitch count after %s', (_name, script, expected) => {
  expect(getPitchingLine(play(script), 'themP').pitches).toBe(expected);
});

test.each([
  ['a walk with first base open', '2B BB', { 1: 'us2', 2: 'us1' }],
  ['a walk with a force', '1B BB', { 1: 'us2', 2: 'us1' }],
  ['a wild pitch', '1B b WP', { 2: 'us1' }],
  ['a passed ball', '1B b PB', { 2: 'us1' }],
  ['a balk', 'BB BB BK', { 2: 'us2', 3: 'us1' }],
  ['a pickoff', '1B PO', {}],
  ['a steal on ball four', '2B BB SB', { 1: 'us2', 3: 'us1' }],
  ['defensive indifference', '1B indifference', { 2: 'us1' }],
  ['a dropped third strike', 'droppedThird', { 1: 'us1' }],
  ['a fielder’s choice', '1B FC', { 1: 'us2' }],
  ['a double play', '1B DP', {}],
  ['a sacrifice bunt', '1B SH', { 2: 'us1' }],
  ['batter’s interference', '1B batterInterference', { 1: 'us1' }],
])('default runners after %s', (_name, script, expected) => {
  expect(getRunners(play(script))).toEqual(expected);
});

test.each([
  ['an intentional walk', 'IBB', 'us1', { walks: 1, intentionalWalks: 1, atBats: 0 }],
  ['a hit batter', 'HBP', 'us1', { hitByPitch: 1, atBats: 0 }],
  ['a dropped third strike', 'droppedThird', 'us1', { strikeouts: 1, atBats: 1 }],
  ['a foul bunt with two strikes', 's s foulBunt', 'us1', { strikeouts: 1, bunts: 1 }],
  ['an error', 'E', 'us1', { atBats: 1, hits: 0, reachedOnError: 1 }],
  ['a steal', '1B SB', 'us1', { steals: 1 }],
  ['a caught stealing', '1B CS', 'us1', { caughtStealing: 1 }],
  ['a pickoff', '1B PO', 'us1', { caughtStealing: 0 }],
  ['defensive indifference', '1B indifference', 'us1', { steals: 0 }],
  ['a sacrifice fly', '3B SF', 'us2', { sacrificeFlies: 1, atBats: 0, rbi: 1 }],
  ['a sacrifice with the batter safe', '1B SH(1-2 B-1)', 'us2', { sacrificeBunts: 1, atBats: 0 }],
])('batting line after %s', (_name, script, player, expected) => {
  expect(getBattingLine(play(script), player)).toMatchObject(expected);
});

test.each([
  ['a wild pitch that advances two runners', 'BB BB WP', { wildPitches: 1 }],
  ['a passed ball', '1B PB', { wildPitches: 0 }],
  ['a balk', '1B BK', { balks: 1 }],
  ['a dropped third strike', 'droppedThird', { strikeouts: 1, outs: 0, wildPitches: 1 }],
  ['a triple play', 'BB BB TP', { outs: 3 }],
])('pitching line after %s', (_name, script, expected) => {
  expect(getPitchingLine(play(script), 'themP')).toMatchObject(expected);
});

test.each(['E', 'CI', 'droppedFoul'])('%s charges the fielding team one error', (script) => {
  expect(play(script).state.teams.them.errors).toBe(1);
});

test.each([
  ['steal', '', 'No one is on base.'],
  ['doublePlay', 'K K 1B', 'There are already two outs.'],
  ['sacrificeFly', '1B', 'A sacrifice fly needs a runner who can score.'],
  ['triplePlay', '1B', 'A triple play needs two runners and no outs.'],
  ['droppedThird', '1B', 'With first base taken and fewer than two outs, the batter is out.'],
])('the %s pad is rejected after "%s"', (pad, script, reason) => {
  expect(propose(play(script), { type: 'pad', pad })).toEqual({ ok: false, reason });
});

describe('one-tap corrections', () => {
  test('move a runner to another base', () => {
    const game = chooseAlternative(play('1B 1B'), 'us1 to 3rd');
    expect(getRunners(game)).toEqual({ 1: 'us2', 3: 'us1' });
  });

  test('offer the default again after a correction', () => {
    const game = chooseAlternative(play('1B 1B'), 'us1 to 3rd');
    expect(getAlternatives(game)[0].label).toBe('us1 to 2nd');
  });

  test('add a steal to strike three', () => {
    const game = chooseAlternative(play('1B K'), 'us1 to 2nd (SB)');
    expect(getBattingLine(game, 'us1').steals).toBe(1);
  });

  test.each(['foulBunt', 'autoStrike'])('are not offered after a dead ball: %s', (pad) => {
    expect(getAlternatives(play(`1B s s ${pad}`))).toEqual([]);
  });

  test('count ball four of a pitched intentional walk', () => {
    const game = chooseAlternative(play('b b b IBB'), 'Ball four was pitched');
    expect(getPitchingLine(game, 'themP').pitches).toBe(4);
  });

  test('merge a run into the preceding hit, with its RBI', () => {
    const game = chooseAlternative(play('2B 1B(2-3 B-1) runScored'), 'Scored on the single');
    expect(getBattingLine(game, 'us2').rbi).toBe(1);
  });
});

describe.each([0, 1, 2])('with %i outs', (outs) => {
  test.each(BASE_MASKS)('every enabled pad and its corrections apply at base mask %i', (bases) => {
    const runners = occupiedBases(bases).map((base) => ({ base, player: `us${10 - base}` }));
    const game = carryOn(play(), correctState({ outs, runners }));
    for (const pad of SCREEN_PADS.filter((candidate) => !padRefusal(game.state, candidate))) {
      const tapped = carryOn(game, { type: 'pad', pad });
      expect(tapped.state.conflicts, pad).toEqual([]);
      for (const { label, gesture } of getAlternatives(tapped)) {
        expect(propose(tapped, gesture).ok, `${pad}: ${label}`).toBe(true);
      }
    }
  });
});
