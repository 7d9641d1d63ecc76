import { readFileSync } from 'node:fs';
import { openWhy, readShares, readStatValue } from '../support/advice';
import { importBackup, openTab } from '../support/backup';
import { button, choose, sheet, stepTo } from '../support/controls';
import { playFinalGame } from '../support/game-history';
import { withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

const RUN_TABLE = JSON.parse(
  readFileSync('src/baseball/expectancy/data/run-expectancy.json', 'utf8'),
);

const selectOption = (scope, group, name) =>
  scope.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();

const addRunner = (scope, base) =>
  scope.getByRole('checkbox', { name: `Runner on ${base}` }).click();

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Reference');
});

test('the grid shows the 24 bundled run expectancies of the selected count', async ({ page }) => {
  await selectOption(page, 'Balls', '3');
  await selectOption(page, 'Strikes', '1');
  const expected = RUN_TABLE.filter(({ balls, strikes }) => balls === 3 && strikes === 1)
    .sort((a, b) => a.bases - b.bases || a.outs - b.outs)
    .map(({ runs }) => expect.closeTo(runs, 2.9));

  const cells = page
    .getByRole('group', { name: 'Run expectancy by runners and outs' })
    .getByRole('button');
  expect((await cells.allInnerTexts()).map(parseFloat)).toEqual(expected);
});

test('a home run with the bases empty is worth one run', async ({ page }) => {
  const plays = page.getByRole('list', { name: 'Change in expected runs' }).getByRole('listitem');
  await expect(plays.first()).toHaveText('Home run+1.00');
});

test('the win lookup finds high leverage one run down in the last half-inning', async ({
  page,
}) => {
  await selectOption(page, 'Topic', 'Wins');
  await stepTo(page, 'Game length', 7);
  await stepTo(page, 'Inning', 7);
  await selectOption(page, 'Half', 'Bottom');
  await stepTo(page, 'Lead', -1);

  await expect(
    page.getByRole('group', { name: /^Win expectancy (1[5-9]|2[0-2])\.\d%/ }),
  ).toBeVisible();
  expect(await readStatValue(page, 'Leverage')).toBeGreaterThan(2);
});

test('a tap on a steal shows the values from which its break-even by wins follows', async ({
  page,
}) => {
  await selectOption(page, 'Topic', 'Steals');
  await button(page, /^2nd:\ssteal 3rd, 1 out/).click();

  const formula = page
    .getByRole('group', { name: 'Steal of third' })
    .getByRole('group', { name: 'By wins' });
  const values = (await formula.innerText()).match(/[\d.]+(?=%)/g).map(Number);
  const [now, safe, caught] = values;
  expect(values.at(-1)).toBeCloseTo((100 * (now - caught)) / (safe - caught), 0);
});

test("on the what-if board, a slower runner lowers the steal's share", async ({ page }) => {
  await selectOption(page, 'Topic', 'What if');
  await addRunner(page, 'first');
  const sharesBefore = await readShares(page);

  await button(page, 'Runner on 1st: speed 3').click();
  await selectOption(sheet(page), 'Speed', '1');
  await button(sheet(page), 'Done').click();
  expect((await readShares(page))['Stolen base']).toBeLessThan(sharesBefore['Stolen base']);
});

test("the what-if board uses a roster player's record", async ({ page }) => {
  await importBackup(page, withItsTeams(playFinalGame('HR')));
  await openTab(page, 'Reference');
  await selectOption(page, 'Topic', 'What if');
  await choose(page, 'Team at bat', 'Hawks');
  await button(page, /^Batter: /).click();
  await choose(page, 'Player', 'Abe');
  await button(sheet(page), 'Done').click();

  const why = await openWhy(page, 'Swing away');
  await expect(why).toContainText('#1 Abe has reached base in 1 of 1 appearance');
});

test('Reference follows and names the scoring level of Settings', async ({ page }) => {
  await expect(page.getByText('Scoring level: MLB 2021–24')).toBeVisible();
  const freshInningCell = button(page, /^Empty, 0 outs/);
  const mlbRuns = parseFloat(await freshInningCell.innerText());

  await openTab(page, 'Settings');
  await selectOption(page, 'Scoring level', 'Our level');
  await openTab(page, 'Reference');
  await expect(page.getByText(/^Scoring level: High school, [\d.]+ runs per 9$/)).toBeVisible();
  expect(parseFloat(await freshInningCell.innerText())).toBeGreaterThan(mlbRuns);
});

test('on a phone, the situation is set in a sheet', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'Change the situation').click();
  await addRunner(sheet(page), 'second');
  await button(sheet(page), 'Done').click();
  await expect(page.getByText('Runner on 2nd, 0 outs', { exact: true })).toBeVisible();
});
