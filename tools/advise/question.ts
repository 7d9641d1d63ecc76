import { z } from 'zod';
import {
  BALLS_FOR_WALK,
  LOADED,
  OUTS_PER_HALF,
  STRIKES_FOR_OUT,
} from '../../src/baseball/bases/bases';
import { RUNS_PER_NINE_RANGE } from '../../src/baseball/expectancy/scoring-level';
import { AVERAGE_RATING, ratingsSchema } from '../../src/baseball/player';
import { HALVES, LEAGUE_LEVELS, TACTICS } from '../../src/baseball/vocabulary';

const below = (limit: number) => z.int().min(0).lt(limit).default(0);

const batter = z
  .strictObject(ratingsSchema.pick({ contact: true, power: true, speed: true }).shape)
  .partial();

const attempts = z
  .tuple([z.int().min(0), z.int().min(0)])
  .refine(([successes, tries]) => successes <= tries, 'More successes than attempts')
  .transform(([successes, tries]) => ({ successes, attempts: tries }));

const questionSchema = z.strictObject({
  innings: z.int().min(1).max(12).default(9),
  inning: z.int().min(1).default(1),
  half: z.enum(HALVES).default('top'),
  outs: below(OUTS_PER_HALF),
  bases: below(LOADED + 1),
  balls: below(BALLS_FOR_WALK),
  strikes: below(STRIKES_FOR_OUT),
  lead: z.int().default(0),
  level: z.enum(['mlb', ...LEAGUE_LEVELS]).default('mlb'),
  runsPerNine: z
    .number()
    .min(RUNS_PER_NINE_RANGE.min)
    .max(RUNS_PER_NINE_RANGE.max)
    .nullable()
    .default(null),
  batter: batter.default({}),
  onDeck: batter.default({}),
  runnerSpeed: ratingsSchema.shape.speed.default(AVERAGE_RATING),
  bench: z.array(batter).default([]),
  record: z.partialRecord(z.enum(TACTICS), attempts).default({}),
});
export type Question = z.infer<typeof questionSchema>;

/** Throws an error that names each field at fault. */
export function readQuestion(line: string): Question {
  const result = questionSchema.safeParse(JSON.parse(line));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
  throw new Error(faults.join('; '));
}
