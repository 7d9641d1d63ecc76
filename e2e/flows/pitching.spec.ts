import { PITCH_LIMIT_PRESETS } from '../../src/baseball/pitching/pitch-limit';
import { carryOn, play, testLineup } from '../../src/baseball/scoring/testing/play';
import { coachPane, expectShares, getStat } from '../support/advice';
import { importBackup } from '../support/backup';
import { button, sheet } from '../support/controls';
import { playFinalGame, resumeWithHistory } from '../support/game-history';
import { tap } from '../support/live';
import { withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

// Unless a test overrides them, games are on 2027-04-17 under Pitch Smart 17–18: a daily limit of
// 105, and rest thresholds of 30, 45, 60 and 80. At home, we field first.
const HOME = { isHome: true };

/** A final game on `date` in which our `pitcher` throws `pitchCount` pitches. */
function playOuting(date, pitchCount, pitcher = 'usP') {
  const lineups = { us: { ...testLineup('us'), pitcher }, them: testLineup('them') };
  return playFinalGame(`f*${pitchCount}`, { ...HOME, date, lineups });
}

const getWarning = (page) => coachPane(page).getByRole('alert');

test("while we field, the pane shows our pitcher's form", async ({ page }) => {
  // 1st inning: 9 strikes. 2nd: 9 strikes. 3rd: 12 balls.
  await resumeWithHistory(page, play('K*12 BB*3', HOME));
  const pane = coachPane(page);
  await expect(pane.getByRole('listitem', { name: '2nd inning: 9 pitches' })).toBeVisible();
  await expect(pane.getByRole('listitem', { name: '3rd inning: 12 pitches' })).toBeVisible();
  await expect(getStat(pane, 'Strike rate')).toHaveAccessibleName('Strike rate 60%');
  await expect(getStat(pane, 'Last 15')).toHaveAccessibleName('Last 15 20%');
  await expect(getStat(pane, 'Through order')).toContainText('2nd time');
});

test('the season line adds this game to the others of the same season', async ({ page }) => {
  const earlierGames = [
    playFinalGame('HR K*3', { ...HOME, date: '2027-04-01' }),
    playFinalGame('HR*5 K*3', { ...HOME, date: '2026-09-01' }),
  ];
  await resumeWithHistory(page, play('HR K', HOME), { earlierGames });
  const getCells = (name) => coachPane(page).getByRole('row', { name }).getByRole('cell');
  await expect(getCells('Game')).toHaveText(['Game', '0.1', '1', '1', '0', '1', '27.00']);
  await expect(getCells('Season')).toHaveText(['Season', '1.1', '2', '2', '0', '4', '13.50']);
});

test('the pane warns five pitches before a rest threshold', async ({ page }) => {
  await resumeWithHistory(page, play('f*24', HOME));
  await expect(getStat(page, '30-pitch mark')).toContainText('6 left');
  await expect(getWarning(page)).toBeHidden();
  await tap(page, 'Foul');
  await expect(getWarning(page)).toHaveText("5 pitches left before he needs 1 day's rest.");
});

test('both games of a doubleheader count toward the daily limit', async ({ page }) => {
  await resumeWithHistory(page, play('f*7', HOME), {
    earlierGames: [playOuting('2027-04-17', 90)],
  });
  await expect(getStat(page, 'Pitches today')).toHaveAccessibleName('Pitches today 97');
  await expect(getWarning(page)).toHaveText('8 pitches left to the daily limit of 105.');
});

test('the weekly limit counts today and the six days before it', async ({ page }) => {
  const pitchLimit = { ...PITCH_LIMIT_PRESETS.weekly500.limit, weekly: 100 };
  const earlierGames = [playOuting('2027-04-10', 50), playOuting('2027-04-11', 88)];
  await resumeWithHistory(page, play('f*3', { ...HOME, rules: { pitchLimit } }), { earlierGames });
  await expect(getStat(page, '7-day limit')).toContainText('91 of 100');
  await expect(getWarning(page)).toHaveText('9 pitches left to the seven-day limit of 100.');
});

test('the bullpen says who is rested, who is not until when, and who is out', async ({ page }) => {
  const earlierGames = [playOuting('2027-04-15', 70, 'us10'), playOuting('2027-04-15', 31, 'us11')];
  const game = carryOn(play('K', HOME), { type: 'changePitcher', side: 'us', player: 'us5' });
  await resumeWithHistory(page, game, { earlierGames });
  await button(coachPane(page), /^Bullpen/).click();
  await expect(sheet(page).getByRole('listitem')).toHaveText([
    /^#11 MoriNeeds rest until Apr 1970 pitches on Apr 15/,
    /^#12 OkaforRested31 pitches on Apr 15/,
    /^#10 QuinnOut of the game/,
  ]);
});

test('a resting pitcher is not listed as rested in the first render after a third out', async ({
  page,
}) => {
  const earlierGames = [playOuting('2027-04-15', 70, 'us10')];
  await resumeWithHistory(page, play('K K'), { earlierGames });
  await expectShares(page);
  const renderedTexts = await coachPane(page).evaluateHandle((pane) => {
    const texts = [];
    const observer = new MutationObserver(() => texts.push(pane.textContent));
    observer.observe(pane, { subtree: true, childList: true });
    return texts;
  });

  await tap(page, 'Strikeout');
  await expect(button(page, /^Bullpen/)).toBeVisible();
  const firstRender = (await renderedTexts.jsonValue()).find((text) => text.includes('Bullpen'));
  expect(firstRender).toContain('Not until Apr 19: #11 Mori');
});

test("the pane shows the batter's scouting note and earlier results", async ({ page }) => {
  await resumeWithHistory(page, play('', HOME), {
    earlierGames: [playFinalGame('HR', { ...HOME, date: '2027-04-01' })],
    playerOverrides: { them1: { notes: 'Pulls everything.' } },
  });
  await expect(button(page, /^Their batter/)).toContainText('Pulls everything.');
  await button(page, /^Their batter/).click();
  await expect(sheet(page)).toContainText('1 for 1, HR');
});

test("while we bat, their pitcher's figures are one tap away", async ({ page }) => {
  await resumeWithHistory(page, play('K b'));
  await button(page, 'Their pitcher').click();
  await expect(sheet(page).getByRole('heading', { name: '#30 Varga (R)' })).toBeVisible();
  await expect(getStat(sheet(page), 'Pitches today')).toHaveAccessibleName('Pitches today 4');
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('Game setup counts rest by the local day when UTC is a day ahead', async ({ page }) => {
    await page.clock.setFixedTime('2027-04-16T19:00:00-07:00');
    await page.goto('/');
    await importBackup(page, withItsTeams(playOuting('2027-04-15', 31)));
    await button(page, 'New game').click();
    await expect(page.getByRole('list', { name: 'Bullpen' })).toContainText(
      'Needs rest until Apr 17',
    );
  });
});
