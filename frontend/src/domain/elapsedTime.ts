// Plain arithmetic on ISO dates: luxon would cost more than the evaluation of all the rules.

const MILLISECONDS_PER_DAY = 86_400_000;

export const getYear = (isoDate: string): number => Number(isoDate.slice(0, 4));

export const getMonth = (isoDate: string): number => Number(isoDate.slice(5, 7));

/** Negative when `endDate` precedes `startDate`. */
export const countDaysBetween = (startDate: string, endDate: string): number =>
  (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;

/** Counts the month boundaries between two dates, whatever their days. */
export const countCalendarMonths = (startDate: string, endDate: string): number =>
  12 * (getYear(endDate) - getYear(startDate)) + getMonth(endDate) - getMonth(startDate);

/** Negative when `endDate` comes first. A `YYYY-MM` start counts from the first of its month. */
export const countWholeMonths = (startDate: string, endDate: string): number =>
  countCalendarMonths(startDate, endDate) - (endDate.slice(8) < startDate.slice(8) ? 1 : 0);

export const getAge = (birthDate: string, date: string): number =>
  Math.floor(countWholeMonths(birthDate, date) / 12);
