import { addToDate } from '../../calendar';
import { getNumberParameter } from '../../content/parameters';
import type { ClaimContext } from '../assessment';
import { applyRate } from '../cents';
import { getCurrentValue, getLimitationDate } from '../claimParameters';
import { type Contract, isGrantableByAgreement } from './readCddBonusInputs';

/** Code du travail L1243-10 for a fixed-term contract, L1251-33 and L1251-58-4 for agency work. */
const findKindExclusion = (contract: Contract) => {
  const { contractKind, isAgencyWork } = contract;
  const isGranted = contract.agreementRate !== null;

  switch (contractKind) {
    case 'agency_permanent_contract':
      return contractKind;
    case 'holiday_student_job':
      return isAgencyWork ? null : contractKind;
    case 'seasonal':
    case 'customary':
      return (isAgencyWork ? contract.isExcludedByAgreement : !isGranted) ? contractKind : null;
    case 'subsidised_or_training':
      return isGranted ? null : contractKind;
    case 'ordinary':
    case 'term_time_student_job':
      return null;
  }
};

const findEndExclusion = ({ endReason, isAgencyWork }: Contract, isLastContract: boolean) => {
  switch (endReason) {
    case 'permanent_contract_followed':
      return isLastContract ? endReason : null;
    case 'permanent_contract_refused':
      return isAgencyWork ? null : endReason;
    case 'term_reached':
    case 'different_permanent_contract_refused':
    case 'ended_by_agreement':
    case 'ended_by_employer':
      return null;
    default:
      return endReason;
  }
};

const getRate = (contract: Contract, context: ClaimContext): number => {
  const { agreementRate, isAgencyWork } = contract;
  if (agreementRate !== null && !isAgencyWork && isGrantableByAgreement(contract.contractKind)) {
    return agreementRate;
  }
  // An agreement lowers the rate only if training was really offered (L1243-9).
  const fixedTermName = contract.isTrainingOffered ? 'cdd_bonus_reduced_rate' : 'cdd_bonus_rate';
  const name = isAgencyWork ? 'cdd_agency_bonus_rate' : fixedTermName;
  const minimumRate = getNumberParameter(context.parameters, name, contract.lastPayDate);
  return Math.max(minimumRate, agreementRate ?? 0);
};

export const calculateContractBonus = (
  contract: Contract,
  isLastContract: boolean,
  context: ClaimContext
) => {
  const limitationDate = getLimitationDate(context, 'cdd_limitation_years', contract.lastPayDate);
  const isTimeBarred = context.evaluationDate > limitationDate;
  const exclusion = findKindExclusion(contract) ?? findEndExclusion(contract, isLastContract);
  const rate = isTimeBarred || exclusion !== null ? 0 : getRate(contract, context);
  const bonusCents = applyRate(contract.baseCents, rate);
  const paidCents = Math.min(contract.paidCents, bonusCents);
  const receiptMonths = getCurrentValue(context, 'cdd_receipt_contest_months');

  return {
    contract,
    limitationDate,
    isTimeBarred,
    exclusion,
    rate,
    bonusCents,
    paidCents,
    dueCents: bonusCents - paidCents,
    receiptContestDate:
      contract.receiptDate && addToDate(contract.receiptDate, { months: receiptMonths }),
  };
};

export type ContractBonus = ReturnType<typeof calculateContractBonus>;
