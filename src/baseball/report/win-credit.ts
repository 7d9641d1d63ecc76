import { OUT } from '../bases/bases';
import type { LogEntry } from '../scoring/state';
import type { PlayerId, Side } from '../vocabulary';
import type { WinPoint } from './win-flow';

export const ROLES = ['batting', 'running', 'pitching'] as const;
type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  batting: 'Batting',
  running: 'Running',
  pitching: 'Pitching',
};

/** Win probability added: how far a player's plays moved his own team's chance of winning. */
export interface WinCredit extends Record<Role, number | null> {
  player: PlayerId;
  total: number;
}

/** A runner play belongs to whoever was put out on it, or else to all who moved. */
function runnersOf({ moves }: LogEntry): PlayerId[] {
  const putOut = moves.filter(({ to }) => to === OUT);
  const moved = moves.filter(({ from, to }) => from !== to);
  return (putOut.length > 0 ? putOut : moved).map(({ player }) => player);
}

function partOf(entry: LogEntry, side: Side): [Role, PlayerId[]] {
  if (entry.battingSide !== side) return ['pitching', [(entry.appearance ?? entry).pitcher]];
  return entry.appearance ? ['batting', [entry.appearance.batter]] : ['running', runnersOf(entry)];
}

/** One team's players, the most helpful first. Corrections and rulings are credited to nobody. */
export function winCredits(flow: readonly WinPoint[], side: Side): WinCredit[] {
  const credits = new Map<PlayerId, WinCredit>();
  const add = (player: PlayerId, role: Role, share: number) => {
    const nothing = { player, batting: null, running: null, pitching: null, total: 0 };
    const sofar = credits.get(player) ?? nothing;
    credits.set(player, {
      ...sofar,
      [role]: (sofar[role] ?? 0) + share,
      total: sofar.total + share,
    });
  };

  for (const { entry, change } of flow) {
    if (entry?.event.type !== 'play') continue;
    const [role, players] = partOf(entry, side);
    const gained = side === 'us' ? change : -change;
    for (const player of players) add(player, role, gained / players.length);
  }
  return [...credits.values()].sort((a, b) => b.total - a.total);
}
