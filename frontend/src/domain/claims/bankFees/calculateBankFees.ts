import { sumNumbers } from '../../collections';
import type { ClaimContext } from '../assessment';
import { getCurrentValue } from '../claimParameters';
import {
  type CapRule,
  type Charge,
  getCapCents,
  hasReducedInterventionCaps,
  listCharges,
} from './listCharges';
import type { BankFeeInputs, CustomerType, FeeType } from './readBankFeeInputs';

/** The fees that the overall caps of the charte d'inclusion bancaire count. */
const INCIDENT_FEE_TYPES: FeeType[] = [
  'intervention',
  'rejected_cheque',
  'rejected_payment',
  'other_incident',
];
const PERIOD_PREFIX_LENGTHS = { month: 'YYYY-MM'.length, year: 'YYYY'.length };

export interface Excess {
  rule: CapRule;
  /** An ISO date, month (`2026-12`) or year (`2026`). */
  period: string;
  /** What earlier caps left of the fees of this period. */
  chargedCents: number;
  capCents: number;
  /** Earliest debit of these fees. */
  debitDate: string;
}

interface PeriodCap {
  rule: CapRule;
  parameterName: string;
  period: keyof typeof PERIOD_PREFIX_LENGTHS;
  feeTypes: FeeType[];
}

const defineOverallCap = (period: PeriodCap['period'], parameterName: string): PeriodCap => ({
  rule: `overall_${period}`,
  parameterName,
  period,
  feeTypes: INCIDENT_FEE_TYPES,
});

const OVERALL_CAPS: Record<CustomerType, PeriodCap[]> = {
  standard: [],
  basic_account: [],
  fragile: [defineOverallCap('month', 'bank_fragile_monthly_cap')],
  specific_offer: [
    defineOverallCap('month', 'bank_specific_offer_monthly_cap'),
    defineOverallCap('year', 'bank_specific_offer_yearly_cap'),
  ],
};

/** In order of application: each cap works on what the previous one allowed. */
const listPeriodCaps = (customerType: CustomerType): PeriodCap[] => {
  const prefix = hasReducedInterventionCaps(customerType) ? 'intervention_reduced' : 'intervention';
  return [
    {
      rule: `${prefix}_month`,
      parameterName: `bank_${prefix}_monthly_cap`,
      period: 'month',
      feeTypes: ['intervention'],
    },
    ...OVERALL_CAPS[customerType],
    {
      rule: 'inactive_account_year',
      parameterName: 'bank_inactive_account_yearly_cap',
      period: 'year',
      feeTypes: ['inactive_account'],
    },
  ];
};

const groupByPeriod = (charges: Charge[], period: PeriodCap['period']): Map<string, Charge[]> => {
  const groups = new Map<string, Charge[]>();
  for (const charge of charges) {
    const key = charge.date.slice(0, PERIOD_PREFIX_LENGTHS[period]);
    groups.set(key, [...(groups.get(key) ?? []), charge]);
  }
  return groups;
};

/** Lowers the `cents` of `charges` to a total of `capCents`, and returns the excess, if any. */
const limitCharges = (
  charges: Charge[],
  rule: CapRule,
  period: string,
  capCents: number
): Excess[] => {
  const chargedCents = sumNumbers(charges.map(charge => charge.cents));
  const [debitDate] = charges.map(charge => charge.debitDate).sort();
  if (chargedCents <= capCents || debitDate === undefined) return [];

  let remainingCents = capCents;
  for (const charge of charges) {
    charge.cents = Math.min(charge.cents, remainingCents);
    remainingCents -= charge.cents;
  }
  return [{ rule, period, chargedCents, capCents, debitDate }];
};

const applyPeriodCap = (charges: Charge[], cap: PeriodCap, context: ClaimContext): Excess[] => {
  const coveredCharges = charges.filter(charge => cap.feeTypes.includes(charge.feeType));
  return [...groupByPeriod(coveredCharges, cap.period)].flatMap(([period, group]) => {
    const caps = group.map(charge => getCapCents(context, cap.parameterName, charge.date));
    return limitCharges(group, cap.rule, period, Math.max(...caps));
  });
};

/** Repeated incidents in one month suggest a status that only the bank can grant (R312-4-3). */
const hasRepeatedIncidents = (charges: Charge[], context: ClaimContext): boolean => {
  const threshold = getCurrentValue(context, 'bank_fragile_incident_count');
  const incidents = charges.filter(charge => INCIDENT_FEE_TYPES.includes(charge.feeType));
  return [...groupByPeriod(incidents, 'month').values()].some(
    group => sumNumbers(group.map(charge => charge.count)) >= threshold
  );
};

export const getExcessCents = (excess: Excess): number => excess.chargedCents - excess.capCents;

export const calculateBankFees = (inputs: BankFeeInputs, context: ClaimContext) => {
  const charges = inputs.fees
    .flatMap(fee => listCharges(fee, inputs.customerType, context))
    .sort((first, second) => first.date.localeCompare(second.date));

  const excesses = [
    ...charges.flatMap(charge =>
      charge.cap ? limitCharges([charge], charge.cap.rule, charge.date, charge.cap.cents) : []
    ),
    ...listPeriodCaps(inputs.customerType).flatMap(cap => applyPeriodCap(charges, cap, context)),
  ];
  const excessCents = sumNumbers(excesses.map(getExcessCents));
  const refundedCents = Math.min(inputs.refundedCents, excessCents);

  return {
    chargeCount: charges.length,
    excesses,
    refundedCents,
    totalCents: excessCents - refundedCents,
    shouldRequestFragileStatus:
      inputs.customerType === 'standard' && hasRepeatedIncidents(charges, context),
  };
};

export type BankFeeCalculation = ReturnType<typeof calculateBankFees>;
