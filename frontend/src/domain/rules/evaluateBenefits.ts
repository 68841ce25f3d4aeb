import type { Benefit, BenefitStatus } from '../content/benefitSchema';
import type { FieldName, Profile } from '../profile/registry';
import { isSupported, type Ruleset, UPDATE_REQUIRED_REASON } from './definitions';
import { Evaluator } from './evaluator';
import { roundToCent } from './expressions';
import { mergeUnknownValues, UnknownValue } from './unknownValue';

export interface BenefitResult {
  code: string;
  status: BenefitStatus;
  /** Euros per `period` of the benefit, to the cent. Null unless eligible with an amount. */
  amount: number | null;
  /** For `maybe`: the amount if the open conditions hold, when it can be computed. */
  potentialAmount: number | null;
  variant: string | null;
  /** For `maybe`: the answers that may change the result. Empty when the agency alone decides. */
  missingFields: FieldName[];
  /** For `not_eligible`: the first false condition. `listReasons` words it. */
  failedCondition: string | null;
  /** French. For `unavailable`, and for a `maybe` that no answer can settle. */
  reason: string | null;
  /** True when the declared income holds the benefit, or the pay that it replaces. */
  isReplacingCurrentPay: boolean;
  /** Technical description of a faulty rule; never shown to users. */
  error: string | null;
}

const FAULTY_RULE_REASON = 'Le calcul de cette aide est indisponible pour le moment.';

const createResult = (code: string, status: BenefitStatus): BenefitResult => ({
  code,
  status,
  amount: null,
  potentialAmount: null,
  variant: null,
  missingFields: [],
  failedCondition: null,
  reason: null,
  isReplacingCurrentPay: false,
  error: null,
});

const toAmount = (value: unknown): number | null => {
  if (value === undefined || value instanceof UnknownValue) return null;
  if (typeof value !== 'number' || value < 0) {
    throw new RangeError(`amount must be a non-negative number, got ${String(value)}`);
  }
  return roundToCent(value);
};

const createOpenResult = (code: string, unknown: UnknownValue, amount: unknown): BenefitResult => {
  const { missingFields, unavailableReason, undecidedReason } = unknown;
  if (unknown.isUnavailable) {
    return { ...createResult(code, 'unavailable'), reason: unavailableReason ?? null };
  }
  return {
    ...createResult(code, 'maybe'),
    potentialAmount: typeof amount === 'number' && amount > 0 ? roundToCent(amount) : null,
    missingFields: [...missingFields],
    reason: undecidedReason ?? null,
  };
};

const computeResult = (evaluator: Evaluator, code: string, benefit: Benefit): BenefitResult => {
  let unknown: UnknownValue | undefined;
  for (const condition of benefit.conditions) {
    const value = evaluator.getValue(condition);
    if (value === false) {
      const result = createResult(code, 'not_eligible');
      result.failedCondition = condition;
      return result;
    }
    if (value === true) continue;
    if (!(value instanceof UnknownValue)) throw new TypeError(`${condition} is not a boolean`);
    unknown = mergeUnknownValues(unknown, value);
    if (value.isUnavailable) return createOpenResult(code, unknown, undefined);
  }

  const readOptional = (name?: string) => (name === undefined ? name : evaluator.getValue(name));
  const amount = readOptional(benefit.amount);
  const variant = readOptional(benefit.variant);
  for (const value of [amount, variant]) {
    if (value instanceof UnknownValue) unknown = mergeUnknownValues(unknown, value);
  }
  if (unknown) return createOpenResult(code, unknown, amount);

  const { replacesPay } = benefit;
  return {
    ...createResult(code, 'eligible'),
    amount: toAmount(amount),
    variant: typeof variant === 'string' ? variant : null,
    isReplacingCurrentPay: replacesPay !== undefined && readOptional(replacesPay.lostWhen) !== true,
  };
};

/** Never throws: a faulty rule makes this benefit `unavailable`. */
export const evaluateBenefit = (
  evaluator: Evaluator,
  code: string,
  benefit: Benefit
): BenefitResult => {
  if (!isSupported(benefit)) {
    return { ...createResult(code, 'unavailable'), reason: UPDATE_REQUIRED_REASON };
  }
  try {
    return computeResult(evaluator, code, benefit);
  } catch (error) {
    return {
      ...createResult(code, 'unavailable'),
      reason: FAULTY_RULE_REASON,
      error: String(error),
    };
  }
};

/** Evaluates the benefits of `receivedCodes` for a household that claims no other. */
export const evaluateReceivedBenefits = (
  profile: Profile,
  ruleset: Ruleset,
  date: string,
  receivedCodes: string[]
): BenefitResult[] => {
  if (receivedCodes.length === 0) return [];

  const evaluator = new Evaluator(profile, ruleset, date);
  for (const code of Object.keys(ruleset.benefits)) {
    if (receivedCodes.includes(code)) continue;
    evaluator.values.set(`${code}_is_claimed`, false).set(`${code}_eligible`, false);
  }
  return Object.entries(ruleset.benefits)
    .filter(([code]) => receivedCodes.includes(code))
    .map(([code, benefit]) => evaluateBenefit(evaluator, code, benefit));
};

/** Evaluates every benefit of `ruleset` on the ISO `date` (Europe/Paris). */
export const evaluateBenefits = (
  profile: Profile,
  ruleset: Ruleset,
  date: string
): BenefitResult[] => {
  const evaluator = new Evaluator(profile, ruleset, date);
  return Object.entries(ruleset.benefits).map(([code, benefit]) =>
    evaluateBenefit(evaluator, code, benefit)
  );
};
