import type { Attempts } from '../../stats/record';
import type { Outcome, OutcomeKind } from '../outcomes';
import type { Profile } from '../types';

/** How a call is expected to go, before its player's record of such calls has a say. */
export interface Plan {
  player: Profile;
  outcomes: readonly Outcome[];
  successes: readonly OutcomeKind[];
  /** The success chance of an ordinary try of this kind, where that is not this call at 0–0. */
  usualChance?: number;
  /** Set where the batting record is already in the outcomes, and calls are not blended in. */
  battingRecord?: { record: Attempts; weight: number };
}

export function successChanceOf({ outcomes, successes }: Plan): number {
  let total = 0;
  for (const { kind, chance } of outcomes) if (successes.includes(kind)) total += chance;
  return total;
}
