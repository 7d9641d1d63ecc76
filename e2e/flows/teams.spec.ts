import { button, sheet } from '../support/controls';
import { createTeam, getRadio, getTextbox, openTeam, openTeams } from '../support/teams';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('a team created from a quick list persists after a reload', async ({ page }) => {
  await createTeam(page, { name: 'Hawks', players: ['4 Ren Abe', 'Kai Lund #15 L/R', 'Park, Bo'] });
  await page.reload();
  await openTeam(page, 'Hawks');

  await expect(page.getByRole('heading', { name: '3 players' })).toBeVisible();
  await expect(button(page, '#15 Kai Lund')).toContainText('Bats left · Throws right');
  await expect(button(page, 'Bo Park')).toBeVisible();
});

test('a long roster mounts its last row only when it is scrolled near', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const players = Array.from({ length: 99 }, (_, index) => `${index + 1} Ren Abe`);
  await createTeam(page, { name: 'Hawks', players });
  await button(page, '#30 Ren Abe').hover();
  await expect(button(page, '#99 Ren Abe')).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, '#99 Ren Abe')).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('a team name must be present and unique', async ({ page }) => {
  await createTeam(page, { name: 'Hawks' });
  await openTeams(page);
  await button(page, 'Add our team').click();

  await button(page, 'Save team').click();
  await expect(page.getByRole('alert')).toHaveText('Give the team a name.');
  await getTextbox(page, 'Team name').fill('hawks');
  await expect(page.getByRole('alert')).toHaveText('You already have a team of that name.');
});

test('a team can be renamed', async ({ page }) => {
  await createTeam(page, { name: 'Hawks' });
  await button(page, 'Edit team').click();
  await getTextbox(page, 'Team name').fill('Harbor Hawks');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Harbor Hawks' })).toBeVisible();
});

test('a team without games can be deleted', async ({ page }) => {
  await createTeam(page, { name: 'Hawks', players: ['4 Ren Abe'] });
  await button(page, 'Edit team').click();
  await button(page, 'Delete team').click();
  await button(page, 'Delete').click();

  await expect(page.getByText('No teams yet')).toBeVisible();
});

test('a player is added once every field is valid', async ({ page }) => {
  await createTeam(page, { name: 'Hawks' });
  await button(page, 'Add player').click();
  await getTextbox(page, 'Number').fill('4x');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText([
    'Give the player a name.',
    'Use a whole number from 0 to 999.',
  ]);

  await getTextbox(page, 'Name').fill('Ren Abe');
  await getTextbox(page, 'Number').fill('4');
  await button(page, 'Save').click();
  await expect(button(page, '#4 Ren Abe')).toBeVisible();
});

test("a player's unsaved edit survives a tap on Close", async ({ page }) => {
  await createTeam(page, { name: 'Hawks', players: ['4 Ren Abe'] });
  await button(page, '#4 Ren Abe').click();
  await button(page, 'Edit player').click();
  await getRadio(page, 'Speed', '5').click();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(page.getByRole('progressbar', { name: 'Speed 5 of 5' })).toBeVisible();
});

test('a player without games can be deleted', async ({ page }) => {
  await createTeam(page, { name: 'Hawks', players: ['4 Ren Abe'] });
  await button(page, '#4 Ren Abe').click();
  await button(page, 'Edit player').click();
  await button(page, 'Delete player').click();
  await button(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'No players yet' })).toBeVisible();
});
