import { describe, expect, test } from 'vitest';
import { headerOf } from '../game-header';
import { loadGame } from '../scoring/game';
import { sumRecords } from '../stats/record';
import { summarize } from '../stats/summary';
import { computeTrend, gameLog } from './game-log';
import { resultText, standingOf, winsAndLosses } from './results';
import { scoutingSheet } from './scouting';
import { battingSplits, pitchingSplits } from './splits';
import { BATTING, pitchingStatistics, statisticsOf } from './statistics';
import { callsOf, tacticLines } from './tactic-success';
import { teamGames } from './team-games';
import { linesIn, teamTable } from './team-table';
import { createShortSeason } from './testing/short-season';

const season = createShortSeason();
const players = new Map(season.players.map((player) => [player.id, player]));
const games = season.games.map(({ id, journal }) => {
  const game = loadGame(journal);
  return { header: headerOf(id, game), summary: summarize(game.state) };
});
const headers = games.map(({ header }) => header);
const summaries = games.map(({ summary }) => summary);

function buildTeamTable(side) {
  const ids = summaries.flatMap((summary) => Object.keys(summary.players[side]));
  const totals = ids.map((id) => [id, sumRecords(gameLog(games, id).map(({ record }) => record))]);
  return teamTable(new Map(totals), players, games.length);
}
const formatRow = (record, discipline) =>
  Object.fromEntries(statisticsOf(discipline, 9).map(({ title, text }) => [title, text(record)]));
const formatSplit = ({ name, record: { batting } }) => `${name} ${batting.hits}-${batting.atBats}`;

describe('teamGames', () => {
  test('defaults to the latest season with a played game', () => {
    const scheduled = { ...headers[0], date: '2028-04-01', status: 'scheduled' };
    expect(teamGames([...headers, scheduled], 'their-team', 1)).toMatchObject({
      name: '2027',
      seasons: [2027, 2026],
      games: headers.slice(1),
    });
  });

  test('starts a season in firstMonth', () => {
    expect(teamGames(headers, 'our-team', 5)).toMatchObject({
      name: '2027–28',
      games: [headers[2]],
    });
  });

  test('includes both bounds of a date range', () => {
    const period = { kind: 'dates', range: { from: '2026-05-02', to: '2027-04-17' } };
    expect(teamGames(headers, 'our-team', 1, period).games).toEqual(headers.slice(0, 2));
  });
});

describe('results', () => {
  test.each([
    ['a forfeit', 'final', { reason: 'forfeit', winner: 'them' }, 4, '0–1', 'Lost 4–1'],
    ['a tie', 'final', { reason: 'called', winner: null }, 1, '0–0–1', 'Tied 1–1'],
    ['an unfinished game', 'live', null, 4, '0–0', 'Unfinished 4–1'],
  ])('count %s by its ending', (_, status, ending, ourRuns, expectedRecord, expectedText) => {
    const result = { status, ending, score: { us: ourRuns, them: 1 } };
    expect(winsAndLosses(standingOf([result]))).toBe(expectedRecord);
    expect(resultText(result)).toBe(expectedText);
  });
});

describe('teamTable', () => {
  const { record: teamRecord } = buildTeamTable('us').total;

  test('computes team batting rates from the summed counts', () => {
    const expected = { G: '3', AB: '11', AVG: '.273', OBP: '.333', SLG: '.636' };
    expect(formatRow(teamRecord, 'batting')).toMatchObject(expected);
  });

  test('computes team pitching rates from the summed counts', () => {
    const expected = { G: '3', IP: '2.0', ERA: '4.50', WHIP: '1.00' };
    expect(formatRow(teamRecord, 'pitching')).toMatchObject(expected);
  });

  test('scales and labels ERA by eraInnings', () => {
    const { era } = pitchingStatistics(7);
    expect([era.title, era.text(teamRecord)]).toEqual(['ERA/7', '3.50']);
  });

  test('merges all placeholders into one row', () => {
    const lines = linesIn(buildTeamTable('them'), 'pitching');
    expect(lines.map(({ name }) => name)).toEqual(['Rex Ward', 'Vic Shaw', 'Unnamed players']);
    expect(formatRow(lines[2].record, 'pitching')).toMatchObject({ G: '—', IP: '1.0', BF: '3' });
  });

  test('lists only the tactics that were called', () => {
    expect(tacticLines(teamRecord)).toEqual([{ tactic: 'steal', successes: 1, attempts: 2 }]);
  });

  test.each([
    [null, { successes: 1, attempts: 2 }],
    ['squeeze', { successes: 0, attempts: 0 }],
  ])('sums the calls for tactic = %s', (tactic, expected) => {
    expect(callsOf(teamRecord, tactic)).toEqual(expected);
  });
});

describe('splits', () => {
  test("group a batter's appearances by pitcher hand and by runners in scoring position", () => {
    expect(battingSplits(summaries, players.get('us2'), players).map(formatSplit)).toEqual([
      'Against lefties 1-1',
      'Against righties 0-1',
      'Hand not known 0-1',
      'Runners in scoring position 1-1',
    ]);
  });

  test('count a switch hitter as left-handed against a right-handed pitcher', () => {
    expect(pitchingSplits(summaries, players.get('usP'), players).map(formatSplit)).toEqual([
      'Against lefties 1-2',
      'Against righties 0-4',
      'Hand not known 1-1',
      'Runners in scoring position 0-2',
    ]);
  });
});

describe('computeTrend', () => {
  test('computes the recent value over the last windowSize games', () => {
    const [hitlessGame, oneHitGame] = gameLog(games, 'us2');
    const trend = computeTrend([oneHitGame, ...Array(5).fill(hitlessGame)], BATTING.average, 5);
    expect(trend.slice(-2)).toMatchObject([
      { toDate: 1 / 5, recent: 1 / 5 },
      { toDate: 1 / 6, recent: 0 },
    ]);
  });
});

describe('scoutingSheet', () => {
  const roster = season.players.filter(({ teamId }) => teamId === 'their-team');
  const sheet = scoutingSheet(roster, buildTeamTable('them'), headers);
  const emptyTable = teamTable(new Map(), players, 0);
  const getNames = (scouted) => scouted.map(({ player }) => player.name);

  test('reports our record and their bunt and steal rates', () => {
    expect(sheet.figures.map(Object.values)).toEqual([
      ['Our record', '2–1', '2 runs for, 1 against'],
      ['Bunts per game', '0.3', '1 in 8 appearances'],
      ['Steal attempts per game', '0.3', '1 in 3 games'],
      ['Safe on steals', '100%', '1 of 1'],
    ]);
  });

  test('has no rates before the first game', () => {
    const { figures } = scoutingSheet(roster, emptyTable, []);
    expect(figures.map(({ value }) => value)).toEqual(['0–0', '—', '—', '—']);
  });

  test('sorts pitchers by batters faced', () => {
    expect(getNames(sheet.pitchers)).toEqual(['Vic Shaw', 'Rex Ward']);
  });

  test('classifies a player without games by his ratings', () => {
    const [hitter, pitcher] = roster;
    const ratedPitcher = { ...pitcher, ratings: { ...pitcher.ratings, stuff: 5 } };
    const { hitters, pitchers } = scoutingSheet([hitter, ratedPitcher], emptyTable, []);
    expect(getNames(hitters)).toEqual([hitter.name]);
    expect(getNames(pitchers)).toEqual([pitcher.name]);
  });

  test('omits archived players', () => {
    expect(scoutingSheet([{ ...roster[0], archived: true }], emptyTable, []).hitters).toEqual([]);
  });
});
