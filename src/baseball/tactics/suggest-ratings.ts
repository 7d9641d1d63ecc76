import {
  asChances,
  AVERAGE_WEIGHTS,
  sumAllEndings,
  totalOf,
  applyWeights,
  type ByEnding,
} from '../expectancy/endings';
import type { Level } from '../expectancy/types';
import { AVERAGE_RATING, type Ratings } from '../player';
import type { BattingLine } from '../stats/record';
import { withinRatings } from './ability';
import { getLeague } from './league';
import { blend } from './odds';
import { HALF_WEIGHT, MIN_SAMPLE_SIZE, RATING_STEPS } from './priors';
import { battingEndings, blendWeights } from './splits';

/** What each rating shows up in. */
const SIGNS = {
  contact: (rates: ByEnding) =>
    totalOf(rates, ['single', 'double', 'triple', 'homeRun']) / Math.sqrt(rates.strikeout),
  power: (rates: ByEnding) => rates.double + 2 * rates.triple + 3 * rates.homeRun,
};

/** The ratings that best fit a batting line, once it is regressed towards the level's average. */
export function suggestRatings(
  line: BattingLine,
  level: Level,
): Pick<Ratings, 'contact' | 'power' | 'speed'> {
  const league = getLeague(level);
  const record = battingEndings(line);
  const learned = blendWeights(AVERAGE_WEIGHTS, record, league.endings, league.halfWeights.batter);

  function stepsShown(rating: keyof typeof SIGNS) {
    const sign = (weights: Partial<ByEnding>) =>
      Math.log(SIGNS[rating](asChances(applyWeights(league.endings, weights))));
    return (sign(learned) - sign({})) / (sign(RATING_STEPS[rating]) - sign({}));
  }
  const steals = { successes: line.steals, attempts: record.walk + record.single };
  const stealRate = blend(league.steals, steals, HALF_WEIGHT.timesOnFirst);

  const rating = (steps: number) =>
    AVERAGE_RATING +
    (sumAllEndings(record) < MIN_SAMPLE_SIZE.ratingAppearances
      ? 0
      : Math.round(withinRatings(steps)));
  return {
    contact: rating(stepsShown('contact')),
    power: rating(stepsShown('power')),
    // A point of speed for each doubling of the steals.
    speed: rating(Math.log2(stealRate / league.steals)),
  };
}
