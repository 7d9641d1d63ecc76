import { asChances, byEnding, ENDINGS, type Weights } from '../../src/baseball/expectancy/endings';
import { oddsRatio } from '../../src/baseball/tactics/odds';
import { ON_BASE, splitOf, SPLITS, type Split } from '../../src/baseball/tactics/splits';
import { countEndings, groupBy, sumOf } from './counting';
import { isStolen, stealsByRunner } from './fit-steals';
import { fitHalfWeight } from './half-weight';
import { isSwingingAway, type Appearance, type ObservedPlay } from './observed-plays';

const bySeasonOf = (appearances: readonly Appearance[], role: 'batter' | 'pitcher') => [
  ...groupBy(appearances, (play) => `${play.season} ${play[role]}`).values(),
];

function fitSplits(seasons: readonly Appearance[][], splits: readonly Split[]) {
  const lines = seasons.map(countEndings);
  return Object.fromEntries(
    splits.map((split) => [split.name, fitHalfWeight(lines.map((line) => splitOf(line, split)))]),
  );
}

/** The average MLB player, and how soon a record says more than the average does. */
export function fitLeague(plays: readonly ObservedPlay[]) {
  const appearances = plays.filter(isSwingingAway).filter((play) => !play.isPitcherBatting);
  const counts = countEndings(appearances);
  const stolen = sumOf(plays.filter(isStolen), (play) => play.stealing.length);
  const pitchingSplits = SPLITS.filter((split) => split.name !== 'gapHit');
  return {
    endings: asChances(counts),
    steals: stolen / (counts.single + counts.walk),
    halfWeights: {
      batter: fitSplits(bySeasonOf(appearances, 'batter'), SPLITS),
      pitcher: fitSplits(bySeasonOf(appearances, 'pitcher'), pitchingSplits),
      runner: fitHalfWeight([...stealsByRunner(plays).values()]),
    },
  };
}

/** How some appearances ended, and how they would have at the same batters' own season rates. */
function againstOwnRates(seasons: readonly Appearance[][], test: (play: Appearance) => boolean) {
  const [seen, expected] = [byEnding(() => 0), byEnding(() => 0)];
  for (const season of seasons) {
    const some = season.filter(test);
    const [counts, rates] = [countEndings(some), asChances(countEndings(season))];
    for (const ending of ENDINGS) {
      seen[ending] += counts[ending];
      expected[ending] += rates[ending] * some.length;
    }
  }
  return { seen, expected };
}

/** Twice the times on base plus the total bases, which weighs the endings nearly as wOBA does. */
const production = ({ walk, single, double, triple, homeRun }: Weights) =>
  2 * walk + 3 * single + 4 * double + 5 * triple + 6 * homeRun;

/** What the pitcher's hand does to a batter, and what coming off the bench does. */
export function fitConditions(plays: readonly ObservedPlay[]) {
  const seasons = bySeasonOf(plays.filter(isSwingingAway), 'batter');

  function handWeights(isSameHand: boolean): Weights {
    const { seen, expected } = againstOwnRates(seasons, (play) => play.isSameHand === isSameHand);
    return byEnding((ending) => seen[ending] / expected[ending]);
  }
  const { seen, expected } = againstOwnRates(seasons, (play) => play.isPinchHitter);
  const onBase = splitOf(asChances(expected), ON_BASE).successes;

  return {
    hands: { same: handWeights(true), opposite: handWeights(false) },
    pinchHitOdds: oddsRatio((onBase * production(seen)) / production(expected), onBase),
  };
}
