import {
  BLANK_PLAYER,
  hasHittingEstimate,
  type Player,
  type PlayerDetails,
} from '../../baseball/player';
import { suggestRatings } from '../../baseball/tactics/suggest-ratings';
import type { LeagueLevel, TeamId } from '../../baseball/vocabulary';
import { nameKey } from './names';
import type { RosterEntry } from './roster';

/** What importing one entry would do to the team. */
export type RosterChange =
  { kind: 'added'; player: PlayerDetails } | { kind: 'updated' | 'unchanged'; player: Player };

/** Copies values from `entry` into the unset fields of `player`. Set fields are never replaced. */
function fillUnsetFields<Details extends PlayerDetails>(
  player: Details,
  entry: RosterEntry,
  level: LeagueLevel,
): Details {
  const suggestedRatings =
    entry.batting && !hasHittingEstimate(player) ? suggestRatings(entry.batting, level) : {};
  return {
    ...player,
    number: player.number ?? entry.number,
    bats: player.bats ?? entry.bats,
    throws: player.throws ?? entry.throws,
    ratings: { ...player.ratings, ...suggestedRatings },
  };
}

/** Pairs entries with players of the same name, those that also share a number first. */
function matchPlayers(entries: readonly RosterEntry[], players: readonly Player[]) {
  const matches = new Map<RosterEntry, Player>();
  let unmatched = players.map((player) => ({ player, key: nameKey(player.name) }));
  for (const needsSameNumber of [true, false]) {
    for (const entry of entries.filter((candidate) => !matches.has(candidate))) {
      const wanted = nameKey(entry.name);
      const match = unmatched.find(
        ({ player, key }) => key === wanted && (!needsSameNumber || player.number === entry.number),
      );
      if (!match) continue;
      matches.set(entry, match.player);
      unmatched = unmatched.filter((other) => other !== match);
    }
  }
  return matches;
}

/**
 * Returns one change per entry. `players` is the whole team, including archived players. Suggested
 * ratings are relative to `level`.
 */
export function mergeRoster(
  entries: readonly RosterEntry[],
  players: readonly Player[],
  level: LeagueLevel,
): RosterChange[] {
  const matches = matchPlayers(entries, players);
  return entries.map((entry) => {
    const existingPlayer = matches.get(entry);
    if (!existingPlayer) {
      const newPlayer = { ...BLANK_PLAYER, name: entry.name };
      return { kind: 'added', player: fillUnsetFields(newPlayer, entry, level) };
    }
    const player = fillUnsetFields(existingPlayer, entry, level);
    const isUnchanged = JSON.stringify(player) === JSON.stringify(existingPlayer);
    return { kind: isUnchanged ? 'unchanged' : 'updated', player };
  });
}

export const playersToSave = (
  changes: readonly RosterChange[],
  teamId: TeamId,
  newId: () => string,
): Player[] =>
  changes.flatMap((change) => {
    if (change.kind === 'added') return [{ ...change.player, id: newId(), teamId }];
    return change.kind === 'updated' ? [change.player] : [];
  });
