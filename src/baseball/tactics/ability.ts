import { AVERAGE_WEIGHTS, byEnding, applyWeights, type Weights } from '../expectancy/endings';
import { AVERAGE_RATING, type Ratings } from '../player';
import measured from './data/measured.json';
import type { League } from './league';
import { blend, oddsRatio, withOdds } from './odds';
import { RATING_STEPS, RUNNING } from './priors';
import { battingEndings, learn, pitchingEndings } from './splits';
import type { Profile } from './types';

/** Ratings run from 1 to 5, so two steps either side of average. */
const MOST_STEPS = 2;

export const withinRatings = (steps: number) => Math.min(Math.max(steps, -MOST_STEPS), MOST_STEPS);

export const stepsOf = (player: Profile, rating: keyof Ratings) =>
  player.ratings[rating] - AVERAGE_RATING;

function ratedWeights(player: Profile, ratings: readonly (keyof Ratings)[]): Weights {
  return ratings.reduce((weights, rating) => {
    const step: Partial<Weights> = RATING_STEPS[rating];
    const steps = stepsOf(player, rating);
    return steps === 0 ? weights : byEnding((end) => weights[end] * (step[end] ?? 1) ** steps);
  }, AVERAGE_WEIGHTS);
}

export const batterWeights = (batter: Profile, league: League) =>
  learn(
    ratedWeights(batter, ['contact', 'power', 'speed']),
    battingEndings(batter.record.batting),
    league.endings,
    league.halfWeights.batter,
  );

export const pitcherWeights = (pitcher: Profile, league: League) =>
  learn(
    ratedWeights(pitcher, ['stuff', 'control']),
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

/** A runner's speed in steps from average: his rating, giving way to his steals in box scores. */
export function speedOf(runner: Profile, league: League): number {
  const { steals, caughtStealing } = runner.record.batting;
  const tries = { successes: steals, attempts: steals + caughtStealing };
  const rated = stepsOf(runner, 'speed');
  if (tries.attempts === 0) return rated;
  const average = averageStealChance(league);
  const prior = withOdds(average, RUNNING.speedStep ** rated);
  const chance = blend(prior, tries, league.halfWeights.runner);
  return withinRatings(Math.log(oddsRatio(chance, average)) / Math.log(RUNNING.speedStep));
}
