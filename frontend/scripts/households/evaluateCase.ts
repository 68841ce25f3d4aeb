import type { Benefit, BenefitStatus } from '../../src/domain/content/benefitSchema';
import { listQuestionnaireScreens } from '../../src/domain/profile/questionnaire';
import type { Ruleset } from '../../src/domain/rules/definitions';
import { type BenefitResult, evaluateBenefits } from '../../src/domain/rules/evaluateBenefits';
import { buildCaseProfile, type HouseholdCase, type Outcome } from './householdCase';

const TOLERANCE_EUROS = 1;

export interface CaseReport {
  id: string;
  actual: Record<string, Outcome | null>;
  statuses: Record<string, BenefitStatus>;
  missingFields: Record<string, string[]>;
  questionCount: number;
}

export interface BenefitScore {
  checkedCount: number;
  failedIds: string[];
}

const toOutcome = (result: BenefitResult, benefit: Benefit): Outcome | null => {
  if (result.status === 'maybe' || result.status === 'unavailable') return null;
  if (benefit.amount !== undefined) return result.amount ?? 0;
  return benefit.variant === undefined ? result.status === 'eligible' : (result.variant ?? 'none');
};

export const evaluateCase = (householdCase: HouseholdCase, ruleset: Ruleset): CaseReport => {
  const profile = buildCaseProfile(householdCase);
  const results = evaluateBenefits(profile, ruleset, householdCase.evaluationDate);
  const mapResults = <Value>(getValue: (result: BenefitResult) => Value) =>
    Object.fromEntries(results.map(result => [result.code, getValue(result)]));
  return {
    id: householdCase.id,
    actual: mapResults(result => toOutcome(result, ruleset.benefits[result.code] as Benefit)),
    statuses: mapResults(result => result.status),
    // The case format calls the children `childrenAges`.
    missingFields: mapResults(result =>
      result.missingFields.map(name => (name === 'children' ? 'childrenAges' : name))
    ),
    questionCount: listQuestionnaireScreens(profile).length,
  };
};

const matchesOutcome = (expected: Outcome | null, actual: Outcome | null | undefined): boolean =>
  typeof expected === 'number' && typeof actual === 'number'
    ? Math.abs(expected - actual) <= TOLERANCE_EUROS
    : expected === actual;

/** `reports` are in the order of `cases`. */
export const scoreCases = (
  cases: HouseholdCase[],
  reports: CaseReport[]
): Record<string, BenefitScore> => {
  const scores: Record<string, BenefitScore> = {};
  cases.forEach(({ id, expected }, index) => {
    for (const [code, outcome] of Object.entries(expected)) {
      const score = (scores[code] ??= { checkedCount: 0, failedIds: [] });
      score.checkedCount += 1;
      if (!matchesOutcome(outcome, reports[index]?.actual[code])) score.failedIds.push(id);
    }
  });
  return scores;
};
