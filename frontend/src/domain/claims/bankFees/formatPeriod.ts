import { formatDate, formatMonth } from '../../text/formatDate';

/** Formats an ISO date, month (`2026-12`) or year (`2026`). */
export const formatPeriod = (period: string): string => {
  const [, month, day] = period.split('-');
  if (day) return formatDate(period);
  return month ? formatMonth(period) : period;
};
