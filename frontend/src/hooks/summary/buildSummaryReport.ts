import type { TFunction } from 'i18next';

import { fitReport } from '../../domain/documents/fitReport';
import type { Report, ReportItem } from '../../domain/documents/report';
import type { Profile } from '../../domain/profile/registry';
import type { ResultRow } from '../../domain/results/resultRow';
import type { ResultSummary } from '../../domain/results/summarizeResults';
import { collectSummary, type TrackerRecords } from '../../domain/summary/collectSummary';
import { formatDate } from '../../domain/text/formatDate';
import { formatWholeEuros } from '../../domain/text/formatNumber';
import { describeSituation } from './describeSituation';

type Translate = TFunction<['summary', 'common']>;

interface SummaryInputs {
  profile: Profile;
  results: ResultSummary;
  tracker: TrackerRecords;
  rulesetDate: string;
  today: string;
}

const describeBenefit = (t: Translate, { benefit, amount }: ResultRow): ReportItem => {
  const euros = Math.round(amount ?? 0);
  const value = t(benefit.estimate === 'maximum' ? 'benefits.maximum' : 'benefits.amount', {
    amount: formatWholeEuros(euros),
    period: t(`common:periods.${benefit.period}`),
  });
  return {
    text: benefit.isAutomatic ? t('benefits.automatic', { title: benefit.title }) : benefit.title,
    value: euros > 0 ? value : t('benefits.noAmount'),
  };
};

const describeTotal = (t: Translate, results: ResultSummary): string => {
  const { claimableCount, monthlyTotal, totalAdjustments, groups } = results;
  return [
    claimableCount === 0 && t('benefits.empty'),
    monthlyTotal > 0 && t('benefits.total', { amount: formatWholeEuros(monthlyTotal) }),
    totalAdjustments.length > 0 && t('benefits.adjusted'),
    monthlyTotal > 0 && groups.monthlyUncounted.length > 0 && t('benefits.uncounted'),
    groups.maybe.length > 0 && t('benefits.maybe', { count: groups.maybe.length }),
  ]
    .filter(Boolean)
    .join(' ');
};

/** Words the one-page summary. A list that is shortened to fit says how much it leaves out. */
export const buildSummaryReport = (
  t: Translate,
  { profile, results, tracker, rulesetDate, today }: SummaryInputs
): Report => {
  const { claimableRows, documents, deadlines } = collectSummary(results, tracker, today);

  return fitReport({
    title: t('title'),
    subtitle: t('subtitle', { date: formatDate(today), rulesetDate: formatDate(rulesetDate) }),
    sections: [
      {
        title: t('situation.title'),
        layout: 'facts',
        items: describeSituation(t, profile, results.groups.received),
      },
      {
        title: t('benefits.title'),
        layout: 'table',
        items: claimableRows.map(row => describeBenefit(t, row)),
        note: describeTotal(t, results),
        describeOmission: count => t('benefits.omitted', { count }),
        weight: 2.5,
      },
      {
        title: t('documents.title'),
        layout: 'checklist',
        items: documents.map(({ label, isChecked }) => ({ text: label, isChecked })),
        note: documents.length === 0 ? t('documents.empty') : undefined,
        describeOmission: count => t('documents.omitted', { count }),
        weight: 1.5,
      },
      {
        title: t('deadlines.title'),
        layout: 'table',
        items: deadlines.map(({ procedureTitle, label, dueDate }) => ({
          text: t('deadlines.item', { procedureTitle, label }),
          value: t(dueDate < today ? 'deadlines.overdue' : 'deadlines.due', {
            date: formatDate(dueDate),
          }),
        })),
        note: deadlines.length === 0 ? t('deadlines.empty') : undefined,
        describeOmission: count => t('deadlines.omitted', { count }),
      },
    ],
    footer: t('footer'),
  });
};
