import { z } from 'zod';
import { daySchema } from '../day';
import { idSchema } from '../ids';
import { FIELD_POSITIONS, POSITIONS, SIDES, type Side } from '../vocabulary';
import { FULL_LINEUP, LONGEST_LINEUP, rulesSchema, type Rules } from './rules';

export const positionSchema = z.enum(POSITIONS).nullable();

const lineupSchema = z.object({
  batters: z
    .array(z.object({ player: idSchema, position: positionSchema }))
    .min(1)
    .max(LONGEST_LINEUP),
  /** He is among the batters too, unless a DH bats for him. */
  pitcher: idSchema,
  /** The player for whom the DH bats, if that is not the pitcher. */
  nonBattingFielder: idSchema.optional(),
});
export type Lineup = z.infer<typeof lineupSchema>;

export const setupSchema = z.object({
  date: daySchema,
  ourTeamId: idSchema,
  opponentTeamId: idSchema,
  /** Whether we bat last. */
  isHome: z.boolean(),
  lineups: z.object({ us: lineupSchema, them: lineupSchema }),
  rules: rulesSchema,
  showAdvice: z.boolean(),
});
export type Setup = z.infer<typeof setupSchema>;

interface SetupError {
  name:
    | 'sameTeam'
    | 'lineupSize'
    | 'repeatedBatter'
    | 'repeatedPosition'
    | 'noPitcher'
    | 'twoPitchers'
    | 'designatedHitter'
    | 'malformed';
  /** The lineup at fault, if one is. */
  side: Side | null;
  message: string;
}

export const hasRepeats = (items: readonly unknown[]) => new Set(items).size < items.length;

function sizeNeeded(size: number, { lineupSize }: Rules): string | null {
  if (lineupSize === 'nine') return size === FULL_LINEUP ? null : `${FULL_LINEUP}`;
  const most = lineupSize === 'short' ? FULL_LINEUP : LONGEST_LINEUP;
  return size >= 1 && size <= most ? null : `1 to ${most}`;
}

function lineupErrors({ lineups, rules }: Setup, side: Side): SetupError[] {
  const { batters, pitcher } = lineups[side];
  const errors: SetupError[] = [];
  const report = (name: SetupError['name'], fault: string) =>
    errors.push({ name, side, message: `${side === 'us' ? 'Our' : 'Their'} lineup ${fault}` });
  const playing = (position: string) => batters.filter((batter) => batter.position === position);

  const needed = sizeNeeded(batters.length, rules);
  if (needed) report('lineupSize', `needs ${needed} different batters. It has ${batters.length}.`);
  if (hasRepeats(batters.map(({ player }) => player))) {
    report('repeatedBatter', 'has the same player twice.');
  }
  const crowded = [...FIELD_POSITIONS, 'DH'].find((position) => playing(position).length > 1);
  if (crowded) report('repeatedPosition', `has two players at ${crowded}.`);
  if (!pitcher) report('noPitcher', 'needs a starting pitcher.');
  else if (playing('P').some(({ player }) => player !== pitcher)) {
    report('twoPitchers', 'has a player at P who is not the starting pitcher.');
  }
  if (rules.designatedHitter === 'none' && playing('DH').length > 0) {
    report('designatedHitter', 'has a DH, which these rules do not allow.');
  }
  return errors;
}

/** Everything that stops a game being played from this setup. Empty when it is sound. */
export function validateSetup(setup: Setup): SetupError[] {
  const errors = SIDES.flatMap((side) => lineupErrors(setup, side));
  if (setup.ourTeamId === setup.opponentTeamId) {
    errors.push({ name: 'sameTeam', side: null, message: 'A team cannot play itself.' });
  }
  if (errors.length === 0 && !setupSchema.safeParse(setup).success) {
    errors.push({ name: 'malformed', side: null, message: 'Check the date, teams and rules.' });
  }
  return errors;
}
