import type { AnswerOf, FieldDefinition } from './fieldDefinition';
import { CATALOGUE_FIELDS } from './fields/catalogue';
import { CONTACT_FIELDS } from './fields/contact';
import { HOUSEHOLD_FIELDS } from './fields/household';
import { HOUSING_FIELDS } from './fields/housing';
import { IDENTITY_FIELDS } from './fields/identity';
import { INCOME_FIELDS } from './fields/income';
import { SITUATION_FIELDS } from './fields/situations';
import { STUDY_FIELDS } from './fields/studies';

const FIELDS = {
  ...IDENTITY_FIELDS,
  ...HOUSEHOLD_FIELDS,
  ...HOUSING_FIELDS,
  ...INCOME_FIELDS,
  ...SITUATION_FIELDS,
  ...STUDY_FIELDS,
  ...CATALOGUE_FIELDS,
  ...CONTACT_FIELDS,
};

export type FieldName = keyof typeof FIELDS;

/** `null` is unanswered; zero, false and `[]` are answers. */
export type Profile = { [Name in FieldName]: AnswerOf<(typeof FIELDS)[Name]> | null };

export const FIELD_NAMES = Object.keys(FIELDS) as FieldName[];

export const EMPTY_PROFILE = Object.fromEntries(FIELD_NAMES.map(name => [name, null])) as Profile;

export const getField = (name: FieldName): FieldDefinition => FIELDS[name];
