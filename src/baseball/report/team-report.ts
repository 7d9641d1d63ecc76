import { shortName } from '../player-names';
import type { GameState, Outing } from '../scoring/state';
import type { BatterRow, BoxScore, LineScore } from '../stats/box-score';
import { sumRecords, type BattingLine, type PitchingLine } from '../stats/record';
import type { PlayerId, Side } from '../vocabulary';
import type { Named, Names } from './names';
import { scorecardOf, type Scorecard } from './scorecard';
import { winCredits, type WinCredit } from './win-credit';
import type { WinPoint } from './win-flow';

export type Batter = BatterRow & Named;
export type Pitcher = Pick<Outing, 'line'> & Named & { player: PlayerId };
export type Credit = WinCredit & Named;

/** A line under a box score: "2B", "#7 Mori 2, #12 Okafor". */
export interface BoxNote {
  label: string;
  text: string;
}

export interface TeamReport extends LineScore {
  side: Side;
  name: string;
  /** Each inning as a scoreboard shows it: its runs, an X, or nothing. */
  inningMarks: string[];
  batters: Batter[];
  battingTotals: Batter;
  battingNotes: BoxNote[];
  pitchers: Pitcher[];
  pitchingTotals: Pitcher;
  pitchingNotes: BoxNote[];
  credits: Credit[];
  scorecard: Scorecard;
}

const BATTING_NOTES: [string, keyof BattingLine][] = [
  ['2B', 'doubles'],
  ['3B', 'triples'],
  ['HR', 'homeRuns'],
  ['SB', 'steals'],
  ['CS', 'caughtStealing'],
  ['SAC', 'sacrificeBunts'],
  ['SF', 'sacrificeFlies'],
  ['HBP', 'hitByPitch'],
  ['CI', 'interference'],
];

const PITCHING_NOTES: [string, keyof PitchingLine][] = [
  ['HR allowed', 'homeRuns'],
  ['Hit batters', 'hitBatters'],
  ['WP', 'wildPitches'],
  ['Balks', 'balks'],
];

function notesOf<Count extends string>(
  kinds: [string, Count][],
  rows: (Named & { line: Record<Count, number> })[],
): BoxNote[] {
  return kinds.flatMap(([label, count]) => {
    const text = rows
      .filter(({ line }) => line[count] > 0)
      .map((row) => `${shortName(row)}${row.line[count] > 1 ? ` (${row.line[count]})` : ''}`)
      .join(', ');
    return text ? { label, text } : [];
  });
}

/** An X stands for the turn that the home team did not need. */
function inningMarksOf(side: Side, { teams, away, home, ending }: BoxScore): string[] {
  return teams[side].innings.map((runs, at) => {
    const wasSpared =
      ending && teams[home].runs > teams[away].runs && teams[away].innings[at] !== null;
    return String(runs ?? (wasSpared ? 'X' : ''));
  });
}

interface Sources {
  state: GameState;
  box: BoxScore;
  flow: readonly WinPoint[];
  names: Names;
}

export function teamReport(side: Side, { state, box, flow, names }: Sources): TeamReport {
  const team = box.teams[side];
  const named = <Row extends { player: PlayerId }>(row: Row) => {
    const { name, number } = names.player(row.player);
    return { ...row, name, number };
  };
  const batters = team.batters.map(named);
  const pitchers = team.pitchers.map(({ pitcher, line }) => named({ player: pitcher, line }));
  const { batting, pitching } = sumRecords([
    ...batters.map(({ line }) => ({ batting: line })),
    ...pitchers.map(({ line }) => ({ pitching: line })),
  ]);
  const totals = { player: '', name: 'Totals', number: null };
  const unplaced = { slot: null, isStarter: true, positions: [] };

  return {
    ...team,
    side,
    name: names.teams[side],
    inningMarks: inningMarksOf(side, box),
    batters,
    battingTotals: { ...totals, ...unplaced, line: { ...batting, games: 1 } },
    battingNotes: notesOf(BATTING_NOTES, batters),
    pitchers,
    pitchingTotals: { ...totals, line: { ...pitching, games: 1 } },
    pitchingNotes: notesOf(PITCHING_NOTES, pitchers),
    credits: winCredits(flow, side).map(named),
    scorecard: scorecardOf(state, side, team.innings.length, names),
  };
}
