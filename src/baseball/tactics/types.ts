import type { Level, Steal } from '../expectancy/types';
import type { Ratings } from '../player';
import type { Attempts, PlayerRecord } from '../stats/record';
import type {
  Base,
  Basis,
  BattingHand,
  PlayerId,
  Situation,
  Tactic,
  ThrowingHand,
} from '../vocabulary';

/** All that the advice knows of one player. */
export interface Profile {
  id: PlayerId;
  ratings: Ratings;
  bats: BattingHand | null;
  throws: ThrowingHand | null;
  record: PlayerRecord;
}

export interface Matchup {
  situation: Situation;
  level: Level;
  batter: Profile;
  onDeck: Profile;
  /** One for each base that `situation.bases` has occupied. A missing one counts as average. */
  runners: Partial<Record<Base, Profile>>;
  /** Those who may still come in to bat. */
  bench: readonly Profile[];
  pitcher: Profile;
  /** Steals tried against this opponent, and how many were made. */
  stealsAllowed: Attempts;
}

export interface AvailableTactic {
  tactic: Tactic;
  isAvailable: true;
  /** A whole percentage. The thirteen total 100. */
  share: number;
  /** What enters the softmax: the gain in runs, or in the win value of a run. */
  score: number;
  /** ΔRE in runs or ΔWE as a fraction, by the advice's basis. */
  gain: number;
  successChance: number;
  /** Whose record a call goes on. For a pinch hitter, the best bat on the bench. */
  playerId: PlayerId;
}

interface UnavailableTactic {
  tactic: Tactic;
  isAvailable: false;
  share: 0;
  /** "Needs a runner on third" */
  reason: string;
}

export type TacticAdvice = AvailableTactic | UnavailableTactic;

export interface Advice {
  basis: Basis;
  /** The reference values, for average players. */
  runExpectancy: number;
  winExpectancy: number;
  /** The lead runner's, on `basis`. Null with the bases empty. */
  breakEven: { steal: Steal; chance: number } | null;
  best: Tactic;
  /** The other calls that are too close to the best to matter, best first. Often none. */
  tooClose: readonly Tactic[];
  tactics: Record<Tactic, TacticAdvice>;
}

export interface ExplainedOutcome {
  /** "Runner moves up, batter out" */
  label: string;
  chance: number;
  /** The change from now if it happens, on the basis. Chances times values add up to the gain. */
  value: number;
  isSuccess: boolean;
}

export type Evidence = 'measured' | 'proxy' | 'assumed';

/** Why one tactic is valued as it is. */
export interface Explanation {
  tactic: Tactic;
  basis: Basis;
  playerId: PlayerId;
  gain: number;
  /** Swinging away's gain, to compare with. */
  swingAwayGain: number;
  /** What the call asks of the players, in a sentence. */
  description: string;
  /** Successes first, the likeliest leading. The chances sum to one. */
  outcomes: readonly ExplainedOutcome[];
  /** "The runner takes the base." */
  successMeans: string;
  successChance: number;
  /**
   * The success chance at which it matches swinging away. Above 1 when even certain success falls
   * short, and null for swinging away itself.
   */
  neededChance: number | null;
  /** The player's own calls; for swinging away and a pinch hitter, times on base in appearances. */
  record: Attempts;
  /** How much of the success chance is that record, 0–1. The rest is the prior. */
  recordWeight: number;
  /** The success chance from ratings, level and opponent alone. */
  priorChance: number;
  /** Where the prior comes from, and a sentence or two that say so. */
  evidence: Evidence;
  evidenceNote: string;
}
