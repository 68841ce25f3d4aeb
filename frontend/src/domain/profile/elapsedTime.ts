const getMonthIndex = (isoDate: string): number =>
  Number(isoDate.slice(0, 4)) * 12 + Number(isoDate.slice(5, 7));

/**
 * Counts whole months, negative when `endDate` comes first. A `YYYY-MM` start counts from the first
 * of its month. Plain arithmetic: luxon would cost more than the evaluation of all the rules.
 */
export const countWholeMonths = (startDate: string, endDate: string): number =>
  getMonthIndex(endDate) -
  getMonthIndex(startDate) -
  (endDate.slice(8) < startDate.slice(8) ? 1 : 0);

export const getAge = (birthDate: string, date: string): number =>
  Math.floor(countWholeMonths(birthDate, date) / 12);
