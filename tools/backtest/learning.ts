import {
  asChances,
  totalOf,
  applyWeights,
  type ByEnding,
  type Ending,
} from '../../src/baseball/expectancy/endings';
import { entry } from '../../src/baseball/expectancy/states';
import { batterWeights, pitcherWeights } from '../../src/baseball/tactics/ability';
import { getLeague } from '../../src/baseball/tactics/league';
import { blend } from '../../src/baseball/tactics/odds';
import { HALF_WEIGHT } from '../../src/baseball/tactics/priors';
import { ON_BASE } from '../../src/baseball/tactics/splits';
import { meanOf } from '../tables/counting';
import { fitLeague } from '../tables/fit-league';
import { isStealOfSecond, isStolen, stealsByRunner } from '../tables/fit-steals';
import { fitHalfWeight } from '../tables/half-weight';
import { isSwingingAway, type ObservedPlay } from '../tables/observed-plays';
import { computeLogLoss } from './metrics';
import { predictSeason } from './season-predictions';

/** Mean log losses in one bucket of team games. */
export interface BucketLoss {
  name: string;
  sampleSize: number;
  /** Of the league-average prediction. */
  baselineLoss: number;
  /** Of the prediction from player records. */
  modelLoss: number;
}

type LossFunction = (chances: ByEnding, ending: Ending) => number;

const computeEndingLoss: LossFunction = (chances, ending) => -Math.log(chances[ending]);

const computeOnBaseLoss: LossFunction = (chances, ending) =>
  computeLogLoss({
    probability: totalOf(chances, ON_BASE.yes),
    outcome: ON_BASE.yes.some((onBaseEnding) => onBaseEnding === ending),
  });

/** Predicts each appearance of `testPlays` from the batter's and the pitcher's records. */
export function backtestAppearances(
  trainingPlays: readonly ObservedPlay[],
  testPlays: readonly ObservedPlay[],
) {
  const league = { ...getLeague('mlb'), ...fitLeague(trainingPlays) };
  const buckets = predictSeason(testPlays, (play, getProfile) => {
    if (!isSwingingAway(play)) return null;
    const weights = applyWeights(
      batterWeights(getProfile(play.batter), league),
      pitcherWeights(getProfile(play.pitcher), league),
    );
    return { ending: play.ending, chances: asChances(applyWeights(league.endings, weights)) };
  });

  const computeBucketLosses = (computeLoss: LossFunction): BucketLoss[] =>
    buckets.map(({ name, results }) => ({
      name,
      sampleSize: results.length,
      baselineLoss: meanOf(results, ({ ending }) => computeLoss(league.endings, ending)),
      modelLoss: meanOf(results, ({ ending, chances }) => computeLoss(chances, ending)),
    }));
  return {
    ending: computeBucketLosses(computeEndingLoss),
    onBase: computeBucketLosses(computeOnBaseLoss),
  };
}

/** Predicts each steal of second at n/(n+k), for the app's k and for the best k in training. */
export function backtestSteals(
  trainingPlays: readonly ObservedPlay[],
  testPlays: readonly ObservedPlay[],
) {
  const leagueRate = meanOf(trainingPlays.filter(isStealOfSecond), isStolen);
  const fittedHalfWeight = fitHalfWeight([...stealsByRunner(trainingPlays).values()]);
  const buckets = predictSeason(testPlays, (play, getProfile) => {
    if (!isStealOfSecond(play)) return null;
    const { tactics } = getProfile(entry(play.runners, 1)).record;
    return { calls: { successes: 0, attempts: 0, ...tactics.steal }, outcome: isStolen(play) };
  });

  const computeBucketLosses = (halfWeight: number): BucketLoss[] =>
    buckets.map(({ name, results }) => ({
      name,
      sampleSize: results.length,
      baselineLoss: meanOf(results, ({ outcome }) =>
        computeLogLoss({ probability: leagueRate, outcome }),
      ),
      modelLoss: meanOf(results, ({ calls, outcome }) =>
        computeLogLoss({ probability: blend(leagueRate, calls, halfWeight), outcome }),
      ),
    }));
  return {
    fittedHalfWeight,
    specified: computeBucketLosses(HALF_WEIGHT.calls),
    fitted: computeBucketLosses(fittedHalfWeight),
  };
}
