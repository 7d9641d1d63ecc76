import { describe, expect, test } from 'vitest';
import { changePitcher } from '../scoring/testing/gestures';
import { carryOn, play } from '../scoring/testing/play';
import { decisionsOf } from './decisions';

const RELIEF = changePitcher('usRelief');
const CLOSER = changePitcher('usCloser');

/** Returns a script of `halfCount` scoreless half-innings. */
const skipHalves = (halfCount) => `GO*${3 * halfCount}`;
const getDecisions = (innings, ...steps) =>
  decisionsOf(carryOn(play('', { rules: { innings } }), ...steps).state);

describe('the win (rule 9.17)', () => {
  test.each([
    [5, 9, 'usP'],
    [4, 9, 'usRelief'],
    [4, 7, 'usP'],
    [3, 7, 'usRelief'],
  ])('after a start of %i innings out of %i goes to %s', (starterInnings, innings, expected) => {
    const reliefScript = skipHalves(2 * (innings - starterInnings));
    const { win } = getDecisions(
      innings,
      'HR',
      skipHalves(2 * starterInnings),
      RELIEF,
      reliefScript,
    );
    expect(win).toBe(expected);
  });

  test('goes to the pitcher of record at the final lead change', () => {
    const { win } = getDecisions(3, 'HR K*3 HR K*6', RELIEF, 'K*3 HR K*3', CLOSER, 'K*3');
    expect(win).toBe('usRelief');
  });
});

test('the loss goes to the pitcher charged with the go-ahead runner', () => {
  expect(getDecisions(1, 'BB', changePitcher('themRelief'), 'HR K*6').loss).toBe('themP');
});

describe('the save (rule 9.19)', () => {
  test.each([
    ['one inning with a three-run lead', `HR*3 ${skipHalves(17)}`, 'K*3', 'usCloser'],
    ['one inning with a four-run lead', `HR*4 ${skipHalves(17)}`, 'K*3', null],
    ['one out with a three-run lead', `HR*3 ${skipHalves(17)} K K`, 'K', null],
    ['one out with the tying run on deck', `HR*4 ${skipHalves(17)} K K BB BB`, 'K', 'usCloser'],
    ['three innings with a large lead', `HR*9 ${skipHalves(13)}`, skipHalves(5), 'usCloser'],
  ])('%s', (_name, starterScript, closerScript, expected) => {
    expect(getDecisions(9, starterScript, CLOSER, closerScript).save).toBe(expected);
  });
});

test.each([
  ['a tie', 'K*6', { type: 'end', reason: 'tie' }],
  ['a forfeit to the trailing team', 'HR', { type: 'end', reason: 'forfeit', winner: 'them' }],
])('%s has no decisions', (_name, script, ending) => {
  expect(getDecisions(9, script, ending)).toEqual({ win: null, loss: null, save: null });
});

test('overriding the win removes the save of that pitcher', () => {
  const override = { type: 'decide', decisions: { win: 'usCloser' } };
  const decisions = getDecisions(9, 'HR', skipHalves(17), CLOSER, 'K*3', override);
  expect(decisions).toEqual({ win: 'usCloser', loss: 'themP', save: null });
});
