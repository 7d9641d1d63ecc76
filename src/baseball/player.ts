import { z } from 'zod';
import { idSchema } from './ids';
import { BATTING_HANDS, THROWING_HANDS } from './vocabulary';

export const AVERAGE_RATING = 3;
const rating = z.int().min(1).max(5);

/** A coach's estimate of a player against his league. Recorded play takes over from it. */
export const ratingsSchema = z.object({
  contact: rating,
  power: rating,
  speed: rating,
  /** As a pitcher: how hard he is to hit. */
  stuff: rating,
  /** As a pitcher: how well he finds the zone. */
  control: rating,
});
export type Ratings = z.infer<typeof ratingsSchema>;

export const AVERAGE_RATINGS: Ratings = {
  contact: AVERAGE_RATING,
  power: AVERAGE_RATING,
  speed: AVERAGE_RATING,
  stuff: AVERAGE_RATING,
  control: AVERAGE_RATING,
};

const NUMBER_RULE = 'Use a whole number from 0 to 999.';

export const playerSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  name: z.string().trim().min(1, 'Give the player a name.').max(80, 'Keep it to 80 characters.'),
  number: z.int(NUMBER_RULE).min(0, NUMBER_RULE).max(999, NUMBER_RULE).nullable(),
  bats: z.enum(BATTING_HANDS).nullable(),
  throws: z.enum(THROWING_HANDS).nullable(),
  ratings: ratingsSchema,
  notes: z.string().max(4000, 'Keep the notes to 4,000 characters.'),
  archived: z.boolean(),
});
export type Player = z.infer<typeof playerSchema>;

export type PlayerDetails = Omit<Player, 'id' | 'teamId'>;

/** A player of whom nothing is known yet. */
export const BLANK_PLAYER: PlayerDetails = {
  name: '',
  number: null,
  bats: null,
  throws: null,
  ratings: AVERAGE_RATINGS,
  notes: '',
  archived: false,
};

export const hasHittingEstimate = ({ ratings }: Pick<Player, 'ratings'>) =>
  [ratings.contact, ratings.power, ratings.speed].some((rating) => rating !== AVERAGE_RATING);
