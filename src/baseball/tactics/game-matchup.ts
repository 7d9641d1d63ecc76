import { AVERAGE_RATINGS, type Player } from '../player';
import { benchOf } from '../scoring/eligibility';
import type { GameState, TacticCall } from '../scoring/state';
import { sumRecords, type Attempts, type PlayerRecord, type SparseRecord } from '../stats/record';
import type { LeagueLevel, PlayerId, Side, Situation } from '../vocabulary';
import { averageProfile } from './matchup';
import type { Matchup, Profile } from './types';

/** What was known before the first pitch. */
export interface Background {
  level: LeagueLevel;
  players: ReadonlyMap<PlayerId, Player>;
  /** Our active players, in the game or not. */
  roster: readonly PlayerId[];
  /** Records from every other game. */
  career: ReadonlyMap<PlayerId, PlayerRecord>;
  stealsAllowed: Attempts;
}

const recordOfCall = ({ tactic, outcome }: TacticCall): SparseRecord => ({
  tactics: { [tactic]: { successes: Number(outcome === 'success'), attempts: 1 } },
});

function playedToday({ teams, calls }: GameState, side: Side, id: PlayerId): SparseRecord[] {
  const batting = teams[side].batting[id];
  const pitching = teams[side].outings.find(({ pitcher }) => pitcher === id)?.line;
  const answered = calls.filter(({ player, outcome }) => player === id && outcome !== 'pending');
  return [...(batting || pitching ? [{ batting, pitching }] : []), ...answered.map(recordOfCall)];
}

function profileOf(state: GameState, known: Background, side: Side, id: PlayerId): Profile {
  const { ratings = AVERAGE_RATINGS, bats = null, throws = null } = known.players.get(id) ?? {};
  const before = known.career.get(id);
  const today = playedToday(state, side, id);
  const record = before && today.length === 0 ? before : sumRecords([before ?? {}, ...today]);
  return { id, ratings, bats, throws, record };
}

function stealsAllowedSoFar({ teams }: GameState, before: Attempts): Attempts {
  const total = { ...before };
  for (const { steals, caughtStealing } of Object.values(teams.us.batting)) {
    total.successes += steals;
    total.attempts += steals + caughtStealing;
  }
  return total;
}

function situationOf({ situation, setup }: GameState): Situation {
  const { tiebreak } = setup.rules;
  return tiebreak && situation.inning >= tiebreak.fromInning
    ? { ...situation, tiebreak }
    : situation;
}

/**
 * The matchup before the next pitch, with this game's own play added to every record. Null unless
 * one of our batters is up in a live game.
 */
export function matchupOf(state: GameState, known: Background): Matchup | null {
  const { status, battingSide, batter, onDeck, runners } = state;
  if (status !== 'live' || battingSide !== 'us' || batter === null) return null;

  const ours = (id: PlayerId) => profileOf(state, known, 'us', id);

  return {
    situation: situationOf(state),
    level: known.level,
    batter: ours(batter),
    onDeck: onDeck === null ? averageProfile('on-deck') : ours(onDeck),
    runners: Object.fromEntries(runners.map(({ base, player }) => [base, ours(player)])),
    bench: benchOf(state, 'us', known.roster).map(ours),
    pitcher: profileOf(state, known, 'them', state.pitcher),
    stealsAllowed: stealsAllowedSoFar(state, known.stealsAllowed),
  };
}
