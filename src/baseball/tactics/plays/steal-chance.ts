import { isOccupied } from '../../bases/bases';
import { entry } from '../../expectancy/states';
import type { Base } from '../../vocabulary';
import { averageStealChance, speedOf } from '../ability';
import { isLateAndClose } from '../basis';
import measured from '../data/measured.json';
import { blend, oddsRatio, withOdds } from '../odds';
import { HALF_WEIGHT, RUNNING } from '../priors';
import { runnerOn, type Spot } from '../spot';
import { hasTwoStrikes } from './next-pitch';

/** How a runner gets away: his odds against a straight steal, and how much of his speed counts. */
export interface Jump {
  odds: number;
  speed: number;
}

const { steals } = measured;

/** The runners on record were picked to go. This brings their rates down to the average runner's. */
const AVERAGE_RUNNER = oddsRatio(steals.averageRunner, steals.second);

function batteryOdds({ league, pitcher, stealsAllowed }: Spot, from: Base): number {
  const average = averageStealChance(league);
  const allowed = blend(average, stealsAllowed, HALF_WEIGHT.stealsAllowed);
  const hand = pitcher.throws ? steals.byHand[from === 1 ? 'second' : 'third'][pitcher.throws] : 1;
  return league.odds.steal * oddsRatio(allowed, average) * hand;
}

/** Strike three would undo the run, and late in a close game the defence is watching for it. */
const homeOdds = ({ count, situation }: Spot) =>
  (hasTwoStrikes(count) ? RUNNING.homeWithTwoStrikes : 1) *
  (isLateAndClose(situation) ? RUNNING.homeWhenWatched : 1);

/**
 * The chance that the first of the runners `going` beats the throw. A player's record is of
 * ordinary steals, so for a try at home `usual` is his chance at one of those.
 */
export function stealChance(spot: Spot, going: readonly Base[], jump: Jump) {
  const from = entry(going, 0);
  const speed = jump.speed * speedOf(runnerOn(spot, from), spot.league);
  const odds = AVERAGE_RUNNER * jump.odds * RUNNING.speedStep ** speed * batteryOdds(spot, from);
  const ordinary = (chance: number) => ({ chance, usual: chance });
  const toThird = withOdds(
    going.length > 1 ? steals.double : steals.third,
    odds * RUNNING.onTheSign,
  );

  if (from === 2) return ordinary(toThird);
  if (from === 1) {
    const isThrowRisky = isOccupied(spot.situation.bases, 3);
    return ordinary(withOdds(isThrowRisky ? steals.secondWithThirdTaken : steals.second, odds));
  }
  const isFirstAndThird = going[1] === 1;
  const average = isFirstAndThird
    ? withOdds(steals.firstAndThird, AVERAGE_RUNNER * RUNNING.firstAndThirdOnTheSign)
    : RUNNING.home;
  const home = withOdds(average, jump.odds * RUNNING.homeSpeedStep ** speed * homeOdds(spot));
  return { chance: home, usual: going.length > 1 ? toThird : withOdds(steals.second, odds) };
}
