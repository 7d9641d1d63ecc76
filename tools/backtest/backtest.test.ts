import { expect, test } from 'vitest';
import { computeCalibrationError, computeMeanLogLoss } from './metrics';
import { predictSeason } from './season-predictions';
import { checkLearningTargets, checkWinTargets } from './targets';

const createSingle = (day) => ({
  game: `game-${day}`,
  date: String(20240400 + day),
  battingTeam: 'away',
  fieldingTeam: 'home',
  batter: 'batter',
  pitcher: 'pitcher',
  ending: 'single',
  stealing: [],
});

const listResults = (checks) => checks.map(({ isMet }) => isMet);

test('log loss is the mean negative log probability of the outcomes', () => {
  const forecasts = [
    { probability: 0.8, outcome: true },
    { probability: 0.8, outcome: false },
  ];
  expect(computeMeanLogLoss(forecasts)).toBeCloseTo(-(Math.log(0.8) + Math.log(0.2)) / 2, 9);
});

test('calibration error weights each bin by its size', () => {
  const forecasts = [
    { probability: 0.5, outcome: true },
    { probability: 0.5, outcome: false },
    { probability: 0.7, outcome: true },
  ];
  expect(computeCalibrationError(forecasts)).toBeCloseTo(0.3 / 3, 9);
});

test('each prediction sees only the plays of earlier dates', () => {
  const [firstBucket] = predictSeason([3, 1, 2].map(createSingle), (play, getProfile) => [
    play.game,
    getProfile(play.batter).record.batting.hits,
  ]);
  expect(firstBucket.results).toEqual([
    ['game-1', 0],
    ['game-2', 1],
    ['game-3', 2],
  ]);
});

test("a team's twelfth game is the first of the second bucket", () => {
  const plays = Array.from({ length: 12 }, (_, index) => createSingle(index + 1));
  expect(predictSeason(plays, (play) => play.game)[1].results).toEqual(['game-12']);
});

test.each([
  [0.47, 0.015, [true, true]],
  [0.472, 0.015, [false, true]],
  [0.47, 0.017, [true, false]],
  [NaN, NaN, [false, false]],
])(
  'log loss %d and calibration error %d meet the targets: %j',
  (logLoss, calibrationError, expected) => {
    expect(listResults(checkWinTargets({ logLoss, calibrationError }))).toEqual(expected);
  },
);

test.each([
  [
    [0.1, 0.2],
    [true, true],
  ],
  [
    [-0.1, 0.2],
    [false, true],
  ],
  [
    [0.2, 0.1],
    [true, false],
  ],
])('leads of %j meet the learning targets: %j', (leads, expected) => {
  const buckets = leads.map((lead) => ({ baselineLoss: 1, modelLoss: 1 - lead }));
  expect(listResults(checkLearningTargets('log loss', buckets))).toEqual(expected);
});
