import { emptyBatting, type BattingLine } from '../../baseball/stats/record';
import { isBlank, numberIn } from './cells';
import { headingKey } from './headings';

type Count = keyof BattingLine;
export type BattingColumns = [Count, number][];

/** A missing one of these would count as zero, and flatter or wrong the player. */
const NEEDED: [Count, string][] = [
  ['atBats', 'ab'],
  ['hits', 'h'],
  ['doubles', '2b'],
  ['triples', '3b'],
  ['homeRuns', 'hr'],
  ['walks', 'bb'],
  ['strikeouts', 'so'],
  ['steals', 'sb'],
];
const OPTIONAL: [Count, string][] = [
  ['plateAppearances', 'pa'],
  ['hitByPitch', 'hbp'],
  ['sacrificeBunts', 'sac'],
  ['sacrificeFlies', 'sf'],
  ['reachedOnError', 'roe'],
  ['caughtStealing', 'cs'],
];
const SECTION = /^(batting|pitching|fielding)$/;

/**
 * GameChanger repeats H, BB, SO, HR, SB and CS under Pitching and Fielding. Batting is the section
 * that holds AB. A section starts under its name in the row above the header, or at IP.
 */
export function findBattingColumns(
  header: readonly string[],
  rowAbove: readonly string[],
): BattingColumns | null {
  const keys = header.map(headingKey);
  const atBats = keys.indexOf('ab');
  const starts = keys.flatMap((key, column) =>
    key === 'ip' || SECTION.test(headingKey(rowAbove[column] ?? '')) ? [column] : [],
  );
  const start = starts.findLast((column) => column <= atBats) ?? 0;
  const end = starts.find((column) => column > atBats);
  const locate = (counts: [Count, string][]): BattingColumns =>
    counts.flatMap(([count, key]) => {
      const column = keys.slice(0, end).indexOf(key, start);
      return column < 0 ? [] : [[count, column]];
    });

  const needed = locate(NEEDED);
  return needed.length === NEEDED.length ? [...needed, ...locate(OPTIONAL)] : null;
}

/** Null where the figures are missing or cannot be true. They only suggest ratings. */
export function readBatting(cells: readonly string[], columns: BattingColumns): BattingLine | null {
  const line = emptyBatting();
  for (const [count, column] of columns) {
    const cell = cells[column] ?? '';
    line[count] = isBlank(cell) ? 0 : numberIn(cell);
    if (!Number.isSafeInteger(line[count])) return null;
  }
  line.plateAppearances = Math.max(
    line.plateAppearances,
    line.atBats + line.walks + line.hitByPitch + line.sacrificeBunts + line.sacrificeFlies,
  );
  const addsUp =
    line.doubles + line.triples + line.homeRuns <= line.hits &&
    line.hits + line.strikeouts <= line.atBats;
  return addsUp && line.plateAppearances > 0 ? line : null;
}
