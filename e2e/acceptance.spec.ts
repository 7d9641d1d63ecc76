import runExpectancy from '../src/baseball/expectancy/data/run-expectancy.json';
import { callTactic, readShares, readSuccessChance, tactic, totalOf } from './support/advice';
import { exportBackup, openTab, pickBackup } from './support/backup';
import { button } from './support/controls';
import { startGame } from './support/games';
import {
  answerCall,
  expectBoard,
  fromGameMenu,
  lastPlay,
  runnerOn,
  tap,
  undoButton,
} from './support/live';
import { exportText } from './support/report';
import { createTeam, openPlayer, readTable, TEN_PLAYERS } from './support/teams';
import { expect, test } from './support/test';

const PLAYER_NAMES = TEN_PLAYERS.map((line) => line.split(' ').slice(1, 3).join(' '));
const repeatPad = (count, pad) => Array(count).fill(pad);

/** `setupOverrides` replaces fields of the default setup: the Hawks away, Ren Abe batting first. */
async function createTeamsAndStartGame(page, setupOverrides = {}) {
  await createTeam(page, { name: 'Hawks', players: TEN_PLAYERS });
  await createTeam(page, { name: 'Millers', isOwn: false });
  await openTab(page, 'Games');
  const us = { batters: PLAYER_NAMES.slice(0, 9), pitcher: PLAYER_NAMES[8] };
  await startGame(page, { opponent: 'Millers', isHome: false, us, ...setupOverrides });
}

/** A one-batter lineup, so that every plate appearance is Ren Abe's. */
const ONE_BATTER_SETUP = {
  ruleSet: 'Recreational',
  us: { batters: [PLAYER_NAMES[0]], pitcher: PLAYER_NAMES[8] },
};

test.beforeEach(({ page }) => page.goto('/'));

test('1. a fresh install is empty', async ({ page }) => {
  await expect(page.getByText('No games yet')).toBeVisible();
  await openTab(page, 'Teams');
  await expect(page.getByText('No teams yet')).toBeVisible();
});

test('2. a game of nine batters starts live, in the top of the first', async ({ page }) => {
  await createTeamsAndStartGame(page);
  await expectBoard(page, { inning: 'Top 1st', outs: 0 });
  await button(page, 'Back').click();
  await expect(button(page, /^at Millers, .*, Live 0–0$/)).toBeVisible();
});

test('3. four balls are a walk', async ({ page }) => {
  await createTeamsAndStartGame(page);
  await tap(page, ...repeatPad(4, 'Ball'));
  await expect(lastPlay(page)).toContainText('#1 Abe walks');
  await expectBoard(page, { bases: ['1st'], balls: 0, strikes: 0 });
});

test('4. with a runner on third and one out, the shares total 100', async ({ page }) => {
  await createTeamsAndStartGame(page);
  await tap(page, 'Strikeout', 'Triple');
  await expectBoard(page, { bases: ['3rd'], outs: 1 });
  await expect(tactic(page, 'Squeeze')).toBeEnabled();
  const shares = await readShares(page);
  expect(shares['Squeeze']).toBeGreaterThan(0);
  expect(shares['Sacrifice fly']).toBeGreaterThan(0);
  expect(shares['Double steal']).toBe(0);
  expect(totalOf(shares)).toBe(100);
});

test('5. with nobody on and two out, only swinging and a pinch hitter have a share', async ({
  page,
}) => {
  await createTeamsAndStartGame(page);
  await tap(page, ...repeatPad(2, 'Strikeout'));
  await expectBoard(page, { bases: [], outs: 2 });
  const nonZeroShares = Object.entries(await readShares(page)).filter(([, share]) => share > 0);
  expect(nonZeroShares.map(([name]) => name)).toEqual(['Swing away', 'Pinch hitter']);
});

