import { expect, test } from 'vitest';
import { unknownLineup } from '../scoring/placeholders';
import { carryOn, play, testLineup } from '../scoring/testing/play';
import { createPlaceholder, getRuleViolation, listCandidates } from './candidates';
import { createLineupDraft, setSlotPlayer } from './lineup-draft';

const createQuery = ({ state }, side, role) => ({
  side,
  role,
  lineup: createLineupDraft(state.teams[side]),
});

test('a replaced player is a candidate with a violation', () => {
  const game = carryOn(play(), { type: 'pinchHit', player: 'us10' });
  const query = createQuery(game, 'us', { as: 'batter', slot: 0 });
  expect(listCandidates(game.state, query, [])).toContainEqual({
    player: 'us1',
    isInLineup: false,
    violation: 'Has left the game',
  });
});

test('the batter and the runners are not courtesy runner candidates', () => {
  const game = play('1B 1B', { rules: { courtesyRunners: true, reentry: 'free' } });
  const query = createQuery(game, 'us', { as: 'courtesyRunner' });
  const players = listCandidates(game.state, query, []).map(({ player }) => player);
  expect(players.sort()).toEqual(['us4', 'us5', 'us6', 'us7', 'us8', 'us9', 'usP']);
});

test('two unknown players in one draft get different placeholders', () => {
  const game = play('', { lineups: { us: testLineup('us'), them: unknownLineup() } });
  const query = createQuery(game, 'them', { as: 'batter', slot: 0 });
  const first = createPlaceholder(game, query);
  const second = createPlaceholder(game, {
    ...query,
    lineup: setSlotPlayer(query.lineup, 0, first),
  });
  expect([first, second]).toEqual(['unknown-batter-10', 'unknown-batter-11']);
});

test('a tenth batter violates the standard rules', () => {
  const changes = [{ slot: 9, player: 'us10', position: null }];
  expect(getRuleViolation(play(), { type: 'substitute', side: 'us', changes })).toBe(
    'These rules allow only nine batters.',
  );
});

test('an impossible change is not offered as an override', () => {
  expect(getRuleViolation(play(), { type: 'pinchHit', player: 'us5' })).toBeNull();
});
