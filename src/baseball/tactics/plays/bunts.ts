import { isForced, maskOf, occupiedBases } from '../../bases/bases';
import { entry, stateOf } from '../../expectancy/states';
import type { Base } from '../../vocabulary';
import { speedOf } from '../ability';
import measured from '../data/measured.json';
import { oddsOf } from '../odds';
import {
  ON_BASE_KINDS,
  PRODUCTIVE_OUTS,
  RUN_SCORING_OUTS,
  type Outcome,
  type OutcomeKind,
} from '../outcomes';
import { BUNTING } from '../priors';
import { canDefenceConcedeRun, runnerOn, type Spot } from '../spot';
import { attemptBunt } from './bunt-attempt';
import { BUNT_RESULTS, getBuntAdvances, type ByBuntResult } from './bunt-results';
import type { Plan } from './plan';

const { bunts } = measured;
const FIRST_AND_THIRD = maskOf([1, 3]);
const BATTER_SAFE: readonly OutcomeKind[] = [...ON_BASE_KINDS, 'wildThrow', 'buntHit'];
const SQUEEZE_SUCCESSES: readonly OutcomeKind[] = [
  ...BATTER_SAFE,
  ...RUN_SCORING_OUTS,
  'squeezedHome',
];
const RUNNER_MOVED: readonly OutcomeKind[] = [
  ...BATTER_SAFE,
  ...PRODUCTIVE_OUTS,
  'sacrifice',
  'squeezedHome',
];

const sumOf = (rates: ByBuntResult) => BUNT_RESULTS.reduce((sum, kind) => sum + rates[kind], 0);

function scaled(rates: ByBuntResult, factors: Partial<ByBuntResult>): ByBuntResult {
  const result = { ...rates };
  for (const kind of BUNT_RESULTS) result[kind] *= factors[kind] ?? 1;
  return result;
}

/** A fair bunt's outcomes, from MLB's rates adjusted to these legs and this level's fielding. */
function fairBunt(spot: Spot, lead: Base, rates: ByBuntResult): Outcome[] {
  const { situation, league, valuer } = spot;
  const force = lead === 3 && isForced(situation.bases, lead) ? BUNTING.forceAtHome : 1;
  const cutDown = force * BUNTING.runnerSpeedStep ** speedOf(runnerOn(spot, lead), league);
  const weights = scaled(rates, {
    wildThrow: league.odds.wildThrow,
    buntHit: BUNTING.batterSpeedStep ** speedOf(spot.batter, league),
    leadRunnerOut: cutDown,
    doublePlay: cutDown,
  });
  const total = sumOf(weights);
  const advances = getBuntAdvances(situation.bases, lead);
  return BUNT_RESULTS.map((result) => {
    const { outs, bases, runs } = advances[result];
    const state = stateOf(situation.outs + outs, bases);
    return {
      kind: result === 'sacrifice' && runs > 0 ? 'squeezedHome' : result,
      chance: weights[result] / total,
      value: valuer.getValueAfterBatter(state, runs),
    };
  });
}

/** Whom a bunt moves when the squeeze is not on. With first and third, it is the man on first. */
function plainBunt({ situation: { bases } }: Spot): { lead: Base; rates: ByBuntResult } {
  const lead = bases === FIRST_AND_THIRD ? 1 : entry(occupiedBases(bases), 0);
  if (lead === 1) return { lead, rates: bunts.toSecond };
  if (lead === 2) return { lead, rates: isForced(bases, 2) ? bunts.forcedToThird : bunts.toThird };
  return { lead, rates: scaled(bunts.toHome, BUNTING.runnerWaits) };
}

export function planSacrificeBunt(spot: Spot): Plan {
  const { lead, rates } = plainBunt(spot);
  const whenFair = fairBunt(spot, lead, rates);
  return {
    player: spot.batter,
    outcomes: attemptBunt(spot, { fair: bunts.fair, hungUp: 0, whenFair }),
    successes: RUNNER_MOVED,
  };
}

export function planSafetyBunt(spot: Spot): Plan {
  const { lead, rates } = plainBunt(spot);
  const others = scaled(rates, {
    buntHit: 0,
    sacrifice: BUNTING.sacrificeByAccident,
    wildThrow: BUNTING.sacrificeByAccident,
  });
  const watched = spot.basis === 'wins' ? BUNTING.hitLateAndClose : 1;
  const hitOdds = oddsOf(bunts.forHit.hit) * BUNTING.hitOnTheSign * watched;
  const buntHit = hitOdds * sumOf(others);
  const whenFair = fairBunt(spot, lead, { ...others, buntHit });
  return {
    player: spot.batter,
    outcomes: attemptBunt(spot, { fair: bunts.forHit.fair, hungUp: 0, whenFair }),
    successes: BATTER_SAFE,
  };
}

/** A defence that can concede the run takes the out at first instead of a late throw home. */
function getSqueezeRates(spot: Spot): ByBuntResult {
  const rates = bunts.toHome;
  const { onTheSign, runConceded } = BUNTING.squeezeHitsLost;
  const lostHits = rates.buntHit * (canDefenceConcedeRun(spot) ? runConceded : onTheSign);
  return { ...rates, buntHit: rates.buntHit - lostHits, sacrifice: rates.sacrifice + lostHits };
}

export function planSqueeze(spot: Spot): Plan {
  const whenFair = fairBunt(spot, 3, getSqueezeRates(spot));
  const hungUp = bunts.missedWhenNotFair * BUNTING.hungUp;
  return {
    player: spot.batter,
    outcomes: attemptBunt(spot, { fair: bunts.fair, hungUp, whenFair }),
    successes: SQUEEZE_SUCCESSES,
  };
}
