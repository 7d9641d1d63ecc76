import {
  byEnding,
  REACHES_BASE,
  sumAllEndings,
  totalOf,
  applyWeights,
  type ByEnding,
  type Ending,
  type Weights,
} from '../expectancy/endings';
import type { Attempts, BattingLine, PitchingLine } from '../stats/record';
import { blend } from './odds';

/**
 * An appearance as five yes-or-no questions. Each settles at its own pace: strikeouts tell in a
 * few games, doubles hardly in a season.
 */
export const SPLITS = [
  {
    name: 'onBase',
    yes: ['walk', 'single', 'double', 'triple', 'homeRun'],
    no: ['strikeout', 'groundOut', 'airOut', 'error'],
  },
  { name: 'strikeout', yes: ['strikeout'], no: ['groundOut', 'airOut', 'error'] },
  { name: 'walk', yes: ['walk'], no: ['single', 'double', 'triple', 'homeRun'] },
  { name: 'homeRun', yes: ['homeRun'], no: ['single', 'double', 'triple'] },
  { name: 'gapHit', yes: ['double', 'triple'], no: ['single'] },
] as const satisfies { name: string; yes: Ending[]; no: Ending[] }[];
export type Split = (typeof SPLITS)[number];
export const [ON_BASE] = SPLITS;

/** For each split that a record can answer, the sample at which it counts for half. */
export type HalfWeights = Partial<Record<Split['name'], number>>;

export function splitOf(counts: ByEnding, { yes, no }: Split): Attempts {
  const successes = totalOf(counts, yes);
  return { successes, attempts: successes + totalOf(counts, no) };
}

/** A box score does not tell one out in play from another, so all stand under `groundOut`. */
function withOutsInPlay(known: Partial<ByEnding>, appearances: number): ByEnding {
  const counts = byEnding((ending) => Math.max(known[ending] ?? 0, 0));
  counts.groundOut = Math.max(appearances - sumAllEndings(counts), 0);
  return counts;
}

/** Leaves out sacrifice bunts and intentional walks, in which the batter was not hitting. */
export function battingEndings(line: BattingLine): ByEnding {
  const walk = line.walks - line.intentionalWalks + line.hitByPitch;
  const { hits, doubles: double, triples: triple, homeRuns: homeRun, strikeouts: strikeout } = line;
  return withOutsInPlay(
    { walk, single: hits - double - triple - homeRun, double, triple, homeRun, strikeout },
    line.atBats + line.sacrificeFlies + walk,
  );
}

/** A pitching line has no doubles or triples, so they stand under `single`. */
export const pitchingEndings = (line: PitchingLine) =>
  withOutsInPlay(
    {
      walk: line.walks + line.hitBatters,
      single: line.hits - line.homeRuns,
      homeRun: line.homeRuns,
      strikeout: line.strikeouts,
    },
    line.battersFaced,
  );

/**
 * Moves a player's weights from `prior` towards `record`, both relative to `league`.
 *
 * A split of the on-base endings has a prior worth at least as many appearances as `ON_BASE` has.
 * Otherwise a single would lower the weight of a walk, and with it the on-base chance at 3–0.
 */
export function blendWeights(
  prior: Weights,
  record: ByEnding,
  league: ByEnding,
  halfWeights: HalfWeights,
): Weights {
  const expected = applyWeights(league, prior);
  const minPriorScale = (halfWeights.onBase ?? 0) / sumAllEndings(expected);
  const weights = { ...prior };
  const scaleWeights = (endings: readonly Ending[], factor: number) =>
    endings.forEach((ending) => (weights[ending] *= factor));

  for (const split of SPLITS) {
    const halfWeight = halfWeights[split.name];
    const observed = splitOf(record, split);
    if (halfWeight === undefined || observed.attempts === 0) continue;
    const { successes, attempts } = splitOf(expected, split);
    const minHalfWeight = REACHES_BASE[split.no[0]] ? minPriorScale * attempts : 0;
    const priorRate = successes / attempts;
    const rate = blend(priorRate, observed, Math.max(halfWeight, minHalfWeight));
    scaleWeights(split.yes, rate / priorRate);
    scaleWeights(split.no, (1 - rate) / (1 - priorRate));
  }
  return weights;
}
