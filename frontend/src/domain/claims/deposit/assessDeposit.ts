import { formatDate } from '../../text/formatDate';
import { formatPercent } from '../../text/formatNumber';
import {
  buildUnclaimable,
  type ClaimAssessment,
  type ClaimContext,
  type ClaimLine,
  type ClaimMessage,
  keepApplicable,
} from '../assessment';
import { formatCents } from '../cents';
import { getCurrentValue } from '../claimParameters';
import { calculateDeposit, type DepositCalculation } from './calculateDeposit';
import type { DepositInputs } from './readDepositInputs';
import { writeDepositDemand } from './writeDepositDemand';

const listLines = (inputs: DepositInputs, calculation: DepositCalculation): ClaimLine[] => {
  const adjustments: ClaimLine[] = [
    { label: { code: 'accepted_deductions' }, cents: -calculation.deductionCents },
    { label: { code: 'provision_kept' }, cents: -calculation.provisionCents },
    { label: { code: 'already_refunded' }, cents: -calculation.refundedCents },
    {
      label: { code: 'late_penalty' },
      detail: {
        code: 'late_penalty_detail',
        values: {
          monthCount: calculation.lateMonthCount,
          rate: formatPercent(calculation.penaltyRate),
          rent: formatCents(inputs.rentCents),
          dueDate: formatDate(calculation.dueDate),
        },
      },
      cents: calculation.penaltyCents,
    },
    { label: { code: 'provision_balance' }, cents: calculation.provisionBalanceCents },
  ];
  return [
    { label: { code: 'deposit_paid' }, cents: inputs.depositCents },
    ...adjustments.filter(line => line.cents !== 0),
  ];
};

/** An excessive deposit is only reported: it never reduces the claim. */
const findDepositCapNotice = (
  inputs: DepositInputs,
  context: ClaimContext
): ClaimMessage | false => {
  if (inputs.leaseType === 'not_main_home') return false;
  if (inputs.leaseType === 'mobility' || inputs.isRentPaidQuarterly) {
    return { code: 'deposit_forbidden' };
  }
  const monthCount = getCurrentValue(
    context,
    inputs.leaseType === 'unfurnished'
      ? 'deposit_max_months_unfurnished'
      : 'deposit_max_months_furnished'
  );
  return (
    inputs.depositCents > monthCount * inputs.rentCents && {
      code: 'deposit_above_cap',
      values: { monthCount },
    }
  );
};

const listNotices = (
  inputs: DepositInputs,
  calculation: DepositCalculation,
  context: ClaimContext
): ClaimMessage[] => {
  const surplusCents = inputs.refundedCents - calculation.refundedCents;
  return keepApplicable<ClaimMessage>([
    !inputs.isAddressGiven && calculation.lateMonthCount > 0 && { code: 'address_not_given' },
    inputs.isChargesFlatRate && { code: 'provision_forbidden' },
    !inputs.isChargesFlatRate &&
      inputs.provisionCents > calculation.provisionCapCents && {
        code: 'provision_above_cap',
        values: {
          rate: formatPercent(calculation.provisionRate),
          cap: formatCents(calculation.provisionCapCents),
        },
      },
    surplusCents > 0 &&
      calculation.totalCents > 0 && {
        code: 'refund_surplus',
        values: { surplus: formatCents(surplusCents) },
      },
    findDepositCapNotice(inputs, context),
  ]);
};

export const assessDeposit = (inputs: DepositInputs, context: ClaimContext): ClaimAssessment => {
  if (inputs.isSharedLeaseOngoing) {
    return buildUnclaimable('not_yet_due', { code: 'shared_lease_ongoing' });
  }

  const calculation = calculateDeposit(inputs, context);
  const { dueDate, limitationDate, totalCents } = calculation;
  const details = {
    amountCents: totalCents,
    lines: listLines(inputs, calculation),
    notices: listNotices(inputs, calculation, context),
  };

  if (totalCents === 0) {
    return buildUnclaimable('nothing_owed', { code: 'deposit_settled' }, details);
  }
  if (inputs.leaseType === 'not_main_home') {
    return buildUnclaimable('out_of_scope', { code: 'not_main_home' }, details);
  }
  if (context.evaluationDate > limitationDate) {
    const values = { date: formatDate(limitationDate) };
    return buildUnclaimable('time_barred', { code: 'time_barred', values });
  }
  if (context.evaluationDate <= dueDate) {
    const values = { date: formatDate(dueDate) };
    return buildUnclaimable('not_yet_due', { code: 'deposit_not_yet_due', values }, details);
  }
  return {
    status: 'due',
    ...details,
    demand: writeDepositDemand(inputs, calculation),
    timeLimits: [{ key: 'limitation', date: limitationDate }],
  };
};
