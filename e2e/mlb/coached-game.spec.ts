import { gameScript } from '../../tools/replay/real-games';
import { callTactic, expectShares } from '../support/advice';
import { answerCall, reloadAndResume } from '../support/live';
import { exportReport } from '../support/report';
import { expect, test } from '../support/test';
import { expectBoxScore } from './driver/box-score';
import { GameDriver, getExpectedPressCount } from './driver/game-driver';

const ANSWERS_BY_PAD = { steal: 'Succeeded', caughtStealing: 'Failed' };

const isStealAttempt = (step) => step?.type === 'pad' && step.pad in ANSWERS_BY_PAD;

test('the home coach scores NYN202406130 with advice, from setup to report', async ({ page }) => {
  const script = gameScript('NYN202406130');
  const reloadIndex = Math.floor(script.steps.length / 2);
  const driver = new GameDriver(page, script);
  await driver.startGame();

  for (const [index, step] of script.steps.entries()) {
    if (index === reloadIndex) {
      await driver.waitUntilRendered();
      await reloadAndResume(page);
    }
    const isHomeBatting = driver.scorer.state.battingSide === 'us';
    if (isHomeBatting) {
      await driver.waitUntilRendered();
      await expectShares(page);
      // The call precedes the pitch on which the runner goes.
      if (isStealAttempt(script.steps[index + 1])) await callTactic(page, 'Stolen base');
    }
    await driver.performStep(step);
    if (isHomeBatting && isStealAttempt(step)) await answerCall(page, ANSWERS_BY_PAD[step.pad]);
  }

  await expect(page.getByRole('heading', { name: 'NYN win 3–2' })).toBeVisible();
  await expect(page.getByText('Walk-off')).toBeVisible();
  await driver.openReport();
  const report = await exportReport(page);
  expectBoxScore(report, script);
  expect(report.calls).toMatchObject([
    { Inning: '2', Call: 'Stolen base', Outcome: 'Succeeded' },
    { Inning: '6', Call: 'Stolen base', Outcome: 'Failed' },
    { Inning: '9', Call: 'Stolen base', Outcome: 'Succeeded' },
  ]);
  expect(driver.pressCount).toBe(getExpectedPressCount(script));
});
