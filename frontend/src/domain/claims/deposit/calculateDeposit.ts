import { addToDate } from '../../calendar';
import { countCalendarMonths } from '../../elapsedTime';
import type { ClaimContext } from '../assessment';
import { applyRate, computeProportionalCap } from '../cents';
import { getCurrentValue, getLimitationDate } from '../claimParameters';
import type { DepositInputs } from './readDepositInputs';

/** Periods are counted from the key date: chaining from a shortened due date would add a month. */
const countLateMonths = (keyReturnDate: string, limitMonths: number, endDate: string): number => {
  const calendarMonths = countCalendarMonths(keyReturnDate, endDate);
  const isPastAnniversary = endDate > addToDate(keyReturnDate, { months: calendarMonths });
  return Math.max(0, calendarMonths + (isPastAnniversary ? 1 : 0) - limitMonths);
};

/** Loi n° 89-462 du 6 juillet 1989, articles 22 and 7-1. */
export const calculateDeposit = (inputs: DepositInputs, context: ClaimContext) => {
  const { depositCents, keyReturnDate } = inputs;
  const limitMonths = getCurrentValue(
    context,
    inputs.isInventoryMatching
      ? 'deposit_return_months_matching'
      : 'deposit_return_months_differing'
  );
  const dueDate = addToDate(keyReturnDate, { months: limitMonths });

  const deductionCents = Math.min(inputs.deductionCents, depositCents);
  const provisionRate = getCurrentValue(context, 'deposit_provision_max_rate');
  const provisionCapCents = inputs.isChargesFlatRate
    ? 0
    : computeProportionalCap(depositCents, provisionRate);
  const provisionCents = Math.min(
    inputs.provisionCents,
    provisionCapCents,
    depositCents - deductionCents
  );
  const owedCents = depositCents - deductionCents - provisionCents;
  const refundedCents = Math.min(inputs.refundedCents, owedCents);
  const balanceCents = owedCents - refundedCents;

  const endDate = (balanceCents === 0 ? inputs.refundDate : null) ?? context.evaluationDate;
  const lateMonthCount = owedCents === 0 ? 0 : countLateMonths(keyReturnDate, limitMonths, endDate);
  const penaltyRate = getCurrentValue(context, 'deposit_penalty_rate');
  const isPenaltyApplicable = inputs.isAddressGiven && inputs.leaseType !== 'not_main_home';
  const penaltyCents = isPenaltyApplicable
    ? applyRate(lateMonthCount * inputs.rentCents, penaltyRate)
    : 0;

  const provisionBalanceCents = inputs.isSettlementOverdue
    ? Math.max(0, provisionCents - inputs.finalChargesCents - inputs.provisionRefundedCents)
    : 0;

  return {
    limitMonths,
    dueDate,
    limitationDate: getLimitationDate(context, 'deposit_limitation_years', dueDate),
    deductionCents,
    provisionRate,
    provisionCapCents,
    provisionCents,
    refundedCents,
    balanceCents,
    lateMonthCount,
    penaltyRate,
    penaltyCents,
    provisionBalanceCents,
    totalCents: balanceCents + penaltyCents + provisionBalanceCents,
  };
};

export type DepositCalculation = ReturnType<typeof calculateDeposit>;
