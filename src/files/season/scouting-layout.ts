import type { ScoutedPlayer, ScoutingSheet } from '../../baseball/season/scouting';

/** Heights are in points. This one is for the rows of both tables on Letter, the shorter paper. */
const AVAILABLE_HEIGHT = 495;
/** Includes the first line of the note. */
const ROW_HEIGHT = 12.75;
export const NOTE_LINE_HEIGHT = 9;
const MAX_ROW_COUNT = Math.floor(AVAILABLE_HEIGHT / ROW_HEIGHT);
const RESERVED_PITCHER_ROW_COUNT = 10;
/** Below the typical count, so that a note is not truncated while there is height to spare. */
const NOTE_LINE_WIDTH = 55;

export interface PrintedRow extends ScoutedPlayer {
  /** The note is truncated after this many lines. */
  noteLineCount: number;
}

/** The width of `text` in lower-case Latin letters. Capitals and other scripts count double. */
export const estimateTextWidth = (text: string) =>
  text.length + (text.match(/[A-Z\u0370-\uFFFF]/g)?.length ?? 0);

/** Distributes the unused height over the notes, one line per row in turn, in row order. */
function allocateNoteLines(players: readonly ScoutedPlayer[]): PrintedRow[] {
  const rows = players.map((player) => ({ ...player, noteLineCount: 1 }));
  const isTruncated = ({ player, noteLineCount }: PrintedRow) =>
    estimateTextWidth(player.notes) > noteLineCount * NOTE_LINE_WIDTH;

  let freeLineCount = Math.floor((AVAILABLE_HEIGHT - rows.length * ROW_HEIGHT) / NOTE_LINE_HEIGHT);
  while (freeLineCount > 0 && rows.some(isTruncated)) {
    const extendedRows = rows.filter(isTruncated).slice(0, freeLineCount);
    for (const row of extendedRows) row.noteLineCount += 1;
    freeLineCount -= extendedRows.length;
  }
  return rows;
}

/** Fits the sheet to one page: first by truncating notes, then by omitting the last rows. */
export function fitSheetToPage({ hitters, pitchers }: Omit<ScoutingSheet, 'figures'>) {
  const maxPitcherCount = Math.max(RESERVED_PITCHER_ROW_COUNT, MAX_ROW_COUNT - hitters.length);
  const printedPitchers = pitchers.slice(0, maxPitcherCount);
  const printedHitters = hitters.slice(0, MAX_ROW_COUNT - printedPitchers.length);
  const rows = allocateNoteLines([...printedHitters, ...printedPitchers]);
  return {
    hitterRows: rows.slice(0, printedHitters.length),
    pitcherRows: rows.slice(printedHitters.length),
  };
}
