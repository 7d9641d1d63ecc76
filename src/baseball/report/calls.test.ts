import { expect, test } from 'vitest';
import { createExpectancy } from '../expectancy/expectancy';
import { carryOn, play } from '../scoring/testing/play';
import { callsSummary, comparisonOf, leadingOptions, verdictOf } from './calls';
import { buildReport } from './report';
import { call } from './testing/call';
import { reportOf } from './testing/report-of';
import { situationName, stakesOf } from './words';

function answered(game, outcome) {
  if (outcome === 'pending') return game;
  return carryOn(game, { type: 'answer', call: game.state.calls.at(-1).id, outcome });
}

test.each([
  [
    'steal',
    'SB',
    'success',
    'Good call, and it worked',
    '+0.01 runs against the next best, Run-and-hit',
  ],
  [
    'steal',
    'CS',
    'fail',
    'Good call, did not work',
    '+0.01 runs against the next best, Run-and-hit',
  ],
  [
    'runAndHit',
    'K',
    'pending',
    'Good call, outcome pending',
    '−0.01 runs against the best option, Stolen base: too close to matter',
  ],
  [
    'sacrificeBunt',
    'SH',
    'success',
    'Costly call, but it worked',
    '−0.25 runs against the best option, Stolen base',
  ],
  [
    'sacrificeBunt',
    'K',
    'fail',
    'Costly call, did not work',
    '−0.25 runs against the best option, Stolen base',
  ],
])('%s, then %s, answered %s: "%s"', (tactic, result, outcome, verdict, comparison) => {
  const [review] = reportOf(
    answered(carryOn(play('1B'), call(tactic, 'us1'), result), outcome),
  ).calls;
  expect([verdictOf(review), comparisonOf(review)]).toEqual([verdict, comparison]);
});

test('a call keeps its situation, the top of the advice, and the play that settled it', () => {
  const [review] = reportOf(carryOn(play('HR K 1B b'), call('sacrificeBunt', 'us4'), 's K')).calls;
  expect(situationName(review.situation)).toBe('Top 1st · 1 out · Runner on 1st');
  expect(stakesOf(review)).toBe('Count 1–0 · Up 1 · 51% to win');
  expect(leadingOptions(review).map(({ share }) => share)).toEqual([35, 34, 24, 7]);
  expect(review.play).toBe('us4 strikes out');
});

test('other tables do not rewrite a call', () => {
  const game = carryOn(play('1B'), call('sacrificeBunt', 'us2'), 'SH');
  const names = { teams: {}, player: (name) => ({ name, number: null }) };
  expect(buildReport(game.state, createExpectancy(9), names).calls).toEqual(reportOf(game).calls);
});

test('the summary keeps runs and win points apart', () => {
  const stolen = answered(carryOn(play('1B'), call('steal', 'us1'), 'SB'), 'success');
  const bunted = answered(carryOn(stolen, call('sacrificeBunt', 'us2'), 'K'), 'fail');
  const game = carryOn(bunted, call('swingAway', 'us3', { basis: 'wins' }));
  expect(callsSummary(reportOf(game).calls)).toBe(
    '3 calls: 1 good, 2 costly (−0.25 runs and −6.0 win points). 1 succeeded, 1 failed, 1 pending.',
  );
});

test('the margin is the difference of the displayed gains', () => {
  const tactics = { steal: { share: 55, gain: 0.064 }, swingAway: { share: 45, gain: 0.016 } };
  const [review] = reportOf(carryOn(play('1B'), call('steal', 'us1', { tactics }))).calls;
  expect(comparisonOf(review)).toContain('+0.04 runs');
});
