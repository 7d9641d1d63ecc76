import { BLANK_PLAYER, type Player } from '../../baseball/player';
import { play, type SetupOverrides } from '../../baseball/scoring/testing/play';
import type { Team } from '../../baseball/team';
import type { DataSet, RecordedGame } from '../data-set';

export const team = (id: string, name: string, rest: Partial<Team> = {}): Team => ({
  id,
  name,
  isOwn: false,
  isSample: false,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...rest,
});

export const player = (id: string, teamId: string, name = `Player ${id}`): Player => ({
  ...BLANK_PLAYER,
  id,
  teamId,
  name,
});

const roster = (prefix: string, teamId: string) =>
  [1, 2, 3, 4, 5, 6, 7, 8, 9, 'P', 'Bench'].map((suffix) => player(`${prefix}${suffix}`, teamId));

/** The two teams of the engine's `testSetup`, each with one player on the bench. */
export const league = (...games: RecordedGame[]): DataSet => ({
  teams: [team('our-team', 'Herons', { isOwn: true }), team('their-team', 'Millers')],
  players: [...roster('us', 'our-team'), ...roster('them', 'their-team')],
  games,
});

export const recorded = (id: string, script = '', setup?: SetupOverrides): RecordedGame => ({
  id,
  journal: play(script, setup).journal,
});

/** One inning that we win 2–0: `us1` singles and steals, and `us2` homers. */
export const shortWin = (id: string, date = '2027-04-17') =>
  recorded(id, '1B SB HR K*3 GO*3', { date, rules: { innings: 1 } });

/** Copies of one nine-inning game of ordinary length, over the months of a year. */
export function manyGames(count: number): RecordedGame[] {
  const half = 'b s f b 1B b s s K b b s FO b s f f LO ';
  const months = ['04', '05', '06'].map(
    (month) => play(`HR ${half.repeat(18)}`, { date: `2026-${month}-10` }).journal,
  );
  return Array.from({ length: count }, (_, index) => ({
    id: `game-${index}`,
    journal: months[index % months.length] ?? [],
  }));
}
