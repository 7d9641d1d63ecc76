import { emptyBatting, type BattingLine } from '../../baseball/stats/record';
import { isBlank, numberIn } from './cells';
import { headingKey } from './headings';

type Count = keyof BattingLine;
type BattingColumns = [Count, number][];

/** A missing one of these would count as zero, and flatter or wrong the player. */
const REQUIRED: [Count, string][] = [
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
/** The first columns of GameChanger's Pitching and Fielding sections. */
const SECTION_BOUNDARIES = ['ip', 'tc'];

/**
 * GameChanger repeats H, BB, SO, HR, SB and CS under Pitching and Fielding, so only the section that
 * contains AB is searched. Returns null if a required column is missing.
 */
export function findBattingColumns(header: readonly string[]): BattingColumns | null {
  const keys = header.map(headingKey);
  const atBatsIndex = keys.indexOf('ab');
  const boundaries = keys.flatMap((key, index) => (SECTION_BOUNDARIES.includes(key) ? index : []));
  const startIndex = boundaries.findLast((index) => index < atBatsIndex) ?? 0;
  const endIndex = boundaries.find((index) => index > atBatsIndex);
  const locateColumns = (counts: [Count, string][]): BattingColumns =>
    counts.flatMap(([count, key]) => {
      const columnIndex = keys.slice(0, endIndex).indexOf(key, startIndex);
      return columnIndex < 0 ? [] : [[count, columnIndex]];
    });

  const required = locateColumns(REQUIRED);
  return required.length === REQUIRED.length ? [...required, ...locateColumns(OPTIONAL)] : null;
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
