import { z } from 'zod';

import { benefitStatusSchema } from '../content/benefitSchema';
import { isoDateSchema } from '../content/commonSchema';

const outcomeSchema = z.object({
  status: benefitStatusSchema,
  /** Whole euros; 0 without an amount. */
  amount: z.number(),
  failedCondition: z.string().nullable(),
});

const causeSchema = z.enum(['release', 'birthday', 'partner_birthday', 'child_age', 'calendar']);

/** The results as they were last checked. */
export const rightsSnapshotSchema = z.object({
  profileKey: z.string(),
  date: isoDateSchema,
  rulesetVersion: z.string(),
  outcomes: z.record(z.string(), outcomeSchema),
});

export const rightsUpdateSchema = z.object({
  code: z.string(),
  before: outcomeSchema,
  after: outcomeSchema,
  cause: causeSchema,
  /** The engine's wording of the condition that changed, if one did. */
  reason: z.string().nullable(),
});

export const upcomingRightSchema = z.object({
  code: z.string(),
  date: isoDateSchema,
  cause: causeSchema,
});

export type Outcome = z.infer<typeof outcomeSchema>;
export type ChangeCause = z.infer<typeof causeSchema>;
export type RightsSnapshot = z.infer<typeof rightsSnapshotSchema>;
export type RightsUpdate = z.infer<typeof rightsUpdateSchema>;
export type UpcomingRight = z.infer<typeof upcomingRightSchema>;
