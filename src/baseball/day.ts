import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A local calendar day, `2027-04-17`. Days sort as text. */
export type Day = string;
export const daySchema = z.iso.date('That is not a date.');

export const dayOf = (moment: Date): Day => format(moment, 'yyyy-MM-dd');

/** "Sat, Apr 17, 2027" */
export const longDay = (day: Day) => format(parseISO(day), 'EEE, MMM d, yyyy');

/** "Apr 17" */
export const shortDay = (day: Day) => format(parseISO(day), 'MMM d');

/** "Apr 17, 2027" */
export const dayWithYear = (day: Day) => format(parseISO(day), 'MMM d, yyyy');

/** "Sat" */
export const weekdayName = (day: Day) => format(parseISO(day), 'EEE');

/** "April 2027" */
export const monthName = (day: Day) => format(parseISO(day), 'MMMM yyyy');
