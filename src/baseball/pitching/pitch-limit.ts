import { z } from 'zod';

export const HIGHEST_PITCH_LIMIT = 2000;
export const MOST_LIMITED_DAYS = 7;

const pitches = z.int().min(1).max(HIGHEST_PITCH_LIMIT);

/** A league's limits on one pitcher. Null, or an empty list, turns that limit off. */
export const pitchLimitSchema = z.object({
  daily: pitches.nullable(),
  /** The most pitches in a day that need 0, 1, 2… days' rest. Beyond the last, one day more. */
  restThresholds: z.array(pitches).max(MOST_LIMITED_DAYS),
  /** The most pitches in any seven days. */
  weekly: pitches.nullable(),
  /** The most days in a row on which he may pitch. */
  daysInARow: z.int().min(1).max(MOST_LIMITED_DAYS).nullable(),
});
export type PitchLimit = z.infer<typeof pitchLimitSchema>;

const NO_LIMIT: PitchLimit = { daily: null, restThresholds: [], weekly: null, daysInARow: null };

const pitchSmart = (daily: number, restThresholds: number[]): PitchLimit => ({
  ...NO_LIMIT,
  daily,
  restThresholds,
  daysInARow: 2,
});

export const PITCH_LIMIT_PRESETS = {
  none: { name: 'No limit', limit: NO_LIMIT },
  ages13to14: { name: 'Pitch Smart 13–14', limit: pitchSmart(95, [20, 35, 50, 65]) },
  ages15to16: { name: 'Pitch Smart 15–16', limit: pitchSmart(95, [30, 45, 60, 75]) },
  ages17to18: { name: 'Pitch Smart 17–18', limit: pitchSmart(105, [30, 45, 60, 80]) },
  ages19to22: { name: 'Pitch Smart 19–22', limit: pitchSmart(120, [30, 45, 60, 80, 105]) },
  weekly500: { name: '500 in seven days', limit: { ...NO_LIMIT, weekly: 500 } },
} satisfies Record<string, { name: string; limit: PitchLimit }>;
