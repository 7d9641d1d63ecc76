import { z } from 'zod';
import { DESTINATIONS } from '../bases/bases';
import { idSchema } from '../ids';
import { BASES, FIELD_POSITIONS, SIDES, TACTICS, VALUE_BASES } from '../vocabulary';
import { CAUSES, MISPLAYS, PITCH_CALLS, RESULTS } from './results';
import { LONGEST_LINEUP, MOST_INNINGS } from './rules';
import { positionSchema, setupSchema } from './setup';

export const MOST_ERRORS_ON_A_PLAY = 5;
export const MOST_RUNS = 199;
export const MOST_PITCHES = 400;

export const eventIdSchema = z.int().min(0).max(1_000_000);
export type EventId = number;

/**
 * A runner is named by what put him on base, so that a play still finds him after an earlier one
 * is edited. See `runners.ts`.
 */
export type RunnerId = string;
const runnerId = z.string().regex(/^[a-z0-9]{1,12}$/);

/** A place in the batting order, from 0. */
const slot = z.int().min(0).lt(LONGEST_LINEUP);
const side = z.enum(SIDES);
const flag = z.literal(true).optional();

const event = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({
    id: eventIdSchema,
    /** Its half-inning: 0 is the top of the first, 1 the bottom. */
    frame: z
      .int()
      .min(0)
      .lt(2 * MOST_INNINGS),
    type: z.literal(type),
    ...shape,
  });

const moveSchema = z.object({
  runner: runnerId,
  to: z.literal(DESTINATIONS),
  cause: z.enum(CAUSES),
  misplay: z.enum(MISPLAYS).optional(),
  /** The scorer's rulings on a run. Left out, rules 9.04 and 9.16 decide. */
  rbi: z.boolean().optional(),
  earned: z.boolean().optional(),
  chargedTo: idSchema.optional(),
});
export type Move = z.infer<typeof moveSchema>;

const playSchema = z.object({
  result: z.enum(RESULTS),
  /** A runner with no move holds his base. */
  moves: z.array(moveSchema).max(BASES.length + 1),
  errors: z.int().min(1).max(MOST_ERRORS_ON_A_PLAY).optional(),
  fielder: z.enum(FIELD_POSITIONS).optional(),
  bunt: flag,
  /** No pitch was thrown, though the result usually has one: a walk on an automatic ball. */
  noPitch: flag,
  /** The runs crossed before the third out, which was not a force (rule 5.08(a)). */
  runsBeforeOut: flag,
});
export type Play = z.infer<typeof playSchema>;

const lineupChangeSchema = z.object({
  /** Null for a player who does not bat. One past the last slot adds a batter. */
  slot: slot.nullable(),
  /** Null leaves the slot empty. */
  player: idSchema.nullable(),
  /** `P` makes him the pitcher. */
  position: positionSchema,
});
export type LineupChange = z.infer<typeof lineupChangeSchema>;

const runs = z.int().min(0).max(MOST_RUNS);

/** Each field states how things stand, and one left out stays as it is. */
const correctionSchema = z.object({
  balls: z.int().min(0).max(3).optional(),
  strikes: z.int().min(0).max(2).optional(),
  outs: z.int().min(0).max(2).optional(),
  /** Everyone on base. */
  runners: z
    .array(z.object({ base: z.literal(BASES), player: idSchema }))
    .max(BASES.length)
    .optional(),
  score: z.object({ us: runs, them: runs }).partial().optional(),
  /** The slot now batting. The order carries on from it. */
  slot: slot.optional(),
  /** The pitch count of the pitcher on the mound. */
  pitches: z.int().min(0).max(MOST_PITCHES).optional(),
  endHalf: flag,
  /** With `endHalf`: a limit on runs per inning ended the half, so its other outs were not made. */
  runLimit: flag,
});
export type Correction = z.infer<typeof correctionSchema>;

const chance = z.number().min(0).max(1);

/** What the advisor showed when a tactic was called. Later games do not change it. */
const adviceShownSchema = z.object({
  basis: z.enum(VALUE_BASES),
  /** The available tactics: share out of 100, and gain in runs or in chance of winning. */
  tactics: z.partialRecord(
    z.enum(TACTICS),
    z.object({ share: z.number().min(0).max(100), gain: z.number().min(-100).max(100) }),
  ),
  /** The top tactics, when they were too close to matter. */
  tooClose: z.array(z.enum(TACTICS)).max(TACTICS.length).optional(),
  /** Of the tactic called. */
  successChance: chance.nullable(),
  re: z.number().min(0).max(100),
  we: chance,
});
export type AdviceShown = z.infer<typeof adviceShownSchema>;

const CALL_OUTCOMES = ['pending', 'success', 'fail'] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

/**
 * `ended` is the plain "End game", with no reason given. `reverted` is a called game whose score
 * reverts to the last complete inning.
 */
export const END_REASONS = [
  'ended',
  'runRule',
  'tie',
  'timeLimit',
  'called',
  'reverted',
  'forfeit',
] as const;
export type EndReason = (typeof END_REASONS)[number];

/** A pitcher, null for nobody, or left out to let the rules decide. */
const decision = idSchema.nullable().optional();
const decisionOverridesSchema = z.object({ win: decision, loss: decision, save: decision });
export type DecisionOverrides = z.infer<typeof decisionOverridesSchema>;

export const eventSchema = z.discriminatedUnion('type', [
  event('setup', { setup: setupSchema }),
  event('start', {}),
  event('pitch', { call: z.enum(PITCH_CALLS) }),
  event('play', playSchema.shape),
  event('substitution', {
    side,
    changes: z
      .array(lineupChangeSchema)
      .min(1)
      .max(2 * LONGEST_LINEUP),
  }),
  // Another player runs in a runner's place, and the lineup stays as it is.
  event('standIn', { role: z.enum(['courtesy', 'tiebreak']), runner: runnerId, player: idSchema }),
  // The turn of an empty slot, taken as an out.
  event('emptySlot', {}),
  event('correction', correctionSchema.shape),
  event('call', {
    tactic: z.enum(TACTICS),
    player: idSchema,
    shown: adviceShownSchema,
    outcome: z.enum(CALL_OUTCOMES),
  }),
  event('end', { reason: z.enum(END_REASONS), winner: side.optional() }),
  event('suspend', {}),
  event('resume', { date: setupSchema.shape.date.optional() }),
  event('playOn', {}),
  event('decisions', decisionOverridesSchema.shape),
]);
export type GameEvent = z.infer<typeof eventSchema>;
export type EventOf<Type extends GameEvent['type']> = Extract<GameEvent, { type: Type }>;

type Unplaced<Event> = Event extends unknown ? Omit<Event, 'id' | 'frame'> : never;

/** An event that has not yet been given its place in a game. */
export type EventBody = Unplaced<GameEvent>;
