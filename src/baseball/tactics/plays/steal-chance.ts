import { isOccupied } from '../../bases/bases';
import { entry } from '../../expectancy/states';
import type { Base, Situation } from '../../vocabulary';
import { averageStealChance, getSpeedOdds, speedOf } from '../ability';
import { isLateAndClose } from '../basis';
import measured from '../data/measured.json';
import { blend, oddsRatio, withOdds } from '../odds';
import { HALF_WEIGHT, RUNNING } from '../priors';
import { canDefenceConcedeRun, runnerOn, type Spot } from '../spot';
import { hasTwoStrikes } from './next-pitch';

/** How a runner gets away: his odds against a straight steal, and how much of his speed counts. */
export interface Jump {
  odds: number;
  speed: number;
}

const { steals } = measured;

/** The runners on record were picked to go. This brings their rates down to the average runner's. */
const AVERAGE_RUNNER = oddsRatio(steals.averageRunner, steals.second);

/** The odds factor from the opponent's steals allowed and the pitcher's hand. */
function getBatteryOdds({ league, pitcher, stealsAllowed }: Spot, from: Base): number {
  const average = averageStealChance(league);
  const allowed = blend(average, stealsAllowed, HALF_WEIGHT.stealsAllowed);
  const hand = pitcher.throws ? steals.byHand[from === 1 ? 'second' : 'third'][pitcher.throws] : 1;
  return oddsRatio(allowed, average) * hand;
}

/** With a runner on third the catcher often holds the ball, unless that run can be conceded. */
function getSecondBaseRate(spot: Spot): number {
  const isThrowRisky = isOccupied(spot.situation.bases, 3) && !canDefenceConcedeRun(spot);
  return isThrowRisky ? withOdds(steals.secondWithThirdTaken, RUNNING.onTheSign) : steals.second;
}

function getThirdBaseRate({ situation }: Spot, isDoubleSteal: boolean): number {
  const lateOdds = isLateAndClose(situation) ? RUNNING.thirdLateAndClose : 1;
  return withOdds(isDoubleSteal ? steals.double : steals.third, RUNNING.onTheSign * lateOdds);
}

const isWalkOffRun = ({ innings, inning, half, lead }: Situation) =>
  inning >= innings && half === 'bottom' && lead === 0;

/**
 * The chance of stealing home at `speed` steps from average. On a first-and-third double steal the
 * runner breaks on the throw to second, which the catcher withholds if the run would end the game.
 */
function getHomeRate(
  { count, situation, league }: Spot,
  going: readonly Base[],
  speed: number,
): number {
  const countOdds = hasTwoStrikes(count) ? RUNNING.homeWithTwoStrikes : 1;
  const lateOdds = isLateAndClose(situation) ? RUNNING.homeLateAndClose : 1;
  const { straight, onThrowToSecond } = RUNNING.homeSpeedStep;
  const hasThrowToSecond = going[1] === 1 && !isWalkOffRun(situation);
  if (!hasThrowToSecond) return withOdds(RUNNING.home, countOdds * lateOdds * straight ** speed);

  const runnerOdds = AVERAGE_RUNNER * RUNNING.firstAndThirdOnTheSign * onThrowToSecond ** speed;
  const levelOdds = league.odds.steal ** RUNNING.homeDefenceExponent;
  return withOdds(steals.firstAndThird, countOdds * lateOdds * runnerOdds * levelOdds);
}

/**
 * `chance` is the probability that the first runner of `going` is safe. `usualChance` is that of
 * the attempts which his record describes: for a steal of home, a steal of an earlier base.
 */
export function getStealChance(spot: Spot, going: readonly Base[], jump: Jump) {
  const from = entry(going, 0);
  const isDoubleSteal = going.length > 1;
  const speed = jump.speed * speedOf(runnerOn(spot, from), spot.league);
  const batteryOdds = getBatteryOdds(spot, from);

  const usualRate =
    from === 2 || isDoubleSteal ? getThirdBaseRate(spot, isDoubleSteal) : getSecondBaseRate(spot);
  const runnerOdds = AVERAGE_RUNNER * jump.odds * getSpeedOdds(speed);
  const usualChance = withOdds(usualRate, runnerOdds * spot.league.odds.steal * batteryOdds);
  if (from !== 3) return { chance: usualChance, usualChance };

  const homeOdds = jump.odds * batteryOdds ** RUNNING.homeDefenceExponent;
  return { chance: withOdds(getHomeRate(spot, going, speed), homeOdds), usualChance };
}
