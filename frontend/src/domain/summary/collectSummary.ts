import type { Deadline } from '../deadlines/deadline';
import { planDatedDeadlines } from '../deadlines/planTemplateDeadline';
import {
  findPlannedProcedure,
  getChecklistKey,
  isProcedureUnfinished,
  listOpenDeadlines,
  type Procedure,
} from '../procedures/procedure';
import type { ResultRow } from '../results/resultRow';
import type { ResultSummary } from '../results/summarizeResults';
import { normalizeText } from '../text/normalizeText';

export interface TrackerRecords {
  procedures: Procedure[];
  deadlines: Deadline[];
  checkedDocuments: Record<string, string[]>;
}

export interface SummaryDocument {
  label: string;
  isChecked: boolean;
}

export interface SummaryDeadline {
  procedureTitle: string;
  label: string;
  dueDate: string;
}

/** Each list starts with what matters most, because the page may drop its end. */
export interface Summary {
  claimableRows: ResultRow[];
  documents: SummaryDocument[];
  deadlines: SummaryDeadline[];
}

/** Lists each document once, those that several claims need first. */
const mergeDocuments = (
  labelsByChecklist: Map<string, string[]>,
  checkedDocuments: TrackerRecords['checkedDocuments']
): SummaryDocument[] => {
  const documents = new Map<string, SummaryDocument & { claimCount: number }>();
  for (const [checklistKey, labels] of labelsByChecklist) {
    for (const label of labels) {
      const key = normalizeText(label);
      const document = documents.get(key) ?? { label, isChecked: false, claimCount: 0 };
      document.claimCount += 1;
      document.isChecked ||= checkedDocuments[checklistKey]?.includes(label) ?? false;
      documents.set(key, document);
    }
  }
  return [...documents.values()]
    .sort((first, second) => second.claimCount - first.claimCount)
    .map(({ label, isChecked }) => ({ label, isChecked }));
};

export const collectSummary = (
  { groups }: ResultSummary,
  { procedures, deadlines, checkedDocuments }: TrackerRecords,
  today: string
): Summary => {
  const claimableRows = (
    ['monthly', 'monthlyUncounted', 'yearly', 'oneOff', 'inKind'] as const
  ).flatMap(group => groups[group]);
  // Once a benefit has a procedure, the tracker knows what is left to do.
  const unstartedRows = claimableRows.filter(
    ({ code }) => !findPlannedProcedure(procedures, { benefitCode: code })
  );

  const labelsByChecklist = new Map([
    ...procedures
      .filter(isProcedureUnfinished)
      .map(procedure => [getChecklistKey(procedure), procedure.documents] as const),
    ...unstartedRows
      .filter(({ benefit }) => !benefit.isAutomatic)
      .map(({ code, benefit }) => [code, benefit.documents] as const),
  ]);

  const titles = new Map(procedures.map(({ id, title }) => [id, title]));
  const summaryDeadlines = [
    ...listOpenDeadlines(procedures, deadlines).map(({ procedureId, label, dueDate }) => ({
      procedureTitle: titles.get(procedureId) ?? '',
      label,
      dueDate,
    })),
    ...unstartedRows.flatMap(({ benefit }) =>
      planDatedDeadlines(benefit.deadlines, today).map(({ label, dueDate }) => ({
        procedureTitle: benefit.title,
        label,
        dueDate,
      }))
    ),
  ];

  return {
    claimableRows,
    documents: mergeDocuments(labelsByChecklist, checkedDocuments),
    deadlines: summaryDeadlines.sort((first, second) =>
      first.dueDate.localeCompare(second.dueDate)
    ),
  };
};
