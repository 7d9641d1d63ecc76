import { gameScript } from '../../tools/replay/real-games';
import { exportReport } from '../support/report';
import { expect, test } from '../support/test';
import { expectBoxScore } from './driver/box-score';
import { GameDriver, getExpectedPressCount } from './driver/game-driver';

const DEFAULT_GAME_IDS = [
  'DET202404131',
  'CHA202305040',
  'SDN202307040',
  'CIN202104170',
  'WAS202206290',
  'MIN202407040',
];

/** `MLB_GAMES`, a comma-separated list of game ids, replays other games. */
const gameIds = process.env.MLB_GAMES?.split(',') ?? DEFAULT_GAME_IDS;

for (const gameId of gameIds) {
  test(`${gameId} reaches its box score in the taps that the replay counts`, async ({ page }) => {
    const script = gameScript(gameId, { rulings: true });
    const driver = new GameDriver(page, script);
    await driver.startGame();

    for (const step of script.steps) await driver.performStep(step);

    await driver.openReport();
    expectBoxScore(await exportReport(page), script);
    expect(driver.pressCount).toBe(getExpectedPressCount(script));
  });
}
