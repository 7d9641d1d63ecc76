import { baseName } from '../../src/baseball/bases/names';
import { ordinal } from '../../src/baseball/format';
import { button, choose, endingWith, sheet, stepTo } from './controls';
import { fromGameMenu } from './live';
import { expect } from './test';

const LINEUP_TABS = { us: 'Our lineup', them: 'Their lineup' };
const PITCHER_TABS = { us: 'Our pitcher', them: 'Their pitcher' };
const RUNNER_TYPES = { pinchRun: 'Pinch runner', courtesyRun: 'Courtesy runner' };
const POSITION_BUTTONS = { EH: 'Extra hitter', none: 'No position' };
const ENDING_OPTIONS = {
  tie: 'Tie',
  runRule: 'Run rule',
  timeLimit: 'Time limit',
  called: 'Called',
  forfeit: 'Forfeit',
};

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const getDialog = (page, name) => page.getByRole('dialog', { name, exact: true });
const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const waitUntilSheetsClose = (page) => expect(page.getByRole('dialog')).toHaveCount(0);

export const getTab = (page, title) => sheet(page).getByRole('tab', { name: `${title}: ` });
export const getPitcherRow = (page) => button(sheet(page), /^Pitching: /);
export const getSlotRow = (page, slot) =>
  button(sheet(page), new RegExp(`^Batting ${ordinal(slot + 1)}: `));
export const getPositionButton = (page, slot) =>
  button(sheet(page), new RegExp(`^Position of batter ${slot + 1}: `));

/** A player's tile in the top sheet. `name` may omit the jersey number. */
export const getPlayerTile = (page, name) =>
  button(sheet(page), new RegExp(`^(#\\d+ )?${escapeRegExp(name)}(,|$)`));

export async function expectSlot(page, slot, expectedName, expectedPosition) {
  await expect(getSlotRow(page, slot)).toHaveAccessibleName(endingWith(expectedName));
  await expect(getPositionButton(page, slot)).toHaveText(expectedPosition);
}

export async function openSubstitutions(page, tabTitle) {
  await button(page, 'Substitution').click();
  if (tabTitle) await getTab(page, tabTitle).click();
}

export async function fillNewPlayer(page, { number = '', name = '' }) {
  await sheet(page).getByRole('textbox', { name: 'Number' }).fill(String(number));
  await sheet(page).getByRole('textbox', { name: 'Name' }).fill(name);
  await button(sheet(page), 'Save').click();
}

async function setRowPlayer(page, row, name) {
  const isSet = new RegExp(`: (#\\d+ )?${escapeRegExp(name)}$`);
  if (isSet.test(await row.getAttribute('aria-label'))) return;
  await row.click();
  await getPlayerTile(page, name).click();
}

export async function setSlotPosition(page, slot, position) {
  const value = position ?? 'none';
  const positionButton = getPositionButton(page, slot);
  if ((await positionButton.getAttribute('aria-label')).endsWith(`: ${value}`)) return;
  await positionButton.click();
  await button(sheet(page), POSITION_BUTTONS[value] ?? value).click();
}

/** A null `name` vacates the slot. A `slot` past the last one is added. */
export async function setSlotPlayer(page, slot, name) {
  const row = getSlotRow(page, slot);
  if (name === null) {
    await row.click();
    await button(sheet(page), 'Leave empty').click();
  } else if ((await row.count()) === 0) {
    await button(sheet(page), 'Add batter').click();
    await getPlayerTile(page, name).click();
  } else await setRowPlayer(page, row, name);
}

async function enterChange(page, { slot, player, position }, getName) {
  if (slot === null) return setRowPlayer(page, getPitcherRow(page), getName(player));
  await setSlotPlayer(page, slot, player && getName(player));
  // The lineup tab has no PH or PR: the substitute inherits the position.
  if (player === null || position === 'PH' || position === 'PR') return;
  const wasPitcher = (await getPositionButton(page, slot).innerText()) === 'P';
  // Clearing P first prevents the position exchange from naming an unrequested pitcher.
  if (wasPitcher && position !== 'P') await setSlotPosition(page, slot, null);
  await setSlotPosition(page, slot, position);
}

/** Closes the sheet instead if an earlier position exchange has left nothing to save. */
export async function saveLineup(page) {
  const saveButton = button(sheet(page), /^Save/);
  if (await saveButton.isEnabled()) await saveButton.click();
  else await button(sheet(page), 'Close').click();
}

