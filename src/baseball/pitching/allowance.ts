import type { PitchLimit } from './pitch-limit';
import { restDays, type Readiness } from './rest';

export interface Cap {
  rule: 'daily' | 'weekly';
  most: number;
  /** Negative once he is over. */
  left: number;
}

/** Where a pitcher's count stands against the league's rule. */
export interface Allowance {
  /** Earlier games of the day included. */
  today: number;
  week: number;
  /** The days off that today's pitches call for so far. */
  restDays: number;
  /** The most that he can reach without a day more of rest. Null if the cap comes first. */
  threshold: { most: number; left: number } | null;
  /** The nearer of the daily and weekly limits. */
  cap: Cap | null;
}

/** `before` leaves out the game in hand, in which he has thrown `pitches` today. */
export function allowanceOf(
  limit: PitchLimit,
  before: Pick<Readiness, 'today' | 'week'>,
  pitches: number,
): Allowance {
  const today = before.today + pitches;
  const week = before.week + pitches;
  const capOf = (rule: Cap['rule'], thrown: number): Cap | null => {
    const most = limit[rule];
    return most === null ? null : { rule, most, left: most - thrown };
  };
  const daily = capOf('daily', today);
  const weekly = capOf('weekly', week);
  const cap = weekly && (!daily || weekly.left < daily.left) ? weekly : daily;

  const most = Math.min(...limit.restThresholds.filter((threshold) => threshold >= today));
  const left = most - today;
  const threshold = left < (cap?.left ?? Infinity) ? { most, left } : null;
  return { today, week, restDays: restDays(limit, today), threshold, cap };
}
