import { breakEven, leadSteal } from '../expectancy/break-even';
import { entry } from '../expectancy/states';
import type { Expectancy } from '../expectancy/types';
import { TACTICS, type Tactic } from '../vocabulary';
import { whyUnavailable } from './availability';
import { evaluateTactic } from './evaluate';
import { TOO_CLOSE } from './priors';
import { sharesOf } from './shares';
import { createSpot, type Spot } from './spot';
import type { Advice, Matchup, TacticAdvice } from './types';

/** Below this a run is worth nothing: the game is decided. */
const LEAST_RUN_VALUE = 1e-9;

function unshared(spot: Spot, tactic: Tactic): TacticAdvice {
  const reason = whyUnavailable(tactic, spot);
  if (reason !== null) return { tactic, isAvailable: false, share: 0, reason };
  const { plan, gain, successChance } = evaluateTactic(spot, tactic);
  // In runs on either basis, so that one softmax temperature suits both.
  const score = gain / Math.max(spot.runValue, LEAST_RUN_VALUE);
  const playerId = plan.player.id;
  return { tactic, isAvailable: true, share: 0, score, gain, successChance, playerId };
}

/** Compares the 13 tactics before a pitch. The situation has fewer than three outs. */
export function advise(matchup: Matchup, expectancy: Expectancy): Advice {
  const { situation } = matchup;
  const spot = createSpot(matchup, expectancy);
  const all = TACTICS.map((tactic) => unshared(spot, tactic));

  const ranked = all
    .filter((advice) => advice.isAvailable)
    .sort((a, b) => b.score - a.score || all.indexOf(a) - all.indexOf(b));
  sharesOf(ranked.map(({ score }) => score)).forEach((share, index) => {
    entry(ranked, index).share = share;
  });
  const best = entry(ranked, 0);
  const steal = leadSteal(situation.bases);

  return {
    basis: spot.basis,
    runExpectancy: expectancy.runs(situation),
    winExpectancy: expectancy.wins(situation),
    breakEven: steal && { steal, chance: breakEven(expectancy, situation, steal, spot.basis) },
    best: best.tactic,
    tooClose: ranked
      .filter((advice) => advice !== best && best.score - advice.score < TOO_CLOSE)
      .map(({ tactic }) => tactic),
    tactics: Object.fromEntries(all.map((advice) => [advice.tactic, advice])) as Advice['tactics'],
  };
}
