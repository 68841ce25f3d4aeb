import { addToDate } from '../calendar';
import type { Recurrence } from './deadline';

const getMonthIndex = (isoDate: string): number =>
  Number(isoDate.slice(0, 4)) * 12 + Number(isoDate.slice(5, 7));

/** Counts the month boundaries between two ISO dates, whatever their days. */
export const countCalendarMonths = (startDate: string, endDate: string): number =>
  getMonthIndex(endDate) - getMonthIndex(startDate);

/** Returns the first occurrence of `recurrence` on or after `minDate`. */
export const findOccurrenceFrom = (recurrence: Recurrence, minDate: string): string => {
  const { startDate, everyMonths } = recurrence;
  const index = Math.max(0, Math.ceil(countCalendarMonths(startDate, minDate) / everyMonths));
  const date = addToDate(startDate, { months: index * everyMonths });
  return date >= minDate ? date : addToDate(startDate, { months: (index + 1) * everyMonths });
};
