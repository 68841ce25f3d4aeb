import { z } from 'zod';

import {
  identifierSchema,
  isoDateSchema,
  sourceSchema,
  textSchema,
  unitSchema,
} from './commonSchema';

const parameterValueSchema = z.union([
  z.number(),
  z.array(z.number()),
  z.array(z.array(z.number())),
]);

export const parameterSchema = z.object({
  label: textSchema,
  unit: unitSchema,
  source: sourceSchema,
  values: z.array(z.object({ from: isoDateSchema, value: parameterValueSchema })).min(1),
  /** From this date on, the latest value is reported as awaiting its revaluation. */
  nextRevaluationDate: isoDateSchema.optional(),
});

export type Formula =
  | string
  | { all: Formula[] }
  | { any: Formula[] }
  | { cases: { when: Formula; then: Formula }[]; otherwise: Formula }
  | { value: Formula; ifUnknown: Formula };

export const formulaSchema: z.ZodType<Formula> = z.lazy(() =>
  z.union([
    textSchema,
    z.object({ all: z.array(formulaSchema).min(1) }),
    z.object({ any: z.array(formulaSchema).min(1) }),
    z.object({
      cases: z.array(z.object({ when: formulaSchema, then: formulaSchema })).min(1),
      otherwise: formulaSchema,
    }),
    z.object({ value: formulaSchema, ifUnknown: formulaSchema }),
  ])
);

export const ruleSchema = z.object({
  type: z.enum(['bool', 'double', 'string']),
  label: textSchema,
  unit: unitSchema.optional(),
  formula: formulaSchema,
  matchedMessage: textSchema.optional(),
  failedMessage: textSchema.optional(),
});

/** Rules that several benefits read. Rule, parameter and field names share one namespace. */
export const ruleGroupSchema = z.object({
  title: textSchema,
  rules: z.record(identifierSchema, ruleSchema),
});

export type ParameterValue = z.infer<typeof parameterValueSchema>;
export type Parameter = z.infer<typeof parameterSchema>;
export type Rule = z.infer<typeof ruleSchema>;
export type RuleGroup = z.infer<typeof ruleGroupSchema>;
