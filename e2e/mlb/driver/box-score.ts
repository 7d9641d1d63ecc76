import { BATTING_COLUMNS, PITCHING_COLUMNS } from '../../../tools/replay/lines';
import { expect } from '../../support/test';

const mapColumns = (columns, getValue) =>
  Object.fromEntries(Object.keys(columns).map((column) => [column, getValue(column)]));

const hasNonzeroCount = ([, counts]) => Object.values(counts).some((count) => count !== 0);

/** Parses Chadwick's `LINE_TX`: one digit for each inning, or a number in parentheses. */
const parseInnings = (lineText) => lineText.match(/(?<=\()\d+|\d/g).map(Number);

function expectLineScore(report, gameRow) {
  for (const club of ['AWAY', 'HOME']) {
    const actual = report.lineScore.find(({ team }) => team === gameRow[`${club}_TEAM_ID`]);
    const innings = parseInnings(gameRow[`${club}_LINE_TX`]);
    expect(actual.innings.filter((runs) => runs !== null)).toEqual(innings);
    expect(actual).toMatchObject({
      runs: innings.reduce((sum, runs) => sum + runs),
      hits: Number(gameRow[`${club}_HITS_CT`]),
      errors: Number(gameRow[`${club}_ERR_CT`]),
      leftOnBase: Number(gameRow[`${club}_LOB_CT`]),
    });
  }
}

/** Compares `columns` for every player. An all-zero line is equivalent to an absent line. */
function expectPlayerLines(reportRows, columns, { players, expected }) {
  const actualLines = reportRows.map(({ team, player, line }) => [
    `${team} ${player}`,
    mapColumns(columns, (column) => line[columns[column]]),
  ]);
  const expectedLines = expected.lines.map((row) => {
    const player = players.find(({ id }) => id === `${row.TEAM_ID}-${row.PLAYER_ID}`);
    return [`${row.TEAM_ID} ${player?.name}`, mapColumns(columns, (column) => Number(row[column]))];
  });
  const compareByPlayer = ([first], [second]) => first.localeCompare(second);
  const normalizeLines = (lines) => lines.filter(hasNonzeroCount).sort(compareByPlayer);

  expect(normalizeLines(expectedLines)).not.toHaveLength(0);
  expect(normalizeLines(actualLines)).toEqual(normalizeLines(expectedLines));
}

/** Compares an exported `report` with the recorded box score in `script.expected`. */
export function expectBoxScore(report, script) {
  expectLineScore(report, script.expected.game);
  expectPlayerLines(report.batting, BATTING_COLUMNS, script);
  expectPlayerLines(report.pitching, PITCHING_COLUMNS, script);
}
