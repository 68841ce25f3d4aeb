import type { Regime } from '../agency/notice';
import type { Benefit } from '../content/benefitSchema';
import type { Profile } from '../profile/registry';
import type { ResultRow } from '../results/resultRow';
import type { Ruleset } from '../rules/definitions';
import { type BenefitResult, evaluateReceivedBenefits } from '../rules/evaluateBenefits';

export type PaymentVerdict = 'consistent' | 'underpaid' | 'overpaid';

export interface PaymentCheck {
  verdict: PaymentVerdict;
  /** Whole euros, like every estimate. */
  estimate: number;
  /** Absolute, in whole euros. */
  difference: number;
}

/** A gap this small is within the precision of an estimate. */
const MIN_TOLERANCE_EUROS = 2;
const TOLERANCE_RATIO = 0.02;

const SENDERS_BY_PAYER: [string, Regime | 'caf'][] = [
  ['Caf', 'caf'],
  ['Assurance maladie', 'cpam'],
  ['France Travail', 'france_travail'],
  ['Crous', 'crous'],
];

/** These conditions stop the estimate for lack of answers or of a new claim, and refuse no right. */
const UNESTIMATED_CONDITION = /_(has_situation|is_not_yet_paid)$/;

export const isPaymentCheckable = ({ benefit, failedCondition }: ResultRow): boolean =>
  benefit.estimate === 'formula' &&
  benefit.period !== 'in_kind' &&
  benefit.period !== 'loan_or_guarantee' &&
  !UNESTIMATED_CONDITION.test(failedCondition ?? '');

/** Returns undefined for a payer whose letters the app cannot answer. */
export const findPayerSender = ({ payer }: Benefit): string | undefined =>
  SENDERS_BY_PAYER.find(([name]) => payer.startsWith(name))?.[1];

/** Unlike Results, this ignores the benefits not yet claimed: they do not lower today's payment. */
export const estimateCurrentPayment = (
  profile: Profile,
  ruleset: Ruleset,
  date: string,
  code: string
): BenefitResult | undefined =>
  evaluateReceivedBenefits(profile, ruleset, date, [
    code,
    ...(profile.receivedBenefits ?? []),
  ]).find(result => result.code === code);

/** Returns null while the benefit has no estimate. A refused benefit is estimated at 0. */
export const checkPayment = (
  { status, amount }: Pick<BenefitResult, 'status' | 'amount'>,
  paidAmount: number
): PaymentCheck | null => {
  const exactEstimate = status === 'not_eligible' ? 0 : amount;
  if (exactEstimate === null) return null;

  const estimate = Math.round(exactEstimate);
  const gap = Math.round(paidAmount) - estimate;
  const difference = Math.abs(gap);
  if (difference <= Math.max(MIN_TOLERANCE_EUROS, estimate * TOLERANCE_RATIO)) {
    return { verdict: 'consistent', estimate, difference };
  }
  return { verdict: gap < 0 ? 'underpaid' : 'overpaid', estimate, difference };
};
