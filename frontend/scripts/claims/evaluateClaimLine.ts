import { z } from 'zod';

import { CLAIM_TYPES } from '../../src/domain/claims/assessment';
import { convertToEuros } from '../../src/domain/claims/cents';
import { rawInputsSchema } from '../../src/domain/claims/claim';
import { evaluateClaim } from '../../src/domain/claims/evaluateClaim';
import { listInputErrors } from '../../src/domain/claims/InputReader';
import { isoDateSchema } from '../../src/domain/content/commonSchema';
import type { Parameters } from '../../src/domain/content/parameters';

const identifiedSchema = z.object({ id: z.unknown() });
const caseSchema = z.object({
  type: z.enum(CLAIM_TYPES),
  evaluationDate: isoDateSchema,
  inputs: rawInputsSchema,
});

export type ClaimLineResult = { id: unknown } & ({ amountClaimed: number } | { error: string });

const describeError = (error: unknown): string =>
  error instanceof z.ZodError
    ? error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('; ')
    : String(error);

/** Evaluates one JSON line. A faulty line gives an `error`, so that the following ones still run. */
export const evaluateClaimLine = (line: string, parameters: Parameters): ClaimLineResult => {
  let id: unknown = null;
  try {
    const json: unknown = JSON.parse(line);
    id = identifiedSchema.safeParse(json).data?.id ?? null;
    const { type, evaluationDate, inputs } = caseSchema.parse(json);

    const { fields, assessment } = evaluateClaim(type, inputs, { parameters, evaluationDate });
    if (assessment) return { id, amountClaimed: convertToEuros(assessment.amountCents) };
    const errors = listInputErrors(fields).map(({ path, code }) => `${path}: ${code}`);
    return { id, error: errors.join('; ') };
  } catch (error) {
    return { id, error: describeError(error) };
  }
};
