import { z } from 'zod';

/** Ids become part of storage keys, so they are held to characters that mean nothing to SQL. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,64}$/, 'An id holds only letters, digits and hyphens.');
