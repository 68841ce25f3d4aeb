import { z } from 'zod';

import { addToDate } from '../calendar';
import { isoDateSchema } from '../content/commonSchema';
import { findOccurrenceFrom } from './recurrence';

export const DEFAULT_REMIND_DAYS_BEFORE = 3;

export const deadlineSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  procedureId: z.string(),
  label: z.string(),
  /** For a recurring deadline, the earliest occurrence that the user has not ticked. */
  dueDate: isoDateSchema,
  remindDaysBefore: z.int().nonnegative(),
  done: z.boolean(),
  /** Occurrences are counted from `startDate`, so that a short month does not shift later ones. */
  recurrence: z.object({ startDate: isoDateSchema, everyMonths: z.int().positive() }).nullable(),
  /** The benefit's template or the claim's time limit behind it; null for the user's own. */
  sourceKey: z.string().nullable(),
  /** Ticking this step of the procedure ticks the deadline. */
  stepId: z.string().nullable(),
  /** True once the user has changed its date, which the app then no longer recomputes. */
  isDateCustomized: z.boolean(),
});

export type Deadline = z.infer<typeof deadlineSchema>;
export type Recurrence = NonNullable<Deadline['recurrence']>;

/** What the user enters. */
export type DeadlineValues = Pick<
  Deadline,
  'label' | 'dueDate' | 'remindDaysBefore' | 'recurrence'
>;

/** A deadline to create. */
export type DeadlinePlan = Pick<Deadline, 'label' | 'dueDate'> &
  Partial<Pick<Deadline, 'remindDaysBefore' | 'recurrence' | 'sourceKey' | 'stepId'>>;

export const buildDeadline = (
  plan: DeadlinePlan,
  record: Pick<Deadline, 'id' | 'procedureId' | 'createdAt'>
): Deadline => ({
  ...record,
  updatedAt: record.createdAt,
  label: plan.label,
  dueDate: plan.dueDate,
  remindDaysBefore: plan.remindDaysBefore ?? DEFAULT_REMIND_DAYS_BEFORE,
  recurrence: plan.recurrence ?? null,
  sourceKey: plan.sourceKey ?? null,
  stepId: plan.stepId ?? null,
  done: false,
  isDateCustomized: false,
});

/** Ticks or unticks `deadline`; a recurring one moves to its next occurrence that is not past. */
export const toggleDeadline = (deadline: Deadline, today: string): Deadline => {
  if (deadline.recurrence === null) return { ...deadline, done: !deadline.done };

  const minDate = deadline.dueDate < today ? today : addToDate(deadline.dueDate, { days: 1 });
  return { ...deadline, dueDate: findOccurrenceFrom(deadline.recurrence, minDate) };
};

/** Applies the user's `values`; a ticked deadline that is given a new date is open again. */
export const editDeadline = (deadline: Deadline, values: DeadlineValues): Deadline => {
  const isMoved = values.dueDate !== deadline.dueDate;
  return {
    ...deadline,
    ...values,
    done: deadline.done && !isMoved && values.recurrence === null,
    isDateCustomized: deadline.isDateCustomized || isMoved,
  };
};
