import { carryOn, play } from '../../src/baseball/scoring/testing/play';
import { button, sheet } from '../support/controls';
import {
  changeResult,
  getCheckbox,
  getRunRulings,
  getTimingSwitch,
  openEditor,
  savePlay,
  selectErrorCount,
  selectFielder,
  selectRunnerOption,
} from '../support/editor';
import { expectBoard, fromGameMenu, lastPlay } from '../support/live';
import { exportReport } from '../support/report';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

async function openLastPlay(page, game) {
  await resumeGame(page, withItsTeams(game));
  await openEditor(page);
}

async function readBoxScore(page) {
  await fromGameMenu(page, 'Box score');
  return exportReport(page);
}

const findLine = (rows, name) => rows.find(({ player }) => player === name).line;

test('a run counts when it scores before a third out on a tag', async ({ page }) => {
  await openLastPlay(page, play('K*2 2B 1B(2-3 B-1)'));
  await button(sheet(page), '#3 Park: Home').click();
  await sheet(page).getByRole('radio', { name: 'Move #4 Roth' }).click();
  await button(sheet(page), '#4 Roth: Out').click();
  await expect(getTimingSwitch(page)).toBeChecked();
  await savePlay(page);
  await expectBoard(page, { inning: 'Bottom 1st', runs: { Hawks: 1 } });
});

test('one play can have several errors', async ({ page }) => {
  await openLastPlay(page, play('E'));
  await selectRunnerOption(page, 'Batter', '3rd');
  await selectErrorCount(page, 2);
  await savePlay(page);
  const { lineScore } = await readBoxScore(page);
  expect(lineScore[1]).toMatchObject({ team: 'Millers', errors: 2 });
});

test('the result of a play can be changed', async ({ page }) => {
  await openLastPlay(page, play('1B'));
  await changeResult(page, 'Error');
  await savePlay(page);
  await expect(lastPlay(page)).toHaveText('#1 Abe reaches on an error');
});

test('the fielder can be added to a play recorded without one', async ({ page }) => {
  await openLastPlay(page, play('1B'));
  await selectFielder(page, 'LF');
  await savePlay(page);
  await expect(lastPlay(page)).toHaveText('#1 Abe singles to left');
});

test('the scorer can override an RBI', async ({ page }) => {
  await openLastPlay(page, play('3B 1B'));
  await getCheckbox(getRunRulings(page, '#1 Abe'), 'RBI').uncheck();
  await savePlay(page);
  const { batting } = await readBoxScore(page);
  expect(findLine(batting, 'Lund')).toMatchObject({ hits: 1, rbi: 0 });
});

test('the scorer can override an earned run', async ({ page }) => {
  await openLastPlay(page, play('3B 1B'));
  await getCheckbox(getRunRulings(page, '#1 Abe'), 'Earned').uncheck();
  await savePlay(page);
  const { pitching } = await readBoxScore(page);
  expect(findLine(pitching, 'Varga')).toMatchObject({ runs: 1, earnedRuns: 0 });
});

test('the scorer can charge an inherited runner to the reliever', async ({ page }) => {
  const pitchingChange = { type: 'changePitcher', side: 'them', player: 'them10' };
  await openLastPlay(page, carryOn(play('3B'), pitchingChange, '1B'));
  await getRunRulings(page, '#1 Abe').getByRole('radio', { name: 'Charged to #31 Kerr' }).check();
  await savePlay(page);
  const { pitching } = await readBoxScore(page);
  expect(findLine(pitching, 'Varga').runs).toBe(0);
  expect(findLine(pitching, 'Kerr').runs).toBe(1);
});
