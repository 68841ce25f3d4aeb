import type { ClaimAssessment, ClaimContext, ClaimType } from './assessment';
import { assessBankFees } from './bankFees/assessBankFees';
import { readBankFeeInputs } from './bankFees/readBankFeeInputs';
import { assessCddBonus } from './cddBonus/assessCddBonus';
import { readCddBonusInputs } from './cddBonus/readCddBonusInputs';
import { assessDeposit } from './deposit/assessDeposit';
import { readDepositInputs } from './deposit/readDepositInputs';
import { type InputField, InputReader, listInputErrors, type RawInputs } from './InputReader';

export interface ClaimEvaluation {
  /** The questions that apply to the answers so far, each with its error. */
  fields: InputField[];
  /** Null while a field has an error. */
  assessment: ClaimAssessment | null;
}

const createEvaluator =
  <Inputs>(
    readInputs: (reader: InputReader) => Inputs,
    assessInputs: (inputs: Inputs, context: ClaimContext) => ClaimAssessment
  ) =>
  (rawInputs: RawInputs, context: ClaimContext): ClaimEvaluation => {
    const reader = new InputReader(rawInputs, context);
    const inputs = readInputs(reader);
    const isValid = listInputErrors(reader.fields).length === 0;
    return { fields: reader.fields, assessment: isValid ? assessInputs(inputs, context) : null };
  };

const EVALUATORS = {
  deposit: createEvaluator(readDepositInputs, assessDeposit),
  bank_fees: createEvaluator(readBankFeeInputs, assessBankFees),
  cdd_bonus: createEvaluator(readCddBonusInputs, assessCddBonus),
};

/** Validates `rawInputs` and computes the claim; the form and `evaluate:claims` both call it. */
export const evaluateClaim = (
  type: ClaimType,
  rawInputs: RawInputs,
  context: ClaimContext
): ClaimEvaluation => EVALUATORS[type](rawInputs, context);
