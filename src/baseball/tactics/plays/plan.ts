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
  const success = { chance: 0, weightedValue: 0 };
  const failure = { chance: 0, weightedValue: 0 };
  for (const { kind, chance, value } of outcomes) {
    const group = successes.includes(kind) ? success : failure;
    group.chance += chance;
    group.weightedValue += chance * value;
  }
  return {
    success: { chance: success.chance, value: success.weightedValue / success.chance },
    failure: { chance: failure.chance, value: failure.weightedValue / failure.chance },
  };
}
