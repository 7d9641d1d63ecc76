import { expect, test } from 'vitest';
import { carryOn, play, testLineup } from '../scoring/testing/play';
import {
  createLineupDraft,
  getLineupChanges,
  setPitcher,
  setSlotPlayer,
  setSlotPosition,
  vacateSlot,
} from './lineup-draft';
import { findLostDhChange } from './lost-dh';

const team = play().state.teams.us;
const draft = createLineupDraft(team);

const [, ...fielders] = testLineup('us').batters;
const lineupWithoutDh = {
  batters: [{ player: 'usP', position: 'P' }, ...fielders],
  pitcher: 'usP',
};
const lineups = { us: lineupWithoutDh, them: testLineup('them') };
const teamWithoutDh = play('', { lineups }).state.teams.us;

test('an unedited draft has no changes', () => {
  expect(getLineupChanges(team, draft)).toEqual([]);
});

test('a substitute inherits the position of the slot', () => {
  expect(getLineupChanges(team, setSlotPlayer(draft, 5, 'us10'))).toEqual([
    { slot: 5, player: 'us10', position: 'SS' },
  ]);
});

test('the replacement of a pinch hitter takes the unfilled field position', () => {
  const game = carryOn(play('K'), { type: 'pinchHit', player: 'us10' }, 'K K');
  const edited = setSlotPlayer(createLineupDraft(game.state.teams.us), 1, 'us11');
  expect(edited.slots[1]).toEqual({ player: 'us11', position: 'C' });
});

test('choosing an occupied position exchanges the two positions', () => {
  expect(getLineupChanges(team, setSlotPosition(draft, 6, 'CF'))).toEqual([
    { slot: 6, player: 'us7', position: 'CF' },
    { slot: 7, player: 'us8', position: 'LF' },
  ]);
});

test('swapping two substitutes makes a double switch', () => {
  const withReliever = setPitcher(createLineupDraft(teamWithoutDh), 'us10', 0);
  const withFielder = setSlotPlayer(withReliever, 6, 'us11');
  expect(getLineupChanges(teamWithoutDh, setSlotPlayer(withFielder, 6, 'us10'))).toEqual([
    { slot: 0, player: 'us11', position: 'LF' },
    { slot: 6, player: 'us10', position: 'P' },
  ]);
});

test('a reliever does not bat while there is a DH', () => {
  expect(getLineupChanges(team, setPitcher(draft, 'us10', null))).toEqual([
    { slot: null, player: 'us10', position: 'P' },
  ]);
});

test('the DH can pitch and remain the DH', () => {
  expect(getLineupChanges(team, setPitcher(draft, 'us1', null))).toEqual([
    { slot: null, player: 'us1', position: 'P' },
  ]);
});

test('a pitcher who enters the order stays at P', () => {
  expect(setSlotPlayer(draft, 0, 'usP').slots[0]).toEqual({ player: 'usP', position: 'P' });
});

test('a vacated slot has no position', () => {
  expect(getLineupChanges(team, vacateSlot(draft, 8))).toEqual([
    { slot: 8, player: null, position: null },
  ]);
});

test('a DH who takes the field sends the pitcher to the displaced slot', () => {
  const edited = setSlotPosition(draft, 0, '1B');
  expect(findLostDhChange(team, edited)).toEqual({ pitcher: 'usP', index: 2 });
});

test('clearing a position does not lose the DH', () => {
  expect(findLostDhChange(team, setSlotPosition(draft, 2, null))).toBeNull();
});
