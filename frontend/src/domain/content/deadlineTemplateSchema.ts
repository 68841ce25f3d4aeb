import { z } from 'zod';

import { FIELD_NAMES, getField } from '../profile/registry';
import { identifierSchema, isoDateSchema, textSchema } from './commonSchema';

const DATE_FIELD_NAMES = FIELD_NAMES.filter(name => getField(name).type === 'date');

const templateBaseSchema = z.object({
  id: identifierSchema,
  /** The action to take, such as « Faire la déclaration trimestrielle ». */
  label: textSchema,
  /** The index, in `procedureSteps`, of the step that meets this deadline. */
  stepIndex: z.int().nonnegative().optional(),
});

/** A deadline that starting a procedure proposes to the user. */
export const deadlineTemplateSchema = z.discriminatedUnion('kind', [
  templateBaseSchema.extend({ kind: z.literal('fixed'), date: isoDateSchema }),
  templateBaseSchema.extend({ kind: z.literal('month_end') }),
  templateBaseSchema.extend({
    kind: z.literal('yearly'),
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
  }),
  templateBaseSchema.extend({
    kind: z.literal('after_event'),
    /** Names the date that the user supplies, such as « Date du déménagement ». */
    eventLabel: textSchema,
    /** The profile field that holds this date, so that it is not asked twice. */
    eventField: z.enum(DATE_FIELD_NAMES).optional(),
    /** Counts `offset` from the first day of the event's month. */
    isFromMonthStart: z.boolean().optional(),
    /** Negative for a deadline that precedes the event. */
    offset: z.object({ months: z.int().optional(), days: z.int().optional() }),
    repeatEveryMonths: z.int().positive().optional(),
  }),
]);

export type DeadlineTemplate = z.infer<typeof deadlineTemplateSchema>;
