import { carryOn, play, TEST_ADVICE } from '../src/baseball/scoring/testing/play';
import { button } from './support/controls';
import { corrections, expectBoard, pads, scoreboard, tap } from './support/live';
import { resumeGame, withItsTeams } from './support/scored-game';
import { expect, test } from './support/test';

const TABLETS = [
  { width: 1024, height: 768 },
  // The same, less a status bar and a home bar.
  { width: 1024, height: 724 },
  { width: 1366, height: 1024 },
  { width: 820, height: 1180 },
];
const SMALL_WINDOWS = [
  { width: 507, height: 768 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
];

/** The 15th inning, long names, the bases loaded, corrections on offer and a question open. */
function crowdedGame() {
  const call = { type: 'call', tactic: 'hitAndRun', player: 'us9', shown: TEST_ADVICE };
  const { teams, players, games } = withItsTeams(carryOn(play('K*84 BB*3'), call, '1B'));
  const lengthened = (named) => ({
    ...named,
    name: `${named.name}-Vanderbilt-Higginbotham-Santamaría`,
  });
  return { teams: teams.map(lengthened), players: players.map(lengthened), games };
}

const frames = (scope) =>
  scope.getByRole('button').evaluateAll((buttons) =>
    buttons.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      ...element.getBoundingClientRect().toJSON(),
    })),
  );

async function resize(page, size) {
  await page.setViewportSize(size);
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
}

test('every control is in view and thumb-sized in each window, and the pads never move', async ({
  page,
}) => {
  await resumeGame(page, crowdedGame());
  await expect(corrections(page)).toHaveCount(3);
  await expect(button(page, /^Succeeded/)).toBeVisible();

  const places = new Map();
  for (const size of [...TABLETS, ...SMALL_WINDOWS]) {
    await resize(page, size);
    const advice = button(
      page,
      TABLETS.includes(size) ? /^Pinch hitter/ : /^(Best call|Too close)/,
    );
    await expect(advice).toBeInViewport({ ratio: 0.99 });
    await expect(scoreboard(page).getByRole('group', { name: 'Count' })).toBeInViewport({
      ratio: 1,
    });
    await expect(button(page, 'Run scored')).toBeInViewport({ ratio: 0.99 });

    const misfits = (await frames(page)).filter(
      ({ width, height, left, top, right, bottom }) =>
        Math.min(width, height) < 44 ||
        left < 0 ||
        top < 0 ||
        right > size.width ||
        bottom > size.height,
    );
    expect(misfits, `at ${size.width}×${size.height}`).toEqual([]);
    places.set(size, await frames(pads(page)));
  }

  await tap(page, 'Strikeout', 'Strikeout', 'Strikeout', 'Ball');
  await expectBoard(page, { inning: 'Bottom 15th', balls: 1, bases: [] });
  for (const [size, before] of places) {
    await resize(page, size);
    expect(before).toHaveLength(27);
    await expect.poll(() => frames(pads(page))).toEqual(before);
  }
});
