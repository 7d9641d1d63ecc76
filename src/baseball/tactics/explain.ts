import type { Expectancy } from '../expectancy/types';
import { emptyRecord } from '../stats/record';
import type { Tactic } from '../vocabulary';
import { whyUnavailable } from './availability';
import { evaluate, type Evaluation } from './evaluate';
import { recordWeight } from './odds';
import { merged, OUTCOME_LABELS } from './outcomes';
import { HALF_WEIGHT } from './priors';
import { spotOf } from './spot';
import type { ExplainedOutcome, Explanation, Matchup } from './types';
import { wordsFor } from './words';

/** What `neededChance` reads when success is worth no more than failure, and both fall short. */
const OUT_OF_REACH = 2;

function explainOutcomes(evaluation: Evaluation, baseline: number): ExplainedOutcome[] {
  const { plan, plannedChance, successChance } = evaluation;
  return merged(plan.outcomes)
    .map(({ kind, chance, value }) => {
      const isSuccess = plan.successes.includes(kind);
      const scale = isSuccess
        ? successChance / plannedChance
        : (1 - successChance) / (1 - plannedChance);
      const label = OUTCOME_LABELS[kind];
      return { label, chance: chance * scale, value: value - baseline, isSuccess };
    })
    .sort((a, b) => Number(b.isSuccess) - Number(a.isSuccess) || b.chance - a.chance);
}

function chanceToMatch({ success, failure }: Evaluation, target: number): number {
  if (failure >= target) return 0;
  return success > failure
    ? Math.min((target - failure) / (success - failure), OUT_OF_REACH)
    : OUT_OF_REACH;
}

/** The working behind one line of `advise`. Null for a tactic that is not available. */
export function explain(
  matchup: Matchup,
  expectancy: Expectancy,
  tactic: Tactic,
): Explanation | null {
  if (whyUnavailable(tactic, matchup) !== null) return null;
  const spot = spotOf(matchup, expectancy);
  const evaluation = evaluate(spot, tactic);
  const { plan, calls, gain, successChance } = evaluation;
  const swingAwayGain = evaluate(spot, 'swingAway').gain;

  function chanceByRatingsAlone() {
    const unproven = { ...plan.player, record: emptyRecord() };
    const change = tactic === 'pinchHitter' ? { bench: [unproven] } : { batter: unproven };
    return evaluate(spotOf({ ...matchup, ...change }, expectancy), tactic).successChance;
  }

  return {
    tactic,
    basis: spot.basis,
    playerId: plan.player.id,
    gain,
    swingAwayGain,
    outcomes: explainOutcomes(evaluation, spot.baseline),
    successChance,
    neededChance: tactic === 'swingAway' ? null : chanceToMatch(evaluation, swingAwayGain),
    record: plan.battingRecord?.record ?? calls,
    recordWeight: plan.battingRecord?.weight ?? recordWeight(calls.attempts, HALF_WEIGHT.calls),
    priorChance: plan.battingRecord ? chanceByRatingsAlone() : evaluation.plannedChance,
    ...wordsFor(tactic, matchup),
  };
}
