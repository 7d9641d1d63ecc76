import { expect, type Page } from '@playwright/test';
import { button } from './controls';

export const TEN_PLAYERS = [
  '1 Ren Abe L/R',
  '2 Kai Lund R/R',
  '3 Bo Park L/L',
  '4 Eli Roth R/R',
  '5 Max Ito S/R',
  '6 Gus Hale R/R',
  '7 Ari Cole R/R',
  '8 Jon Diaz L/R',
  '9 Ned Frey R/R',
  '10 Sam Quinn R/L',
];

/** Shows the list of teams, from any screen that has the tab bar. */
export async function openTeams(page: Page) {
  const tab = page.getByRole('tab', { name: 'Teams' });
  // The first tap shows the tab as it was left. A tap on the open tab goes back to its list.
  await tab.click();
  await tab.click();
  await expect(button(page, 'Add opponent')).toBeVisible();
}

/** Makes a team from the Teams tab, with one typed line for each player, and ends on its roster. */
export async function createTeam(
  page: Page,
  { name, isOwn = true, players = [] }: { name: string; isOwn?: boolean; players?: string[] },
) {
  await openTeams(page);
  await button(page, isOwn ? 'Add our team' : 'Add opponent').click();
  await page.getByRole('textbox', { name: 'Team name' }).fill(name);
  await page.getByRole('textbox', { name: 'Players' }).fill(players.join('\n'));
  await button(page, 'Save team').click();
  await expect(button(page, 'Edit team')).toBeVisible();
}

type TeamView = 'Roster' | 'Scouting' | 'Batting' | 'Pitching' | 'Tactics';

export async function openTeam(page: Page, name: string, view: TeamView = 'Roster') {
  await openTeams(page);
  await button(page, name).click();
  await page.getByRole('radio', { name: view }).click();
}

/** On the player's screen, a headline figure is the group named "AVG .667". */
export async function openPlayer(page: Page, team: string, player: string) {
  await openTeam(page, team);
  await page.getByRole('button', { name: player }).click();
  await expect(button(page, 'Edit player')).toBeVisible();
}

/** A table's rows in their order on screen, each keyed by the column headings. */
export async function readTable(page: Page, name: string): Promise<Record<string, string>[]> {
  const [headings = [], ...rows] = await page
    .getByRole('table', { name, exact: true })
    .evaluate((table) =>
      [...table.querySelectorAll('[role=row]')].map((row) =>
        [...row.children].map((cell) => cell.textContent),
      ),
    );
  return rows.map((cells) =>
    Object.fromEntries(headings.map((heading, column) => [heading, cells[column] ?? ''])),
  );
}

/** The text of the cells under `headings`, joined by spaces, for each row of a table. */
export async function readColumns(page: Page, tableName: string, headings: string[]) {
  const rows = await readTable(page, tableName);
  return rows.map((row) => headings.map((heading) => row[heading]).join(' '));
}

export const getRadio = (page: Page, groupName: string, name: string) =>
  page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name });

export const getTextbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
