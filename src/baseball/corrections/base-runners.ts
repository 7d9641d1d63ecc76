import type { GameState } from '../scoring/state';
import type { Base, PlayerId } from '../vocabulary';

export interface BaseRunner {
  base: Base;
  player: PlayerId;
}

export const getBaseRunners = ({ runners }: GameState): BaseRunner[] =>
  runners.map(({ base, player }) => ({ base, player }));

export const getPlayerOnBase = (runners: readonly BaseRunner[], base: Base) =>
  runners.find((runner) => runner.base === base)?.player ?? null;

/** A null `player` clears `base`. A `player` on another base swaps with the runner on `base`. */
export function setBaseRunner(
  runners: readonly BaseRunner[],
  base: Base,
  player: PlayerId | null,
): BaseRunner[] {
  const sourceBase = runners.find((runner) => runner.player === player)?.base;
  const replacedPlayer = getPlayerOnBase(runners, base);
  const result = runners.filter((runner) => runner.base !== base && runner.player !== player);
  if (player) result.push({ base, player });
  if (replacedPlayer && sourceBase && sourceBase !== base) {
    result.push({ base: sourceBase, player: replacedPlayer });
  }
  return result;
}

/** The batting side's order in reverse, from the previous batter back to the slot now due up. */
export function listPreviousBatters({ teams, battingSide }: GameState): PlayerId[] {
  const { lineup, dueUp } = teams[battingSide];
  return [...lineup.slice(dueUp), ...lineup.slice(0, dueUp)]
    .reverse()
    .flatMap(({ player }) => player ?? []);
}
