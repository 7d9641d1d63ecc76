import { decimal } from '../../baseball/format';
import { TACTIC_NAMES } from '../../baseball/tactics/names';
import type { Advice } from '../../baseball/tactics/types';
import type { Basis } from '../../baseball/vocabulary';

export interface Verdict {
  kind: 'Best call' | 'Too close to matter';
  calls: string;
}

/** The advice in the fewest words. */
export function verdictOf({ best, tooClose }: Pick<Advice, 'best' | 'tooClose'>): Verdict {
  const [rival] = tooClose;
  if (!rival) return { kind: 'Best call', calls: TACTIC_NAMES[best] };
  const others =
    tooClose.length > 1 ? `${tooClose.length} others` : TACTIC_NAMES[rival].toLowerCase();
  return { kind: 'Too close to matter', calls: `${TACTIC_NAMES[best]} or ${others}` };
}

/** What a gain is counted in, as a column's title. */
export const GAIN_TITLES: Record<Basis, string> = { runs: 'Runs', wins: 'Win pts' };

/** The size of a gain or a loss, with its unit. Null where it rounds to nothing. */
export function amountOf(value: number, basis: Basis): string | null {
  const size = basis === 'runs' ? decimal(Math.abs(value), 2) : decimal(Math.abs(value) * 100, 1);
  if (Number(size) === 0) return null;
  return basis === 'runs' ? `${size} runs` : `${size} points of win chance`;
}
