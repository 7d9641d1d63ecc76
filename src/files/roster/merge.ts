import { BLANK_PLAYER, type Player, type PlayerDetails } from '../../baseball/player';
import type { TeamId } from '../../baseball/vocabulary';
import { nameKey } from './names';
import type { RosterEntry } from './roster';

/** What importing one entry would do to the team. */
export type RosterChange =
  { kind: 'added'; player: PlayerDetails } | { kind: 'updated' | 'unchanged'; player: Player };

/** The entry fills what is blank. It never replaces what the coach has set. */
function filledIn<Known extends PlayerDetails>(player: Known, entry: RosterEntry): Known {
  return {
    ...player,
    number: player.number ?? entry.number,
    bats: player.bats ?? entry.bats,
    throws: player.throws ?? entry.throws,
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

/** One change for each entry. `players` is the whole team, the archived included. */
export function mergeRoster(
  entries: readonly RosterEntry[],
  players: readonly Player[],
): RosterChange[] {
  const matches = matchPlayers(entries, players);
  return entries.map((entry) => {
    const known = matches.get(entry);
    if (!known)
      return { kind: 'added', player: filledIn({ ...BLANK_PLAYER, name: entry.name }, entry) };
    const player = filledIn(known, entry);
    const isSame = JSON.stringify(player) === JSON.stringify(known);
    return { kind: isSame ? 'unchanged' : 'updated', player };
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
