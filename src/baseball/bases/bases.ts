import { BASES, type Base, type BaseMask } from '../vocabulary';

export const OUTS_PER_HALF = 3;
export const BALLS_FOR_WALK = 4;
export const STRIKES_FOR_OUT = 3;

/** Where a runner ends a play: out, on a base, or across the plate. */
export const OUT = 0;
export const HOME = 4;
export const DESTINATIONS = [OUT, ...BASES, HOME] as const;
export type Destination = (typeof DESTINATIONS)[number];

/** Where a runner starts a play. The batter starts at the plate. */
export const PLATE = 0;
export type Origin = typeof PLATE | Base;

export const EMPTY: BaseMask = 0;
export const LOADED: BaseMask = 7;
export const BASE_MASKS: readonly BaseMask[] = [0, 1, 2, 3, 4, 5, 6, 7];

const bit = (base: Base) => 1 << (base - 1);

export const isBase = (place: number): place is Base => place >= 1 && place < HOME;
export const isOccupied = (bases: BaseMask, base: Base) => (bases & bit(base)) !== 0;
export const withRunner = (bases: BaseMask, base: Base): BaseMask => bases | bit(base);
export const maskOf = (occupied: readonly Base[]): BaseMask => occupied.reduce(withRunner, EMPTY);

/** Lead runner first. */
export const occupiedBases = (bases: BaseMask): Base[] =>
  BASES.filter((base) => isOccupied(bases, base)).reverse();

export const runnerCount = (bases: BaseMask) => occupiedBases(bases).length;
export const leadBase = (bases: BaseMask): Base | null => occupiedBases(bases)[0] ?? null;

/** The place `count` bases on from `from`, stopping at home. */
export const basesOn = (from: number, count: number): Destination =>
  DESTINATIONS[from + count] ?? HOME;

/** Whether the runner on `base` must run when the batter does: every base behind him is taken. */
export const isForced = (bases: BaseMask, base: Base) =>
  BASES.every((behind) => behind > base || isOccupied(bases, behind));

export interface Advance {
  bases: BaseMask;
  runs: number;
}

/** The batter is awarded first, and only the runners whom he forces move up. */
export function forceAdvance(bases: BaseMask): Advance {
  const open = BASES.find((base) => !isOccupied(bases, base));
  return open ? { bases: withRunner(bases, open), runs: 0 } : { bases, runs: 1 };
}

/** Sends each runner where `destinationOf` says. The batter is the caller's to add. */
export function moveRunners(bases: BaseMask, destinationOf: (from: Base) => Destination): Advance {
  const destinations = occupiedBases(bases).map(destinationOf);
  return {
    bases: maskOf(destinations.filter(isBase)),
    runs: destinations.filter((to) => to === HOME).length,
  };
}