async function enterGesture(page, gesture, getName) {
  if (gesture.type === 'substitute') {
    await getTab(page, LINEUP_TABS[gesture.side]).click();
    for (const change of gesture.changes) await enterChange(page, change, getName);
    return saveLineup(page);
  }
  const name = getName(gesture.player);
  if (gesture.type === 'pinchHit') await getTab(page, 'batter').click();
  else if (gesture.type !== 'changePitcher') {
    await getTab(page, `Runner on ${baseName(gesture.base)}`).click();
    await getRadio(sheet(page), RUNNER_TYPES[gesture.type]).click();
  } else if (await getTab(page, PITCHER_TABS[gesture.side]).isVisible()) {
    await getTab(page, PITCHER_TABS[gesture.side]).click();
  } else {
    await getTab(page, LINEUP_TABS[gesture.side]).click();
    await setRowPlayer(page, getPitcherRow(page), name);
    return saveLineup(page);
  }
  await getPlayerTile(page, name).click();
}

/**
 * Performs a `LineupGesture`, and waits until it is saved. `getName` maps the gesture's player
 * values to full names; by default they are names already. The rule warning is overridden only for
 * `gesture.anyway`, which a pitcher who needs rest also requires.
 */
export async function performSubstitution(page, gesture, getName = (name) => name) {
  await openSubstitutions(page);
  await expect(getTab(page, 'Our lineup')).toBeVisible();
  await enterGesture(page, gesture, getName);
  const overrideButton = button(page, 'Record anyway');
  if (gesture.anyway && (await overrideButton.isVisible())) await overrideButton.click();
  await waitUntilSheetsClose(page);
}

/** `runners` is `[{ base, player }]`. */
export async function chooseTiebreakRunners(page, runners, getName = (name) => name) {
  await button(page, 'Choose runners').click();
  for (const { base, player } of runners) {
    await choose(page, `Runner on ${baseName(base)}`, getName(player));
  }
  await button(sheet(page), 'Save').click();
  await waitUntilSheetsClose(page);
}

/** Enters a `Correction`, and waits until it is saved. */
export async function correctState(page, correction, getName = (name) => name) {
  const { balls, strikes, outs, runners, score, slot, pitches, endHalf } = correction;
  await fromGameMenu(page, 'Correct the scoreboard');
  const form = getDialog(page, 'Correct the scoreboard');
  for (const base of runners ? [1, 2, 3] : []) {
    const runner = runners.find((candidate) => candidate.base === base);
    await choose(page, `Runner on ${baseName(base)}`, runner ? getName(runner.player) : 'Empty');
  }
  if (slot !== undefined) {
    await button(form, /^Batter: /).click();
    await sheet(page)
      .getByText(`Batting ${ordinal(slot + 1)}`, { exact: true })
      .click();
  }
  for (const [name, value] of Object.entries({ Balls: balls, Strikes: strikes, Outs: outs })) {
    if (value === undefined) continue;
    await getRadio(form.getByRole('radiogroup', { name }), String(value)).click();
  }
  const totals = { 'Our score': score?.us, 'Their score': score?.them, 'Pitch count': pitches };
  for (const [label, value] of Object.entries(totals)) {
    if (value !== undefined) await stepTo(form, label, value);
  }
  await button(form, endHalf ? 'End the half' : 'Save').click();
  await waitUntilSheetsClose(page);
}

/** A compact layout has End game in the game menu. */
export async function openEndGame(page) {
  await expect(button(page, 'Game menu')).toBeVisible();
  if (await button(page, 'End game').isVisible()) await button(page, 'End game').click();
  else await fromGameMenu(page, 'End game');
}

/** Ends the game for an `EndReason`, and waits for the Report. A forfeit requires `winner`. */
export async function endGame(page, { reason = 'ended', winner } = {}) {
  await openEndGame(page);
  if (reason !== 'ended') await getRadio(sheet(page), ENDING_OPTIONS[reason]).click();
  const forfeitLabel = `${winner === 'us' ? 'We' : 'They'} win by forfeit`;
  await button(sheet(page), reason === 'forfeit' ? forfeitLabel : 'End game').click();
  await expect(page.getByRole('heading', { name: 'Report', exact: true })).toBeVisible();
}

export async function suspendGame(page) {
  await openEndGame(page);
  await getRadio(sheet(page), 'Suspended').click();
  await button(sheet(page), 'Suspend game').click();
  await waitUntilSheetsClose(page);
}
