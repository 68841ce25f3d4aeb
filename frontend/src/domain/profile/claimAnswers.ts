import type { AnswerKey } from '../content/benefitSchema';
import { formatAnswer, formatInputText } from './formatAnswer';
import { type FieldName, getField, type Profile } from './registry';
import { createAnswerResolver } from './resolveAnswers';

export type ClaimAnswer =
  | { state: 'answered'; text: string }
  | { state: 'missing'; missingFields: FieldName[] }
  /** The question does not concern this household, such as a partner's income. */
  | { state: 'inactive' };

interface DerivedAnswer {
  fields: FieldName[];
  format: (profile: Profile) => string;
}

const DERIVED_ANSWERS: Record<Exclude<AnswerKey, FieldName>, DerivedAnswer> = {
  fullName: {
    fields: ['firstNames', 'birthName'],
    format: ({ firstNames, birthName }) => `${firstNames} ${birthName}`,
  },
  fullAddress: {
    fields: ['addressLine', 'postcode', 'city'],
    format: ({ addressLine, postcode, city }) => `${addressLine}, ${postcode} ${city}`,
  },
  familyStatus: {
    fields: ['hasPartner'],
    format: ({ hasPartner }) => (hasPartner ? 'En couple' : 'Sans conjoint'),
  },
  householdSize: {
    fields: ['hasPartner', 'children'],
    format: ({ hasPartner, children }) => String((hasPartner ? 2 : 1) + (children?.length ?? 0)),
  },
  childCount: { fields: ['children'], format: ({ children }) => String(children?.length) },
};

/** Numbers and dates have no unit or month name, since they are pasted into a field. */
const describeField = (name: FieldName): DerivedAnswer => ({
  fields: [name],
  format: profile =>
    getField(name).type === 'choice'
      ? (formatAnswer(name, profile, {}) ?? '')
      : formatInputText(name, profile),
});

const isDerivedKey = (key: AnswerKey): key is keyof typeof DERIVED_ANSWERS =>
  key in DERIVED_ANSWERS;

/** Returns the value to copy into a claim. An assumed value is never offered as an answer. */
export const getClaimAnswer = (key: AnswerKey, profile: Profile): ClaimAnswer => {
  const { fields, format } = isDerivedKey(key) ? DERIVED_ANSWERS[key] : describeField(key);
  const { resolveAnswer } = createAnswerResolver(profile);
  if (fields.some(name => resolveAnswer(name).state === 'inactive')) return { state: 'inactive' };

  const missingFields = fields.flatMap(name => {
    const answer = resolveAnswer(name);
    if (answer.state === 'missing') return answer.missingFields;
    return answer.state === 'assumed' ? [name] : [];
  });
  return missingFields.length > 0
    ? { state: 'missing', missingFields }
    : { state: 'answered', text: format(profile) };
};
