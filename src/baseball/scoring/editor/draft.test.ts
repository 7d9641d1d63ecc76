import { expect, test } from 'vitest';
import { HOME, OUT } from '../../bases/bases';
import { BATTER, reachedOn } from '../runners';
import { editPlay } from '../testing/gestures';
import { carryOn, play } from '../testing/play';
import { getBattingLine, getPlay, getRunners } from '../testing/queries';
import { editDraft, openDraft, openRunnerDraft } from './draft';
import { viewDraft } from './view';

const getRunnerId = (game, playIndex) => reachedOn(getPlay(game, playIndex).id);
const sendRunner = (runner, to) => ({ type: 'send', runner, to });

function viewLastPlay(game, ...actions) {
  const draft = actions.reduce(editDraft, openDraft(game.state, game.state.lastPlay));
  return viewDraft(draft, (player) => player);
}

test('sending the batter to an occupied base advances that runner', () => {
  const game = editPlay(play('1B 1B'), -1, sendRunner(BATTER, 2));
  expect(getRunners(game)).toEqual({ 2: 'us2', 3: 'us1' });
});

test('two runners on one base cannot be saved', () => {
  const game = play('1B 1B');
  const view = viewLastPlay(game, sendRunner(getRunnerId(game, 0), 1));
  expect(view.problem).toBe('Two runners end on 1st.');
});

test('a steal is added to ball four with one action', () => {
  const game = play('2B BB');
  const edited = editPlay(game, -1, {
    type: 'cause',
    runner: getRunnerId(game, 0),
    cause: 'steal',
  });
  expect(getRunners(edited)).toEqual({ 1: 'us2', 3: 'us1' });
  expect(getBattingLine(edited, 'us1').steals).toBe(1);
});

test('a runner on a stolen base who is sent out is caught stealing', () => {
  const game = play('1B SB');
  const edited = editPlay(game, -1, sendRunner(getRunnerId(game, 0), OUT));
  expect(getBattingLine(edited, 'us1')).toMatchObject({ steals: 0, caughtStealing: 1 });
});

test('a runner caught stealing who is sent to the next base has a steal', () => {
  const game = play('1B CS');
  const edited = editPlay(game, -1, sendRunner(getRunnerId(game, 0), 2));
  expect(getBattingLine(edited, 'us1')).toMatchObject({ steals: 1, caughtStealing: 0 });
});

test('a misplay charges an error', () => {
  const game = editPlay(play('1B'), -1, sendRunner(BATTER, 2), {
    type: 'misplay',
    runner: BATTER,
    misplay: 'extraBase',
  });
  expect(game.state.teams.them.errors).toBe(1);
});

test('one play can have several errors', () => {
  const game = editPlay(play('E'), -1, { type: 'errors', errors: 3 });
  expect(game.state.teams.them.errors).toBe(3);
});

test('changing an error to a hit removes the error', () => {
  const game = editPlay(play('E'), -1, { type: 'result', result: 'single' });
  expect(game.state.teams.them.errors).toBe(0);
});

test('changing a hit to an error keeps every destination', () => {
  const game = editPlay(play('1B 1B(1-3 B-1)'), -1, { type: 'result', result: 'error' });
  expect(getRunners(game)).toEqual({ 1: 'us2', 3: 'us1' });
});

test('a run counts ahead of a third out on a tag', () => {
  const game = editPlay(play('K K 2B 1B(2-H B-1)'), -1, sendRunner(BATTER, OUT));
  expect(game.state.score.us).toBe(1);
});

test('the scorer can rule that the tag came before the run', () => {
  const game = editPlay(play('K K 2B 1B(2-H B-X)'), -1, { type: 'toggle', flag: 'runsBeforeOut' });
  expect(game.state.score.us).toBe(0);
});

test('no run counts on a force for the third out', () => {
  const game = play('K K 3B BB FC(1-X B-1)');
  const edited = editPlay(game, -1, sendRunner(getRunnerId(game, 2), HOME));
  expect(edited.state.score.us).toBe(0);
});

test('a run cannot precede a third out by the batter before first base', () => {
  const game = play('K K 3B GO');
  const view = viewLastPlay(game, sendRunner(getRunnerId(game, 2), HOME), {
    type: 'toggle',
    flag: 'runsBeforeOut',
  });
  expect(view.problem).toBe('No run counts when the batter makes the third out before first base.');
});

test('a runner draft adds a new play', () => {
  const game = play('1B');
  const draft = openRunnerDraft(game.state, getRunnerId(game, 0));
  const saved = carryOn(game, viewDraft(draft, (player) => player).gesture);
  expect(getRunners(saved)).toEqual({ 2: 'us1' });
});
