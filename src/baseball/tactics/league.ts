import type { ByEnding } from '../expectancy/endings';
import type { Level } from '../expectancy/types';
import measured from './data/measured.json';
import { HALF_WEIGHT, LEAGUES } from './priors';
import { withOutsInPlay, type HalfWeights } from './splits';

/** The average player of a level, whom ratings and records are taken against. */
export interface League {
  endings: ByEnding;
  /** Stolen bases for each single or walk. */
  steals: number;
  halfWeights: { batter: HalfWeights; pitcher: HalfWeights; runner: number };
  /** Against MLB's. */
  odds: { steal: number; buntDown: number; wildThrow: number };
}

const MLB: League = { ...measured.league, odds: { steal: 1, buntDown: 1, wildThrow: 1 } };
const MIX_APPEARANCES = 100;

/** Amateurs differ more from one another, so their records tell sooner. */
const sooner = (halfWeight: number) => halfWeight * HALF_WEIGHT.amateurShare;
const allSooner = (halfWeights: HalfWeights): HalfWeights =>
  Object.fromEntries(Object.entries(halfWeights).map(([name, size]) => [name, sooner(size)]));

export function leagueOf(level: Level): League {
  if (level === 'mlb') return MLB;
  const { mix, steals, odds } = LEAGUES[level];
  const { batter, pitcher, runner } = MLB.halfWeights;
  const triple = (mix.gapHits * MLB.endings.triple) / (MLB.endings.double + MLB.endings.triple);
  return {
    endings: withOutsInPlay(
      {
        walk: mix.walks,
        single: mix.singles,
        double: mix.gapHits - triple,
        triple,
        homeRun: mix.homeRuns,
        strikeout: mix.strikeouts,
      },
      MIX_APPEARANCES,
    ),
    steals,
    halfWeights: { batter: allSooner(batter), pitcher: allSooner(pitcher), runner: sooner(runner) },
    odds,
  };
}
