import { button, sheet } from '../support/controls';
import { openEndGame } from '../support/lineup';
import { expectBoard, fromGameMenu, pads, runnerOn, tap } from '../support/live';
import { openAppearance, openPlays, pressEventAction } from '../support/plays';
import { expect } from '../support/test';
import { createTiebreakGame } from './fixture';
import { closeSheet, getAdviceStrip, openLiveGame, visitSheet } from './steps';

export async function tourScoring(page, inspect) {
  await openLiveGame(page);
  await inspect('Live at bat');
  await visitSheet(page, inspect, 'Edit last play');
  await button(pads(page), 'More').click();
  await inspect('More pads');
  await closeSheet(page);
  await button(page, 'Substitution').click();
  await inspect('Pinch hitter');
  await visitSheet(page, inspect, 'Add player');
  await sheet(page).getByRole('tab', { name: 'Our lineup' }).click();
  await inspect('Our lineup');
  await closeSheet(page);
  await visitSheet(page, inspect, 'Game menu');
  await fromGameMenu(page, 'Correct the scoreboard');
  await inspect('Correct the scoreboard');
  await closeSheet(page);
  await openEndGame(page);
  await inspect('End game');
  await closeSheet(page);
  await openPlays(page);
  await openAppearance(page, /Hit-and-run called/);
  await pressEventAction(page, 'Hit-and-run called', 'Change');
  await inspect('Change a call');
}

export async function tourAdvice(page, inspect) {
  await openLiveGame(page);
  const isCompact = await getAdviceStrip(page).isVisible();
  if (isCompact) await getAdviceStrip(page).click();
  await inspect('Tactics');
  await visitSheet(page, inspect, 'Why', 'Why: Swing away');
  await visitSheet(page, inspect, 'Their pitcher');
  if (isCompact) await closeSheet(page);
  await tap(page, 'Strikeout', 'Strikeout', 'Strikeout', 'Ball');
  await expectBoard(page, { inning: 'Bottom 15th', balls: 1 });
  await inspect('Live in the field');
  if (isCompact) {
    await button(page, /^Our pitcher: /).click();
    await inspect('Our pitcher');
  }
  await visitSheet(page, inspect, 'Their batter', /^Their batter/);
  // A tall pane lists the bullpen inline, and has no sheet for it.
  if (await page.getByRole('heading', { name: 'Bullpen' }).isHidden()) {
    await visitSheet(page, inspect, 'Bullpen', /^Bullpen/);
  }
}

export async function tourTiebreak(page, inspect) {
  await openLiveGame(page, createTiebreakGame());
  await inspect('Live in a tiebreak');
  await visitSheet(page, inspect, 'Choose runners');
  await runnerOn(page, '2nd').click();
  await inspect('Runner');
  await closeSheet(page);
  await visitSheet(page, inspect, 'Name Pitcher 1');
  await tap(page, 'Home run', ...Array(6).fill('Strikeout'));
  await expect(button(page, 'View report')).toBeVisible();
  await inspect('Final');
  await button(page, 'View report').click();
  await visitSheet(page, inspect, 'Name opponents');
}
