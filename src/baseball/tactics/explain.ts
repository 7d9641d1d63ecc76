import type { Expectancy } from '../expectancy/types';
import { emptyRecord } from '../stats/record';
import type { Tactic } from '../vocabulary';
import { whyUnavailable } from './availability';
import { evaluateTactic, type Evaluation } from './evaluate';
import { recordWeight } from './odds';
import { mergeOutcomes, OUTCOME_LABELS } from './outcomes';
import { HALF_WEIGHT } from './priors';
import { createSpot } from './spot';
import type { ExplainedOutcome, Explanation, Matchup } from './types';
import { getTacticWords } from './words';

/** What `neededChance` reads when success is worth no more than failure, and both fall short. */
const OUT_OF_REACH = 2;

function explainOutcomes(evaluation: Evaluation, baseline: number): ExplainedOutcome[] {
  const { plan, prior, successChance } = evaluation;
  return mergeOutcomes(plan.outcomes)
    .map(({ kind, chance, value }) => {
      const isSuccess = plan.successes.includes(kind);
      const scale = isSuccess
        ? successChance / prior.success.chance
        : (1 - successChance) / prior.failure.chance;
      const label = OUTCOME_LABELS[kind];
      return { label, chance: chance * scale, value: value - baseline, isSuccess };
    })
    .sort((a, b) => Number(b.isSuccess) - Number(a.isSuccess) || b.chance - a.chance);
}

function getNeededChance({ successGain, failureGain }: Evaluation, targetGain: number): number {
  if (failureGain >= targetGain) return 0;
  return successGain > failureGain
    ? Math.min((targetGain - failureGain) / (successGain - failureGain), OUT_OF_REACH)
    : OUT_OF_REACH;
}

/** The working behind one line of `advise`. Null for a tactic that is not available. */
export function explain(
  matchup: Matchup,
  expectancy: Expectancy,
  tactic: Tactic,
): Explanation | null {
  if (whyUnavailable(tactic, matchup) !== null) return null;
  const spot = createSpot(matchup, expectancy);
  const evaluation = evaluateTactic(spot, tactic);
  const { plan, calls, gain, successChance } = evaluation;
  const swingAwayGain = evaluateTactic(spot, 'swingAway').gain;

  function chanceByRatingsAlone() {
    const unproven = { ...plan.player, record: emptyRecord() };
    const change = tactic === 'pinchHitter' ? { bench: [unproven] } : { batter: unproven };
    return evaluateTactic(createSpot({ ...matchup, ...change }, expectancy), tactic).successChance;
  }

  return {
    tactic,
    basis: spot.basis,
    playerId: plan.player.id,
    gain,
    swingAwayGain,
    outcomes: explainOutcomes(evaluation, spot.baseline),
    successChance,
    neededChance: tactic === 'swingAway' ? null : getNeededChance(evaluation, swingAwayGain),
    record: plan.battingRecord?.record ?? calls,
    recordWeight: plan.battingRecord?.weight ?? recordWeight(calls.attempts, HALF_WEIGHT.calls),
    priorChance: plan.battingRecord
      ? chanceByRatingsAlone()
      : (plan.getPriorChance?.() ?? evaluation.prior.success.chance),
    ...getTacticWords(tactic, matchup),
  };
}
