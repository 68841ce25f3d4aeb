import { z } from 'zod';

const emailSchema = z
  .email({ pattern: z.regexes.html5Email })
  .max(254)
  .regex(/\.[^.@]{2,}$/);

/** Returns the address as the server stores it, or null if `text` is not one. */
export const parseEmail = (text: string): string | null =>
  emailSchema.safeParse(text.trim().toLowerCase()).data ?? null;
