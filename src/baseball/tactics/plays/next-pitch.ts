import { sumAllEndings, applyWeights, type Weights } from '../../expectancy/endings';
import {
  normalizePitchChances,
  type PitchChances,
  type PlateModel,
} from '../../expectancy/plate-model';
import { afterBall, afterStrike, entry, type Count, type State } from '../../expectancy/states';

/**
 * The next pitch for players with these weights. Each kind is weighted by the endings that it leads
 * to, so playing the appearance out pitch by pitch gives just what swinging away does.
 */
export function getNextPitch(
  model: PlateModel,
  state: State,
  count: Count,
  weights: Weights,
): PitchChances {
  const stateWeights = applyWeights(entry(model.states, state).weights, weights);
  const getCountWeight = (next: Count | null, endingWeight: number) =>
    next === null
      ? endingWeight
      : sumAllEndings(applyWeights(entry(model.counts, next).endings, stateWeights));

  const { pitch } = entry(model.counts, count);
  const strikeWeight = getCountWeight(afterStrike(count), stateWeights.strikeout);
  const ball = pitch.ball * getCountWeight(afterBall(count), stateWeights.walk);
  const calledStrike = pitch.calledStrike * strikeWeight;
  const miss = pitch.miss * strikeWeight;
  const foul = pitch.foul * (hasTwoStrikes(count) ? getCountWeight(count, 0) : strikeWeight);
  const ends = applyWeights(pitch.ends, stateWeights);
  return normalizePitchChances({ ball, calledStrike, miss, foul, ends });
}

export const hasTwoStrikes = (count: Count) => afterStrike(count) === null;
export const hasThreeBalls = (count: Count) => afterBall(count) === null;
