import { sumNumbers } from '../collections';
import type { BenefitResult } from '../rules/evaluateBenefits';
import { formatWholeEuros } from '../text/formatNumber';
import { getWholeAmount, isMonthlyEstimate, isUndecided, type ResultRow } from './resultRow';

/** Explains why the total is lower than the sum of its rows. */
export interface TotalAdjustment {
  /** The benefit that is not counted in full. */
  benefitCode: string;
  /** Null when the cause is all the new claims together. */
  causeCode: string | null;
  amount: number;
  message: string;
}

export interface MonthlyTotal {
  /** Whole euros that the user would gain each month by claiming everything. */
  amount: number;
  adjustments: TotalAdjustment[];
}

const areExclusive = (first: ResultRow, second: ResultRow): boolean =>
  !(first.isReceived && second.isReceived) &&
  Boolean(
    first.benefit.excludes?.includes(second.code) || second.benefit.excludes?.includes(first.code)
  );

/** Lists what received benefits lose between `currentResults` and `receivedRows`, where all is claimed. */
export const listReceivedLosses = (
  receivedRows: ResultRow[],
  currentResults: BenefitResult[]
): TotalAdjustment[] =>
  receivedRows.flatMap(row => {
    const { code, status, benefit } = row;
    const currentResult = currentResults.find(result => result.code === code);
    if (!currentResult || !isMonthlyEstimate(row) || isUndecided(row)) return [];

    const amount = getWholeAmount(currentResult) - getWholeAmount(row);
    const effect = status === 'eligible' ? 'feraient baisser' : 'remplaceraient';
    const message = `Les nouvelles aides ${effect} «\u00a0${benefit.title}\u00a0». Le total compte seulement le gain.`;
    return amount > 0 ? [{ benefitCode: code, causeCode: null, amount, message }] : [];
  });

/** `rows` are the monthly computed benefits, received ones included, by descending amount. */
export const computeMonthlyTotal = (
  rows: ResultRow[],
  receivedLosses: TotalAdjustment[]
): MonthlyTotal => {
  const adjustments = [...receivedLosses];
  const countedAmounts = new Map<ResultRow, number>();
  const addAdjustment = (row: ResultRow, cause: ResultRow, amount: number, message: string) =>
    adjustments.push({ benefitCode: row.code, causeCode: cause.code, amount, message });

  for (const row of rows) {
    const cause = [...countedAmounts.keys()].find(other => areExclusive(row, other));
    if (cause) {
      const message = `«\u00a0${row.benefit.title}\u00a0» ne se cumule pas avec «\u00a0${cause.benefit.title}\u00a0». Le total compte la plus élevée.`;
      addAdjustment(row, cause, getWholeAmount(row), message);
    } else {
      countedAmounts.set(row, getWholeAmount(row));
    }
  }

  // A benefit already received is part of the declared income, so it has already had its effect.
  for (const cause of [...countedAmounts.keys()].filter(row => !row.isReceived)) {
    let remainingAmount = countedAmounts.get(cause) ?? 0;
    for (const [row, countedAmount] of countedAmounts) {
      const reduction = Math.min(remainingAmount, countedAmount);
      if (reduction === 0 || !cause.benefit.reduces?.includes(row.code)) continue;
      remainingAmount -= reduction;
      countedAmounts.set(row, countedAmount - reduction);
      const message = `«\u00a0${cause.benefit.title}\u00a0» fait baisser «\u00a0${row.benefit.title}\u00a0» de ${formatWholeEuros(reduction)}. Le total en tient compte.`;
      addAdjustment(row, cause, reduction, message);
    }
  }

  const claimableAmount = sumNumbers(rows.filter(row => !row.isReceived).map(getWholeAmount));
  const adjustedAmount = claimableAmount - sumNumbers(adjustments.map(({ amount }) => amount));
  return { amount: Math.max(0, adjustedAmount), adjustments };
};
