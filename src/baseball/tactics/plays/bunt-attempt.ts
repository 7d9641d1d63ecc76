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
import { hasTwoStrikes, nextPitch } from './next-pitch';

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

/** A pitcher ahead in the count throws a bunter as many strikes as he would with none. */
function getPitchToBunter(spot: Spot, count: Count) {
  const isPitcherAhead = strikesOf(count) > ballsOf(count);
  return nextPitch(spot, isPitcherAhead ? countOf(ballsOf(count), 0) : count, spot.weights.pitcher);
}

/** The value once a missed squeeze has cost the runner, and made it this count. */
function afterHungUp({ situation: { outs, bases }, valuer }: Spot, count: Count | null): number {
  const left = afterSteal(bases, occupiedBases(bases)).caught.bases;
  return count === null
    ? valuer.getValueAfterBatter(stateOf(outs + 2, left), 0)
    : valuer.getValueWithBatter(stateOf(outs + 1, left), count, 0);
}

/**
 * The batter takes balls and offers at the rest until the bunt is down. The sign comes off when he
 * falls to two strikes, but holds if it was given with two, when a foul is strike three.
 */
export function attemptBunt(spot: Spot, attempt: BuntAttempt): Outcome[] {
  const { state, valuer } = spot;
  const fair = withOdds(attempt.fair, getBuntSkillOdds(spot));
  const reached = new Map([[spot.count, 1]]);
  const reach = (count: Count, chance: number) =>
    reached.set(count, (reached.get(count) ?? 0) + chance);
  const ended = { walk: 0, strikeout: 0, fair: 0 };
  const unfinished: Outcome[] = [];

  for (const count of COUNTS) {
    const here = reached.get(count);
    if (here === undefined) continue;
    const pitch = getPitchToBunter(spot, count);
    const [ball, strike] = [afterBall(count), afterStrike(count)];
    const offered = here * (1 - pitch.ball - pitch.ends.walk);
    const hungUp = offered * (1 - fair) * attempt.hungUp;
    const chance = offered * (1 - fair) - hungUp;

    ended.fair += offered * fair;
    ended.walk += here * (pitch.ends.walk + (ball === null ? pitch.ball : 0));
    if (ball !== null) reach(ball, here * pitch.ball);
    if (hungUp > 0) {
      unfinished.push({ kind: 'hungUp', chance: hungUp, value: afterHungUp(spot, strike) });
    }
    if (strike === null) ended.strikeout += chance;
    else if (!hasTwoStrikes(strike)) reach(strike, chance);
    else
      unfinished.push({
        kind: 'signOff',
        chance,
        value: valuer.getValueWithBatter(state, strike, 0),
      });
  }

  const { walk, strikeout } = valuer.getEndingOutcomes(state, 0);
  return [
    ...branch(ended.fair, attempt.whenFair),
    ...branch(ended.walk, walk),
    ...branch(ended.strikeout, strikeout),
    ...unfinished,
  ];
}
