import { getAge } from '../elapsedTime';
import { formatNumber } from '../text/formatNumber';
import { type AmountError, MAX_AMOUNT, parseAmount } from '../text/parseAmount';
import { type DateError, parseDate, parsePastDate } from '../text/parseDate';
import type { FieldControl } from './fieldDefinition';
import { isKnownPostcode } from './postcodes';
import { type FieldName, getField } from './registry';

/** Bounds that catch a mistyped year; they are not conditions of any benefit. */
const MIN_PLAUSIBLE_AGE = 12;
const MAX_PLAUSIBLE_AGE = 120;

const ERROR_MESSAGES = {
  amount_empty: 'Indiquez un montant, ou 0.',
  amount_invalid: 'Écrivez le montant en chiffres, par exemple 1 250,50.',
  amount_negative: 'Le montant ne peut pas être négatif. S’il n’y a rien, indiquez 0.',
  amount_ambiguous: 'Écrivez les milliers sans point ni virgule, par exemple 1250.',
  amount_too_large: 'Ce montant semble trop élevé. Vérifiez la virgule et la période demandée.',
  date_empty: 'Indiquez une date, par exemple 14/05/1996.',
  date_invalid: 'Écrivez le jour, le mois et l’année, par exemple 14/05/1996.',
  date_impossible: 'Cette date n’existe pas. Vérifiez le jour, le mois et l’année.',
  date_short_year: 'Écrivez l’année avec 4 chiffres.',
  date_future: 'Cette date est dans le futur. Vérifiez l’année.',
  birth_date_implausible: 'Cet âge semble inexact. Vérifiez l’année de naissance.',
  month_invalid: 'Écrivez le mois et l’année, par exemple 07/2019.',
  month_future: 'Ce mois est dans le futur. Une grossesse s’indique dans une autre question.',
  integer_invalid: 'Écrivez un nombre entier, en chiffres.',
  integer_out_of_range: 'Indiquez un nombre',
  postcode_invalid: 'Un code postal a 5 chiffres, par exemple 69007.',
  postcode_unknown: 'Ce code postal est inconnu. Indiquez celui de votre commune, sans Cedex.',
  text_empty: 'Écrivez votre réponse.',
  text_too_long: 'Raccourcissez votre réponse',
} satisfies Record<AmountError | DateError, string> & Record<string, string>;

export type AnswerError = keyof typeof ERROR_MESSAGES;

export type ParsedAnswer<Value> =
  { isValid: true; value: Value } | { isValid: false; error: AnswerError; message: string };

type Control<Type> = Extract<FieldControl, { type: Type }>;

const accept = <Value>(value: Value): ParsedAnswer<Value> => ({ isValid: true, value });

const reject = (error: AnswerError, messageSuffix = ''): ParsedAnswer<never> => ({
  isValid: false,
  error,
  message: ERROR_MESSAGES[error] + messageSuffix,
});

const parseAmountAnswer = (text: string, { max = MAX_AMOUNT }: Control<'amount'>) => {
  const amount = parseAmount(text);
  if (!amount.isValid) return reject(amount.error);
  return amount.value > max ? reject('amount_too_large') : accept(amount.value);
};

const parseIntegerAnswer = (text: string, { min = 0, max }: Control<'integer'>) => {
  const digits = /^(\d+)(?:km|h|heures?|ans?|mois|jours?|enfants?)?$/.exec(
    text.normalize('NFKC').toLowerCase().replace(/\s/g, '')
  )?.[1];
  if (digits === undefined) return reject('integer_invalid');
  const value = Number(digits);
  return value < min || value > max
    ? reject('integer_out_of_range', ` entre ${min} et ${formatNumber(max)}.`)
    : accept(value);
};

const parseDateAnswer = (text: string, { range }: Control<'date'>, today: string) => {
  const date = range === 'any' ? parseDate(text) : parsePastDate(text, today);
  if (!date.isValid) return reject(date.error);
  const age = getAge(date.value, today);
  return range === 'birth' && (age < MIN_PLAUSIBLE_AGE || age > MAX_PLAUSIBLE_AGE)
    ? reject('birth_date_implausible')
    : accept(date.value);
};

const parsePostcodeAnswer = (text: string) => {
  const postcode = text.normalize('NFKC').replace(/\s/g, '');
  if (!/^\d{5}$/.test(postcode)) return reject('postcode_invalid');
  return isKnownPostcode(postcode) ? accept(postcode) : reject('postcode_unknown');
};

const parseTextAnswer = (text: string, { maxLength }: Control<'text'>) => {
  const value = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (value === '') return reject('text_empty');
  return value.length > maxLength
    ? reject('text_too_long', ` à ${maxLength} caractères.`)
    : accept(value);
};

/** Reads the text typed for an `amount`, `integer`, `date`, `postcode` or `text` field. */
export const parseAnswer = (
  name: FieldName,
  text: string,
  today: string
): ParsedAnswer<number | string> => {
  const field = getField(name);
  switch (field.type) {
    case 'amount':
      return parseAmountAnswer(text, field);
    case 'integer':
      return parseIntegerAnswer(text, field);
    case 'date':
      return parseDateAnswer(text, field, today);
    case 'postcode':
      return parsePostcodeAnswer(text);
    case 'text':
      return parseTextAnswer(text, field);
    default:
      throw new TypeError(`field ${name} of type ${field.type} takes no typed text`);
  }
};

/** Reads a child's month of birth (`07/2019`, `juillet 2019`, or a full date) as `YYYY-MM`. */
export const parseBirthMonth = (text: string, today: string): ParsedAnswer<string> => {
  const monthAndYear = text
    .trim()
    .replace(/^(\d{4})-(\d{2})$/, '$2/$1')
    .replace(/^(\d{2})(\d{4})$/, '$1/$2');
  const date = [parseDate(`1 ${monthAndYear}`), parseDate(text)].find(result => result.isValid);
  if (!date?.isValid) return reject('month_invalid');
  const birthMonth = date.value.slice(0, 7);
  return birthMonth > today ? reject('month_future') : accept(birthMonth);
};
