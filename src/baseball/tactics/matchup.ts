import { occupiedBases } from '../bases/bases';
import type { Level } from '../expectancy/types';
import { AVERAGE_RATINGS, type Ratings } from '../player';
import { emptyRecord } from '../stats/record';
import type { Base, PlayerId, Situation } from '../vocabulary';
import type { Matchup, Profile } from './types';

/** A player with no record and no known hands, average wherever `ratings` is silent. */
export const averageProfile = (id: PlayerId, ratings: Partial<Ratings> = {}): Profile => ({
  id,
  ratings: { ...AVERAGE_RATINGS, ...ratings },
  bats: null,
  throws: null,
  record: emptyRecord(),
});

export const averageRunner = (base: Base, ratings?: Partial<Ratings>) =>
  averageProfile(`runner-${base}`, ratings);

/** Average players all round, and an empty bench. */
export const averageMatchup = (
  situation: Situation,
  level: Level,
  runnerRatings?: Partial<Ratings>,
): Matchup => ({
  situation,
  level,
  batter: averageProfile('batter'),
  onDeck: averageProfile('on-deck'),
  runners: Object.fromEntries(
    occupiedBases(situation.bases).map((base) => [base, averageRunner(base, runnerRatings)]),
  ),
  bench: [],
  pitcher: averageProfile('pitcher'),
  stealsAllowed: { successes: 0, attempts: 0 },
});
