import { sumNumbers } from '../collections';
import type { Benefit } from '../content/benefitSchema';
import { isTrue } from '../profile/conditions';
import type { Profile } from '../profile/registry';
import { createAnswerResolver } from '../profile/resolveAnswers';
import type { Ruleset } from '../rules/definitions';
import { evaluateBenefits, evaluateReceivedBenefits } from '../rules/evaluateBenefits';
import { computeMonthlyTotal, listReceivedLosses, type TotalAdjustment } from './monthlyTotal';
import { getWholeAmount, isMonthlyEstimate, type ResultRow } from './resultRow';

export type ResultGroup =
  /** Monthly and computed: the only rows that enter `monthlyTotal`. */
  | 'monthly'
  /** Monthly but not added: a maximum, no amount, or a replacement of a pay the user still has. */
  | 'monthlyUncounted'
  | 'yearly'
  | 'oneOff'
  /** In kind, loans and guarantees. */
  | 'inKind'
  | 'received'
  | 'maybe'
  | 'notEligible'
  | 'unavailable';

export interface ResultSummary {
  /** Every benefit, by descending amount. */
  rows: ResultRow[];
  /** Each benefit is in exactly one group. */
  groups: Record<ResultGroup, ResultRow[]>;
  /** Whole euros a month still to claim. */
  monthlyTotal: number;
  totalAdjustments: TotalAdjustment[];
  /** Whole euros a month, estimated, of the benefits already received, before any new claim. */
  receivedMonthlyTotal: number;
  /** Eligible benefits not yet received, of any period. */
  claimableCount: number;
}

const GROUPS_BY_PERIOD: Record<Benefit['period'], ResultGroup> = {
  monthly: 'monthlyUncounted',
  yearly: 'yearly',
  one_off: 'oneOff',
  in_kind: 'inKind',
  loan_or_guarantee: 'inKind',
};

const isAddable = (row: ResultRow): boolean =>
  row.status === 'eligible' && isMonthlyEstimate(row) && !row.isReplacingCurrentPay;

export const getResultGroup = (row: ResultRow): ResultGroup => {
  if (row.isReceived) return 'received';
  if (row.status === 'not_eligible') return 'notEligible';
  if (row.status !== 'eligible') return row.status;
  return isAddable(row) ? 'monthly' : GROUPS_BY_PERIOD[row.benefit.period];
};

/** The student grant has its own question, so that users need not declare it twice. */
const listReceivedCodes = (profile: Profile): string[] => {
  const holdsGrant = createAnswerResolver(profile).isConditionMet(isTrue('isScholarshipStudent'));
  return [...(profile.receivedBenefits ?? []), ...(holdsGrant ? ['student_grant'] : [])];
};

const getSortAmount = (row: ResultRow): number => row.amount ?? row.potentialAmount ?? 0;

/** Evaluates, groups and totals the benefits. Every screen that shows a total calls this. */
export const summarizeResults = (
  profile: Profile,
  ruleset: Ruleset,
  date: string
): ResultSummary => {
  const receivedCodes = listReceivedCodes(profile);
  const rows = evaluateBenefits(profile, ruleset, date)
    .map(result =>
      Object.assign(result, {
        benefit: ruleset.benefits[result.code] as Benefit,
        isReceived: receivedCodes.includes(result.code),
      })
    )
    .sort((first, second) => getSortAmount(second) - getSortAmount(first));

  const groups: ResultSummary['groups'] = {
    monthly: [],
    monthlyUncounted: [],
    yearly: [],
    oneOff: [],
    inKind: [],
    received: [],
    maybe: [],
    notEligible: [],
    unavailable: [],
  };
  for (const row of rows) groups[getResultGroup(row)].push(row);

  const currentResults = evaluateReceivedBenefits(profile, ruleset, date, receivedCodes);
  const receivedLosses = listReceivedLosses(groups.received, currentResults);
  const { amount, adjustments } = computeMonthlyTotal(rows.filter(isAddable), receivedLosses);
  return {
    rows,
    groups,
    monthlyTotal: amount,
    totalAdjustments: adjustments,
    receivedMonthlyTotal: sumNumbers(
      [...groups.received.filter(isAddable), ...receivedLosses].map(getWholeAmount)
    ),
    claimableCount: rows.filter(row => row.status === 'eligible' && !row.isReceived).length,
  };
};
