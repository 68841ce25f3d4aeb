import { type FieldDefinition, type Section, SECTION_TITLES } from './fieldDefinition';
import { listSituationChoices } from './fields/catalogue/situationChoices';
import { listCommunes } from './postcodes';
import { FIELD_NAMES, type FieldName, getField, type Profile } from './registry';
import { type AnswerResolver, createAnswerResolver } from './resolveAnswers';

export interface Option {
  value: string;
  label: string;
  /** Heading under which a long list shows this option. */
  group?: string;
}

/** A field as one profile sees it. `choices` is filled for `choice`, `multi_choice` and `commune`. */
export type Question = FieldDefinition & { name: FieldName; choices: Option[] };

export interface FileSection {
  section: Section;
  title: string;
  fields: FieldName[];
}

export const CUSTODY_LABELS = { full: 'Vit chez moi', shared: 'En garde alternée' } as const;

const listChoices = (name: FieldName, profile: Profile, answers: AnswerResolver): Option[] => {
  const field = getField(name);
  if (name === 'situations') {
    return listSituationChoices(profile.situations ?? [], answers.isConditionRuledOut);
  }
  if (field.type === 'commune') {
    const communes = listCommunes(profile.postcode ?? '');
    return communes.map(commune => ({ value: commune.inseeCode, label: commune.name }));
  }
  return 'options' in field
    ? Object.entries(field.options).map(([value, label]) => ({ value, label }))
    : [];
};

export const getQuestion = (name: FieldName, profile: Profile): Question => {
  const field = getField(name);
  const answers = createAnswerResolver(profile);
  const variant = field.variants?.find(({ when }) => answers.isConditionMet(when));
  return { ...field, ...variant, name, choices: listChoices(name, profile, answers) };
};

/** Groups the fields that apply to `profile` by section, and omits the empty sections. */
export const listFileSections = (profile: Profile): FileSection[] => {
  const applicableNames = FIELD_NAMES.filter(createAnswerResolver(profile).isApplicable);
  return (Object.keys(SECTION_TITLES) as Section[])
    .map(section => ({
      section,
      title: SECTION_TITLES[section],
      fields: applicableNames.filter(name => getField(name).section === section),
    }))
    .filter(({ fields }) => fields.length > 0);
};
