import type { BattingLine, PitchingLine } from './record';

/** Null where the denominator is zero. */
export type Rate = number | null;

export const ratio = (part: number, whole: number): Rate => (whole === 0 ? null : part / whole);

const totalBases = (line: BattingLine) =>
  line.hits + line.doubles + 2 * line.triples + 3 * line.homeRuns;

export const battingAverage = (line: BattingLine) => ratio(line.hits, line.atBats);

export const onBasePercentage = (line: BattingLine) =>
  ratio(
    line.hits + line.walks + line.hitByPitch,
    line.atBats + line.walks + line.hitByPitch + line.sacrificeFlies,
  );

export const slugging = (line: BattingLine) => ratio(totalBases(line), line.atBats);

export function onBasePlusSlugging(line: BattingLine): Rate {
  const onBase = onBasePercentage(line);
  const power = slugging(line);
  return onBase === null || power === null ? null : onBase + power;
}

/** Earned runs per `innings`: nine, unless the league keeps ERA per seven or six. */
export const earnedRunAverage = (line: PitchingLine, innings: number) =>
  ratio(line.earnedRuns * innings * 3, line.outs);

export const walksAndHitsPerInning = (line: PitchingLine) =>
  ratio((line.walks + line.hits) * 3, line.outs);
