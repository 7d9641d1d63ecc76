import { decimal, percent } from '../../src/baseball/format';
import { ratio } from '../../src/baseball/stats/rates';
import type { Tally } from './replay-games';

const LEAST_EARNED_RUN_AGREEMENT = 0.993;
const LEAST_RBI_AGREEMENT = 0.985;
const MOST_TAPS_TO_FLOOR = 1.03;

interface Finding {
  name: string;
  figure: string;
  target?: { text: string; isMet: boolean };
}

function share(name: string, part: number, whole: number, least?: number): Finding {
  const figure = `${percent(ratio(part, whole), 2)} (${part} of ${whole})`;
  if (least === undefined) return { name, figure };
  const text = least === 1 ? 'all' : `at least ${percent(least, 1)}`;
  return { name, figure, target: { text, isMet: part >= least * whole } };
}

/** What the replay measured. Targets apply only where there were answers to compare with. */
export function findings(tally: Tally): Finding[] {
  const { games, comparedGames, taps, floor, withRunners } = tally;
  const perGame = (count: number) => decimal(ratio(count, games), 1);
  const tapTarget = {
    text: `at most ${MOST_TAPS_TO_FLOOR}×`,
    isMet: taps <= MOST_TAPS_TO_FLOOR * floor,
  };
  const effort: Finding[] = [
    share('Games scored', games - tally.unscored, games, 1),
    { name: 'State corrections', figure: `${tally.corrections}` },
    share('Runners on: default has the destinations', tally.defaultFits, withRunners),
    share('Runners on: one of the four has them', tally.offerFits, withRunners),
    {
      name: 'Taps',
      figure: `${decimal(ratio(taps, floor), 4)}× the floor (${perGame(taps)} a game against ${perGame(floor)})`,
      target: comparedGames > 0 ? tapTarget : undefined,
    },
  ];
  if (comparedGames === 0) return effort;
  return [
    ...effort,
    share('Games exact, RBI and earned runs aside', tally.exactGames, comparedGames, 1),
    share(
      'Automatic earned runs, pitching lines',
      tally.exactEarnedRunLines,
      tally.pitchingLines,
      LEAST_EARNED_RUN_AGREEMENT,
    ),
    share('Automatic RBI, games', tally.exactRbiGames, comparedGames, LEAST_RBI_AGREEMENT),
    share('Games exact with the recorded rulings', tally.exactRuledGames, comparedGames, 1),
  ];
}
