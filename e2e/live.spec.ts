import { carryOn, play, TEST_ADVICE } from '../src/baseball/scoring/testing/play';
import { button } from './support/controls';
import { toast } from './support/device';
import {
  answerCall,
  batter,
  corrections,
  editorRow,
  expectBoard,
  lastPlay,
  pads,
  pitcher,
  reloadAndResume,
  runnerOn,
  tap,
  undoButton,
} from './support/live';
import { resumeGame, withItsTeams } from './support/scored-game';
import { expect, test } from './support/test';

const open = (page, game) => resumeGame(page, withItsTeams(game));

test('taps faster than the screen are all kept, and Undo takes them back after a restart', async ({
  page,
}) => {
  await open(page, play());
  await tap(page, 'Stolen base');
  await expect(toast(page)).toHaveText('No one is on base.');

  await pads(page).evaluate((grid) => {
    for (const name of ['Single', 'Ball', 'Stolen base', 'Strike', 'Foul', 'Foul']) {
      grid.querySelector(`[aria-label="${name}"]`).click();
    }
  });
  await expectBoard(page, { balls: 1, strikes: 2, outs: 0, bases: ['2nd'] });
  await expect(pitcher(page)).toContainText('5 pitches');
  await expect(page.getByText('Ball · Strike · Foul · Foul')).toBeVisible();

  await reloadAndResume(page);
  for (const label of ['Undo foul', 'Undo foul', 'Undo strike', 'Undo stolen base']) {
    await button(page, label).click();
  }
  await expect(toast(page)).toHaveText('Undone');
  await expectBoard(page, { balls: 1, strikes: 0, bases: ['1st'] });
});

test('a settled call asks how it went, beside the corrections and without stopping play', async ({
  page,
}) => {
  const call = { type: 'call', tactic: 'hitAndRun', player: 'us2', shown: TEST_ADVICE };
  await open(page, carryOn(play('1B'), call));
  await tap(page, 'Single');
  await expect(lastPlay(page)).toHaveText('#2 Lund singles. #1 Abe to 2nd');
  await expect(button(page, 'Succeeded (likely)')).toBeVisible();
  await expect(corrections(page)).toHaveCount(3);

  await button(page, '#1 to 3rd').click();
  await expectBoard(page, { bases: ['1st', '3rd'] });
  await expect(undoButton(page)).toHaveText('Undo change to single');

  await tap(page, 'Ball');
  await expect(corrections(page)).toHaveCount(0);
  await answerCall(page, 'Failed');
  await expect(undoButton(page)).toHaveText('Undo answer');
  await expect(button(page, 'Failed')).toBeHidden();
});

test('a tap on a runner scores a play of his own, or mends the last one', async ({ page }) => {
  await open(page, play('3B BB b'));
  await runnerOn(page, '1st').click();
  await editorRow(page, 'Runner from 1st').getByRole('radio', { name: 'Pickoff' }).click();
  await button(page, 'Save play').click();
  await expect(lastPlay(page)).toHaveText('#2 Lund picked off 1st');
  await expectBoard(page, { balls: 1, outs: 1, bases: ['3rd'] });

  await undoButton(page).click();
  await runnerOn(page, '1st').click();
  await button(page, 'Edit last play instead').click();
  await button(page, '#2 Lund: 2nd').click();
  await button(page, 'Save play').click();
  await expect(undoButton(page)).toHaveText('Undo change to walk');
  await expectBoard(page, { balls: 1, outs: 0, bases: ['2nd', '3rd'] });
});

test('a walk-off ends the game, and can still be corrected, undone or played on from', async ({
  page,
}) => {
  await open(page, play('K*3 K*2 2B', { isHome: true, rules: { innings: 1 } }));
  const result = page.getByRole('heading', { name: 'Hawks win 1–0' });
  await tap(page, 'Single');
  await expect(result).toBeVisible();
  await expect(pads(page)).toBeHidden();

  await button(page, '#3 to 3rd').click();
  await expectBoard(page, { inning: 'Bottom 1st', runs: { Hawks: 0 }, bases: ['1st', '3rd'] });
  await undoButton(page).click();
  await expect(result).toBeVisible();

  await button(page, 'Extend to extra innings').click();
  await tap(page, 'Strikeout');
  await expectBoard(page, { inning: 'Top 2nd', runs: { Hawks: 1 } });
  await expect(batter(page)).toContainText('#24 Dunn');
});

test('the run rule is offered, and not forced', async ({ page }) => {
  await open(page, play('HR*2 K*5', { rules: { runRules: [{ lead: 2, afterInning: 1 }] } }));
  await tap(page, 'Strikeout');
  await expect(button(page, 'End by run rule')).toBeVisible();
  await tap(page, 'Ball');
  await expectBoard(page, { inning: 'Top 2nd', balls: 1 });
  await expect(button(page, 'End by run rule')).toBeHidden();

  await undoButton(page).click();
  await button(page, 'End by run rule').click();
  await expect(page.getByRole('heading', { name: 'Hawks win 2–0' })).toBeVisible();
});
