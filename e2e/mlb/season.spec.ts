import { readTable as readMlbTable, seasonDir } from '../../tools/mlb/files';
import { realGames } from '../../tools/replay/real-games';
import { importBackup } from '../support/backup';
import { openTeam, readTable } from '../support/teams';
import { expect, test } from '../support/test';

const SEASON = 2024;
const TEAM_ID = 'NYN';

/** Formats with integer arithmetic, rounding half up, independently of the app's formatters. */
function formatRatio(numerator, denominator, decimalPlaces) {
  if (denominator === 0) return '—';
  const scale = 10 ** decimalPlaces;
  const scaled = Math.floor((2 * numerator * scale + denominator) / (2 * denominator));
  return (scaled / scale).toFixed(decimalPlaces);
}

const formatAverage = (numerator, denominator) =>
  formatRatio(numerator, denominator, 3).replace(/^0/, '');

/** Every column except G, which the expected lines do not have for batters. */
function buildBattingRow(sum) {
  const atBats = sum('B_AB');
  const timesOnBase = sum('B_H') + sum('B_BB') + sum('B_HP');
  const onBaseChances = atBats + sum('B_BB') + sum('B_HP') + sum('B_SF');
  const totalBases = sum('B_H') + sum('B_2B') + 2 * sum('B_3B') + 3 * sum('B_HR');
  return {
    PA: sum('B_PA'),
    AB: atBats,
    AVG: formatAverage(sum('B_H'), atBats),
    OBP: formatAverage(timesOnBase, onBaseChances),
    SLG: formatAverage(totalBases, atBats),
    OPS: formatAverage(timesOnBase * atBats + totalBases * onBaseChances, onBaseChances * atBats),
    H: sum('B_H'),
    '2B': sum('B_2B'),
    '3B': sum('B_3B'),
    HR: sum('B_HR'),
    R: sum('B_R'),
    RBI: sum('B_RBI'),
    BB: sum('B_BB'),
    K: sum('B_SO'),
    HBP: sum('B_HP'),
    SAC: sum('B_SH'),
    SF: sum('B_SF'),
    SB: sum('B_SB'),
    CS: sum('B_CS'),
  };
}

/** Every column except W, L, SV and S%, which the expected lines do not have. */
function buildPitchingRow(sum) {
  const outs = sum('P_OUT');
  return {
    G: sum('P_G'),
    IP: `${Math.floor(outs / 3)}.${outs % 3}`,
    ERA: formatRatio(27 * sum('P_ER'), outs, 2),
    WHIP: formatRatio(3 * (sum('P_BB') + sum('P_H')), outs, 2),
    BF: sum('P_TBF'),
    H: sum('P_H'),
    R: sum('P_R'),
    ER: sum('P_ER'),
    HR: sum('P_HR'),
    BB: sum('P_BB'),
    K: sum('P_SO'),
    HBP: sum('P_HP'),
    WP: sum('P_WP'),
    BK: sum('P_BK'),
    Pitches: sum('P_PITCH'),
  };
}

function buildExpectedRow(label, lines, buildRow) {
  const sum = (column) => lines.reduce((total, line) => total + Number(line[column]), 0);
  const cells = Object.entries(buildRow(sum)).map(([heading, value]) => [heading, String(value)]);
  return { Player: label, ...Object.fromEntries(cells) };
}

/** Indexes rows by label. Omits all-zero rows, such as a pitcher's batting. */
function indexNonZeroRows(rows) {
  const isNonZero = (row) =>
    Object.entries(row).some(([key, text]) => !['Player', 'G'].includes(key) && Number(text) > 0);
  return Object.fromEntries(rows.filter(isNonZero).map((row) => [row.Player, row]));
}

test("a real season's tables equal the sums of the expected lines", async ({ page }) => {
  const { teams, players, games } = realGames({ seasons: [SEASON], team: TEAM_ID, rulings: true });
  const teamLines = readMlbTable(seasonDir(SEASON), 'expected/lines').filter(
    (line) => line.TEAM_ID === TEAM_ID,
  );
  const playerIds = new Set(teamLines.map((line) => line.PLAYER_ID));

  async function expectTableToMatch(tableName, buildRow) {
    const playerRows = [...playerIds].map((playerId) => {
      const { number, name } = players.find(({ id }) => id === `${TEAM_ID}-${playerId}`);
      const playerLines = teamLines.filter((line) => line.PLAYER_ID === playerId);
      return buildExpectedRow(`#${number} ${name}`, playerLines, buildRow);
    });
    const totalsRow = { ...buildExpectedRow('Team', teamLines, buildRow), G: '162' };
    const expected = indexNonZeroRows([...playerRows, totalsRow]);

    await openTeam(page, TEAM_ID, tableName);
    const actual = indexNonZeroRows(await readTable(page, tableName));
    expect(Object.keys(actual).sort()).toEqual(Object.keys(expected).sort());
    expect(actual).toMatchObject(expected);
  }

  await page.goto('/');
  await importBackup(page, {
    teams,
    players,
    games: games.map(({ id, game }) => ({ id, journal: game.journal })),
  });
  await expectTableToMatch('Batting', buildBattingRow);
  await expectTableToMatch('Pitching', buildPitchingRow);
});
