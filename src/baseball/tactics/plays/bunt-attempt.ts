import { occupiedBases } from '../../bases/bases';
import { afterSteal } from '../../expectancy/break-even';
import {
  afterBall,
  afterStrike,
  ballsOf,
  countOf,
  COUNTS,
  stateOf,
  strikesOf,
  type Count,
} from '../../expectancy/states';
import { stepsOf } from '../ability';
import measured from '../data/measured.json';
import { withOdds } from '../odds';
import { branch, type Outcome } from '../outcomes';
import { BUNTING } from '../priors';
import type { Spot } from '../spot';
import { hasThreeBalls, hasTwoStrikes } from './next-pitch';

interface BuntAttempt {
  /** The share of an average MLB batter's offers that go fair. */
  fair: number;
  /** The share of the other offers on which a runner breaking for home is tagged out. */
  hungUp: number;
  whenFair: readonly Outcome[];
}

const getBuntSkillOdds = ({ league, batter, pitcher, count }: Spot) =>
  (hasTwoStrikes(count) ? measured.bunts.twoStrikeOdds * BUNTING.twoStrikesOnTheSign : 1) *
  league.odds.buntDown *
  BUNTING.contactStep ** stepsOf(batter, 'contact') *
  BUNTING.stuffStep ** stepsOf(pitcher, 'stuff');

/** The chances of a ball and a hit batter. A pitcher who is ahead wastes no pitch on a bunter. */
function getPitchToBunter(spot: Spot, count: Count) {
  const isPitcherAhead = strikesOf(count) > ballsOf(count);
  const { ball, ends } = spot.getPitchToAverageBatter(
    isPitcherAhead ? countOf(ballsOf(count), 0) : count,
  );
  return {
    ball: hasThreeBalls(count) ? withOdds(ball, BUNTING.ballFour) : ball,
    hitBatter: ends.walk,
  };
}

/** The chance of an offer that is not bunted fair, and the count after it. Null is strike three. */
interface FailedOffer {
  chance: number;
  count: Count | null;
}

/** The outcomes in which a missed squeeze leaves the runner from third to be tagged out. */
function getMissedSqueezeOutcomes(
  { situation, valuer }: Spot,
  misses: readonly FailedOffer[],
): Outcome[] {
  if (misses.length === 0) return [];
  const { outs, bases } = situation;
  const remainingBases = afterSteal(bases, occupiedBases(bases)).caught.bases;
  return misses.map(({ chance, count }) => ({
    kind: 'hungUp',
    chance,
    value:
      count === null
        ? valuer.getValueAfterBatter(stateOf(outs + 2, remainingBases), 0)
        : valuer.getValueWithBatter(stateOf(outs + 1, remainingBases), count, 0),
  }));
}

/**
 * The batter takes balls and offers at the rest until the bunt is down. The sign comes off when he
 * falls to two strikes, but holds if it was given with two, when a foul is strike three.
 */
export function attemptBunt(spot: Spot, attempt: BuntAttempt): Outcome[] {
  const { state, valuer } = spot;
  const fairRate = withOdds(attempt.fair, getBuntSkillOdds(spot));
  const reachChances = new Map([[spot.count, 1]]);
  const addReachChance = (count: Count, chance: number) =>
    reachChances.set(count, (reachChances.get(count) ?? 0) + chance);
  const endChances = { walk: 0, strikeout: 0, fair: 0 };
  const missedSqueezes: FailedOffer[] = [];
  const signOffOutcomes: Outcome[] = [];

  for (const count of COUNTS) {
    const reachChance = reachChances.get(count);
    if (reachChance === undefined) continue;
    const pitch = getPitchToBunter(spot, count);
    const ballCount = afterBall(count);
    const strikeCount = afterStrike(count);
    const offerChance = reachChance * (1 - pitch.ball - pitch.hitBatter);
    const runnerOutChance = offerChance * (1 - fairRate) * attempt.hungUp;
    const strikeChance = offerChance * (1 - fairRate) - runnerOutChance;

    endChances.fair += offerChance * fairRate;
    endChances.walk += reachChance * pitch.hitBatter;
    if (ballCount === null) endChances.walk += reachChance * pitch.ball;
    else addReachChance(ballCount, reachChance * pitch.ball);

    if (runnerOutChance > 0) missedSqueezes.push({ chance: runnerOutChance, count: strikeCount });
    if (strikeCount === null) endChances.strikeout += strikeChance;
    else if (!hasTwoStrikes(strikeCount)) addReachChance(strikeCount, strikeChance);
    else
      signOffOutcomes.push(
        ...branch(strikeChance, valuer.getSignOffOutcomes(state, strikeCount, 0)),
      );
  }

  const { walk, strikeout } = valuer.getEndingOutcomes(state, 0);
  return [
    ...branch(endChances.fair, attempt.whenFair),
    ...branch(endChances.walk, walk),
    ...branch(endChances.strikeout, strikeout),
    ...getMissedSqueezeOutcomes(spot, missedSqueezes),
    ...signOffOutcomes,
  ];
}
