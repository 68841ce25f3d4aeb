import { getCurrentValue } from '../claimParameters';
import type { InputReader } from '../InputReader';

const EMPLOYER_TYPES = ['private', 'agency', 'public'] as const;
const CONTRACT_KINDS = [
  'ordinary',
  'term_time_student_job',
  'holiday_student_job',
  'seasonal',
  'customary',
  'subsidised_or_training',
] as const;
const END_REASONS = [
  'term_reached',
  'permanent_contract_followed',
  'permanent_contract_refused',
  'different_permanent_contract_refused',
  'ended_by_employee',
  'ended_by_agreement',
  'ended_by_employer',
  'ended_during_trial_period',
  'serious_misconduct',
  'force_majeure',
] as const;
const AGENCY_CONTRACT_KINDS = [...CONTRACT_KINDS, 'agency_permanent_contract'] as const;
const AGENCY_END_REASONS = [...END_REASONS, 'flexibility_refused'] as const;

export type ContractKind = (typeof AGENCY_CONTRACT_KINDS)[number];
export type EndReason = (typeof AGENCY_END_REASONS)[number];

/** The kinds of contract that are excluded unless a collective agreement grants the bonus. */
export const isGrantableByAgreement = (contractKind: ContractKind): boolean =>
  ['seasonal', 'customary', 'subsidised_or_training'].includes(contractKind);

/** The bonus is computed on gross pay without the end-of-contract leave indemnity. */
const readBaseCents = (reader: InputReader, grossPayCents: number): number => {
  const leaveIndemnityCents = reader.readOptionalCents('leaveIndemnity');
  if (reader.isValid('grossPay') && leaveIndemnityCents >= grossPayCents) {
    reader.reject('leaveIndemnity', 'leave_exceeds_gross_pay');
  }
  return grossPayCents - leaveIndemnityCents;
};

const readContract = (reader: InputReader, isAgencyWork: boolean) => {
  const contractKind: ContractKind = isAgencyWork
    ? reader.readChoice('contractKind', AGENCY_CONTRACT_KINDS)
    : reader.readChoice('contractKind', CONTRACT_KINDS);
  const isExcludedByAgreement =
    isAgencyWork &&
    (contractKind === 'seasonal' || contractKind === 'customary') &&
    reader.readBoolean('isExcludedByAgreement');
  const endReason: EndReason = isAgencyWork
    ? reader.readChoice('endReason', AGENCY_END_REASONS)
    : reader.readChoice('endReason', END_REASONS);
  const grossPayCents = reader.readPositiveCents('grossPay');
  const lastPayDate = reader.readPastDate('lastPayDate');
  const paidCents = reader.readOptionalCents('paidAmount');
  const receiptDate = paidCents > 0 ? reader.readOptionalPastDate('receiptDate') : null;

  // For these kinds of contract, the agreement decides whether anything is due at all.
  if (!isGrantableByAgreement(contractKind)) reader.startSpecialCases();
  const agreementRate = reader.readOptionalRate('agreementRatePercent');
  const isTrainingOffered =
    agreementRate !== null &&
    agreementRate < getCurrentValue(reader.context, 'cdd_bonus_rate') &&
    !isAgencyWork &&
    !isGrantableByAgreement(contractKind) &&
    reader.readBoolean('isTrainingOffered', false);

  reader.startSpecialCases();
  return {
    isAgencyWork,
    contractKind,
    isExcludedByAgreement,
    endReason,
    baseCents: readBaseCents(reader, grossPayCents),
    lastPayDate,
    paidCents,
    receiptDate,
    agreementRate,
    isTrainingOffered,
    isLeaveTaken: reader.readFlag('isLeaveTaken'),
  };
};

export const readCddBonusInputs = (reader: InputReader) => {
  const employerType = reader.readChoice('employerType', EMPLOYER_TYPES);
  const contracts =
    employerType === 'public'
      ? []
      : reader.readList('contracts', item => readContract(item, employerType === 'agency'));
  return { employerType, contracts };
};

export type Contract = ReturnType<typeof readContract>;
export type CddBonusInputs = ReturnType<typeof readCddBonusInputs>;
