import { z } from 'zod';

import { identifierSchema, isoDateSchema, textSchema } from './commonSchema';

const templateBaseSchema = z.object({
  id: identifierSchema,
  /** The action to take, such as « Faire la déclaration trimestrielle ». */
  label: textSchema,
});

/** A deadline that starting a procedure proposes to the user. */
export const deadlineTemplateSchema = z.discriminatedUnion('kind', [
  templateBaseSchema.extend({ kind: z.literal('fixed'), date: isoDateSchema }),
  templateBaseSchema.extend({
    kind: z.literal('yearly'),
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
  }),
  templateBaseSchema.extend({
    kind: z.literal('after_event'),
    /** Names the date that the user supplies, such as « Date du déménagement ». */
    eventLabel: textSchema,
    /** Negative for a deadline that precedes the event. */
    offset: z.object({ months: z.int().optional(), days: z.int().optional() }),
    repeatEveryMonths: z.int().positive().optional(),
  }),
]);

export type DeadlineTemplate = z.infer<typeof deadlineTemplateSchema>;
