import type { ParseResult } from './parseResult';

export const MAX_AMOUNT = 10_000_000;

export type AmountError =
  'amount_empty' | 'amount_invalid' | 'amount_negative' | 'amount_ambiguous' | 'amount_too_large';

const CURRENCY = /^(?:€|eur\b)|(?:€|euros?|eur|e)$/g;
/** « 670€06 » and « 670 euros 06 »: the currency stands for the decimal separator. */
const INNER_CURRENCY = /(\d) ?(?:€|euros?) ?(\d{2})$/;
/** A single separator before three digits is a thousands or a decimal separator. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SPELLINGS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
];

/** Reads an amount in euros as people type it: `1 250,50 €`, `1250.5`, `1.250,50`. */
export const parseAmount = (text: string): ParseResult<number, AmountError> => {
  const spelling = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (spelling === '') return { isValid: false, error: 'amount_empty' };

  const number = spelling
    .replace(INNER_CURRENCY, '$1,$2')
    .replace(CURRENCY, '')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
  if (/^[-−–] ?\d/.test(number)) return { isValid: false, error: 'amount_negative' };
  if (AMBIGUOUS.test(number)) return { isValid: false, error: 'amount_ambiguous' };

  const match = SPELLINGS.map(pattern => pattern.exec(number)).find(Boolean);
  if (!match) return { isValid: false, error: 'amount_invalid' };

  const [, euros = '', cents = ''] = match;
  const value = Number(`0${euros.replace(/\D/g, '')}.${cents}0`);
  return value > MAX_AMOUNT
    ? { isValid: false, error: 'amount_too_large' }
    : { isValid: true, value };
};
