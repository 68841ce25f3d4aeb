import { countCalendarMonths } from '../../elapsedTime';
import type { ClaimContext } from '../assessment';
import { getCurrentValue, getLimitationDate } from '../claimParameters';
import type { InputReader } from '../InputReader';

const CUSTOMER_TYPES = ['standard', 'fragile', 'specific_offer', 'basic_account'] as const;
const FEE_TYPES = [
  'intervention',
  'rejected_payment',
  'rejected_cheque',
  'other_incident',
  'administrative_seizure',
  'inactive_account',
  'estate',
] as const;

export type CustomerType = (typeof CUSTOMER_TYPES)[number];
export type FeeType = (typeof FEE_TYPES)[number];

export interface Debit {
  /** Date of the incident, which selects the cap and the calendar month. */
  date: string;
  /** Date from which the limitation period runs. */
  debitDate: string;
  cents: number;
}

export interface BankFee extends Debit {
  feeType: FeeType;
  /** Number of identical fees that `cents` adds up. */
  count: number;
  /** The rejected amount, the sum seized or the estate's balances. */
  baseCents: number;
  /** Further rejections of the same cheque or payment. */
  repeats: Debit[];
  isRegulatedSavings: boolean;
}

export const getFeeLimitationDate = (context: ClaimContext, debitDate: string): string =>
  getLimitationDate(context, 'bank_limitation_years', debitDate);

/** Comparing months first avoids date arithmetic on every fee, at every keystroke. */
export const isTimeBarred = (debitDate: string, context: ClaimContext): boolean =>
  countCalendarMonths(debitDate, context.evaluationDate) >=
    12 * getCurrentValue(context, 'bank_limitation_years') &&
  getFeeLimitationDate(context, debitDate) < context.evaluationDate;

/** A fee is debited after its incident; the gap only matters once the incident is time-barred. */
const readDates = (reader: InputReader): Omit<Debit, 'cents'> => {
  const date = reader.readPastDate('date');
  const isOld = isTimeBarred(date, reader.context);
  const debitDate = (isOld ? reader.readOptionalPastDate('debitDate') : null) ?? date;
  if (debitDate < date) reader.reject('debitDate', 'debit_before_incident');
  return { date, debitDate };
};

const readRejection = (reader: InputReader, first: Debit): Partial<BankFee> => {
  const readRepeat = (repeatReader: InputReader): Debit => {
    const dates = readDates(repeatReader);
    if (reader.isValid('date') && dates.date < first.date) {
      repeatReader.reject('date', 'repeat_before_first_rejection');
    }
    return { ...dates, cents: repeatReader.readCents('amount') };
  };

  return {
    baseCents: reader.readPositiveCents('rejectedAmount'),
    cents: first.cents + reader.readOptionalCents('relatedFees'),
    repeats: reader.readList('repeats', readRepeat, { isOptional: true }),
  };
};

const readFeeDetails = (reader: InputReader, feeType: FeeType, debit: Debit): Partial<BankFee> => {
  switch (feeType) {
    case 'intervention':
    case 'other_incident': {
      const count = reader.readOptionalCount('count');
      return { count, cents: count * debit.cents };
    }
    case 'rejected_cheque':
    case 'rejected_payment':
      return readRejection(reader, debit);
    case 'administrative_seizure':
      return { baseCents: reader.readPositiveCents('seizedAmount') };
    case 'estate':
      return { baseCents: reader.readCents('estateBalance') };
    case 'inactive_account':
      return { isRegulatedSavings: reader.readFlag('isRegulatedSavings') };
  }
};

const readFee = (reader: InputReader): BankFee => {
  const feeType = reader.readChoice('feeType', FEE_TYPES);
  const debit = { ...readDates(reader), cents: reader.readCents('amount') };
  const defaults = { count: 1, baseCents: 0, repeats: [], isRegulatedSavings: false };
  return { feeType, ...debit, ...defaults, ...readFeeDetails(reader, feeType, debit) };
};

export const readBankFeeInputs = (reader: InputReader) => ({
  customerType: reader.readChoice('customerType', CUSTOMER_TYPES),
  fees: reader.readList('fees', readFee),
  refundedCents: reader.readOptionalCents('refundedFees'),
});

export type BankFeeInputs = ReturnType<typeof readBankFeeInputs>;
