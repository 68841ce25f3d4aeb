import { findValueInForce, getNumberParameter } from '../../content/parameters';
import { countDaysBetween } from '../../elapsedTime';
import type { ClaimContext } from '../assessment';
import { computeProportionalCap, convertToCents } from '../cents';
import { getCurrentValue } from '../claimParameters';
import {
  type BankFee,
  type CustomerType,
  type Debit,
  type FeeType,
  isTimeBarred,
} from './readBankFeeInputs';

export type CapRule =
  | 'intervention'
  | 'intervention_reduced'
  | 'intervention_month'
  | 'intervention_reduced_month'
  | 'rejected_cheque'
  | 'rejected_payment'
  | 'repeated_payment'
  | 'administrative_seizure'
  | 'inactive_account_year'
  | 'regulated_savings'
  | 'estate'
  | 'overall_month'
  | 'overall_year';

/** The fees of one incident, with the cap that applies to it alone. */
export interface Charge extends Debit {
  feeType: FeeType;
  count: number;
  cap?: { rule: CapRule; cents: number };
}

const isInForce = ({ parameters }: ClaimContext, name: string, date: string): boolean => {
  const parameter = parameters[name];
  if (!parameter) throw new Error(`parameter ${name} is missing from the ruleset`);
  return findValueInForce(parameter, date) !== undefined;
};

/** Returns the cap `name` in force on `date`, in cents; Infinity before the cap existed. */
export const getCapCents = (context: ClaimContext, name: string, date: string): number =>
  isInForce(context, name, date)
    ? convertToCents(getNumberParameter(context.parameters, name, date))
    : Infinity;

const getProportionalCapCents = (
  context: ClaimContext,
  fee: BankFee,
  rateName: string,
  capName: string
): number => {
  if (!isInForce(context, rateName, fee.date)) return Infinity;
  const rate = getNumberParameter(context.parameters, rateName, fee.date);
  const capCents = getCapCents(context, capName, fee.date);
  return Math.min(capCents, computeProportionalCap(fee.baseCents, rate));
};

export const hasReducedInterventionCaps = (customerType: CustomerType): boolean =>
  customerType === 'specific_offer' || customerType === 'basic_account';

/** Rejections of one cheque within the legal period of the first form one incident (D131-25). */
const mergeChequeRejections = (debits: Debit[], context: ClaimContext): Debit[] => {
  const repeatDays = getCurrentValue(context, 'bank_cheque_repeat_days');
  const incidents: Debit[] = [];
  for (const debit of [...debits].sort((first, second) => first.date.localeCompare(second.date))) {
    const incident = incidents.at(-1);
    if (incident && countDaysBetween(incident.date, debit.date) <= repeatDays) {
      incident.cents += debit.cents;
    } else {
      incidents.push({ ...debit });
    }
  }
  return incidents;
};

const findCap = (
  fee: BankFee,
  debit: Debit,
  customerType: CustomerType,
  context: ClaimContext
): Charge['cap'] => {
  const getCap = (name: string) => getCapCents(context, name, debit.date);

  switch (fee.feeType) {
    case 'intervention':
      return hasReducedInterventionCaps(customerType)
        ? {
            rule: 'intervention_reduced',
            cents: fee.count * getCap('bank_intervention_reduced_cap'),
          }
        : { rule: 'intervention', cents: fee.count * getCap('bank_intervention_cap') };
    case 'rejected_cheque': {
      const isSmall = fee.baseCents <= getCap('bank_small_cheque_threshold');
      const name = isSmall ? 'bank_small_cheque_rejection_cap' : 'bank_cheque_rejection_cap';
      return { rule: 'rejected_cheque', cents: getCap(name) };
    }
    case 'rejected_payment': {
      if (fee.repeats.includes(debit)) return { rule: 'repeated_payment', cents: 0 };
      const cents = Math.min(fee.baseCents, getCap('bank_payment_rejection_cap'));
      return { rule: 'rejected_payment', cents };
    }
    case 'administrative_seizure': {
      const cents = getProportionalCapCents(context, fee, 'bank_seizure_rate', 'bank_seizure_cap');
      return { rule: 'administrative_seizure', cents };
    }
    case 'estate': {
      const cents = getProportionalCapCents(context, fee, 'bank_estate_rate', 'bank_estate_cap');
      return { rule: 'estate', cents };
    }
    case 'inactive_account':
      return fee.isRegulatedSavings ? { rule: 'regulated_savings', cents: 0 } : undefined;
    case 'other_incident':
      return undefined;
  }
};

/** Splits `fee` into its incidents, without the debits that are time-barred. */
export const listCharges = (
  fee: BankFee,
  customerType: CustomerType,
  context: ClaimContext
): Charge[] => {
  const debits = [fee, ...fee.repeats].filter(debit => !isTimeBarred(debit.debitDate, context));
  const incidents =
    fee.feeType === 'rejected_cheque' ? mergeChequeRejections(debits, context) : debits;

  return incidents.map(incident => ({
    feeType: fee.feeType,
    count: fee.count,
    date: incident.date,
    debitDate: incident.debitDate,
    cents: incident.cents,
    cap: findCap(fee, incident, customerType, context),
  }));
};
