import { z } from 'zod';

import {
  categorySchema,
  identifierSchema,
  isoDateSchema,
  sourceSchema,
  textSchema,
} from './commonSchema';

export const factSheetSchema = z.object({
  title: textSchema,
  category: categorySchema,
  /** Markdown: a short answer, then one `##` section per question. `{name}` inserts a value. */
  body: textSchema,
  sources: z.array(sourceSchema).min(1),
  /** Date of the official sources that the text was written from. */
  sourcesDate: isoDateSchema,
  /** Null until an editor has reviewed the sheet. */
  reviewedAt: isoDateSchema.nullable(),
  keywords: z.array(textSchema),
  sampleQuestions: z.array(textSchema),
  relatedSheetIds: z.array(identifierSchema),
  benefitCodes: z.array(identifierSchema),
  claimType: z.enum(['deposit', 'bank_fees', 'cdd_bonus']).optional(),
});

export const dailyQuestionSchema = z.object({
  /** Null for a question that only takes part in the rotation. */
  date: isoDateSchema.nullable(),
  prompt: textSchema,
  choices: z.array(textSchema).min(2).max(4),
  correctIndex: z.int().nonnegative(),
  explanation: textSchema,
  sheetId: identifierSchema,
});

/** Editor-kept vocabulary of the assistant and of the sheet search. */
export const searchListSchema = z.object({
  title: textSchema,
  /** A term as users type it, mapped to the words that the sheets use. */
  synonyms: z.record(textSchema, textSchema).optional(),
  /** Topics that no sheet covers. */
  exclusions: z.array(textSchema).optional(),
  /** A sheet id, mapped to more questions that the sheet answers. */
  questions: z.record(identifierSchema, z.array(textSchema)).optional(),
});

export type FactSheet = z.infer<typeof factSheetSchema>;
export type DailyQuestion = z.infer<typeof dailyQuestionSchema>;
