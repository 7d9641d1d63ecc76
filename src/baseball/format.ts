import { battingAverage, onBasePercentage, slugging, type Rate } from './stats/rates';
import type { BattingLine } from './stats/record';
import type { Basis, Half } from './vocabulary';

export const NO_VALUE = '—';

/** Rounds halves up, as a scorer does. `toFixed` alone turns 1.005 into 1.00. */
export function decimal(value: Rate, places: number): string {
  return value === null ? NO_VALUE : (value + Math.sign(value) * 1e-9).toFixed(places);
}

/** ".312", "1.667" */
export const average = (value: Rate) => decimal(value, 3).replace(/^0/, '');

/** A fraction as "54%". */
export const percent = (value: Rate, places = 0) =>
  value === null ? NO_VALUE : `${decimal(value * 100, places)}%`;

/** "+0.09", "−0.19", and a bare "0.00" for what rounds to nothing. */
export function signed(value: number, places: number): string {
  const size = decimal(Math.abs(value), places);
  if (Number(size) === 0) return size;
  return `${value > 0 ? '+' : '−'}${size}`;
}

/** A change in expected runs, or in the chance of winning as percentage points. */
export const gain = (value: number, basis: Basis) =>
  basis === 'runs' ? signed(value, 2) : signed(value * 100, 1);

/** Runs are displayed to 0.01, and wins to 0.1 percentage points. */
const GAIN_DECIMALS: Record<Basis, number> = { runs: 2, wins: 3 };

/** Rounds `value` to the precision that `gain` displays. */
export const roundGain = (value: number, basis: Basis) =>
  Number(decimal(value, GAIN_DECIMALS[basis]));

/** Seven outs are "2.1". */
export const inningsPitched = (outs: number) => `${Math.floor(outs / 3)}.${outs % 3}`;

export const eraLabel = (innings: number) => (innings === 9 ? 'ERA' : `ERA/${innings}`);

/** ".312/.401/.455" */
export const slashLine = (line: BattingLine) =>
  [battingAverage, onBasePercentage, slugging].map((rate) => average(rate(line))).join('/');

export function ordinal(n: number): string {
  const isTeen = n % 100 >= 11 && n % 100 <= 13;
  return `${n}${isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][n % 10] ?? 'th')}`;
}

/** "Bottom 4th" */
export const halfInningName = ({ half, inning }: { half: Half; inning: number }) =>
  `${half === 'top' ? 'Top' : 'Bottom'} ${ordinal(inning)}`;

/** "1 pitch", "2 pitches" */
export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;
