import { readContentDirectory } from '../../../scripts/content/readContentDirectory';
import { evaluateClaim } from '../../../src/domain/claims/evaluateClaim';
import { listInputErrors } from '../../../src/domain/claims/InputReader';
import { releaseSchema } from '../../../src/domain/content/releaseSchema';
import type { ClaimType, DueAssessment } from '../../../src/domain/claims/assessment';
import type { RawInputs } from '../../../src/domain/claims/InputReader';

export const TODAY = '2027-01-10';

export const { parameters } = releaseSchema
  .pick({ parameters: true })
  .parse(readContentDirectory());

export const DEPOSIT_INPUTS = {
  depositAmount: 800,
  monthlyRent: 600,
  keyReturnDate: '2026-10-10',
  isInventoryMatching: true,
};

export const CONTRACT = {
  contractKind: 'ordinary',
  endReason: 'term_reached',
  grossPay: 9000,
  lastPayDate: '2026-12-31',
};

export const listErrors = (type: ClaimType, inputs: RawInputs) =>
  listInputErrors(evaluateClaim(type, inputs, { parameters, evaluationDate: TODAY }).fields).map(
    ({ path, code }) => ({ path, code })
  );

export const assessClaim = (type: ClaimType, inputs: RawInputs, evaluationDate = TODAY) => {
  const { fields, assessment } = evaluateClaim(type, inputs, { parameters, evaluationDate });
  if (!assessment) throw new Error(`invalid inputs: ${JSON.stringify(listInputErrors(fields))}`);
  return assessment;
};

export const assessDueClaim = (...args: Parameters<typeof assessClaim>): DueAssessment => {
  const assessment = assessClaim(...args);
  if (assessment.status !== 'due') throw new Error(`status is ${assessment.status}, not due`);
  return assessment;
};
