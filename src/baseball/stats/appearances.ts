import { hitBases, isAward, isSacrifice, isWalk, type BatterResult } from '../scoring/results';
import type { PlayerId } from '../vocabulary';
import { emptyBatting, type BattingLine } from './record';

/** One plate appearance, as a summary keeps it. */
export type Appearance = [
  pitcher: PlayerId,
  result: BatterResult,
  inScoringPosition: 0 | 1,
  rbi: number,
];

const OWN_COLUMNS: Partial<Record<BatterResult, keyof BattingLine>> = {
  double: 'doubles',
  triple: 'triples',
  homeRun: 'homeRuns',
  intentionalWalk: 'intentionalWalks',
  hitByPitch: 'hitByPitch',
  strikeout: 'strikeouts',
  sacrificeBunt: 'sacrificeBunts',
  sacrificeFly: 'sacrificeFlies',
  interference: 'interference',
  error: 'reachedOnError',
};

/** Adds one appearance to `line`, in place. Rule 9.02(a)(1) says which are at-bats. */
export function countAppearance(line: BattingLine, result: BatterResult, rbi: number): void {
  line.plateAppearances += 1;
  line.rbi += rbi;
  if (!isAward(result) && !isSacrifice(result)) line.atBats += 1;
  if (hitBases(result) > 0) line.hits += 1;
  if (isWalk(result)) line.walks += 1;
  const column = OWN_COLUMNS[result];
  if (column) line[column] += 1;
}

/** The line of a split. It has no games, runs or steals, which belong to no appearance. */
export function foldAppearances(appearances: readonly Appearance[]): BattingLine {
  const line = emptyBatting();
  for (const [, result, , rbi] of appearances) countAppearance(line, result, rbi);
  return line;
}
