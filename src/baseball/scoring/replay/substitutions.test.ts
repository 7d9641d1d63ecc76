import { describe, expect, test } from 'vitest';
import { benchOf, needsPitcher } from '../eligibility';
import { unknownLineup } from '../placeholders';
import { changePitcher } from '../testing/gestures';
import { carryOn, play, testLineup } from '../testing/play';
import { getBattingLine, getPitchingLine, getRunners } from '../testing/queries';

const PINCH_HIT = { type: 'pinchHit', player: 'usSub' };
const substitutePlayers = (side, ...changes) => ({ type: 'substitute', side, changes });

/** Returns a lineup without a DH, in which the pitcher bats first. */
function createLineupWithoutDh(side) {
  const [, ...fielders] = testLineup(side).batters;
  return { batters: [{ player: `${side}P`, position: 'P' }, ...fielders], pitcher: `${side}P` };
}
const WITHOUT_DH = {
  lineups: { us: createLineupWithoutDh('us'), them: createLineupWithoutDh('them') },
};

describe('a pitching change in mid-count (rule 9.16(h))', () => {
  test.each([
    ['b b', 'themP'],
    ['b b s', 'themP'],
    ['b b b', 'themP'],
    ['b b b s', 'themP'],
    ['b b b s s', 'themP'],
    ['b', 'themRelief'],
    ['b s', 'themRelief'],
    ['b b s s', 'themRelief'],
    ['s s', 'themRelief'],
  ])('after "%s" a walk is charged to %s', (pitches, pitcher) => {
    const game = carryOn(play(pitches), changePitcher('themRelief'), 'BB');
    expect(getPitchingLine(game, pitcher)).toMatchObject({ walks: 1, battersFaced: 1 });
  });

  test('the run of that batter is charged with the walk', () => {
    const game = carryOn(play('b b b'), changePitcher('themRelief'), 'b HR');
    expect(getPitchingLine(game, 'themP').runs).toBe(1);
  });

  test('a hit at 3–0 is charged to the reliever', () => {
    const game = carryOn(play('b b b'), changePitcher('themRelief'), '1B');
    expect(getPitchingLine(game, 'themRelief').hits).toBe(1);
  });
});

describe('a pinch hitter in mid-count (rule 9.15(b))', () => {
  test.each([
    ['s s', 'K', 'us1'],
    ['s', 'K', 'usSub'],
    ['s s', 'BB', 'usSub'],
    ['s s', 'GO', 'usSub'],
  ])('after "%s" the result %s is charged to %s', (pitches, result, batter) => {
    const game = carryOn(play(pitches), PINCH_HIT, result);
    expect(getBattingLine(game, batter).plateAppearances).toBe(1);
  });
});

describe('a pinch runner', () => {
  const game = carryOn(play('1B'), { type: 'pinchRun', base: 1, player: 'usSub' }, 'SB HR');

  test('is credited with the steal and the run', () => {
    expect(getBattingLine(game, 'usSub')).toMatchObject({ steals: 1, runs: 1, hits: 0 });
  });

  test('takes the batting slot', () => {
    expect(game.state.teams.us.lineup[0].player).toBe('usSub');
  });
});

describe('without a DH', () => {
  test('a reliever takes the batting slot of the previous pitcher', () => {
    const game = carryOn(play('', WITHOUT_DH), changePitcher('themRelief'), 'K*3');
    expect(game.state.batter).toBe('themRelief');
  });

  test('a fielder who pitches swaps positions with the previous pitcher', () => {
    const { lineup } = carryOn(play('', WITHOUT_DH), changePitcher('them6')).state.teams.them;
    expect([lineup[0].position, lineup[5].position]).toEqual(['SS', 'P']);
  });

  test('a double switch puts the reliever in the slot of the fielder', () => {
    const doubleSwitch = substitutePlayers(
      'them',
      { slot: 8, player: 'themRelief', position: 'P' },
      { slot: 0, player: 'themSub', position: 'RF' },
    );
    const { lineup, pitcher } = carryOn(play('', WITHOUT_DH), doubleSwitch).state.teams.them;
    expect(pitcher).toBe('themRelief');
    expect([lineup[0].player, lineup[8].player]).toEqual(['themSub', 'themRelief']);
  });

  test('a team that pinch-hit for its pitcher needs another', () => {
    const game = carryOn(play('', WITHOUT_DH), PINCH_HIT, 'K*3');
    expect(needsPitcher(game.state, 'us')).toBe(true);
  });
});

