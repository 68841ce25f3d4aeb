import type { Benefit } from '../content/benefitSchema';
import type { BenefitResult } from '../rules/evaluateBenefits';

export interface ResultRow extends BenefitResult {
  benefit: Benefit;
  /** The user declared receiving it, whatever its estimated status. */
  isReceived: boolean;
}

/** A sort comparator: amounts of different periods cannot be compared, and monthly ones weigh most. */
export const compareMonthlyFirst = (first: Benefit, second: Benefit): number =>
  Number(second.period === 'monthly') - Number(first.period === 'monthly');

/** Rows show whole euros, so totals and comparisons use the same rounded figures. */
export const getWholeAmount = ({ amount }: Pick<BenefitResult, 'amount'>): number =>
  Math.round(amount ?? 0);

export const isMonthlyEstimate = ({ benefit }: ResultRow): boolean =>
  benefit.period === 'monthly' && benefit.estimate === 'formula';

export const isUndecided = ({ status }: ResultRow): boolean =>
  status === 'maybe' || status === 'unavailable';
