import { addToDate } from '../calendar';
import { countCalendarMonths } from '../elapsedTime';
import type { Recurrence } from './deadline';

/** Returns the first occurrence of `recurrence` on or after `minDate`. */
export const findOccurrenceFrom = (recurrence: Recurrence, minDate: string): string => {
  const { startDate, everyMonths } = recurrence;
  const index = Math.max(0, Math.ceil(countCalendarMonths(startDate, minDate) / everyMonths));
  const date = addToDate(startDate, { months: index * everyMonths });
  return date >= minDate ? date : addToDate(startDate, { months: (index + 1) * everyMonths });
};
