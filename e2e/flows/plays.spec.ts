import AxeBuilder from '@axe-core/playwright';
import { call } from '../../src/baseball/report/testing/call';
import { carryOn, play } from '../../src/baseball/scoring/testing/play';
import { button, choose, sheet } from '../support/controls';
import { savePlay } from '../support/editor';
import { getPlayerTile, getTab } from '../support/lineup';
import { expectBoard, pitcher } from '../support/live';
import {
  changeListedResult,
  closeAppearance,
  getAppearanceRow,
  getConflictPanels,
  getEventRow,
  goToInning,
  openAppearance,
  openPlayEditor,
  openPlays,
  pressEventAction,
} from '../support/plays';
import { openReport } from '../support/report';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { readTable } from '../support/teams';
import { expect, test } from '../support/test';

const ONE_INNING = { rules: { innings: 1 } };
const RELIEVER = { type: 'changePitcher', side: 'them', player: 'them10' };

async function openLivePlays(page, game) {
  await resumeGame(page, withItsTeams(game));
  await openPlays(page);
}

async function openFinalPlays(page, game) {
  await openReport(page, withItsTeams(game));
  await openPlays(page);
}

const goBack = (page) => button(page, 'Back').click();

test('opens at the latest play and jumps to an inning', async ({ page }) => {
  await openLivePlays(page, play('3B K*3 GO*45 BB*3 K K b s'));
  await expect(getAppearanceRow(page, /at bat, 1–1/)).toBeInViewport();

  await goToInning(page, '1st');
  await expect(getAppearanceRow(page, /Abe triples/)).toBeInViewport();
});

test('a changed result is undone by a button that names it', async ({ page }) => {
  await openLivePlays(page, play('1B K'));
  await changeListedResult(page, /Abe singles/, 'Double');
  await expect(getAppearanceRow(page, /Abe doubles/)).toBeVisible();

  await button(page, 'Undo change to double').click();
  await expect(getAppearanceRow(page, /Abe singles/)).toBeVisible();
});

test('the count follows a changed, a removed and an inserted pitch', async ({ page }) => {
  await openLivePlays(page, play('s f b'));
  await openAppearance(page, /Abe at bat, 1–2/);
  await pressEventAction(page, 'Strike', 'Change');
  await button(sheet(page), 'Ball').click();
  await pressEventAction(page, 'Foul', 'Insert before');
  await button(sheet(page), 'Ball').click();
  await pressEventAction(page, 'Foul', 'Remove');
  await closeAppearance(page);

  await goBack(page);
  await expectBoard(page, { balls: 3, strikes: 0 });
});

test('a missed plate appearance moves the later ones down the order', async ({ page }) => {
  await openLivePlays(page, play('b HR'));
  await openAppearance(page, /Abe homers/);
  await button(page, 'Insert a missed batter before').click();
  await button(sheet(page), 'Strikeout').click();
  await closeAppearance(page);

  await expect(getAppearanceRow(page, /Abe strikes out/)).toBeVisible();
  await expect(getAppearanceRow(page, /Lund homers/)).toBeVisible();
});

test('a play that no longer fits shows its reason and is repaired in one tap', async ({ page }) => {
  await openLivePlays(page, play('1B HR'));
  await changeListedResult(page, /Abe singles/, 'Fly out');
  await expect(getConflictPanels(page)).toContainText('A runner in this play is not on base.');
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

  await button(page, 'Fit it to the runners').click();
  await expect(getConflictPanels(page)).toHaveCount(0);
  await expect(getAppearanceRow(page, /Lund homers/)).toContainText('We lead 1–0');
});

test('a half-inning that lost an out accepts the missed play at its end', async ({ page }) => {
  await openLivePlays(page, play('K K K 1B'));
  await openAppearance(page, /Park strikes out/);
  await button(page, 'Remove the whole at-bat').click();
  await expect(getConflictPanels(page)).toContainText('Top 1st ended with 2 outs.');

  await button(page, 'Add a missed play').click();
  await button(sheet(page), 'Fly out').click();
  await expect(getAppearanceRow(page, /Park flies out/)).toBeVisible();
  await expect(getConflictPanels(page)).toHaveCount(0);
});

test('a missed substitution gives the later plays to the substitute', async ({ page }) => {
  await openLivePlays(page, play('K HR'));
  await openAppearance(page, /Lund homers/);
  await pressEventAction(page, 'Lund homers', 'Insert before');
  await button(sheet(page), 'Substitution').click();
  await getPlayerTile(page, 'Mori').click();

  await expect(getEventRow(page, 'Mori homers')).toBeVisible();
});

test('a pitching change gets another pitcher', async ({ page }) => {
  await openLivePlays(page, carryOn(play('K'), RELIEVER, 'b'));
  await openAppearance(page, /Kerr pitches/);
  await pressEventAction(page, 'Kerr pitches', 'Change');
  await getTab(page, 'Their pitcher').click();
  await getPlayerTile(page, 'Lowe').click();
  await closeAppearance(page);

  await goBack(page);
  await expect(pitcher(page)).toContainText('Lowe');
});

test('a correction gets other values', async ({ page }) => {
  const correction = { type: 'correct', correction: { outs: 1, balls: 2 } };
  await openLivePlays(page, carryOn(play(), correction));
  await openAppearance(page, /Corrected/);
  await pressEventAction(page, 'Corrected', 'Change');
  await page.getByRole('radiogroup', { name: 'Outs' }).getByRole('radio', { name: '2' }).click();
  await button(sheet(page), 'Save').click();

  await expect(getEventRow(page, 'Corrected: 2 balls, 2 outs')).toBeVisible();
});

test('a call gets another tactic and outcome', async ({ page }) => {
  await openLivePlays(page, carryOn(play('1B'), call('sacrificeBunt', 'us2'), 'b SB K'));
  await openAppearance(page, /Sacrifice bunt called/);
  await pressEventAction(page, 'Sacrifice bunt called', 'Change');
  await choose(page, 'Tactic', 'Stolen base');
  await page.getByRole('radio', { name: 'Succeeded' }).click();
  await button(page, 'Save call').click();

  await expect(getEventRow(page, 'Stolen base called for #1 Abe: succeeded')).toBeVisible();
});

test('overridden RBI, earned run and pitcher of a final game reach the report', async ({
  page,
}) => {
  await openFinalPlays(page, carryOn(play('3B', ONE_INNING), RELIEVER, '1B K*6'));
  await openPlayEditor(page, /Lund singles/);
  await page.getByRole('checkbox', { name: 'RBI' }).click();
  await page.getByRole('checkbox', { name: 'Earned' }).click();
  await page.getByRole('radio', { name: 'Charged to #31 Kerr' }).click();
  await savePlay(page);
  await closeAppearance(page);

  await goBack(page);
  expect((await readTable(page, 'Hawks batting'))[1]).toMatchObject({ H: '1', RBI: '0' });
  expect((await readTable(page, 'Millers pitching')).slice(0, 2)).toMatchObject([
    { R: '0', ER: '0' },
    { R: '1', ER: '0' },
  ]);
});

test('an edit that levels a final game reopens it', async ({ page }) => {
  await openFinalPlays(page, play('HR K*6', ONE_INNING));
  await changeListedResult(page, /Abe homers/, 'Double');
  await expect(page.getByText('The game is no longer over.')).toBeVisible();

  await button(page, 'Resume scoring').click();
  await expectBoard(page, { inning: 'Top 2nd', runs: { Hawks: 0, Millers: 0 } });
});
