// Each tour opens the screens and sheets of one area, and calls `inspect(name)` on each.
import { importBackup, openTab, pickBackup } from '../support/backup';
import { button, choose, sheet } from '../support/controls';
import { corruptDatabaseHeader } from '../support/database';
import { openEndGame } from '../support/lineup';
import { expectBoard, fromGameMenu, pads, resume, tap } from '../support/live';
import { openAppearance, openPlays } from '../support/plays';
import { getTextbox, openPlayer, openTeam, openTeams } from '../support/teams';
import { expect } from '../support/test';
import { createDataSet, OPPONENT_NAME, OUR_TEAM_NAME, PLAYER_NAMES } from './fixture';

const selectRadio = (page, name) => page.getByRole('radio', { name, exact: true }).first().click();
const closeSheet = (page) => button(sheet(page), 'Close').click();

async function loadDataSet(page) {
  await page.goto('/');
  await importBackup(page, createDataSet());
  await expect(button(page, 'Resume scoring')).toBeVisible();
}

/** A compact layout has this one-line strip, which opens the coach's pane as a sheet. */
const getAdviceStrip = (page) => button(page, /^(Best call|Too close)/);

async function openLiveGame(page) {
  await loadDataSet(page);
  await resume(page);
  await expect(getAdviceStrip(page).or(button(page, 'Why: Swing away'))).toBeVisible();
}

/** Presses the first button named `buttonName`, inspects the sheet that opens, and closes it. */
async function visitSheet(page, inspect, name, buttonName = name) {
  await button(page, buttonName).first().click();
  await expect(sheet(page)).toBeVisible();
  await inspect(name);
  await closeSheet(page);
}

async function tourFirstRun(page, inspect) {
  await page.goto('/');
  await expect(button(page, 'Make your team')).toBeVisible();
  await inspect('Welcome');
  await openTeams(page);
  await inspect('No teams');
  await button(page, 'Add our team').click();
  await getTextbox(page, 'Players').fill(PLAYER_NAMES.join('\n'));
  await button(page, 'Save team').click();
  await inspect('New team');
  await visitSheet(page, inspect, 'Discard changes', 'Back');
}

async function tourSetup(page, inspect) {
  await loadDataSet(page);
  await inspect('Games');
  await button(page, /Scheduled$/).click();
  await expect(button(page, 'Start')).toBeVisible();
  await inspect('Game setup');
  await visitSheet(page, inspect, 'New opponent');
  await visitSheet(page, inspect, 'Rule set', /^Rule set: /);
  await visitSheet(page, inspect, 'Edit rules');
  await visitSheet(page, inspect, 'Position', /^Position of batter 2/);
  await visitSheet(page, inspect, 'Starting pitcher', /^Our starting pitcher: /);
}

async function tourScoring(page, inspect) {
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
}

async function tourAdvice(page, inspect) {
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

async function tourReport(page, inspect) {
  await loadDataSet(page);
  await button(page, /Final/).click();
  await expect(page.getByRole('table').first()).toBeVisible();
  await inspect('Report');
  await visitSheet(page, inspect, 'Share');
  await visitSheet(page, inspect, 'Reopen');
  await visitSheet(page, inspect, 'Change win, loss and save');
  await openPlays(page);
  await inspect('Plays');
  await openAppearance(page, /strikes out|singles|grounds out/);
  await inspect('Plate appearance');
  await visitSheet(page, inspect, 'Insert before');
}

async function tourTeams(page, inspect) {
  await loadDataSet(page);
  await openTeams(page);
  await inspect('Teams');
  await openTeam(page, OUR_TEAM_NAME);
  await inspect('Roster');
  await visitSheet(page, inspect, 'Edit team');
  for (const view of ['Batting', 'Pitching', 'Tactics']) {
    await selectRadio(page, view);
    await inspect(`Season ${view}`);
  }
  await openTeam(page, OPPONENT_NAME, 'Scouting');
  await inspect('Scouting');
  await selectRadio(page, 'Roster');
  await button(page, 'Import roster').click();
  await inspect('Import roster');
  await openPlayer(page, OUR_TEAM_NAME, PLAYER_NAMES[1]);
  await inspect('Our batter');
  await visitSheet(page, inspect, 'Edit player');
  await openPlayer(page, OPPONENT_NAME, PLAYER_NAMES[0]);
  await inspect('Opposing pitcher');
}

async function tourReference(page, inspect) {
  await page.goto('/');
  await openTab(page, 'Reference');
  for (const topic of ['Runs', 'Wins', 'Steals', 'What if']) {
    await selectRadio(page, topic);
    await inspect(`Reference ${topic}`);
  }
  await visitSheet(page, inspect, 'What-if batter', /^Batter/);
  if (await button(page, 'Change the situation').isVisible()) {
    await visitSheet(page, inspect, 'Change the situation');
  }
}

async function tourSettings(page, inspect) {
  await loadDataSet(page);
  await openTab(page, 'Settings');
  await expect(button(page, 'Export a backup')).toBeVisible();
  const hasSelect = await button(page, /^Scoring level: /).isVisible();
  if (hasSelect) await choose(page, 'Scoring level', 'Custom');
  else await selectRadio(page, 'Custom');
  await expect(page.getByRole('textbox')).toBeVisible();
  await inspect('Settings');
  await pickBackup(page, createDataSet());
  await expect(button(page, 'Replace')).toBeVisible();
  await inspect('Confirm import');
  await closeSheet(page);
  await visitSheet(page, inspect, 'Erase all data');
}

async function tourRecovery(page, inspect) {
  await loadDataSet(page);
  await corruptDatabaseHeader(page, 'Not a database');
  await page.goto('/');
  await expect(button(page, 'Start empty')).toBeVisible();
  await inspect('Unreadable database');
}

export const TOURS = {
  firstRun: tourFirstRun,
  setup: tourSetup,
  scoring: tourScoring,
  advice: tourAdvice,
  report: tourReport,
  teams: tourTeams,
  reference: tourReference,
  settings: tourSettings,
  recovery: tourRecovery,
};
