import { z } from 'zod';

import {
  categorySchema,
  httpsUrlSchema,
  identifierSchema,
  isoDateSchema,
  sourceSchema,
  textSchema,
} from './commonSchema';
import { deadlineTemplateSchema } from './deadlineTemplateSchema';
import { ruleSchema } from './ruleSchema';

export const benefitStatusSchema = z.enum(['eligible', 'maybe', 'not_eligible', 'unavailable']);

/** The profile values that a copy row or an official form can show. */
export const answerKeySchema = z.enum([
  'birthName',
  'firstNames',
  'fullName',
  'birthDate',
  'addressLine',
  'postcode',
  'city',
  'fullAddress',
  'familyStatus',
  'householdSize',
  'childCount',
  'housingStatus',
  'monthlyRent',
  'employment',
  'monthlyNetIncome',
  'partnerBirthDate',
  'partnerEmployment',
  'partnerIncome',
  'monthlyChildSupport',
  'parentsAnnualIncome',
  'referenceTaxIncome',
]);

const scenarioSchema = z.object({
  name: textSchema,
  date: isoDateSchema,
  profile: z.record(z.string(), z.unknown()),
  expected: z.object({
    status: benefitStatusSchema,
    amount: z.number().optional(),
    variant: z.string().optional(),
  }),
});

export const benefitSchema = z.object({
  title: textSchema,
  summary: textSchema,
  payer: textSchema,
  category: categorySchema,
  minEngineVersion: z.int().positive(),
  period: z.enum(['monthly', 'yearly', 'one_off', 'in_kind', 'loan_or_guarantee']),
  /** `maximum` is shown as « jusqu'à » and never added; `none` is eligibility only. */
  estimate: z.enum(['formula', 'maximum', 'none']),
  /** What the benefit provides; shown when there is no amount. */
  provides: textSchema.optional(),
  /** Qualifies the amount, such as « Pour tous vos enfants au collège ». */
  amountNote: textSchema.optional(),
  isAutomatic: z.boolean(),
  /** May overlap the declared income: it enters a total only when the rule `lostWhen` is true. */
  replacesPay: z.object({ lostWhen: identifierSchema.optional() }).optional(),
  /** Benefits that cannot be paid with this one: the total counts the higher. */
  excludes: z.array(identifierSchema).optional(),
  /** Benefits whose rules ignore this one although it lowers them euro for euro. */
  reduces: z.array(identifierSchema).optional(),

  rules: z.record(identifierSchema, ruleSchema),
  conditions: z.array(identifierSchema).min(1),
  amount: identifierSchema.optional(),
  variant: identifierSchema.optional(),
  /** French wording of each value of `variant`. */
  variantLabels: z.record(identifierSchema, textSchema).optional(),
  steps: z.array(identifierSchema),
  scenarios: z.array(scenarioSchema),

  /** Conditions and warnings that the rules do not test. `{name}` inserts a value. */
  notes: z.array(textSchema),
  paymentTiming: textSchema,
  claimWindow: textSchema.optional(),
  procedureSteps: z.array(z.object({ title: textSchema, description: textSchema })).min(1),
  documents: z.array(textSchema),
  copyAnswers: z.array(z.object({ label: textSchema, answer: answerKeySchema })),
  deadlines: z.array(deadlineTemplateSchema),
  officialUrl: httpsUrlSchema,
  formTemplateId: identifierSchema.optional(),
  sheetId: identifierSchema.optional(),
  sources: z.array(sourceSchema).min(1),
});

export type BenefitStatus = z.infer<typeof benefitStatusSchema>;
export type AnswerKey = z.infer<typeof answerKeySchema>;
export type Scenario = z.infer<typeof scenarioSchema>;
export type Benefit = z.infer<typeof benefitSchema>;
