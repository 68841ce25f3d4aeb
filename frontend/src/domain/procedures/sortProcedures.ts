import type { Deadline } from '../deadlines/deadline';
import { isProcedureUnfinished, listOpenDeadlines, type Procedure } from './procedure';

export interface ProcedureSummary {
  procedure: Procedure;
  nextDeadline: Deadline | null;
}

const LAST_DATE = '9999-12-31';

/** ISO texts sort chronologically by code unit; `localeCompare` is far slower on a phone. */
const compareIsoTexts = (first: string, second: string): number =>
  Number(first > second) - Number(first < second);

/** Open deadlines first, each group by due date. */
export const sortDeadlines = (deadlines: Deadline[]): Deadline[] =>
  [...deadlines].sort(
    (first, second) =>
      Number(first.done) - Number(second.done) || compareIsoTexts(first.dueDate, second.dueDate)
  );

/** Sorts by next open deadline, so overdue first; those without one follow, newest first. */
export const sortProcedures = (
  procedures: Procedure[],
  deadlines: Deadline[]
): ProcedureSummary[] => {
  const nextDeadlines = new Map<string, Deadline>();
  for (const deadline of listOpenDeadlines(procedures, deadlines)) {
    const earliest = nextDeadlines.get(deadline.procedureId);
    if (!earliest || deadline.dueDate < earliest.dueDate) {
      nextDeadlines.set(deadline.procedureId, deadline);
    }
  }

  return procedures
    .map(procedure => ({ procedure, nextDeadline: nextDeadlines.get(procedure.id) ?? null }))
    .sort(
      (first, second) =>
        compareIsoTexts(
          first.nextDeadline?.dueDate ?? LAST_DATE,
          second.nextDeadline?.dueDate ?? LAST_DATE
        ) || compareIsoTexts(second.procedure.createdAt, first.procedure.createdAt)
    );
};

/** True while the procedure needs the user: it is unfinished, or still has a deadline. */
export const isProcedurePending = ({ procedure, nextDeadline }: ProcedureSummary): boolean =>
  nextDeadline !== null || isProcedureUnfinished(procedure);
