import {
  ENDINGS,
  ON_BASE_ENDINGS,
  onBaseWeights,
  REACHES_BASE,
  sumProducts,
  totalOf,
  applyWeights,
  type Weights,
} from '../../expectancy/endings';
import { endingChances, totalChance } from '../../expectancy/plate-model';
import { stepsOf, weightsAgainst } from '../ability';
import measured from '../data/measured.json';
import { recordWeight } from '../odds';
import { PRODUCTIVE_OUTS, RUN_SCORING_OUTS, type Outcome, type OutcomeKind } from '../outcomes';
import { APPROACHES, SLASH_CONTACT_STEP } from '../priors';
import { battingEndings, ON_BASE, splitOf } from '../splits';
import type { Spot } from '../spot';
import type { Profile } from '../types';
import { hasTwoStrikes } from './next-pitch';
import type { Plan } from './plan';

/** The outcomes of a whole appearance under `weights`, reweighted by kind with `kindFactors`. */
function getSwingOutcomes(
  spot: Spot,
  weights: Weights,
  kindFactors: Partial<Record<OutcomeKind, number>> = {},
): Outcome[] {
  const { model, state, count, valuer } = spot;
  const chances = endingChances(model, state, count, weights);
  const endingOutcomes = valuer.getEndingOutcomes(state, 0);
  // A base gained on a wild pitch matters most when the batter is then out, so outs carry the gain.
  const outChance = 1 - totalOf(chances, ON_BASE_ENDINGS);
  const gainPerOut = valuer.getRunnerPlayGain(state, count, 0) / outChance;
  const outcomes: Outcome[] = [];
  ENDINGS.forEach((ending) => {
    const endingChance = chances[ending];
    const addedValue = REACHES_BASE[ending] ? 0 : gainPerOut;
    endingOutcomes[ending].forEach(({ kind, chance, value }) => {
      const factor = kindFactors[kind] ?? 1;
      outcomes.push({ kind, chance: endingChance * chance * factor, value: value + addedValue });
    });
  });
  const total = totalChance(outcomes);
  outcomes.forEach((outcome) => (outcome.chance /= total));
  return outcomes;
}

function planAppearance(spot: Spot, player: Profile, weights: Weights): Plan {
  const record = splitOf(battingEndings(player.record.batting), ON_BASE);
  const halfWeight = spot.league.halfWeights.batter.onBase ?? Infinity;
  return {
    player,
    outcomes: getSwingOutcomes(spot, weights),
    successes: ON_BASE_ENDINGS,
    battingRecord: { record, weight: recordWeight(record.attempts, halfWeight) },
  };
}

export const planSwingAway = (spot: Spot) => planAppearance(spot, spot.batter, spot.weights.both);

/** Selects the bench player with the highest expected value, after the pinch-hit penalty. */
export function planPinchHitter(spot: Spot): Plan {
  const { model, state, count, valuer } = spot;
  const endingValues = valuer.getEndingValues(state, 0);
  const penalized = applyWeights(spot.weights.pitcher, onBaseWeights(measured.pinchHitOdds));
  const averageChances = endingChances(model, state, count, penalized);
  const weightedValues = applyWeights(averageChances, endingValues);
  const candidates = spot.bench.map((player) => {
    const weights = weightsAgainst(player, spot.pitcher, spot.league);
    const value = sumProducts(weights, weightedValues) / sumProducts(weights, averageChances);
    return { player, weights, value };
  });
  const best = candidates.reduce((max, next) => (next.value > max.value ? next : max));
  return planAppearance(spot, best.player, applyWeights(penalized, best.weights));
}

function planApproach(
  spot: Spot,
  approach: keyof typeof APPROACHES,
  successfulOuts: readonly OutcomeKind[],
  batterWeights = spot.weights.both,
): Plan {
  const { endings, withTwoStrikes, outs } = APPROACHES[approach];
  const countWeights = hasTwoStrikes(spot.count) ? withTwoStrikes : {};
  const weights = applyWeights(applyWeights(batterWeights, endings), countWeights);
  return {
    player: spot.batter,
    outcomes: getSwingOutcomes(spot, weights, outs),
    successes: [...ON_BASE_ENDINGS, ...successfulOuts],
  };
}

export function planSlash(spot: Spot): Plan {
  const strikeout = SLASH_CONTACT_STEP ** stepsOf(spot.batter, 'contact');
  return planApproach(
    spot,
    'slash',
    PRODUCTIVE_OUTS,
    applyWeights(spot.weights.both, { strikeout }),
  );
}

export const planProductiveOut = (spot: Spot) =>
  planApproach(spot, 'productiveOut', PRODUCTIVE_OUTS);
export const planSacrificeFly = (spot: Spot) =>
  planApproach(spot, 'sacrificeFly', RUN_SCORING_OUTS);
