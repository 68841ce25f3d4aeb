import { computeProportionalCap } from '../cents';
import { getCurrentValue } from '../claimParameters';
import type { InputReader } from '../InputReader';

const LEASE_TYPES = ['unfurnished', 'furnished', 'mobility', 'not_main_home'] as const;

const readRefund = (reader: InputReader, keyReturnDate: string) => {
  const refundedCents = reader.readOptionalCents('refundedAmount');
  if (refundedCents === 0) return { refundedCents, refundDate: null };

  const refundDate = reader.readPastDate('refundDate');
  if (reader.isValid('keyReturnDate') && refundDate < keyReturnDate) {
    reader.reject('refundDate', 'refund_before_key_return');
  }
  return { refundedCents, refundDate };
};

/** A refund above the lawful provision repays the deposit itself, so its date ends the penalty. */
const readProvisionRefund = (reader: InputReader, depositCents: number): number => {
  const refundedCents = reader.readOptionalCents('provisionRefunded');
  const rate = getCurrentValue(reader.context, 'deposit_provision_max_rate');
  if (
    reader.isValid('depositAmount') &&
    refundedCents > computeProportionalCap(depositCents, rate)
  ) {
    reader.reject('provisionRefunded', 'refund_above_provision_cap');
  }
  return refundedCents;
};

const readProvision = (reader: InputReader, depositCents: number) => {
  const provisionCents = reader.readOptionalCents('provisionAmount');
  const isChargesFlatRate = provisionCents > 0 && reader.readFlag('isChargesFlatRate');
  const isSettlementOverdue =
    provisionCents > 0 && !isChargesFlatRate && reader.readFlag('isSettlementOverdue');

  return {
    provisionCents,
    isChargesFlatRate,
    isSettlementOverdue,
    finalChargesCents: isSettlementOverdue ? reader.readOptionalCents('finalCharges') : 0,
    provisionRefundedCents: isSettlementOverdue ? readProvisionRefund(reader, depositCents) : 0,
  };
};

export const readDepositInputs = (reader: InputReader) => {
  const depositCents = reader.readCents('depositAmount');
  const rentCents = reader.readPositiveCents('monthlyRent');
  const keyReturnDate = reader.readPastDate('keyReturnDate');
  const isInventoryMatching = reader.readBoolean('isInventoryMatching');
  const isAddressGiven = reader.readBoolean('isAddressGiven', true);
  const deductionCents = reader.readOptionalCents('acceptedDeductions');
  const refund = readRefund(reader, keyReturnDate);

  reader.startSpecialCases();
  return {
    depositCents,
    rentCents,
    keyReturnDate,
    isInventoryMatching,
    isAddressGiven,
    deductionCents,
    ...refund,
    leaseType: reader.readOptionalChoice('leaseType', LEASE_TYPES),
    isRentPaidQuarterly: reader.readFlag('isRentPaidQuarterly'),
    isSharedLeaseOngoing: reader.readFlag('isSharedLeaseOngoing'),
    ...readProvision(reader, depositCents),
  };
};

export type DepositInputs = ReturnType<typeof readDepositInputs>;
