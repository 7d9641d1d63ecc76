import { button, sheet } from '../support/controls';
import { createTeam, getTextbox } from '../support/teams';
import { expect, test } from '../support/test';

// react-native-web calls `onRequestClose` on Escape, as Android does on its back button.
const pressBack = (page) => page.keyboard.press('Escape');

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createTeam(page, { name: 'Herons' });
  await button(page, 'Edit team').click();
  await getTextbox(page, 'Team name').fill('Harbor Herons');
  await button(sheet(page), 'Close').click();
  await expect(button(page, 'Keep editing')).toBeVisible();
});

test('a nested sheet shares the modal of its parent', async ({ page }) => {
  await expect(page.locator('[aria-modal]')).toHaveCount(1);
});

test('back closes only the nested sheet', async ({ page }) => {
  await pressBack(page);

  await expect(button(page, 'Keep editing')).toBeHidden();
  await expect(getTextbox(page, 'Team name')).toHaveValue('Harbor Herons');
});
