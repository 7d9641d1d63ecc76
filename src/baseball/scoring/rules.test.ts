import { describe, expect, test } from 'vitest';
import { lineScore } from '../stats/box-score';
import { RULE_PRESETS } from './rules';
import { validateSetup } from './setup';
import { changePitcher } from './testing/gestures';
import { carryOn, play, testLineup, testSetup } from './testing/play';
import { getPitchingLine, getRunners } from './testing/queries';

const ONE_INNING = { rules: { innings: 1 } };

describe('the last inning', () => {
  test.each([
    ['an away lead after the bottom half', 'HR K*6', { reason: 'regulation', winner: 'us' }],
    ['a go-ahead run in the bottom half', 'K*3 HR', { reason: 'walkOff', winner: 'them' }],
    ['an away lead after the top half', 'HR K*3', null],
    ['a tied score', 'K*6', null],
  ])('ending after %s', (_name, script, expected) => {
    expect(play(script, ONE_INNING).state.ending).toEqual(expected);
  });

  test('a leading home team does not bat', () => {
    const { state } = play('K*3 HR K*6', { rules: { innings: 2 } });
    expect(lineScore(state, 'them').innings).toEqual([1, null]);
  });

  test('every run counts on a walk-off home run', () => {
    expect(play('K*3 BB*3 HR', ONE_INNING).state.score.them).toBe(4);
  });

  test('a final game can be extended by an inning', () => {
    const { state } = carryOn(play('HR K*6', ONE_INNING), { type: 'playOn' });
    expect(state).toMatchObject({ status: 'live', situation: { inning: 2, half: 'top' } });
  });
});

describe('the run rule', () => {
  const setup = { rules: { runRules: [{ lead: 2, afterInning: 2 }] } };

  test.each([
    ['before its inning', 'HR HR K*6', null],
    ['before the trailing home team bats', 'HR HR K*9', null],
    ['after the trailing home team bats', 'HR HR K*12', 'runRule'],
    ['after the trailing away team bats', 'K*3 HR HR K*6', 'runRule'],
    ['when the home team reaches the lead at bat', 'K*9 HR HR', 'runRule'],
    ['with a smaller lead', 'HR K*12', null],
    ['after the next pitch', 'HR HR K*12 b', null],
  ])('offer %s', (_name, script, offer) => {
    expect(play(script, setup).state).toMatchObject({ status: 'live', offer });
  });

  test('ends the game when accepted', () => {
    const game = carryOn(play('HR HR K*12', setup), { type: 'end', reason: 'runRule' });
    expect(game.state.ending).toEqual({ reason: 'runRule', winner: 'us' });
  });
});

describe('the tiebreak', () => {
  const startTiebreak = (bases, outs = 0) =>
    play('K*6', { rules: { innings: 1, tiebreak: { fromInning: 2, bases, outs } } });

  test('puts the previous batters on base', () => {
    expect(getRunners(startTiebreak(3))).toEqual({ 1: 'us3', 2: 'us2' });
  });

  test('does not credit its initial outs to the pitcher', () => {
    const game = carryOn(startTiebreak(7, 1), 'K K');
    expect(getPitchingLine(game, 'themP').outs).toBe(5);
  });

  test('lets the scorer choose other runners', () => {
    const runners = [{ base: 2, player: 'us9' }];
    const game = carryOn(startTiebreak(3), { type: 'chooseTiebreakRunners', runners });
    expect(getRunners(game)).toEqual({ 1: 'us3', 2: 'us9' });
  });

  test('charges its runners to the pitcher who starts the half', () => {
    const game = carryOn(startTiebreak(2), changePitcher('themRelief'), 'HR');
    expect(getPitchingLine(game, 'themRelief')).toMatchObject({ runs: 2, earnedRuns: 1 });
  });
});

describe('early endings', () => {
  test('a tie is offered after the last inning where the rules allow it', () => {
    expect(play('K*6', { rules: { innings: 1, ties: true } }).state.offer).toBe('tie');
  });

  test('a tie is rejected when the scores differ', () => {
    expect(() => carryOn(play('HR'), { type: 'end', reason: 'tie' })).toThrow('not tied');
  });

  test.each(['called', 'timeLimit'])('reason %s awards the game to the leader', (reason) => {
    const game = carryOn(play('HR K*6'), { type: 'end', reason });
    expect(game.state.ending).toEqual({ reason, winner: 'us' });
  });

  test('a half with no event is blank in the line score', () => {
    const { state } = carryOn(play('HR K*6'), { type: 'end', reason: 'called' });
    expect(lineScore(state, 'us').innings.slice(0, 2)).toEqual([1, null]);
  });

  test('a forfeit can award the game to the trailing team', () => {
    const game = carryOn(play('HR'), { type: 'end', reason: 'forfeit', winner: 'them' });
    expect(game.state.ending).toEqual({ reason: 'forfeit', winner: 'them' });
  });
});

describe('a suspended game', () => {
  const suspended = carryOn(play('1B b'), { type: 'suspend' });
  const resumed = carryOn(suspended, { type: 'resume', date: '2027-04-20' }, 's');

  test('rejects pitches', () => {
    expect(() => carryOn(suspended, 'b')).toThrow('The game is suspended.');
  });

  test('resumes with the same count and runners', () => {
    expect(resumed.state.situation).toMatchObject({ balls: 1, strikes: 1, bases: 1 });
  });

  test('counts pitches by the day on which they were thrown', () => {
    const { pitchesByDay } = resumed.state.teams.them.outings[0];
    expect(pitchesByDay).toEqual({ '2027-04-17': 2, '2027-04-20': 1 });
  });
});

describe('lineup size', () => {
  const createSetup = (batterCount, rules) =>
    testSetup({ rules, lineups: { us: testLineup('us', batterCount), them: testLineup('them') } });
  const setSlot = (slot, player) => ({
    type: 'substitute',
    side: 'us',
    changes: [{ slot, player, position: null }],
  });

  test.each([
    ['nine', 8, ['lineupSize']],
    ['nine', 10, ['lineupSize']],
    ['short', 8, []],
    ['short', 10, ['lineupSize']],
    ['everyone', 14, []],
  ])('rule %s with %i batters has errors %j', (lineupSize, batterCount, expected) => {
    const errors = validateSetup(createSetup(batterCount, { lineupSize }));
    expect(errors.map(({ name }) => name)).toEqual(expected);
  });

  test.each([8, 12])('an order of %i batters wraps to the first', (batterCount) => {
    const game = play(`HR*${batterCount}`, createSetup(batterCount, { lineupSize: 'everyone' }));
    expect(game.state.batter).toBe('us1');
  });

  test('a late arrival bats last', () => {
    const game = play('', createSetup(9, { lineupSize: 'everyone' }));
    expect(carryOn(game, setSlot(9, 'usLate'), 'HR*9').state.batter).toBe('usLate');
  });

  test('an empty slot is skipped by default', () => {
    expect(carryOn(play(), setSlot(1, null), 'K').state.batter).toBe('us3');
  });

  test('an empty slot is an out where the rules say so', () => {
    const game = play('HR*8', createSetup(8, { lineupSize: 'short', emptySlotIsOut: true }));
    const { state } = carryOn(game, { type: 'emptySlotOut' });
    expect(state).toMatchObject({ batter: 'us1', situation: { outs: 1 } });
  });
});

test.each(Object.values(RULE_PRESETS))('the $name preset is valid', ({ rules }) => {
  expect(validateSetup(testSetup({ rules }))).toEqual([]);
});
