import { AVERAGE_WEIGHTS, ENDINGS, applyWeights, type Weights } from '../expectancy/endings';
import { AVERAGE_RATING, type Ratings } from '../player';
import measured from './data/measured.json';
import type { League } from './league';
import { blend, oddsRatio, withOdds } from './odds';
import { RATING_STEPS, RUNNING } from './priors';
import { battingEndings, blendWeights, pitchingEndings } from './splits';
import type { Profile } from './types';

/** Ratings run from 1 to 5, so two steps either side of average. */
const MOST_STEPS = 2;

export const withinRatings = (steps: number) => Math.min(Math.max(steps, -MOST_STEPS), MOST_STEPS);

export const stepsOf = (player: Profile, rating: keyof Ratings) =>
  player.ratings[rating] - AVERAGE_RATING;

function getRatedWeights(player: Profile, ratings: readonly (keyof Ratings)[]): Weights {
  const weights = { ...AVERAGE_WEIGHTS };
  for (const rating of ratings) {
    const factors: Partial<Weights> = RATING_STEPS[rating];
    const steps = stepsOf(player, rating);
    for (const ending of ENDINGS) {
      const factor = factors[ending];
      if (factor !== undefined) weights[ending] *= factor ** steps;
    }
  }
  return weights;
}

export const batterWeights = (batter: Profile, league: League) =>
  blendWeights(
    getRatedWeights(batter, ['contact', 'power', 'speed']),
    battingEndings(batter.record.batting),
    league.endings,
    league.halfWeights.batter,
  );

export const pitcherWeights = (pitcher: Profile, league: League) =>
  blendWeights(
    getRatedWeights(pitcher, ['stuff', 'control']),
    pitchingEndings(pitcher.record.pitching),
    league.endings,
    league.halfWeights.pitcher,
  );

/** A batter's weights against this pitcher's hand. A switch hitter always has the opposite one. */
export function weightsAgainst(batter: Profile, { throws }: Profile, league: League): Weights {
  const weights = batterWeights(batter, league);
  if (batter.bats === null || throws === null) return weights;
  return applyWeights(weights, measured.hands[batter.bats === throws ? 'same' : 'opposite']);
}

/** The average runner's chance of stealing second at this level. */
export const averageStealChance = (league: League) =>
  withOdds(measured.steals.averageRunner, league.odds.steal);

/** The factor on steal odds of a runner who is `steps` rating points from average speed. */
export const getSpeedOdds = (steps: number) =>
  (steps < 0 ? RUNNING.speedStep.belowAverage : RUNNING.speedStep.aboveAverage) ** steps;

/** The inverse of `getSpeedOdds`. */
const getSpeedSteps = (odds: number) =>
  Math.log(odds) /
  Math.log(odds < 1 ? RUNNING.speedStep.belowAverage : RUNNING.speedStep.aboveAverage);

/** A runner's speed in steps from average: his rating, giving way to his steals in box scores. */
export function speedOf(runner: Profile, league: League): number {
  const { steals, caughtStealing } = runner.record.batting;
  const tries = { successes: steals, attempts: steals + caughtStealing };
  const rated = stepsOf(runner, 'speed');
  if (tries.attempts === 0) return rated;
  const average = averageStealChance(league);
  const prior = withOdds(average, getSpeedOdds(rated));
  const chance = blend(prior, tries, league.halfWeights.runner);
  return withinRatings(getSpeedSteps(oddsRatio(chance, average)));
}
