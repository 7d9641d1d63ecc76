import { button, sheet } from './controls';
import { changeResult, savePlay } from './editor';
import { expect } from './test';

export const getPlayList = (page) => page.getByRole('group', { name: 'Play-by-play' });

/** The first rendered plate appearance whose text matches the regular expression `pattern`. */
export const getAppearanceRow = (page, pattern) => button(getPlayList(page), pattern).first();

export const getConflictPanels = (page) => page.getByRole('group', { name: 'Needs repair' });

/** In the open plate appearance, the first event whose description contains `description`. */
export const getEventRow = (page, description) =>
  sheet(page).getByRole('group', { name: description }).first();

/** From the live screen or the report. */
export async function openPlays(page) {
  await button(page, 'Plays').click();
  await expect(getPlayList(page)).toBeVisible();
}

/** `ordinal` is '1st', '2nd' and so on. */
export const goToInning = (page, ordinal) => button(page, new RegExp(`^${ordinal} inning`)).click();

export const openAppearance = (page, pattern) => getAppearanceRow(page, pattern).click();

export const closeAppearance = (page) => button(page, 'Done').click();

/** `action` is 'Change', 'Remove' or 'Insert before'. */
export const pressEventAction = (page, description, action) =>
  button(getEventRow(page, description), action).click();

/** Opens the play editor on the first rendered play that matches `pattern`. */
export async function openPlayEditor(page, pattern) {
  await openAppearance(page, pattern);
  await pressEventAction(page, pattern, 'Change');
}

/** `changeListedResult(page, /Abe singles/, 'Double')`. Starts and ends on the list. */
export async function changeListedResult(page, pattern, padName) {
  await openPlayEditor(page, pattern);
  await changeResult(page, padName);
  await savePlay(page);
  await closeAppearance(page);
}
