import { play } from '../../src/baseball/scoring/testing/play';
import { button, sheet } from '../support/controls';
import { expectBoard, expectPitchCount, lastPlay, tap, undoButton } from '../support/live';
import { resumeGame, withItsTeams } from '../support/scored-game';
import { expect, test } from '../support/test';

/** Abe is on 3rd and Lund on 2nd with no outs. Park has an 0–2 count. Four pitches are recorded. */
const INITIAL_SCRIPT = '1B 2B(1-3 B-2) s s';
const INITIAL_DESCRIPTION = '#2 Lund doubles';

// prettier-ignore
const PAD_CASES = [
  // pad, description, occupied bases, outs, runs, pitch count
  ['Wild pitch',             /wild pitch/i,       ['3rd'],               0, 1, 4],
  ['Passed ball',            /passed ball/i,      ['3rd'],               0, 1, 4],
  ['Balk',                   /balk/i,             ['3rd'],               0, 1, 4],
  ['Pickoff',                /picked off/,        ['2nd'],               1, 0, 4],
  ['Dropped third strike',   /Park strikes out/,  ['1st', '3rd'],        0, 1, 5],
  ['Intentional walk',       /intentional/,       ['1st', '2nd', '3rd'], 0, 0, 4],
  ['Automatic strike',       /Park strikes out/,  ['2nd', '3rd'],        1, 0, 4],
  ['Catcher’s interference', /interference/,      ['1st', '2nd', '3rd'], 0, 0, 5],
  ['Batter’s interference',  /interference/,      ['2nd', '3rd'],        1, 0, 5],
  ['Foul bunt',              /Park strikes out/,  ['2nd', '3rd'],        1, 0, 5],
  ['Dropped foul',           /foul/i,             ['2nd', '3rd'],        0, 0, 5],
];

/** Each starts with Abe on 2nd, no outs and a full count. */
const CORRECTION_CASES = [
  {
    name: 'steal on ball four',
    pad: 'Ball',
    correction: '#1 to 3rd (SB)',
    outs: 0,
    bases: ['1st', '3rd'],
  },
  {
    name: 'steal on strike three',
    pad: 'Strike',
    correction: '#1 to 3rd (SB)',
    outs: 1,
    bases: ['3rd'],
  },
  {
    name: 'batter safe on a sacrifice',
    pad: 'Sac bunt',
    correction: '#2 to 1st',
    outs: 0,
    bases: ['1st', '3rd'],
  },
];

const openGame = (page, script) => resumeGame(page, withItsTeams(play(script)));

test('each uncommon pad records its play', async ({ page }) => {
  await openGame(page, INITIAL_SCRIPT);

  for (const [pad, description, bases, outs, runs, pitchCount] of PAD_CASES) {
    await test.step(pad, async () => {
      await tap(page, pad);
      await expect(lastPlay(page)).toHaveText(description);
      await expectBoard(page, { bases, outs, runs: { Hawks: runs } });
      await expectPitchCount(page, pitchCount);

      await undoButton(page).click();
      await expect(lastPlay(page)).toContainText(INITIAL_DESCRIPTION);
    });
  }
});

test('an automatic ball changes the count but not the pitch count', async ({ page }) => {
  await openGame(page, 's');
  await tap(page, 'Automatic ball');
  await expectBoard(page, { balls: 1, strikes: 1 });
  await expectPitchCount(page, 1);
});

test('defensive indifference advances the runner', async ({ page }) => {
  await openGame(page, '1B');
  await tap(page, 'Defensive indifference');
  await expect(lastPlay(page)).toHaveText(/indifference/);
  await expectBoard(page, { bases: ['2nd'] });
});

test('each uncommon outcome takes a pad and one correction', async ({ page }) => {
  await openGame(page, '2B b*3 s*2');

  for (const { name, pad, correction, outs, bases } of CORRECTION_CASES) {
    await test.step(name, async () => {
      await tap(page, pad);
      await button(page, correction).click();
      await expectBoard(page, { outs, bases });

      await undoButton(page).click();
      await undoButton(page).click();
      await expect(lastPlay(page)).toHaveText('#1 Abe doubles');
    });
  }
});

test('a double play can retire both runners instead of the batter', async ({ page }) => {
  await openGame(page, 'BB BB');
  await tap(page, 'Double play');
  await button(page, '#1 out, #3 to 1st').click();
  await expectBoard(page, { outs: 2, bases: ['1st'] });
});

test('a triple play ends the half', async ({ page }) => {
  await openGame(page, 'BB BB');
  await tap(page, 'Triple play');
  await expectBoard(page, { inning: 'Bottom 1st', outs: 0, bases: [] });
});

test('an impossible play is disabled and states the reason', async ({ page }) => {
  await openGame(page, '1B');
  await button(page, 'More').click();
  await expect(button(sheet(page), 'Triple play')).toBeDisabled();
  await expect(button(sheet(page), 'Triple play')).toContainText('needs two runners');
});
