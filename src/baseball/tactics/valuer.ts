import {
  byEnding,
  ENDINGS,
  sumProducts,
  type ByEnding,
  type Ending,
  type Weights,
} from '../expectancy/endings';
import {
  endingChances,
  totalChance,
  type PlateModel,
  type Transition,
} from '../expectancy/plate-model';
import {
  basesOf,
  entry,
  FRESH_COUNT,
  HALF_OVER,
  outsOf,
  type Count,
  type State,
} from '../expectancy/states';
import type { ValueInHalf } from '../expectancy/types';
import runnerGoing from './data/runner-going.json';
import { memoizeByPosition } from './memoize';
import { createOnDeckValuer } from './on-deck';
import {
  expectedValue,
  getSignOffKind,
  mergeOutcomes,
  type Outcome,
  type OutcomeKind,
} from './outcomes';

/** By state: the transitions of balls in play when the runners start with the pitch. */
const HEAD_START_TRANSITIONS: readonly Partial<ByEnding<readonly Transition[]>>[] = runnerGoing;

interface Lineup {
  /** The level's average batter, who stands for everyone after the hitter on deck. */
  average: Weights;
  batter: Weights;
  onDeck: Weights;
  /** The probability shift towards a play's better outcomes from runner speed. 0 is average. */
  advanceBias: number;
}

function getOutcomeKind(ending: Ending, from: State, { to, runs }: Transition): OutcomeKind {
  if (ending !== 'groundOut' && ending !== 'airOut') return ending;
  const outsMade = outsOf(to) - outsOf(from);
  if (outsMade !== 1) return outsMade === 0 ? 'error' : 'doublePlay';
  if (runs > 0) return 'outScoresRun';
  return basesOf(to) > basesOf(from) ? 'outMovesRunner' : 'out';
}

interface ValuedTransition {
  transition: Transition;
  chance: number;
  value: number;
}

/** Moves probability, in place, to the items above the mean value, or from them if `bias` < 0. */
function shiftChances(items: readonly ValuedTransition[], bias: number): void {
  const mean = expectedValue(items);
  const chanceAboveMean = items.reduce(
    (total, { chance, value }) => (value > mean ? total + chance : total),
    0,
  );
  items.forEach((item) => {
    item.chance *= 1 + bias * ((item.value > mean ? 1 : 0) - chanceAboveMean);
  });
}

/**
 * Values positions at the horizon that all tactics share: the batter and the hitter on deck finish
 * their appearances, and `getTableValue` values the remainder of the half-inning. `runs` always
 * counts from the current pitch.
 */
export function createValuer(model: PlateModel, getTableValue: ValueInHalf, lineup: Lineup) {
  const getValueWithOnDeck = createOnDeckValuer(model, getTableValue, lineup);

  /** The value of `state` once the batter's appearance has ended. */
  const getValueAfterBatter = (state: State, runs: number) =>
    getValueWithOnDeck(state, FRESH_COUNT, runs);

  /** Values the `transitions` of one ending, and adjusts their chances to runner speed. */
  function valueTransitions(transitions: readonly Transition[], runs: number): ValuedTransition[] {
    const valued = transitions.map((transition) => ({
      transition,
      chance: transition.chance,
      value: getValueWithOnDeck(transition.to, FRESH_COUNT, runs + transition.runs),
    }));
    if (valued.length > 1) shiftChances(valued, lineup.advanceBias);
    return valued;
  }

  /** Converts the `transitions` of one `ending` into one outcome for each kind. */
  const createOutcomes = (
    state: State,
    runs: number,
    ending: Ending,
    transitions: readonly Transition[],
  ) =>
    mergeOutcomes(
      valueTransitions(transitions, runs).map(({ transition, chance, value }) => ({
        kind: getOutcomeKind(ending, state, transition),
        chance,
        value,
      })),
    );

  const valueEndings = memoizeByPosition((state, _count, runs): ByEnding<Outcome[]> => {
    const { transitions } = entry(model.states, state);
    return byEnding((ending) => createOutcomes(state, runs, ending, transitions[ending]));
  });

  /** The outcomes of each ending when no runner starts with the pitch. */
  const getEndingOutcomes = (state: State, runs: number) => valueEndings(state, FRESH_COUNT, runs);

  const computeEndingValues = memoizeByPosition((state, _count, runs) => {
    const { transitions } = entry(model.states, state);
    return byEnding((ending) => expectedValue(valueTransitions(transitions[ending], runs)));
  });

  /** The expected value of each ending when no runner starts with the pitch. */
  const getEndingValues = (state: State, runs: number) =>
    computeEndingValues(state, FRESH_COUNT, runs);

  const valueHeadStartEndings = memoizeByPosition((state): ByEnding<Outcome[]> => {
    const heldOutcomes = getEndingOutcomes(state, 0);
    return byEnding((ending) => {
      const transitions = entry(HEAD_START_TRANSITIONS, state)[ending];
      return transitions ? createOutcomes(state, 0, ending, transitions) : heldOutcomes[ending];
    });
  });

  /** The outcomes of each ending when the runners start with the pitch. */
  const getHeadStartOutcomes = (state: State) => valueHeadStartEndings(state, FRESH_COUNT, 0);

  /** The expected gain from wild pitches, pickoffs and uncalled steals during the appearance. */
  function getRunnerPlayGain(state: State, count: Count, runs: number): number {
    const { exposure } = entry(model.counts, count);
    const { runnerPlays } = entry(model.states, state);
    const currentValue = getTableValue(state, count, runs);
    let gain = 0;
    for (const play of runnerPlays) {
      gain += play.chance * (getTableValue(play.to, count, runs + play.runs) - currentValue);
    }
    return (exposure * gain) / (1 - exposure * totalChance(runnerPlays));
  }

  /** The value of `state` with the batter still at the plate at `count`, swinging away. */
  const getValueWithBatter = memoizeByPosition((state, count, runs) => {
    if (state === HALF_OVER) return getValueAfterBatter(state, runs);
    const chances = endingChances(model, state, count, lineup.batter);
    const swingValue = sumProducts(chances, getEndingValues(state, runs));
    return swingValue + getRunnerPlayGain(state, count, runs);
  });

  /** The outcomes of swinging away from the two-strike `count` at which a sign came off. */
  const getSignOffOutcomes = memoizeByPosition((state, count, runs) => {
    const chances = endingChances(model, state, count, lineup.batter);
    const endingOutcomes = getEndingOutcomes(state, runs);
    const runnerPlayGain = getRunnerPlayGain(state, count, runs);
    const outcomes: Outcome[] = [];
    for (const ending of ENDINGS) {
      for (const { kind, chance, value } of endingOutcomes[ending]) {
        outcomes.push({
          kind: getSignOffKind(kind),
          chance: chances[ending] * chance,
          value: value + runnerPlayGain,
        });
      }
    }
    return mergeOutcomes(outcomes);
  });

  return {
    getValueAfterBatter,
    getValueWithBatter,
    getRunnerPlayGain,
    getEndingOutcomes,
    getEndingValues,
    getHeadStartOutcomes,
    getSignOffOutcomes,
  };
}
export type Valuer = ReturnType<typeof createValuer>;
