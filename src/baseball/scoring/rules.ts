import { z } from 'zod';
import { LOADED, maskOf } from '../bases/bases';
import { PITCH_LIMIT_PRESETS, pitchLimitSchema } from '../pitching/pitch-limit';

export const MOST_SCHEDULED_INNINGS = 12;
export const MOST_INNINGS = 50;
export const FULL_LINEUP = 9;
export const LONGEST_LINEUP = 30;
export const MOST_RUN_RULES = 5;
export const LARGEST_RUN_RULE = 99;

const inning = z.int().min(1).max(MOST_INNINGS);

/** Exactly nine; nine or fewer; or any length, with batters joining as they arrive. */
const LINEUP_SIZES = ['nine', 'short', 'everyone'] as const;

/** Who may come back after leaving: nobody; a starter, once and in his own slot; or anyone. */
const REENTRY_RULES = ['none', 'startersOnce', 'free'] as const;

/** Whom a designated hitter may bat for. */
const DH_RULES = ['none', 'pitcher', 'anyFielder'] as const;

export const rulesSchema = z.object({
  innings: z.int().min(1).max(MOST_SCHEDULED_INNINGS),
  /** A lead of `lead` after `afterInning` innings offers to end the game. */
  runRules: z
    .array(z.object({ lead: z.int().min(1).max(LARGEST_RUN_RULE), afterInning: inning }))
    .max(MOST_RUN_RULES),
  /** From `fromInning`, each half starts with the previous batters on `bases` (a mask). */
  tiebreak: z
    .object({ fromInning: inning, bases: z.int().min(1).max(LOADED), outs: z.int().min(0).max(2) })
    .nullable(),
  /** Whether a game level after its last inning is offered as a tie. */
  ties: z.boolean(),
  reentry: z.enum(REENTRY_RULES),
  courtesyRunners: z.boolean(),
  designatedHitter: z.enum(DH_RULES),
  lineupSize: z.enum(LINEUP_SIZES),
  /** Whether a vacated slot is an out when its turn comes. Otherwise it is skipped. */
  emptySlotIsOut: z.boolean(),
  pitchLimit: pitchLimitSchema,
});
export type Rules = z.infer<typeof rulesSchema>;

export const STANDARD_RULES: Rules = {
  innings: 9,
  runRules: [],
  tiebreak: null,
  ties: false,
  reentry: 'none',
  courtesyRunners: false,
  designatedHitter: 'pitcher',
  lineupSize: 'nine',
  emptySlotIsOut: false,
  pitchLimit: PITCH_LIMIT_PRESETS.ages17to18.limit,
};

const preset = (name: string, differences: Partial<Rules>) => ({
  name,
  rules: { ...STANDARD_RULES, ...differences },
});

/** Starting points: leagues vary, and every value can be edited. */
export const RULE_PRESETS = {
  standard: preset('Standard', {}),
  usHighSchool: preset('US high school', {
    innings: 7,
    runRules: [{ lead: 10, afterInning: 5 }],
    reentry: 'startersOnce',
    courtesyRunners: true,
    designatedHitter: 'anyFielder',
    emptySlotIsOut: true,
  }),
  usCollege: preset('US college', {
    runRules: [{ lead: 10, afterInning: 7 }],
    pitchLimit: PITCH_LIMIT_PRESETS.ages19to22.limit,
  }),
  japaneseHighSchool: preset('Japanese high school', {
    runRules: [
      { lead: 10, afterInning: 5 },
      { lead: 7, afterInning: 7 },
    ],
    tiebreak: { fromInning: 10, bases: maskOf([1, 2]), outs: 0 },
    pitchLimit: PITCH_LIMIT_PRESETS.weekly500.limit,
  }),
  recreational: preset('Recreational', {
    innings: 7,
    ties: true,
    reentry: 'free',
    courtesyRunners: true,
    designatedHitter: 'anyFielder',
    lineupSize: 'everyone',
    pitchLimit: PITCH_LIMIT_PRESETS.none.limit,
  }),
};
