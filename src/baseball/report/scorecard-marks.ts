import { OUT, PLATE } from '../bases/bases';
import type { Play } from '../scoring/events';
import type { BatterResult, Cause } from '../scoring/results';
import type { AppliedMove, LogEntry } from '../scoring/state';
import { FIELD_POSITIONS } from '../vocabulary';

/** Each result's mark alone, and with a fielder's number in place of the `#`. */
const RESULT_MARKS: Record<BatterResult, [alone: string, fielded?: string]> = {
  single: ['1B'],
  double: ['2B'],
  triple: ['3B'],
  homeRun: ['HR'],
  walk: ['BB'],
  intentionalWalk: ['IBB'],
  hitByPitch: ['HBP'],
  strikeout: ['K'],
  groundOut: ['GO', 'G#'],
  flyOut: ['FO', 'F#'],
  lineOut: ['LO', 'L#'],
  doublePlay: ['DP', 'DP#'],
  triplePlay: ['TP', 'TP#'],
  fieldersChoice: ['FC', 'FC#'],
  sacrificeBunt: ['SAC'],
  sacrificeFly: ['SF', 'SF#'],
  error: ['E', 'E#'],
  interference: ['CI'],
  batterInterference: ['INT'],
};

/** "1B", "K", "F8" */
export function resultMark(result: BatterResult, fielder: Play['fielder']): string {
  const [alone, fielded] = RESULT_MARKS[result];
  if (!fielder || !fielded) return alone;
  return fielded.replace('#', String(FIELD_POSITIONS.indexOf(fielder) + 1));
}

const CAUSE_MARKS: Record<Cause, string> = {
  play: '',
  steal: 'SB',
  caughtStealing: 'CS',
  pickoff: 'PO',
  wildPitch: 'WP',
  passedBall: 'PB',
  balk: 'BK',
  indifference: 'DI',
  error: 'E',
  throw: 'TH',
};

/** Why a runner moved: "SB", "WP", or the place in the order of the batter who moved him. */
export function moveMark({ from, to, cause, misplay }: AppliedMove, entry: LogEntry): string {
  if (misplay && to !== OUT) return cause === 'steal' ? 'SB+E' : CAUSE_MARKS.error;
  const wasBattedAlong = cause === 'play' && from !== PLATE && entry.appearance;
  return wasBattedAlong ? String(entry.slot + 1) : CAUSE_MARKS[cause];
}
