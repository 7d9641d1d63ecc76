import { OUT, PLATE } from '../bases/bases';
import type { RunnerId } from '../scoring/events';
import { hitBases, type BatterResult } from '../scoring/results';
import type { AppliedMove, HalfInning, LogEntry, Run, Runner } from '../scoring/state';
import type { PlayerId } from '../vocabulary';
import { moveMark, resultMark } from './scorecard-marks';

/** One box of a scorecard: a turn at bat or a placed runner, and his way round the bases. */
export interface Trip {
  slot: number;
  batter: PlayerId | null;
  pitcher: PlayerId;
  /** "1B", "F8", "TB" for a tiebreak runner. */
  result: string;
  isHit: boolean;
  /** Before the last pitch. Null for one who did not bat. */
  count: { balls: number; strikes: number } | null;
  rbi: number;
  /** Null if he did not score, or if a score correction removed the run. */
  run: Run | null;
  /** The base on which he was placed, or the plate. */
  start: number;
  /** The last base that he reached safely. */
  reached: number;
  /** What took him to a base, or put him out on the way there, by that base. */
  marks: Partial<Record<number, string>>;
  /** Which out of the half he made. */
  out: number | null;
  /** The base at which another player came in to run for him. */
  relievedAt: number | null;
  /** The first turn of a substitute in this slot. */
  isNewBatter: boolean;
  /** The first batter whom a reliever faced. */
  isNewPitcher: boolean;
}

type TripStart = Pick<Trip, 'slot' | 'batter' | 'pitcher' | 'result'> & Partial<Trip>;

const newTrip = (trip: TripStart): Trip => ({
  isHit: false,
  count: null,
  rbi: 0,
  run: null,
  start: PLATE,
  reached: PLATE,
  marks: {},
  out: null,
  relievedAt: null,
  isNewBatter: false,
  isNewPitcher: false,
  ...trip,
});

function tripAtBat({ event, appearance, slot, pitcher, before, after }: LogEntry): Trip | null {
  if (event.type === 'emptySlot') {
    return newTrip({ slot, batter: null, pitcher, result: 'OUT', out: after.outs });
  }
  if (event.type !== 'play' || !appearance) return null;
  const { batter, rbi } = appearance;
  const count = { balls: before.balls, strikes: before.strikes };
  const result = resultMark(appearance.result, event.fielder);
  // A batter who is put out stretching a hit has still reached the base of that hit.
  const reached = hitBases(appearance.result);
  return newTrip({ slot, batter, pitcher, result, isHit: reached > 0, reached, count, rbi });
}

/** On these the batter is out before any runner. On the rest the lead runner is taken to be first. */
const BATTER_OUT_FIRST: readonly BatterResult[] = [
  'strikeout',
  'flyOut',
  'lineOut',
  'sacrificeFly',
];

function outNumber(move: AppliedMove, { moves, appearance, before }: LogEntry): number {
  const outs = moves.filter(({ to }) => to === OUT);
  if (appearance && BATTER_OUT_FIRST.includes(appearance.result)) {
    outs.sort((a, b) => Number(b.from === PLATE) - Number(a.from === PLATE));
  }
  return before.outs + outs.indexOf(move) + 1;
}

function follow(trip: Trip, move: AppliedMove, entry: LogEntry): void {
  const mark = moveMark(move, entry);
  if (move.to === OUT) {
    trip.out = outNumber(move, entry);
    if (mark) trip.marks[trip.reached + 1] = mark;
  } else if (move.to > trip.reached) {
    trip.reached = move.to;
    if (mark) trip.marks[move.to] = mark;
  }
  trip.run = move.run;
}

export function tripsOf({ placed, entries }: HalfInning): Trip[] {
  const trips: Trip[] = [];
  const onBase = new Map<RunnerId, { trip: Trip; player: PlayerId }>();

  /** Finds a runner where he stands, whether a play, the tiebreak rule or the scorer put him there. */
  const sight = ({ id, player, base, slot, pitcher }: Runner, result: string) => {
    const seen = onBase.get(id);
    const trip = seen?.trip ?? newTrip({ slot, batter: null, pitcher, result, start: base });
    if (!seen) trips.push(trip);
    else if (seen.player !== player) trip.relievedAt = base;
    trip.reached = base;
    onBase.set(id, { trip, player });
  };

  for (const runner of placed) sight(runner, 'TB');
  for (const entry of entries.filter(({ applied }) => applied)) {
    for (const runner of entry.runners) sight(runner, '?');
    const batting = tripAtBat(entry);
    if (batting) trips.push(batting);
    for (const move of entry.moves) {
      const trip = move.from === PLATE ? batting : onBase.get(move.runner)?.trip;
      if (!trip) continue;
      follow(trip, move, entry);
      onBase.set(move.runner, { trip, player: move.player });
    }
  }
  return trips;
}
