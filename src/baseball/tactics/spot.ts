import { occupiedBases } from '../bases/bases';
import { byEnding, weighted, type ByEnding, type Weights } from '../expectancy/endings';
import { endingChances, type PlateModel } from '../expectancy/plate-model';
import { countOf, HALF_OVER, stateOf, type Count, type State } from '../expectancy/states';
import type { Expectancy } from '../expectancy/types';
import type { Base, Basis } from '../vocabulary';
import { pitcherWeights, speedOf, weightsAgainst } from './ability';
import { basisOf } from './basis';
import { leagueOf, type League } from './league';
import { averageRunner } from './matchup';
import { branch, merged, type Outcome } from './outcomes';
import { RUNNING } from './priors';
import type { Matchup, Profile } from './types';
import { createValuer, lastPitchStates, remembered, type Valuer } from './valuer';

/** The batter swinging away, kept by ending so that another bat or swing can reweigh it. */
export interface Swing {
  endings: ByEnding<Outcome[]>;
  /** A runner makes the third out first. */
  cutShort: Outcome[];
}

/** A matchup with all that the tactics share worked out once. */
export interface Spot extends Matchup {
  basis: Basis;
  league: League;
  model: PlateModel;
  state: State;
  count: Count;
  /** This pitcher against an average batter, and against this one. */
  weights: { pitcher: Weights; both: Weights };
  valuer: Valuer;
  swing(count: Count): Swing;
  /** What the valuer makes of average players swinging away: the zero of every gain. */
  baseline: number;
  /** One run more, on the basis. */
  runValue: number;
}

export const runnerOn = ({ runners }: Matchup, base: Base): Profile =>
  runners[base] ?? averageRunner(base);

function hustleOf(matchup: Matchup, league: League): number {
  const bases = occupiedBases(matchup.situation.bases);
  const speed = bases.reduce((total, base) => total + speedOf(runnerOn(matchup, base), league), 0);
  return (RUNNING.extraBaseStep * speed) / Math.max(bases.length, 1);
}

function swingFrom({ model, state, valuer, weights }: Spot, count: Count): Swing {
  const paths = lastPitchStates(model, state, count);
  const batted = paths
    .filter(({ to }) => to !== HALF_OVER)
    .map(({ to, runs, chance }) => ({
      chance,
      chances: endingChances(model, to, count, weights.both),
      outcomes: valuer.endings(to, runs),
    }));
  return {
    endings: byEnding((end) =>
      merged(batted.flatMap((path) => branch(path.chance * path.chances[end], path.outcomes[end]))),
    ),
    cutShort: paths
      .filter(({ to }) => to === HALF_OVER)
      .map(({ to, runs, chance }) => ({
        kind: 'runnerEndsHalf',
        chance,
        value: valuer.nextBatter(to, runs),
      })),
  };
}

export function spotOf(matchup: Matchup, expectancy: Expectancy): Spot {
  const { situation } = matchup;
  const { model } = expectancy;
  const basis = basisOf(situation);
  const league = leagueOf(matchup.level);
  const state = stateOf(situation.outs, situation.bases);
  const count = countOf(situation.balls, situation.strikes);

  const { valueOf, weights: average } = expectancy.inHalf(situation, basis);
  const now = valueOf(state, count, 0);
  const table = remembered((to, toCount, runs) => valueOf(to, toCount, runs) - now);

  const pitcher = weighted(average, pitcherWeights(matchup.pitcher, league));
  const facing = (batter: Profile) =>
    weighted(pitcher, weightsAgainst(batter, matchup.pitcher, league));
  const batter = facing(matchup.batter);
  const onDeck = facing(matchup.onDeck);
  const usual = createValuer(model, table, {
    average,
    batter: average,
    onDeck: average,
    hustle: 0,
  });
  const swings = remembered((_, from) => swingFrom(spot, from));

  const spot: Spot = {
    ...matchup,
    basis,
    league,
    model,
    state,
    count,
    weights: { pitcher, both: batter },
    valuer: createValuer(model, table, {
      average,
      batter,
      onDeck,
      hustle: hustleOf(matchup, league),
    }),
    swing: (from) => swings(state, from, 0),
    baseline: usual.sameBatter(state, count, 0),
    runValue: table(state, count, 1),
  };
  return spot;
}
