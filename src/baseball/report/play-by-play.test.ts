import { expect, test } from 'vitest';
import { carryOn, play } from '../scoring/testing/play';
import {
  buildPlayByPlay,
  countConflictingPlays,
  findConflict,
  listAppearanceEventIds,
} from './play-by-play';

const listAppearances = ({ state }) =>
  buildPlayByPlay(state).flatMap(({ appearances }) => appearances);

const listEventTypes = ({ entries }) => entries.map(({ event }) => event.type);

/** The inserted out leaves the last strikeout, with its two pitches, after the third out. */
const FOUR_OUTS = carryOn(play('K K K 1B'), {
  type: 'insert',
  before: 2,
  gesture: { type: 'pad', pad: 'flyOut' },
});

test('a plate appearance holds the pitches and runner plays before its result', () => {
  expect(listAppearances(play('1B b SB FO s')).map(listEventTypes)).toEqual([
    ['play'],
    ['pitch', 'play', 'play'],
    ['pitch'],
  ]);
});

test('a plate appearance cut short by the third out has no result', () => {
  expect(listAppearances(play('K K 1B b CS')).at(-1).result).toBeNull();
});

test('an unapplied play stays under the half-inning in which it was recorded', () => {
  const groups = buildPlayByPlay(FOUR_OUTS.state);
  expect(groups.map(({ appearances }) => appearances.length)).toEqual([4, 1]);
});

test('an unapplied plate appearance counts as one conflict, whatever its pitch count', () => {
  expect(countConflictingPlays(FOUR_OUTS.state)).toBe(1);
});

test('one repair removes an unapplied plate appearance with its pitches', () => {
  const { repair } = findConflict(listAppearances(FOUR_OUTS)[3]);
  expect(carryOn(FOUR_OUTS, repair.gesture).state.conflicts).toEqual([]);
});

test('removing a plate appearance keeps a substitution made during it', () => {
  const game = carryOn(play('b'), { type: 'pinchHit', player: 'us10' }, 'K');
  const events = listAppearanceEventIds(listAppearances(game)[0]);
  const edited = carryOn(game, { type: 'remove', events });
  expect(listAppearances(edited).map(listEventTypes)).toEqual([['substitution']]);
});
