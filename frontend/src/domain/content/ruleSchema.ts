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
  | { value: Formula; ifUnknown: Formula }
  /** A case that the rules do not model; the text tells the user why. */
  | { unavailable: string }
  /** A case that only the agency can decide, so at best `maybe`; the text tells the user why. */
  | { undecided: string };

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
    z.object({ unavailable: textSchema }),
    z.object({ undecided: textSchema }),
  ])
);

export const ruleSchema = z.object({
  /** `numbers` is a list of numbers; `children` is a subset of the `children` input. */
  type: z.enum(['bool', 'double', 'string', 'numbers', 'children']),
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
export type RuleType = Rule['type'];
