import { describe, expect, test } from 'vitest';
import { reachedOn } from '../runners';
import { changePitcher, correctState, editPlay } from '../testing/gestures';
import { carryOn, play, TEST_ADVICE, testLineup, testSetup } from '../testing/play';
import { getBattingLine, getPitchingLine, getPlay, getRunners } from '../testing/queries';

const removePlay = (game, playIndex) =>
  carryOn(game, { type: 'remove', events: [getPlay(game, playIndex).id] });
const insertPad = (game, before, pad) =>
  carryOn(game, { type: 'insert', before: before.id, gesture: { type: 'pad', pad } });
const replaceWithPad = (game, event, pad) =>
  carryOn(game, { type: 'replace', event: event.id, gesture: { type: 'pad', pad } });
const editSetup = (game, overrides) =>
  carryOn(game, { type: 'editSetup', setup: testSetup(overrides) });
const applyFirstRepair = (game) => carryOn(game, game.state.conflicts[0].repair.gesture);
const getConflictReasons = (game) => game.state.conflicts.map(({ reason }) => reason);

describe('changing a play', () => {
  test('recomputes later earned runs', () => {
    const game = editPlay(play('1B HR'), 0, { type: 'result', result: 'error' });
    expect(getPitchingLine(game, 'themP')).toMatchObject({ hits: 1, runs: 2, earnedRuns: 1 });
  });

  test('lets later plays resolve a runner on another base', () => {
    const game = play('1B 1B(1-2 B-1) HR');
    const runner = reachedOn(getPlay(game, 0).id);
    const { state } = editPlay(game, 1, { type: 'send', runner, to: 3 });
    expect(state).toMatchObject({ conflicts: [], score: { us: 3 } });
  });

  test('reopens a game whose winning run no longer scores', () => {
    const game = play('K*3 HR', { rules: { innings: 1 } });
    expect(editPlay(game, -1, { type: 'result', result: 'triple' }).state.status).toBe('live');
  });
});

describe('replacing an event', () => {
  test('turns a foul into strike three', () => {
    const game = play('s s f');
    const replaced = replaceWithPad(game, game.events.at(-1), 'strike');
    expect(getBattingLine(replaced, 'us1').strikeouts).toBe(1);
  });

  test('keeps the runner for later plays', () => {
    const game = play('1B SB');
    expect(getRunners(replaceWithPad(game, getPlay(game, 0), 'walk'))).toEqual({ 2: 'us1' });
  });
});

describe('removing an out', () => {
  const game = removePlay(play('GO GO GO HR'), 0);

  test('keeps later plays with their team', () => {
    expect(game.state.score).toEqual({ us: 0, them: 1 });
  });

  test('reports the incomplete half', () => {
    expect(getConflictReasons(game)).toEqual(['Top 1st ended with 2 outs.']);
  });

  test('is repaired by ending the half', () => {
    expect(getConflictReasons(applyFirstRepair(game))).toEqual([]);
  });

  test('is repaired by inserting another out', () => {
    expect(getConflictReasons(insertPad(game, getPlay(game, -1), 'flyOut'))).toEqual([]);
  });
});

describe('removing the hit of a runner who later scores', () => {
  const game = removePlay(play('1B HR'), 0);

  test('reports the later play', () => {
    expect(getConflictReasons(game)).toEqual(['A runner in this play is not on base.']);
  });

  test('is repaired by removing that runner from the later play', () => {
    expect(applyFirstRepair(game).state).toMatchObject({ conflicts: [], score: { us: 1 } });
  });
});

test('the start event cannot be removed', () => {
  const game = play('1B');
  const start = game.events.find(({ type }) => type === 'start');
  expect(() => carryOn(game, { type: 'remove', events: [start.id] })).toThrow('cannot be removed');
});

describe('inserting', () => {
  test('a missed batter shifts later results down the order', () => {
    const game = play('HR');
    expect(getBattingLine(insertPad(game, getPlay(game, 0), 'flyOut'), 'us2').homeRuns).toBe(1);
  });

  test('a missed pitching change transfers later pitches', () => {
    const game = play('GO GO b');
    const gesture = changePitcher('themRelief');
    const inserted = carryOn(game, { type: 'insert', before: getPlay(game, 1).id, gesture });
    expect(getPitchingLine(inserted, 'themRelief')).toMatchObject({ pitches: 2, outs: 1 });
  });

  test('a runner before a home run is repaired by scoring him', () => {
    const game = play('HR');
    expect(applyFirstRepair(insertPad(game, getPlay(game, 0), 'single')).state.score.us).toBe(2);
  });

  test('an extra strike is repaired by changing the third to a foul', () => {
    const game = play('s s');
    const repaired = applyFirstRepair(insertPad(game, game.events.at(-2), 'strike'));
    expect(repaired.events.at(-1).call).toBe('foul');
  });
});

describe('a play after an inserted third out', () => {
  const original = play('GO GO HR');
  const game = insertPad(original, getPlay(original, -1), 'flyOut');

  test('stays in the log with a conflict', () => {
    expect(getConflictReasons(game)).toEqual(['Top 1st already has three outs.']);
  });

  test('can be moved to the next half', () => {
    const { state } = carryOn(game, game.state.conflicts[0].otherRepair.gesture);
    expect(state).toMatchObject({ conflicts: [], score: { us: 0, them: 1 } });
  });
});

describe('editing the setup after Start', () => {
  test('a home/away swap assigns each half to the other team', () => {
    const game = editSetup(play('HR K*3 1B'), { isHome: true });
    expect(getBattingLine(game, 'them1').homeRuns).toBe(1);
    expect(getRunners(game)).toEqual({ 1: 'us1' });
  });

  test.each([
    ['tactic call', { type: 'call', tactic: 'steal', player: 'us1', shown: TEST_ADVICE }],
    ['courtesy runner', { type: 'courtesyRun', base: 1, player: 'us9', anyway: true }],
    ['corrected runner', correctState({ runners: [{ base: 2, player: 'us1' }] })],
  ])('a home/away swap reports a %s of the team now in the field', (_name, gesture) => {
    const game = editSetup(carryOn(play('1B'), gesture), { isHome: true });
    expect(getConflictReasons(game)).toEqual(['That player’s team is in the field.']);
  });

  test('another starting pitcher receives the recorded pitches', () => {
    const lineups = { us: testLineup('us'), them: { ...testLineup('them'), pitcher: 'themOther' } };
    expect(getPitchingLine(editSetup(play('K'), { lineups }), 'themOther').pitches).toBe(3);
  });

  test('more innings reopen a final game', () => {
    const game = play('HR K*6', { rules: { innings: 1 } });
    expect(editSetup(game, { rules: { innings: 7 } }).state.status).toBe('live');
  });

  test('fewer innings report the plays after the new ending', () => {
    const game = editSetup(play('HR K*6 1B'), { rules: { innings: 1 } });
    expect(getConflictReasons(game)).toEqual(['The game is over.']);
  });
});