test('6. the steal break-even follows from the bundled run expectancy', async ({ page }) => {
  const getRuns = (bases, outs) =>
    runExpectancy.find(
      (row) => row.bases === bases && row.outs === outs && !row.balls && !row.strikes,
    ).runs;
  const expectedPercent = (100 * (getRuns(1, 0) - getRuns(0, 1))) / (getRuns(2, 0) - getRuns(0, 1));

  await openTab(page, 'Reference');
  await page.getByRole('checkbox', { name: 'Runner on first' }).click();
  const readoutText = await page.getByRole('group', { name: /^Steal break-even \d/ }).innerText();
  expect(Math.abs(Number(readoutText.match(/([\d.]+)%/)[1]) - expectedPercent)).toBeLessThan(0.1);
});

test('7. 1B, K, BB, HR is .667 / .750 / 1.667 / 2.417', async ({ page }) => {
  await createTeamsAndStartGame(page, ONE_BATTER_SETUP);
  await tap(page, 'Single', 'Pickoff', 'Strikeout', 'Walk', 'Run scored', 'Home run');
  await expectBoard(page, { runs: { Hawks: 2 } });
  await button(page, 'Back').click();
  await openPlayer(page, 'Hawks', 'Ren Abe');
  for (const name of ['AVG .667', 'OBP .750', 'SLG 1.667', 'OPS 2.417']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
});

test('8. undoing a third out restores the half', async ({ page }) => {
  await createTeamsAndStartGame(page);
  await tap(page, 'Triple', 'Walk', ...repeatPad(3, 'Strikeout'));
  await expectBoard(page, { inning: 'Bottom 1st', bases: [] });
  await undoButton(page).click();
  await expectBoard(page, { inning: 'Top 1st', outs: 2, bases: ['1st', '3rd'] });
});

test('9. a steal marked succeeded is 1/1, and changes the next advice', async ({ page }) => {
  await createTeamsAndStartGame(page);
  await tap(page, 'Single');
  await callTactic(page, 'Stolen base');
  await tap(page, 'Stolen base');
  await expect(tactic(page, 'Stolen base')).not.toContainText('Called');
  const initialChance = await readSuccessChance(page, 'Stolen base');
  const initialRowText = await tactic(page, 'Stolen base').textContent();

  await answerCall(page, 'Succeeded');
  await expect(tactic(page, 'Stolen base')).not.toHaveText(initialRowText);
  expect(await readSuccessChance(page, 'Stolen base')).toBeGreaterThan(initialChance);
  await button(page, 'Back').click();
  await openPlayer(page, 'Hawks', 'Ren Abe');
  await expect(page.getByRole('row', { name: /Stolen base.*1\/1/ })).toBeVisible();
});

test('10. seven outs and two earned runs are IP 2.1 and ERA 7.71', async ({ page }) => {
  await createTeamsAndStartGame(page, { isHome: true });
  await tap(page, 'Walk', 'Home run', ...repeatPad(13, 'Strikeout'));
  await expectBoard(page, { inning: 'Top 3rd', outs: 1 });
  await fromGameMenu(page, 'Box score');
  expect(await readTable(page, 'Hawks pitching')).toContainEqual(
    expect.objectContaining({ IP: '2.1', ER: '2', ERA: '7.71' }),
  );
});

test('11. offline, a finished game makes a report that can be shared', async ({
  page,
  context,
}) => {
  await expect(page.getByText('No games yet')).toBeVisible();
  await context.setOffline(true);
  await createTeamsAndStartGame(page, { innings: 1 });
  await tap(page, 'Home run', ...repeatPad(6, 'Strikeout'));
  await button(page, 'View report').click();
  expect((await exportText(page)).text).toContain('Hawks beat Millers 1–0');
});

test('12. a corrupt backup is refused, and nothing changes', async ({ page }) => {
  await createTeamsAndStartGame(page);
  await tap(page, 'Double');
  await expect(runnerOn(page, '2nd')).toBeVisible();
  await page.reload();
  const { text } = await exportBackup(page);

  await pickBackup(page, text.slice(0, text.length / 2));
  await expect(page.getByRole('alert').first()).toContainText(/damaged|cut short/);
  await page.reload();
  const { teams, players, games } = JSON.parse(text);
  expect(JSON.parse((await exportBackup(page)).text)).toMatchObject({ teams, players, games });
});
