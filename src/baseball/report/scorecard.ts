import { entryOf } from '../scoring/log';
import type { GameState, Stint } from '../scoring/state';
import type { BattingLine } from '../stats/record';
import { otherSide, type Position, type Side } from '../vocabulary';
import { getInningTotals, type InningTotals } from './inning-totals';
import type { Named, Names } from './names';
import { tripsOf, type Trip } from './trips';

/** An inning has another column each time that the order comes round again. */
export interface ScorecardColumn {
  inning: number;
  /** In the order that they began. */
  trips: Trip[];
}

export interface ScorecardLine extends Named {
  positions: Position[];
  /** Null for a starter. */
  enteredInning: number | null;
  /** The player's game totals. Null on a re-entry, whose totals are on his first line. */
  line: BattingLine | null;
}

/** An opposing pitcher, with the inning and slot of his first batter. */
export interface ScorecardPitcher extends Named {
  inning: number;
  slot: number;
}

export interface Scorecard {
  /** For each slot, those who held it, in turn. */
  slots: ScorecardLine[][];
  columns: ScorecardColumn[];
  /** Only the innings in which the team has batted. */
  inningTotals: InningTotals[];
  pitchers: ScorecardPitcher[];
}

function columnsOf(inning: number, trips: readonly Trip[]): ScorecardColumn[] {
  let column: ScorecardColumn = { inning, trips: [] };
  const columns = [column];
  for (const trip of trips) {
    if (column.trips.some(({ slot }) => slot === trip.slot)) {
      column = { inning, trips: [] };
      columns.push(column);
    }
    column.trips.push(trip);
  }
  return columns;
}

/** Flags, in place, each turn whose batter or pitcher is not the one before. */
function markChanges(trips: readonly Trip[], { setup }: GameState, side: Side): void {
  const batters = setup.lineups[side].batters.map(({ player }) => player);
  let { pitcher } = setup.lineups[otherSide(side)];
  for (const trip of trips) {
    if (!trip.batter) continue;
    trip.isNewBatter = trip.batter !== batters[trip.slot];
    trip.isNewPitcher = trip.pitcher !== pitcher;
    batters[trip.slot] = trip.batter;
    pitcher = trip.pitcher;
  }
}

function listPitchers(columns: readonly ScorecardColumn[], names: Names): ScorecardPitcher[] {
  return columns
    .flatMap(({ inning, trips }) => trips.map((trip) => ({ ...trip, inning })))
    .filter(({ isNewPitcher }, index) => index === 0 || isNewPitcher)
    .map(({ pitcher, inning, slot }) => ({ ...names.player(pitcher), inning, slot }));
}

/** One team's batting as a paper scorebook keeps it, over `innings` innings. */
export function scorecardOf(
  state: GameState,
  side: Side,
  innings: number,
  names: Names,
): Scorecard {
  const { lineup, stints, batting } = state.teams[side];
  const halves = state.halves.filter((half) => half.side === side && half.begun);
  const columns = Array.from({ length: innings }, (_, index) => {
    const half = halves.find(({ inning }) => inning === index + 1);
    return columnsOf(index + 1, half ? tripsOf(half) : []);
  }).flat();
  const everyTrip = columns.flatMap(({ trips }) => trips);
  markChanges(everyTrip, state, side);

  function createLine(stint: Stint): ScorecardLine {
    const { player, positions, enteredAt } = stint;
    const { name, number } = names.player(player);
    const enteredInning = entryOf(state, enteredAt)?.before.inning ?? null;
    const isFirstStint =
      stint === stints.find((other) => other.player === player && other.slot !== null);
    const line = isFirstStint ? (batting[player] ?? null) : null;
    return { name, number, positions, enteredInning, line };
  }

  return {
    slots: lineup.map((_, slot) => stints.filter((stint) => stint.slot === slot).map(createLine)),
    columns,
    inningTotals: halves.map((half) => getInningTotals(state, half)),
    pitchers: listPitchers(columns, names),
  };
}
