import { EMPTY } from '../bases/bases';
import type { Expectancy } from '../expectancy/types';
import { logOf } from '../scoring/log';
import type { Ending, GameState, LogEntry } from '../scoring/state';
import type { Side, Situation } from '../vocabulary';

/** Our chance of winning at one moment of the game. */
export interface WinPoint {
  /** Null before the first pitch, and for an ending that no play brought. */
  entry: LogEntry | null;
  inning: number;
  chance: number;
  /** Since the point before, so that the changes add up to the result. */
  change: number;
}

export const EVEN_CHANCE = 0.5;
const ROUNDING = 1e-9;

const resultOf = ({ winner }: Ending) => (winner ? Number(winner === 'us') : EVEN_CHANCE);

const movesTheGame = ({ applied, appearance, before, after }: LogEntry) =>
  applied &&
  (appearance !== null ||
    before.outs !== after.outs ||
    before.bases !== after.bases ||
    before.lead !== after.lead);

/**
 * A point for the first pitch, and one after each appearance, runner play and correction. The count
 * is left out, so that a steal in mid-count is not credited with the pitches before it.
 */
export function winFlow(state: GameState, expectancy: Expectancy): WinPoint[] {
  // A game that was played on after its end counts as that long from the start.
  const { innings } = state.situation;
  const ourChance = (
    situation: Omit<Situation, 'innings' | 'balls' | 'strikes'>,
    batting: Side,
  ) => {
    const wins = expectancy.wins({ ...situation, innings, balls: 0, strikes: 0 });
    return batting === 'us' ? wins : 1 - wins;
  };

  const opening = { inning: 1, outs: 0, bases: EMPTY, lead: 0 };
  const chance = ourChance({ ...opening, half: 'top' }, state.setup.isHome ? 'them' : 'us');
  let last: WinPoint = { entry: null, inning: 1, chance, change: 0 };
  const points = [last];
  const add = (point: Omit<WinPoint, 'change'>) => {
    last = { ...point, change: point.chance - last.chance };
    points.push(last);
  };

  for (const entry of logOf(state).filter(movesTheGame)) {
    add({ entry, inning: entry.after.inning, chance: ourChance(entry.after, entry.battingSide) });
  }
  if (state.ending && Math.abs(resultOf(state.ending) - last.chance) > ROUNDING) {
    add({ entry: null, inning: last.inning, chance: resultOf(state.ending) });
  }
  return points;
}

const KEY_PLAYS = 5;

/** The plays that moved the game most, the largest first. */
export const keyPlays = <Point extends WinPoint>(flow: readonly Point[]) =>
  flow
    .filter(({ entry, change }) => entry?.event.type === 'play' && Math.abs(change) > ROUNDING)
    .sort((a, b) => Math.abs(b.change) - Math.abs(a.change))
    .slice(0, KEY_PLAYS);

/** An inning's stretch of the chart: from the point before its first play to that of its last. */
interface InningSpan {
  inning: number;
  from: number;
  to: number;
}

export function inningSpans(flow: readonly WinPoint[]): InningSpan[] {
  const spans: InningSpan[] = [];
  flow.forEach(({ inning }, index) => {
    const open = spans.at(-1);
    if (open?.inning === inning) open.to = index;
    else spans.push({ inning, from: open?.to ?? index, to: index });
  });
  return spans;
}
