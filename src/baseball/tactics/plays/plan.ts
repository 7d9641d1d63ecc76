import type { Attempts } from '../../stats/record';
import type { Outcome, OutcomeKind } from '../outcomes';
import type { Profile } from '../types';

/** The outcome distribution of a call. By default it excludes the player's record of calls. */
export interface Plan {
  player: Profile;
  outcomes: readonly Outcome[];
  successes: readonly OutcomeKind[];
  /** Set where the calls are already in the outcomes. Returns the success chance without them. */
  getPriorChance?: () => number;
  /** Set where the batting record is already in the outcomes, and calls are not blended in. */
  battingRecord?: { record: Attempts; weight: number };
}

/** The total chance and the conditional mean value of the plan's successes and of its failures. */
export function summarizePlan({ outcomes, successes }: Plan) {
  let successChance = 0;
  let successTotal = 0;
  let failureChance = 0;
  let failureTotal = 0;
  outcomes.forEach(({ kind, chance, value }) => {
    if (successes.includes(kind)) {
      successChance += chance;
      successTotal += chance * value;
    } else {
      failureChance += chance;
      failureTotal += chance * value;
    }
  });
  return {
    success: { chance: successChance, value: successTotal / successChance },
    failure: { chance: failureChance, value: failureTotal / failureChance },
  };
}
