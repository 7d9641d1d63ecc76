import type { Day } from '../day';
import { logOf } from '../scoring/log';
import type { Ending, GameState, GameStatus } from '../scoring/state';
import type { PlayerId, Side } from '../vocabulary';
import type { Appearance } from './appearances';
import { boxScore, type TeamBox } from './box-score';
import type { SparseRecord } from './record';

interface PlayerSummary extends SparseRecord {
  appearances?: Appearance[];
  /** Only for a pitcher who threw on a day other than the game's, after it was resumed. */
  pitchesByDay?: Record<Day, number>;
}

/** What season figures need of a game. It can always be rebuilt from the journal. */
export interface GameSummary {
  status: GameStatus;
  ending: Ending | null;
  score: Record<Side, number>;
  /** Placeholders included, so that a team's totals are whole. Empty for a scheduled game. */
  players: Record<Side, Record<PlayerId, PlayerSummary>>;
}

function withoutZeros<Count extends string>(line: Record<Count, number>) {
  const sparse: Partial<Record<Count, number>> = {};
  for (const count in line) if (line[count] !== 0) sparse[count] = line[count];
  return sparse;
}

function summarizeSide(state: GameState, side: Side, { batters, pitchers }: TeamBox) {
  const players = new Map<PlayerId, PlayerSummary>();
  const summaryOf = (player: PlayerId) => {
    const summary = players.get(player) ?? {};
    players.set(player, summary);
    return summary;
  };

  for (const { player, line } of batters) summaryOf(player).batting = withoutZeros(line);
  for (const { pitcher, line, pitchesByDay } of pitchers) {
    summaryOf(pitcher).pitching = withoutZeros(line);
    if (Object.keys(pitchesByDay).some((day) => day !== state.setup.date)) {
      summaryOf(pitcher).pitchesByDay = pitchesByDay;
    }
  }
  for (const { appearance, battingSide, runners } of logOf(state)) {
    if (!appearance || battingSide !== side) continue;
    const { batter, pitcher, result, rbi } = appearance;
    const inScoringPosition = runners.some(({ base }) => base > 1) ? 1 : 0;
    (summaryOf(batter).appearances ??= []).push([pitcher, result, inScoringPosition, rbi]);
  }
  for (const call of state.calls) {
    if (call.side !== side || call.outcome === 'pending') continue;
    const tactics = (summaryOf(call.player).tactics ??= {});
    const record = (tactics[call.tactic] ??= { successes: 0, attempts: 0 });
    record.attempts += 1;
    if (call.outcome === 'success') record.successes += 1;
  }
  return Object.fromEntries(players);
}

export function summarize(state: GameState): GameSummary {
  const { teams } = boxScore(state);
  return {
    status: state.status,
    ending: state.ending,
    score: state.score,
    players: {
      us: summarizeSide(state, 'us', teams.us),
      them: summarizeSide(state, 'them', teams.them),
    },
  };
}
