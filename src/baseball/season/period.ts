import { dayOf, dayWithYear, type Day } from '../day';

/** A stretch of days, both ends included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** A season goes by the year in which it starts. */
export type Season = number;

const JANUARY = 1;

export const isInRange = (day: Day, { from, to }: DayRange) => from <= day && day <= to;

/** `firstMonth` is 1–12. With April, a game in March 2028 belongs to season 2027. */
export function seasonOf(day: Day, firstMonth: number): Season {
  const year = Number(day.slice(0, 4));
  return Number(day.slice(5, 7)) < firstMonth ? year - 1 : year;
}

export const seasonRange = (season: Season, firstMonth: number): DayRange => ({
  from: dayOf(new Date(season, firstMonth - 1, 1)),
  // Day 0 of a month is the last day of the month before it.
  to: dayOf(new Date(season + 1, firstMonth - 1, 0)),
});

/** "2027", or "2027–28" for a season that runs over New Year. */
export const seasonName = (season: Season, firstMonth: number) =>
  firstMonth === JANUARY ? String(season) : `${season}–${String(season + 1).slice(-2)}`;

/** The seasons that hold any of these days, latest first. */
export const seasonsOf = (days: readonly Day[], firstMonth: number): Season[] =>
  [...new Set(days.map((day) => seasonOf(day, firstMonth)))].sort((a, b) => b - a);

/** What a season table covers. */
export type Period =
  { kind: 'season'; season: Season } | { kind: 'dates'; range: DayRange } | { kind: 'all' };

export const ALL_SEASONS: Period = { kind: 'all' };

/** Undefined where there is no bound. */
export function periodRange(period: Period, firstMonth: number): DayRange | undefined {
  if (period.kind === 'all') return undefined;
  return period.kind === 'dates' ? period.range : seasonRange(period.season, firstMonth);
}

export function periodName(period: Period, firstMonth: number): string {
  if (period.kind === 'all') return 'All seasons';
  if (period.kind === 'season') return seasonName(period.season, firstMonth);
  return `${dayWithYear(period.range.from)} to ${dayWithYear(period.range.to)}`;
}
