import { shortDay, type Day } from '../day';
import { counted } from '../format';
import type { Allowance, Cap } from './allowance';
import type { Bar, Readiness } from './rest';

/** A long at-bat's notice. */
const WARN_BEFORE_THRESHOLD = 5;

/** Two or three batters' notice: a reliever has to warm up. */
const WARN_BEFORE_CAP = 10;

export interface PitchWarning {
  /** `stop` when one more pitch breaks the rule. */
  level: 'near' | 'stop';
  /** A few words, for the scoreboard. */
  short: string;
  text: string;
}

const CAP_NAMES: Record<Cap['rule'], string> = {
  daily: 'daily limit',
  weekly: 'seven-day limit',
};

/** "no rest", "1 day's rest", "2 days' rest" */
function restName(days: number): string {
  if (days === 0) return 'no rest';
  return days === 1 ? "1 day's rest" : `${days} days' rest`;
}

export const pitchCount = (pitches: number) => counted(pitches, 'pitch', 'pitches');

const outingNote = ({ day, pitches }: { day: Day; pitches: number }) =>
  `${pitchCount(pitches)} on ${shortDay(day)}`;

function barReason(bar: Bar): string {
  switch (bar.rule) {
    case 'rest':
      return outingNote(bar);
    case 'daysInARow':
      return bar.days === 1 ? 'Pitched the day before' : `Pitched ${bar.days} days in a row`;
    case 'daily':
    case 'weekly':
      return `${bar.pitches} pitches reach the ${CAP_NAMES[bar.rule]}`;
  }
}

/** "Rested", "Needs rest until Apr 20" */
export const restStatus = ({ resting, today }: Readiness) => {
  if (resting) return `Needs rest until ${shortDay(resting.restedFrom)}`;
  return today > 0 ? 'Pitched today' : 'Rested';
};

/** The work behind his status, if he has had any lately. */
export function recentWork({ resting, today, last }: Readiness): string | null {
  if (resting) return barReason(resting.bar);
  if (today > 0) return pitchCount(today);
  return last && outingNote(last);
}

/** "Needs rest until Apr 20 · 50 pitches on Apr 17" */
export const readinessNote = (readiness: Readiness) =>
  [restStatus(readiness), recentWork(readiness)].filter(Boolean).join(' · ');

const toLimit = (left: number) => `${left} to the limit`;
const beforeRest = (left: number, restDays: number) => `${left} before ${restName(restDays + 1)}`;

function capWarning({ rule, most, left }: Cap): PitchWarning | null {
  if (left > WARN_BEFORE_CAP) return null;
  const limit = `the ${CAP_NAMES[rule]} of ${most}`;
  const pitches = pitchCount(Math.abs(left));
  if (left > 0) {
    return { level: 'near', short: toLimit(left), text: `${pitches} left to ${limit}.` };
  }
  return left === 0
    ? { level: 'stop', short: 'At the limit', text: `He has reached ${limit}.` }
    : { level: 'stop', short: `${-left} over the limit`, text: `${pitches} over ${limit}.` };
}

function restingWarning(resting: Readiness['resting']): PitchWarning | null {
  if (!resting) return null;
  const { bar, restedFrom } = resting;
  const text = `Not rested until ${shortDay(restedFrom)}. ${barReason(bar)}.`;
  return { level: 'stop', short: 'Not rested', text };
}

function thresholdWarning({ threshold, restDays }: Allowance): PitchWarning | null {
  if (!threshold || threshold.left > WARN_BEFORE_THRESHOLD) return null;
  const { left } = threshold;
  const rest = restName(restDays + 1);
  return left === 0
    ? { level: 'near', short: `Next pitch: ${rest}`, text: `One more pitch means ${rest}.` }
    : {
        level: 'near',
        short: beforeRest(left, restDays),
        text: `${pitchCount(left)} left before he needs ${rest}.`,
      };
}

/** The most pressing thing to say about a pitcher's count, if there is anything. */
export function pitchWarning(
  allowance: Allowance,
  resting: Readiness['resting'],
): PitchWarning | null {
  const atCap = allowance.cap && capWarning(allowance.cap);
  if (atCap?.level === 'stop') return atCap;
  return restingWarning(resting) ?? thresholdWarning(allowance) ?? atCap;
}

/** A few words for when there is nothing to warn of. Null where the rules set no limit. */
export function countNote({ cap, threshold, restDays }: Allowance): string | null {
  if (cap) return toLimit(cap.left);
  if (threshold) return beforeRest(threshold.left, restDays);
  return restDays > 0 ? `Needs ${restName(restDays)}` : null;
}
