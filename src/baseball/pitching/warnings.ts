import { shortDay } from '../day';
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

export const CAP_NAMES: Record<Cap['rule'], string> = {
  daily: 'daily limit',
  weekly: 'seven-day limit',
};

/** "no rest", "1 day's rest", "2 days' rest" */
export function restName(days: number): string {
  if (days === 0) return 'no rest';
  return days === 1 ? "1 day's rest" : `${days} days' rest`;
}

export function barReason(bar: Bar): string {
  switch (bar.rule) {
    case 'rest':
      return `${counted(bar.pitches, 'pitch', 'pitches')} on ${shortDay(bar.day)}`;
    case 'daysInARow':
      return bar.days === 1 ? 'Pitched the day before' : `Pitched ${bar.days} days in a row`;
    case 'daily':
    case 'weekly':
      return `${bar.pitches} pitches reach the ${CAP_NAMES[bar.rule]}`;
  }
}

function capWarning({ rule, most, left }: Cap): PitchWarning | null {
  if (left > WARN_BEFORE_CAP) return null;
  const limit = `the ${CAP_NAMES[rule]} of ${most}`;
  const pitches = counted(Math.abs(left), 'pitch', 'pitches');
  if (left > 0) {
    return { level: 'near', short: `${left} to the limit`, text: `${pitches} left to ${limit}.` };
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
        short: `${left} before ${rest}`,
        text: `${counted(left, 'pitch', 'pitches')} left before he needs ${rest}.`,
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
