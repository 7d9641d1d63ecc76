import { describe, expect, test } from 'vitest';
import { BATTER, reachedOn } from '../runners';
import { changePitcher, editPlay } from '../testing/gestures';
import { carryOn, play } from '../testing/play';
import { getBattingLine, getPitchingLine, getPlay } from '../testing/queries';
import { entryOf } from '../log';

const RELIEF = changePitcher('themRelief');

describe('runs batted in (rule 9.04)', () => {
  test.each([
    ['a grand slam', 'BB*3 HR', 4],
    ['a bases-loaded walk', 'BB*4', 1],
    ['bases-loaded catcher’s interference', 'BB*3 CI', 1],
    ['a ground out', '3B GO(3-H B-X)', 1],
    ['a fielder’s choice', '3B BB FC(3-H 1-X B-1)', 1],
    ['a ground double play', '3B BB DP(3-H 1-X B-X)', 0],
    ['an error with a runner on third and no outs', '3B E(3-H B-1)', 1],
    ['an error with two outs', 'K K 3B E(3-H B-1)', 0],
    ['an error that scores a runner from second', '2B E(2-H B-1)', 0],
    ['a single with an extra base on an error', '1B 1B(1-H:extraBase B-1)', 0],
    ['a runner behind one who scored on an error', 'BB BB 1B(2-H:extraBase 1-H B-2)', 0],
    ['a bunt that scores a runner from second on an error', '2B SH(2-H B-2:extraBase)', 0],
    ['a wild pitch on strike three', '3B K(3-H:wildPitch B-X)', 0],
    ['a wild pitch on ball four', '3B BB(3-H:wildPitch B-1)', 0],
  ])('%s', (_name, script, expected) => {
    const { state } = play(script);
    expect(entryOf(state, state.lastPlay).appearance.rbi).toBe(expected);
  });
});

describe('earned runs (rule 9.16)', () => {
  test.each([
    ['a runner who reached on an error', 'E HR', 2, 1],
    ['runs after an error with two outs', 'K K E HR HR', 3, 0],
    ['a run after an error and two outs', 'E K K HR', 2, 0],
    ['a runner who reached on catcher’s interference', 'K K CI HR', 2, 1],
    ['a batter whose foul fly was dropped', 'droppedFoul HR', 1, 0],
    ['a strikeout and wild pitch', 'K(B-1:wildPitch) HR', 2, 2],
    ['a strikeout and passed ball', 'K(B-1:passedBall) HR', 2, 1],
    ['a run on a wild pitch', '3B WP K*3', 1, 1],
    ['a run on a balk', '3B BK K*3', 1, 1],
    ['a run on a passed ball', '3B PB K*3', 1, 0],
    ['a run on a passed ball, followed by a hit', '3B PB 1B K*3', 1, 1],
    ['a run that needed an extra base on an error', '2B(B-3:extraBase) SF K K', 1, 0],
    ['an extra base on an error, followed by a home run', '1B(B-2:extraBase) HR', 2, 2],
    ['a passed ball with a runner on second, then a single', '2B PB 1B K*3', 1, 0],
    ['the same with two outs, when he runs on contact', 'K K 2B PB 1B K', 1, 1],
    ['a runner safe on a dropped tag', '1B CS(1-2:missedOut) HR', 2, 1],
    ['a batter who forces out an unearned runner', 'E FC(1-X B-1) HR', 2, 1],
  ])('%s', (_name, script, runs, earnedRuns) => {
    expect(getPitchingLine(play(script), 'themP')).toMatchObject({ runs, earnedRuns });
  });

  test('a reliever gets no benefit from an error before he entered (9.16(i))', () => {
    const game = carryOn(play('K K E'), RELIEF, 'HR');
    expect(getPitchingLine(game, 'themP')).toMatchObject({ runs: 1, earnedRuns: 0 });
    expect(getPitchingLine(game, 'themRelief')).toMatchObject({ runs: 1, earnedRuns: 1 });
  });
});

describe('inherited runners (rule 9.16(g))', () => {
  test.each([
    ['an inherited runner scores', 'BB', 'HR', 1, 1],
    ['an inherited runner is forced out', 'BB', 'FC(1-X B-1) HR', 1, 1],
    ['an inherited runner is caught stealing', 'BB', 'CS BB HR', 0, 2],
    ['an inherited runner is thrown out on a hit', 'BB', '1B(1-X B-1) HR', 0, 2],
    ['the runner of the reliever is forced out', '2B', 'BB FC(2-3 1-X B-1) HR', 1, 2],
    ['the lead runner is forced out at home', 'BB', 'BB BB FC(3-X 2-3 1-2 B-1) BB', 1, 0],
  ])('%s', (_name, starterScript, reliefScript, starterRuns, reliefRuns) => {
    const game = carryOn(play(starterScript), RELIEF, reliefScript);
    expect(getPitchingLine(game, 'themP').runs).toBe(starterRuns);
    expect(getPitchingLine(game, 'themRelief').runs).toBe(reliefRuns);
  });
});

describe('overrides', () => {
  test('remove an RBI', () => {
    const game = editPlay(play('HR'), 0, { type: 'rbi', runner: BATTER, rbi: false });
    expect(getBattingLine(game, 'us1').rbi).toBe(0);
  });

  test('keep a run unearned when a later hit would make it earned', () => {
    const game = play('3B PB');
    const runner = reachedOn(getPlay(game, 0).id);
    const edited = editPlay(game, 1, { type: 'earned', runner, earned: false });
    expect(getPitchingLine(carryOn(edited, '1B'), 'themP').earnedRuns).toBe(0);
  });

  test('are cleared by null', () => {
    const game = editPlay(play('HR'), 0, { type: 'earned', runner: BATTER, earned: false });
    const cleared = editPlay(game, 0, { type: 'earned', runner: BATTER, earned: null });
    expect(getPitchingLine(cleared, 'themP').earnedRuns).toBe(1);
  });

  test('charge a run to another pitcher', () => {
    const game = carryOn(play('K'), RELIEF, 'HR');
    const edited = editPlay(game, -1, { type: 'chargedTo', runner: BATTER, pitcher: 'themP' });
    expect(getPitchingLine(edited, 'themP').runs).toBe(1);
    expect(getPitchingLine(edited, 'themRelief').runs).toBe(0);
  });

  test('ignore a charged pitcher whose pitching change was removed', () => {
    const game = carryOn(play('K'), RELIEF, 'HR');
    const edited = editPlay(game, -1, { type: 'chargedTo', runner: BATTER, pitcher: 'themRelief' });
    const change = game.events.find(({ type }) => type === 'substitution');
    const removed = carryOn(edited, { type: 'remove', events: [change.id] });
    expect(getPitchingLine(removed, 'themP').runs).toBe(1);
    expect(getPitchingLine(removed, 'themRelief')).toBeUndefined();
  });
});
