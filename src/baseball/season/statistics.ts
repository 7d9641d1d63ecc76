import { average, decimal, eraLabel, inningsPitched } from '../format';
import {
  battingAverage,
  earnedRunAverage,
  onBasePercentage,
  onBasePlusSlugging,
  ratio,
  slugging,
  walksAndHitsPerInning,
  type Rate,
} from '../stats/rates';
import type { BattingLine, PitchingLine, PlayerRecord } from '../stats/record';

export type Discipline = 'batting' | 'pitching';

/** One column of a season table. Screens, CSV and print all read it from here. */
export interface Statistic {
  title: string;
  value: (record: PlayerRecord) => Rate;
  text: (record: PlayerRecord) => string;
  /** Decimal places. */
  places: number;
}

const statistic = (title: string, places: number, value: Statistic['value']): Statistic => ({
  title,
  places,
  value,
  text: (record) => decimal(value(record), places),
});

const batted = (title: string, count: keyof BattingLine) =>
  statistic(title, 0, ({ batting }) => batting[count]);

const pitched = (title: string, count: keyof PitchingLine) =>
  statistic(title, 0, ({ pitching }) => pitching[count]);

const battingRate = (title: string, rate: (line: BattingLine) => Rate): Statistic => ({
  ...statistic(title, 3, ({ batting }) => rate(batting)),
  text: ({ batting }) => average(rate(batting)),
});

/** A line that pools several players has no count of games. */
const games = (discipline: Discipline) =>
  statistic('G', 0, (record) => record[discipline].games || null);

export const BATTING = {
  games: games('batting'),
  plateAppearances: batted('PA', 'plateAppearances'),
  atBats: batted('AB', 'atBats'),
  average: battingRate('AVG', battingAverage),
  onBase: battingRate('OBP', onBasePercentage),
  slugging: battingRate('SLG', slugging),
  ops: battingRate('OPS', onBasePlusSlugging),
  hits: batted('H', 'hits'),
  doubles: batted('2B', 'doubles'),
  triples: batted('3B', 'triples'),
  homeRuns: batted('HR', 'homeRuns'),
  runs: batted('R', 'runs'),
  rbi: batted('RBI', 'rbi'),
  walks: batted('BB', 'walks'),
  strikeouts: batted('K', 'strikeouts'),
  hitByPitch: batted('HBP', 'hitByPitch'),
  sacrificeBunts: batted('SAC', 'sacrificeBunts'),
  sacrificeFlies: batted('SF', 'sacrificeFlies'),
  steals: batted('SB', 'steals'),
  caughtStealing: batted('CS', 'caughtStealing'),
};

export const BATTING_RATES = [BATTING.average, BATTING.onBase, BATTING.slugging, BATTING.ops];

export const pitchingStatistics = (eraInnings: number) => ({
  games: games('pitching'),
  // 2.1 is two and a third, which still sorts rightly as a number.
  innings: statistic('IP', 1, ({ pitching }) => Number(inningsPitched(pitching.outs))),
  era: statistic(eraLabel(eraInnings), 2, ({ pitching }) => earnedRunAverage(pitching, eraInnings)),
  whip: statistic('WHIP', 2, ({ pitching }) => walksAndHitsPerInning(pitching)),
  wins: pitched('W', 'wins'),
  losses: pitched('L', 'losses'),
  saves: pitched('SV', 'saves'),
  battersFaced: pitched('BF', 'battersFaced'),
  hits: pitched('H', 'hits'),
  runs: pitched('R', 'runs'),
  earnedRuns: pitched('ER', 'earnedRuns'),
  homeRuns: pitched('HR', 'homeRuns'),
  walks: pitched('BB', 'walks'),
  strikeouts: pitched('K', 'strikeouts'),
  hitBatters: pitched('HBP', 'hitBatters'),
  wildPitches: pitched('WP', 'wildPitches'),
  balks: pitched('BK', 'balks'),
  pitches: pitched('Pitches', 'pitches'),
  strikeRate: statistic('S%', 0, ({ pitching }) => ratio(100 * pitching.strikes, pitching.pitches)),
});

/** Every column of a season table, in order. */
export const statisticsOf = (discipline: Discipline, eraInnings: number): Statistic[] =>
  Object.values(discipline === 'batting' ? BATTING : pitchingStatistics(eraInnings));

/** Which of a player's figures to show first. */
export const mainDiscipline = ({ batting, pitching }: PlayerRecord): Discipline =>
  pitching.battersFaced > batting.plateAppearances ? 'pitching' : 'batting';
