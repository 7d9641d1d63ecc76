import { ratio } from '../stats/rates';
import { addCounts, type Attempts, type PlayerRecord } from '../stats/record';
import { TACTICS, type Tactic } from '../vocabulary';

export interface TacticLine extends Attempts {
  tactic: Tactic;
}

/** The tactics with at least one answered call. */
export const tacticLines = ({ tactics }: PlayerRecord): TacticLine[] =>
  TACTICS.flatMap((tactic) => {
    const calls = tactics[tactic];
    return calls && calls.attempts > 0 ? [{ tactic, ...calls }] : [];
  });

/** The calls of one tactic or, given null, of all of them. */
export function callsOf({ tactics }: PlayerRecord, tactic: Tactic | null): Attempts {
  const total = { successes: 0, attempts: 0 };
  for (const each of tactic ? [tactic] : TACTICS) addCounts(total, tactics[each]);
  return total;
}

export const successRate = ({ successes, attempts }: Attempts) => ratio(successes, attempts);

/** "3/4" */
export const successText = ({ successes, attempts }: Attempts) => `${successes}/${attempts}`;
