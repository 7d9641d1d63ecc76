import AxeBuilder from '@axe-core/playwright';
import { call } from '../../src/baseball/report/testing/call';
import { unknownLineup } from '../../src/baseball/scoring/placeholders';
import { carryOn, play, testLineup } from '../../src/baseball/scoring/testing/play';
import { openTab } from '../support/backup';
import { button, choose, sheet } from '../support/controls';
import { toast } from '../support/device';
import { fillNewPlayer } from '../support/lineup';
import { expectBoard, fromGameMenu, tap } from '../support/live';
import { exportPdf, exportReport, exportText, openReport } from '../support/report';
import { withItsTeams } from '../support/scored-game';
import { readTable } from '../support/teams';
import { expect, test } from '../support/test';

/** Two innings, which the Hawks win 2–1 away with a steal, a sacrifice and a reliever. */
const WON = carryOn(
  play('1B', { rules: { innings: 2 } }),
  call('steal', 'us1'),
  'b SB',
  call('sacrificeBunt', 'us2'),
  'K HR K K HR K*6',
  { type: 'changePitcher', side: 'us', player: 'us10' },
  'BB K K K',
);

const group = (page, name) => page.getByRole('group', { name });
const heading = (page, name) => page.getByRole('heading', { name });
const answer = (page, name, outcome) =>
  group(page, name).getByRole('radio', { name: outcome }).click();

test('tells the game: the result, the chart’s plays, the box score and each player', async ({
  page,
}) => {
  await openReport(page, withItsTeams(WON));
  await expect(heading(page, 'Hawks beat Millers 2–1')).toBeVisible();
  expect(await readTable(page, 'Line score')).toEqual([
    { Team: 'Hawks', 1: '2', 2: '0', R: '2', H: '2', E: '0', LOB: '0' },
    { Team: 'Millers', 1: '1', 2: '0', R: '1', H: '1', E: '0', LOB: '1' },
  ]);
  expect((await readTable(page, 'Hawks batting'))[2]).toMatchObject({
    Batter: '#3 Park',
    H: '1',
    RBI: '2',
  });
  expect(await readTable(page, 'Millers pitching')).toMatchObject([
    { Pitcher: '#30 Varga (L)', IP: '2.0', ERA: '9.00' },
  ]);

  const chosen = group(page, 'Chosen play');
  const chart = page.getByRole('img', { name: 'Win expectancy chart' });
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: width - 20, y: 100 } });
  await expect(chosen).toContainText(/^100%.*We win 2–1/);
  await expect(button(page, 'Next play')).toBeDisabled();
  await button(page, /^Key play 1: Top 1st, #3 Park homers/).click();
  await button(page, 'Previous play').click();
  await expect(chosen).toContainText('#2 Lund strikes outTop 1st · 0 outs · Runner on 2nd');

  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

  await button(group(page, 'Hawks win probability added'), /^#3 Park: \+/).click();
  await expect(group(page, 'SLG 4.000')).toBeVisible();
});

test('calls are answered and the decisions changed, and both are kept', async ({ page }) => {
  await openReport(page, withItsTeams(WON));
  await expect(group(page, 'Call 1')).toContainText('Likely answer: Succeeded');
  await answer(page, 'Call 1', 'Failed');
  await expect(group(page, 'Call 1')).toContainText('Good call, did not work');
  await answer(page, 'Call 1', 'Succeeded');
  await answer(page, 'Call 2', 'Failed');
  await expect(group(page, 'Call 2')).toContainText('−0.25 runs against the best option');

  await expect(group(page, 'Save: #11 Mori')).toBeVisible();
  await button(page, 'Change win, loss and save').click();
  await choose(page, 'Win', 'Mori');
  await expect(button(page, 'Save: Nobody')).toBeVisible();

  await page.reload();
  await button(page, /Millers/).click();
  await expect(group(page, 'Win: #11 Mori')).toBeVisible();
  await expect(
    page.getByText('2 calls: 1 good, 1 costly (−0.25 runs). 1 succeeded, 1 failed.'),
  ).toBeVisible();
});

