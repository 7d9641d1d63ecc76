import { entryOf } from '../scoring/log';
import type { GameState, Stint } from '../scoring/state';
import { otherSide, type Position, type Side } from '../vocabulary';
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
}

export interface Scorecard {
  /** For each slot, those who held it, in turn. */
  slots: ScorecardLine[][];
  columns: ScorecardColumn[];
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

/** One team's batting as a paper scorebook keeps it, over `innings` innings. */
export function scorecardOf(
  state: GameState,
  side: Side,
  innings: number,
  names: Names,
): Scorecard {
  const { lineup, stints } = state.teams[side];
  const halves = state.halves.filter((half) => half.side === side && half.begun);
  const columns = Array.from({ length: innings }, (_, index) => {
    const half = halves.find(({ inning }) => inning === index + 1);
    return columnsOf(index + 1, half ? tripsOf(half) : []);
  }).flat();
  const everyTrip = columns.flatMap(({ trips }) => trips);
  markChanges(everyTrip, state, side);

  const lineOf = ({ player, positions, enteredAt }: Stint): ScorecardLine => {
    const { name, number } = names.player(player);
    const enteredInning = entryOf(state, enteredAt)?.before.inning ?? null;
    return { name, number, positions, enteredInning };
  };
  const slots = lineup.map((_, slot) => stints.filter((stint) => stint.slot === slot).map(lineOf));
  return { slots, columns };
}
