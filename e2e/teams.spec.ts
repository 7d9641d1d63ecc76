import { createTeam, openPlayer, openTeams } from './support/teams';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('a team is made from one quick list, renamed and deleted', async ({ page }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await openTeams(page);
  await expect(page.getByText('No teams yet')).toBeVisible();

  await button('Add our team').click();
  const list = page.getByRole('textbox', { name: 'Players' });
  await list.fill('4 Ren Abe\nKai Lund #15 L/R\nPark, Bo\n1000 Eli Roth');
  await expect(page.getByRole('listitem')).toHaveText([
    /^4Ren Abe/,
    /^15Kai LundBats left · Throws right/,
    /Bo Park/,
  ]);
  await expect(page.getByRole('alert')).toContainText('Row 4, “1000 Eli Roth”');

  await button('Back').click();
  await button('Keep editing').click();
  await button('Save team').click();
  await button('Leave out').click();
  await expect(page.getByText('Give the team a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Hawks');
  await list.fill('4 Ren Abe\nKai Lund #15 L/R\nPark, Bo\n10 Eli Roth');
  await button('Save team').click();
  await expect(page.getByRole('heading', { name: '4 players' })).toBeVisible();

  await button('Edit team').click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Harbor Hawks');
  await button('Save').click();
  await expect(page.getByRole('heading', { name: 'Harbor Hawks' })).toBeVisible();

  await page.reload();
  await openTeams(page);
  await button('Harbor Hawks').click();
  await expect(button('#15 Kai Lund')).toBeVisible();
  await button('Edit team').click();
  await button('Delete team').click();
  await button('Delete').click();
  await expect(page.getByText('No teams yet')).toBeVisible();
});

test('a player is added, edited and deleted', async ({ page }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  await createTeam(page, { name: 'Hawks' });

  await button('Add player').click();
  await field('Number').fill('4x');
  await button('Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
    'Give the player a name.',
    'Use a whole number from 0 to 999.',
  ]);
  await field('Name').fill('Ren Abe');
  await field('Number').fill('4');
  await button('Close').click();
  await button('Keep editing').click();
  await button('Save').click();

  await openPlayer(page, 'Hawks', '#4 Ren Abe');
  await expect(page.getByRole('group', { name: 'AVG —' })).toBeVisible();
  await button('Edit player').click();
  await page.getByRole('radiogroup', { name: 'Speed' }).getByRole('radio', { name: '5' }).click();
  await button('Save').click();
  await expect(page.getByRole('progressbar', { name: 'Speed 5 of 5' })).toBeVisible();

  await button('Edit player').click();
  await button('Delete player').click();
  await button('Delete').click();
  await expect(page.getByRole('heading', { name: 'No players yet' })).toBeVisible();
});
