import { carryOn, play } from '../../src/baseball/scoring/testing/play';
import { resumeGame, withItsTeams } from './scored-game';

/** A final game, called after `script`. */
export const playFinalGame = (script, setup) =>
  carryOn(play(script, setup), { type: 'end', reason: 'called' });

/**
 * Opens `liveGame` on the live screen. `earlierGames` are stored beside it, and `playerOverrides`
 * maps a player id to the fields to replace: `{ us1: { ratings: { speed: 5 } } }`.
 */
export function resumeWithHistory(
  page,
  liveGame,
  { earlierGames = [], playerOverrides = {}, settings } = {},
) {
  const { teams, players, games } = withItsTeams(liveGame);
  return resumeGame(page, {
    teams,
    settings,
    players: players.map((player) => {
      const overrides = playerOverrides[player.id] ?? {};
      return { ...player, ...overrides, ratings: { ...player.ratings, ...overrides.ratings } };
    }),
    games: [
      ...earlierGames.map(({ journal }, index) => ({ id: `earlier-${index}`, journal })),
      ...games,
    ],
  });
}
