import { occupiedBases } from '../../../baseball/bases/bases';
import { AVERAGE_RATINGS, type Player, type Ratings } from '../../../baseball/player';
import { emptyRecord } from '../../../baseball/stats/record';
import type { TeamTotals } from '../../../baseball/stats/team-totals';
import type { Matchup, Profile } from '../../../baseball/tactics/types';
import type {
  BaseMask,
  LeagueLevel,
  PlayerId,
  Situation,
  TeamId,
} from '../../../baseball/vocabulary';

export type TeamRole = 'batting' | 'fielding';

interface Part {
  name: string;
  team: TeamRole;
  /** The ratings that bear on the advice. */
  ratings: readonly (keyof Ratings)[];
  hand?: 'bats' | 'throws';
}

const hitter = (name: string): Part => ({
  name,
  team: 'batting',
  ratings: ['contact', 'power', 'speed'],
  hand: 'bats',
});
const runner = (name: string): Part => ({ name, team: 'batting', ratings: ['speed'] });

export type Role = 'batter' | 'onDeck' | 'runner1' | 'runner2' | 'runner3' | 'bench' | 'pitcher';

export const PARTS: Record<Role, Part> = {
  batter: hitter('Batter'),
  onDeck: hitter('On deck'),
  runner1: runner('Runner on 1st'),
  runner2: runner('Runner on 2nd'),
  runner3: runner('Runner on 3rd'),
  bench: hitter('Bench bat'),
  pitcher: { name: 'Pitcher', team: 'fielding', ratings: ['stuff', 'control'], hand: 'throws' },
};

/** Someone from a roster or, with no `playerId`, one made up from the ratings and hands. */
export interface Actor extends Pick<Player, 'ratings' | 'bats' | 'throws'> {
  playerId: PlayerId | null;
}

/** Who plays on the what-if board. */
export interface Cast {
  /** Null follows Settings. */
  level: LeagueLevel | null;
  teams: Record<TeamRole, TeamId | null>;
  actors: Partial<Record<Role, Actor>>;
}

export const AVERAGE_CAST: Cast = {
  level: null,
  teams: { batting: null, fielding: null },
  actors: {},
};

const AVERAGE_ACTOR: Actor = { playerId: null, ratings: AVERAGE_RATINGS, bats: null, throws: null };

export const actorIn = (cast: Cast, role: Role) => cast.actors[role] ?? AVERAGE_ACTOR;

export const rolesFor = (bases: BaseMask): Role[] => [
  'batter',
  ...occupiedBases(bases)
    .reverse()
    .map((base) => `runner${base}` as const),
  'onDeck',
  'bench',
  'pitcher',
];

/** Undefined for a made-up player, and for one who is not on the team now chosen. */
export function rosterPlayerIn(cast: Cast, role: Role, players: ReadonlyMap<PlayerId, Player>) {
  const { playerId } = actorIn(cast, role);
  const player = playerId === null ? undefined : players.get(playerId);
  return player?.teamId === cast.teams[PARTS[role].team] ? player : undefined;
}

interface Scorebook {
  level: LeagueLevel;
  players: ReadonlyMap<PlayerId, Player>;
  totals: Record<TeamRole, TeamTotals | undefined>;
}

/** A made-up player has the name of his part for an id. */
export function castMatchup(
  situation: Situation,
  cast: Cast,
  { level, players, totals }: Scorebook,
): Matchup {
  function profileOf(role: Role): Profile {
    const { name, team } = PARTS[role];
    const player = rosterPlayerIn(cast, role, players);
    const { ratings, bats, throws } = player ?? actorIn(cast, role);
    const id = player?.id ?? name;
    return { id, ratings, bats, throws, record: totals[team]?.players.get(id) ?? emptyRecord() };
  }
  const { steals = 0, caughtStealing = 0 } = totals.fielding?.against.batting ?? {};

  return {
    situation,
    level,
    batter: profileOf('batter'),
    onDeck: profileOf('onDeck'),
    runners: Object.fromEntries(
      occupiedBases(situation.bases).map((base) => [base, profileOf(`runner${base}`)]),
    ),
    bench: [profileOf('bench')],
    pitcher: profileOf('pitcher'),
    stealsAllowed: { successes: steals, attempts: steals + caughtStealing },
  };
}
