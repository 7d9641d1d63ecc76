import type { LeagueLevel, Situation } from '../vocabulary';

/** `mlb` is the unadjusted base of the priors. A coach picks one of the others. */
export type Level = 'mlb' | LeagueLevel;

export type BaseOutCount = Pick<Situation, 'outs' | 'bases' | 'balls' | 'strikes'>;

/** The reference values for average players, at one scoring level. */
export interface Expectancy {
  /** Nine times the run expectancy of a fresh inning. */
  runsPerNine: number;
  /** False for the bundled MLB tables. */
  isRescaled: boolean;
  /** Runs expected from here to the third out. */
  runs(state: BaseOutCount): number;
  /** The chance of at least one run from here to the third out. */
  scoringChance(state: BaseOutCount): number;
  /** The batting team's chance of winning. With three outs, that once the half is over. */
  wins(situation: Situation): number;
  /** How far this appearance can swing the game: 1 is an average appearance. */
  leverage(situation: Situation): number;
}

/** The base stolen. In a double steal the two lead runners go. */
export const STEALS = ['second', 'third', 'home', 'double'] as const;
export type Steal = (typeof STEALS)[number];
