import type { Day } from '../day';
import type { PitchLimit } from './pitch-limit';

/** One pitcher's pitches on each local calendar day, all of that day's games together. */
export type Workload = Readonly<Record<Day, number>>;

const DAYS_IN_WEEK = 7;

/** No rule looks further back: a limit has at most seven rest thresholds. */
export const LOOKBACK_DAYS = 7;

/** Why a pitcher may not pitch on a day. */
export type Bar =
  | { rule: 'rest'; day: Day; pitches: number }
  | { rule: 'daysInARow'; days: number }
  | { rule: 'daily' | 'weekly'; pitches: number };

export interface Readiness {
  /** Pitches already thrown on the day. */
  today: number;
  /** Pitches in the seven days that end on it. */
  week: number;
  /** His latest day of pitching before it. */
  last: { day: Day; pitches: number } | null;
  /** Null when he may pitch. */
  resting: { bar: Bar; restedFrom: Day } | null;
}

/**
 * Adds calendar days in UTC, where daylight saving cannot shift the result. It runs many times a
 * pitch, so it avoids date-fns's parser and formatter.
 */
export function addCalendarDays(day: Day, dayCount: number): Day {
  const date = new Date(`${day}T00:00:00Z`);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, day.length);
}

/** The whole days off that a day of `pitches` calls for. */
export const restDays = ({ restThresholds }: PitchLimit, pitches: number) =>
  restThresholds.filter((threshold) => pitches > threshold).length;

export function addWorkloads(workloads: readonly Workload[]): Workload {
  const total: Record<Day, number> = {};
  for (const [day, pitches] of workloads.flatMap((workload) => Object.entries(workload))) {
    total[day] = (total[day] ?? 0) + pitches;
  }
  return total;
}

type Worked = readonly { day: Day; pitches: number }[];

const between = (worked: Worked, from: Day, to: Day) =>
  worked.filter(({ day }) => from <= day && day <= to);

const pitchesIn = (worked: Worked) => worked.reduce((sum, { pitches }) => sum + pitches, 0);

const pitchesOn = (worked: Worked, day: Day) => pitchesIn(between(worked, day, day));

const pitchesInWeekTo = (worked: Worked, day: Day) =>
  pitchesIn(between(worked, addCalendarDays(day, 1 - DAYS_IN_WEEK), day));

function barOn(limit: PitchLimit, worked: Worked, day: Day): Bar | null {
  const tiring = worked.find(
    (outing) =>
      outing.day < day && day <= addCalendarDays(outing.day, restDays(limit, outing.pitches)),
  );
  if (tiring) return { rule: 'rest', ...tiring };

  const days = limit.daysInARow;
  if (
    days !== null &&
    between(worked, addCalendarDays(day, -days), addCalendarDays(day, -1)).length === days
  ) {
    return { rule: 'daysInARow', days };
  }
  const today = pitchesOn(worked, day);
  if (today >= (limit.daily ?? Infinity)) return { rule: 'daily', pitches: today };
  const week = pitchesInWeekTo(worked, day);
  return week >= (limit.weekly ?? Infinity) ? { rule: 'weekly', pitches: week } : null;
}

function firstFreeDay(limit: PitchLimit, worked: Worked, from: Day): Day {
  return barOn(limit, worked, from) ? firstFreeDay(limit, worked, addCalendarDays(from, 1)) : from;
}

/** Latest first. Later days are left out, so that an old game reads as it did when it was played. */
const workedUpTo = (workload: Workload, lastDay: Day): Worked =>
  Object.entries(workload)
    .map(([day, pitches]) => ({ day, pitches }))
    .filter(({ day, pitches }) => day <= lastDay && pitches > 0)
    .sort((a, b) => (a.day < b.day ? 1 : -1));

export function readinessOn(limit: PitchLimit, workload: Workload, day: Day): Readiness {
  const worked = workedUpTo(workload, day);
  if (worked.length === 0) return { today: 0, week: 0, last: null, resting: null };
  const bar = barOn(limit, worked, day);
  return {
    today: pitchesOn(worked, day),
    week: pitchesInWeekTo(worked, day),
    last: worked.find((outing) => outing.day < day) ?? null,
    resting: bar && { bar, restedFrom: firstFreeDay(limit, worked, day) },
  };
}

/** The first later day on which he may pitch, if he throws no more on `day`. */
export const nextOutingDay = (limit: PitchLimit, workload: Workload, day: Day): Day =>
  firstFreeDay(limit, workedUpTo(workload, day), addCalendarDays(day, 1));
