import { maskOf } from '../../src/baseball/bases/bases';
import { entry } from '../../src/baseball/expectancy/states';
import type { Attempts } from '../../src/baseball/stats/record';
import { oddsRatio } from '../../src/baseball/tactics/odds';
import type { Base } from '../../src/baseball/vocabulary';
import { groupBy, meanOf, sumOf } from './counting';
import type { ObservedPlay } from './observed-plays';

export const isStolen = ({ stealing, destinations }: ObservedPlay) =>
  stealing.length > 0 && stealing.every((base) => entry(destinations, base) > base);

const isSteal = (from: Base, occupied: readonly Base[]) => (play: ObservedPlay) =>
  play.stealing[0] === from && play.situation.bases === maskOf(occupied);

export const isStealOfSecond = isSteal(1, [1]);

/** A failed double steal flags only the runner who was out, so every failure is counted as one. */
const isDoubleSteal = (play: ObservedPlay) => play.stealing.length > 1 || !isStolen(play);

/** A runner's own rate means nothing on fewer tries. */
const FEWEST_TRIES = 5;

const runnerOnFirst = (play: ObservedPlay) => entry(play.runners, 1);

export function stealsByRunner(plays: readonly ObservedPlay[]): Map<string, Attempts> {
  return new Map(
    [...groupBy(plays.filter(isStealOfSecond), runnerOnFirst)].map(([runner, tries]) => [
      runner,
      { successes: sumOf(tries, isStolen), attempts: tries.length },
    ]),
  );
}

/** Weighs each runner's own rate by how often he stands on first, not by how often he is sent. */
function averageRunner(plays: readonly ObservedPlay[]): number {
  const records = stealsByRunner(plays);
  const onFirst = plays
    .filter((play) => play.situation.bases === maskOf([1]))
    .flatMap((play) => records.get(runnerOnFirst(play)) ?? [])
    .filter(({ attempts }) => attempts >= FEWEST_TRIES);
  return meanOf(onFirst, ({ successes, attempts }) => successes / attempts);
}

function oddsByHand(tries: readonly ObservedPlay[]) {
  const against = (isLeft: boolean) =>
    oddsRatio(
      meanOf(
        tries.filter((play) => play.isLeftHandedPitcher === isLeft),
        isStolen,
      ),
      meanOf(tries, isStolen),
    );
  return { L: against(true), R: against(false) };
}

export function fitSteals(plays: readonly ObservedPlay[]) {
  const tries = plays.filter((play) => play.stealing.length > 0);
  const second = tries.filter(isStealOfSecond);
  const third = tries.filter(isSteal(2, [2]));
  return {
    second: meanOf(second, isStolen),
    averageRunner: averageRunner(plays),
    secondWithThirdTaken: meanOf(tries.filter(isSteal(1, [1, 3])), isStolen),
    third: meanOf(third, isStolen),
    double: meanOf(tries.filter(isSteal(2, [1, 2])).filter(isDoubleSteal), isStolen),
    firstAndThird: meanOf(tries.filter(isSteal(3, [1, 3])).filter(isDoubleSteal), isStolen),
    byHand: { second: oddsByHand(second), third: oddsByHand(third) },
  };
}
