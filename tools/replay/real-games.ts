import { AVERAGE_RATINGS, type Player } from '../../src/baseball/player';
import type { Game } from '../../src/baseball/scoring/game';
import { playersInJournal } from '../../src/baseball/scoring/journal';
import type { Team } from '../../src/baseball/team';
import { THROWING_HANDS } from '../../src/baseball/vocabulary';
import { CLUBS } from '../mlb/columns';
import { readTable, seasonDir } from '../mlb/files';
import {
  readByGame,
  readRulings,
  readSeason,
  splitPlayerId,
  type RecordedGame,
} from '../mlb/season';
import { applyRulings, insertRulingSteps } from './rulings';
import { scoreGame } from './score-game';

/** Retrosheet has no uniform numbers, so each team's players are numbered as they first appear. */
function rostersOf(dirs: readonly string[], games: readonly Game[]) {
  const people = new Map(
    dirs
      .flatMap((dir) =>
        readTable<'PLAYER_ID' | 'FIRST_NAME' | 'LAST_NAME' | 'BATS' | 'THROWS'>(dir, 'players'),
      )
      .map((row) => [row.PLAYER_ID, row]),
  );
  const rosterSizes = new Map<string, number>();
  const ids = new Set(games.flatMap(({ journal }) => playersInJournal(journal)));
  const players = [...ids].map((id): Player => {
    const { team, retrosheetId } = splitPlayerId(id);
    const person = people.get(retrosheetId);
    const number = (rosterSizes.get(team) ?? 0) + 1;
    rosterSizes.set(team, number);
    const hand = (letter?: string) => THROWING_HANDS.find((known) => known === letter) ?? null;
    return {
      id,
      teamId: team,
      name: person ? `${person.FIRST_NAME} ${person.LAST_NAME}` : retrosheetId,
      number,
      bats: person?.BATS === 'B' ? 'S' : hand(person?.BATS),
      throws: hand(person?.THROWS),
      ratings: AVERAGE_RATINGS,
      notes: '',
      archived: false,
    };
  });
  const ownTeams = new Set(games.map(({ state }) => state.setup.ourTeamId));
  const createdAt = new Date(0).toISOString();
  const teams = [...rosterSizes.keys()].map((id): Team => ({
    id,
    name: id,
    isOwn: ownTeams.has(id),
    isSample: false,
    createdAt,
  }));
  return { teams, players };
}

/**
 * Returns the screen steps that score `gameId` as the home team, and the expected box score. With
 * `rulings`, the steps also enter the recorded RBI and earned runs as overrides.
 */
export function gameScript(gameId: string, { rulings = false } = {}) {
  const dir = seasonDir(Number(/\d{4}/.exec(gameId)?.[0]));
  const [recorded] = readSeason(dir, (row) => row.GAME_ID === gameId);
  if (!recorded) throw new Error(`${gameId} is not in ${dir}.`);
  const scored = scoreGame(recorded);
  const { game, steps } = rulings
    ? insertRulingSteps(scored, readRulings(dir).get(gameId))
    : scored;
  const lines = readByGame<string>(dir, 'expected/lines', new Set([gameId])).get(gameId) ?? [];
  return {
    setup: game.state.setup,
    ...rostersOf([dir], [game]),
    steps,
    game,
    expected: { game: recorded.row, lines },
  };
}

interface GameChoice {
  seasons: readonly number[];
  /** Only this team's games, from its side. Left out, any team's, each from the home side. */
  team?: string;
  /** The first so many, by date. */
  limit?: number;
  /** Enter the official scorer's RBI and earned runs as overrides. */
  rulings?: boolean;
}

/** Real games as the app would hold them, with their teams and players. */
export function realGames({ seasons, team, limit = Infinity, rulings = false }: GameChoice) {
  const dirs = seasons.map(seasonDir);
  const games: { id: string; game: Game }[] = [];
  const ourClub = (row: RecordedGame['row']) =>
    team ? CLUBS.find((club) => row[`${club}_TEAM_ID`] === team) : 'HOME';
  for (const dir of dirs) {
    const recordedRulings = rulings ? readRulings(dir) : null;
    for (const recorded of readSeason(dir, (row) => Boolean(ourClub(row)), limit - games.length)) {
      const scored = scoreGame(recorded, ourClub(recorded.row));
      games.push({
        id: recorded.id,
        game: applyRulings(scored, recordedRulings?.get(recorded.id)),
      });
    }
  }
  return {
    ...rostersOf(
      dirs,
      games.map(({ game }) => game),
    ),
    games,
  };
}
