import { button, choose, endingWith, sheet, stepTo } from './controls';
import { expect } from './test';

async function writeLineup(page, name, { batters, positions = [] }) {
  const card = page.getByRole('group', { name });
  for (const batter of batters)
    await card.getByRole('checkbox', { name: endingWith(batter) }).click();
  for (const [slot, position] of positions.entries()) {
    await button(card, new RegExp(`^Position of batter ${slot + 1}:`)).click();
    await button(sheet(page), position).click();
  }
}

/**
 * Fills in Game setup from the Games list. `opponent` is an existing team, and `newOpponent` is made
 * inline. `us` and `them` are `{ batters, positions, pitcher }`, by name; whatever is left out keeps
 * its default.
 */
export async function setUpGame(
  page,
  { opponent, newOpponent, date, isHome, ruleSet, innings, us, them },
) {
  await button(page, 'New game').click();
  if (newOpponent) {
    await button(page, 'New opponent').click();
    await page.getByRole('textbox', { name: 'Team name' }).fill(newOpponent);
    await button(sheet(page), 'Save').click();
    await expect(button(page, `Opponent: ${newOpponent}`)).toBeVisible();
  } else await choose(page, 'Opponent', opponent);
  if (date) await page.getByLabel('Date', { exact: true }).fill(date);
  if (isHome !== undefined)
    await page.getByRole('radio', { name: isHome ? 'Home' : 'Away' }).click();
  if (ruleSet) await choose(page, 'Rule set', ruleSet);
  if (innings) await stepTo(page, 'Innings', innings);

  if (us?.batters) await writeLineup(page, 'Our lineup', us);
  if (us?.pitcher) await choose(page, 'Our starting pitcher', us.pitcher);
  if (them?.batters) {
    await button(page, 'Enter their batting order').click();
    await writeLineup(page, 'Their lineup', them);
  }
  if (them?.pitcher) await choose(page, 'Their starting pitcher', them.pitcher);
}

export async function startGame(page, game) {
  await setUpGame(page, game);
  await button(page, 'Start').click();
  await expect(button(page, 'Ball')).toBeVisible();
}
