import type { FieldName } from '../profile/registry';
import type { ResultRow } from './resultRow';
import type { ResultSummary } from './summarizeResults';

export interface RankedQuestion {
  field: FieldName;
  /** The « maybe » benefits that the answer may settle. */
  benefitCodes: string[];
}

/**
 * Weighs a benefit by what it pays in a year. While its amount depends on a missing answer, the
 * highest amount of its scenarios replaces it, only to order the questions.
 */
const estimateAnnualValue = ({ benefit, potentialAmount }: ResultRow): number => {
  if (benefit.period === 'loan_or_guarantee') return 0;
  const amount =
    potentialAmount ??
    Math.max(0, ...benefit.scenarios.map(({ expected }) => expected.amount ?? 0));
  return benefit.period === 'monthly' ? amount * 12 : amount;
};

/** Lists the unanswered questions that may change a result, most money first. */
export const rankRemainingQuestions = (summary: ResultSummary): RankedQuestion[] => {
  const questions = new Map<FieldName, RankedQuestion & { annualValue: number }>();
  for (const row of summary.groups.maybe) {
    for (const field of row.missingFields) {
      const question = questions.get(field) ?? { field, benefitCodes: [], annualValue: 0 };
      question.benefitCodes.push(row.code);
      question.annualValue += estimateAnnualValue(row);
      questions.set(field, question);
    }
  }
  return [...questions.values()]
    .sort((first, second) => second.annualValue - first.annualValue)
    .map(({ field, benefitCodes }) => ({ field, benefitCodes }));
};
