import type { Unit } from '../content/commonSchema';
import type { RuleType } from '../content/ruleSchema';
import { countDaysBetween, countWholeMonths, getAge, getMonth, getYear } from '../elapsedTime';
import type { Answer, Child, FieldDefinition, FieldType } from '../profile/fieldDefinition';
import { findHousingZone } from '../profile/postcodes';
import { FIELD_NAMES, type FieldName, getField } from '../profile/registry';
import type { AnswerResolver } from '../profile/resolveAnswers';
import { UnknownValue } from './unknownValue';

export type InputType = RuleType | 'strings';

/** A name through which rules read the profile or the evaluation date. */
export interface Input {
  type: InputType;
  label: string;
  unit?: Unit;
  /** The field that it derives from. */
  field?: FieldName;
  read: (answers: AnswerResolver, date: string) => unknown;
}

export const CHILD_PROPERTIES = [
  'age',
  'age_in_months',
  'birth_year',
  'birth_month',
  'custody_share',
] as const;

const INPUT_TYPES: Record<FieldType, InputType> = {
  boolean: 'bool',
  amount: 'double',
  integer: 'double',
  date: 'double',
  choice: 'string',
  text: 'string',
  postcode: 'string',
  commune: 'string',
  multi_choice: 'strings',
  benefits: 'strings',
  children: 'children',
};

const toSnakeCase = (name: string): string => name.replace(/[A-Z]/g, '_$&').toLowerCase();

/** `2027-01-10` gives 20270110 and `2027-01` gives 202701, which compare in calendar order. */
const toDateNumber = (isoDate: string): number => Number(isoDate.replace(/-/g, ''));

const toRuleChild = (
  { birthMonth, custody }: Child,
  date: string
): Record<(typeof CHILD_PROPERTIES)[number], number> => ({
  age: getAge(birthMonth, date),
  age_in_months: countWholeMonths(birthMonth, date),
  birth_year: getYear(birthMonth),
  birth_month: toDateNumber(birthMonth),
  custody_share: custody === 'shared' ? 0.5 : 1,
});

const deriveInput = <Value extends Answer>(
  field: FieldName,
  description: Pick<Input, 'type' | 'label' | 'unit'>,
  convert: (value: Value, date: string, answers: AnswerResolver) => unknown
): Input => ({
  ...description,
  field,
  read: (answers, date) => {
    const answer = answers.resolveAnswer(field);
    return answer.state === 'missing'
      ? new UnknownValue(answer.missingFields)
      : convert(answer.value as Value, date, answers);
  },
});

/** A date that does not apply reads as 0, and so does the time elapsed since it. */
const deriveDateInput = (
  field: FieldName,
  label: string,
  convert: (value: string, date: string) => number
): Input =>
  deriveInput<string>(field, { type: 'double', label }, (value, date) =>
    value === '' ? 0 : convert(value, date)
  );

const listFieldInputs = (name: FieldName, field: FieldDefinition): [string, Input][] => {
  const { label, type } = field;
  const inputName = toSnakeCase(name);
  if (type === 'date') {
    return [
      [inputName, deriveDateInput(name, label, toDateNumber)],
      [
        `months_since_${inputName}`,
        deriveDateInput(name, `Mois écoulés (${label})`, countWholeMonths),
      ],
      [
        `days_since_${inputName}`,
        deriveDateInput(name, `Jours écoulés (${label})`, countDaysBetween),
      ],
    ];
  }
  const unit = 'unit' in field ? field.unit : undefined;
  const convert = (value: Answer, date: string) =>
    type === 'children' ? (value as Child[]).map(child => toRuleChild(child, date)) : value;
  return [[inputName, deriveInput(name, { type: INPUT_TYPES[type], label, unit }, convert)]];
};

const readHousingZone = (postcode: string, _date: string, answers: AnswerResolver) => {
  const commune = answers.resolveAnswer('communeCode');
  return commune.state === 'missing'
    ? new UnknownValue(commune.missingFields)
    : findHousingZone(postcode, commune.value as string);
};

const createCalendarInput = (label: string, convert: (date: string) => number): Input => ({
  type: 'double',
  label,
  read: (_answers, date) => convert(date),
});

const DERIVED_INPUTS: Record<string, Input> = {
  age: { ...deriveDateInput('birthDate', 'Âge', getAge), unit: 'year' },
  birth_year: deriveDateInput('birthDate', 'Année de naissance', getYear),
  partner_age: { ...deriveDateInput('partnerBirthDate', 'Âge du conjoint', getAge), unit: 'year' },
  partner_birth_year: deriveDateInput(
    'partnerBirthDate',
    'Année de naissance du conjoint',
    getYear
  ),
  housing_zone: deriveInput(
    'postcode',
    { type: 'double', label: 'Zone de l’aide au logement' },
    readHousingZone
  ),
  postcode_prefix: deriveInput<string>(
    'postcode',
    { type: 'string', label: 'Deux premiers chiffres du code postal' },
    postcode => postcode.slice(0, 2)
  ),
  has_reference_tax_income: {
    type: 'bool',
    label: 'Revenu fiscal de référence renseigné',
    field: 'referenceTaxIncome',
    read: answers => answers.resolveAnswer('referenceTaxIncome').state === 'answered',
  },
  current_date: createCalendarInput('Date du jour', toDateNumber),
  current_year: createCalendarInput('Année en cours', getYear),
  current_month: createCalendarInput('Mois en cours', getMonth),
};

export const INPUTS: ReadonlyMap<string, Input> = new Map([
  ...FIELD_NAMES.filter(name => getField(name).kind !== 'form_only').flatMap(name =>
    listFieldInputs(name, getField(name))
  ),
  ...Object.entries(DERIVED_INPUTS),
]);
