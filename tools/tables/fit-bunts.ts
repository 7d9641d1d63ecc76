import { EMPTY, isOccupied, leadBase, maskOf, OUT, PLATE } from '../../src/baseball/bases/bases';
import { entry, outsOf, strikesOf } from '../../src/baseball/expectancy/states';
import { isLateAndClose } from '../../src/baseball/tactics/basis';
import { oddsRatio } from '../../src/baseball/tactics/odds';
import { BUNT_RESULTS, type BuntResult } from '../../src/baseball/tactics/plays/bunt-results';
import type { Base } from '../../src/baseball/vocabulary';
import { meanOf } from './counting';
import type { ObservedPitch, ObservedPlay } from './observed-plays';

const isFairBunt = (play: ObservedPlay) => play.isBunt && play.ending !== 'strikeout';

/** Judged by where the runners ended: the scorer's sacrifice flag marks only the successes. */
function getBuntResult({ situation, destinations, to }: ObservedPlay): BuntResult {
  const lead = leadBase(situation.bases) ?? 0;
  const leadTo = entry(destinations, lead);
  const outs = outsOf(to) - situation.outs;
  if (outs > 1) return 'doublePlay';
  if (leadTo === OUT) return 'leadRunnerOut';
  if (leadTo === lead) return 'buntWasted';
  if (outs === 1) return 'sacrifice';
  const hasExtraBase = leadTo > lead + 1 || entry(destinations, PLATE) > 1;
  return hasExtraBase ? 'wildThrow' : 'buntHit';
}

function resultRates(plays: readonly ObservedPlay[]) {
  const results = plays.filter(isFairBunt).map(getBuntResult);
  return Object.fromEntries(
    BUNT_RESULTS.map((result) => [result, meanOf(results, (seen) => seen === result)]),
  );
}

/** Every pitch that was bunted at, fair or not. */
const listBuntOffers = (plays: readonly ObservedPlay[]) =>
  plays.flatMap((play) =>
    play.pitches.filter(({ kind, failedBunt }) => failedBunt ?? (play.isBunt && kind === 'ends')),
  );

const getFairRate = (offers: readonly ObservedPitch[]) =>
  meanOf(offers, (offer) => !offer.failedBunt);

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

  const offers = listBuntOffers(noneOut);
  const withTwoStrikes = offers.filter(({ count }) => strikesOf(count) === 2);
  const failed = offers.filter((offer) => offer.failedBunt);

  return {
    fair: getFairRate(offers),
    twoStrikeOdds: oddsRatio(getFairRate(withTwoStrikes), getFairRate(offers)),
    missedWhenNotFair: meanOf(failed, (offer) => offer.failedBunt === 'missed'),
    toSecond: sacrifices([1]),
    toThird: sacrifices([2]),
    forcedToThird: sacrifices([1, 2]),
    toHome: resultRates(
      batted.filter(({ situation }) => situation.outs < 2 && isOccupied(situation.bases, 3)),
    ),
    forHit: {
      fair: getFairRate(listBuntOffers(basesEmpty)),
      hit: meanOf(basesEmpty.filter(isFairBunt), (play) => play.ending === 'single'),
    },
  };
}
