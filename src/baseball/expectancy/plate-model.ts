import {
  applyWeights,
  asChances,
  byEnding,
  sumAllEndings,
  type ByEnding,
  type Weights,
} from './endings';
import { entry, type Count, type State } from './states';

export interface Transition {
  to: State;
  runs: number;
  chance: number;
}

/** What the next pitch does. The chances sum to one. */
export interface PitchChances {
  ball: number;
  calledStrike: number;
  miss: number;
  foul: number;
  /** The ball is put in play or, under `walk`, hits the batter. */
  ends: ByEnding;
}

export interface CountModel {
  pitch: PitchChances;
  /** How an appearance that has reached this count ends. */
  endings: ByEnding;
  /** The pitches left on which a runner could move, against those left at 0–0. */
  exposure: number;
}

export interface StateModel {
  /** Pitchers and fielders work differently by state: more walks with first open, for one. */
  weights: Weights;
  /** Where each ending leaves the runners. */
  transitions: ByEnding<readonly Transition[]>;
  /** Wild pitches, steals and the like, with the chance that each comes before the batter is done. */
  runnerPlays: readonly Transition[];
}

/** The Markov chain of a half-inning, measured from play-by-play. */
export interface PlateModel {
  counts: readonly CountModel[];
  states: readonly StateModel[];
  /** The home team's odds of reaching base are multiplied by this, and the visitors' divided. */
  homeEdge: number;
}

/** How an appearance ends from here, for a batter and pitcher with these weights. */
export function endingChances(
  model: PlateModel,
  state: State,
  count: Count,
  weights: Weights,
): ByEnding {
  const { endings } = entry(model.counts, count);
  const stateWeights = entry(model.states, state).weights;
  return asChances(applyWeights(applyWeights(endings, stateWeights), weights));
}

/** Scales the counts or weights of a pitch's results so that they sum to one. */
export function normalizePitchChances(weights: PitchChances): PitchChances {
  const { ball, calledStrike, miss, foul, ends } = weights;
  const total = ball + calledStrike + miss + foul + sumAllEndings(ends);
  return {
    ball: ball / total,
    calledStrike: calledStrike / total,
    miss: miss / total,
    foul: foul / total,
    ends: byEnding((ending) => ends[ending] / total),
  };
}

/** Misses per swing. A hit batter, under `ends.walk`, did not swing. */
export const getMissRate = ({ miss, foul, ends }: PitchChances) =>
  miss / (miss + foul + sumAllEndings(ends) - ends.walk);

export function totalChance(items: readonly { chance: number }[]): number {
  return items.reduce((total, { chance }) => total + chance, 0);
}
