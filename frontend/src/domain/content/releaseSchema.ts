import { z } from 'zod';

import { benefitSchema } from './benefitSchema';
import { identifierSchema, isoDateSchema, textSchema } from './commonSchema';
import { formTemplateSchema } from './formSchema';
import { parameterSchema, ruleGroupSchema } from './ruleSchema';
import { dailyQuestionSchema, factSheetSchema, searchListSchema } from './sheetSchema';

export const SCHEMA_VERSION = 1;

/** Each section maps an item's id to the content of `content/<directory>/<id>.json`. */
export const SECTION_DIRECTORIES = {
  parameters: 'parameters',
  ruleGroups: 'rules',
  benefits: 'benefits',
  sheets: 'sheets',
  dailyQuestions: 'daily_questions',
  forms: 'forms',
  searchLists: 'search',
} as const;

export const releaseSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  rulesetVersion: textSchema,
  rulesetDate: isoDateSchema,
  publishedAt: z.iso.datetime({ offset: true }),
  parameters: z.record(identifierSchema, parameterSchema),
  ruleGroups: z.record(identifierSchema, ruleGroupSchema),
  benefits: z.record(identifierSchema, benefitSchema),
  sheets: z.record(identifierSchema, factSheetSchema),
  dailyQuestions: z.record(identifierSchema, dailyQuestionSchema),
  forms: z.record(identifierSchema, formTemplateSchema),
  searchLists: z.record(identifierSchema, searchListSchema),
});

export type Release = z.infer<typeof releaseSchema>;
export type SectionName = keyof typeof SECTION_DIRECTORIES;
