import { expect, test } from 'vitest';
import { getVerdict } from './verdict';

function getSwingAwayVerdict(tooClose) {
  const tactics = { swingAway: { tactic: 'swingAway', isAvailable: true } };
  return getVerdict({ best: 'swingAway', tooClose, tactics }, {}, (player) => player);
}

test('the verdict names a call that is too close to the best', () => {
  const expected = { title: 'Too close to matter', detail: 'or stolen base' };
  expect(getSwingAwayVerdict(['steal'])).toMatchObject(expected);
});

test('the verdict omits a pinch hitter who is no better than the batter', () => {
  expect(getSwingAwayVerdict(['pinchHitter'])).toMatchObject({ title: 'Best call', detail: '' });
});
