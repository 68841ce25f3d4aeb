import { type DateError, parseDate } from '../text/parseDate';
import type { Deadline, DeadlineValues } from './deadline';

export const MAX_LABEL_LENGTH = 120;
export const MAX_REMIND_DAYS_BEFORE = 365;

export interface DeadlineForm {
  label: string;
  dueDate: string;
  remindDaysBefore: string;
  /** 0 for a deadline that does not repeat. */
  repeatEveryMonths: number;
}

export interface DeadlineFormErrors {
  label?: 'label_empty';
  dueDate?: DateError | 'date_past';
  remindDaysBefore?: 'days_invalid';
}

export type DeadlineFormResult =
  { isValid: true; values: DeadlineValues } | { isValid: false; errors: DeadlineFormErrors };

const readRecurrence = (
  everyMonths: number,
  dueDate: string,
  deadline?: Deadline
): Deadline['recurrence'] => {
  if (everyMonths === 0) return null;
  const isUnchanged =
    deadline?.dueDate === dueDate && deadline.recurrence?.everyMonths === everyMonths;
  return isUnchanged ? deadline.recurrence : { startDate: dueDate, everyMonths };
};

/** A past date is refused as a likely typo, unless the edited `deadline` already has it. */
export const readDeadlineForm = (
  form: DeadlineForm,
  today: string,
  deadline?: Deadline
): DeadlineFormResult => {
  const label = form.label.trim();
  const date = parseDate(form.dueDate);
  const daysText = form.remindDaysBefore.trim();
  const remindDaysBefore = Number(daysText);

  const errors: DeadlineFormErrors = {};
  if (label === '') errors.label = 'label_empty';
  if (!date.isValid) errors.dueDate = date.error;
  else if (date.value < today && date.value !== deadline?.dueDate) errors.dueDate = 'date_past';
  if (!/^\d+$/.test(daysText) || remindDaysBefore > MAX_REMIND_DAYS_BEFORE) {
    errors.remindDaysBefore = 'days_invalid';
  }
  if (!date.isValid || Object.keys(errors).length > 0) return { isValid: false, errors };

  const recurrence = readRecurrence(form.repeatEveryMonths, date.value, deadline);
  return { isValid: true, values: { label, dueDate: date.value, remindDaysBefore, recurrence } };
};
