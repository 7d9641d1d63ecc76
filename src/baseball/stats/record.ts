import { TACTICS, type Tactic } from '../vocabulary';

export const BATTING_COUNTS = [
  'games',
  'plateAppearances',
  'atBats',
  'runs',
  'hits',
  'doubles',
  'triples',
  'homeRuns',
  'rbi',
  /** Intentional walks included. */
  'walks',
  'intentionalWalks',
  'strikeouts',
  'hitByPitch',
  'sacrificeBunts',
  'sacrificeFlies',
  'interference',
  'reachedOnError',
  /** Appearances that ended on a bunt, whatever came of it. */
  'bunts',
  'steals',
  'caughtStealing',
] as const;
export type BattingLine = Record<(typeof BATTING_COUNTS)[number], number>;

export const PITCHING_COUNTS = [
  'games',
  'outs',
  'battersFaced',
  'hits',
  'homeRuns',
  'runs',
  'earnedRuns',
  'walks',
  'strikeouts',
  'hitBatters',
  'wildPitches',
  'balks',
  'pitches',
  /** Fouls and balls in play included. */
  'strikes',
  'wins',
  'losses',
  'saves',
] as const;
export type PitchingLine = Record<(typeof PITCHING_COUNTS)[number], number>;

export interface Attempts {
  successes: number;
  attempts: number;
}

/** Answered calls only: a pending call is in no rate. */
type TacticRecord = Partial<Record<Tactic, Attempts>>;

/** What one player did, over one game or many. */
export interface PlayerRecord {
  batting: BattingLine;
  pitching: PitchingLine;
  tactics: TacticRecord;
}

function zeros<Count extends string>(counts: readonly Count[]) {
  return Object.fromEntries(counts.map((count) => [count, 0])) as Record<Count, number>;
}

const NO_BATTING = zeros(BATTING_COUNTS);
const NO_PITCHING = zeros(PITCHING_COUNTS);

export const emptyBatting = (): BattingLine => ({ ...NO_BATTING });
export const emptyPitching = (): PitchingLine => ({ ...NO_PITCHING });
export const emptyRecord = (): PlayerRecord => ({
  batting: emptyBatting(),
  pitching: emptyPitching(),
  tactics: {},
});

/** A record with its zeros left out, which is how one is stored. */
export interface SparseRecord {
  batting?: Partial<BattingLine>;
  pitching?: Partial<PitchingLine>;
  tactics?: TacticRecord;
}

/** Adds `part` into `total`, in place: a season folds tens of thousands of lines. */
export function addCounts<Count extends string>(
  total: Record<Count, number>,
  part: Partial<Record<NoInfer<Count>, number>> = {},
): void {
  for (const count of Object.keys(part) as Count[]) total[count] += part[count] ?? 0;
}

/** Adds `part` into `total`, in place, and returns `total`. */
export function addRecord(total: PlayerRecord, part: SparseRecord): PlayerRecord {
  addCounts(total.batting, part.batting);
  addCounts(total.pitching, part.pitching);
  if (part.tactics) {
    for (const tactic of TACTICS) {
      const calls = part.tactics[tactic];
      if (calls) addCounts((total.tactics[tactic] ??= { successes: 0, attempts: 0 }), calls);
    }
  }
  return total;
}

export const sumRecords = (parts: readonly SparseRecord[]) =>
  parts.reduce<PlayerRecord>(addRecord, emptyRecord());
