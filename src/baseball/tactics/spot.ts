import { occupiedBases } from '../bases/bases';
import { applyWeights, type Weights } from '../expectancy/endings';
import type { PitchChances, PlateModel } from '../expectancy/plate-model';
import { countOf, stateOf, type Count, type State } from '../expectancy/states';
import type { Expectancy } from '../expectancy/types';
import type { Base, Basis } from '../vocabulary';
import { pitcherWeights, speedOf, weightsAgainst } from './ability';
import { basisOf } from './basis';
import { getLeague, type League } from './league';
import { averageRunner } from './matchup';
import { memoizeByCount, memoizeByPosition } from './memoize';
import { getNextPitch } from './plays/next-pitch';
import { RUNNING } from './priors';
import type { Matchup, Profile } from './types';
import { createValuer, type Valuer } from './valuer';

/** A matchup with all that the tactics share worked out once. */
export interface Spot extends Matchup {
  basis: Basis;
  league: League;
  model: PlateModel;
  state: State;
  count: Count;
  /** This pitcher against an average batter, and against this one. */
  weights: { pitcher: Weights; both: Weights };
  getPitchToBatter: (count: Count) => PitchChances;
  getPitchToAverageBatter: (count: Count) => PitchChances;
  valuer: Valuer;
  /** What the valuer makes of average players swinging away: the zero of every gain. */
  baseline: number;
  /** One run more, on the basis. */
  runValue: number;
}

export const runnerOn = ({ runners }: Matchup, base: Base): Profile =>
  runners[base] ?? averageRunner(base);

/** True when the defence leads by two or more late in the game, and so plays for outs only. */
export const canDefenceConcedeRun = ({ basis, situation }: Spot) =>
  basis === 'wins' && situation.lead < -1;

function getAdvanceBias(matchup: Matchup, league: League): number {
  const bases = occupiedBases(matchup.situation.bases);
  const speed = bases.reduce((total, base) => total + speedOf(runnerOn(matchup, base), league), 0);
  return (RUNNING.extraBaseStep * speed) / Math.max(bases.length, 1);
}

export function createSpot(matchup: Matchup, expectancy: Expectancy): Spot {
  const { situation } = matchup;
  const { model } = expectancy;
  const basis = basisOf(situation);
  const league = getLeague(matchup.level);
  const state = stateOf(situation.outs, situation.bases);
  const count = countOf(situation.balls, situation.strikes);

  const { valueOf, weights: tableWeights } = expectancy.inHalf(situation, basis);
  const currentValue = valueOf(state, count, 0);
  const getTableValue = memoizeByPosition(
    (toState, toCount, runs) => valueOf(toState, toCount, runs) - currentValue,
  );

  const average = applyWeights(tableWeights, league.mixWeights);
  const pitcher = applyWeights(average, pitcherWeights(matchup.pitcher, league));
  const batter = applyWeights(pitcher, weightsAgainst(matchup.batter, matchup.pitcher, league));
  const onDeck = applyWeights(pitcher, weightsAgainst(matchup.onDeck, matchup.pitcher, league));
  const lineup = { average, batter, onDeck, advanceBias: getAdvanceBias(matchup, league) };
  const averageLineup = { average, batter: average, onDeck: average, advanceBias: 0 };

  return {
    ...matchup,
    basis,
    league,
    model,
    state,
    count,
    weights: { pitcher, both: batter },
    getPitchToBatter: memoizeByCount((atCount) => getNextPitch(model, state, atCount, batter)),
    getPitchToAverageBatter: memoizeByCount((atCount) =>
      getNextPitch(model, state, atCount, pitcher),
    ),
    valuer: createValuer(model, getTableValue, lineup),
    baseline: createValuer(model, getTableValue, averageLineup).getValueWithBatter(state, count, 0),
    runValue: getTableValue(state, count, 1),
  };
}
