import { DateTime } from 'luxon';

import { MONTH_NAMES } from './formatDate';
import { normalizeText } from './normalizeText';
import type { ParseResult } from './parseResult';

export type DateError = 'date_empty' | 'date_invalid' | 'date_impossible' | 'date_short_year';

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
const YEAR_FIRST = /^(\d{4}) (\d{1,2}) (\d{1,2})$/;
const DAY_FIRST = /^(\d{1,2})(?:er)? ?([a-z]+| \d{1,2} ) ?(\d{2}|\d{4})$/;
const COMPACT = /^(\d{2})(\d{2})(\d{4})$/;
const PREFIX = /^(?:le )?(?:(?:lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche) )?/;

/** Returns the month number of `7`, `juil` or `juillet`, and NaN for an unknown or ambiguous name. */
const readMonth = (text: string): number => {
  if (/^\d+$/.test(text)) return Number(text);
  const numbers = MONTH_NAMES.flatMap((name, index) =>
    text.length >= 3 && normalizeText(name).startsWith(text) ? [index + 1] : []
  );
  return numbers.length === 1 ? Number(numbers[0]) : NaN;
};

/** Reads a day-first French date (`5/2/2027`, `05022027`, `5 février 2027`) or an ISO date. */
export const parseDate = (text: string): ParseResult<string, DateError> => {
  const spelling = normalizeText(text)
    .replace(/[\s/.,-]+/g, ' ')
    .trim()
    .replace(PREFIX, '');
  if (spelling === '') return { isValid: false, error: 'date_empty' };

  const parts =
    YEAR_FIRST.exec(spelling)?.slice(1).reverse() ??
    (COMPACT.exec(spelling) ?? DAY_FIRST.exec(spelling))?.slice(1);
  const [dayText = '', monthText = '', yearText = ''] = parts ?? [];
  const month = readMonth(monthText.trim());
  if (Number.isNaN(month)) return { isValid: false, error: 'date_invalid' };
  if (yearText.length < 4) return { isValid: false, error: 'date_short_year' };

  const year = Number(yearText);
  const isoDate = DateTime.utc(year, month, Number(dayText)).toISODate();
  return isoDate === null || year < MIN_YEAR || year > MAX_YEAR
    ? { isValid: false, error: 'date_impossible' }
    : { isValid: true, value: isoDate };
};

export const parsePastDate = (
  text: string,
  today: string
): ParseResult<string, DateError | 'date_future'> => {
  const date = parseDate(text);
  return date.isValid && date.value > today ? { isValid: false, error: 'date_future' } : date;
};
