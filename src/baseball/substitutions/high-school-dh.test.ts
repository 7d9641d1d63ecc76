import { describe, expect, test } from 'vitest';
import { benchOf, whyIneligible } from '../scoring/eligibility';
import { isInGame } from '../scoring/lineup';
import { RULE_PRESETS } from '../scoring/rules';
import { changePitcher } from '../scoring/testing/gestures';
import { carryOn, play, testLineup } from '../scoring/testing/play';
import {
  createLineupDraft,
  getLineupChanges,
  setNonBatterPlayer,
  setPitcher,
  setSlotPosition,
} from './lineup-draft';
import { findDisplacedNonBatter } from './lost-dh';

const { rules } = RULE_PRESETS.usHighSchool;
const getTeam = (game) => game.state.teams.us;
const createDraft = (game) => createLineupDraft(getTeam(game), rules.designatedHitter);
const saveDraft = (game, draft) =>
  carryOn(game, {
    type: 'substitute',
    side: 'us',
    changes: getLineupChanges(getTeam(game), draft),
  });

describe('a DH for the pitcher', () => {
  const game = play('', { rules });

  test('the pitcher takes the position of the shortstop who relieves him', () => {
    const team = getTeam(carryOn(game, changePitcher('us6')));
    expect(team.nonBattingFielder).toEqual({ player: 'usP', position: 'SS' });
  });

  test('the lineup draft makes the same exchange', () => {
    const team = getTeam(saveDraft(game, setSlotPosition(createDraft(game), 5, 'P')));
    expect(team.nonBattingFielder).toEqual({ player: 'usP', position: 'SS' });
  });

  test('his return to the mound restores the lineup', () => {
    const team = getTeam(carryOn(game, changePitcher('us6'), changePitcher('usP')));
    expect(team).toMatchObject({ lineup: getTeam(game).lineup, nonBattingFielder: null });
  });

  test('the pitcher may not bat in another slot', () => {
    const reason = whyIneligible(game.state, 'us', 'usP', { as: 'batter', slot: 4 });
    expect(reason).toBe('May bat only for the DH');
  });

  test('the pitcher ends the DH by batting for him', () => {
    const team = getTeam(carryOn(game, { type: 'pinchHit', player: 'usP' }));
    expect(team.lineup[0]).toEqual({ player: 'usP', position: 'P' });
  });
});

describe('a DH for the shortstop', () => {
  const batters = testLineup('us').batters.with(5, { player: 'usP', position: 'P' });
  const us = { batters, pitcher: 'usP', nonBattingFielder: 'usSS' };
  const game = play('', { rules, lineups: { us, them: testLineup('them') } });

  test('the shortstop is not on the bench', () => {
    expect(benchOf(game.state, 'us', ['usSS', 'usSub'])).toEqual(['usSub']);
  });

  test('the pitcher keeps his slot when the shortstop relieves him', () => {
    const team = getTeam(carryOn(game, changePitcher('usSS')));
    expect(team.lineup[5]).toEqual({ player: 'usP', position: 'SS' });
  });

  test('the lineup draft makes the same exchange', () => {
    const team = getTeam(saveDraft(game, setPitcher(createDraft(game), 'usSS', 5)));
    expect([team.pitcher, team.lineup[5]]).toEqual(['usSS', { player: 'usP', position: 'SS' }]);
  });

  test('a substitute for the shortstop does not bat', () => {
    const team = getTeam(saveDraft(game, setNonBatterPlayer(createDraft(game), 'usSub')));
    expect(team.nonBattingFielder).toEqual({ player: 'usSub', position: 'SS' });
  });

  test('a draft with the DH in the field displaces the shortstop', () => {
    const draft = setSlotPosition(createDraft(game), 0, 'SS');
    expect(findDisplacedNonBatter(getTeam(game), draft)).toBe('usSS');
  });

  test('the shortstop leaves the game when the DH pitches', () => {
    expect(isInGame(getTeam(carryOn(game, changePitcher('us1'))), 'usSS')).toBe(false);
  });
});
