import { describe, expect, test } from 'vitest';
import { decisionsOf } from '../../stats/decisions';
import { changePitcher } from '../testing/gestures';
import { carryOn, play } from '../testing/play';
import { getPitchingLine } from '../testing/queries';

describe('a called game that reverts to the last complete inning', () => {
  // The home team leads 1–0 after one inning, and trails 1–2 in the bottom of the last.
  const firstInning = play('K*3 HR K*3', { rules: { innings: 2 } });
  const game = carryOn(
    firstInning,
    changePitcher('themRelief'),
    'HR HR K*3',
    changePitcher('usRelief'),
    'K',
    { type: 'end', reason: 'reverted' },
  );

  test('has the score of that inning', () => {
    expect(game.state.score).toEqual({ us: 0, them: 1 });
  });

  test('is won by the team that led then, and not as a walk-off', () => {
    expect(game.state.ending).toEqual({ reason: 'reverted', winner: 'them' });
  });

  test('gives the decisions to the pitchers of record then', () => {
    expect(decisionsOf(game.state)).toEqual({ win: 'themP', loss: 'usP', save: null });
  });

  test('keeps the pitches of the incomplete inning and drops its runs', () => {
    expect(getPitchingLine(game, 'themRelief')).toMatchObject({ pitches: 11, runs: 0 });
  });

  test('gets its runs back when play goes on', () => {
    const { state } = carryOn(game, { type: 'playOn' });
    expect(state).toMatchObject({ status: 'live', score: { us: 2, them: 1 } });
  });
});
