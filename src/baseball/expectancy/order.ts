import {
  basesOn,
  forceAdvance,
  isBase,
  isOccupied,
  moveRunners,
  OUTS_PER_HALF,
  STRIKES_FOR_OUT,
  withRunner,
} from '../bases/bases';
import { BASES, type BaseMask } from '../vocabulary';
import { MOST_RUNS, type RunChances } from './run-chances';
import {
  afterBall,
  BASES_BEST_FIRST,
  ballsOf,
  countOf,
  COUNTS,
  entry,
  FRESH_COUNT,
  rowOf,
  stateOf,
  strikesOf,
  upTo,
} from './states';

const COUNTS_BEST_FIRST = [...COUNTS].sort((a, b) => ballsOf(b) - ballsOf(a) || a - b);

/** One more runner, or one runner a base further on. */
const betterBases = (bases: BaseMask) =>
  BASES.flatMap((base) => {
    if (!isOccupied(bases, base)) return { bases: withRunner(bases, base), runs: 0 };
    const next = basesOn(base, 1);
    if (isBase(next) && isOccupied(bases, next)) return [];
    return moveRunners(bases, (from) => (from === base ? next : from));
  });

/** The rows that are one step better for the batting team, with any run scored on the way. */
function betterRows(outs: number, bases: BaseMask, count: number) {
  const better = betterBases(bases).map((to) => ({ ...to, outs, count }));
  const here = { outs, bases, count, runs: 0 };
  const ball = afterBall(count);
  better.push(
    ball === null ? { ...forceAdvance(bases), outs, count: FRESH_COUNT } : { ...here, count: ball },
  );
  if (strikesOf(count) > 0) better.push({ ...here, count: count - 1 });
  if (outs > 0) better.push({ ...here, outs: outs - 1 });
  if (outs > 0 && count === FRESH_COUNT) {
    better.push({ ...here, outs: outs - 1, count: countOf(0, STRIKES_FOR_OUT - 1) });
  }
  return better.map((to) => ({ row: rowOf(stateOf(to.outs, to.bases), to.count), runs: to.runs }));
}

/** Every row with its better neighbours. Those that score no run come before it. */
export const rankRows = () =>
  upTo(OUTS_PER_HALF).flatMap((outs) =>
    BASES_BEST_FIRST.flatMap((bases) =>
      COUNTS_BEST_FIRST.map((count) => ({
        row: rowOf(stateOf(outs, bases), count),
        better: betterRows(outs, bases, count),
      })),
    ),
  );
type Ranking = ReturnType<typeof rankRows>;

/** Caps each run expectancy at that of every better situation. */
export function orderRuns(expected: readonly number[], ranking: Ranking): number[] {
  const ordered = [...expected];
  for (const { row, better } of ranking) {
    const caps = better.map((to) => to.runs + entry(ordered, to.row));
    ordered[row] = Math.min(entry(ordered, row), ...caps);
  }
  return ordered;
}

function linkedCopy(table: RunChances, ranking: Ranking) {
  const rows = table.map((chances) => [...chances]);
  const links = ranking.flatMap(({ row, better }) => {
    const worse = entry(rows, row);
    // Within a row, one run more is never likelier.
    const ownLink = { worse, better: worse, runs: 1 };
    return [
      ownLink,
      ...better.map((to) => ({ worse, better: entry(rows, to.row), runs: to.runs })),
    ];
  });
  return { rows, links };
}

function lowered(table: RunChances, ranking: Ranking): RunChances {
  const { rows, links } = linkedCopy(table, ranking);
  for (let index = 0; index < MOST_RUNS; index++) {
    for (const { worse, better, runs } of links) {
      const cap = index < runs ? 1 : (better[index - runs] ?? 1);
      if (cap < (worse[index] ?? 0)) worse[index] = cap;
    }
  }
  return rows;
}

function raised(table: RunChances, ranking: Ranking): RunChances {
  const { rows, links } = linkedCopy(table, ranking);
  links.reverse();
  for (let index = MOST_RUNS - 1; index >= 0; index--) {
    for (const { worse, better, runs } of links) {
      const floor = worse[index] ?? 0;
      if (index >= runs && floor > (better[index - runs] ?? 1)) better[index - runs] = floor;
    }
  }
  return rows;
}

/**
 * Makes every "at least" chance respect the order, by meeting halfway between the ordered tables
 * just below and just above. Win expectancy is a sum of these chances with weights that are never
 * negative, so it inherits the order in every inning and at every lead.
 */
export function orderRunChances(table: RunChances, ranking: Ranking): RunChances {
  const above = raised(table, ranking);
  return lowered(table, ranking).map((chances, row) =>
    chances.map((low, index) => (low + entry(entry(above, row), index)) / 2),
  );
}
