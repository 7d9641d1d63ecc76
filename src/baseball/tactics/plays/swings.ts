import {
  byEnding,
  ENDINGS,
  ON_BASE_ENDINGS,
  onBaseWeights,
  totalOf,
  weighted,
  type Weights,
} from '../../expectancy/endings';
import { totalChance } from '../../expectancy/plate-model';
import { weightsAgainst } from '../ability';
import measured from '../data/measured.json';
import { recordWeight } from '../odds';
import { branch, expectedValue, type Outcome, type OutcomeKind } from '../outcomes';
import { APPROACHES } from '../priors';
import { battingEndings, ON_BASE, splitOf } from '../splits';
import type { Spot } from '../spot';
import type { Profile } from '../types';
import type { Plan } from './plan';

export const PRODUCTIVE_OUTS: readonly OutcomeKind[] = ['outMovesRunner', 'outScoresRun'];

/** The batter's swing with some endings and kinds of outcome made more or less likely. */
function reweighed(
  spot: Spot,
  weights: Partial<Weights>,
  kinds: Partial<Record<OutcomeKind, number>> = {},
): Outcome[] {
  const { endings, cutShort } = spot.swing(spot.count);
  const batted = ENDINGS.flatMap((ending) =>
    endings[ending].map(({ kind, chance, value }) => ({
      kind,
      chance: chance * (weights[ending] ?? 1) * (kinds[kind] ?? 1),
      value,
    })),
  );
  return [...branch((1 - totalChance(cutShort)) / totalChance(batted), batted), ...cutShort];
}

function hitting(spot: Spot, player: Profile, againstBatter: Partial<Weights>): Plan {
  const record = splitOf(battingEndings(player.record.batting), ON_BASE);
  const halfWeight = spot.league.halfWeights.batter.onBase ?? Infinity;
  return {
    player,
    outcomes: reweighed(spot, againstBatter),
    successes: ON_BASE_ENDINGS,
    battingRecord: { record, weight: recordWeight(record.attempts, halfWeight) },
  };
}

export const swingAway = (spot: Spot) => hitting(spot, spot.batter, {});

/** The bench bat worth most in this very spot, cold off the bench. */
export function pinchHitter(spot: Spot): Plan {
  const { endings } = spot.swing(spot.count);
  const chances = byEnding((ending) => totalChance(endings[ending]));
  const worth = byEnding((ending) => expectedValue(endings[ending]));
  const batter = weightsAgainst(spot.batter, spot.pitcher, spot.league);
  const cold = onBaseWeights(measured.pinchHitOdds);

  const best = spot.bench
    .map((player) => {
      const his = weightsAgainst(player, spot.pitcher, spot.league);
      const edge = byEnding((ending) => (his[ending] * cold[ending]) / batter[ending]);
      const value = totalOf(weighted(worth, edge)) / totalOf(weighted(chances, edge));
      return { player, edge, value };
    })
    .reduce((leader, next) => (next.value > leader.value ? next : leader));
  return hitting(spot, best.player, best.edge);
}

const approach =
  (name: keyof typeof APPROACHES, goodOuts: readonly OutcomeKind[]) =>
  (spot: Spot): Plan => ({
    player: spot.batter,
    outcomes: reweighed(spot, APPROACHES[name].endings, APPROACHES[name].outs),
    successes: [...ON_BASE_ENDINGS, ...goodOuts],
  });

export const slash = approach('slash', PRODUCTIVE_OUTS);
export const productiveOut = approach('productiveOut', PRODUCTIVE_OUTS);
export const sacrificeFly = approach('sacrificeFly', ['outScoresRun']);
