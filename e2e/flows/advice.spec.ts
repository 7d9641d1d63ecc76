import { play } from '../../src/baseball/scoring/testing/play';
import { DEFAULT_SETTINGS } from '../../src/storage/settings';
import {
  callTactic,
  coachPane,
  getStat,
  getVerdict,
  openWhy,
  readStatValue,
  tactic,
} from '../support/advice';
import { button, sheet } from '../support/controls';
import { playFinalGame, resumeWithHistory } from '../support/game-history';
import { batter, tap } from '../support/live';
import { expect, test } from '../support/test';

const parseNumber = (text) => parseFloat(text.replace('−', '-'));
const sumValues = (values) => values.reduce((total, value) => total + value, 0);

test('13 tactics of 44 points fit a 1024×768 tablet, less its system bars', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 - 44 });
  await resumeWithHistory(page, play('3B BB'));

  await expect(getVerdict(page)).toBeInViewport({ ratio: 0.99 });
  await expect(tactic(page, 'Pinch hitter')).toBeInViewport({ ratio: 0.99 });
  const targetSizes = await coachPane(page)
    .getByRole('button')
    .evaluateAll((buttons) => buttons.flatMap((each) => [each.offsetWidth, each.offsetHeight]));
  expect(Math.min(...targetSizes)).toBeGreaterThanOrEqual(44);
});

test('the verdict sends a fast runner', async ({ page }) => {
  await resumeWithHistory(page, play('1B'), {
    playerOverrides: { us1: { ratings: { speed: 5 } } },
  });
  await expect(getVerdict(page)).toHaveAccessibleName(/: Stolen base/);
  await expect(tactic(page, 'Stolen base')).toContainText('Best · #1 Abe');
});

test('win expectancy rises with a ball', async ({ page }) => {
  await resumeWithHistory(page, play('1B'));
  const before = await readStatValue(page, 'Win expectancy');
  await tap(page, 'Ball');
  await expect.poll(() => readStatValue(page, 'Win expectancy')).toBeGreaterThan(before);
});

test('late and close, gains and break-evens are by wins', async ({ page }) => {
  await resumeWithHistory(page, play('GO*48 3B BB'));
  await expect(coachPane(page).getByText('Win pts')).toBeVisible();
  await expect(getStat(page, 'Steal break-even')).toHaveText(/\(wins\)\d+% home · \d+% 2nd$/);
});

test('an unavailable tactic is disabled and gives its reason', async ({ page }) => {
  await resumeWithHistory(page, play('1B'));
  await expect(tactic(page, 'Squeeze')).toBeDisabled();
  await expect(tactic(page, 'Squeeze')).toContainText('Needs a runner on third');
});

test('a second tap cancels a call', async ({ page }) => {
  await resumeWithHistory(page, play('1B'));
  await callTactic(page, 'Sacrifice bunt');
  await tactic(page, 'Sacrifice bunt').click();
  await expect(coachPane(page)).not.toContainText('Called');
});

test('pinch hitter sends in the best bench bat with one more tap', async ({ page }) => {
  const playerOverrides = { us11: { ratings: { contact: 5, power: 5 } } };
  await resumeWithHistory(page, play(), { playerOverrides });
  await expect(tactic(page, 'Pinch hitter')).toContainText('#12 Okafor');

  await callTactic(page, 'Pinch hitter');
  await button(page, 'Send in #12 Okafor').click();
  await expect(batter(page)).toContainText('#12 Okafor');
});

test('the advice receives ratings, and records of earlier games and this one', async ({ page }) => {
  await resumeWithHistory(page, play('1B'), {
    earlierGames: [playFinalGame('1B SB HR BB CS K', { date: '2027-04-10' })],
    playerOverrides: {
      us1: { ratings: { speed: 5 } },
      us2: { bats: 'L', ratings: { power: 4 } },
      us3: { ratings: { contact: 1 } },
      themP: { throws: 'L', ratings: { stuff: 5, control: 2 } },
    },
  });
  const why = await openWhy(page, 'Stolen base');
  await expect(why.getByRole('list', { name: 'Matchup' }).getByRole('listitem')).toContainText([
    '#2 Lund (L). Contact 3, power 4, speed 3. Career 1.000/1.000/4.000 in 1 appearance.',
    '#1 Abe. Speed 5. 1 steal in 1 try.',
    '#3 Park (R). Contact 1, power 3, speed 3. Career —/1.000/— in 1 appearance.',
    '#30 Varga (L). Stuff 5, control 2. 3 H, 1 BB, 1 K against 5 batters.',
    'Has allowed 1 steal in 2 tries.',
    'High school',
  ]);
});

test("the outcomes of a why average to the gain in the tactic's row", async ({ page }) => {
  await resumeWithHistory(page, play('1B'));
  const rowText = await tactic(page, 'Sacrifice bunt').innerText();
  const why = await openWhy(page, 'Sacrifice bunt');
  const outcomeRows = why.getByRole('row', { name: /: (works|fails)/ });
  await expect(outcomeRows.first()).toBeVisible();

  const products = (await outcomeRows.allInnerTexts()).map((text) => {
    const [chance, value] = text.split('\n').slice(-2).map(parseNumber);
    return (chance / 100) * value;
  });
  const rowGain = parseNumber(rowText.split('\n').at(-1));
  expect(Math.abs(sumValues(products) - rowGain)).toBeLessThan(0.011);
});

test('opening a why does not call the tactic', async ({ page }) => {
  await resumeWithHistory(page, play('1B'));
  const why = await openWhy(page, 'Delayed steal');
  await expect(why.getByText('Assumed', { exact: true })).toBeVisible();
  await button(why, 'Close').click();
  await expect(button(page, 'Undo single')).toBeVisible();
});

test('the panel uses and names the scoring level of Settings', async ({ page }) => {
  const settings = { ...DEFAULT_SETTINGS, scoringLevel: 'typed', typedRunsPerNine: 9 };
  await resumeWithHistory(page, play(), { settings });
  await expect(coachPane(page).getByText('Your league, 9.0 runs per 9')).toBeVisible();
  await expect(getStat(page, 'Run expectancy')).toContainText('1.00');
});

test('a game with the advice hidden shows the batting order instead', async ({ page }) => {
  await resumeWithHistory(page, play('1B', { showAdvice: false }));
  await expect(coachPane(page).getByRole('list', { name: 'Batting order' })).toBeVisible();
  await expect(coachPane(page)).not.toContainText(/Swing away|expectancy/);
});

test('on a phone, a tactic is called from the strip', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await resumeWithHistory(page, play('1B'));
  await button(page, /^(Best call|Too close to matter): /).click();
  await tactic(sheet(page), 'Hit-and-run').click();
  await expect(button(page, /^Called: Hit-and-run/)).toBeVisible();
  await expect(sheet(page)).toBeHidden();
});