describe('the DH (rule 5.11)', () => {
  const loseDh = substitutePlayers(
    'them',
    { slot: 0, player: 'them1', position: 'LF' },
    { slot: 6, player: 'themP', position: 'P' },
  );
  const pitcherAsDh = {
    lineups: { us: { ...testLineup('us'), pitcher: 'us1' }, them: testLineup('them') },
  };

  test('a pinch hitter for the DH becomes the DH', () => {
    expect(carryOn(play(), PINCH_HIT).state.teams.us.lineup[0].position).toBe('DH');
  });

  test('after the DH takes the field, a reliever bats in the slot of the pitcher', () => {
    const game = carryOn(play(), loseDh, changePitcher('themRelief'));
    expect(game.state.teams.them.lineup[6]).toEqual({ player: 'themRelief', position: 'P' });
  });

  test('a pitcher who is also the DH keeps batting after he is relieved', () => {
    const game = carryOn(play('K*3', pitcherAsDh), changePitcher('usRelief'));
    expect(game.state.teams.us.lineup[0]).toEqual({ player: 'us1', position: 'DH' });
  });

  test('a pitcher who is also the DH keeps pitching after a pinch hitter', () => {
    const game = carryOn(play('', pitcherAsDh), PINCH_HIT, 'K*3');
    expect(needsPitcher(game.state, 'us')).toBe(false);
  });
});

describe('re-entry', () => {
  const enterPlayer = (player, slot = 0) =>
    substitutePlayers('us', { slot, player, position: null });
  const replaceStarter = (reentry) => carryOn(play('', { rules: { reentry } }), PINCH_HIT);

  test.each([
    ['none', 'has left the game', [enterPlayer('us1')]],
    ['startersOnce', 'may re-enter only batting 1st', [enterPlayer('us1', 4)]],
    ['startersOnce', 'only a starter', [enterPlayer('us1'), enterPlayer('usSub')]],
    ['startersOnce', 'already re-entered', ['us1', 'usOther', 'us1'].map((id) => enterPlayer(id))],
  ])('rule %s rejects with "%s"', (reentry, reason, gestures) => {
    expect(() => carryOn(replaceStarter(reentry), ...gestures)).toThrow(reason);
  });

  test.each(['startersOnce', 'free'])('rule %s lets a starter return to his slot', (reentry) => {
    expect(carryOn(replaceStarter(reentry), enterPlayer('us1')).state.batter).toBe('us1');
  });

  test('a starter who re-enters as a runner resumes his position', () => {
    const game = carryOn(play('K', { rules: { reentry: 'startersOnce' } }), PINCH_HIT, '1B');
    const { state } = carryOn(game, { type: 'pinchRun', base: 1, player: 'us2' });
    expect(state.teams.us.lineup[1]).toEqual({ player: 'us2', position: 'C' });
  });

  test('`anyway` records a change that the rules forbid', () => {
    const game = carryOn(replaceStarter('none'), { ...enterPlayer('us1'), anyway: true });
    expect(game.state.batter).toBe('us1');
  });

  test('the bench excludes players who are in the game or have left it', () => {
    const roster = ['us1', 'us2', 'usP', 'usSub', 'usOther'];
    expect(benchOf(replaceStarter('none').state, 'us', roster)).toEqual(['usOther']);
  });
});

describe('a courtesy runner', () => {
  const setup = { rules: { courtesyRunners: true } };
  const courtesyRun = { type: 'courtesyRun', base: 1, player: 'usSub' };
  const game = carryOn(play('K 1B', setup), courtesyRun);

  test('is credited with the run', () => {
    expect(getBattingLine(carryOn(game, 'HR'), 'usSub').runs).toBe(1);
  });

  test('leaves the catcher in the lineup', () => {
    expect(game.state.teams.us.lineup[1].player).toBe('us2');
  });

  test('is replaced on base by a pinch runner', () => {
    const replaced = carryOn(game, { type: 'pinchRun', base: 1, player: 'usOther' });
    expect(getRunners(replaced)).toEqual({ 1: 'usOther' });
  });

  test('is rejected for a player who is not the pitcher or catcher', () => {
    expect(() => carryOn(play('1B', setup), courtesyRun)).toThrow('pitcher or catcher');
  });

  test('is rejected under the standard rules', () => {
    expect(() => carryOn(play('K 1B'), courtesyRun)).toThrow('no courtesy runners');
  });
});

test('naming a placeholder transfers its earlier results', () => {
  const game = play('K*3 HR', { lineups: { us: testLineup('us'), them: unknownLineup() } });
  const named = carryOn(game, {
    type: 'identify',
    placeholder: 'unknown-batter-1',
    player: 'them1',
  });
  expect(getBattingLine(named, 'them1').homeRuns).toBe(1);
});
