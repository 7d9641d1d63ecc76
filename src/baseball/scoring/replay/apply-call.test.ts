import { expect, test } from 'vitest';
import { carryOn, play, TEST_ADVICE } from '../testing/play';

const callTactic = (tactic, player) => ({ type: 'call', tactic, player, shown: TEST_ADVICE });
const PINCH_HIT = { type: 'pinchHit', player: 'usSub' };

test('a pinch-hitter call is credited to the player who was sent in', () => {
  const game = carryOn(play(), callTactic('pinchHitter', 'usSuggested'), PINCH_HIT, '1B');
  expect(game.state.calls).toMatchObject([{ player: 'usSub', likely: 'success' }]);
});

test('an open bunt call is credited to the pinch hitter', () => {
  const game = carryOn(play('1B'), callTactic('sacrificeBunt', 'us2'), PINCH_HIT, 'SH');
  expect(game.state.calls[0].player).toBe('usSub');
});

test.each(['pinchRun', 'courtesyRun'])('%s transfers an open steal call', (type) => {
  const catcherOnFirst = play('K 1B', { rules: { courtesyRunners: true } });
  const replaceRunner = { type, base: 1, player: 'usSub' };
  const game = carryOn(catcherOnFirst, callTactic('steal', 'us2'), replaceRunner, 'SB');
  expect(game.state.calls[0].player).toBe('usSub');
});

test('a settled call stays with its player', () => {
  const pinchRun = { type: 'pinchRun', base: 2, player: 'usSub' };
  const game = carryOn(play('1B'), callTactic('steal', 'us1'), 'SB', pinchRun);
  expect(game.state.calls[0].player).toBe('us1');
});
