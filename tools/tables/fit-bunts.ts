import { EMPTY, isOccupied, leadBase, maskOf, OUT } from '../../src/baseball/bases/bases';
import { entry, outsOf } from '../../src/baseball/expectancy/states';
import { isLateAndClose } from '../../src/baseball/tactics/basis';
import { BUNT_RESULTS, type BuntResult } from '../../src/baseball/tactics/plays/bunt-results';
import type { Base } from '../../src/baseball/vocabulary';
import { meanOf } from './counting';
import type { ObservedPlay } from './observed-plays';

const isFairBunt = (play: ObservedPlay) => play.isBunt && play.ending !== 'strikeout';

/** Judged by where the runners ended: the scorer's sacrifice flag marks only the successes. */
function resultOf({ situation, destinations, to }: ObservedPlay): BuntResult {
  const lead = leadBase(situation.bases) ?? 0;
  const leadTo = entry(destinations, lead);
  const outs = outsOf(to) - situation.outs;
  if (outs > 1) return 'doublePlay';
  if (leadTo === OUT) return 'leadRunnerOut';
  if (leadTo === lead) return 'buntWasted';
  if (outs === 1) return 'sacrifice';
  return leadTo > lead + 1 ? 'wildThrow' : 'buntHit';
}

function resultRates(plays: readonly ObservedPlay[]) {
  const results = plays.filter(isFairBunt).map(resultOf);
  return Object.fromEntries(
    BUNT_RESULTS.map((result) => [result, meanOf(results, (seen) => seen === result)]),
  );
}

const failedOffers = (plays: readonly ObservedPlay[]) =>
  plays.flatMap((play) => play.pitches.flatMap((pitch) => pitch.failedBunt ?? []));

function fairShare(plays: readonly ObservedPlay[]): number {
  const fair = plays.filter(isFairBunt).length;
  return fair / (fair + failedOffers(plays).length);
}

export function fitBunts(plays: readonly ObservedPlay[]) {
  const batted = plays.filter((play) => play.ending !== null && !play.isPitcherBatting);
  const basesEmpty = batted.filter(({ situation }) => situation.bases === EMPTY);
  // Bunts with one out are mostly tries for a hit, and so are many early ones.
  const noneOut = batted.filter(
    ({ situation }) => situation.outs === 0 && situation.bases !== EMPTY,
  );
  const expected = noneOut.filter(({ situation }) => isLateAndClose(situation));
  const sacrifices = (occupied: readonly Base[]) =>
    resultRates(expected.filter(({ situation }) => situation.bases === maskOf(occupied)));

  return {
    fair: fairShare(noneOut),
    missedWhenNotFair: meanOf(failedOffers(noneOut), (offer) => offer === 'missed'),
    toSecond: sacrifices([1]),
    toThird: sacrifices([2]),
    forcedToThird: sacrifices([1, 2]),
    toHome: resultRates(
      batted.filter(({ situation }) => situation.outs < 2 && isOccupied(situation.bases, 3)),
    ),
    forHit: {
      fair: fairShare(basesEmpty),
      hit: meanOf(basesEmpty.filter(isFairBunt), (play) => play.ending === 'single'),
    },
  };
}
