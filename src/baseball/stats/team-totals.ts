import { otherSide, type PlayerId, type Side } from '../vocabulary';
import { addRecord, emptyRecord, sumRecords, type PlayerRecord, type SparseRecord } from './record';
import type { GameSummary } from './summary';

/** What one team's players did over some games. */
export interface TeamTotals {
  /** Placeholders included, so that the team's total is whole. */
  players: ReadonlyMap<PlayerId, PlayerRecord>;
  /** All that its opponents did in those games. */
  against: PlayerRecord;
}

/** A game's or a month's part of a team's totals. */
export interface TotalsPart {
  players: [PlayerId, SparseRecord][];
  against: SparseRecord;
}

export const partOfGame = ({ players }: GameSummary, side: Side): TotalsPart => ({
  players: Object.entries(players[side]),
  against: sumRecords(Object.values(players[otherSide(side)])),
});

export function sumTotals(parts: readonly TotalsPart[]): TeamTotals {
  const players = new Map<PlayerId, PlayerRecord>();
  for (const part of parts) {
    for (const [id, record] of part.players) {
      players.set(id, addRecord(players.get(id) ?? emptyRecord(), record));
    }
  }
  return { players, against: sumRecords(parts.map((part) => part.against)) };
}
