import { play } from '../../src/baseball/scoring/testing/play';
import { button } from '../support/controls';
import { correctState, endGame, suspendGame } from '../support/lineup';
import { batter, expectBoard, pitcher, runnerOn, tap } from '../support/live';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

const ENDINGS = [
  { reason: 'ended', script: 'HR K*6', headline: 'Hawks beat Millers 1–0' },
  { reason: 'tie', script: 'K*6', headline: 'Hawks and Millers tied 0–0' },
  { reason: 'timeLimit', script: 'K*6', headline: 'Hawks and Millers tied 0–0 at the time limit' },
  { reason: 'called', script: 'HR K*6', headline: 'Hawks beat Millers 1–0 in a called game' },
  { reason: 'forfeit', winner: 'them', script: 'HR', headline: 'Millers beat Hawks by forfeit' },
];

for (const { script, headline, ...ending } of ENDINGS) {
  test(`ending a game as "${ending.reason}" opens its report`, async ({ page }) => {
    await resumeGame(page, withItsTeams(play(script)));
    await endGame(page, ending);
    await expect(page.getByText(headline, { exact: true })).toBeVisible();
  });
}

test('a declined run rule can still end the game later', async ({ page }) => {
  const rules = { runRules: [{ lead: 2, afterInning: 1 }] };
  await resumeGame(page, withItsTeams(play('HR HR K*6', { rules })));
  await button(page, 'Play on').click();
  await endGame(page, { reason: 'runRule' });
  await expect(page.getByText('Hawks beat Millers 2–0 by the run rule')).toBeVisible();
});

test('a suspended game resumes at the same count', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('1B b s')));
  await suspendGame(page);
  await button(page, 'Resume game').click();
  await tap(page, 'Ball');
  await expectBoard(page, { balls: 2, strikes: 1, bases: ['1st'] });
});

test('a correction sets the count, outs, runners, score and pitch count', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('1B')));
  const count = { balls: 2, strikes: 1, outs: 2 };
  const runners = [{ base: 3, player: 'Abe' }];
  await correctState(page, { ...count, runners, score: { us: 1 }, pitches: 6 });
  await expectBoard(page, { ...count, bases: ['3rd'], runs: { Hawks: 1 } });
  await expect(pitcher(page)).toContainText('6 pitches');
});

test('ending the half keeps a missed run', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('1B')));
  await correctState(page, { score: { us: 1 }, endHalf: true });
  await expectBoard(page, { inning: 'Bottom 1st', outs: 0, bases: [], runs: { Hawks: 1 } });
});

test('the order continues from a batter who bats out of order', async ({ page }) => {
  await resumeGame(page, withItsTeams(play()));
  await correctState(page, { slot: 3 });
  await tap(page, 'Single');
  await expect(runnerOn(page, '1st')).toHaveAccessibleName(/Roth/);
  await expect(batter(page)).toContainText('#5 Ito (R)');
});
