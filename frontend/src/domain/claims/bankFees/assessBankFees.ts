import { isAwaitingRevaluation } from '../../content/parameters';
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
import { type BankFeeCalculation, calculateBankFees, getExcessCents } from './calculateBankFees';
import { formatPeriod } from './formatPeriod';
import { type BankFeeInputs, getFeeLimitationDate, isTimeBarred } from './readBankFeeInputs';
import { writeBankFeeDemand } from './writeBankFeeDemand';

const listLines = ({ excesses, refundedCents }: BankFeeCalculation): ClaimLine[] =>
  keepApplicable<ClaimLine>([
    ...excesses.map((excess): ClaimLine => ({
      label: { code: `excess_${excess.rule}` },
      detail: {
        code: 'excess_detail',
        values: {
          period: formatPeriod(excess.period),
          charged: formatCents(excess.chargedCents),
          cap: formatCents(excess.capCents),
        },
      },
      cents: getExcessCents(excess),
    })),
    refundedCents > 0 && { label: { code: 'already_refunded' }, cents: -refundedCents },
  ]);

const isEstateCapOutdated = ({ fees }: BankFeeInputs, { parameters }: ClaimContext): boolean => {
  const parameter = parameters.bank_estate_cap;
  return (
    parameter !== undefined &&
    fees.some(fee => fee.feeType === 'estate' && isAwaitingRevaluation(parameter, fee.date))
  );
};

export const assessBankFees = (inputs: BankFeeInputs, context: ClaimContext): ClaimAssessment => {
  const calculation = calculateBankFees(inputs, context);
  const limitation = { yearCount: getCurrentValue(context, 'bank_limitation_years') };
  if (calculation.chargeCount === 0) {
    return buildUnclaimable('time_barred', { code: 'all_fees_time_barred', values: limitation });
  }

  const hasTimeBarredFees = inputs.fees.some(fee => isTimeBarred(fee.debitDate, context));
  const details = {
    amountCents: calculation.totalCents,
    lines: listLines(calculation),
    notices: keepApplicable<ClaimMessage>([
      hasTimeBarredFees && { code: 'some_fees_time_barred', values: limitation },
      calculation.shouldRequestFragileStatus && { code: 'fragile_status_possible' },
      isEstateCapOutdated(inputs, context) && { code: 'estate_cap_outdated' },
    ]),
  };

  const [earliestDebitDate] = calculation.excesses.map(excess => excess.debitDate).sort();
  if (earliestDebitDate === undefined) {
    return buildUnclaimable('nothing_owed', { code: 'fees_within_caps' }, details);
  }
  if (calculation.totalCents === 0) {
    return buildUnclaimable('nothing_owed', { code: 'fees_refunded' }, details);
  }
  return {
    status: 'due',
    ...details,
    demand: writeBankFeeDemand(calculation, inputs.customerType),
    timeLimits: [{ key: 'limitation', date: getFeeLimitationDate(context, earliestDebitDate) }],
  };
};
