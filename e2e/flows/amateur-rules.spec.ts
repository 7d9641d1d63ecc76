import { RULE_PRESETS } from '../../src/baseball/scoring/rules';
import { carryOn, play, testLineup } from '../../src/baseball/scoring/testing/play';
import { button, sheet } from '../support/controls';
import {
  chooseTiebreakRunners,
  expectSlot,
  getPlayerTile,
  openSubstitutions,
  performSubstitution,
  saveLineup,
  setSlotPlayer,
} from '../support/lineup';
import { batter, expectBoard, runnerOn, tap } from '../support/live';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

const HIGH_SCHOOL = { rules: RULE_PRESETS.usHighSchool.rules };
const RECREATIONAL = { rules: RULE_PRESETS.recreational.rules };

const substituteInSlot = (page, slot, player) =>
  performSubstitution(page, {
    type: 'substitute',
    side: 'us',
    changes: [{ slot, player, position: null }],
  });

test('a starter may re-enter, but his substitute may not', async ({ page }) => {
  const game = carryOn(play('', HIGH_SCHOOL), { type: 'pinchHit', player: 'us10' });
  await resumeGame(page, withItsTeams(game));
  await performSubstitution(page, { type: 'pinchHit', player: 'Abe' });
  await expect(batter(page)).toContainText('Abe');
  await openSubstitutions(page);
  await expect(getPlayerTile(page, 'Mori')).toContainText('Only a starter may re-enter');
});

test('the catcher gets a courtesy runner by default, and stays in the lineup', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('K 1B', HIGH_SCHOOL)));
  await openSubstitutions(page, 'Runner on 1st');
  await getPlayerTile(page, 'Mori').click();
  await expect(runnerOn(page, '1st')).toHaveAccessibleName(/Mori/);
  await openSubstitutions(page, 'Our lineup');
  await expectSlot(page, 1, 'Lund', 'C');
});

test('a vacated slot is an out under high school rules', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('', HIGH_SCHOOL)));
  await substituteInSlot(page, 0, null);
  await button(page, 'Take the out').click();
  await expectBoard(page, { outs: 1 });
  await expect(batter(page)).toContainText('#2 Lund (R)');
});

test('a ninth batter joins a short lineup', async ({ page }) => {
  const lineups = { us: testLineup('us', 8), them: testLineup('them') };
  await resumeGame(page, withItsTeams(play('HR*7', { lineups, rules: { lineupSize: 'short' } })));
  await substituteInSlot(page, 8, 'Frey');
  await tap(page, 'Single');
  await expect(batter(page)).toContainText('#9 Frey (R)');
});

test('a tenth batter joins a bat-everyone lineup', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('HR*8', RECREATIONAL)));
  await substituteInSlot(page, 9, 'Mori');
  await tap(page, 'Single');
  await expect(batter(page)).toContainText('#11 Mori (R)');
});

test('a tenth batter under standard rules is recorded only after a warning', async ({ page }) => {
  await resumeGame(page, withItsTeams(play('HR*8')));
  await openSubstitutions(page, 'Our lineup');
  await setSlotPlayer(page, 9, 'Mori');
  await saveLineup(page);
  await expect(sheet(page)).toContainText('These rules allow only nine batters.');
  await button(page, 'Record anyway').click();
  await expect(batter(page)).toContainText('on deck #11 Mori');
});

test('the scorer chooses another tiebreak runner', async ({ page }) => {
  const { rules } = RULE_PRESETS.japaneseHighSchool;
  await resumeGame(page, withItsTeams(play('K*54', { rules })));
  await chooseTiebreakRunners(page, [{ base: 2, player: 'Cole' }]);
  await expect(runnerOn(page, '1st')).toHaveAccessibleName(/Frey/);
  await expect(runnerOn(page, '2nd')).toHaveAccessibleName(/Cole/);
});
