import { type AmountError, parseAmount } from '../text/parseAmount';
import { type DateError, parsePastDate } from '../text/parseDate';
import type { ParseResult } from '../text/parseResult';
import { convertToCents } from './cents';

const COUNT_PATTERN = /^[1-9]\d{0,2}$/;

export type ClaimInputError =
  | AmountError
  | DateError
  | 'amount_zero'
  | 'choice_required'
  | 'count_invalid'
  | 'date_future'
  | 'percent_invalid'
  | 'list_empty'
  | 'list_too_long'
  | 'refund_before_key_return'
  | 'refund_above_provision_cap'
  | 'repeat_before_first_rejection'
  | 'debit_before_incident'
  | 'leave_exceeds_gross_pay';

export type ValueResult<Value> = ParseResult<Value, ClaimInputError>;

const accept = <Value>(value: Value): ValueResult<Value> => ({ isValid: true, value });

const reject = (error: ClaimInputError): ValueResult<never> => ({ isValid: false, error });

/** The form supplies text, and a data file may supply numbers: both take the same path. */
const convertToText = (raw: unknown): string =>
  typeof raw === 'string' ? raw : raw === undefined || raw === null ? '' : JSON.stringify(raw);

export const isBlank = (raw: unknown): boolean => convertToText(raw).trim() === '';

export const parseCents = (raw: unknown): ValueResult<number> => {
  const result = parseAmount(convertToText(raw));
  return result.isValid ? accept(convertToCents(result.value)) : result;
};

/** `6` and `6 %` both give the ratio 0.06. */
export const parsePercent = (raw: unknown): ValueResult<number> => {
  const result = parseAmount(convertToText(raw).replace('%', ''));
  return result.isValid && result.value > 0 && result.value <= 100
    ? accept(result.value / 100)
    : reject('percent_invalid');
};

export const parseCount = (raw: unknown): ValueResult<number> => {
  const text = convertToText(raw).trim();
  return COUNT_PATTERN.test(text) ? accept(Number(text)) : reject('count_invalid');
};

export const parseEventDate = (raw: unknown, evaluationDate: string): ValueResult<string> =>
  parsePastDate(convertToText(raw), evaluationDate);

export const parseOption = <Option>(
  raw: unknown,
  options: readonly Option[]
): ValueResult<Option> => {
  const option = options.find(candidate => candidate === raw);
  return option === undefined ? reject('choice_required') : accept(option);
};
