import {
  AVERAGE_WEIGHTS,
  byEnding,
  ON_BASE_ENDINGS,
  onBaseWeights,
  sumAllEndings,
  totalOf,
  applyWeights,
  type ByEnding,
  type Weights,
} from '../expectancy/endings';
import type { Level } from '../expectancy/types';
import type { LeagueLevel } from '../vocabulary';
import measured from './data/measured.json';
import { HALF_WEIGHT, LEAGUES } from './priors';
import type { HalfWeights } from './splits';

/** The average player of a level, whom ratings and records are taken against. */
export interface League {
  endings: ByEnding;
  /** Converts MLB's mix of endings to the level's, at an unchanged mean run value. */
  mixWeights: Weights;
  /** Stolen bases for each single or walk. */
  steals: number;
  halfWeights: { batter: HalfWeights; pitcher: HalfWeights; runner: number };
  /** Against MLB's. */
  odds: { steal: number; buntDown: number; wildThrow: number };
}

const MLB: League = {
  ...measured.league,
  mixWeights: AVERAGE_WEIGHTS,
  odds: { steal: 1, buntDown: 1, wildThrow: 1 },
};
const MIX_APPEARANCES = 100;

/** Endings per 100 appearances. Gap hits and outs in play are subdivided in MLB's proportions. */
function getLevelEndings(level: LeagueLevel): ByEnding {
  const { walks, singles, gapHits, homeRuns, errors, strikeouts } = LEAGUES[level].mix;
  const { double, triple, groundOut, airOut } = MLB.endings;
  const outsInPlay = MIX_APPEARANCES - walks - singles - gapHits - homeRuns - errors - strikeouts;
  return {
    walk: walks,
    single: singles,
    double: (gapHits * double) / (double + triple),
    triple: (gapHits * triple) / (double + triple),
    homeRun: homeRuns,
    error: errors,
    strikeout: strikeouts,
    groundOut: (outsInPlay * groundOut) / (groundOut + airOut),
    airOut: (outsInPlay * airOut) / (groundOut + airOut),
  };
}

/**
 * The weights that give MLB's endings the proportions of `endings`. The on-base odds are then
 * scaled to a mean run value of zero, so that only the tables in use set the scoring level.
 */
function getMixWeights(endings: ByEnding): Weights {
  const runValues = applyWeights(endings, measured.runValues);
  const runsGained = totalOf(runValues, ON_BASE_ENDINGS);
  const runsLost = runsGained - sumAllEndings(runValues);
  const ratios = byEnding((ending) => endings[ending] / MIX_APPEARANCES / MLB.endings[ending]);
  return applyWeights(ratios, onBaseWeights(runsLost / runsGained));
}

/** Ability varies more among amateurs, so a smaller sample carries the same weight. */
const scaleHalfWeight = (halfWeight: number) => halfWeight * HALF_WEIGHT.amateurShare;
const scaleHalfWeights = (halfWeights: HalfWeights): HalfWeights =>
  Object.fromEntries(
    Object.entries(halfWeights).map(([name, size]) => [name, scaleHalfWeight(size)]),
  );

export function getLeague(level: Level): League {
  if (level === 'mlb') return MLB;
  const { steals, odds } = LEAGUES[level];
  const { batter, pitcher, runner } = MLB.halfWeights;
  const endings = getLevelEndings(level);
  return {
    endings,
    mixWeights: getMixWeights(endings),
    steals,
    halfWeights: {
      batter: scaleHalfWeights(batter),
      pitcher: scaleHalfWeights(pitcher),
      runner: scaleHalfWeight(runner),
    },
    odds,
  };
}
