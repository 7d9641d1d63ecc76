import type { Base } from '../vocabulary';
import type { EventId, RunnerId } from './events';
import type { Runner } from './state';

/** How a play's moves name its own batter. */
export const BATTER: RunnerId = 'b';

/** The batter who reached base on that play. */
export const reachedOn = (play: EventId): RunnerId => `e${play}`;

/** The runner whom that correction put on that base. */
export const correctedOnto = (correction: EventId, base: Base): RunnerId =>
  `e${correction}b${base}`;

/** The tiebreak runner who started the half on that base. */
export const placedOn = (base: Base): RunnerId => `t${base}`;

export const runnerOn = (runners: readonly Runner[], base: Base) =>
  runners.find((runner) => runner.base === base) ?? null;

export const leadFirst = (a: { base: number }, b: { base: number }) => b.base - a.base;
