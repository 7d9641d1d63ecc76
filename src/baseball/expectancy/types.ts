import type { Basis, LeagueLevel, Situation } from '../vocabulary';
import type { Weights } from './endings';
import type { PlateModel } from './plate-model';
import type { Count, State } from './states';

/** `mlb` is the unadjusted base of the priors. A coach picks one of the others. */
export type Level = 'mlb' | LeagueLevel;

export type BaseOutCount = Pick<Situation, 'outs' | 'bases' | 'balls' | 'strikes'>;

/** The worth of reaching a state and count later in the half-inning, with `runs` more scored. */
export type ValueInHalf = (state: State, count: Count, runs: number) => number;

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
  /** How far this appearance can swing the game: 1 is the average MLB appearance. */
  leverage(situation: Situation): number;
  /** The chain behind the tables. */
  model: PlateModel;
  /** For valuing plays: the rest of this half-inning, and the average batter that it assumes. */
  inHalf(situation: Situation, basis: Basis): { valueOf: ValueInHalf; weights: Weights };
}

/** The base stolen. In a double steal every runner goes, and the throw is on the lead one. */
export const STEALS = ['second', 'third', 'home', 'double'] as const;
export type Steal = (typeof STEALS)[number];
