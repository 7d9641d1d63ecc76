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
function buildBattingRow(sumColumn) {
  const atBats = sumColumn('B_AB');
  const timesOnBase = sumColumn('B_H') + sumColumn('B_BB') + sumColumn('B_HP');
  const onBaseChances = atBats + sumColumn('B_BB') + sumColumn('B_HP') + sumColumn('B_SF');
  const totalBases =
    sumColumn('B_H') + sumColumn('B_2B') + 2 * sumColumn('B_3B') + 3 * sumColumn('B_HR');
  return {
    PA: sumColumn('B_PA'),
    AB: atBats,
    AVG: formatAverage(sumColumn('B_H'), atBats),
    OBP: formatAverage(timesOnBase, onBaseChances),
    SLG: formatAverage(totalBases, atBats),
    OPS: formatAverage(timesOnBase * atBats + totalBases * onBaseChances, onBaseChances * atBats),
    H: sumColumn('B_H'),
    '2B': sumColumn('B_2B'),
    '3B': sumColumn('B_3B'),
    HR: sumColumn('B_HR'),
    R: sumColumn('B_R'),
    RBI: sumColumn('B_RBI'),
    BB: sumColumn('B_BB'),
    K: sumColumn('B_SO'),
    HBP: sumColumn('B_HP'),
    SAC: sumColumn('B_SH'),
    SF: sumColumn('B_SF'),
    SB: sumColumn('B_SB'),
    CS: sumColumn('B_CS'),
  };
}

/** Every column except W, L, SV and S%, which the expected lines do not have. */
function buildPitchingRow(sumColumn) {
  const outs = sumColumn('P_OUT');
  return {
    G: sumColumn('P_G'),
    IP: `${Math.floor(outs / 3)}.${outs % 3}`,
    ERA: formatRatio(27 * sumColumn('P_ER'), outs, 2),
    WHIP: formatRatio(3 * (sumColumn('P_BB') + sumColumn('P_H')), outs, 2),
    BF: sumColumn('P_TBF'),
    H: sumColumn('P_H'),
    R: sumColumn('P_R'),
    ER: sumColumn('P_ER'),
    HR: sumColumn('P_HR'),
    BB: sumColumn('P_BB'),
    K: sumColumn('P_SO'),
    HBP: sumColumn('P_HP'),
    WP: sumColumn('P_WP'),
    BK: sumColumn('P_BK'),
    Pitches: sumColumn('P_PITCH'),
  };
}

function buildExpectedRow(label, lines, buildRow) {
  const sumColumn = (column) => lines.reduce((total, line) => total + Number(line[column]), 0);
  const cells = Object.entries(buildRow(sumColumn)).map(([heading, value]) => [
    heading,
    String(value),
  ]);
  return { Player: label, ...Object.fromEntries(cells) };
}

/** Indexes rows by label. Omits all-zero rows, such as a pitcher's batting. */
function indexNonZeroRows(rows) {
  const isNonZero = (row) =>
    Object.entries(row).some(([key, text]) => !['Player', 'G'].includes(key) && Number(text) > 0);
  return Object.fromEntries(rows.filter(isNonZero).map((row) => [row.Player, row]));
}

// Tall enough for the virtualised tables to mount every row.
test.use({ viewport: { width: 1024, height: 2000 } });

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
    const readRows = async () => indexNonZeroRows(await readTable(page, tableName));
    await expect.poll(readRows).toMatchObject(expected);
    expect(Object.keys(await readRows()).sort()).toEqual(Object.keys(expected).sort());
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
