import { isOccupied } from '../../../src/baseball/bases/bases';
import { fullName } from '../../../src/baseball/player-names';
import { importBackup } from '../../support/backup';
import { button, sheet, stepTo } from '../../support/controls';
import { setUpGame } from '../../support/games';
import { expectBoard } from '../../support/live';

const BASE_LABELS = ['Runner on first', 'Runner on second', 'Runner on third'];

async function setTiebreakRule(page, { bases, fromInning, outs }) {
  await button(page, 'Edit rules').click();
  const rulesSheet = sheet(page);
  await rulesSheet.getByRole('switch', { name: 'Tiebreak runners' }).check();
  for (const [index, name] of BASE_LABELS.entries()) {
    await rulesSheet.getByRole('checkbox', { name }).setChecked(isOccupied(bases, index + 1));
  }
  await stepTo(rulesSheet, 'From inning', fromInning);
  await stepTo(rulesSheet, 'Outs to start', outs);
  await button(rulesSheet, 'Done').click();
}

/** Imports only the two rosters, then enters `setup` on the Game setup screen and starts the game. */
export async function startRecordedGame(page, { setup, teams, players }) {
  const getName = (playerId) => fullName(players.find(({ id }) => id === playerId));
  const getLineupInput = ({ batters, pitcher }) => ({
    batters: batters.map(({ player }) => getName(player)),
    positions: batters.map(({ position }) => position),
    pitcher: getName(pitcher),
  });

  await page.goto('/');
  await importBackup(page, { teams, players, games: [] });
  await setUpGame(page, {
    opponent: teams.find(({ id }) => id === setup.opponentTeamId).name,
    date: setup.date,
    isHome: setup.isHome,
    innings: setup.rules.innings,
    us: getLineupInput(setup.lineups.us),
    them: getLineupInput(setup.lineups.them),
  });
  if (setup.rules.tiebreak) await setTiebreakRule(page, setup.rules.tiebreak);
  await button(page, 'Start').click();
  await expectBoard(page, { inning: 'Top 1st' });
}
