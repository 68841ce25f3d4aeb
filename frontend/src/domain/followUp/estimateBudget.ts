import { sumNumbers } from '../collections';
import type { FieldName, Profile } from '../profile/registry';
import { createAnswerResolver } from '../profile/resolveAnswers';
import {
  getWholeAmount,
  isMonthlyEstimate,
  isUndecided,
  type ResultRow,
} from '../results/resultRow';
import { type ResultSummary, summarizeResults } from '../results/summarizeResults';
import type { Ruleset } from '../rules/definitions';

/** A household's month, in whole euros. */
export interface Budget {
  profile: Profile;
  summary: ResultSummary;
  income: number;
  /** The total of Results plus the benefits already received. */
  benefits: number;
  rent: number;
  /** Unanswered incomes and rent, which count as 0. */
  missingFields: FieldName[];
}

/** What keeps several budgets from being compared. */
export interface Uncertainty {
  /** Counted in one budget and undecided in another: the difference would be false. */
  blockingRows: ResultRow[];
  blockingFields: FieldName[];
  /** Undecided in some budgets and counted in none. */
  uncountedRows: ResultRow[];
}

const INCOME_FIELDS: FieldName[] = [
  'monthlyNetIncome',
  'additionalWage',
  'additionalUnemploymentBenefit',
  'additionalPension',
  'partnerIncome',
  'monthlyChildSupport',
  'monthlyPropertyIncome',
];

export const estimateBudget = (profile: Profile, ruleset: Ruleset, date: string): Budget => {
  const { resolveAnswer } = createAnswerResolver(profile);
  const missingFields: FieldName[] = [];
  const readAmount = (name: FieldName): number => {
    const answer = resolveAnswer(name);
    if (answer.state !== 'missing') return answer.value as number;
    missingFields.push(...answer.missingFields);
    return 0;
  };

  const summary = summarizeResults(profile, ruleset, date);
  return {
    profile,
    summary,
    income: Math.round(sumNumbers(INCOME_FIELDS.map(readAmount))),
    benefits: summary.monthlyTotal + summary.receivedMonthlyTotal,
    rent: Math.round(readAmount('monthlyRent')),
    missingFields,
  };
};

export const getResources = ({ income, benefits }: Budget): number => income + benefits;

/** Positive when `after` leaves the household more money once its rent is paid. */
export const computeGain = (before: Budget, after: Budget): number =>
  getResources(after) - after.rent - (getResources(before) - before.rent);

export const findUncertainty = (budgets: Budget[]): Uncertainty => {
  const rows = budgets.flatMap(({ summary }) => summary.rows.filter(isMonthlyEstimate));
  const countedCodes = new Set(
    rows.filter(row => row.amount && !row.isReplacingCurrentPay).map(row => row.code)
  );
  const undecidedRows = rows.filter(isUndecided);
  const blockingRows = undecidedRows.filter(row => countedCodes.has(row.code));
  const fields = [...budgets, ...blockingRows].flatMap(({ missingFields }) => missingFields);

  return {
    blockingRows,
    blockingFields: [...new Set(fields)],
    uncountedRows: undecidedRows.filter(row => !countedCodes.has(row.code)),
  };
};

export interface BenefitComparison {
  before: ResultRow;
  after: ResultRow;
}

/** Pairs the monthly benefits due in either budget, then the other benefits that change. */
export const compareBenefits = (before: Budget, after: Budget) => {
  const afterRows = new Map(after.summary.rows.map(row => [row.code, row]));
  const isDue = (row: ResultRow) => row.status === 'eligible' && !row.isReplacingCurrentPay;
  const pairs = before.summary.rows
    .map((row): BenefitComparison => ({ before: row, after: afterRows.get(row.code) ?? row }))
    .filter(pair => isDue(pair.before) || isDue(pair.after));

  const isChanged = (pair: BenefitComparison) =>
    pair.before.status !== pair.after.status ||
    pair.before.variant !== pair.after.variant ||
    getWholeAmount(pair.before) !== getWholeAmount(pair.after);
  return {
    monthly: pairs.filter(pair => isMonthlyEstimate(pair.before)),
    others: pairs.filter(pair => !isMonthlyEstimate(pair.before) && isChanged(pair)),
  };
};
