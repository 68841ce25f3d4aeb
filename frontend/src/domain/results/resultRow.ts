import type { Benefit } from '../content/benefitSchema';
import type { BenefitResult } from '../rules/evaluateBenefits';

export interface ResultRow extends BenefitResult {
  benefit: Benefit;
  /** The user declared receiving it, whatever its estimated status. */
  isReceived: boolean;
}
