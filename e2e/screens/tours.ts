// Each tour opens the screens and sheets of one area, and calls `inspect(name)` on each.
import { openTab, pickBackup } from '../support/backup';
import { button, choose } from '../support/controls';
import { openAppearance, openPlays } from '../support/plays';
import { getTextbox, openPlayer, openTeam, openTeams } from '../support/teams';
import { expect } from '../support/test';
import { createDataSet, OPPONENT_NAME, OUR_TEAM_NAME, PLAYER_NAMES } from './fixture';
import { tourAdvice, tourScoring, tourTiebreak } from './live-tours';
import { tourCrash, tourDamagedData } from './recovery-tours';
import { closeSheet, loadDataSet, selectRadio, visitSheet } from './steps';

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
  await visitSheet(page, inspect, 'Period', /^Period: /);
  await choose(page, 'Period', 'Date range');
  await inspect('Date range');
  await openTeam(page, OPPONENT_NAME, 'Scouting');
  await inspect('Scouting');
  await selectRadio(page, 'Roster');
  await button(page, 'Import roster').click();
  await inspect('Import roster');
  await button(page, 'Back').click();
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

export const TOURS = {
  firstRun: tourFirstRun,
  setup: tourSetup,
  scoring: tourScoring,
  advice: tourAdvice,
  tiebreak: tourTiebreak,
  report: tourReport,
  teams: tourTeams,
  reference: tourReference,
  settings: tourSettings,
  damagedData: tourDamagedData,
  crash: tourCrash,
};