test('is shared as text, CSV and PDF, in each of which a name stays text', async ({ page }) => {
  const dataSet = withItsTeams(WON);
  ['=1+1', '<b>x', '森 陽翔'].forEach((name, slot) => (dataSet.players[slot].name = name));
  await openReport(page, dataSet);

  const { name, text } = await exportText(page);
  expect(name).toBe('2027-04-17-Hawks-at-Millers.txt');
  expect(text).toContain('• #3 森 陽翔: 1 for 1, HR, 2 RBI, R');

  const { batting, lineScore } = await exportReport(page);
  expect(batting.slice(0, 3).map(({ player }) => player)).toEqual(["'=1+1", '<b>x', '森 陽翔']);
  expect(lineScore[0].innings).toEqual([2, 0]);

  const printed = await exportPdf(page);
  await expect(printed.sheet.getByRole('table', { name: 'Hawks scorecard' })).toContainText(
    '#2 <b>x',
  );
  await expect(printed.sheet.getByRole('img', { name: 'Win expectancy' })).toBeVisible();
  expect((await printed.pdf()).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(4);
});

test('a game ended by mistake is reopened, keeping an answer given since', async ({ page }) => {
  await openReport(page, withItsTeams(WON));
  await answer(page, 'Call 1', 'Succeeded');
  await button(page, 'Reopen').click();
  await expect(sheet(page)).toContainText('Takes back: #28 Holt strikes out');
  await button(page, 'Take back the ending').click();
  await expectBoard(page, { inning: 'Bottom 2nd', outs: 2, bases: ['1st'] });

  await tap(page, 'Home run');
  await button(page, 'View report').click();
  await expect(heading(page, 'Millers beat Hawks 3–2 on a walk-off')).toBeVisible();
  await expect(group(page, 'Loss: #11 Mori')).toBeVisible();
  await expect(group(page, 'Call 1')).toContainText('Good call, and it worked');
});

test('the teams can play on, and the report then shows the game so far', async ({ page }) => {
  await openReport(page, withItsTeams(WON));
  await button(page, 'Reopen').click();
  await button(page, 'Play another inning').click();
  await tap(page, 'Home run');
  await fromGameMenu(page, 'Box score');
  await expect(heading(page, 'Hawks lead Millers 3–1')).toBeVisible();
  await button(page, 'Go to the game').click();
  await expectBoard(page, { inning: 'Top 3rd' });

  await fromGameMenu(page, 'Hide advice');
  await fromGameMenu(page, 'Box score');
  await expect(heading(page, 'Hawks batting')).toBeVisible();
  await expect(heading(page, 'Win expectancy')).toBeHidden();
});

test('follows a corrected setup, and deletes its game only after asking', async ({ page }) => {
  await openReport(page, withItsTeams(WON));
  await button(page, 'Correct the setup').click();
  await page.getByLabel('Date', { exact: true }).fill('2027-04-18');
  await button(page, /^Save/).click();
  await expect(page.getByText('Sun, Apr 18, 2027 · Hawks at Millers')).toBeVisible();

  await button(page, 'Delete game').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete game').click();
  await button(sheet(page), 'Delete').click();
  await expect(page.getByText('No games yet')).toBeVisible();
});

test('lists five key plays, the largest change first', async ({ page }) => {
  await openReport(page, withItsTeams(WON));
  const keyPlays = await button(page, /^Key play \d/).allInnerTexts();
  const changes = keyPlays.map((text) => Number(/[\d.]+$/.exec(text)[0]));
  expect(changes).toHaveLength(5);
  expect(changes).toEqual(changes.toSorted((a, b) => b - a));
});

test('a call keeps its situation and advice when the league level changes', async ({ page }) => {
  await openReport(page, withItsTeams(WON));
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Recreational' }).click();
  await openTab(page, 'Games');

  const bunt = group(page, 'Call 2');
  await expect(bunt).toContainText(
    'Top 1st · 0 outs · Runner on 2nd Count 1–0 · Tied · 51% to win',
  );
  await expect(bunt).toContainText('Stolen base35%+0.06');
  await expect(bunt).toContainText('Sacrifice bunt (called)7%−0.19');
});

test('is shared as a chat message', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openReport(page, withItsTeams(WON));
  await button(page, 'Share').click();
  await button(page, 'Send as a message').click();
  await expect(toast(page)).toHaveText('Copied to the clipboard');

  const message = await page.evaluate(() => navigator.clipboard.readText());
  expect(message).toMatch(/^⚾ Hawks beat Millers 2–1\n/);
});

test('a team name is neither a formula nor markup in a file name', async ({ page }) => {
  const dataSet = withItsTeams(WON);
  dataSet.teams[0].name = '=1+1';
  dataSet.teams[1].name = '<b>x';
  await openReport(page, dataSet);
  expect((await exportText(page)).name).toBe('2027-04-17-1-1-at-b-x.txt');
});

test('an unknown pitcher is named from his row of the box score', async ({ page }) => {
  const lineups = { us: testLineup('us'), them: unknownLineup() };
  await openReport(page, withItsTeams(play('HR K*6', { lineups, rules: { innings: 1 } })));
  await page.getByRole('table', { name: 'Millers pitching' }).getByText('Pitcher 1').click();
  await fillNewPlayer(page, { number: 40, name: 'Sato' });
  await expect(group(page, 'Loss: #40 Sato')).toBeVisible();
});
