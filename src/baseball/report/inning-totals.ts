import { HOME, OUT } from '../bases/bases';
import { hitBases } from '../scoring/results';
import type { GameState, HalfInning, LogEntry } from '../scoring/state';

export interface InningTotals {
  inning: number;
  hits: number;
  /** Committed by the fielding team. */
  errors: number;
  /** Null while the half-inning is in progress. */
  leftOnBase: number | null;
}

function countRunnersAfter({ event, runners, appearance, moves }: LogEntry): number {
  if (event.type === 'correction' && event.runners) return event.runners.length;
  const batterCount = appearance ? 1 : 0;
  const departedCount = moves.filter(({ to }) => to === OUT || to === HOME).length;
  return runners.length + batterCount - departedCount;
}

const countErrors = ({ event }: LogEntry) => (event.type === 'play' ? (event.errors ?? 0) : 0);

export function getInningTotals(state: GameState, half: HalfInning): InningTotals {
  const entries = half.entries.filter(({ applied }) => applied);
  const lastEntry = entries.at(-1);
  const isInProgress = state.status !== 'final' && half === state.halves.at(-1);
  return {
    inning: half.inning,
    hits: entries.filter(({ appearance }) => appearance && hitBases(appearance.result) > 0).length,
    errors: entries.reduce((total, entry) => total + countErrors(entry), 0),
    leftOnBase: lastEntry && !isInProgress ? countRunnersAfter(lastEntry) : null,
  };
}
