import type { GameState } from '../../src/baseball/scoring/state';
import { lineScore } from '../../src/baseball/stats/box-score';
import { addRecord, emptyRecord } from '../../src/baseball/stats/record';
import type { BattingLine, PitchingLine, PlayerRecord } from '../../src/baseball/stats/record';
import { summarize } from '../../src/baseball/stats/summary';
import type { PlayerId } from '../../src/baseball/vocabulary';
import { CLUBS } from '../mlb/columns';
import { splitPlayerId, type RecordedGame } from '../mlb/season';

export const BATTING_COLUMNS: Record<string, keyof BattingLine> = {
  B_PA: 'plateAppearances',
  B_AB: 'atBats',
  B_R: 'runs',
  B_H: 'hits',
  B_2B: 'doubles',
  B_3B: 'triples',
  B_HR: 'homeRuns',
  B_RBI: 'rbi',
  B_BB: 'walks',
  B_IBB: 'intentionalWalks',
  B_SO: 'strikeouts',
  B_HP: 'hitByPitch',
  B_SH: 'sacrificeBunts',
  B_SF: 'sacrificeFlies',
  B_SB: 'steals',
  B_CS: 'caughtStealing',
  B_XI: 'interference',
};

export const PITCHING_COLUMNS: Record<string, keyof PitchingLine> = {
  P_G: 'games',
  P_OUT: 'outs',
  P_TBF: 'battersFaced',
  P_H: 'hits',
  P_HR: 'homeRuns',
  P_R: 'runs',
  P_ER: 'earnedRuns',
  P_BB: 'walks',
  P_SO: 'strikeouts',
  P_HP: 'hitBatters',
  P_WP: 'wildPitches',
  P_BK: 'balks',
  P_PITCH: 'pitches',
};

const COUNT_COLUMNS = Object.keys({ ...BATTING_COLUMNS, ...PITCHING_COLUMNS });
export const LINE_COLUMNS = ['GAME_ID', 'TEAM_ID', 'PLAYER_ID', ...COUNT_COLUMNS];

/** One player's game, in the columns of Chadwick's `cwdaily`. */
export type Line = Record<string, string>;

function formatLine(gameId: string, playerId: PlayerId, { batting, pitching }: PlayerRecord): Line {
  const { team, retrosheetId } = splitPlayerId(playerId);
  const line: Line = { GAME_ID: gameId, TEAM_ID: team, PLAYER_ID: retrosheetId };
  for (const [column, key] of Object.entries(BATTING_COLUMNS)) line[column] = `${batting[key]}`;
  for (const [column, key] of Object.entries(PITCHING_COLUMNS)) line[column] = `${pitching[key]}`;
  return line;
}

/**
 * Returns the lines of a game that was scored as the home team, visitors first. As in `cwdaily`,
 * a player who appears for both teams has all his counts on his first line, and zeros on the other.
 */
export function linesOf(gameId: string, state: GameState): Line[] {
  const { players } = summarize(state);
  const rows = Object.entries({ ...players.them, ...players.us }).map(([playerId, summary]) => ({
    playerId,
    retrosheetId: splitPlayerId(playerId).retrosheetId,
    summary,
    record: emptyRecord(),
  }));
  for (const row of rows) {
    const firstRow = rows.find(({ retrosheetId }) => retrosheetId === row.retrosheetId) ?? row;
    addRecord(firstRow.record, row.summary);
  }
  return rows.map(({ playerId, record }) => formatLine(gameId, playerId, record));
}

interface Difference {
  column: string;
  text: string;
}

const difference = (whose: string, column: string, ours = '0', expected = '0'): Difference[] =>
  ours === expected ? [] : [{ column, text: `${whose} ${column} is ${ours}, not ${expected}` }];

/** A player who has a line on one side only counts as all zeros on the other. */
export function lineDifferences(
  lines: readonly Line[],
  expectedLines: readonly Line[],
): Difference[] {
  const byPlayer = (all: readonly Line[]) =>
    new Map(all.map((line) => [[line.TEAM_ID, line.PLAYER_ID].join(' '), line]));
  const [ours, expected] = [byPlayer(lines), byPlayer(expectedLines)];
  return [...new Set([...ours.keys(), ...expected.keys()])].flatMap((player) =>
    COUNT_COLUMNS.flatMap((column) =>
      difference(player, column, ours.get(player)?.[column], expected.get(player)?.[column]),
    ),
  );
}

/** In the line score, hits, errors and left on base. */
export function teamDifferences({ row }: RecordedGame, state: GameState): Difference[] {
  return CLUBS.flatMap((club) => {
    const team = row[`${club}_TEAM_ID`];
    const { innings, hits, errors, leftOnBase } = lineScore(
      state,
      team === state.setup.ourTeamId ? 'us' : 'them',
    );
    const written = innings
      .map((runs) => (runs !== null && runs > 9 ? `(${runs})` : runs))
      .join('');
    return [
      ...difference(team, 'LINE_TX', written, row[`${club}_LINE_TX`].replace(/x$/i, '')),
      ...difference(team, 'HITS_CT', `${hits}`, row[`${club}_HITS_CT`]),
      ...difference(team, 'ERR_CT', `${errors}`, row[`${club}_ERR_CT`]),
      ...difference(team, 'LOB_CT', `${leftOnBase}`, row[`${club}_LOB_CT`]),
    ];
  });
}
