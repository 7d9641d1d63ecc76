import { HALF_WEIGHT } from '../../src/baseball/tactics/priors';
import { runCommand } from '../command';
import { observeSeason } from '../tables/observed-plays';
import { backtestAppearances, backtestSteals, type BucketLoss } from './learning';
import { checkLearningTargets, checkWinTargets, getLead } from './targets';
import { backtestWinExpectancy } from './win-expectancy';

const TRAINING_SEASONS = [2021, 2022, 2023];
const TEST_SEASON = 2024;
const COLUMN_WIDTH = 16;

const formatMetric = (value: number) => value.toFixed(5);

function printRow(cells: readonly string[]): void {
  console.log(cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join(''));
}

function printBucketLosses(title: string, buckets: readonly BucketLoss[]): void {
  console.log(`\n${title}`);
  printRow(['Team games', 'Sample size', 'League average', 'With records', 'Lead']);
  for (const bucket of buckets) {
    const metrics = [bucket.baselineLoss, bucket.modelLoss, getLead(bucket)];
    printRow([bucket.name, String(bucket.sampleSize), ...metrics.map(formatMetric)]);
  }
}

runCommand(() => {
  const trainingPlays = TRAINING_SEASONS.flatMap(observeSeason);
  const testPlays = observeSeason(TEST_SEASON);
  console.log(`Fitted on ${TRAINING_SEASONS.join(', ')}. Tested on ${TEST_SEASON}.`);

  const wins = backtestWinExpectancy(trainingPlays, testPlays);
  console.log('\nWin expectancy');
  printRow(['Sample size', 'Log loss', 'Calibration']);
  printRow([
    String(wins.sampleSize),
    formatMetric(wins.logLoss),
    formatMetric(wins.calibrationError),
  ]);

  const appearances = backtestAppearances(trainingPlays, testPlays);
  printBucketLosses('Appearances: log loss over the nine endings', appearances.ending);
  printBucketLosses('Appearances: log loss of reaching base', appearances.onBase);

  const { specified, fitted, fittedHalfWeight } = backtestSteals(trainingPlays, testPlays);
  printBucketLosses(
    `Steals of second: log loss at the app's n/(n+${HALF_WEIGHT.calls})`,
    specified,
  );
  printBucketLosses(
    `Steals of second: log loss at the best-fitting n/(n+${fittedHalfWeight})`,
    fitted,
  );

  const checks = [
    ...checkWinTargets(wins),
    ...checkLearningTargets('ending log loss', appearances.ending),
    ...checkLearningTargets('on-base log loss', appearances.onBase),
  ];
  console.log('\nTargets');
  for (const { target, isMet } of checks) console.log(`  ${isMet ? 'PASS' : 'FAIL'}  ${target}`);
  if (checks.some(({ isMet }) => !isMet)) process.exitCode = 1;
});
