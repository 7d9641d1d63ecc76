import { carryOn, play, testLineup } from '../../src/baseball/scoring/testing/play';
import { button, sheet } from '../support/controls';
import {
  fillNewPlayer,
  getPitcherRow,
  getPlayerTile,
  getSlotRow,
  getTab,
  openSubstitutions,
  performSubstitution,
  saveLineup,
  setSlotPlayer,
  setSlotPosition,
  expectSlot,
} from '../support/lineup';
import { batter, expectBoard, pitcher, runnerOn, undoButton } from '../support/live';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

test('a pinch hitter takes two taps and inherits the count', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('b s s')));
  await openSubstitutions(page);
  await getPlayerTile(page, 'Mori').click();
  await expect(batter(page)).toContainText('Mori');
  await expectBoard(page, { balls: 1, strikes: 2 });
});

test('a double tap on a pinch runner records one substitution', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('1B')));
  await openSubstitutions(page, 'Runner on 1st');
  await getPlayerTile(page, 'Mori').dblclick();
  await expect(runnerOn(page, '1st')).toHaveAccessibleName(/Mori/);
  await undoButton(page).click();
  await expect(runnerOn(page, '1st')).toHaveAccessibleName(/Abe/);
});

test('a reliever who needs rest is recorded only after a warning', async ({ page }) => {
  const previousGame = carryOn(
    play('K*3', { date: '2027-04-16' }),
    { type: 'changePitcher', side: 'us', player: 'us10' },
    'f*50',
    { type: 'end', reason: 'called' },
  );
  const dataSet = withItsTeams(play('K*3'));
  dataSet.games.push({ id: 'previous', journal: previousGame.journal });
  await resumeGame(page, dataSet);

  await openSubstitutions(page);
  await expect(getPlayerTile(page, 'Okafor')).toContainText('Rested');
  await getPlayerTile(page, 'Mori').click();
  await expect(sheet(page)).toContainText('#11 Mori: Needs rest until Apr 19.');
  await button(page, 'Record anyway').click();
  await expect(pitcher(page)).toContainText('Mori');
});

test('two fielders swap positions', async ({ page }) => {
  await resumeGame(page, withItsTeams(play()));
  const changes = [{ slot: 6, player: 'Gray', position: 'CF' }];
  await performSubstitution(page, { type: 'substitute', side: 'them', changes });
  await openSubstitutions(page, 'Their lineup');
  await expectSlot(page, 6, 'Gray', 'CF');
  await expectSlot(page, 7, 'Holt', 'LF');
});

test('a double switch puts the reliever in the fielder’s slot', async ({ page }) => {
  const [, ...fielders] = testLineup('us').batters;
  const us = { batters: [{ player: 'usP', position: 'P' }, ...fielders], pitcher: 'usP' };
  await resumeGame(page, withItsTeams(play('K*3', { lineups: { us, them: testLineup('them') } })));

  await openSubstitutions(page, 'Our lineup');
  await setSlotPlayer(page, 0, 'Mori');
  await setSlotPlayer(page, 6, 'Okafor');
  await setSlotPlayer(page, 6, 'Mori');
  await saveLineup(page);

  await openSubstitutions(page, 'Our lineup');
  await expectSlot(page, 0, 'Okafor', 'LF');
  await expectSlot(page, 6, 'Mori', 'P');
  await expect(getPitcherRow(page)).toContainText('Mori');
});

test('the pitcher bats once the DH takes the field', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('K*3')));
  await openSubstitutions(page, 'Our lineup');
  await setSlotPosition(page, 0, '1B');
  await button(page, 'Bat the pitcher 3rd').click();
  await saveLineup(page);

  await openSubstitutions(page, 'Our lineup');
  await expectSlot(page, 0, 'Abe', '1B');
  await expectSlot(page, 2, 'Quinn', 'P');
});

test('a late arrival is added from the sheet', async ({ page }) => {
  await resumeGame(page, withItsTeams(play()));
  await openSubstitutions(page);
  await button(page, 'Add player').click();
  await fillNewPlayer(page, { number: 44, name: 'Nia Sato' });
  await expect(batter(page)).toContainText('#44 Sato');
});

test('leaving an unsaved lineup asks for confirmation', async ({ page }) => {
  await resumeGame(page, withItsTeams(play()));
  await openSubstitutions(page, 'Our lineup');
  await setSlotPlayer(page, 4, 'Mori');
  await getTab(page, 'Their lineup').click();
  await button(page, 'Keep editing').click();
  await expect(getSlotRow(page, 4)).toContainText('In for #5 Ito');
});
