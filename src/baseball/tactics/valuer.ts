import { byEnding, ENDINGS, type ByEnding, type Ending, type Weights } from '../expectancy/endings';
import { endingChances, type PlateModel, type Transition } from '../expectancy/plate-model';
import {
  basesOf,
  entry,
  FRESH_COUNT,
  HALF_OVER,
  outsOf,
  rowOf,
  type Count,
  type State,
} from '../expectancy/states';
import type { ValueInHalf } from '../expectancy/types';
import { expectedValue, type Outcome, type OutcomeKind } from './outcomes';

export interface Lineup {
  /** The batter whom the tables assume, and everyone after the hitter on deck. */
  average: Weights;
  batter: Weights;
  onDeck: Weights;
  /** How far the runners' speed tilts each play towards its better outcomes. */
  hustle: number;
}

const ROWS = rowOf(HALF_OVER + 1, FRESH_COUNT);

/** Thirteen tactics ask for the same few dozen positions over and over. */
export function remembered<Value>(compute: (state: State, count: Count, runs: number) => Value) {
  const known = new Map<number, Value>();
  return (state: State, count: Count, runs: number): Value => {
    const key = runs * ROWS + rowOf(state, count);
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(state, count, runs)));
    return value;
  };
}

function kindOf(ending: Ending, from: State, { to, runs }: Transition): OutcomeKind {
  if (ending !== 'groundOut' && ending !== 'airOut') return ending;
  const outsMade = outsOf(to) - outsOf(from);
  if (outsMade !== 1) return outsMade === 0 ? 'error' : 'doublePlay';
  if (runs > 0) return 'outScoresRun';
  return basesOf(to) > basesOf(from) ? 'outMovesRunner' : 'out';
}

/**
 * Values positions at the one horizon that every tactic shares: this batter finishes, the hitter
 * on deck bats, and the tables take over. `runs` are always those scored since now.
 */
export function createValuer(model: PlateModel, table: ValueInHalf, lineup: Lineup) {
  const onDeckEdge = remembered((state) => {
    const his = endingChances(model, state, FRESH_COUNT, lineup.onDeck);
    const usual = endingChances(model, state, FRESH_COUNT, lineup.average);
    return byEnding((ending) => his[ending] - usual[ending]);
  });

  const withOnDeck = remembered((state, count, runs) => {
    let value = table(state, count, runs);
    if (state === HALF_OVER || lineup.onDeck === lineup.average) return value;
    const edge = onDeckEdge(state, count, 0);
    const { transitions } = entry(model.states, state);
    for (const ending of ENDINGS) {
      for (const play of transitions[ending]) {
        value += edge[ending] * play.chance * table(play.to, count, runs + play.runs);
      }
    }
    return value;
  });

  /** The value once this batter is done. */
  const nextBatter = (state: State, runs: number) => withOnDeck(state, FRESH_COUNT, runs);

  /** What one ending leads to, through these transitions. */
  function playOut(state: State, runs: number, ending: Ending, plays: readonly Transition[]) {
    const outcomes = plays.map((play): Outcome => ({
      kind: kindOf(ending, state, play),
      chance: play.chance,
      value: nextBatter(play.to, runs + play.runs),
    }));
    return lineup.hustle === 0 ? outcomes : tilted(outcomes, lineup.hustle);
  }

  const endingsIn = remembered((state, _, runs): ByEnding<Outcome[]> => {
    const { transitions } = entry(model.states, state);
    return byEnding((ending) => playOut(state, runs, ending, transitions[ending]));
  });

  /** What each ending leads to with the runners held. */
  const endings = (state: State, runs: number) => endingsIn(state, FRESH_COUNT, runs);

  const endingValues = remembered((state, _, runs) => {
    const outcomes = endings(state, runs);
    return byEnding((ending) => expectedValue(outcomes[ending]));
  });

  const batterAlone = remembered((state, count, runs) => {
    if (state === HALF_OVER) return nextBatter(state, runs);
    const chances = endingChances(model, state, count, lineup.batter);
    const values = endingValues(state, FRESH_COUNT, runs);
    let value = 0;
    for (const ending of ENDINGS) value += chances[ending] * values[ending];
    return value;
  });

  /** The value with this batter still up and swinging away. */
  const sameBatter = remembered((state, count, runs) => {
    let value = 0;
    for (const last of lastPitchStates(model, state, count)) {
      value += last.chance * batterAlone(last.to, count, runs + last.runs);
    }
    return value;
  });

  return { nextBatter, sameBatter, endings, playOut };
}
export type Valuer = ReturnType<typeof createValuer>;

/** Moves chance from all the outcomes to those above their mean, or back for a negative `amount`. */
function tilted(outcomes: Outcome[], amount: number): Outcome[] {
  const mean = expectedValue(outcomes);
  let better = 0;
  for (const { chance, value } of outcomes) if (value > mean) better += chance;
  for (const outcome of outcomes) {
    outcome.chance *= 1 + amount * (Number(outcome.value > mean) - better);
  }
  return outcomes;
}

/** A string of runner plays rarer than this is followed no further. */
const RAREST_PATH = 0.005;

/** Where the runners stand for the last pitch, after any wild pitches and steals on the way. */
export function lastPitchStates(model: PlateModel, state: State, count: Count): Transition[] {
  const { exposure } = entry(model.counts, count);
  const paths = [{ to: state, runs: 0, chance: 1 }];
  for (const path of paths) {
    const reached = path.chance;
    if (path.to === HALF_OVER || reached < RAREST_PATH || exposure === 0) continue;
    for (const play of entry(model.states, path.to).runnerPlays) {
      const chance = reached * exposure * play.chance;
      path.chance -= chance;
      paths.push({ to: play.to, runs: path.runs + play.runs, chance });
    }
  }
  return paths;
}
