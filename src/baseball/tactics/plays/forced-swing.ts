import { byEnding, sumAllEndings, applyWeights } from '../../expectancy/endings';
import { getMissRate, type PitchChances } from '../../expectancy/plate-model';
import { entry, FRESH_COUNT, type Count } from '../../expectancy/states';
import measured from '../data/measured.json';
import { withOdds } from '../odds';
import { FORCED_SWING } from '../priors';
import type { Spot } from '../spot';
import { hasTwoStrikes } from './next-pitch';

/**
 * The next pitch on a hit-and-run. The batter keeps the swings that he would have chosen, and also
 * swings at every called strike and reachable ball, with more misses and weaker contact. Those
 * swings start from first-pitch rates, since the rates of a hitter's count are of selected pitches.
 */
export function getForcedSwingPitch(spot: Spot, count: Count): PitchChances {
  const weights = spot.weights.both;
  const unforced = spot.getPitchToBatter(count);
  const strikeoutOdds = weights.strikeout / weights.groundOut;

  const missRate = withOdds(
    getMissRate(entry(spot.model.counts, FRESH_COUNT).pitch),
    measured.hitAndRun.missOdds * strikeoutOdds ** FORCED_SWING.missExponent,
  );
  const { beforeTwoStrikes, withTwoStrikes } = FORCED_SWING.chaseMiss;
  const chaseMissRate = withOdds(
    missRate,
    hasTwoStrikes(count) ? withTwoStrikes : beforeTwoStrikes,
  );
  const chase = unforced.ball * FORCED_SWING.reachableShare;
  const miss = unforced.calledStrike * missRate + chase * chaseMissRate;
  const contact = unforced.calledStrike + chase - miss;
  const fair = contact * withOdds(measured.hitAndRun.fairOnContact, 1 / strikeoutOdds);

  const firstPitchEndings = spot.getPitchToBatter(FRESH_COUNT).ends;
  const weakEndings = { ...applyWeights(firstPitchEndings, FORCED_SWING.endings), walk: 0 };
  const scale = fair / sumAllEndings(weakEndings);
  return {
    ball: unforced.ball - chase,
    calledStrike: 0,
    miss: unforced.miss + miss,
    foul: unforced.foul + contact - fair,
    ends: byEnding((ending) => unforced.ends[ending] + weakEndings[ending] * scale),
  };
}
