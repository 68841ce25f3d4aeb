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
