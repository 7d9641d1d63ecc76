import { BLANK_PLAYER } from '../../src/baseball/player';
import { importBackup } from './backup';
import { resume } from './live';

const ROLES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 'P', 10, 11];
const NAMES = {
  us: 'Abe Lund Park Roth Ito Hale Cole Diaz Frey Quinn Mori Okafor',
  them: 'Ames Boyd Cruz Dunn Egan Ford Gray Holt Imai Varga Kerr Lowe',
};

const team = (id, name, isOwn) => ({
  id,
  name,
  isOwn,
  isSample: false,
  createdAt: '2027-04-01T00:00:00.000Z',
});

const roster = (side, teamId, firstNumber) =>
  NAMES[side].split(' ').map((name, index) => ({
    ...BLANK_PLAYER,
    id: `${side}${ROLES[index]}`,
    teamId,
    name,
    number: firstNumber + index,
    bats: 'R',
    throws: 'R',
  }));

/**
 * A game from the engine's `play()` with the teams that it names: our Hawks, #1 Abe to #12 Okafor,
 * and the Millers, #21 Ames to #32 Lowe. The tenth of each pitches, and the last two are the bench.
 */
export const withItsTeams = ({ journal }) => ({
  teams: [team('our-team', 'Hawks', true), team('their-team', 'Millers', false)],
  players: [...roster('us', 'our-team', 1), ...roster('them', 'their-team', 21)],
  games: [{ id: 'game', journal }],
});

/** Opens the app on the live screen of the one game in progress in `dataSet`. */
export async function resumeGame(page, dataSet) {
  await page.goto('/');
  await importBackup(page, dataSet);
  await resume(page);
}
