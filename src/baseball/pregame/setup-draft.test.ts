import { expect, test } from 'vitest';
import { RULE_PRESETS, STANDARD_RULES } from '../scoring/rules';
import { addBatter, setPitcher } from './lineup-card';
import { draftOf, finishDraft, nextDraft, withCard, withOpponent, withRules } from './setup-draft';

function draftWith(batters, pitcher, rules = STANDARD_RULES) {
  const blank = nextDraft('hawks', '2027-04-17', undefined, () => true);
  const draft = withRules(withOpponent(blank, 'millers'), rules);
  const card = [...batters].reduce((now, id) => addBatter(now, id, rules), draft.cards.us);
  return withCard(draft, 'us', setPitcher(card, pitcher));
}

test.each([
  ['abcdefgh', 'a', {}, 'Our lineup needs 9 different batters. It has 8.'],
  ['abcdefghi', null, {}, 'Choose our starting pitcher.'],
  [
    'abcdefghi',
    'z',
    { designatedHitter: 'none' },
    'These rules have no DH, so our pitcher must bat.',
  ],
])('%s with %s pitching cannot start', (batters, pitcher, rules, problem) => {
  const draft = draftWith(batters, pitcher, { ...STANDARD_RULES, ...rules });
  expect(finishDraft(draft, 'play').problems).toEqual({ us: problem });
});

test('eight can start where the rules allow it, against nine unknown batters', () => {
  const { setup } = finishDraft(
    draftWith('abcdefgh', 'a', RULE_PRESETS.recreational.rules),
    'play',
  );
  expect(setup.lineups.us.batters).toHaveLength(8);
  expect(setup.lineups.them.batters).toHaveLength(9);
});

test('a game scheduled with half a lineup opens as it was left', () => {
  const draft = draftWith('abcd', null);
  expect(draftOf(finishDraft(draft, 'schedule').setup)).toEqual(draft);
});

test('the next game keeps the lineup and rules, with a blank where a player has left', () => {
  const { rules } = RULE_PRESETS.usHighSchool;
  const { setup } = finishDraft(draftWith('abcdefghi', 'i', rules), 'play');
  const next = nextDraft('hawks', '2027-04-24', setup, (player) => player !== 'c');
  expect(next.rules).toEqual(rules);
  expect(next.cards.us.slots.map(({ player }) => player ?? '-').join('')).toBe('ab-defghi');
});
