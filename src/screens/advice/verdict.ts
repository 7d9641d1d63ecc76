import { occupiedBases } from '../../baseball/bases/bases';
import { baseName } from '../../baseball/bases/names';
import { decimal } from '../../baseball/format';
import type { NameOf } from '../../baseball/scoring/state';
import { TACTIC_NAMES } from '../../baseball/tactics/names';
import type { Advice, Matchup, TacticAdvice } from '../../baseball/tactics/types';
import type { Basis, Tactic } from '../../baseball/vocabulary';

/** The tactics whose name alone does not identify the player. */
export const PLAYER_TACTICS: readonly Tactic[] = ['steal', 'delayedSteal', 'pinchHitter'];

/** "#14 Arai to 2nd" for a runner, "#4 Mori" for a pinch hitter. Empty outside `PLAYER_TACTICS`. */
export function describeCalledPlayer(advice: TacticAdvice, matchup: Matchup, nameOf: NameOf) {
  if (!advice.isAvailable || !PLAYER_TACTICS.includes(advice.tactic)) return '';
  const { situation, runners } = matchup;
  const name = nameOf(advice.playerId);
  const origin = occupiedBases(situation.bases).find(
    (base) => runners[base]?.id === advice.playerId,
  );
  return origin ? `${name} to ${baseName(origin + 1)}` : name;
}

export interface Verdict {
  title: 'Best call' | 'Too close to matter';
  bestCall: string;
  /** The best call's player, or the calls that are as good. May be empty. */
  detail: string;
}

export function getVerdict(advice: Advice, matchup: Matchup, nameOf: NameOf): Verdict {
  const { best, tactics } = advice;
  // A pinch hitter who is no better than the best call is not worth a substitution.
  const tooClose = advice.tooClose.filter((tactic) => tactic !== 'pinchHitter');
  const bestCall = TACTIC_NAMES[best];
  const [secondBest] = tooClose;
  if (!secondBest) {
    const detail = describeCalledPlayer(tactics[best], matchup, nameOf);
    return { title: 'Best call', bestCall, detail };
  }
  const alternatives =
    tooClose.length > 1 ? `${tooClose.length} others` : TACTIC_NAMES[secondBest].toLowerCase();
  return { title: 'Too close to matter', bestCall, detail: `or ${alternatives}` };
}

/** What a gain is counted in, as a column's title. */
export const GAIN_TITLES: Record<Basis, string> = { runs: 'Runs', wins: 'Win pts' };

/** The size of a gain or a loss, with its unit. Null where it rounds to nothing. */
export function amountOf(value: number, basis: Basis): string | null {
  const size = basis === 'runs' ? decimal(Math.abs(value), 2) : decimal(Math.abs(value) * 100, 1);
  if (Number(size) === 0) return null;
  return basis === 'runs' ? `${size} runs` : `${size} points of win chance`;
}
