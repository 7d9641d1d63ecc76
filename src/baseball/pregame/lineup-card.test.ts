import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RULE_PRESETS, STANDARD_RULES } from '../scoring/rules';
import { FIELD_POSITIONS } from '../vocabulary';
import { addBatter, blankCard, lineupOf, setBatter, setPitcher, setPosition } from './lineup-card';

/** "a:SS b:P -" is three slots, the last one blank. */
const card = (slots, pitcher = null) => ({
  slots: slots.split(' ').map((slot) => {
    const [player, position = null] = slot.split(':');
    return { player: player === '-' ? null : player, position };
  }),
  pitcher,
});

test('two batters who trade places keep their positions', () => {
  expect(setBatter(card('a:SS b:P c:C', 'b'), 0, 'b')).toEqual(card('b:P a:SS c:C', 'b'));
});

test('a position that is taken is traded, and P brings the ball with it', () => {
  expect(setPosition(card('a:SS b:P', 'b'), 0, 'P')).toEqual(card('a:P b:SS', 'a'));
});

test('a batter who changes from P to DH is no longer the starting pitcher', () => {
  expect(setPosition(card('a:SS b:P', 'b'), 1, 'DH').pitcher).toBeNull();
});

test.each([
  ['a:P b:DH', 'z'],
  ['a:P b:SS', undefined],
  ['a:P z:DH', undefined],
])('with slots "%s", the non-batting fielder z is stored as %s', (slots, expected) => {
  const lineup = lineupOf({ ...card(slots, 'a'), nonBattingFielder: 'z' });
  expect(lineup.nonBattingFielder).toBe(expected);
});

test('there can be several extra hitters', () => {
  expect(setPosition(card('a:EH b:C'), 1, 'EH')).toEqual(card('a:EH b:EH'));
});

test.each([
  ['from the field trades positions', 'a:SS b:P', 'b', 'a', 'a:P b:SS'],
  ['from the bench takes the old pitcher’s slot', 'a:SS b:P', 'b', 'z', 'a:SS z:P'],
  ['stays out of the order behind a DH', 'a:SS b:DH', 'y', 'z', 'a:SS b:DH'],
  ['can be the DH too', 'a:SS b:DH', 'y', 'b', 'a:SS b:DH'],
])('a new starter %s', (_, before, old, starter, after) => {
  expect(setPitcher(card(before, old), starter)).toEqual(card(after, starter));
});

test('a tenth batter joins only where everyone bats', () => {
  const full = card('a b c d e f g h i');
  expect(addBatter(full, 'j', STANDARD_RULES)).toEqual(full);
  expect(addBatter(full, 'j', RULE_PRESETS.recreational.rules).slots).toHaveLength(10);
});

test('no run of edits repeats a player or a position, or puts anyone but the pitcher at P', () => {
  const player = fc.constantFrom(null, ...'abcdefghijk');
  const slot = fc.nat(8);
  const edit = fc.oneof(
    fc.tuple(fc.constant(setBatter), slot, player),
    fc.tuple(fc.constant(setPosition), slot, fc.constantFrom(null, 'DH', ...FIELD_POSITIONS)),
    fc.tuple(fc.constant(setPitcher), player),
  );
  const isSound = (edits) => {
    const written = edits.reduce((now, [change, ...args]) => change(now, ...args), blankCard());
    const { batters, pitcher } = lineupOf(written);
    const positions = batters.flatMap(({ position }) => position ?? []);
    expect(new Set(batters.map((batter) => batter.player)).size).toBe(9);
    expect(new Set(positions).size).toBe(positions.length);
    expect(batters.find(({ position }) => position === 'P')?.player ?? pitcher).toBe(pitcher);
  };
  fc.assert(fc.property(fc.array(edit, { maxLength: 40, size: 'max' }), isSound), { seed: 9 });
});
