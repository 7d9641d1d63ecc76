import { z } from 'zod';
import { RUNS_PER_NINE_RANGE } from '../baseball/expectancy/scoring-level';
import { LEAGUE_LEVELS } from '../baseball/vocabulary';

/** Whose run scoring the expectancy tables are fitted to. */
const SCORING_LEVELS = ['mlb', 'league', 'typed', 'recorded'] as const;
export const ERA_INNINGS = [9, 7, 6] as const;
const THEMES = ['system', 'light', 'dark'] as const;
const PAPERS = ['a4', 'letter'] as const;

const { min, max } = RUNS_PER_NINE_RANGE;
const RUNS_RULE = `Type a number from ${min} to ${max}.`;

export const settingsSchema = z.object({
  leagueLevel: z.enum(LEAGUE_LEVELS),
  scoringLevel: z.enum(SCORING_LEVELS),
  /** Kept while another scoring level is chosen. */
  typedRunsPerNine: z.number(RUNS_RULE).min(min, RUNS_RULE).max(max, RUNS_RULE),
  eraInnings: z.literal(ERA_INNINGS),
  /** January is 1. */
  seasonFirstMonth: z.int().min(1).max(12),
  theme: z.enum(THEMES),
  paper: z.enum(PAPERS),
  lastBackupAt: z.iso.datetime({ offset: true }).nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  leagueLevel: 'hs',
  scoringLevel: 'mlb',
  typedRunsPerNine: 6,
  eraInnings: 9,
  seasonFirstMonth: 1,
  theme: 'system',
  paper: 'letter',
  lastBackupAt: null,
};
