import { z } from 'zod';
import { idSchema } from './ids';

export const teamSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1, 'Give the team a name.').max(80, 'Keep it to 80 characters.'),
  isOwn: z.boolean(),
  /** Part of the made-up season. Sample teams play only each other, so they can be removed whole. */
  isSample: z.boolean(),
  createdAt: z.iso.datetime({ offset: true }),
});
export type Team = z.infer<typeof teamSchema>;
