import type { Player } from '../../baseball/player';
import type { BattingLine } from '../../baseball/stats/record';

/** One player as a list gives him, with null for what it leaves out. */
export interface RosterEntry extends Pick<Player, 'name' | 'number' | 'bats' | 'throws'> {
  batting: BattingLine | null;
}

/** A row that should hold a player. */
export interface SourceRow {
  /** Counted from 1, as a spreadsheet does. */
  row: number;
  text: string;
  /** Throws `Unreadable`. */
  read(): RosterEntry;
}

export interface SkippedRow {
  row: number;
  text: string;
  reason: string;
}

export interface Roster {
  entries: RosterEntry[];
  skipped: SkippedRow[];
  /** Why there is nothing to import. Null when there is at least one entry. */
  refusal: string | null;
}

/** A fault in the input, with a message that is meant for the coach. */
export class Unreadable extends Error {}

const QUOTED_LENGTH = 60;

/** A piece of the input, short enough to show in a message. */
export function quoted(text: string): string {
  const characters = Array.from(text);
  const ellipsis = characters.length > QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, QUOTED_LENGTH).join('')}${ellipsis}”`;
}

export const describeSkipped = ({ row, text, reason }: SkippedRow) =>
  `Row ${row}, ${quoted(text)}: ${reason}`;
